package dev.cortado.tooling.syntax;

import com.sun.source.tree.BlockTree;
import com.sun.source.tree.CaseTree;
import com.sun.source.tree.ClassTree;
import com.sun.source.tree.CompilationUnitTree;
import com.sun.source.tree.ErroneousTree;
import com.sun.source.tree.IdentifierTree;
import com.sun.source.tree.LambdaExpressionTree;
import com.sun.source.tree.MemberReferenceTree;
import com.sun.source.tree.MemberSelectTree;
import com.sun.source.tree.MethodInvocationTree;
import com.sun.source.tree.MethodTree;
import com.sun.source.tree.StatementTree;
import com.sun.source.tree.Tree;
import com.sun.source.tree.TypeParameterTree;
import com.sun.source.tree.VariableTree;
import com.sun.source.util.TreePath;
import com.sun.source.util.TreeScanner;
import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.javac.ParsedFile;
import java.util.ArrayDeque;
import java.util.Deque;
import java.util.List;
import java.util.Objects;
import java.util.Optional;
import java.util.function.Predicate;
import java.util.stream.Stream;

/** Queries on syntax trees that also enter erroneous trees, which javac's scanners skip. */
public final class TreePaths {
  private TreePaths() {}

  /** Returns the last tree in preorder, and so the innermost, that meets {@code condition}. */
  public static Optional<TreePath> findInnermost(
      CompilationUnitTree unit, Predicate<Tree> condition) {
    Deque<TreePath> matches = new ArrayDeque<>();
    new TreeScanner<Void, TreePath>() {
      @Override
      public Void scan(Tree tree, TreePath parent) {
        if (tree == null) {
          return null;
        }
        TreePath path = new TreePath(parent, tree);
        if (condition.test(tree)) {
          matches.push(path);
        }
        return super.scan(tree, path);
      }

      @Override
      public Void visitErroneous(ErroneousTree tree, TreePath path) {
        return scan(tree.getErrorTrees(), path);
      }
    }.scan(unit, null);
    return Optional.ofNullable(matches.peek());
  }

  /** Returns the innermost tree that contains {@code offset}, or else the compilation unit. */
  public static TreePath getPathAt(AnalyzedFile file, int offset) {
    ParsedFile syntax = file.getSyntax();
    return findInnermost(
            file.unit(),
            tree -> syntax.getStartOffset(tree) <= offset && offset < syntax.getEndOffset(tree))
        .orElseGet(() -> new TreePath(file.unit()));
  }

  /** Returns {@code path} and its ancestors, innermost first. */
  public static List<TreePath> listAncestors(TreePath path) {
    return Stream.iterate(path, Objects::nonNull, TreePath::getParentPath).toList();
  }

  /** Returns the innermost of {@code path} and its ancestors that meets {@code condition}. */
  public static Optional<TreePath> findAncestor(TreePath path, Predicate<Tree> condition) {
    return listAncestors(path).stream()
        .filter(ancestor -> condition.test(ancestor.getLeaf()))
        .findFirst();
  }

  public static boolean isDeclaration(Tree tree) {
    return tree instanceof ClassTree || tree instanceof MethodTree || tree instanceof VariableTree;
  }

  /** Returns whether neither {@code return} nor an exception passes from {@code tree} outward. */
  public static boolean isControlFlowBoundary(Tree tree) {
    return tree instanceof MethodTree
        || tree instanceof LambdaExpressionTree
        || tree instanceof ClassTree;
  }

  /** Returns whether {@code call} is {@code this(...)} or {@code super(...)}. */
  public static boolean isConstructorCall(MethodInvocationTree call) {
    String name = getName(call.getMethodSelect());
    return name.equals("this") || name.equals("super");
  }

  /** Returns the name that {@code tree} declares or refers to, or an empty string. */
  public static String getName(Tree tree) {
    CharSequence name =
        switch (tree.getKind()) {
          case IDENTIFIER -> ((IdentifierTree) tree).getName();
          case MEMBER_SELECT -> ((MemberSelectTree) tree).getIdentifier();
          case MEMBER_REFERENCE -> ((MemberReferenceTree) tree).getName();
          case VARIABLE -> ((VariableTree) tree).getName();
          case METHOD -> ((MethodTree) tree).getName();
          case TYPE_PARAMETER -> ((TypeParameterTree) tree).getName();
          default -> tree instanceof ClassTree type ? type.getSimpleName() : "";
        };
    return Objects.toString(name, "");
  }

  /** Returns the statements of the block or case group that directly holds {@code statement}. */
  public static List<? extends StatementTree> listSiblingStatements(TreePath statement) {
    Tree parent = statement.getParentPath().getLeaf();
    if (parent instanceof CaseTree group && group.getStatements() != null) {
      return group.getStatements();
    }
    return parent instanceof BlockTree block ? block.getStatements() : List.of();
  }
}
