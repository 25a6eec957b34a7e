import { toAppError, type AppError } from './errors';

type RequestSender = (signal: AbortSignal) => Promise<void>;

/** Runs at most one request at a time: each new one cancels the scheduled or pending one. */
export class DelayedRequest {
  private readonly sendRequest: RequestSender;
  private readonly onFailure: (error: AppError) => void;
  private timer?: ReturnType<typeof setTimeout>;
  private controller?: AbortController;

  /** `sendRequest` must discard its result once `signal` is aborted. */
  constructor(sendRequest: RequestSender, onFailure: (error: AppError) => void) {
    this.sendRequest = sendRequest;
    this.onFailure = onFailure;
  }

  schedule(delayMs: number): void {
    this.cancel();
    this.timer = setTimeout(() => void this.sendNow(), delayMs);
  }

  /** Resolves when the request has settled. Never rejects. */
  async sendNow(): Promise<void> {
    this.cancel();
    this.controller = new AbortController();
    const { signal } = this.controller;
    try {
      await this.sendRequest(signal);
    } catch (error) {
      if (!signal.aborted) this.onFailure(toAppError(error));
    }
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.controller?.abort();
  }
}
