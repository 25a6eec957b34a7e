export interface ProjectQueue {
  /**
   * Runs `task` after every task enqueued earlier for `projectId` has settled.
   * A task that awaits another task of the same project deadlocks.
   * Once `releaseSignal` aborts, later tasks no longer wait for this one.
   */
  enqueue<T>(projectId: string, task: () => Promise<T>, releaseSignal?: AbortSignal): Promise<T>;
}

/** Orders the operations that read or write a project's files: save, compile, checkout, rename and delete. */
export function createProjectQueue(): ProjectQueue {
  const lastTasks = new Map<string, Promise<unknown>>();

  return {
    enqueue(projectId, task, releaseSignal) {
      const previousTask = lastTasks.get(projectId) ?? Promise.resolve();
      const result = previousTask.then(() => task());
      const release = Promise.race([Promise.allSettled([result]), waitForAbort(releaseSignal)]);
      lastTasks.set(
        projectId,
        previousTask.then(() => release),
      );
      return result;
    },
  };
}

function waitForAbort(signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal?.aborted) resolve();
    signal?.addEventListener('abort', () => resolve());
  });
}
