package dev.cortado.tooling.sources;

import com.sun.source.tree.AnnotatedTypeTree;
import com.sun.source.tree.ArrayTypeTree;
import com.sun.source.tree.ClassTree;
import com.sun.source.tree.CompilationUnitTree;
import com.sun.source.tree.MemberSelectTree;
import com.sun.source.tree.MethodTree;
import com.sun.source.tree.ParameterizedTypeTree;
import com.sun.source.tree.Tree;
import com.sun.source.tree.VariableTree;
import com.sun.source.util.TreePath;
import dev.cortado.tooling.symbols.TypeNames;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import java.util.stream.Collectors;
import java.util.stream.Stream;
import javax.lang.model.element.Element;
import javax.lang.model.element.ExecutableElement;
import javax.lang.model.element.PackageElement;
import javax.lang.model.element.TypeElement;
import javax.lang.model.type.ArrayType;
import javax.lang.model.type.DeclaredType;
import javax.lang.model.type.TypeMirror;

/**
 * Matches elements with their declarations in a source file that is parsed but not attributed. Both
 * map to one key, such as {@code Map.Entry#setValue(V)}.
 */
public final class Declarations {
  private Declarations() {}

  /** Returns empty for a member that the compiler generates, such as a default constructor. */
  public static Optional<TreePath> findDeclaration(CompilationUnitTree unit, Element element) {
    return Optional.ofNullable(indexDeclarations(unit).get(getKey(element)));
  }

  static Map<String, TreePath> indexDeclarations(CompilationUnitTree unit) {
    Map<String, TreePath> pathsByKey = new HashMap<>();
    indexMembers(new TreePath(unit), unit.getTypeDecls(), "", pathsByKey);
    return pathsByKey;
  }

  static String getKey(Element element) {
    if (element instanceof PackageElement) {
      return "";
    }
    String ownerKey = getKey(element.getEnclosingElement());
    if (element instanceof TypeElement) {
      return ownerKey + "." + element.getSimpleName();
    }
    String memberKey = ownerKey + "#" + element.getSimpleName();
    return element instanceof ExecutableElement method
        ? memberKey
            + joinTypes(
                method.getParameters().stream().map(parameter -> getTypeKey(parameter.asType())))
        : memberKey;
  }

  private static void indexMembers(
      TreePath owner, List<? extends Tree> members, String ownerKey, Map<String, TreePath> paths) {
    for (Tree member : members) {
      TreePath path = new TreePath(owner, member);
      if (member instanceof ClassTree type) {
        String key = ownerKey + "." + type.getSimpleName();
        paths.put(key, path);
        indexMembers(path, type.getMembers(), key, paths);
      } else if (member instanceof MethodTree method) {
        Stream<String> types =
            method.getParameters().stream().map(parameter -> getTypeKey(parameter.getType()));
        paths.put(ownerKey + "#" + method.getName() + joinTypes(types), path);
      } else if (member instanceof VariableTree field) {
        paths.put(ownerKey + "#" + field.getName(), path);
      }
    }
  }

  private static String joinTypes(Stream<String> typeKeys) {
    return typeKeys.collect(Collectors.joining(",", "(", ")"));
  }

  private static String getTypeKey(TypeMirror type) {
    return switch (type.getKind()) {
      case ARRAY -> getTypeKey(((ArrayType) type).getComponentType()) + "[]";
      case DECLARED, ERROR -> ((DeclaredType) type).asElement().getSimpleName().toString();
      default -> TypeNames.SHORT.formatType(type);
    };
  }

  private static String getTypeKey(Tree type) {
    return switch (type.getKind()) {
      case ARRAY_TYPE -> getTypeKey(((ArrayTypeTree) type).getType()) + "[]";
      case PARAMETERIZED_TYPE -> getTypeKey(((ParameterizedTypeTree) type).getType());
      case ANNOTATED_TYPE -> getTypeKey(((AnnotatedTypeTree) type).getUnderlyingType());
      case MEMBER_SELECT -> ((MemberSelectTree) type).getIdentifier().toString();
      default -> type.toString();
    };
  }
}
