import type { ServerHandle } from '@/api/javaRuntime';
import { toFileUri } from '@/lib/paths';
import { openRunnableProject, renderProgram, replaceBuffer } from '../../test/support/programs';
import { createTestServices } from '../../test/support/testContainer';
import { waitUntil } from '../../test/support/waitUntil';
import { createBuildModelStore } from './buildModelStore';
import { createDiagnosticsStore } from './diagnosticsStore';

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
  const waitForDiagnostic = () => waitUntil(() => store.getState().diagnostics[0]);
  return { container, project, startServer, store, waitForDiagnostic };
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
  const { container, project, startServer, store, waitForDiagnostic } = await openProject();
  await replaceBuffer(container, 'src/Main.java', renderProgram('int count'));
  await waitForDiagnostic();
  const params = {
    uri: toFileUri(`${project.rootPath}/src/Main.java`),
    version: 1,
    diagnostics: [],
  };

  startServer.mock.calls[0][1].onMessage(
    JSON.stringify({ jsonrpc: '2.0', method: 'textDocument/publishDiagnostics', params }),
  );

  expect(store.getState().errorCount).toBe(1);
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
