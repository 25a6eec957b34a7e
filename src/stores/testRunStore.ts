import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ProcessRecord } from '@/api/javaRuntime';
import { findTestsRequest, type TestScope } from '@/api/tooling/testing';
import { AppError, hasErrorCode, toAppError } from '@/lib/errors';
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
import { assertProcessCapacity, createProcessStore } from './processStore';
import { getActiveProject, onActiveProjectChange } from './projectsStore';
import { followTestReport, startTestProcess } from './testProcess';
import { createToolingClient } from './toolingClient';

interface TestRun {
  isStopped: boolean;
  processId?: string;
}

interface TestRunState {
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
  const processStore = container.get(createProcessStore);
  const { stopProcess } = processStore.getState();
  let activeRun: TestRun | null = null;

  async function performRun(findTests: () => Promise<ModuleTests[]>): Promise<void> {
    container.get(createPanelStore).getState().showPanel('tests');
    if (activeRun) return;
    const run: TestRun = { isStopped: false };
    activeRun = run;
    updateRun(run, { phase: 'building', runError: null });
    try {
      assertProcessCapacity(processStore.getState());
      await container
        .get(createBuildModelStore)
        .getState()
        .waitUntilConfigured({ includeTests: true });
      await runModules(run, await findTests());
    } catch (error) {
      if (!hasErrorCode(error, 'CANCELLED')) updateRun(run, { runError: toAppError(error) });
    }
    updateRun(run, { phase: 'idle', tree: skipUnfinishedTests(store.getState().tree) });
    if (activeRun === run) activeRun = null;
  }

  /** The previous results stay until a JVM starts, so that a failed build does not lose them. */
  async function runModules(run: TestRun, modules: ModuleTests[]): Promise<void> {
    let tree: TestTree = new Map();
    for (const tests of modules) {
      if (run.isStopped) return;
      const record = await startTestProcess(container, getActiveProject(container), tests);
      run.processId = record.id;
      if (run.isStopped) await stopProcess(record.id);
      updateRun(run, { phase: 'running', tree });

      const finalRecord = await followTestReport(container, record, (events) => {
        tree = applyTestEvents(tree, tests.moduleDirectory, events);
        updateRun(run, { tree });
      });
      assertRunFinished(finalRecord, tree);
    }
    if (Object.values(countTests(tree)).every((count) => count === 0)) {
      throw new AppError('NO_TESTS_FOUND', 'JUnit found no test in the selection');
    }
  }

  /** Ignores the run of a project that has been closed. */
  function updateRun(run: TestRun, changes: Partial<TestRunState>): void {
    if (activeRun === run) store.setState(changes);
  }

  const store = createStore<TestRunState>((_, get) => ({
    phase: 'idle',
    tree: new Map(),
    runError: null,

    runTests: (scope) =>
      performRun(() => container.get(createToolingClient).request(findTestsRequest, scope)),

    rerunTests: (nodes) => performRun(async () => selectTests(get().tree, nodes)),

    rerunFailedTests: () =>
      get().rerunTests([...get().tree.values()].filter(({ status }) => status === 'failed')),

    stopTests() {
      if (!activeRun) return;
      activeRun.isStopped = true;
      container.get(createCompileStore).getState().cancelCompilation();
      if (activeRun.processId) void stopProcess(activeRun.processId);
    },
  }));

  onActiveProjectChange(container, () => {
    store.getState().stopTests();
    activeRun = null;
    store.setState(store.getInitialState());
  });
  return store;
}

function assertRunFinished({ state, exitCode }: ProcessRecord, tree: TestTree): void {
  if (state === 'killed') throw new AppError('TEST_RUN_STOPPED', 'The test JVM was stopped');
  const { running, failed } = countTests(tree);
  if (running > 0 || (failed === 0 && exitCode !== 0)) {
    throw new AppError('TEST_RUN_INCOMPLETE', `The test JVM ended early with exitCode ${exitCode}`);
  }
}
