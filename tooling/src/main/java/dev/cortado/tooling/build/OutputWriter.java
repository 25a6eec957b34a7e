package dev.cortado.tooling.build;

import java.io.IOException;
import java.nio.file.FileVisitResult;
import java.nio.file.Files;
import java.nio.file.Path;
import java.nio.file.SimpleFileVisitor;
import java.nio.file.StandardCopyOption;
import java.nio.file.attribute.BasicFileAttributes;
import java.nio.file.attribute.FileTime;
import java.util.Arrays;
import java.util.HashMap;
import java.util.Map;
import java.util.stream.Stream;

/** Makes one directory hold exactly the given classes and resources, and writes only changes. */
final class OutputWriter {
  private record WrittenFile(byte[] bytes, FileTime modifiedTime) {}

  private final Path directory;
  private final Map<String, WrittenFile> writtenFiles = new HashMap<>();

  /** {@code directory} must exist whenever {@link #writeFiles} is called. */
  OutputWriter(Path directory) {
    this.directory = directory;
  }

  /** Keys are paths relative to the directory. A name in both maps is taken from {@code files}. */
  void writeFiles(Map<String, byte[]> files, Map<String, Path> resources) throws IOException {
    Map<String, BasicFileAttributes> existingFiles = deleteOtherFiles(files, resources);
    writtenFiles.keySet().retainAll(files.keySet());
    for (Map.Entry<String, byte[]> file : files.entrySet()) {
      writeFile(file.getKey(), file.getValue(), existingFiles.get(file.getKey()));
    }
    for (Map.Entry<String, Path> resource : resources.entrySet()) {
      if (!files.containsKey(resource.getKey())) {
        copyResource(resource.getKey(), resource.getValue(), existingFiles.get(resource.getKey()));
      }
    }
  }

  private void writeFile(String name, byte[] bytes, BasicFileAttributes existing)
      throws IOException {
    // Arrays compare by identity here, and a result keeps its arrays until its file is recompiled.
    if (existing != null
        && new WrittenFile(bytes, existing.lastModifiedTime()).equals(writtenFiles.get(name))) {
      return;
    }
    Path target = directory.resolve(name);
    if (existing == null || !Arrays.equals(bytes, Files.readAllBytes(target))) {
      createParent(target);
      Files.write(target, bytes);
    }
    writtenFiles.put(name, new WrittenFile(bytes, Files.getLastModifiedTime(target)));
  }

  private void copyResource(String name, Path source, BasicFileAttributes existing)
      throws IOException {
    BasicFileAttributes attributes = Files.readAttributes(source, BasicFileAttributes.class);
    if (existing == null
        || existing.size() != attributes.size()
        || !existing.lastModifiedTime().equals(attributes.lastModifiedTime())) {
      Path target = directory.resolve(name);
      createParent(target);
      Files.copy(source, target, StandardCopyOption.REPLACE_EXISTING);
      Files.setLastModifiedTime(target, attributes.lastModifiedTime());
    }
  }

  /** Deletes symbolic links too, without following them, and returns the files that remain. */
  private Map<String, BasicFileAttributes> deleteOtherFiles(
      Map<String, byte[]> files, Map<String, Path> resources) throws IOException {
    Map<String, BasicFileAttributes> remainingFiles = new HashMap<>();
    Files.walkFileTree(
        directory,
        new SimpleFileVisitor<>() {
          @Override
          public FileVisitResult visitFile(Path path, BasicFileAttributes attributes)
              throws IOException {
            String name = directory.relativize(path).toString();
            if (attributes.isRegularFile()
                && (files.containsKey(name) || resources.containsKey(name))) {
              remainingFiles.put(name, attributes);
            } else {
              Files.delete(path);
            }
            return FileVisitResult.CONTINUE;
          }

          @Override
          public FileVisitResult postVisitDirectory(Path path, IOException failure)
              throws IOException {
            if (!path.equals(directory) && isEmptyDirectory(path)) {
              Files.delete(path);
            }
            return super.postVisitDirectory(path, failure);
          }
        });
    return remainingFiles;
  }

  private static boolean isEmptyDirectory(Path path) throws IOException {
    try (Stream<Path> entries = Files.list(path)) {
      return entries.findAny().isEmpty();
    }
  }

  /** {@code Files.createDirectories} builds an exception for each directory that already exists. */
  private static void createParent(Path path) throws IOException {
    if (!Files.isDirectory(path.getParent())) {
      Files.createDirectories(path.getParent());
    }
  }
}
