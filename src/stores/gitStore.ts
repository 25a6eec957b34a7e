import { createStore, type StoreApi } from 'zustand/vanilla';
import { toAppError, type AppError } from '@/lib/errors';
import type { GitRef, RepositoryStatus } from '@/lib/git/repository';
import type { AppContainer } from './container';
import { createGitClient } from './gitClient';
import { createProjectsStore, onActiveProjectChange } from './projectsStore';

/** The open project's repository, as last read. */
interface GitState {
  /** Null until loaded, and after `loadError`. */
  status: RepositoryStatus | null;
  refs: GitRef[];
  loadError: AppError | null;
  /** Never rejects. It also updates the project's `currentRef` and `gitRemote`. */
  loadRepository(): Promise<void>;
}

const UNLOADED_STATE = { status: null, refs: [], loadError: null };

export function createGitStore(container: AppContainer): StoreApi<GitState> {
  const git = container.get(createGitClient);
  const projectsStore = container.get(createProjectsStore);

  async function readRepository(): Promise<Omit<GitState, 'loadRepository'>> {
    try {
      const [status, refs] = await Promise.all([git.getStatus(), git.listRefs()]);
      return { status, refs, loadError: null };
    } catch (error) {
      return { ...UNLOADED_STATE, loadError: toAppError(error) };
    }
  }

  const store = createStore<GitState>((set) => ({
    ...UNLOADED_STATE,

    async loadRepository() {
      const { activeProjectId: projectId, updateProject } = projectsStore.getState();
      if (projectId === null) return;
      const repository = await readRepository();
      if (projectsStore.getState().activeProjectId !== projectId) return;
      set(repository);
      if (repository.status) {
        const { head, remoteUrl = null } = repository.status;
        // The record only labels the project in the list, and the next load stores it again.
        await updateProject(projectId, { currentRef: head.name, gitRemote: remoteUrl }).catch(
          () => undefined,
        );
      }
    },
  }));

  onActiveProjectChange(container, () => store.setState(UNLOADED_STATE));
  return store;
}
