package dev.cortado.tooling.javac;

import dev.cortado.tooling.workspace.Workspace;
import java.io.ByteArrayInputStream;
import java.io.ByteArrayOutputStream;
import java.io.DataInputStream;
import java.io.DataOutputStream;
import java.io.IOException;
import java.nio.ByteBuffer;
import java.nio.file.Files;
import java.nio.file.LinkOption;
import java.nio.file.Path;
import java.nio.file.StandardOpenOption;
import java.util.Arrays;
import java.util.Optional;
import java.util.Set;

/** Files of derived data, each of which holds a version, its fields and a checksum. Thread-safe. */
final class CacheDirectory {
  interface Decoder<T> {
    T readFields(DataInputStream input) throws IOException;
  }

  interface Encoder {
    void writeFields(DataOutputStream output) throws IOException;
  }

  private interface Update {
    void applyUpdate() throws IOException;
  }

  /** Increment when a format, the compiler's options or the meaning of a hash changes. */
  private static final int FORMAT_VERSION = 3;

  private final Workspace workspace;
  private final String directoryName;
  private boolean isClosed;

  CacheDirectory(Workspace workspace, String directoryName) {
    this.workspace = workspace;
    this.directoryName = directoryName;
    workspace.onClose(this::stopUpdates);
  }

  /** Returns empty if the file is missing, incomplete or of another version. */
  <T> Optional<T> readFile(String fileName, Decoder<T> decoder) {
    try {
      byte[] bytes = Files.readAllBytes(getPath().resolve(fileName));
      int length = bytes.length - Long.BYTES;
      DataInputStream input = new DataInputStream(new ByteArrayInputStream(bytes));
      boolean isValid =
          length >= 0
              && ByteBuffer.wrap(bytes).getLong(length)
                  == Hashes.hashBytes(Arrays.copyOf(bytes, length))
              && input.readInt() == FORMAT_VERSION;
      return isValid ? Optional.of(decoder.readFields(input)) : Optional.empty();
    } catch (IOException unreadable) {
      return Optional.empty();
    }
  }

  void writeFile(String fileName, Encoder encoder) {
    updateDirectory(
        () -> {
          ByteArrayOutputStream buffer = new ByteArrayOutputStream();
          DataOutputStream output = new DataOutputStream(buffer);
          output.writeInt(FORMAT_VERSION);
          encoder.writeFields(output);
          output.writeLong(Hashes.hashBytes(buffer.toByteArray()));
          Files.write(
              getPath().resolve(fileName),
              buffer.toByteArray(),
              StandardOpenOption.CREATE,
              StandardOpenOption.TRUNCATE_EXISTING,
              LinkOption.NOFOLLOW_LINKS);
        });
  }

  void deleteFile(String fileName) {
    updateDirectory(() -> Files.deleteIfExists(getPath().resolve(fileName)));
  }

  void retainFiles(Set<String> fileNames) {
    updateDirectory(
        () -> {
          for (Path file : FileStamp.listFiles(getPath(), directory -> true).keySet()) {
            if (!fileNames.contains(file.getFileName().toString())) {
              Files.delete(file);
            }
          }
        });
  }

  private synchronized void updateDirectory(Update update) {
    if (isClosed) {
      return;
    }
    try {
      OutputDirectories.createDirectories(workspace.getRoot(), getPath());
      update.applyUpdate();
    } catch (IOException exception) {
      System.err.println("Cannot update the cache " + getPath() + ": " + exception);
    }
  }

  /** The client may delete the cache directory once the server is closed. */
  private synchronized void stopUpdates() {
    isClosed = true;
  }

  private Path getPath() {
    return workspace.getCacheDirectory().resolve(directoryName);
  }
}
