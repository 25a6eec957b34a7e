package dev.cortado.tooling.search;

import dev.cortado.tooling.files.FileNode;
import dev.cortado.tooling.javac.SourceFile;
import java.nio.file.Path;

/** An indexed file. {@code bufferText} is its text in the editor, or null if it is not open. */
record SearchableFile(Path root, FileNode node, String bufferText) {
  private static final long MAX_SIZE_BYTES = 16L * 1024 * 1024;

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
    String text = SourceFile.readSavedText(root.resolve(getPath()));
    return text.indexOf('\0') >= 0 ? "" : normalizeLineBreaks(text);
  }

  private static String normalizeLineBreaks(String text) {
    return text.indexOf('\r') < 0 ? text : text.replace("\r\n", "\n").replace('\r', '\n');
  }
}
