import { HostClient, createHostServices, type HostServices } from './hostServices';

/** Connects to the dev server, whose address and directories `dev/start.ts` passes to Metro. */
export function createBrowserRuntime(): HostServices {
  const configuration = process.env.EXPO_PUBLIC_DEV_SERVER;
  if (!configuration) throw new Error('EXPO_PUBLIC_DEV_SERVER is not set; run `npm run dev`');
  const { url, directories } = JSON.parse(configuration);

  const socket = new WebSocket(url);
  const opening = new Promise((resolve) => socket.addEventListener('open', resolve));
  const client = new HostClient((json) => void opening.then(() => socket.send(json)));
  socket.addEventListener('message', (event) => client.receiveMessage(event.data));
  socket.addEventListener('close', (event) =>
    client.close(event.reason || 'The dev server has stopped; run `npm run dev` and reload'),
  );
  return createHostServices(client, directories);
}
