import { AppError } from '@/lib/errors';
import { registerCleanup } from '../../../test/support/cleanup';
import { createTemporaryDirectory } from '../../../test/support/files';
import { createTestServices } from '../../../test/support/testContainer';
import { waitUntil } from '../../../test/support/waitUntil';
import type { JavaRuntime, ServerHandle } from '../javaRuntime';
import { defineRequest } from '../rpc/protocol';
import { RestartingToolingClient } from './RestartingToolingClient';

/** The server answers it with null and has no other reaction. */
const shutdownRequest = defineRequest<object, null>('shutdown');

async function createClient() {
  const { javaRuntime } = await createTestServices();
  const startServer = jest.spyOn(javaRuntime, 'startServer');
  const client = new RestartingToolingClient(javaRuntime);
  registerCleanup(() => client.setProjectRoot(null));
  const getServer = (): Promise<ServerHandle> => startServer.mock.results.at(-1)?.value;
  return { client, startServer, getServer };
}

test('starts one server for simultaneous first requests', async () => {
  const { client, startServer } = await createClient();

  await Promise.all([client.request(shutdownRequest, {}), client.request(shutdownRequest, {})]);

  expect(startServer).toHaveBeenCalledTimes(1);
});

test("keeps SHA-1 collision detection in a project's server", async () => {
  const { client, startServer } = await createClient();
  await client.request(shutdownRequest, {});

  await client.setProjectRoot(createTemporaryDirectory());

  const [cloneServer, projectServer] = startServer.mock.calls.map(([, options]) => options);
  expect(cloneServer.arguments.join()).toContain('org.eclipse.jgit.util.sha1');
  expect(projectServer.arguments.join()).not.toContain('org.eclipse.jgit.util.sha1');
});

test('rejects a pending request when the server is killed', async () => {
  const { client, getServer } = await createClient();
  await client.request(shutdownRequest, {});
  const server = await getServer();
  jest.spyOn(server, 'send').mockImplementation(() => void server.kill());

  await expect(client.request(shutdownRequest, {})).rejects.toMatchObject({
    code: 'TOOLING_SERVER_STOPPED',
  });
});

test('restarts a killed server while a project is open', async () => {
  const { client, getServer } = await createClient();
  await client.setProjectRoot(createTemporaryDirectory());
  const onStart = jest.fn();
  client.onStart(onStart);

  await (await getServer()).kill();

  await waitUntil(() => onStart.mock.calls.length === 1);
  expect(await client.request(shutdownRequest, {})).toBeNull();
});

describe('when the server cannot start', () => {
  const prepare = jest.fn().mockRejectedValue(new AppError('RUNTIME_UNAVAILABLE', 'No runtime'));

  async function openProject(client: RestartingToolingClient) {
    await Promise.allSettled([client.setProjectRoot('/project')]);
    await jest.runAllTimersAsync();
  }

  function createFailingClient() {
    jest.useFakeTimers();
    registerCleanup(() => jest.useRealTimers());
    prepare.mockClear();
    return new RestartingToolingClient({ prepare } as unknown as JavaRuntime);
  }

  test('reports a failure after five restarts', async () => {
    const client = createFailingClient();
    const onFailure = jest.fn();
    client.onFailure(onFailure);

    await openProject(client);

    expect(prepare).toHaveBeenCalledTimes(6);
    expect(onFailure).toHaveBeenCalledTimes(1);
  });

  test('does not restart it in the background', async () => {
    const client = createFailingClient();
    client.setBackground(true);

    await openProject(client);

    expect(prepare).toHaveBeenCalledTimes(1);
  });
});
