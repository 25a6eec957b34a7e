import type { ProcessRecord } from '@/api/javaRuntime';
import type { Project } from '@/lib/projects/project';
import type { AppContainer } from '@/stores/container';
import { createDocumentsStore } from '@/stores/documentsStore';
import { readOutputText } from '@/stores/processOutputStore';
import { createProcessStore, isRunning, selectProcess } from '@/stores/processStore';
import { createRunStore } from '@/stores/runStore';
import type { FileContents } from './files';
import { openTestProject } from './openTestProject';
import type { TestServices } from './testContainer';
import { waitUntil } from './waitUntil';

/** Prints `tick 0`, `tick 1` and so on until it is stopped. */
export const TICKING_STATEMENTS =
  'for (int i = 0; ; i++) { System.out.println("tick " + i); Thread.sleep(200); }';

export function renderProgram(statements: string, className = 'Main'): string {
  return `public class ${className} {
  public static void main(String[] args) throws Exception {
    ${statements}
  }
}
`;
}

/** Opens a new project without rendering it. Its main class defaults to `Main`. */
export function openRunnableProject(
  files: FileContents,
  fields: Partial<Project> = {},
  services?: TestServices,
) {
  return openTestProject(files, { mainClass: 'Main', ...fields }, services);
}

/** Replaces the text of the buffer at `path`, without saving it. */
export async function replaceBuffer(container: AppContainer, path: string, text: string) {
  const documents = container.get(createDocumentsStore).getState();
  await documents.openFile(path);
  const document = await waitUntil(() => documents.getDocument(path));
  document.dispatch({ changes: { from: 0, to: document.state.doc.length, insert: text } });
}

/** Does what the Run button does, and returns the process that started. */
export async function runProject(container: AppContainer): Promise<ProcessRecord> {
  await container.get(createRunStore).getState().runProject();
  return getLastProcess(container);
}

export function getLastProcess(container: AppContainer): ProcessRecord {
  const record = container.get(createProcessStore).getState().processes.at(-1);
  if (!record) throw new Error('No process has started');
  return record;
}

export async function readOutput(container: AppContainer, { id }: ProcessRecord) {
  return (await readOutputText(container.services.javaRuntime, id)).text;
}

export async function waitForOutput(container: AppContainer, record: ProcessRecord, text: string) {
  await waitUntil(async () => (await readOutput(container, record)).includes(text));
}

/** Returns the final record of the process, with its output. */
export async function waitForExit(container: AppContainer, { id }: ProcessRecord) {
  const finalRecord = await waitUntil(() => {
    const record = selectProcess(container.get(createProcessStore).getState(), id);
    return record && !isRunning(record) ? record : null;
  });
  return { ...finalRecord, output: await readOutput(container, finalRecord) };
}
