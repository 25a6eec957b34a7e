import { createStore, type StoreApi } from 'zustand/vanilla';
import { assertOnline } from '@/api/assertOnline';
import type { Progress } from '@/api/rpc/protocol';
import { assertResolved } from '@/lib/build/buildFailures';
import { toAppError, type AppError } from '@/lib/errors';
import type { Project } from '@/lib/projects/project';
import { createBuildModelStore } from './buildModelStore';
import type { AppContainer } from './container';
import { createDocumentsStore } from './documentsStore';
import { loadBuildModel } from './loadBuildModel';
import { createProjectsStore, onActiveProjectChange, selectActiveProject } from './projectsStore';

export interface ResolveState {
  /** Null unless a download is in progress. `task` is a `DownloadPhase`. */
  progress: Progress | null;
  error: AppError | null;
  /** Downloads what the active project lacks, and resolves with whether it is now complete. */
  resolveDependencies(): Promise<boolean>;
  cancelResolve(): void;
  clearError(): void;
}

export function createResolveStore(container: AppContainer): StoreApi<ResolveState> {
  const { javaRuntime, networkMonitor } = container.services;
  const projectsStore = container.get(createProjectsStore);
  const buildModelStore = container.get(createBuildModelStore);
  let controller: AbortController | null = null;

  async function downloadArtifacts(project: Project, signal: AbortSignal): Promise<void> {
    await assertOnline(networkMonitor);
    await container.get(createDocumentsStore).getState().saveAll();
    const onProgress = (progress: Progress): void => store.setState({ progress });
    const { model } = await javaRuntime.runForegroundTask('resolve', () =>
      loadBuildModel(container, project, 'download', { signal, onProgress }),
    );
    assertResolved(model);
  }

  const store = createStore<ResolveState>((set) => ({
    progress: null,
    error: null,

    async resolveDependencies() {
      const project = selectActiveProject(projectsStore.getState());
      if (!project || controller) return false;
      controller = new AbortController();
      const { signal } = controller;
      set({ progress: { task: 'descriptors', completed: 0, total: 0 }, error: null });

      const error = await downloadArtifacts(project, signal).then(() => null, toAppError);
      await buildModelStore.getState().reloadModel();
      controller = null;
      set({ progress: null, error: signal.aborted ? null : error });
      return !error && !signal.aborted;
    },

    cancelResolve: () => controller?.abort(),
    clearError: () => set({ error: null }),
  }));

  onActiveProjectChange(container, () => controller?.abort());
  buildModelStore.subscribe((state, previousState) => {
    if (state.model !== previousState.model) store.getState().clearError();
  });
  container.onDispose(
    networkMonitor.subscribe((isOnline) => {
      if (isOnline && store.getState().error?.code === 'OFFLINE') store.getState().clearError();
    }),
  );
  return store;
}
