package dev.cortado.tooling.files;

import dev.cortado.tooling.files.FileNode.Kind;
import java.io.IOException;
import java.io.UncheckedIOException;
import java.nio.file.FileVisitResult;
import java.nio.file.Files;
import java.nio.file.Path;
import java.nio.file.SimpleFileVisitor;
import java.nio.file.attribute.BasicFileAttributes;
import java.util.LinkedHashMap;
import java.util.Map;
import java.util.function.Consumer;
import java.util.zip.CRC32;

/** Reads the nodes of a subtree from the disk. It never follows a symbolic link. */
final class TreeScanner extends SimpleFileVisitor<Path> {
  /** A larger file is identified by its size and mtime alone. */
  private static final long MAX_HASHED_SIZE_BYTES = 8L * 1024 * 1024;

  private final Path root;
  private final Map<String, FileNode> knownNodes;
  private final Consumer<Path> directoryListener;
  private final Map<String, FileNode> scannedNodes = new LinkedHashMap<>();

  private TreeScanner(
      Path root, Map<String, FileNode> knownNodes, Consumer<Path> directoryListener) {
    this.root = root;
    this.knownNodes = knownNodes;
    this.directoryListener = directoryListener;
  }

  /**
   * Returns the nodes at and under {@code start} by path, which are none if it does not exist.
   *
   * @param knownNodes nodes to reuse without hashing when their size and mtime are unchanged
   * @param directoryListener called with each directory before its entries are read
   */
  static Map<String, FileNode> scanTree(
      Path root, Path start, Map<String, FileNode> knownNodes, Consumer<Path> directoryListener) {
    TreeScanner scanner = new TreeScanner(root, knownNodes, directoryListener);
    try {
      Files.walkFileTree(start, scanner);
    } catch (IOException exception) {
      throw new UncheckedIOException(exception);
    }
    return scanner.scannedNodes;
  }

  @Override
  public FileVisitResult preVisitDirectory(Path directory, BasicFileAttributes attributes) {
    String path = root.relativize(directory).toString();
    if (IgnoredPaths.isIgnored(directory, path)) {
      return FileVisitResult.SKIP_SUBTREE;
    }
    directoryListener.accept(directory);
    long mtime = attributes.lastModifiedTime().toMillis();
    scannedNodes.put(path, new FileNode(path, Kind.DIRECTORY, 0, mtime, "", null));
    return FileVisitResult.CONTINUE;
  }

  @Override
  public FileVisitResult visitFile(Path file, BasicFileAttributes attributes) {
    String path = root.relativize(file).toString();
    // Reading a named pipe or a socket would block.
    if (attributes.isOther() || IgnoredPaths.isIgnored(file, path)) {
      return FileVisitResult.CONTINUE;
    }
    try {
      scannedNodes.put(path, readFileNode(file, path, attributes));
      return FileVisitResult.CONTINUE;
    } catch (IOException exception) {
      return visitFileFailed(file, exception);
    }
  }

  /** An entry that is unreadable, or was deleted during the scan, counts as absent. */
  @Override
  public FileVisitResult visitFileFailed(Path file, IOException exception) {
    return FileVisitResult.CONTINUE;
  }

  @Override
  public FileVisitResult postVisitDirectory(Path directory, IOException exception) {
    return FileVisitResult.CONTINUE;
  }

  private FileNode readFileNode(Path file, String path, BasicFileAttributes attributes)
      throws IOException {
    long size = attributes.size();
    long mtime = attributes.lastModifiedTime().toMillis();
    if (attributes.isSymbolicLink()) {
      Path target = file.resolveSibling(Files.readSymbolicLink(file)).normalize();
      return new FileNode(path, Kind.FILE, size, mtime, "", root.relativize(target).toString());
    }
    FileNode knownNode = knownNodes.get(path);
    if (knownNode != null && knownNode.size() == size && knownNode.mtime() == mtime) {
      return knownNode;
    }
    long checksum = size > MAX_HASHED_SIZE_BYTES ? mtime : computeChecksum(file);
    String hash = Long.toHexString(size) + "-" + Long.toHexString(checksum);
    return new FileNode(path, Kind.FILE, size, mtime, hash, null);
  }

  private static long computeChecksum(Path file) throws IOException {
    CRC32 checksum = new CRC32();
    checksum.update(Files.readAllBytes(file));
    return checksum.getValue();
  }
}
