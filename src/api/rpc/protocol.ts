/** A JSON-RPC request's name. `types` exists only for the type checker. */
export interface RequestType<Params, Result> {
  readonly method: string;
  readonly types?: { params: Params; result: Result };
}

export interface NotificationType<Params> {
  readonly method: string;
  readonly types?: { params: Params };
}

export interface Progress {
  task: string;
  completed: number;
  /** 0 when the total is unknown. */
  total: number;
}

export interface RequestOptions {
  /** Aborting asks the server to cancel. The request rejects with `CANCELLED` once it has. */
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

export function defineRequest<Params extends object, Result>(
  method: string,
): RequestType<Params, Result> {
  return { method };
}

export function defineNotification<Params extends object>(
  method: string,
): NotificationType<Params> {
  return { method };
}
