import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ProcessRecord } from '@/api/javaRuntime';
import {
  findTestsRequest,
  prepareTestRunRequest,
  readTestReportRequest,
  type TestScope,
} from '@/api/tooling/testing';
import { AppError, hasErrorCode, toAppError } from '@/lib/errors';
import { joinPath } from '@/lib/paths';
import type { Project } from '@/lib/projects/project';
import {
  applyTestEvents,
  countTests,
  selectTests,
  skipUnfinishedTests,
  type ModuleTests,
  type TestNode,
  type TestTree,
} from '@/lib/testing/testTree';
import { createBuildModelStore } from './buildModelStore';
import { createCompileStore } from './compileStore';
import type { AppContainer } from './container';
import { createPanelStore } from './panelStore';
import {
  assertProcessCapacity,
  createProcessStore,
  isRunning,
  selectProcess,
} from './processStore';
import { createProjectsStore, getActiveProject } from './projectsStore';
import { createToolingClient } from './toolingClient';

const PROCESS_LABEL = 'JUnit';
const REPORT_READ_INTERVAL_MS = 200;

interface ActiveRun {
  project: Project;
  isStopped: boolean;
  processId?: string;
}

export interface TestRunState {
  phase: 'idle' | 'building' | 'running';
  tree: TestTree;
  /** Why the last run did not start or did not finish. */
  runError: AppError | null;

  /** Never rejects, and does nothing while another run is active. */
  runTests(scope: TestScope): Promise<void>;
  rerunTests(nodes: TestNode[]): Promise<void>;
  rerunFailedTests(): Promise<void>;
  stopTests(): void;
}

export function createTestRunStore(container: AppContainer): StoreApi<TestRunState> {
  const tooling = container.get(createToolingClient);
  const processStore = container.get(createProcessStore);
  const { launchSnapshot, cancelCompilation } = container.get(createCompileStore).getState();
  let activeRun: ActiveRun | null = null;

  async function performRun(findTests: () => Promise<ModuleTests[]>): Promise<void> {
    container.get(createPanelStore).getState().showPanel('tests');
    if (activeRun) return;
    const run: ActiveRun = { project: getActiveProject(container), isStopped: false };
    activeRun = run;
    store.setState({ phase: 'building', runError: null });
    let runError: AppError | null = null;
    try {
      assertProcessCapacity(processStore.getState());
      for (const [index, tests] of (await findTests()).entries()) {
        if (run.isStopped) throw new AppError('CANCELLED', 'The test run was stopped');
        run.processId = (await startTestProcess(run.project, tests)).id;
        // The previous results stay until a JVM starts, so a failed build does not lose them.
        if (index === 0) store.setState({ phase: 'running', tree: new Map() });
        await followReport(run.processId, tests.moduleDirectory);
      }
      if (!run.processId || !Object.values(countTests(store.getState().tree)).some(Boolean)) {
        throw new AppError('NO_TESTS_FOUND', 'JUnit found no test in the selection');
      }
    } catch (error) {
      if (!hasErrorCode(error, 'CANCELLED')) runError = toAppError(error);
    }
    if (activeRun !== run) return;
    activeRun = null;
    store.setState(({ tree }) => ({ phase: 'idle', tree: skipUnfinishedTests(tree), runError }));
  }

  function startTestProcess(project: Project, tests: ModuleTests): Promise<ProcessRecord> {
    return launchSnapshot(project.id, { includeTests: true }, async (snapshot) => {
      const classPath = snapshot.modules
        .filter((module) => module.moduleDirectory === tests.moduleDirectory)
        .flatMap((module) => module.testClassPath ?? []);
      const runnerArguments = await tooling.request(prepareTestRunRequest, {
        classPath,
        selectors: tests.selectors,
      });
      return processStore.getState().startProcess({
        projectId: project.id,
        mainClass: PROCESS_LABEL,
        // Maven and Gradle run tests in the module's directory, with assertions enabled.
        workingDirectory: joinPath(project.rootPath, tests.moduleDirectory),
        javaArguments: ['-ea', ...runnerArguments],
        temporaryDirectory: snapshot.directory,
      });
    });
  }

  async function followReport(processId: string, moduleDirectory: string): Promise<void> {
    let offset = 0;
    let record: ProcessRecord | undefined;
    do {
      record = await waitForExit(processId, REPORT_READ_INTERVAL_MS);
      if (activeRun?.processId !== processId) throw new AppError('CANCELLED', 'The project closed');
      const { events, nextOffset } = await tooling.request(readTestReportRequest, { offset });
      offset = nextOffset;
      if (events.length > 0) {
        store.setState(({ tree }) => ({ tree: applyTestEvents(tree, moduleDirectory, events) }));
      }
    } while (record && isRunning(record));

    if (record?.state === 'killed')
      throw new AppError('TEST_RUN_STOPPED', 'The test JVM was killed');
    const { pending, running, failed } = countTests(store.getState().tree);
    const hasUnexplainedExit = failed === 0 && record?.exitCode !== 0;
    if (running > 0 || hasUnexplainedExit) {
      throw new AppError('TEST_RUN_INCOMPLETE', `The test JVM ended with ${pending} tests pending`);
    }
  }

  /** Resolves with the process's record once it has ended, or after `timeoutMs`. */
  function waitForExit(processId: string, timeoutMs: number): Promise<ProcessRecord | undefined> {
    return new Promise((resolve) => {
      const timer = setTimeout(finish, timeoutMs);
      const unsubscribe = processStore.subscribe((state) => {
        if (selectProcess(state, processId)?.endedAt) finish();
      });
      function finish(): void {
        clearTimeout(timer);
        unsubscribe();
        resolve(selectProcess(processStore.getState(), processId));
      }
    });
  }

  const store = createStore<TestRunState>((_, get) => ({
    phase: 'idle',
    tree: new Map(),
    runError: null,

    runTests: (scope) =>
      performRun(async () => {
        await container.get(createBuildModelStore).getState().waitUntilConfigured();
        return tooling.request(findTestsRequest, scope);
      }),

    rerunTests: (nodes) => performRun(async () => selectTests(get().tree, nodes)),

    rerunFailedTests: () =>
      get().rerunTests([...get().tree.values()].filter(({ status }) => status === 'failed')),

    stopTests() {
      if (!activeRun) return;
      activeRun.isStopped = true;
      cancelCompilation();
      if (activeRun.processId) void processStore.getState().stopProcess(activeRun.processId);
    },
  }));

  container.get(createProjectsStore).subscribe((state, previousState) => {
    if (state.activeProjectId === previousState.activeProjectId) return;
    activeRun = null;
    store.setState(store.getInitialState());
  });
  return store;
}
