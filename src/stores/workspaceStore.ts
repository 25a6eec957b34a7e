import { createStore, type StoreApi } from 'zustand/vanilla';
import { filesDidChangeNotification, refreshFilesRequest } from '@/api/tooling/files';
import { AppError, hasErrorCode, toAppError } from '@/lib/errors';
import { joinPath } from '@/lib/paths';
import type { Project } from '@/lib/projects/project';
import { getMainSourcePath } from '@/lib/projects/templates';
import { createBuildModelStore } from './buildModelStore';
import { createCompileStore } from './compileStore';
import type { AppContainer } from './container';
import { getRecoveryDirectory } from './documents/RecoveryFiles';
import { createTabStorage } from './documents/tabStorage';
import { createDocumentsStore } from './documentsStore';
import { createPanelStore } from './panelStore';
import { createProjectQueue } from './projectQueue';
import { createProjectsStore, selectActiveProject } from './projectsStore';
import { createRuntimeStore } from './runtimeStore';
import { createToolingClient } from './toolingClient';

/** Opening and closing share one queue, whatever their project. */
const TRANSITION_QUEUE_KEY = 'workspace';

/** The end of a line that holds only indentation, as the body of a new project's `main` does. */
const EMPTY_BODY_PATTERN = /(?<=^[ \t]+)\n/m;
const MAX_TEMPLATE_LENGTH = 1000;

export interface WorkspaceState {
  /** Why the project cannot be shown, such as PROJECT_DIRECTORY_MISSING. */
  projectError: AppError | null;
  /** Why the tooling server is not running. Editing and saving work without it. */
  toolingError: AppError | null;
  /** Resolves when the tabs are restored, while the tooling server is still starting. Never rejects. */
  openProject(projectId: string): Promise<void>;
  /** Saves the buffers and stops the tooling server. With a `projectId`, only if that project is open. */
  closeProject(projectId?: string): Promise<void>;
  /** Removes the tabs and recovery files of a closed project that is being deleted. */
  deleteProjectState(projectId: string): Promise<void>;
  restartTooling(): Promise<void>;
  /** Applies the changes that the watcher may have missed, as in the background. Never rejects. */
  rescanProject(): Promise<void>;
}

export function createWorkspaceStore(container: AppContainer): StoreApi<WorkspaceState> {
  const { fileSystem, javaRuntime } = container.services;
  const tooling = container.get(createToolingClient);
  const queue = container.get(createProjectQueue);
  const projectsStore = container.get(createProjectsStore);
  const documents = container.get(createDocumentsStore).getState();
  // It configures the compiler for whichever project becomes active.
  container.get(createBuildModelStore);

  const store = createStore<WorkspaceState>((set, get) => ({
    projectError: null,
    toolingError: null,

    openProject: (projectId) =>
      queue.enqueue(TRANSITION_QUEUE_KEY, async () => {
        if (isActive(projectId) && !get().projectError) return;
        await activateProject(projectId).catch(reportProjectError);
      }),

    closeProject: (projectId) =>
      queue.enqueue(TRANSITION_QUEUE_KEY, async () => {
        if (projectId === undefined || isActive(projectId)) await closeActiveProject();
        set({ projectError: null });
      }),

    async deleteProjectState(projectId) {
      await createTabStorage(projectId).remove();
      await fileSystem.deleteTree(getRecoveryDirectory(javaRuntime.directories.data, projectId));
    },

    async restartTooling() {
      const project = selectActiveProject(projectsStore.getState());
      if (project) await startTooling(project);
    },

    async rescanProject() {
      const project = selectActiveProject(projectsStore.getState());
      if (!project) return;
      if (get().projectError) return get().openProject(project.id);
      await Promise.allSettled([
        assertDirectoryExists(project).catch(reportProjectError),
        documents.reloadFromDisk(),
        tooling.request(refreshFilesRequest, { paths: [''] }),
      ]);
    },
  }));

  function isActive(projectId: string): boolean {
    return projectsStore.getState().activeProjectId === projectId;
  }

  function reportProjectError(error: unknown): void {
    store.setState({ projectError: toAppError(error) });
  }

  async function assertDirectoryExists({ rootPath, name }: Project): Promise<void> {
    if (!(await fileSystem.getFileEntry(rootPath))) {
      throw new AppError('PROJECT_DIRECTORY_MISSING', `rootPath ${rootPath} does not exist`, {
        name,
      });
    }
  }

  async function activateProject(projectId: string): Promise<void> {
    const { projects, setActiveProject, updateProject } = projectsStore.getState();
    const project = projects.find(({ id }) => id === projectId);
    if (!project) throw new AppError('PROJECT_NOT_FOUND', `No project has the id ${projectId}`);
    await assertDirectoryExists(project);
    await closeActiveProject();

    void startTooling(project);
    if (!(await documents.openSession(project))) await openMainClass(project);
    // Last, because the stores that follow the active project use the server and the documents.
    setActiveProject(projectId);
    // A full disk must not keep the user from opening the project to delete files.
    await Promise.allSettled([
      updateProject(projectId, { lastOpenedAt: new Date().toISOString() }),
    ]);
  }

  async function startTooling({ rootPath }: Project): Promise<void> {
    // Starting the server repeats a failed extraction, whose progress and result this store shows.
    const runtime = container.get(createRuntimeStore).getState();
    if (runtime.error) void runtime.prepareRuntime();
    try {
      await tooling.setProjectRoot(rootPath);
    } catch (error) {
      if (!hasErrorCode(error, 'CANCELLED')) store.setState({ toolingError: toAppError(error) });
    }
  }

  async function openMainClass({
    rootPath,
    buildRoot,
    buildType,
    mainClass,
  }: Project): Promise<void> {
    const path = joinPath(buildRoot, getMainSourcePath(buildType, mainClass ?? 'Main'));
    if (!(await fileSystem.getFileEntry(joinPath(rootPath, path)))) return;
    await documents.openFile(path);
    const document = documents.getDocument(path);
    const offset =
      document?.state.sliceDoc(0, MAX_TEMPLATE_LENGTH).search(EMPTY_BODY_PATTERN) ?? -1;
    if (offset >= 0) document?.revealRange(offset, offset);
  }

  async function closeActiveProject(): Promise<void> {
    container.get(createCompileStore).getState().cancelCompilation();
    await documents.closeSession();
    projectsStore.getState().setActiveProject(null);
    container.get(createPanelStore).getState().resetPanel();
    store.setState({ projectError: null, toolingError: null });
    void tooling.setProjectRoot(null);
  }

  tooling.onStart(() => store.setState({ toolingError: null }));
  tooling.onFailure((toolingError) => store.setState({ toolingError }));
  tooling.onNotification(filesDidChangeNotification, ({ deletedPaths }) => {
    if (deletedPaths.includes('')) void store.getState().rescanProject();
  });

  return store;
}
