package dev.cortado.tooling.git;

import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.List;
import java.util.stream.Stream;
import org.eclipse.jgit.lib.Constants;

/** Cleans up after a server that was killed during a Git request. */
final class StaleFiles {
  private StaleFiles() {}

  /** Deletes locks and partial packs. Call it only before this server's first Git request. */
  static void deleteStaleFiles(Path root) throws IOException {
    List<Path> stalePaths;
    try (Stream<Path> paths = Files.walk(root.resolve(Constants.DOT_GIT))) {
      stalePaths = paths.filter(StaleFiles::isTemporary).filter(Files::isRegularFile).toList();
    }
    for (Path path : stalePaths) {
      Files.delete(path);
    }
  }

  private static boolean isTemporary(Path path) {
    String name = path.getFileName().toString();
    boolean isPartialPack =
        name.startsWith("incoming_") && path.getParent().endsWith(".git/objects");
    return isPartialPack || name.endsWith(Constants.LOCK_SUFFIX);
  }
}
