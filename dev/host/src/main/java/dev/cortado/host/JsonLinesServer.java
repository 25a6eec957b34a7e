package dev.cortado.host;

import static java.nio.charset.StandardCharsets.UTF_8;

import com.google.gson.Gson;
import com.google.gson.GsonBuilder;
import com.google.gson.JsonObject;
import com.google.gson.JsonParser;
import dev.cortado.runtime.common.CodedIoException;
import java.io.BufferedReader;
import java.io.IOException;
import java.io.InputStream;
import java.io.InputStreamReader;
import java.io.OutputStream;
import java.io.PrintStream;
import java.util.HashMap;
import java.util.Map;
import java.util.concurrent.Executor;

/** A JSON-RPC 2.0 server with one message per line and positional parameters. */
final class JsonLinesServer {
  interface Function {
    Object call(Params params) throws IOException;
  }

  interface Procedure {
    void call(Params params) throws IOException;
  }

  private record Method(Executor executor, Function function) {}

  private static final int SERVER_ERROR = -32000;

  private final Gson gson = new GsonBuilder().serializeNulls().disableHtmlEscaping().create();
  private final Map<String, Method> methods = new HashMap<>();
  private final PrintStream output;

  JsonLinesServer(OutputStream output) {
    this.output = new PrintStream(output);
  }

  void addFunction(String name, Executor executor, Function function) {
    methods.put(name, new Method(executor, function));
  }

  void addProcedure(String name, Executor executor, Procedure procedure) {
    addFunction(
        name,
        executor,
        params -> {
          procedure.call(params);
          return null;
        });
  }

  void sendNotification(String method, Object params) {
    sendMessage(Map.of("jsonrpc", "2.0", "method", method, "params", params));
  }

  void serveUntilEof(InputStream input) throws IOException {
    BufferedReader reader = new BufferedReader(new InputStreamReader(input, UTF_8));
    for (String line = reader.readLine(); line != null; line = reader.readLine()) {
      JsonObject request = JsonParser.parseString(line).getAsJsonObject();
      String name = request.get("method").getAsString();
      Method method = methods.get(name);
      if (method == null) {
        sendError(request, "INTERNAL_ERROR", "Unknown method " + name);
      } else {
        method.executor().execute(() -> handleRequest(request, method.function()));
      }
    }
  }

  private void handleRequest(JsonObject request, Function function) {
    try {
      Object result = function.call(new Params(gson, request.getAsJsonArray("params")));
      sendResponse(request, "result", result);
    } catch (IOException exception) {
      CodedIoException failure = CodedIoException.classify(exception);
      sendError(request, failure.getCode().name(), failure.getMessage());
    } catch (RuntimeException exception) {
      sendError(request, "INTERNAL_ERROR", exception.toString());
    }
  }

  private void sendError(JsonObject request, String code, String message) {
    sendResponse(
        request,
        "error",
        Map.of("code", SERVER_ERROR, "message", message, "data", Map.of("code", code)));
  }

  private void sendResponse(JsonObject request, String key, Object value) {
    if (request.has("id")) {
      Map<String, Object> response =
          new HashMap<>(Map.of("jsonrpc", "2.0", "id", request.get("id")));
      response.put(key, value);
      sendMessage(response);
    }
  }

  private void sendMessage(Map<String, Object> message) {
    output.writeBytes((gson.toJson(message) + "\n").getBytes(UTF_8));
  }
}
