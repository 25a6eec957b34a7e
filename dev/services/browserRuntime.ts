import type { RuntimeDirectories } from '@/lib/jvm/runtimeInfo';
import { HostClient, createHostServices, type HostServices } from './hostServices';

/** The page's one connection. The dev server closes it when another is opened. */
const { client, directories } = connectToDevServer();

export function createBrowserRuntime(): HostServices {
  return createHostServices(client, directories);
}

export async function uploadFile(path: string, content: Blob): Promise<void> {
  const bytes = new Uint8Array(await content.arrayBuffer());
  const binary = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  await client.callFunction('writeBase64File', [path, btoa(binary)]);
}

export async function downloadFile(path: string): Promise<Blob> {
  const base64 = await client.callFunction<string>('readBase64File', [path]);
  return (await fetch(`data:application/octet-stream;base64,${base64}`)).blob();
}

/** `dev/start.ts` passes the server's address and directories to Metro. */
function connectToDevServer(): { client: HostClient; directories: RuntimeDirectories } {
  const json = process.env.EXPO_PUBLIC_DEV_SERVER;
  if (!json) throw new Error('EXPO_PUBLIC_DEV_SERVER is not set; run `npm run dev`');
  const configuration = JSON.parse(json);

  const socket = new WebSocket(configuration.url);
  const opening = new Promise((resolve) => socket.addEventListener('open', resolve));
  const hostClient = new HostClient((message) => void opening.then(() => socket.send(message)));
  socket.addEventListener('message', (event) => hostClient.receiveMessage(event.data));
  socket.addEventListener('close', (event) =>
    hostClient.close(event.reason || 'The dev server has stopped; run `npm run dev` and reload'),
  );
  return { client: hostClient, directories: configuration.directories };
}
