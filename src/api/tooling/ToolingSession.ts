import { AppError } from '@/lib/errors';
import { buildJvmArguments } from '@/lib/jvm/buildJvmArguments';
import { toFileUri } from '@/lib/paths';
import { getProjectCacheDirectory } from '@/lib/projects/cacheDirectory';
import type { JavaRuntime, ServerHandle } from '../javaRuntime';
import { RpcConnection } from '../rpc/RpcConnection';
import { initializeRequest } from './lifecycle';

interface SessionListener {
  onNotification: (method: string, params: unknown) => void;
  onStart: () => void;
  /** Called when the server exits or fails to start. */
  onExit: () => void;
}

/** One tooling server process, from launch to exit. After `stop`, it calls no listener. */
export class ToolingSession {
  readonly connection: RpcConnection;
  /** Settles when the server has been initialized or has failed to start. */
  readonly startup: Promise<void>;
  isReady = false;
  private server: ServerHandle | null = null;
  private listener: SessionListener | null;

  /** The launch waits for `previousExit`, so that two servers never write to one project. */
  constructor(
    javaRuntime: JavaRuntime,
    rootPath: string | null,
    previousExit: Promise<void>,
    listener: SessionListener,
  ) {
    this.listener = listener;
    this.connection = new RpcConnection({
      sendMessage: (json) => this.server?.send(json),
      onNotification: (method, params) => this.listener?.onNotification(method, params),
    });
    this.startup = previousExit.then(() => this.launchServer(javaRuntime, rootPath));
    this.startup.catch(() => this.handleExit('failed to start'));
  }

  async stop(): Promise<void> {
    this.listener = null;
    this.connection.close(new AppError('CANCELLED', 'The app stopped the tooling server'));
    await Promise.allSettled([this.startup]);
    await this.server?.stop();
  }

  private async launchServer(javaRuntime: JavaRuntime, rootPath: string | null): Promise<void> {
    const runtime = await javaRuntime.prepare();
    const kind = rootPath === null ? 'clone' : 'tooling';
    this.server = await javaRuntime.startServer('tooling', {
      arguments: [
        ...buildJvmArguments(runtime, { kind, locale: 'en' }),
        '-jar',
        runtime.toolingJar,
      ],
      onMessage: (json) => this.connection.receiveMessage(json),
      onExit: (exitCode) => this.handleExit(`exited with code ${exitCode}`),
    });
    await this.connection.request(
      initializeRequest,
      rootPath === null
        ? { rootUri: null }
        : {
            rootUri: toFileUri(rootPath),
            initializationOptions: {
              cacheDirectory: getProjectCacheDirectory(runtime.directories, rootPath),
            },
          },
    );
    this.isReady = true;
    this.listener?.onStart();
  }

  private handleExit(reason: string): void {
    const { listener } = this;
    if (!listener) return;
    this.listener = null;
    this.connection.close(new AppError('TOOLING_SERVER_STOPPED', `The tooling server ${reason}`));
    listener.onExit();
  }
}
