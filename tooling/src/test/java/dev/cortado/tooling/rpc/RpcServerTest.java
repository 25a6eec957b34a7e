package dev.cortado.tooling.rpc;

import static org.assertj.core.api.Assertions.assertThat;
import static org.assertj.core.api.Assertions.assertThatThrownBy;

import com.google.gson.JsonObject;
import java.io.IOException;
import java.time.Duration;
import java.util.Map;
import java.util.concurrent.CompletableFuture;
import org.junit.jupiter.api.Test;

class RpcServerTest {
  record TextParams(String text) {}

  private static TestClient startServer(RequestHandler<TextParams> handler) {
    return new TestClient(
        (input, output) -> {
          RpcServer rpc = new RpcServer(input, output);
          rpc.onRequest(
              "test/call", TextParams.class, Workers.createSerialExecutor("test"), handler);
          rpc.serveUntilEof();
        });
  }

  @Test
  void preservesNonAsciiText() throws IOException {
    try (TestClient client = startServer((params, request) -> params)) {
      TextParams params = new TextParams("¿Año? 😀");

      assertThat(client.sendRequest("test/call", params, TextParams.class)).isEqualTo(params);
    }
  }

  @Test
  void returnsNullResult() throws IOException {
    try (TestClient client = startServer((params, request) -> null)) {
      assertThat(client.sendRequest("test/call", Map.of()).isJsonNull()).isTrue();
    }
  }

  @Test
  void reportsCodeAndDetailsOfToolingException() throws IOException {
    try (TestClient client =
        startServer(
            (params, request) -> {
              throw new ToolingException("NOT_FOUND", "missing", Map.of("path", "A.java"));
            })) {
      assertThatThrownBy(() -> client.sendRequest("test/call", Map.of()))
          .hasFieldOrPropertyWithValue("code", "NOT_FOUND")
          .hasFieldOrPropertyWithValue("details", Map.of("path", "A.java"));
    }
  }

  @Test
  void sendsProgressWithTheRequestsToken() throws IOException {
    try (TestClient client =
        startServer(
            (params, request) -> {
              request.reportProgress("download", 1, 2);
              return null;
            })) {
      client.sendRequest("test/call", Map.of("workDoneToken", 7));

      JsonObject progress = client.waitForNotification("$/progress", params -> true);
      assertThat(progress.get("token").getAsInt()).isEqualTo(7);
    }
  }

  @Test
  void signalsCancellationToTheHandler() throws IOException {
    CompletableFuture<Void> start = new CompletableFuture<>();
    CompletableFuture<Void> cancellation = new CompletableFuture<>();
    try (TestClient client =
        startServer(
            (params, request) -> {
              request.onCancel(() -> cancellation.complete(null));
              start.complete(null);
              return cancellation.join();
            })) {
      CompletableFuture<Object> response = client.startRequest("test/call", Map.of());
      start.join();

      response.cancel(true);

      assertThat(cancellation).succeedsWithin(Duration.ofMinutes(1));
    }
  }
}
