package dev.cortado.tooling.archive;

import dev.cortado.tooling.files.IgnoredPaths;
import dev.cortado.tooling.rpc.RequestContext;
import java.io.IOException;
import java.nio.charset.StandardCharsets;
import java.nio.file.Files;
import java.nio.file.LinkOption;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.List;
import java.util.stream.Stream;
import org.apache.commons.compress.archivers.zip.UnixStat;
import org.apache.commons.compress.archivers.zip.ZipArchiveEntry;
import org.apache.commons.compress.archivers.zip.ZipArchiveOutputStream;

/** Writes a project as a ZIP file, without Git's data and build output. */
final class ArchiveWriter {
  private ArchiveWriter() {}

  /** Wraps the entries in a directory named after {@code root}, and returns the file count. */
  static int writeArchive(Path root, Path archivePath, RequestContext request) throws IOException {
    List<Path> paths = new ArrayList<>();
    collectPaths(root, root, paths);
    try (ZipArchiveOutputStream archive = new ZipArchiveOutputStream(archivePath)) {
      for (int index = 0; index < paths.size(); index++) {
        request.throwIfCancelled();
        writeEntry(archive, paths.get(index), root.getParent().relativize(paths.get(index)));
        request.reportProgress("compressingFiles", index + 1, paths.size());
      }
    }
    return (int) paths.stream().filter(path -> !isRealDirectory(path)).count();
  }

  private static void collectPaths(Path root, Path path, List<Path> paths) throws IOException {
    paths.add(path);
    if (!isRealDirectory(path)) {
      return;
    }
    try (Stream<Path> children = Files.list(path)) {
      for (Path child : children.sorted().toList()) {
        if (!IgnoredPaths.isIgnored(child, root.relativize(child).toString())) {
          collectPaths(root, child, paths);
        }
      }
    }
  }

  /** A link is stored and never followed: its target can be outside the project. */
  private static void writeEntry(ZipArchiveOutputStream archive, Path path, Path entryPath)
      throws IOException {
    ZipArchiveEntry entry =
        new ZipArchiveEntry(path, entryPath.toString(), LinkOption.NOFOLLOW_LINKS);
    entry.setUnixMode(getUnixMode(path));
    archive.putArchiveEntry(entry);
    if (entry.isUnixSymlink()) {
      archive.write(Files.readSymbolicLink(path).toString().getBytes(StandardCharsets.UTF_8));
    } else if (!entry.isDirectory()) {
      archive.write(path);
    }
    archive.closeArchiveEntry();
  }

  private static int getUnixMode(Path path) {
    if (Files.isSymbolicLink(path)) {
      return UnixStat.LINK_FLAG | UnixStat.DEFAULT_LINK_PERM;
    }
    if (Files.isDirectory(path)) {
      return UnixStat.DIR_FLAG | UnixStat.DEFAULT_DIR_PERM;
    }
    return UnixStat.FILE_FLAG | (Files.isExecutable(path) ? 0755 : UnixStat.DEFAULT_FILE_PERM);
  }

  private static boolean isRealDirectory(Path path) {
    return Files.isDirectory(path, LinkOption.NOFOLLOW_LINKS);
  }
}
