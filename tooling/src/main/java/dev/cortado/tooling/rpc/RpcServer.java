package dev.cortado.tooling.rpc;

import com.google.gson.Gson;
import com.google.gson.JsonElement;
import com.google.gson.JsonObject;
import java.io.BufferedInputStream;
import java.io.BufferedOutputStream;
import java.io.InputStream;
import java.io.OutputStream;
import java.time.Duration;
import java.util.HashMap;
import java.util.Map;
import java.util.concurrent.CompletableFuture;
import java.util.concurrent.Executor;
import java.util.concurrent.atomic.AtomicInteger;
import java.util.function.Consumer;
import java.util.function.Function;
import org.eclipse.lsp4j.jsonrpc.Endpoint;
import org.eclipse.lsp4j.jsonrpc.RemoteEndpoint;
import org.eclipse.lsp4j.jsonrpc.ResponseErrorException;
import org.eclipse.lsp4j.jsonrpc.json.MessageJsonHandler;
import org.eclipse.lsp4j.jsonrpc.json.StreamMessageConsumer;
import org.eclipse.lsp4j.jsonrpc.json.StreamMessageProducer;
import org.eclipse.lsp4j.jsonrpc.messages.ResponseError;
import org.eclipse.lsp4j.jsonrpc.messages.ResponseErrorCode;

/** A JSON-RPC server with LSP framing. Register every handler, then call {@link #serveUntilEof}. */
public final class RpcServer {
  /** The params type of a method that takes none. */
  public record NoParams() {}

  private final Gson gson = new Gson();
  private final MessageJsonHandler jsonHandler =
      new MessageJsonHandler(Map.of(), builder -> builder.disableHtmlEscaping());
  private final Map<String, Function<JsonObject, CompletableFuture<?>>> requestHandlers =
      new HashMap<>();
  private final Map<String, Consumer<JsonObject>> notificationHandlers = new HashMap<>();
  private final AtomicInteger pendingRequestCount = new AtomicInteger();
  private final InputStream input;
  private final RemoteEndpoint client;
  private volatile long lastActivityNanos = System.nanoTime();

  public RpcServer(InputStream input, OutputStream output) {
    this.input = new BufferedInputStream(input);
    StreamMessageConsumer writer =
        new StreamMessageConsumer(new BufferedOutputStream(output), jsonHandler);
    client = new RemoteEndpoint(writer, new Dispatcher(), ResponseErrors::convertException);
  }

  /** Registers {@code handler} to run on {@code executor} for each request of {@code method}. */
  public <P> void onRequest(
      String method, Class<P> paramsType, Executor executor, RequestHandler<P> handler) {
    requestHandlers.put(
        method,
        json -> {
          P params = gson.fromJson(json, paramsType);
          Response response = new Response(createRequestContext(json));
          pendingRequestCount.incrementAndGet();
          executor.execute(() -> runHandler(handler, params, response));
          return response;
        });
  }

  /** Registers {@code handler} to run on the reader thread, in arrival order. It must not block. */
  public <P> void onNotification(String method, Class<P> paramsType, Consumer<P> handler) {
    notificationHandlers.put(method, json -> handler.accept(gson.fromJson(json, paramsType)));
  }

  public void sendNotification(String method, Object params) {
    client.notify(method, gson.toJsonTree(params));
  }

  public boolean hasPendingRequests() {
    return pendingRequestCount.get() > 0;
  }

  /** Returns whether no request was pending and no notification arrived during {@code duration}. */
  boolean isIdleFor(Duration duration) {
    return !hasPendingRequests() && System.nanoTime() - lastActivityNanos >= duration.toNanos();
  }

  public void serveUntilEof() {
    try (StreamMessageProducer reader = new StreamMessageProducer(input, jsonHandler, client)) {
      reader.listen(client);
    }
  }

  private RequestContext createRequestContext(JsonObject params) {
    JsonElement token = params.get("workDoneToken");
    return new RequestContext(
        progress -> {
          if (token != null) {
            sendNotification("$/progress", Map.of("token", token, "value", progress));
          }
        });
  }

  private <P> void runHandler(RequestHandler<P> handler, P params, Response response) {
    try {
      response.request.throwIfCancelled();
      Object result = handler.handleRequest(params, response.request);
      response.complete(result == null ? null : gson.toJsonTree(result));
    } catch (Throwable failure) {
      // javac reports its own defects as AssertionError, and the client still needs a response.
      response.completeExceptionally(failure);
    } finally {
      lastActivityNanos = System.nanoTime();
      pendingRequestCount.decrementAndGet();
    }
  }

  /** Cancellation only signals the handler, so the response is sent after the handler's cleanup. */
  private static final class Response extends CompletableFuture<JsonElement> {
    private final RequestContext request;

    Response(RequestContext request) {
      this.request = request;
    }

    @Override
    public boolean cancel(boolean mayInterruptIfRunning) {
      request.cancel();
      return false;
    }
  }

  private final class Dispatcher implements Endpoint {
    @Override
    public CompletableFuture<?> request(String method, Object params) {
      Function<JsonObject, CompletableFuture<?>> handler = requestHandlers.get(method);
      if (handler == null) {
        ResponseError error =
            new ResponseError(ResponseErrorCode.MethodNotFound, "Unknown method " + method, null);
        return CompletableFuture.failedFuture(new ResponseErrorException(error));
      }
      return handler.apply(toJsonObject(params));
    }

    @Override
    public void notify(String method, Object params) {
      lastActivityNanos = System.nanoTime();
      Consumer<JsonObject> handler = notificationHandlers.get(method);
      if (handler != null) {
        handler.accept(toJsonObject(params));
      }
    }

    private static JsonObject toJsonObject(Object params) {
      return params instanceof JsonObject object ? object : new JsonObject();
    }
  }
}
