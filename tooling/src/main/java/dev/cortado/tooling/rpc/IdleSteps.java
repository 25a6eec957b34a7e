package dev.cortado.tooling.rpc;

import java.time.Duration;
import java.util.concurrent.CompletableFuture;
import java.util.concurrent.Executor;
import java.util.concurrent.TimeUnit;
import java.util.function.IntPredicate;

/**
 * Runs optional work in the pauses between the client's messages, one step at a time, so that a
 * request on {@code executor} waits for at most one.
 *
 * @param step runs the step with the given index, and returns whether another follows
 */
public record IdleSteps(RpcServer rpc, Executor executor, IntPredicate step) {
  /** Also leaves the processor to a program that starts after its build. */
  private static final Duration IDLE_DELAY = Duration.ofMillis(100);

  public void startSteps() {
    queueStep(0, createDelayedExecutor());
  }

  /** A failure ends the steps silently: in JShell, a stack trace would read as a snippet's. */
  private void queueStep(int index, Executor stepExecutor) {
    CompletableFuture.runAsync(
        () -> {
          if (!rpc.isIdleFor(IDLE_DELAY)) {
            queueStep(index, createDelayedExecutor());
          } else if (step.test(index)) {
            queueStep(index + 1, executor);
          }
        },
        stepExecutor);
  }

  private Executor createDelayedExecutor() {
    return CompletableFuture.delayedExecutor(
        IDLE_DELAY.toMillis(), TimeUnit.MILLISECONDS, executor);
  }
}
