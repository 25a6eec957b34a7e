import {
  JSONRPCClient,
  createJSONRPCRequest,
  isJSONRPCRequest,
  type JSONRPCError,
} from 'json-rpc-2.0';
import { AppError, type ErrorDetails } from '@/lib/errors';
import {
  defineNotification,
  type NotificationType,
  type Progress,
  type RequestOptions,
  type RequestType,
} from './protocol';

interface RpcConnectionOptions {
  sendMessage: (json: string) => void;
  onNotification: (method: string, params: unknown) => void;
}

const REQUEST_CANCELLED = -32800;

const cancelNotification = defineNotification<{ id: number }>('$/cancelRequest');

/** The client side of JSON-RPC, with LSP's cancellation and progress, over any message channel. */
export class RpcConnection {
  private readonly client: JSONRPCClient;
  private readonly onNotification: RpcConnectionOptions['onNotification'];
  private readonly progressListeners = new Map<number, (progress: Progress) => void>();
  private readonly deferredNotifications: { method: string; params: object }[] = [];
  private nextRequestId = 1;
  private closeReason: AppError | null = null;

  constructor({ sendMessage, onNotification }: RpcConnectionOptions) {
    this.client = new JSONRPCClient((message) => sendMessage(JSON.stringify(message)));
    this.onNotification = onNotification;
  }

  async request<Params extends object, Result>(
    type: RequestType<Params, Result>,
    params: Params,
    { signal, onProgress }: RequestOptions = {},
  ): Promise<Result> {
    if (this.closeReason) throw this.closeReason;
    if (signal?.aborted) throw new AppError('CANCELLED', `${type.method} was cancelled`);

    this.sendDeferredNotifications();
    const id = this.nextRequestId++;
    const cancelRequest = (): void => this.notify(cancelNotification, { id });
    signal?.addEventListener('abort', cancelRequest);
    if (onProgress) this.progressListeners.set(id, onProgress);

    const response = await this.client.requestAdvanced(
      createJSONRPCRequest(id, type.method, onProgress ? { ...params, workDoneToken: id } : params),
    );

    signal?.removeEventListener('abort', cancelRequest);
    this.progressListeners.delete(id);
    if (response.error) throw this.closeReason ?? convertResponseError(response.error);
    return response.result;
  }

  notify<Params extends object>(type: NotificationType<Params>, params: Params): void {
    this.sendDeferredNotifications();
    if (!this.closeReason) this.client.notify(type.method, params);
  }

  /** Sends the notification in a later task, or before the next message if that comes first. */
  deferNotification<Params extends object>(type: NotificationType<Params>, params: Params): void {
    this.deferredNotifications.push({ method: type.method, params });
    setTimeout(() => this.sendDeferredNotifications(), 0);
  }

  receiveMessage(json: string): void {
    const message = JSON.parse(json);
    if (!isJSONRPCRequest(message)) {
      this.client.receive(message);
    } else if (message.method === '$/progress') {
      this.progressListeners.get(message.params.token)?.(message.params.value);
    } else {
      this.onNotification(message.method, message.params);
    }
  }

  /** Rejects every pending and later request with `reason`. */
  close(reason: AppError): void {
    this.closeReason = reason;
    this.client.rejectAllPendingRequests(reason.message);
  }

  private sendDeferredNotifications(): void {
    for (const { method, params } of this.deferredNotifications.splice(0)) {
      if (!this.closeReason) this.client.notify(method, params);
    }
  }
}

function convertResponseError(error: JSONRPCError): AppError {
  if (error.code === REQUEST_CANCELLED) return new AppError('CANCELLED', error.message);
  const data: { code?: string; details?: ErrorDetails } = error.data ?? {};
  return new AppError(data.code ?? 'INTERNAL_ERROR', error.message, data.details);
}
