import type { ServerHandle } from '@/api/javaRuntime';
import { SEVERITY_ERROR } from '@/api/tooling/diagnostics';
import { toFileUri } from '@/lib/paths';
import { openRunnableProject, renderProgram, replaceBuffer } from '../../test/support/programs';
import { createTestServices } from '../../test/support/testContainer';
import { waitUntil } from '../../test/support/waitUntil';
import { createBuildModelStore } from './buildModelStore';
import { createDiagnosticsStore } from './diagnosticsStore';

const SEVERITY_WARNING = 2;

async function openProject() {
  const services = await createTestServices();
  const startServer = jest.spyOn(services.javaRuntime, 'startServer');
  const { container, project } = await openRunnableProject(
    {
      'src/Main.java': renderProgram('Greeter.greet();'),
      'src/Greeter.java': 'class Greeter { static void greet() {} }',
    },
    {},
    services,
  );
  await container.get(createBuildModelStore).getState().waitUntilConfigured();
  const store = container.get(createDiagnosticsStore);
  const waitForDiagnostic = () => waitUntil(() => store.getState().listDiagnostics()[0]);

  /** Delivers a notification as if the server had sent it. */
  function publishDiagnostics(path: string, severities: number[], version?: number): void {
    const position = { line: 0, character: 0 };
    const diagnostics = severities.map((severity) => ({
      range: { start: position, end: position },
      severity,
      data: {},
    }));
    const params = { uri: toFileUri(`${project.rootPath}/${path}`), version, diagnostics };
    startServer.mock.calls[0][1].onMessage(
      JSON.stringify({ jsonrpc: '2.0', method: 'textDocument/publishDiagnostics', params }),
    );
  }

  return { container, startServer, store, waitForDiagnostic, publishDiagnostics };
}

test('an unsaved edit that breaks a caller is reported in the caller', async () => {
  const { container, waitForDiagnostic } = await openProject();

  await replaceBuffer(container, 'src/Greeter.java', 'class Greeter {}');

  expect(await waitForDiagnostic()).toMatchObject({
    path: 'src/Main.java',
    line: 3,
    severity: 'error',
  });
});

test('a result for an older version of the file is discarded', async () => {
  const { container, store, waitForDiagnostic, publishDiagnostics } = await openProject();
  await replaceBuffer(container, 'src/Main.java', renderProgram('int count'));
  await waitForDiagnostic();

  publishDiagnostics('src/Main.java', [], 1);

  expect(store.getState().errorCount).toBe(1);
});

test("a file's new problems replace its old ones in the counts", async () => {
  const { store, publishDiagnostics } = await openProject();
  publishDiagnostics('src/Main.java', [SEVERITY_ERROR, SEVERITY_ERROR]);
  publishDiagnostics('src/Greeter.java', [SEVERITY_ERROR]);

  publishDiagnostics('src/Main.java', [SEVERITY_WARNING]);

  expect(store.getState()).toMatchObject({ errorCount: 1, warningCount: 1 });
});

test('problems are listed with errors first, then by file', async () => {
  const { store, publishDiagnostics } = await openProject();

  publishDiagnostics('src/Main.java', [SEVERITY_ERROR]);
  publishDiagnostics('src/Greeter.java', [SEVERITY_WARNING, SEVERITY_ERROR]);

  expect(store.getState().listDiagnostics()).toMatchObject([
    { path: 'src/Greeter.java', severity: 'error' },
    { path: 'src/Main.java', severity: 'error' },
    { path: 'src/Greeter.java', severity: 'warning' },
  ]);
});

test('text typed while the tooling server is being killed is analyzed after its restart', async () => {
  const { container, startServer, waitForDiagnostic } = await openProject();
  const server: ServerHandle = await startServer.mock.results[0].value;

  await Promise.all([
    server.kill(),
    replaceBuffer(container, 'src/Main.java', renderProgram('int count = 0')),
  ]);

  expect(await waitForDiagnostic()).toMatchObject({ message: "';' expected" });
});
