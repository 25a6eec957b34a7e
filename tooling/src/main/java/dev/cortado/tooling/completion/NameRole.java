package dev.cortado.tooling.completion;

import com.sun.source.tree.AnnotationTree;
import com.sun.source.tree.BlockTree;
import com.sun.source.tree.CaseTree;
import com.sun.source.tree.CatchTree;
import com.sun.source.tree.ClassTree;
import com.sun.source.tree.CompilationUnitTree;
import com.sun.source.tree.InstanceOfTree;
import com.sun.source.tree.MethodTree;
import com.sun.source.tree.NewArrayTree;
import com.sun.source.tree.NewClassTree;
import com.sun.source.tree.ParameterizedTypeTree;
import com.sun.source.tree.SwitchExpressionTree;
import com.sun.source.tree.SwitchTree;
import com.sun.source.tree.Tree;
import com.sun.source.tree.TypeCastTree;
import com.sun.source.tree.TypeParameterTree;
import com.sun.source.tree.VariableTree;
import com.sun.source.util.TreePath;
import dev.cortado.tooling.javac.Token;
import dev.cortado.tooling.syntax.TreePaths;
import java.util.List;

/** What the grammar allows the name at the caret to be. */
enum NameRole {
  EXPRESSION,
  STATEMENT_START,
  CASE_LABEL,
  METHOD_REFERENCE,
  IMPORT,
  PACKAGE,
  TOP_LEVEL_START,
  MEMBER_START,
  TYPE,
  ANNOTATION,
  THROWABLE,
  SUPERCLASS,
  INTERFACE,
  CREATED_TYPE,
  DECLARED_NAME,
  /** After a complete operand or header, where only a keyword can follow. */
  INFIX_KEYWORD;

  private static final String[] DECLARATION_PREFIXES =
      " ; { } public protected private static final abstract default synchronized sealed"
          .split(" ");

  boolean allowsValues() {
    return this == EXPRESSION || this == STATEMENT_START || this == CASE_LABEL;
  }

  boolean startsExpression() {
    return allowsValues() || this == CREATED_TYPE;
  }

  boolean allowsTypes() {
    return switch (this) {
      case METHOD_REFERENCE, PACKAGE, TOP_LEVEL_START, DECLARED_NAME, INFIX_KEYWORD -> false;
      default -> true;
    };
  }

  /** Tokens decide first, because the parser's recovery from an error differs between versions. */
  static NameRole classifyName(Caret caret, TreePath path, TreePath body) {
    boolean isParsed = path != body;
    Tree bodyTree = body.getLeaf();
    if (caret.isAfter("@")) {
      return ANNOTATION;
    }
    if (caret.isAfter("::")) {
      return METHOD_REFERENCE;
    }
    if (isParsed && isDeclaration(path.getLeaf())) {
      return DECLARED_NAME;
    }
    if (bodyTree instanceof CompilationUnitTree && startsDeclaration(caret)) {
      return isInside(path, Tree.Kind.IMPORT) ? IMPORT : TOP_LEVEL_START;
    }
    if (bodyTree instanceof ClassTree && startsDeclaration(caret)) {
      return MEMBER_START;
    }
    if (holdsStatements(bodyTree) && caret.isAfter(";", "{", "}")) {
      return STATEMENT_START;
    }
    if (!isParsed
        || followsOperand(caret)
        || (bodyTree instanceof ClassTree && followsParameters(caret))) {
      return INFIX_KEYWORD;
    }
    return classifyByParent(path);
  }

