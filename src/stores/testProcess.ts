import type { ProcessRecord } from '@/api/javaRuntime';
import { prepareTestRunRequest, readTestReportRequest } from '@/api/tooling/testing';
import { joinPath } from '@/lib/paths';
import type { Project } from '@/lib/projects/project';
import type { ModuleTests, TestEvent } from '@/lib/testing/testTree';
import { createCompileStore } from './compileStore';
import type { AppContainer } from './container';
import { createProcessStore, isRunning, selectProcess } from './processStore';
import { createToolingClient } from './toolingClient';

const PROCESS_LABEL = 'JUnit';
const REPORT_READ_INTERVAL_MS = 200;

/** Compiles the project with its tests, and starts the JVM that runs those of one module. */
export function startTestProcess(
  container: AppContainer,
  project: Project,
  { moduleDirectory, selectors }: ModuleTests,
): Promise<ProcessRecord> {
  const tooling = container.get(createToolingClient);
  const { launchSnapshot } = container.get(createCompileStore).getState();
  const { startProcess } = container.get(createProcessStore).getState();

  return launchSnapshot(project.id, { includeTests: true }, async (snapshot) => {
    const classPath = snapshot.modules
      .filter((module) => module.moduleDirectory === moduleDirectory)
      .flatMap((module) => module.testClassPath ?? []);
    const runnerArguments = await tooling.request(prepareTestRunRequest, { classPath, selectors });
    return startProcess({
      projectId: project.id,
      mainClass: PROCESS_LABEL,
      // Maven and Gradle run tests in the module's directory, with assertions enabled.
      workingDirectory: joinPath(project.rootPath, moduleDirectory),
      javaArguments: ['-ea', ...runnerArguments],
      temporaryDirectory: snapshot.directory,
    });
  });
}

/** Passes the report's events to `onEvents` until the process ends, and returns its last record. */
export async function followTestReport(
  container: AppContainer,
  startedRecord: ProcessRecord,
  onEvents: (events: TestEvent[]) => void,
): Promise<ProcessRecord> {
  const tooling = container.get(createToolingClient);
  let record = startedRecord;
  let offset = 0;
  do {
    record = await waitForExit(container, record, REPORT_READ_INTERVAL_MS);
    const { events, nextOffset } = await tooling.request(readTestReportRequest, { offset });
    offset = nextOffset;
    if (events.length > 0) onEvents(events);
  } while (isRunning(record));
  return record;
}

/** Resolves with the process's current record once it has ended, or after `timeoutMs`. */
function waitForExit(
  container: AppContainer,
  record: ProcessRecord,
  timeoutMs: number,
): Promise<ProcessRecord> {
  const processStore = container.get(createProcessStore);
  const getRecord = (): ProcessRecord =>
    selectProcess(processStore.getState(), record.id) ?? record;

  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, isRunning(getRecord()) ? timeoutMs : 0);
    const unsubscribe = processStore.subscribe(() => {
      if (!isRunning(getRecord())) finishWaiting();
    });
    function finishWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(getRecord());
    }
  });
}
