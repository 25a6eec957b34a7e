package dev.cortado.tooling.dependencies;

import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.List;
import java.util.stream.Stream;

/**
 * Removes the temporary files of a server that was killed while downloading. Maven Resolver removes
 * them after any other failure. A marker file exists for as long as downloads are in progress.
 */
final class PartialDownloads {
  private static final String MARKER_NAME = ".download-in-progress";

  /** Has one element for each session that is downloading. */
  private static final List<Path> ACTIVE_CACHES = new ArrayList<>();

  private PartialDownloads() {}

  static synchronized void markStart(Path cacheDirectory) throws IOException {
    Files.createDirectories(cacheDirectory);
    Files.writeString(cacheDirectory.resolve(MARKER_NAME), "");
    ACTIVE_CACHES.add(cacheDirectory);
  }

  static synchronized void markEnd(Path cacheDirectory) throws IOException {
    ACTIVE_CACHES.remove(cacheDirectory);
    if (!ACTIVE_CACHES.contains(cacheDirectory)) {
      Files.deleteIfExists(cacheDirectory.resolve(MARKER_NAME));
    }
  }

  static synchronized void deleteAbandonedFiles(Path cacheDirectory) throws IOException {
    Path marker = cacheDirectory.resolve(MARKER_NAME);
    if (ACTIVE_CACHES.contains(cacheDirectory) || Files.notExists(marker)) {
      return;
    }
    try (Stream<Path> paths = Files.walk(cacheDirectory)) {
      for (Path file : paths.filter(PartialDownloads::isTemporaryFile).toList()) {
        Files.deleteIfExists(file);
      }
    }
    Files.delete(marker);
  }

  private static boolean isTemporaryFile(Path path) {
    return path.toString().endsWith(".tmp") && Files.isRegularFile(path);
  }
}
