package dev.cortado.tooling.javac;

import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.LinkOption;
import java.nio.file.NotDirectoryException;
import java.nio.file.Path;

/** Keeps a cloned repository from redirecting the compiler's output with a symbolic link. */
public final class OutputDirectories {
  private OutputDirectories() {}

  /**
   * Creates {@code directory} and its parents.
   *
   * @throws NotDirectoryException if one of them below {@code projectRoot} is a link or a file
   */
  public static void createDirectories(Path projectRoot, Path directory) throws IOException {
    Path path = directory;
    while (path.startsWith(projectRoot) && !path.equals(projectRoot)) {
      if (Files.exists(path, LinkOption.NOFOLLOW_LINKS)
          && !Files.isDirectory(path, LinkOption.NOFOLLOW_LINKS)) {
        throw new NotDirectoryException(projectRoot.relativize(path).toString());
      }
      path = path.getParent();
    }
    Files.createDirectories(directory);
  }
}
