package dev.cortado.tooling.javac;

import dev.cortado.tooling.javac.SourceHeader.TopLevelType;
import java.util.ArrayList;
import java.util.List;
import java.util.Map;
import javax.lang.model.SourceVersion;
import javax.lang.model.element.ElementKind;

/**
 * Finds the package and the top-level types of a source file, which tell javac what file to load
 * for a name. It runs on every file when a project opens, where javac's parser would take seconds.
 */
final class HeaderScanner {
  private static final Map<String, ElementKind> KINDS_BY_KEYWORD =
      Map.of(
          "class", ElementKind.CLASS,
          "interface", ElementKind.INTERFACE,
          "enum", ElementKind.ENUM,
          "record", ElementKind.RECORD);

  private HeaderScanner() {}

  static SourceHeader scanHeader(String text) {
    List<String> tokens = listTopLevelTokens(text);
    String packageName = readPackageName(tokens);
    String prefix = packageName.isEmpty() ? "" : packageName + ".";
    List<TopLevelType> types = new ArrayList<>();
    boolean isPublic = false;
    for (int index = 0; index + 1 < tokens.size(); index++) {
      isPublic |= tokens.get(index).equals("public");
      ElementKind kind = KINDS_BY_KEYWORD.get(tokens.get(index));
      String name = tokens.get(index + 1);
      if (kind != null && SourceVersion.isName(name)) {
        boolean isAnnotation = index > 0 && tokens.get(index - 1).equals("@");
        types.add(
            new TopLevelType(
                name, prefix + name, isAnnotation ? ElementKind.ANNOTATION_TYPE : kind, isPublic));
        isPublic = false;
      }
    }
    return new SourceHeader(packageName, List.copyOf(types));
  }

  private static String readPackageName(List<String> tokens) {
    int index = tokens.indexOf("package");
    List<String> segments = new ArrayList<>();
    while (index >= 0 && index + 1 < tokens.size() && SourceVersion.isName(tokens.get(index + 1))) {
      segments.add(tokens.get(index + 1));
      boolean hasNextSegment = index + 2 < tokens.size() && tokens.get(index + 2).equals(".");
      index = hasNextSegment ? index + 2 : -1;
    }
    return String.join(".", segments);
  }

  /** Returns the words and punctuation outside all braces and parentheses. */
  private static List<String> listTopLevelTokens(String text) {
    List<String> tokens = new ArrayList<>();
    int braceDepth = 0;
    int parenthesisDepth = 0;
    int offset = 0;
    while (offset < text.length()) {
      char character = text.charAt(offset);
      int endOffset = offset + 1;
      switch (character) {
        case '/' -> endOffset = SourceText.skipComment(text, offset);
        case '"', '\'' -> endOffset = SourceText.skipLiteral(text, offset);
        case '{' -> braceDepth++;
        case '}' -> braceDepth = Math.max(0, braceDepth - 1);
        case '(' -> parenthesisDepth += braceDepth == 0 ? 1 : 0;
        case ')' -> parenthesisDepth = Math.max(0, parenthesisDepth - (braceDepth == 0 ? 1 : 0));
        default -> {
          if (braceDepth == 0 && parenthesisDepth == 0 && !Character.isWhitespace(character)) {
            endOffset = Math.max(endOffset, TreeNames.getWordEnd(text, offset));
            tokens.add(text.substring(offset, endOffset));
          }
        }
      }
      offset = endOffset;
    }
    return tokens;
  }
}
