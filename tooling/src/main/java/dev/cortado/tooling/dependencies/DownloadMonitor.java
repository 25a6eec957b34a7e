package dev.cortado.tooling.dependencies;

import dev.cortado.tooling.rpc.RequestContext;
import dev.cortado.tooling.rpc.ToolingException;
import java.io.InterruptedIOException;
import java.nio.file.Path;
import java.util.HashMap;
import java.util.HashSet;
import java.util.LinkedHashMap;
import java.util.List;
import java.util.Map;
import java.util.Objects;
import java.util.Set;
import java.util.stream.Stream;
import org.eclipse.aether.transfer.AbstractTransferListener;
import org.eclipse.aether.transfer.ArtifactNotFoundException;
import org.eclipse.aether.transfer.ChecksumFailureException;
import org.eclipse.aether.transfer.MetadataNotFoundException;
import org.eclipse.aether.transfer.TransferCancelledException;
import org.eclipse.aether.transfer.TransferEvent;
import org.eclipse.aether.transfer.TransferResource;

/** Reports the progress of one request's downloads, cancels them, and records why they fail. */
final class DownloadMonitor extends AbstractTransferListener {
  /** Left free, so that a download never prevents saving a source file. */
  private static final long RESERVED_BYTES = 20L * 1024 * 1024;

  private static final String NO_SPACE_MESSAGE = "No space left on device";

  private final RequestContext request;
  private final Runnable closeConnections;
  private final Set<String> downloadedResources = new HashSet<>();
  private final Map<String, ToolingException> failuresByResource = new LinkedHashMap<>();
  private final Map<String, ToolingException> timeoutsByRepository = new HashMap<>();
  private String phase = "descriptors";
  private int completedCount;
  private int totalCount;
  private volatile boolean isStorageLow;

  /** Without {@code closeConnections}, the HTTP client reads an aborted response to its end. */
  DownloadMonitor(RequestContext request, Runnable closeConnections) {
    this.request = request;
    this.closeConnections = closeConnections;
    request.onCancel(closeConnections);
  }

  synchronized void startPhase(String name, int fileCount) {
    phase = name;
    completedCount = 0;
    totalCount = fileCount;
    request.reportProgress(phase, completedCount, totalCount);
  }

  /** Throws for the first file that failed and that no other repository then provided. */
  synchronized void throwIfFailed() {
    request.throwIfCancelled();
    if (isStorageLow) {
      throw new ToolingException(
          "LOW_STORAGE", "A download would leave less than " + RESERVED_BYTES + " bytes free");
    }
    failuresByResource.keySet().removeAll(downloadedResources);
    if (!failuresByResource.isEmpty()) {
      throw failuresByResource.values().iterator().next();
    }
  }

  @Override
  public synchronized void transferInitiated(TransferEvent event)
      throws TransferCancelledException {
    if (request.isCancelled()
        || isStorageLow
        || timeoutsByRepository.containsKey(event.getResource().getRepositoryUrl())) {
      throw new TransferCancelledException();
    }
  }

  @Override
  public void transferStarted(TransferEvent event) throws TransferCancelledException {
    TransferResource resource = event.getResource();
    long usableBytes = resource.getPath().getParent().toFile().getUsableSpace();
    if (resource.getContentLength() > usableBytes - RESERVED_BYTES) {
      isStorageLow = true;
      closeConnections.run();
      throw new TransferCancelledException();
    }
  }

  @Override
  public synchronized void transferSucceeded(TransferEvent event) {
    downloadedResources.add(event.getResource().getResourceName());
    request.reportProgress(phase, ++completedCount, totalCount);
  }

  @Override
  public synchronized void transferFailed(TransferEvent event) {
    Exception exception = event.getException();
    if (exception instanceof ArtifactNotFoundException
        || exception instanceof MetadataNotFoundException) {
      return;
    }
    TransferResource resource = event.getResource();
    ToolingException failure =
        timeoutsByRepository.getOrDefault(
            resource.getRepositoryUrl(), describeFailure(resource.getResourceName(), exception));
    failuresByResource.put(resource.getResourceName(), failure);
    if (listCauses(exception).stream().anyMatch(InterruptedIOException.class::isInstance)) {
      timeoutsByRepository.put(resource.getRepositoryUrl(), failure);
    }
  }

  static ToolingException describeFailure(String resourceName, Exception exception) {
    List<Throwable> causes = listCauses(exception);
    String reason = String.valueOf(causes.get(causes.size() - 1).getMessage());
    String code = "DOWNLOAD_FAILED";
    if (reason.contains(NO_SPACE_MESSAGE)) {
      code = "LOW_STORAGE";
    } else if (causes.get(causes.size() - 1) instanceof ChecksumFailureException) {
      code = "CHECKSUM_MISMATCH";
    }
    String name = Path.of(resourceName).getFileName().toString();
    return new ToolingException(
        code, exception.getMessage(), Map.of("name", name, "reason", reason));
  }

  private static List<Throwable> listCauses(Throwable exception) {
    return Stream.iterate(exception, Objects::nonNull, Throwable::getCause).toList();
  }
}
