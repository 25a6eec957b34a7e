import type { ServerHandle, ServerName, ServerOptions } from '../javaRuntime';
import { convertRejection } from './convertRejection';
import type { ProcessModule } from './runtimeModule';

let startCount = 0;

export async function startServer(
  module: ProcessModule,
  name: ServerName,
  options: ServerOptions,
): Promise<ServerHandle> {
  // The time distinguishes this server from those of an earlier JavaScript instance.
  const serverId = `${name}-${Date.now()}-${++startCount}`;
  let resolveExit: () => void;
  const exit = new Promise<void>((resolve) => {
    resolveExit = resolve;
  });

  const subscription = module.addListener('onEvent', (event) => {
    if (event.type === 'serverMessage' && event.serverId === serverId) {
      options.onMessage(event.json);
    } else if (event.type === 'serverExit' && event.serverId === serverId) {
      subscription.remove();
      resolveExit();
      options.onExit(event.exitCode);
    }
  });

  try {
    await convertRejection(module.startServer(serverId, name, options.arguments));
  } catch (error) {
    subscription.remove();
    throw error;
  }

  return {
    send: (json) => module.sendToServer(serverId, json),
    stop: () => {
      module.stopServer(serverId);
      return exit;
    },
    kill: () => {
      module.killServer(serverId);
      return exit;
    },
  };
}
