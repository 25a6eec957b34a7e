package dev.cortado.tooling.syntax;

/** Queries on the line that contains an offset. */
public final class SourceLines {
  private SourceLines() {}

  public static int getLineStartOffset(String text, int offset) {
    return text.lastIndexOf('\n', offset - 1) + 1;
  }

  /** Returns the line's leading white space, up to {@code offset} at most. */
  public static String getIndentation(String text, int offset) {
    String linePrefix = text.substring(getLineStartOffset(text, offset), offset);
    return linePrefix.substring(0, linePrefix.length() - linePrefix.stripLeading().length());
  }
}
