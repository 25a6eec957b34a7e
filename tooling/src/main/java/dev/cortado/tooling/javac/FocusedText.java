package dev.cortado.tooling.javac;

import com.sun.source.tree.MethodTree;
import com.sun.source.tree.Tree;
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
    char[] characters = SourceText.blankDocComments(text).toCharArray();
    JCTree focusedMember = null;
    for (JCClassDecl tree : ClassSymbols.listClasses((JCCompilationUnit) file.unit())) {
      for (JCTree member : tree.defs) {
        if (MethodBodies.isPrunable(member)) {
          Tree body = ((MethodTree) member).getBody();
          SourceText.blankRange(
              characters, file.getStartOffset(body) + 1, file.getEndOffset(body) - 1);
        }
        if (!(member instanceof JCClassDecl)
            && file.getStartOffset(member) <= focusOffset
            && focusOffset < file.getEndOffset(member)) {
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
}
