package dev.cortado.tooling.completion;

import com.sun.source.tree.ArrayAccessTree;
import com.sun.source.tree.AssignmentTree;
import com.sun.source.tree.BinaryTree;
import com.sun.source.tree.ConditionalExpressionTree;
import com.sun.source.tree.EnhancedForLoopTree;
import com.sun.source.tree.ExpressionTree;
import com.sun.source.tree.MethodTree;
import com.sun.source.tree.NewArrayTree;
import com.sun.source.tree.Tree;
import com.sun.source.tree.VariableTree;
import com.sun.source.util.TreePath;
import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.symbols.Call;
import dev.cortado.tooling.symbols.Member;
import dev.cortado.tooling.symbols.MemberFinder;
import dev.cortado.tooling.symbols.Symbols;
import dev.cortado.tooling.syntax.TreePaths;
import java.util.List;
import java.util.stream.Stream;
import javax.lang.model.type.ArrayType;
import javax.lang.model.type.TypeKind;
import javax.lang.model.type.TypeMirror;

/** Derives the types that an expression may have from the tree around it. */
record ExpectedTypeFinder(AnalyzedFile file, MemberFinder finder) {
  /** Returns no types if the context accepts any. */
  List<TypeMirror> listExpectedTypes(TreePath path) {
    return streamTypes(path).filter(Symbols::isValueType).toList();
  }

  private Stream<TypeMirror> streamTypes(TreePath path) {
    TreePath parentPath = path.getParentPath();
    if (parentPath == null || !(path.getLeaf() instanceof ExpressionTree tree)) {
      return Stream.empty();
    }
    Tree parent = parentPath.getLeaf();
    return switch (parent.getKind()) {
      case PARENTHESIZED, ERRONEOUS, PARAMETERIZED_TYPE -> streamTypes(parentPath);
      case VARIABLE -> streamTypeOf(parentPath, ((VariableTree) parent).getType());
      case ASSIGNMENT -> streamTypeOf(parentPath, ((AssignmentTree) parent).getVariable());
      case RETURN, LAMBDA_EXPRESSION -> streamReturnType(parentPath);
      case IF, WHILE_LOOP, DO_WHILE_LOOP, FOR_LOOP, ASSERT -> streamPrimitive(TypeKind.BOOLEAN);
      case LOGICAL_COMPLEMENT, CONDITIONAL_AND, CONDITIONAL_OR -> streamPrimitive(TypeKind.BOOLEAN);
      case CONDITIONAL_EXPRESSION ->
          ((ConditionalExpressionTree) parent).getCondition() == tree
              ? streamPrimitive(TypeKind.BOOLEAN)
              : streamTypes(parentPath);
      case LESS_THAN, LESS_THAN_EQUAL, GREATER_THAN, GREATER_THAN_EQUAL -> streamNumericTypes();
      case MINUS, MULTIPLY, DIVIDE, REMAINDER, UNARY_MINUS -> streamNumericTypes();
      case MINUS_ASSIGNMENT, MULTIPLY_ASSIGNMENT, DIVIDE_ASSIGNMENT -> streamNumericTypes();
      case EQUAL_TO, NOT_EQUAL_TO ->
          streamTypeOf(parentPath, ((BinaryTree) parent).getLeftOperand());
      case ARRAY_ACCESS ->
          ((ArrayAccessTree) parent).getIndex() == tree
              ? streamPrimitive(TypeKind.INT)
              : Stream.empty();
      case NEW_ARRAY -> streamArrayPartType(parentPath, tree);
      case THROW -> Stream.of(Symbols.getLangType(file, "Throwable"));
      case ENHANCED_FOR_LOOP -> streamIterableTypes(parentPath);
      case METHOD_INVOCATION, NEW_CLASS -> streamArgumentTypes(new Call(file, parentPath), tree);
      default -> Stream.empty();
    };
  }

  private Stream<TypeMirror> streamArgumentTypes(Call call, ExpressionTree tree) {
    int index = call.getArguments().indexOf(tree);
    if (index < 0) {
      return streamTypes(call.path());
    }
    return call.listOverloads(finder).stream()
        .filter(call::acceptsArguments)
        .flatMap(
            overload ->
                Stream.concat(
                    overload.findArgumentType(index).stream(),
                    overload.getParameterTypes().stream().skip(index).limit(1)));
  }

  private Stream<TypeMirror> streamReturnType(TreePath path) {
    TreePath owner = TreePaths.findAncestor(path, TreePaths::isControlFlowBoundary).orElse(path);
    if (owner.getLeaf() instanceof MethodTree method) {
      return streamTypeOf(owner, method.getReturnType());
    }
    return Stream.ofNullable(file.trees().getTypeMirror(owner))
        .flatMap(functionType -> finder.listMembers(functionType, name -> true).stream())
        .filter(member -> member.isExecutable() && Symbols.isAbstract(member.element()))
        .filter(method -> !method.getName().equals("equals"))
        .map(Member::getValueType);
  }

  private Stream<TypeMirror> streamArrayPartType(TreePath arrayPath, ExpressionTree part) {
    if (((NewArrayTree) arrayPath.getLeaf()).getDimensions().contains(part)) {
      return streamPrimitive(TypeKind.INT);
    }
    return file.trees().getTypeMirror(arrayPath) instanceof ArrayType array
        ? Stream.of(array.getComponentType())
        : Stream.empty();
  }

  private Stream<TypeMirror> streamIterableTypes(TreePath loopPath) {
    Tree elementType = ((EnhancedForLoopTree) loopPath.getLeaf()).getVariable().getType();
    return Stream.concat(
        Stream.of(Symbols.getLangType(file, "Iterable")),
        streamTypeOf(loopPath, elementType).map(file.types()::getArrayType));
  }

  private Stream<TypeMirror> streamTypeOf(TreePath parentPath, Tree tree) {
    return Stream.ofNullable(tree)
        .map(child -> file.trees().getTypeMirror(new TreePath(parentPath, child)))
        .filter(type -> Symbols.isValueType(type) && type.getKind() != TypeKind.NULL);
  }

  private Stream<TypeMirror> streamNumericTypes() {
    return Stream.concat(streamPrimitive(TypeKind.INT), streamPrimitive(TypeKind.DOUBLE));
  }

  private Stream<TypeMirror> streamPrimitive(TypeKind kind) {
    return Stream.of(file.types().getPrimitiveType(kind));
  }
}
