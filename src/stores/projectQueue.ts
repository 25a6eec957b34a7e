export interface ProjectQueue {
  /**
   * Runs `task` after every task enqueued earlier for `projectId` has settled.
   * A task that awaits another task of the same project deadlocks.
   */
  enqueue<T>(projectId: string, task: () => Promise<T>): Promise<T>;
}

/** Orders the operations that read or write a project's files: save, compile, checkout, rename and delete. */
export function createProjectQueue(): ProjectQueue {
  const lastTasks = new Map<string, Promise<unknown>>();

  return {
    enqueue(projectId, task) {
      const previousTask = lastTasks.get(projectId) ?? Promise.resolve();
      const result = previousTask.then(
        () => task(),
        () => task(),
      );
      lastTasks.set(projectId, result);
      return result;
    },
  };
}
