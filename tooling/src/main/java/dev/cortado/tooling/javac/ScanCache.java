package dev.cortado.tooling.javac;

import dev.cortado.tooling.javac.SourceHeader.TopLevelType;
import dev.cortado.tooling.workspace.Workspace;
import java.io.DataInputStream;
import java.io.DataOutputStream;
import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.nio.file.attribute.FileTime;
import java.util.ArrayList;
import java.util.Collection;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.concurrent.TimeUnit;
import javax.lang.model.element.ElementKind;

/**
 * Keeps a scan's headers and hashes, so that the next server reads only the files that changed. It
 * compares ctimes, as Git does, because a copy or an extraction can preserve the size and the
 * mtime.
 */
final class ScanCache {
  private record Entry(SourceFile file, long changeTimeNanos) {}

  private static final String FILE_NAME = "scan";

  private final CacheDirectory directory;

  ScanCache(Workspace workspace) {
    directory = new CacheDirectory(workspace, "sources");
  }

  /** Returns the cached files that have not changed on disk. */
  Map<Path, SourceFile> readFiles(SourceLayout layout) {
    Map<Path, SourceFile> files = new HashMap<>();
    for (Entry entry :
        directory.readFile(FILE_NAME, input -> readEntries(input, layout)).orElse(List.of())) {
      if (entry.changeTimeNanos == readChangeTimeNanos(entry.file.path())) {
        files.put(entry.file.path(), entry.file);
      }
    }
    return files;
  }

  /** Leaves out each of {@code files} that may have changed since {@code scanStartMillis}. */
  void writeFiles(Collection<SourceFile> files, long scanStartMillis) {
    long maxNanos =
        TimeUnit.MILLISECONDS.toNanos(scanStartMillis - FileStamp.CLOCK_RESOLUTION_MILLIS);
    List<Entry> entries =
        files.stream()
            .map(file -> new Entry(file, readChangeTimeNanos(file.path())))
            .filter(entry -> entry.changeTimeNanos < maxNanos)
            .toList();
    directory.writeFile(FILE_NAME, output -> writeEntries(output, entries));
  }

  /** Returns {@link Long#MAX_VALUE} for a deleted file. */
  private static long readChangeTimeNanos(Path path) {
    try {
      return ((FileTime) Files.getAttribute(path, "unix:ctime")).to(TimeUnit.NANOSECONDS);
    } catch (IOException deleted) {
      return Long.MAX_VALUE;
    }
  }

  private static void writeEntries(DataOutputStream output, List<Entry> entries)
      throws IOException {
    output.writeInt(entries.size());
    for (Entry entry : entries) {
      output.writeUTF(entry.file.path().toString());
      writeHeader(output, entry.file.header());
      output.writeLong(entry.file.contentHash());
      output.writeInt(entry.file.length());
      output.writeBoolean(entry.file.isValidUtf8());
      output.writeLong(entry.changeTimeNanos);
    }
  }

  private static List<Entry> readEntries(DataInputStream input, SourceLayout layout)
      throws IOException {
    List<Entry> entries = new ArrayList<>();
    for (int remainingCount = input.readInt(); remainingCount > 0; remainingCount--) {
      Path path = Path.of(input.readUTF());
      SourceFile file =
          new SourceFile(
              path,
              layout.getSourceSet(path),
              readHeader(input),
              input.readLong(),
              input.readInt(),
              input.readBoolean(),
              null);
      entries.add(new Entry(file, input.readLong()));
    }
    return entries;
  }

  private static void writeHeader(DataOutputStream output, SourceHeader header) throws IOException {
    output.writeUTF(header.packageName());
    output.writeInt(header.types().size());
    for (TopLevelType type : header.types()) {
      output.writeUTF(type.simpleName());
      output.writeUTF(type.qualifiedName());
      output.writeUTF(type.kind().name());
      output.writeBoolean(type.isPublic());
    }
  }

  private static SourceHeader readHeader(DataInputStream input) throws IOException {
    String packageName = input.readUTF();
    List<TopLevelType> types = new ArrayList<>();
    for (int remainingCount = input.readInt(); remainingCount > 0; remainingCount--) {
      types.add(
          new TopLevelType(
              input.readUTF(),
              input.readUTF(),
              ElementKind.valueOf(input.readUTF()),
              input.readBoolean()));
    }
    return new SourceHeader(packageName, List.copyOf(types));
  }
}
