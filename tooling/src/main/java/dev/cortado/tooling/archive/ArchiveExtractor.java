package dev.cortado.tooling.archive;

import dev.cortado.tooling.rpc.RequestContext;
import dev.cortado.tooling.rpc.ToolingException;
import java.io.EOFException;
import java.io.IOException;
import java.io.InputStream;
import java.nio.file.FileAlreadyExistsException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.Collections;
import java.util.List;
import java.util.Map;
import java.util.zip.CRC32;
import java.util.zip.CheckedInputStream;
import java.util.zip.ZipException;
import org.apache.commons.compress.archivers.zip.ZipArchiveEntry;
import org.apache.commons.compress.archivers.zip.ZipFile;
import org.apache.commons.io.input.BoundedInputStream;

/**
 * Extracts a ZIP file. It creates no symbolic link, through which a later entry could leave the
 * directory: a link becomes a file that holds its target.
 */
final class ArchiveExtractor {
  record Limits(int maxEntryCount, int maxMegabytes) {}

  private static final long BYTES_PER_MEGABYTE = 1024 * 1024;
  private static final int OWNER_EXECUTE_MODE = 0100;

  private final Path directory;
  private final Limits limits;
  private final RequestContext request;

  ArchiveExtractor(Path directory, Limits limits, RequestContext request) {
    this.directory = directory;
    this.limits = limits;
    this.request = request;
  }

  /** Validates every entry before it writes the first. */
  void extractArchive(Path archivePath) throws IOException {
    try (ZipFile archive = openArchive(archivePath)) {
      List<ZipArchiveEntry> entries =
          Collections.list(archive.getEntriesInPhysicalOrder()).stream()
              .filter(EntryNames::isProjectEntry)
              .toList();
      checkLimits(entries);
      checkContent(archive, entries);
      List<Path> relativePaths = entries.stream().map(EntryNames::getRelativePath).toList();
      for (int index = 0; index < entries.size(); index++) {
        request.throwIfCancelled();
        extractEntry(archive, entries.get(index), relativePaths.get(index));
        request.reportProgress("extractingFiles", index + 1, entries.size());
      }
    } catch (ZipException | EOFException exception) {
      throw createInvalidFailure(exception);
    }
  }

  private static ZipFile openArchive(Path archivePath) {
    try {
      return ZipFile.builder().setPath(archivePath).get();
    } catch (IOException exception) {
      throw createInvalidFailure(exception);
    }
  }

  private void checkLimits(List<ZipArchiveEntry> entries) {
    // A sum of longs could overflow past the limit.
    double totalBytes = entries.stream().mapToDouble(ZipArchiveEntry::getSize).sum();
    if (entries.size() > limits.maxEntryCount()
        || totalBytes > limits.maxMegabytes() * BYTES_PER_MEGABYTE) {
      throw new ToolingException(
          "ARCHIVE_TOO_LARGE",
          entries.size() + " entries of " + (long) totalBytes + " bytes exceed " + limits,
          Map.of("maxEntryCount", limits.maxEntryCount(), "maxMegabytes", limits.maxMegabytes()));
    }
  }

  private static void checkContent(ZipFile archive, List<ZipArchiveEntry> entries) {
    if (entries.stream().allMatch(ZipArchiveEntry::isDirectory)) {
      throw new ToolingException("ARCHIVE_EMPTY", "The archive has no file entry");
    }
    if (!entries.stream().allMatch(archive::canReadEntryData)) {
      throw new ToolingException(
          "ARCHIVE_UNSUPPORTED", "An entry is encrypted or has an unknown compression method");
    }
  }

  private void extractEntry(ZipFile archive, ZipArchiveEntry entry, Path relativePath)
      throws IOException {
    Path path = directory.resolve(relativePath);
    try {
      Files.createDirectories(entry.isDirectory() ? path : path.getParent());
      if (!entry.isDirectory()) {
        copyContent(archive, entry, path);
      }
    } catch (FileAlreadyExistsException exception) {
      throw new ToolingException(
          "ARCHIVE_DUPLICATE_ENTRY",
          "Entry " + relativePath + " collides with an earlier entry",
          Map.of("name", relativePath.toString()));
    }
  }

  /** Writes no more than the declared size, which is what the limit was checked against. */
  private static void copyContent(ZipFile archive, ZipArchiveEntry entry, Path path)
      throws IOException {
    CRC32 checksum = new CRC32();
    try (InputStream content =
        BoundedInputStream.builder()
            .setInputStream(archive.getInputStream(entry))
            .setMaxCount(entry.getSize())
            .get()) {
      Files.copy(new CheckedInputStream(content, checksum), path);
    }
    if (checksum.getValue() != entry.getCrc()) {
      throw new ZipException("Entry " + entry.getName() + " does not match its CRC-32");
    }
    if (!entry.isUnixSymlink() && (entry.getUnixMode() & OWNER_EXECUTE_MODE) != 0) {
      path.toFile().setExecutable(true);
    }
  }

  private static ToolingException createInvalidFailure(IOException cause) {
    return new ToolingException("ARCHIVE_INVALID", cause.toString());
  }
}
