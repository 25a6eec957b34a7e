package dev.cortado.tooling.quickfix;

import com.sun.source.tree.CatchTree;
import com.sun.source.tree.ExpressionStatementTree;
import com.sun.source.tree.MethodInvocationTree;
import com.sun.source.tree.MethodTree;
import com.sun.source.tree.Tree;
import com.sun.source.tree.TryTree;
import com.sun.source.util.TreePath;
import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.javac.DiagnosticSubjects;
import dev.cortado.tooling.javac.Token;
import dev.cortado.tooling.javac.Tokenizer;
import dev.cortado.tooling.lsp.TextEdit;
import dev.cortado.tooling.symbols.MemberFinder;
import dev.cortado.tooling.symbols.Symbols;
import dev.cortado.tooling.symbols.TypeNames;
import dev.cortado.tooling.syntax.TreePaths;
import java.util.ArrayList;
import java.util.List;
import java.util.Optional;
import java.util.stream.Collectors;
import javax.lang.model.element.ExecutableElement;
import javax.lang.model.type.TypeMirror;
import javax.tools.Diagnostic;

/** Declares or catches the checked exceptions that a statement throws. */
record ExceptionFixes(FixContext context) {
  static boolean isUnreportedException(Diagnostic<?> diagnostic) {
    return diagnostic.getCode().startsWith("compiler.err.unreported.exception");
  }

  List<QuickFix> listFixes(int offset) {
    List<TreePath> ancestors =
        TreePaths.listAncestors(TreePaths.getPathAt(context.file(), offset)).stream()
            .takeWhile(path -> !TreePaths.isControlFlowBoundary(path.getLeaf()))
            .toList();
    Optional<TreePath> statement =
        ancestors.stream()
            .filter(path -> TreePaths.listSiblingStatements(path).contains(path.getLeaf()))
            .findFirst();
    if (statement.isEmpty()) {
      return List.of();
    }
    List<TypeMirror> exceptions = listExceptions(List.of(statement.get().getLeaf()));
    TreePath owner = ancestors.get(ancestors.size() - 1).getParentPath();

    List<QuickFix> fixes = new ArrayList<>();
    ancestors.stream()
        .filter(ExceptionFixes::isGuardedByParent)
        .findFirst()
        .ifPresent(guarded -> fixes.add(addCatchClause(guarded.getParentPath(), exceptions)));
    if (owner.getLeaf() instanceof MethodTree method && mayDeclare(owner, exceptions)) {
      fixes.add(addThrows(method, exceptions));
    }
    if (!isConstructorCall(statement.get().getLeaf())) {
      fixes.add(surroundWithTry(statement.get()));
    }
    return fixes;
  }

  private QuickFix addThrows(MethodTree method, List<TypeMirror> exceptions) {
    AnalyzedFile file = context.file();
    int startOffset = file.getStartOffset(method);
    List<Token> header =
        Tokenizer.scanTokens(
            file.text().substring(startOffset, file.getStartOffset(method.getBody())));
    int headerEndOffset = startOffset + header.get(header.size() - 1).endOffset();
    String text =
        (method.getThrows().isEmpty() ? " throws " : ", ")
            + context.getTypeNames().joinTypes(exceptions, ", ");
    return createFix(
        QuickFix.Kind.ADD_THROWS, exceptions, context.insertText(headerEndOffset, text));
  }

  private QuickFix addCatchClause(TreePath tryPath, List<TypeMirror> exceptions) {
    TryTree tryTree = (TryTree) tryPath.getLeaf();
    List<? extends CatchTree> catches = tryTree.getCatches();
    Tree lastPart = catches.isEmpty() ? tryTree.getBlock() : catches.get(catches.size() - 1);
    TextEdit edit =
        context.insertText(context.file().getEndOffset(lastPart), formatCatch(tryPath, exceptions));
    return createFix(QuickFix.Kind.ADD_CATCH_CLAUSE, exceptions, edit);
  }

