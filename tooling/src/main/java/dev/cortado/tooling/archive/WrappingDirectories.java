package dev.cortado.tooling.archive;

import dev.cortado.tooling.layout.SourceRoots;
import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.List;
import java.util.stream.Stream;

/** Finds the project inside the directories that archivers wrap around it. */
final class WrappingDirectories {
  private WrappingDirectories() {}

  /** Descends while a directory's only child is a directory other than a package or {@code src}. */
  static Path findProjectDirectory(Path extractionDirectory) throws IOException {
    List<Path> sourceRoots = SourceRoots.findRoots(extractionDirectory);
    Path directory = extractionDirectory;
    while (!sourceRoots.contains(directory)) {
      List<Path> children = listChildren(directory);
      if (children.size() != 1
          || !Files.isDirectory(children.get(0))
          || children.get(0).endsWith("src")) {
        break;
      }
      directory = children.get(0);
    }
    return directory;
  }

  private static List<Path> listChildren(Path directory) throws IOException {
    try (Stream<Path> children = Files.list(directory)) {
      return children.toList();
    }
  }
}
