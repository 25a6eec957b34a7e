package dev.cortado.tooling.navigation;

import com.sun.source.doctree.DocTree;
import com.sun.source.doctree.IdentifierTree;
import com.sun.source.doctree.ReferenceTree;
import com.sun.source.util.DocTreePath;
import com.sun.source.util.DocTreePathScanner;
import com.sun.source.util.DocTrees;
import com.sun.source.util.TreePath;
import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.javac.TreeNames;
import java.util.HashMap;
import java.util.Map;
import javax.lang.model.SourceVersion;
import javax.lang.model.element.Element;

/** Resolves one word in the links and the parameter tags of a doc comment. */
final class JavadocReferences extends DocTreePathScanner<Void, Void> {
  private final AnalyzedFile file;
  private final DocTrees trees;
  private final String word;
  private final Map<Integer, Element> elementsByOffset = new HashMap<>();

  private JavadocReferences(AnalyzedFile file, String word) {
    this.file = file;
    this.word = word;
    trees = file.trees();
  }

  /** Returns what {@code word} refers to, by its offset in the file. */
  static Map<Integer, Element> resolveWord(AnalyzedFile file, TreePath declaration, String word) {
    JavadocReferences scanner = new JavadocReferences(file, word);
    String comment = scanner.trees.getDocComment(declaration);
    if (comment != null && TreeNames.findWord(comment, word, 0) >= 0) {
      scanner.scan(
          new DocTreePath(declaration, scanner.trees.getDocCommentTree(declaration)), null);
    }
    return scanner.elementsByOffset;
  }

  @Override
  public Void visitIdentifier(IdentifierTree parameterName, Void unused) {
    if (parameterName.getName().contentEquals(word)) {
      addElement(getStartOffset(parameterName), getCurrentPath());
    }
    return null;
  }

  @Override
  public Void visitReference(ReferenceTree reference, Void unused) {
    long endOffset =
        trees
            .getSourcePositions()
            .getEndPosition(file.unit(), getCurrentPath().getDocComment(), reference);
    int offset = TreeNames.findWord(file.text(), word, getStartOffset(reference));
    while (0 <= offset && offset < endOffset) {
      if (file.text().charAt(offset - 1) == '#') {
        addElement(offset, getCurrentPath());
      } else {
        addTypeOrPackage(offset);
      }
      offset = TreeNames.findWord(file.text(), word, offset + 1);
    }
    return null;
  }

  /** javac resolves only a whole reference, so this creates one that ends with the word. */
  private void addTypeOrPackage(int offset) {
    String text = file.text();
    int startOffset = offset;
    while (text.charAt(startOffset - 1) == '.') {
      startOffset = TreeNames.getWordStart(text, startOffset - 1);
    }
    String name = text.substring(startOffset, offset + word.length());
    if (SourceVersion.isName(name)) {
      ReferenceTree reference = trees.getDocTreeFactory().newReferenceTree(name);
      addElement(offset, new DocTreePath(getCurrentPath().getParentPath(), reference));
    }
  }

  private void addElement(int offset, DocTreePath path) {
    Element element = trees.getElement(path);
    if (element != null && file.text().startsWith(word, offset)) {
      elementsByOffset.put(offset, element);
    }
  }

  private int getStartOffset(DocTree tree) {
    return (int)
        trees
            .getSourcePositions()
            .getStartPosition(file.unit(), getCurrentPath().getDocComment(), tree);
  }
}
