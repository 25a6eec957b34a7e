package dev.cortado.tooling.javac;

import com.sun.source.tree.CompilationUnitTree;
import com.sun.source.tree.Tree;
import com.sun.source.util.DocTrees;

/** A syntax tree with positions and doc comments, and without symbols or types. */
public record ParsedFile(String text, CompilationUnitTree unit, DocTrees trees) {
  /** Returns an empty string for a tree that the compiler generated. */
  public String getText(Tree tree) {
    int endOffset = getEndOffset(tree);
    return endOffset < 0 ? "" : text.substring(getStartOffset(tree), endOffset);
  }

  /** Includes the offset just after {@code tree}. */
  public boolean containsOffset(Tree tree, int offset) {
    return getStartOffset(tree) <= offset && offset <= getEndOffset(tree);
  }

  public int getStartOffset(Tree tree) {
    return (int) trees.getSourcePositions().getStartPosition(unit, tree);
  }

  /** Returns -1 for a tree that the compiler generated. */
  public int getEndOffset(Tree tree) {
    return (int) trees.getSourcePositions().getEndPosition(unit, tree);
  }
}
