package dev.cortado.tooling.javac;

import com.sun.source.tree.MethodTree;
import com.sun.tools.javac.tree.JCTree;
import com.sun.tools.javac.tree.JCTree.JCClassDecl;
import com.sun.tools.javac.tree.JCTree.JCCompilationUnit;
import java.util.List;
import java.util.Optional;
import javax.tools.Diagnostic;

/**
 * The text around the member that the user is editing, with and without its doc comments and method
 * bodies. While only that member changes, javac parses the blanked text, which has equal offsets.
 */
record FocusedText(String prefix, String suffix, String blankedPrefix, String blankedSuffix) {
  /** Returns empty unless one member contains {@code focusOffset} and every syntax error. */
  static Optional<FocusedText> createAround(
      ParsedFile file, int focusOffset, List<? extends Diagnostic<?>> syntaxErrors) {
    String text = file.text();
    char[] characters = text.toCharArray();
    JCTree focusedMember = null;
    for (JCClassDecl tree : ClassSymbols.listClasses((JCCompilationUnit) file.unit())) {
      int previousEndOffset = -1;
      for (JCTree member : tree.defs) {
        int startOffset = file.getStartOffset(member);
        if (previousEndOffset >= 0 && previousEndOffset < startOffset) {
          blankComment(characters, text, previousEndOffset, startOffset);
        }
        if (MethodBodies.isPrunable(member)) {
          blankBody(characters, file, (MethodTree) member);
        }
        previousEndOffset = file.getEndOffset(member);
        if (!(member instanceof JCClassDecl)
            && startOffset <= focusOffset
            && focusOffset < previousEndOffset) {
          focusedMember = member;
        }
      }
    }
    if (focusedMember == null) {
      return Optional.empty();
    }
    int start = file.getStartOffset(focusedMember);
    int end = file.getEndOffset(focusedMember);
    if (syntaxErrors.stream()
        .anyMatch(error -> error.getPosition() < start || error.getPosition() > end)) {
      return Optional.empty();
    }
    return Optional.of(
        new FocusedText(
            text.substring(0, start),
            text.substring(end),
            new String(characters, 0, start),
            new String(characters, end, characters.length - end)));
  }

  /** Returns empty unless {@code text} differs only in the member, which contains the focus. */
  Optional<String> blankText(String text, int focusOffset) {
    int endOffset = text.length() - suffix.length();
    boolean containsFocus = prefix.length() <= focusOffset && focusOffset < endOffset;
    if (!containsFocus || !text.startsWith(prefix) || !text.endsWith(suffix)) {
      return Optional.empty();
    }
    return Optional.of(blankedPrefix + text.substring(prefix.length(), endOffset) + blankedSuffix);
  }

  /** Blanks the text between two members if it is one comment that javac ignores. */
  private static void blankComment(char[] characters, String text, int startOffset, int endOffset) {
    String gap = text.substring(startOffset, endOffset).strip();
    boolean isOneComment = gap.startsWith("/*") && gap.indexOf("*/", 2) == gap.length() - 2;
    if (isOneComment && !gap.contains("@deprecated")) {
      blankRange(characters, startOffset, endOffset);
    }
  }

  private static void blankBody(char[] characters, ParsedFile file, MethodTree method) {
    blankRange(
        characters,
        file.getStartOffset(method.getBody()) + 1,
        file.getEndOffset(method.getBody()) - 1);
  }

  private static void blankRange(char[] characters, int startOffset, int endOffset) {
    for (int offset = startOffset; offset < endOffset; offset++) {
      if (characters[offset] != '\n') {
        characters[offset] = ' ';
      }
    }
  }
}
