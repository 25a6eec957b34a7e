import { once } from 'node:events';
import { existsSync, readdirSync, symlinkSync } from 'node:fs';
import { WebSocket } from 'ws';
import { registerCleanup } from '../../test/support/cleanup';
import { createTemporaryDirectory, writeFiles } from '../../test/support/files';
import { HostClient, createHostServices } from '../services/hostServices';
import { startDevServer } from './devServer';
import { startHostProcess } from './hostProcess';

const PREVIEW_ORIGIN = 'http://localhost:8081';

async function startServer() {
  const parentDirectory = createTemporaryDirectory();
  const dataDirectory = `${parentDirectory}/data`;
  writeFiles(parentDirectory, { 'outside/private.txt': 'private' });
  const host = await startHostProcess(dataDirectory, `${dataDirectory}/cds`);
  registerCleanup(host.stop);
  symlinkSync(`${parentDirectory}/outside`, `${dataDirectory}/link`);
  const server = await startDevServer({ host: host.client, dataDirectory, previewPort: 8081 });
  registerCleanup(server.close);

  async function connectPreview(origin?: string) {
    const socket = new WebSocket(server.url, { origin });
    await once(socket, 'open');
    const client = new HostClient((json) => socket.send(json));
    socket.on('message', (data) => client.receiveMessage(String(data)));
    return { socket, ...createHostServices(client, host.directories) };
  }
  return { dataDirectory, outsideDirectory: `${parentDirectory}/outside`, connectPreview };
}

test.each(['http://localhost:8082', undefined])('rejects the origin %s', async (origin) => {
  const { connectPreview } = await startServer();

  await expect(connectPreview(origin)).rejects.toThrow('401');
});

test('refuses every kind of access outside the data directory', async () => {
  const { connectPreview, dataDirectory, outsideDirectory } = await startServer();
  const { fileSystem, javaRuntime } = await connectPreview(PREVIEW_ORIGIN);

  const results = await Promise.allSettled([
    fileSystem.readTextFile(`${dataDirectory}/../outside/private.txt`),
    fileSystem.readTextFile(`${dataDirectory}/link/private.txt`),
    fileSystem.listDirectory(`${dataDirectory}/link`),
    fileSystem.writeTextFile(`${dataDirectory}/link/new.txt`, '', null),
    fileSystem.move(`${dataDirectory}/cache`, `${outsideDirectory}/cache`),
    fileSystem.deleteTree(outsideDirectory),
    javaRuntime.startProgram({
      mainClass: 'Main',
      arguments: ['-version'],
      workingDirectory: dataDirectory,
      temporaryDirectory: outsideDirectory,
    }),
  ]);

  expect(results.map((result) => result.reason?.code)).toEqual(
    results.map(() => 'FILE_ACCESS_DENIED'),
  );
  expect(readdirSync(outsideDirectory)).toEqual(['private.txt']);
});

test('deletes a link that leads outside, but not its target', async () => {
  const { connectPreview, dataDirectory, outsideDirectory } = await startServer();
  const { fileSystem } = await connectPreview(PREVIEW_ORIGIN);

  await fileSystem.deleteTree(`${dataDirectory}/link`);

  expect(existsSync(`${dataDirectory}/link`)).toBe(false);
  expect(readdirSync(outsideDirectory)).toEqual(['private.txt']);
});

test('a new tab replaces the previous one and tells it why', async () => {
  const { connectPreview } = await startServer();
  const { socket } = await connectPreview(PREVIEW_ORIGIN);

  const [[, reason]] = await Promise.all([once(socket, 'close'), connectPreview(PREVIEW_ORIGIN)]);

  expect(String(reason)).toContain('another tab');
});
