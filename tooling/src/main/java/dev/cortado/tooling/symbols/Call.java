package dev.cortado.tooling.symbols;

import com.sun.source.tree.ExpressionTree;
import com.sun.source.tree.LambdaExpressionTree;
import com.sun.source.tree.MemberReferenceTree;
import com.sun.source.tree.MemberSelectTree;
import com.sun.source.tree.MethodInvocationTree;
import com.sun.source.tree.NewClassTree;
import com.sun.source.tree.ParameterizedTypeTree;
import com.sun.source.tree.Tree;
import com.sun.source.util.TreePath;
import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.syntax.TreePaths;
import java.util.ArrayList;
import java.util.List;
import java.util.Optional;
import java.util.stream.IntStream;
import javax.lang.model.element.Element;
import javax.lang.model.element.TypeElement;
import javax.lang.model.type.DeclaredType;
import javax.lang.model.type.TypeKind;
import javax.lang.model.type.TypeMirror;

/** A method invocation or instance creation whose arguments may be unfinished. */
public record Call(AnalyzedFile file, TreePath path) {
  public static boolean isCall(Tree tree) {
    return tree instanceof MethodInvocationTree || tree instanceof NewClassTree;
  }

  public List<? extends ExpressionTree> getArguments() {
    return path.getLeaf() instanceof NewClassTree creation
        ? creation.getArguments()
        : ((MethodInvocationTree) path.getLeaf()).getArguments();
  }

  /** Returns every accessible method or constructor that has the call's name. */
  public List<Member> listOverloads(MemberFinder finder) {
    if (path.getLeaf() instanceof NewClassTree creation) {
      return listConstructors(finder, getCreatedType(creation));
    }
    MethodInvocationTree invocation = (MethodInvocationTree) path.getLeaf();
    String name = TreePaths.getName(invocation.getMethodSelect());
    if (TreePaths.isConstructorCall(invocation)) {
      TypeElement owner = EnclosingClass.listEnclosingClasses(file.trees(), path).get(0).element();
      return listConstructors(finder, name.equals("this") ? owner.asType() : owner.getSuperclass());
    }
    List<Member> members = new ArrayList<>();
    if (invocation.getMethodSelect() instanceof MemberSelectTree select) {
      members.addAll(finder.listSelectableMembers(select.getExpression(), name::equals));
    } else {
      members.addAll(finder.listEnclosingMembers(name::equals));
      members.addAll(finder.listImportedMembers(name::equals));
    }
    return members.stream().filter(Member::isExecutable).toList();
  }

  /** Returns whether {@code overload} accepts each argument, apart from the unresolved ones. */
  public boolean acceptsArguments(Member overload) {
    List<? extends ExpressionTree> arguments = getArguments();
    return IntStream.range(0, arguments.size())
        .allMatch(index -> acceptsArgument(overload, index, arguments.get(index)));
  }

  private boolean acceptsArgument(Member overload, int index, ExpressionTree argument) {
    Optional<TypeMirror> expectedType = overload.findArgumentType(index);
    if (expectedType.isEmpty()) {
      return false;
    }
    TypeMirror type = getType(argument);
    boolean takesTypeFromOverload =
        argument instanceof LambdaExpressionTree || argument instanceof MemberReferenceTree;
    if (!Symbols.isValueType(type) || takesTypeFromOverload) {
      return true;
    }
    boolean isSpreadArray = overload.asMethod().isVarArgs() && type.getKind() == TypeKind.ARRAY;
    return isSpreadArray
        || file.types().isAssignable(type, file.types().erasure(expectedType.get()));
  }

  private TypeMirror getCreatedType(NewClassTree creation) {
    if (creation.getIdentifier() instanceof ParameterizedTypeTree diamond
        && diamond.getTypeArguments().isEmpty()) {
      Element genericClass = file.trees().getElement(new TreePath(path, diamond.getType()));
      return genericClass == null ? null : genericClass.asType();
    }
    return getType(creation.getIdentifier());
  }

  private TypeMirror getType(Tree tree) {
    return file.trees().getTypeMirror(new TreePath(path, tree));
  }

  private static List<Member> listConstructors(MemberFinder finder, TypeMirror type) {
    boolean isClass = type != null && type.getKind() == TypeKind.DECLARED;
    return isClass ? finder.listConstructors((DeclaredType) type) : List.of();
  }
}
