import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import {
  JSONRPCErrorCode,
  JSONRPCServer,
  createJSONRPCErrorResponse,
  createJSONRPCSuccessResponse,
  createJSONRPCNotification,
} from 'json-rpc-2.0';
import { WebSocketServer, type WebSocket } from 'ws';
import { toAppError } from '@/lib/errors';
import type { HostClient } from '../services/hostServices';
import { checkPathConfinement } from './pathConfinement';

interface DevServerOptions {
  host: HostClient;
  /** A real path. No file function reaches outside it. */
  dataDirectory: string;
  /** The port of the preview, which is the only origin that may connect. */
  previewPort: number;
}

export interface DevServer {
  url: string;
  close(): void;
}

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const NORMAL_CLOSURE = 1000;

/** Gives the preview the host's functions over a WebSocket on loopback. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const allowedOrigins = LOOPBACK_HOSTNAMES.map(
    (name) => new URL(`http://${name}:${options.previewPort}`).origin,
  );
  const server = new WebSocketServer({
    host: '127.0.0.1',
    port: 0,
    verifyClient: ({ origin }: { origin: string }) => allowedOrigins.includes(origin),
  });
  server.on('connection', (socket) => {
    // As on a phone, a new JavaScript instance replaces the previous one.
    for (const client of server.clients) {
      if (client !== socket)
        client.close(NORMAL_CLOSURE, 'The preview is open in another tab; reload to use this one');
    }
    servePreview(socket, options);
  });
  await once(server, 'listening');

  return {
    url: `ws://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => {
      server.clients.forEach((client) => client.terminate());
      server.close();
    },
  };
}

function servePreview(socket: WebSocket, { host, dataDirectory }: DevServerOptions): void {
  const rpc = new JSONRPCServer();
  rpc.applyMiddleware(async (_next, { id, method, params }) => {
    try {
      checkPathConfinement(dataDirectory, method, params);
      const result = await host.callFunction(method, params);
      return id === undefined ? null : createJSONRPCSuccessResponse(id, result);
    } catch (error) {
      const { code, message } = toAppError(error);
      return createJSONRPCErrorResponse(id ?? null, JSONRPCErrorCode.InternalError, message, {
        code,
      });
    }
  });

  socket.on('message', async (data) => {
    const response = await rpc.receiveJSON(data.toString());
    if (response) socket.send(JSON.stringify(response));
  });
  socket.on('error', (error) => console.error(`The preview's connection failed: ${error.message}`));
  const unsubscribe = host.events.subscribe((event) =>
    socket.send(JSON.stringify(createJSONRPCNotification('onEvent', event))),
  );
  socket.on('close', unsubscribe);
}
