package dev.cortado.tooling.javac;

import java.io.IOException;
import java.io.UncheckedIOException;
import java.nio.file.FileVisitResult;
import java.nio.file.Files;
import java.nio.file.Path;
import java.nio.file.SimpleFileVisitor;
import java.nio.file.attribute.BasicFileAttributes;
import java.nio.file.attribute.FileTime;
import java.util.HashMap;
import java.util.Map;
import java.util.Objects;
import java.util.function.Predicate;

/**
 * File metadata that shows a change without reading the content.
 *
 * @param isRecent whether another write could still get the same {@code modifiedTime}
 */
public record FileStamp(long size, FileTime modifiedTime, Object fileKey, boolean isRecent) {
  /** Linux takes file times from a clock that advances once per timer tick, at most every 10 ms. */
  static final long CLOCK_RESOLUTION_MILLIS = 50;

  /**
   * Returns the regular files under {@code root}, without following symbolic links or entering a
   * directory that {@code isSkippedDirectory} accepts. A missing root has no files.
   */
  public static Map<Path, FileStamp> listFiles(Path root, Predicate<Path> isSkippedDirectory) {
    Map<Path, FileStamp> stamps = new HashMap<>();
    long recentMillis = System.currentTimeMillis() - CLOCK_RESOLUTION_MILLIS;
    try {
      Files.walkFileTree(
          root,
          new SimpleFileVisitor<>() {
            @Override
            public FileVisitResult preVisitDirectory(Path path, BasicFileAttributes attributes) {
              boolean isSkipped = !path.equals(root) && isSkippedDirectory.test(path);
              return isSkipped ? FileVisitResult.SKIP_SUBTREE : FileVisitResult.CONTINUE;
            }

            @Override
            public FileVisitResult visitFile(Path path, BasicFileAttributes attributes) {
              if (attributes.isRegularFile()) {
                FileTime time = attributes.lastModifiedTime();
                boolean isRecent = time.toMillis() >= recentMillis;
                stamps.put(
                    path, new FileStamp(attributes.size(), time, attributes.fileKey(), isRecent));
              }
              return FileVisitResult.CONTINUE;
            }

            @Override
            public FileVisitResult visitFileFailed(Path path, IOException exception) {
              return FileVisitResult.CONTINUE;
            }
          });
    } catch (IOException exception) {
      throw new UncheckedIOException(exception);
    }
    return stamps;
  }

  /** {@code previous} may be null. */
  public boolean isUnchangedSince(FileStamp previous) {
    return previous != null
        && !previous.isRecent
        && size == previous.size
        && modifiedTime.equals(previous.modifiedTime)
        && Objects.equals(fileKey, previous.fileKey);
  }
}