  private static NameRole classifyByParent(TreePath path) {
    Tree tree = path.getLeaf();
    TreePath parentPath = path.getParentPath();
    Tree parent = parentPath.getLeaf();
    return switch (parent.getKind()) {
      case IMPORT -> IMPORT;
      case PACKAGE -> PACKAGE;
      case ERRONEOUS, UNION_TYPE -> classifyByParent(parentPath);
      case EXPRESSION_STATEMENT -> STATEMENT_START;
      case MEMBER_SELECT -> classifyQualifier(classifyByParent(parentPath));
      case ARRAY_TYPE, ANNOTATED_TYPE, INTERSECTION_TYPE, TYPE_PARAMETER -> TYPE;
      case EXTENDS_WILDCARD, SUPER_WILDCARD -> TYPE;
      case PARAMETERIZED_TYPE ->
          ((ParameterizedTypeTree) parent).getType() == tree ? classifyByParent(parentPath) : TYPE;
      case ANNOTATION ->
          chooseRole(tree, ((AnnotationTree) parent).getAnnotationType(), ANNOTATION);
      case NEW_CLASS -> chooseRole(tree, ((NewClassTree) parent).getIdentifier(), CREATED_TYPE);
      case NEW_ARRAY -> chooseRole(tree, ((NewArrayTree) parent).getType(), TYPE);
      case TYPE_CAST -> chooseRole(tree, ((TypeCastTree) parent).getType(), TYPE);
      case INSTANCE_OF -> chooseRole(tree, ((InstanceOfTree) parent).getType(), TYPE);
      case VARIABLE -> {
        boolean isCaught = parentPath.getParentPath().getLeaf() instanceof CatchTree;
        yield chooseRole(tree, ((VariableTree) parent).getType(), isCaught ? THROWABLE : TYPE);
      }
      case METHOD -> ((MethodTree) parent).getThrows().contains(tree) ? THROWABLE : TYPE;
      case CLASS, INTERFACE, ENUM, RECORD -> classifySupertype(tree, (ClassTree) parent);
      default -> isCaseLabel(path) ? CASE_LABEL : EXPRESSION;
    };
  }

  private static NameRole chooseRole(Tree tree, Tree typeTree, NameRole typeRole) {
    return tree == typeTree ? typeRole : EXPRESSION;
  }

  private static NameRole classifyQualifier(NameRole qualifiedRole) {
    if (qualifiedRole == IMPORT || qualifiedRole == PACKAGE) {
      return qualifiedRole;
    }
    return qualifiedRole.allowsValues() ? EXPRESSION : TYPE;
  }

  private static NameRole classifySupertype(Tree tree, ClassTree declaration) {
    if (declaration.getExtendsClause() == tree) {
      return SUPERCLASS;
    }
    return declaration.getImplementsClause().contains(tree) ? INTERFACE : TYPE;
  }

  private static boolean isCaseLabel(TreePath path) {
    return TreePaths.findAncestor(path, CaseTree.class::isInstance)
        .filter(owner -> ((CaseTree) owner.getLeaf()).getExpressions().contains(path.getLeaf()))
        .isPresent();
  }

  private static boolean startsDeclaration(Caret caret) {
    List<Token> header = caret.cursor().listStatementTokens();
    boolean startsWithAnnotation = !header.isEmpty() && header.get(0).is("@");
    return caret.isAfter(DECLARATION_PREFIXES)
        || caret.cursor().moveBy(-2).isAt("@")
        || (startsWithAnnotation && caret.isAfter(")") && caret.cursor().isFirstOnLine());
  }

  private static boolean followsOperand(Caret caret) {
    return caret.cursor().moveBy(-1).getToken().isIdentifier()
        && !caret.isAfter("yield", "permits", "when")
        && !caret.cursor().moveBy(-2).isAt("@")
        && !caret.cursor().isFirstOnLine();
  }

  private static boolean followsParameters(Caret caret) {
    return caret.isAfter(")")
        && caret.cursor().listStatementTokens().stream().noneMatch(token -> token.is("="));
  }

  private static boolean holdsStatements(Tree tree) {
    return tree instanceof BlockTree
        || tree instanceof SwitchTree
        || tree instanceof SwitchExpressionTree;
  }

  private static boolean isDeclaration(Tree tree) {
    return TreePaths.isDeclaration(tree) || tree instanceof TypeParameterTree;
  }

  private static boolean isInside(TreePath path, Tree.Kind kind) {
    return TreePaths.findAncestor(path, tree -> tree.getKind() == kind).isPresent();
  }
}
