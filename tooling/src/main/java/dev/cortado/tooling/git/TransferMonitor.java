package dev.cortado.tooling.git;

import dev.cortado.tooling.rpc.RequestContext;
import dev.cortado.tooling.rpc.ToolingException;
import java.io.File;
import java.nio.file.Path;
import java.util.Map;
import org.eclipse.jgit.lib.EmptyProgressMonitor;

/**
 * Reports a transfer's progress, and aborts it on cancellation or low storage. It throws instead of
 * overriding {@code isCancelled}, after which JGit can return from a fetch as if it had succeeded.
 */
final class TransferMonitor extends EmptyProgressMonitor {
  private static final Map<String, String> TASKS_BY_TITLE =
      Map.of(
          "Receiving objects", "receivingObjects",
          "Resolving deltas", "resolvingDeltas",
          "Checking out files", "checkingOutFiles",
          "Writing objects", "sendingObjects");
  private static final int UPDATES_PER_STORAGE_CHECK = 64;

  private final RequestContext request;
  private final File directory;
  private final long reservedBytes;
  private String task;
  private long completed;
  private long total;

  /** Aborts when the file system of {@code directory} has under {@code reservedBytes} free. */
  TransferMonitor(RequestContext request, Path directory, long reservedBytes) {
    this.request = request;
    this.directory = directory.toFile();
    this.reservedBytes = reservedBytes;
  }

  @Override
  public void beginTask(String title, int totalWork) {
    task = TASKS_BY_TITLE.get(title);
    completed = 0;
    total = totalWork;
    update(0);
  }

  @Override
  public void update(int increment) {
    request.throwIfCancelled();
    completed += increment;
    if (task == null) {
      return;
    }
    if (completed % UPDATES_PER_STORAGE_CHECK == 0) {
      checkStorage();
    }
    request.reportProgress(task, completed, total);
  }

  private void checkStorage() {
    long usableBytes = directory.getUsableSpace();
    if (usableBytes < reservedBytes) {
      throw new ToolingException(
          "LOW_STORAGE", "usableBytes " + usableBytes + " is under reservedBytes " + reservedBytes);
    }
  }
}
