package dev.cortado.tooling.rpc;

import java.util.concurrent.CancellationException;
import java.util.concurrent.CompletableFuture;
import java.util.concurrent.TimeUnit;
import java.util.function.Consumer;

/** The cancellation state and the progress channel of one request. */
public final class RequestContext {
  /** {@code total} is 0 when it is unknown. */
  public record Progress(String task, long completed, long total) {}

  private static final long PROGRESS_INTERVAL_NANOS = TimeUnit.MILLISECONDS.toNanos(100);

  private final CompletableFuture<Void> cancellation = new CompletableFuture<>();
  private final Consumer<Progress> progressListener;
  private String lastTask;
  private long lastReportNanos;

  public RequestContext(Consumer<Progress> progressListener) {
    this.progressListener = progressListener;
  }

  public void cancel() {
    cancellation.complete(null);
  }

  public boolean isCancelled() {
    return cancellation.isDone();
  }

  /** Runs {@code listener} on the cancelling thread, or at once if already cancelled. */
  public void onCancel(Runnable listener) {
    cancellation.thenRun(listener);
  }

  public void throwIfCancelled() {
    if (isCancelled()) {
      throw new CancellationException("The client cancelled the request");
    }
  }

  /** Sends the first and last report of each {@code task}, and at most ten a second between. */
  public synchronized void reportProgress(String task, long completed, long total) {
    long nowNanos = System.nanoTime();
    boolean isIntermediate = task.equals(lastTask) && completed != total;
    if (isIntermediate && nowNanos - lastReportNanos < PROGRESS_INTERVAL_NANOS) {
      return;
    }
    lastTask = task;
    lastReportNanos = nowNanos;
    progressListener.accept(new Progress(task, completed, total));
  }
}
