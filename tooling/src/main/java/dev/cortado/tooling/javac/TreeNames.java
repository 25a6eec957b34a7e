package dev.cortado.tooling.javac;

import com.sun.source.tree.ClassTree;
import com.sun.source.tree.IdentifierTree;
import com.sun.source.tree.MemberReferenceTree;
import com.sun.source.tree.MemberSelectTree;
import com.sun.source.tree.MethodTree;
import com.sun.source.tree.Tree;
import com.sun.source.tree.TypeParameterTree;
import com.sun.source.tree.VariableTree;
import com.sun.tools.javac.tree.JCTree;

/** Locates the name within a declaration or a reference, which javac's public API omits. */
public final class TreeNames {
  private TreeNames() {}

  /** Returns -1 if {@code tree} has no name in the text, as when the compiler generated it. */
  public static int getNameOffset(ParsedFile file, Tree tree) {
    String text = file.text();
    int preferredOffset = ((JCTree) tree).pos;
    int endOffset = file.getEndOffset(tree);
    if (tree instanceof VariableTree variable) {
      return verifyName(text, variable.getName(), preferredOffset);
    }
    if (endOffset < 0) {
      return -1;
    }
    if (tree instanceof MethodTree) {
      return preferredOffset;
    }
    if (tree instanceof IdentifierTree identifier) {
      return verifyName(text, identifier.getName(), preferredOffset);
    }
    if (tree instanceof MemberSelectTree select) {
      return verifyName(text, select.getIdentifier(), endOffset - select.getIdentifier().length());
    }
    if (tree instanceof MemberReferenceTree reference) {
      boolean isConstructor = reference.getMode() == MemberReferenceTree.ReferenceMode.NEW;
      CharSequence name = isConstructor ? "new" : reference.getName();
      return verifyName(text, name, endOffset - name.length());
    }
    if (tree instanceof TypeParameterTree parameter) {
      return findWord(text, parameter.getName().toString(), preferredOffset);
    }
    if (tree instanceof ClassTree declaration) {
      int keywordOffset = Math.max(preferredOffset, file.getEndOffset(declaration.getModifiers()));
      return findWord(text, declaration.getSimpleName().toString(), keywordOffset);
    }
    return -1;
  }

  /**
   * Returns the first offset from {@code startOffset} at which {@code word} stands alone, or -1.
   */
  public static int findWord(String text, String word, int startOffset) {
    int offset = word.isEmpty() ? -1 : text.indexOf(word, startOffset);
    while (offset >= 0 && verifyName(text, word, offset) < 0) {
      offset = text.indexOf(word, offset + 1);
    }
    return offset;
  }

  /** Returns the start of the word that contains or ends at {@code offset}. */
  public static int getWordStart(String text, int offset) {
    while (offset > 0 && Character.isJavaIdentifierPart(text.codePointBefore(offset))) {
      offset = text.offsetByCodePoints(offset, -1);
    }
    return offset;
  }

  public static int getWordEnd(String text, int offset) {
    while (offset < text.length() && Character.isJavaIdentifierPart(text.codePointAt(offset))) {
      offset = text.offsetByCodePoints(offset, 1);
    }
    return offset;
  }

  private static int verifyName(String text, CharSequence name, int offset) {
    boolean isWord =
        !name.isEmpty()
            && text.startsWith(name.toString(), offset)
            && getWordStart(text, offset) == offset
            && getWordEnd(text, offset) == offset + name.length();
    return isWord ? offset : -1;
  }
}
