package dev.cortado.tooling.javac;

import dev.cortado.tooling.workspace.OpenDocument;
import java.io.IOException;
import java.io.UncheckedIOException;
import java.nio.charset.StandardCharsets;
import java.nio.file.Files;
import java.nio.file.NoSuchFileException;
import java.nio.file.Path;

/**
 * One version of a project's source file.
 *
 * @param isValidUtf8 describes the saved file
 * @param document the editor's buffer, or null when the file is closed
 */
public record SourceFile(
    Path path,
    SourceSet sourceSet,
    SourceHeader header,
    long contentHash,
    int length,
    boolean isValidUtf8,
    OpenDocument document) {
  private static final String BYTE_ORDER_MARK = "\uFEFF";

  static SourceFile scanText(
      Path path, SourceSet sourceSet, String text, boolean isValidUtf8, OpenDocument document) {
    SourceHeader header = HeaderScanner.scanHeader(text);
    long contentHash = hashContent(text, isValidUtf8);
    return new SourceFile(
        path, sourceSet, header, contentHash, text.length(), isValidUtf8, document);
  }

  private static long hashContent(String text, boolean isValidUtf8) {
    return Hashes.combineHashes(Hashes.hashText(text), Boolean.hashCode(isValidUtf8));
  }

  /** Returns the saved text without its byte order mark. A deleted file has no text. */
  public static String readSavedText(Path path) {
    try {
      return removeByteOrderMark(new String(Files.readAllBytes(path), StandardCharsets.UTF_8));
    } catch (NoSuchFileException exception) {
      return "";
    } catch (IOException exception) {
      throw new UncheckedIOException(exception);
    }
  }

  static String removeByteOrderMark(String text) {
    return text.startsWith(BYTE_ORDER_MARK) ? text.substring(1) : text;
  }

  /** Replaces a byte order mark with a space, which keeps the client's offsets valid. */
  static String getBufferText(OpenDocument document) {
    String text = document.text();
    return text.startsWith(BYTE_ORDER_MARK) ? " " + text.substring(1) : text;
  }

  SourceFile withDocument(OpenDocument buffer) {
    return scanText(buffer.path(), sourceSet, getBufferText(buffer), isValidUtf8, buffer);
  }

  public String readText() {
    return isOpen() ? getBufferText(document) : readSavedText(path);
  }

  /** Returns whether {@code text} is this version's, which a closed file's may no longer be. */
  public boolean hasText(String text) {
    return hashContent(text, isValidUtf8) == contentHash;
  }

  public boolean isOpen() {
    return document != null;
  }

  /** Returns the buffer's version, or null when the file is closed. */
  public Integer getVersion() {
    return isOpen() ? document.version() : null;
  }

  public boolean isModuleDescriptor() {
    return path.endsWith("module-info.java");
  }
}
