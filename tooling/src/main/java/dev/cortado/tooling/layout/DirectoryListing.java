package dev.cortado.tooling.layout;

import java.io.IOException;
import java.nio.file.DirectoryStream;
import java.nio.file.FileVisitResult;
import java.nio.file.Files;
import java.nio.file.Path;
import java.nio.file.SimpleFileVisitor;
import java.nio.file.attribute.BasicFileAttributes;
import java.util.ArrayList;
import java.util.List;
import java.util.Set;

/** Lists the files that can tell a directory's layout. */
final class DirectoryListing {
  /** Skipped only at the top level, because each is also a valid package name. */
  private static final Set<String> OUTPUT_DIRECTORY_NAMES = Set.of("build", "target", "out");

  private DirectoryListing() {}

  /** Returns the regular files under {@code root}, sorted. Symbolic links are not followed. */
  static List<Path> listFiles(Path root) throws IOException {
    List<Path> files = new ArrayList<>();
    Files.walkFileTree(
        root,
        new SimpleFileVisitor<>() {
          @Override
          public FileVisitResult preVisitDirectory(Path directory, BasicFileAttributes attributes)
              throws IOException {
            return directory.equals(root) || !isIgnored(root, directory)
                ? FileVisitResult.CONTINUE
                : FileVisitResult.SKIP_SUBTREE;
          }

          @Override
          public FileVisitResult visitFile(Path file, BasicFileAttributes attributes) {
            if (attributes.isRegularFile() && !file.getFileName().toString().startsWith(".")) {
              files.add(file);
            }
            return FileVisitResult.CONTINUE;
          }

          @Override
          public FileVisitResult visitFileFailed(Path file, IOException exception) {
            return FileVisitResult.CONTINUE;
          }
        });
    files.sort(null);
    return files;
  }

  private static boolean isIgnored(Path root, Path directory) throws IOException {
    String name = directory.getFileName().toString();
    return name.startsWith(".")
        || name.equals("node_modules")
        || (directory.getParent().equals(root)
            && OUTPUT_DIRECTORY_NAMES.contains(name)
            && !isPackage(directory));
  }

  private static boolean isPackage(Path directory) throws IOException {
    try (DirectoryStream<Path> sources = Files.newDirectoryStream(directory, "*.java")) {
      return sources.iterator().hasNext();
    }
  }
}
