package dev.cortado.tooling.navigation;

import com.sun.source.tree.ImportTree;
import com.sun.source.tree.MemberSelectTree;
import com.sun.source.tree.NewClassTree;
import com.sun.source.tree.ParameterizedTypeTree;
import com.sun.source.util.TreePath;
import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.javac.ParsedFile;
import dev.cortado.tooling.javac.TreeNames;
import dev.cortado.tooling.syntax.TreePaths;
import java.util.List;
import java.util.Optional;
import javax.lang.model.element.Element;
import javax.lang.model.element.ElementKind;
import javax.lang.model.element.TypeElement;
import javax.lang.model.type.TypeKind;

/** A name in an analyzed file, in a declaration or in a use. */
record NameReference(AnalyzedFile file, TreePath path) {
  /** Returns the name that contains or ends at {@code offset}. */
  static Optional<NameReference> findAt(AnalyzedFile file, int offset) {
    ParsedFile syntax = file.getSyntax();
    int wordOffset = TreeNames.getWordStart(file.text(), offset);
    return TreePaths.findInnermost(
            file.unit(), tree -> TreeNames.getNameOffset(syntax, tree) == wordOffset)
        .map(path -> new NameReference(file, path));
  }

  /** Returns none for an unresolved name, and several for a static import of overloads. */
  List<Element> resolveElements() {
    if (path.getParentPath().getLeaf() instanceof ImportTree importTree
        && importTree.isStatic()
        && path.getLeaf() instanceof MemberSelectTree select
        && file.trees().getElement(new TreePath(path, select.getExpression()))
            instanceof TypeElement owner) {
      return file.elements().getAllMembers(owner).stream()
          .filter(member -> member.getSimpleName().equals(select.getIdentifier()))
          .map(Element.class::cast)
          .toList();
    }
    Element element = file.trees().getElement(path);
    return element == null || element.asType().getKind() == TypeKind.ERROR
        ? List.of()
        : List.of(element);
  }

  /** Returns the constructor that is called if this name is the class in {@code new Name()}. */
  Optional<Element> findCalledConstructor() {
    TreePath typePath = path;
    if (path.getParentPath().getLeaf() instanceof ParameterizedTypeTree type
        && type.getType() == path.getLeaf()) {
      typePath = path.getParentPath();
    }
    if (typePath.getParentPath().getLeaf() instanceof NewClassTree creation
        && creation.getIdentifier() == typePath.getLeaf()
        && creation.getClassBody() == null) {
      return Optional.ofNullable(file.trees().getElement(typePath.getParentPath()))
          .filter(element -> element.getKind() == ElementKind.CONSTRUCTOR);
    }
    return Optional.empty();
  }
}
