package dev.cortado.tooling.rpc;

import static org.assertj.core.api.Assertions.assertThat;
import static org.awaitility.Awaitility.await;

import dev.cortado.tooling.rpc.RpcServer.NoParams;
import java.util.List;
import java.util.Map;
import java.util.concurrent.BlockingQueue;
import java.util.concurrent.CompletableFuture;
import java.util.concurrent.CopyOnWriteArrayList;
import java.util.concurrent.LinkedBlockingQueue;
import java.util.concurrent.atomic.AtomicInteger;
import org.junit.jupiter.api.Test;

class IdleStepsTest {
  private final BlockingQueue<Runnable> pendingHandlers = new LinkedBlockingQueue<>();
  private final CompletableFuture<RpcServer> server = new CompletableFuture<>();
  private final AtomicInteger attemptCount = new AtomicInteger();
  private final List<Integer> stepIndexes = new CopyOnWriteArrayList<>();

  @Test
  void runsTheStepsOnlyAfterThePendingRequest() throws Exception {
    try (TestClient client = connectClient()) {
      client.startRequest("test/wait", Map.of());
      Runnable handler = pendingHandlers.take();

      new IdleSteps(server.join(), this::runAttempt, this::recordStep).startSteps();
      await().until(() -> attemptCount.get() >= 2);
      assertThat(stepIndexes).isEmpty();

      handler.run();
      await().untilAsserted(() -> assertThat(stepIndexes).containsExactly(0, 1));
    }
  }

  private TestClient connectClient() {
    return new TestClient(
        (input, output) -> {
          RpcServer rpc = new RpcServer(input, output);
          rpc.onRequest(
              "test/wait", NoParams.class, pendingHandlers::add, (params, request) -> null);
          server.complete(rpc);
          rpc.serveUntilEof();
        });
  }

  private void runAttempt(Runnable attempt) {
    attempt.run();
    attemptCount.incrementAndGet();
  }

  private boolean recordStep(int index) {
    stepIndexes.add(index);
    return index == 0;
  }
}
