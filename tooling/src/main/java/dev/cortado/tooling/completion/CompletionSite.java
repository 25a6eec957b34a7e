package dev.cortado.tooling.completion;

import com.sun.source.tree.ExpressionTree;
import com.sun.source.tree.LambdaExpressionTree;
import com.sun.source.tree.MemberReferenceTree;
import com.sun.source.tree.MemberSelectTree;
import com.sun.source.tree.Tree;
import com.sun.source.util.TreePath;
import dev.cortado.tooling.imports.ImportEditor;
import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.symbols.EnclosingClass;
import dev.cortado.tooling.symbols.Member;
import dev.cortado.tooling.symbols.MemberFinder;
import dev.cortado.tooling.symbols.Symbols;
import dev.cortado.tooling.syntax.FocusedSource;
import dev.cortado.tooling.syntax.TreePaths;
import java.util.List;
import java.util.Optional;
import javax.lang.model.element.TypeElement;
import javax.lang.model.type.TypeKind;
import javax.lang.model.type.TypeMirror;

/**
 * The caret in an attributed tree.
 *
 * @param path the tree that the marker names or, if the parser skipped it, the tree around it
 * @param body the tree that owns the innermost open bracket, or the compilation unit
 */
record CompletionSite(
    AnalyzedFile file,
    Caret caret,
    TreePath path,
    TreePath body,
    NameRole role,
    NameMatcher matcher,
    MemberFinder finder,
    ExpectedTypes expectedTypes,
    ImportEditor imports,
    int languageLevel) {
  static CompletionSite locateSite(
      AnalyzedFile file, FocusedSource source, Caret caret, int languageLevel) {
    TreePath body =
        Optional.ofNullable(caret.cursor().listOpenBrackets().peek())
            .map(bracket -> TreePaths.getPathAt(file, source.getOffset(bracket)))
            .orElseGet(() -> new TreePath(file.unit()));
    TreePath path =
        TreePaths.findInnermost(file.unit(), tree -> TreePaths.getName(tree).contains(Caret.MARKER))
            .orElse(body);
    MemberFinder finder = new MemberFinder(file, path);
    NameRole role = NameRole.classifyName(caret, path, body);
    List<TypeMirror> expectedTypes =
        role.startsExpression()
            ? new ExpectedTypeFinder(file, finder).listExpectedTypes(path)
            : List.of();
    return new CompletionSite(
        file,
        caret,
        path,
        body,
        role,
        new NameMatcher(caret.getPrefix()),
        finder,
        new ExpectedTypes(file, expectedTypes),
        new ImportEditor(file, caret.lineIndex()),
        languageLevel);
  }

  /** Returns the tree before the {@code .} or {@code ::} that precedes the caret. */
  Optional<ExpressionTree> findReceiver() {
    if (path.getLeaf() instanceof MemberSelectTree select) {
      return Optional.of(select.getExpression());
    }
    if (path.getLeaf() instanceof MemberReferenceTree reference) {
      return Optional.of(reference.getQualifierExpression());
    }
    return Optional.empty();
  }

  TypeMirror getType(Tree tree) {
    return file.trees().getTypeMirror(new TreePath(path, tree));
  }

  List<EnclosingClass> listEnclosingClasses() {
    return EnclosingClass.listEnclosingClasses(file.trees(), path);
  }

  /** Returns whether there is a receiver, and other files declare all of its members. */
  boolean hasExternalReceiver() {
    return findReceiver().map(this::getType).filter(this::isExternalType).isPresent();
  }

  boolean hasUntypedReceiverInLambda() {
    return findReceiver().filter(receiver -> !Symbols.isValueType(getType(receiver))).isPresent()
        && TreePaths.findAncestor(path, LambdaExpressionTree.class::isInstance).isPresent();
  }

  /** Returns whether the variable or method {@code member} can stand at the caret. */
  boolean allowsValue(Member member) {
    return role.allowsValues() && (member.isExecutable() || !caret.isBefore("("));
  }

  private boolean isExternalType(TypeMirror type) {
    if (type.getKind() != TypeKind.DECLARED) {
      return false;
    }
    TypeElement element = (TypeElement) file.types().asElement(type);
    return Symbols.listHierarchy(file.types(), element).stream()
        .map(file.trees()::getPath)
        .noneMatch(owner -> owner != null && owner.getCompilationUnit() == file.unit());
  }
}
