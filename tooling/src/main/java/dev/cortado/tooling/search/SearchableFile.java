package dev.cortado.tooling.search;

import dev.cortado.tooling.files.FileNode;
import java.io.IOException;
import java.io.UncheckedIOException;
import java.nio.charset.StandardCharsets;
import java.nio.file.Files;
import java.nio.file.NoSuchFileException;
import java.nio.file.Path;

/** An indexed file. {@code bufferText} is its text in the editor, or null if it is not open. */
record SearchableFile(Path root, FileNode node, String bufferText) {
  private static final long MAX_SIZE_BYTES = 16L * 1024 * 1024;
  private static final String BYTE_ORDER_MARK = "\uFEFF";

  String getPath() {
    return node.path();
  }

  String getName() {
    return getPath().substring(getPath().lastIndexOf('/') + 1);
  }

  boolean isJavaSource() {
    return getPath().endsWith(".java");
  }

  boolean isOversized() {
    return bufferText == null && node.size() > MAX_SIZE_BYTES;
  }

  /** Returns the text with the editor's lines and columns; empty for a binary or deleted file. */
  String readText() {
    if (bufferText != null) {
      return bufferText;
    }
    try {
      String text = new String(Files.readAllBytes(root.resolve(getPath())), StandardCharsets.UTF_8);
      return text.indexOf('\0') >= 0 ? "" : normalizeText(text);
    } catch (NoSuchFileException exception) {
      return "";
    } catch (IOException exception) {
      throw new UncheckedIOException(exception);
    }
  }

  private static String normalizeText(String text) {
    String content = text.startsWith(BYTE_ORDER_MARK) ? text.substring(1) : text;
    return content.indexOf('\r') < 0 ? content : content.replace("\r\n", "\n").replace('\r', '\n');
  }
}
