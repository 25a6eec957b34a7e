package dev.cortado.tooling.testing.runner;

import static java.nio.charset.StandardCharsets.UTF_8;

import java.io.IOException;
import java.io.PrintStream;
import java.net.URLEncoder;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.HashMap;
import java.util.Map;
import java.util.StringJoiner;
import java.util.concurrent.TimeUnit;

/**
 * Writes one form-encoded line for each change of a test's state, since no JSON library can be
 * assumed on a project's class path. The report is a file because tests own stdout.
 */
final class ReportWriter {
  /** A test or a container of tests. {@code parentId} and {@code selector} can be null. */
  record Node(String id, String parentId, String name, boolean isTest, TestSelector selector) {}

  private final PrintStream report;
  private final PrintStream console;
  private final Map<String, Node> nodesById = new HashMap<>();
  private final Map<String, Long> startNanosById = new HashMap<>();
  private boolean hasFailures;

  ReportWriter(Path reportPath, PrintStream console) throws IOException {
    this.report = new PrintStream(Files.newOutputStream(reportPath), true, UTF_8);
    this.console = console;
  }

  synchronized boolean hasFailures() {
    return hasFailures;
  }

  synchronized void addNode(Node node) {
    nodesById.put(node.id(), node);
    Map<String, Object> fields = new HashMap<>();
    fields.put("parentId", node.parentId());
    fields.put("name", node.name());
    fields.put("isTest", node.isTest());
    if (node.selector() != null) {
      fields.put("className", node.selector().className());
      fields.put("methodName", node.selector().methodName());
    }
    writeEvent(node.id(), "pending", fields);
  }

  synchronized void markStarted(String id) {
    startNanosById.put(id, System.nanoTime());
    writeEvent(id, "running", new HashMap<>());
  }

  synchronized void markPassed(String id) {
    finishNode(id, "passed", "\u001b[32m✓", new HashMap<>());
  }

  synchronized void markSkipped(String id, String reason) {
    Map<String, Object> fields = new HashMap<>();
    fields.put("message", reason);
    finishNode(id, "skipped", "\u001b[33m-", fields);
  }

  synchronized void markFailed(String id, Throwable failure) {
    hasFailures = true;
    Map<String, Object> fields = Failures.describeFailure(failure, nodesById.get(id).selector());
    finishNode(id, "failed", "\u001b[31m×", fields);
    Failures.printTrimmedStackTrace(failure, console);
  }

  private void finishNode(String id, String status, String symbol, Map<String, Object> fields) {
    Long startNanos = startNanosById.remove(id);
    if (startNanos != null) {
      fields.put("durationMs", TimeUnit.NANOSECONDS.toMillis(System.nanoTime() - startNanos));
    }
    writeEvent(id, status, fields);
    Node node = nodesById.get(id);
    if (node.isTest() || !status.equals("passed")) {
      console.println(symbol + "\u001b[0m " + node.name());
    }
  }

  private void writeEvent(String id, String status, Map<String, Object> fields) {
    fields.put("id", id);
    fields.put("status", status);
    StringJoiner line = new StringJoiner("&");
    for (Map.Entry<String, Object> field : fields.entrySet()) {
      if (field.getValue() != null) {
        line.add(field.getKey() + "=" + URLEncoder.encode(field.getValue().toString(), UTF_8));
      }
    }
    report.println(line);
  }
}
