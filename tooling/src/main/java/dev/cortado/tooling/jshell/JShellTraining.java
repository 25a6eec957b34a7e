package dev.cortado.tooling.jshell;

import java.util.List;
import java.util.Map;
import org.eclipse.lsp4j.jsonrpc.Endpoint;

/** Uses a JShell server as a user would, so that a CDS archive can list its classes. */
public final class JShellTraining {
  private static final List<String> SNIPPETS =
      List.of(
          "int size = 12;",
          "int twice(int n) { return 2 * n; }",
          "size -= twice(size)",
          "size",
          "var labels = new String[-size];",
          "Arrays.asList(labels)",
          "labels[0].isEmpty()",
          "missing");

  private JShellTraining() {}

  public static void sendRequests(Endpoint server) {
    for (String snippet : SNIPPETS) {
      server.request("jshell/split", Map.of("source", snippet)).join();
      server.request("jshell/evaluate", Map.of("source", snippet)).join();
    }
    server.request("jshell/complete", Map.of("source", "Math.")).join();
  }
}
