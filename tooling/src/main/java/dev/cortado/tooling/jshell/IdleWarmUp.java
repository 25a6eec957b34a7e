package dev.cortado.tooling.jshell;

import java.util.List;
import java.util.concurrent.CompletableFuture;
import java.util.concurrent.Executor;
import java.util.concurrent.TimeUnit;

/** Runs requests, and loads and JIT-compiles javac in the pauses between them. */
final class IdleWarmUp implements Executor {
  private static final List<String> EXPRESSIONS =
      List.of(
          "(4 + 9L) / 2.0 > 1 ? 'y' : 'n'",
          "new StringBuilder().append(new int[] {3}[0]).length()",
          "Optional.of(\"x\").map(text -> text.trim())");

  /** Each step runs at least two javac tasks, and HotSpot compiles a method at its 256th call. */
  private static final int STEP_COUNT = 128;

  private static final long IDLE_DELAY_MILLIS = 100;

  private final CompletableFuture<Session> session;
  private final Executor serialExecutor;
  private int requestCount;
  private int stepIndex;

  IdleWarmUp(CompletableFuture<Session> session, Executor serialExecutor) {
    this.session = session;
    this.serialExecutor = serialExecutor;
    serialExecutor.execute(this::scheduleSteps);
  }

  @Override
  public void execute(Runnable request) {
    serialExecutor.execute(
        () -> {
          requestCount++;
          request.run();
          scheduleSteps();
        });
  }

  private void scheduleSteps() {
    queueStep(
        CompletableFuture.delayedExecutor(
            IDLE_DELAY_MILLIS, TimeUnit.MILLISECONDS, serialExecutor));
  }

  /** The future absorbs a failure, whose stack trace would otherwise read as a snippet's output. */
  private void queueStep(Executor executor) {
    int expectedRequestCount = requestCount;
    CompletableFuture.runAsync(
        () -> {
          if (requestCount == expectedRequestCount && stepIndex < STEP_COUNT) {
            runStep(stepIndex++);
            queueStep(serialExecutor);
          }
        },
        executor);
  }

  private void runStep(int index) {
    if (index == 0) {
      session.join().evaluateWarmUpBlock();
    } else {
      // Asking for a type leaves the session as it is.
      String expression = EXPRESSIONS.get(index % EXPRESSIONS.size());
      session.join().getAnalyzer().analysis().analyzeType(expression, expression.length());
    }
  }
}