  private QuickFix surroundWithTry(TreePath statement) {
    AnalyzedFile file = context.file();
    List<? extends Tree> statements = DependentStatements.listStatements(file, statement);
    List<TypeMirror> exceptions = listExceptions(statements);
    int startOffset = file.getStartOffset(statements.get(0));
    int endOffset = file.getEndOffset(statements.get(statements.size() - 1));
    String indentation = context.getIndentation(statements.get(0));
    String body =
        (indentation + file.text().substring(startOffset, endOffset))
            .lines()
            .map(line -> line.isEmpty() ? "\n" : context.indentUnit() + line + "\n")
            .collect(Collectors.joining());
    String text = "try {\n" + body + indentation + "}" + formatCatch(statement, exceptions);
    return createFix(
        QuickFix.Kind.SURROUND_WITH_TRY_CATCH,
        exceptions,
        context.replaceText(startOffset, endOffset, text));
  }

  /** Rethrowing keeps every variable definitely assigned and every return statement sufficient. */
  private String formatCatch(TreePath statement, List<TypeMirror> exceptions) {
    MemberFinder finder = new MemberFinder(context.file(), statement);
    String name = "e";
    for (int suffix = 2; !finder.listLocals(name::equals).isEmpty(); suffix++) {
      name = "e" + suffix;
    }
    return String.join(
        "\n" + context.getIndentation(statement.getLeaf()),
        " catch (" + context.getTypeNames().joinTypes(exceptions, " | ") + " " + name + ") {",
        context.indentUnit() + "throw new RuntimeException(" + name + ");",
        "}");
  }

  private QuickFix createFix(QuickFix.Kind kind, List<TypeMirror> exceptions, TextEdit edit) {
    return context.createFix(kind, TypeNames.SHORT.joinTypes(exceptions, ", "), edit);
  }

  /** Returns the unreported exceptions of {@code statements}, without subclasses of one another. */
  private List<TypeMirror> listExceptions(List<? extends Tree> statements) {
    AnalyzedFile file = context.file();
    int startOffset = file.getStartOffset(statements.get(0));
    int endOffset = file.getEndOffset(statements.get(statements.size() - 1));
    List<TypeMirror> exceptions = new ArrayList<>();
    for (Diagnostic<?> diagnostic : file.diagnostics()) {
      if (isUnreportedException(diagnostic)
          && startOffset <= diagnostic.getPosition()
          && diagnostic.getPosition() < endOffset
          && DiagnosticSubjects.getSubject(diagnostic) instanceof TypeMirror exception
          && exceptions.stream().noneMatch(other -> file.types().isSubtype(exception, other))) {
        exceptions.removeIf(other -> file.types().isSubtype(other, exception));
        exceptions.add(exception);
      }
    }
    return exceptions;
  }

  /** An overriding method may throw only what the overridden ones declare. */
  private boolean mayDeclare(TreePath methodPath, List<TypeMirror> exceptions) {
    ExecutableElement method = (ExecutableElement) context.file().trees().getElement(methodPath);
    return Symbols.listOverriddenMethods(context.file(), method).stream()
        .allMatch(
            overridden ->
                exceptions.stream().allMatch(type -> declaresException(overridden, type)));
  }

  private boolean declaresException(ExecutableElement method, TypeMirror exception) {
    return method.getThrownTypes().stream()
        .anyMatch(thrown -> context.file().types().isSubtype(exception, thrown));
  }

  private static boolean isGuardedByParent(TreePath path) {
    return path.getParentPath().getLeaf() instanceof TryTree tryTree
        && (tryTree.getBlock() == path.getLeaf()
            || tryTree.getResources().contains(path.getLeaf()));
  }

  private static boolean isConstructorCall(Tree statement) {
    return statement instanceof ExpressionStatementTree expression
        && expression.getExpression() instanceof MethodInvocationTree call
        && TreePaths.isConstructorCall(call);
  }
}
