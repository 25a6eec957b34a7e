package dev.cortado.tooling.rpc;

import static org.awaitility.Awaitility.await;

import com.google.gson.Gson;
import com.google.gson.JsonElement;
import com.google.gson.JsonObject;
import com.google.gson.reflect.TypeToken;
import java.io.IOException;
import java.io.InputStream;
import java.io.OutputStream;
import java.io.UncheckedIOException;
import java.nio.channels.Channels;
import java.nio.channels.Pipe;
import java.time.Duration;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import java.util.concurrent.CompletableFuture;
import java.util.concurrent.CompletionException;
import java.util.concurrent.CopyOnWriteArrayList;
import java.util.concurrent.TimeUnit;
import java.util.function.BiConsumer;
import java.util.function.Predicate;
import org.eclipse.lsp4j.jsonrpc.Endpoint;
import org.eclipse.lsp4j.jsonrpc.RemoteEndpoint;
import org.eclipse.lsp4j.jsonrpc.ResponseErrorException;
import org.eclipse.lsp4j.jsonrpc.json.JsonRpcMethod;
import org.eclipse.lsp4j.jsonrpc.json.MessageJsonHandler;
import org.eclipse.lsp4j.jsonrpc.json.StreamMessageConsumer;
import org.eclipse.lsp4j.jsonrpc.json.StreamMessageProducer;

/** A JSON-RPC client connected by pipes to a server that runs on another thread. */
public class TestClient implements AutoCloseable {
  private record Notification(String method, JsonObject params) {}

  private static final Duration TIMEOUT = Duration.ofMinutes(2);
  private static final Gson GSON = new Gson();

  private final List<Notification> notifications = new CopyOnWriteArrayList<>();
  private final Pipe requestPipe = openPipe();
  private final Pipe responsePipe = openPipe();
  private final CompletableFuture<Void> serverExit;
  private final RemoteEndpoint server;

  public TestClient(BiConsumer<InputStream, OutputStream> serverLoop) {
    InputStream serverInput = Channels.newInputStream(requestPipe.source());
    OutputStream serverOutput = Channels.newOutputStream(responsePipe.sink());
    serverExit =
        CompletableFuture.runAsync(
            () -> serverLoop.accept(serverInput, serverOutput),
            Workers.createSerialExecutor("server"));

    // LSP4J discards the result of a method whose result type it does not know.
    JsonRpcMethod anyMethod = JsonRpcMethod.request("any", JsonElement.class, JsonObject.class);
    MessageJsonHandler jsonHandler = new MessageJsonHandler(Map.of("any", anyMethod));
    jsonHandler.setMethodProvider(requestId -> "any");
    StreamMessageConsumer writer =
        new StreamMessageConsumer(Channels.newOutputStream(requestPipe.sink()), jsonHandler);
    StreamMessageProducer reader =
        new StreamMessageProducer(Channels.newInputStream(responsePipe.source()), jsonHandler);
    RemoteEndpoint endpoint = new RemoteEndpoint(writer, new Recorder(notifications));
    Workers.createSerialExecutor("client").execute(() -> reader.listen(endpoint));
    server = endpoint;
  }

  /** Sends a request without waiting. The future fails with the server's error. */
  public CompletableFuture<Object> startRequest(String method, Object params) {
    return server.request(method, GSON.toJsonTree(params));
  }

  /** Returns the result, or throws the server's error as a {@link ToolingException}. */
  public JsonElement sendRequest(String method, Object params) {
    try {
      return GSON.toJsonTree(
          startRequest(method, params).orTimeout(TIMEOUT.toSeconds(), TimeUnit.SECONDS).join());
    } catch (CompletionException exception) {
      if (exception.getCause() instanceof ResponseErrorException failure
          && failure.getResponseError().getData() instanceof JsonObject data) {
        Map<String, Object> details =
            GSON.fromJson(data.get("details"), new TypeToken<Map<String, Object>>() {});
        throw new ToolingException(data.get("code").getAsString(), failure.getMessage(), details);
      }
      throw exception;
    }
  }

  public <R> R sendRequest(String method, Object params, Class<R> resultType) {
    return GSON.fromJson(sendRequest(method, params), resultType);
  }

  public void sendNotification(String method, Object params) {
    server.notify(method, GSON.toJsonTree(params));
  }

  /** Returns the params of each notification of {@code method} received so far, oldest first. */
  public List<JsonObject> getNotifications(String method) {
    return notifications.stream()
        .filter(notification -> notification.method().equals(method))
        .map(Notification::params)
        .toList();
  }

  /**
   * Returns the first notification of {@code method}, past or future, that meets {@code condition}.
   */
  public JsonObject waitForNotification(String method, Predicate<JsonObject> condition) {
    return await()
        .atMost(TIMEOUT)
        .pollInterval(Duration.ofMillis(5))
        .until(
            () -> getNotifications(method).stream().filter(condition).findFirst(),
            Optional::isPresent)
        .orElseThrow();
  }

  public void clearNotifications() {
    notifications.clear();
  }

  @Override
  public void close() throws IOException {
    requestPipe.sink().close();
    serverExit.orTimeout(TIMEOUT.toSeconds(), TimeUnit.SECONDS).join();
    responsePipe.sink().close();
  }

  private static Pipe openPipe() {
    try {
      return Pipe.open();
    } catch (IOException exception) {
      throw new UncheckedIOException(exception);
    }
  }

  private record Recorder(List<Notification> notifications) implements Endpoint {
    @Override
    public CompletableFuture<?> request(String method, Object params) {
      throw new UnsupportedOperationException("Unexpected request " + method + " from the server");
    }

    @Override
    public void notify(String method, Object params) {
      notifications.add(new Notification(method, (JsonObject) params));
    }
  }
}
