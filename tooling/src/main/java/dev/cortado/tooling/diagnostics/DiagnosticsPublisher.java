package dev.cortado.tooling.diagnostics;

import dev.cortado.tooling.javac.SourceDiagnostic;
import dev.cortado.tooling.javac.SourceFile;
import dev.cortado.tooling.lsp.FileUris;
import dev.cortado.tooling.rpc.RpcServer;
import java.nio.file.Path;
import java.time.Duration;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Set;

/** Sends a file's diagnostics to the client when they or the document's version have changed. */
public final class DiagnosticsPublisher {
  /** {@code version} is null for a closed file. */
  record PublishParams(String uri, Integer version, List<SourceDiagnostic> diagnostics) {}

  private record Published(Integer version, List<SourceDiagnostic> diagnostics) {}

  private static final Published NOTHING = new Published(null, List.of());
  private static final int LOG_MESSAGE_TYPE = 4;

  private final RpcServer rpc;
  private final Map<Path, Published> publishedByPath = new HashMap<>();
  private volatile boolean isStopped;

  public DiagnosticsPublisher(RpcServer rpc) {
    this.rpc = rpc;
  }

  public void publishDiagnostics(SourceFile file, List<SourceDiagnostic> diagnostics) {
    sendIfChanged(file.path(), new Published(file.getVersion(), diagnostics));
  }

  public void clearAllExcept(Set<Path> retainedPaths) {
    for (Path path : List.copyOf(publishedByPath.keySet())) {
      if (!retainedPaths.contains(path)) {
        sendIfChanged(path, NOTHING);
        publishedByPath.remove(path);
      }
    }
  }

  public void logAnalysis(int fileCount, int prunedBodyCount, Duration duration) {
    String message =
        "Analyzed "
            + fileCount
            + " file(s), skipping "
            + prunedBodyCount
            + " method(s), in "
            + duration.toMillis()
            + " ms";
    sendNotification("window/logMessage", Map.of("type", LOG_MESSAGE_TYPE, "message", message));
  }

  /** Drops the notifications of a batch that outlasts the connection. */
  public void stopPublishing() {
    isStopped = true;
  }

  private void sendNotification(String method, Object params) {
    if (!isStopped) {
      rpc.sendNotification(method, params);
    }
  }

  private void sendIfChanged(Path path, Published published) {
    if (!published.equals(publishedByPath.getOrDefault(path, NOTHING))) {
      publishedByPath.put(path, published);
      sendNotification(
          "textDocument/publishDiagnostics",
          new PublishParams(FileUris.toUri(path), published.version, published.diagnostics));
    }
  }
}
