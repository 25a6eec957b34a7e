import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ProcessRecord } from '@/api/javaRuntime';
import type { MainClass } from '@/api/tooling/build';
import { AppError } from '@/lib/errors';
import { getFileName, getInnermostDirectory } from '@/lib/paths';
import { splitCommandLine } from '@/lib/processes/commandLine';
import type { Project } from '@/lib/projects/project';
import { createBuildModelStore } from './buildModelStore';
import { createCompileStore, type Snapshot } from './compileStore';
import type { AppContainer } from './container';
import { createDocumentsStore } from './documentsStore';
import { createPanelStore } from './panelStore';
import { assertProcessCapacity, createProcessStore } from './processStore';
import { createProjectsStore, getActiveProject, onActiveProjectChange } from './projectsStore';

/** A build that takes longer shows its progress in the Run panel. */
const SLOW_BUILD_MS = 1000;

type RunAction = 'run' | 'build';

type RunPrompt =
  | { kind: 'options' | 'arguments' }
  /** With `shouldRun`, the chosen class is run as well as recorded. */
  | { kind: 'mainClass'; candidates: MainClass[]; shouldRun: boolean };

export interface RunState {
  pendingAction: RunAction | null;
  isBuildSlow: boolean;
  prompt: RunPrompt | null;

  /** Resolves with false, and does nothing, while another Run or Build is pending. */
  buildProject(): Promise<boolean>;
  /**
   * Runs the project's main class, or asks for one if it is unset or no longer exists. When several
   * modules declare that class, the module of the active file is run.
   */
  runProject(): Promise<void>;
  /** Runs the main class of the source file at `path`, without changing the project's. */
  runFile(path: string): Promise<void>;
  /** Runs a candidate of the prompt, which its name alone may not identify. */
  runMainClass(mainClass: MainClass): Promise<void>;
  promptForMainClass(): Promise<void>;
  showPrompt(kind: 'options' | 'arguments'): void;
  dismissPrompt(): void;
  setMainClass(className: string): Promise<void>;
  /** UNCLOSED_QUOTE. */
  setProgramArguments(commandLine: string): Promise<void>;
  setFileExcluded(path: string, isExcluded: boolean): Promise<void>;
}

export function createRunStore(container: AppContainer): StoreApi<RunState> {
  const projectsStore = container.get(createProjectsStore);
  const processStore = container.get(createProcessStore);
  const { compileProject, launchSnapshot } = container.get(createCompileStore).getState();
  const { showPanel } = container.get(createPanelStore).getState();

  async function performAction(
    action: RunAction,
    task: (project: Project) => Promise<unknown>,
  ): Promise<boolean> {
    if (store.getState().pendingAction) return false;
    store.setState({ pendingAction: action });
    const slowBuildTimer = setTimeout(() => {
      store.setState({ isBuildSlow: true });
      if (action === 'run') showPanel('run');
    }, SLOW_BUILD_MS);
    try {
      await task(getActiveProject(container));
      return true;
    } finally {
      clearTimeout(slowBuildTimer);
      store.setState({ pendingAction: null, isBuildSlow: false });
    }
  }

  async function compileAndRun(
    chooseMainClass: (mainClasses: MainClass[], project: Project) => MainClass | null,
  ): Promise<void> {
    await performAction('run', (project) => {
      assertProcessCapacity(processStore.getState());
      return launchSnapshot(project.id, {}, async (snapshot) => {
        const mainClass = chooseMainClass(snapshot.mainClasses, project);
        return mainClass && startMainClass(project, snapshot, mainClass);
      });
    });
  }

  async function startMainClass(
    project: Project,
    snapshot: Snapshot,
    { className, moduleDirectory }: MainClass,
  ): Promise<ProcessRecord> {
    const classPath = snapshot.modules
      .filter((module) => module.moduleDirectory === moduleDirectory)
      .flatMap((module) => module.runtimeClassPath);
    const programArguments = splitCommandLine(project.programArguments);
    const record = await processStore.getState().startProcess({
      projectId: project.id,
      mainClass: className,
      workingDirectory: project.rootPath,
      temporaryDirectory: snapshot.directory,
      javaArguments: ['-cp', classPath.join(':'), className, ...programArguments],
    });
    showPanel('run');
    return record;
  }

  function findProjectMainClass(mainClasses: MainClass[], project: Project): MainClass | null {
    const { model } = container.get(createBuildModelStore).getState();
    const className = project.mainClass ?? model?.mainClass;
    const matches = mainClasses.filter((candidate) => candidate.className === className);
    const mainClass = matches.length === 1 ? matches[0] : matches.find(isInActiveModule);
    if (!mainClass) offerMainClasses(mainClasses, { shouldRun: true });
    return mainClass ?? null;
  }

  function isInActiveModule({ moduleDirectory }: MainClass): boolean {
    const { activePath } = container.get(createDocumentsStore).getState();
    const modules = container.get(createBuildModelStore).getState().model?.modules ?? [];
    const directories = modules.map(({ directory }) => directory);
    return (
      activePath !== null && getInnermostDirectory(directories, activePath) === moduleDirectory
    );
  }

  function offerMainClasses(candidates: MainClass[], { shouldRun }: { shouldRun: boolean }): void {
    if (candidates.length === 0) {
      throw new AppError('NO_MAIN_CLASS', 'No class of the project has a main method');
    }
    store.setState({ prompt: { kind: 'mainClass', candidates, shouldRun } });
  }

  function updateProject(changes: Partial<Project>): Promise<void> {
    return projectsStore.getState().updateProject(getActiveProject(container).id, changes);
  }

  const store = createStore<RunState>((set) => ({
    pendingAction: null,
    isBuildSlow: false,
    prompt: null,

    buildProject: () => performAction('build', ({ id }) => compileProject(id)),

    runProject: () => compileAndRun(findProjectMainClass),

    runFile: (path) => compileAndRun((mainClasses) => getFileMainClass(mainClasses, path)),

    runMainClass: ({ className, path }) =>
      compileAndRun((mainClasses) =>
        getFileMainClass(
          mainClasses.filter((candidate) => candidate.className === className),
          path,
        ),
      ),

    async promptForMainClass() {
      await performAction('build', async ({ id }) => {
        const { mainClasses } = await compileProject(id);
        offerMainClasses(mainClasses, { shouldRun: false });
      });
    },

    showPrompt: (kind) => set({ prompt: { kind } }),

    dismissPrompt: () => set({ prompt: null }),

    setMainClass: (mainClass) => updateProject({ mainClass }),

    async setProgramArguments(programArguments) {
      splitCommandLine(programArguments);
      await updateProject({ programArguments });
    },

    setFileExcluded(path, isExcluded) {
      const otherPaths = getActiveProject(container).excludedPaths.filter(
        (other) => other !== path,
      );
      return updateProject({ excludedPaths: isExcluded ? [...otherPaths, path] : otherPaths });
    },
  }));

  onActiveProjectChange(container, () => store.getState().dismissPrompt());
  return store;
}

/** Prefers the class that the file is named after. */
function getFileMainClass(mainClasses: MainClass[], path: string): MainClass {
  const name = getFileName(path);
  const candidates = mainClasses.filter((candidate) => candidate.path === path);
  const mainClass =
    candidates.find(({ className }) => `${className.split('.').at(-1)}.java` === name) ??
    candidates.at(0);
  if (!mainClass) throw new AppError('NO_MAIN_METHOD', `${path} has no main method`, { name });
  return mainClass;
}
