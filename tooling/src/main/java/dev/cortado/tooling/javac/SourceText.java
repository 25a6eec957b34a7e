package dev.cortado.tooling.javac;

/** Skips and blanks the parts of Java source that have no effect on its declarations. */
public final class SourceText {
  private static final String TEXT_BLOCK_DELIMITER = "\"\"\"";

  private SourceText() {}

  /** Replaces doc comments, except those that deprecate, with spaces, which javac parses faster. */
  public static String blankDocComments(String text) {
    char[] characters = text.toCharArray();
    int offset = 0;
    while (offset < characters.length) {
      int startOffset = offset;
      offset =
          switch (characters[offset]) {
            case '/' -> skipComment(text, offset);
            case '"', '\'' -> skipLiteral(text, offset);
            default -> offset + 1;
          };
      if (characters[startOffset] == '/'
          && text.startsWith("/**", startOffset)
          && !text.substring(startOffset, offset).contains("@deprecated")) {
        blankRange(characters, startOffset, offset);
      }
    }
    return new String(characters);
  }

  /** Keeps line breaks, and so every offset and line number. */
  static void blankRange(char[] characters, int startOffset, int endOffset) {
    for (int offset = startOffset; offset < endOffset; offset++) {
      if (characters[offset] != '\n') {
        characters[offset] = ' ';
      }
    }
  }

  static int skipComment(String text, int offset) {
    boolean isBlockComment = text.startsWith("/*", offset);
    if (!isBlockComment && !text.startsWith("//", offset)) {
      return offset + 1;
    }
    String terminator = isBlockComment ? "*/" : "\n";
    int terminatorOffset = text.indexOf(terminator, offset + 2);
    return terminatorOffset < 0 ? text.length() : terminatorOffset + terminator.length();
  }

  static int skipLiteral(String text, int startOffset) {
    boolean isTextBlock = text.startsWith(TEXT_BLOCK_DELIMITER, startOffset);
    String delimiter =
        isTextBlock ? TEXT_BLOCK_DELIMITER : text.substring(startOffset, startOffset + 1);
    int offset = startOffset + delimiter.length();
    while (offset < text.length() && !text.startsWith(delimiter, offset)) {
      if (!isTextBlock && text.charAt(offset) == '\n') {
        return offset;
      }
      offset += text.charAt(offset) == '\\' ? 2 : 1;
    }
    return offset + delimiter.length();
  }
}
