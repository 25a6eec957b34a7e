import type { Unsubscribe } from '@/lib/Emitter';
import type { AppError } from '@/lib/errors';
import type { NotificationType, RequestOptions, RequestType } from '../rpc/protocol';

/** The app's connection to the tooling server, which it starts on demand and restarts on failure. */
export interface ToolingClient {
  /** Starts the server if needed. Rejects with `TOOLING_SERVER_STOPPED` if it exits first. */
  request<Params extends object, Result>(
    type: RequestType<Params, Result>,
    params: Params,
    options?: RequestOptions,
  ): Promise<Result>;
  /** Dropped while no server is running: resend state from an `onStart` listener. */
  notify<Params extends object>(type: NotificationType<Params>, params: Params): void;
  /** Like `notify`, but in a later task. It still precedes every later request and notification. */
  deferNotification<Params extends object>(type: NotificationType<Params>, params: Params): void;
  onNotification<Params>(
    type: NotificationType<Params>,
    listener: (params: Params) => void,
  ): Unsubscribe;
  /** Calls `listener` after each start and restart, before any waiting request is sent. */
  onStart(listener: () => void): Unsubscribe;
  /** Calls `listener` when the server has exited so often that automatic restarts have ended. */
  onFailure(listener: (error: AppError) => void): Unsubscribe;
  /** Replaces the server with one for `rootPath`. For null, the next request starts one. */
  setProjectRoot(rootPath: string | null): Promise<void>;
  /** In the background, an idle server exits by itself. It restarts in the foreground. */
  setBackground(isBackground: boolean): void;
}
