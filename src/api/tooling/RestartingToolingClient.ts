import { Emitter, type Unsubscribe } from '@/lib/Emitter';
import { AppError } from '@/lib/errors';
import type { JavaRuntime } from '../javaRuntime';
import type { NotificationType, RequestOptions, RequestType } from '../rpc/protocol';
import { visibilityNotification } from './lifecycle';
import type { ToolingClient } from './toolingClient';
import { ToolingSession } from './ToolingSession';

const RESTART_DELAYS_MS = [0, 250, 1000, 4000, 15_000];
/** A server that ran this long resets the backoff. */
const STABLE_UPTIME_MS = 60_000;

export class RestartingToolingClient implements ToolingClient {
  private readonly javaRuntime: JavaRuntime;
  private readonly notifications = new Emitter<{ method: string; params: unknown }>();
  private readonly starts = new Emitter();
  private readonly failures = new Emitter<AppError>();
  private rootPath: string | null = null;
  private session: ToolingSession | null = null;
  private previousExit = Promise.resolve();
  private isBackground = false;
  private restartCount = 0;
  private restartTimer?: ReturnType<typeof setTimeout>;

  constructor(javaRuntime: JavaRuntime) {
    this.javaRuntime = javaRuntime;
  }

  async request<Params extends object, Result>(
    type: RequestType<Params, Result>,
    params: Params,
    options?: RequestOptions,
  ): Promise<Result> {
    const session = this.ensureSession();
    // A ready server gets the request synchronously, in order with the caller's notifications.
    if (!session.isReady) await session.startup;
    return session.connection.request(type, params, options);
  }

  notify<Params extends object>(type: NotificationType<Params>, params: Params): void {
    if (this.session?.isReady) this.session.connection.notify(type, params);
  }

  deferNotification<Params extends object>(type: NotificationType<Params>, params: Params): void {
    if (this.session?.isReady) this.session.connection.deferNotification(type, params);
  }

  onNotification<Params>(
    type: NotificationType<Params>,
    listener: (params: Params) => void,
  ): Unsubscribe {
    return this.notifications.subscribe(({ method, params }) => {
      if (method === type.method) listener(params as Params);
    });
  }

  onStart(listener: () => void): Unsubscribe {
    return this.starts.subscribe(listener);
  }

  onFailure(listener: (error: AppError) => void): Unsubscribe {
    return this.failures.subscribe(listener);
  }

  setProjectRoot(rootPath: string | null): Promise<void> {
    clearTimeout(this.restartTimer);
    if (this.session) this.previousExit = this.session.stop();
    this.session = null;
    this.restartCount = 0;
    this.rootPath = rootPath;
    return rootPath === null ? this.previousExit : this.ensureSession().startup;
  }

  setBackground(isBackground: boolean): void {
    this.isBackground = isBackground;
    this.notify(visibilityNotification, { isBackground });
    if (!isBackground && this.rootPath !== null) this.ensureSession();
  }

  private ensureSession(): ToolingSession {
    const launchTime = Date.now();
    this.session ??= new ToolingSession(this.javaRuntime, this.rootPath, this.previousExit, {
      onNotification: (method, params) => this.notifications.emit({ method, params }),
      onStart: () => {
        this.notify(visibilityNotification, { isBackground: this.isBackground });
        this.starts.emit();
      },
      onExit: () => this.handleExit(Date.now() - launchTime),
    });
    return this.session;
  }

  private handleExit(uptimeMs: number): void {
    this.session = null;
    if (this.rootPath === null || this.isBackground) return;
    if (uptimeMs >= STABLE_UPTIME_MS) this.restartCount = 0;

    if (this.restartCount < RESTART_DELAYS_MS.length) {
      clearTimeout(this.restartTimer);
      this.restartTimer = setTimeout(
        () => this.ensureSession(),
        RESTART_DELAYS_MS[this.restartCount++],
      );
    } else {
      this.failures.emit(
        new AppError(
          'TOOLING_SERVER_STOPPED',
          `The tooling server exited after ${this.restartCount} restarts`,
        ),
      );
    }
  }
}
