/** Runs at most one request at a time for a feature that is optional while typing. */
export class DelayedRequest {
  private readonly sendRequest: (signal: AbortSignal) => Promise<void>;
  private readonly onFailure: () => void;
  private timer?: ReturnType<typeof setTimeout>;
  private controller?: AbortController;

  /** `sendRequest` must discard its result once `signal` is aborted. */
  constructor(sendRequest: (signal: AbortSignal) => Promise<void>, onFailure: () => void) {
    this.sendRequest = sendRequest;
    this.onFailure = onFailure;
  }

  /** Replaces the scheduled or pending request with one that starts after `delayMs`. */
  schedule(delayMs: number): void {
    this.cancel();
    this.controller = new AbortController();
    const { signal } = this.controller;
    this.timer = setTimeout(() => {
      this.sendRequest(signal).catch(() => {
        if (!signal.aborted) this.onFailure();
      });
    }, delayMs);
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.controller?.abort();
  }
}
