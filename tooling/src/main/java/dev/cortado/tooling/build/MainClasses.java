package dev.cortado.tooling.build;

import com.sun.source.tree.Tree;
import com.sun.source.util.TreePath;
import dev.cortado.tooling.javac.AnalyzedFile;
import java.util.ArrayList;
import java.util.List;
import javax.lang.model.element.ExecutableElement;
import javax.lang.model.element.Modifier;
import javax.lang.model.element.TypeElement;
import javax.lang.model.type.ArrayType;
import javax.lang.model.type.DeclaredType;
import javax.lang.model.type.TypeKind;
import javax.lang.model.util.ElementFilter;

/** Finds the classes that declare {@code public static void main(String[])}. */
final class MainClasses {
  private MainClasses() {}

  /** Returns binary names. */
  static List<String> findMainClasses(AnalyzedFile file) {
    List<TypeElement> types = new ArrayList<>();
    TreePath unitPath = new TreePath(file.unit());
    for (Tree declaration : file.unit().getTypeDecls()) {
      if (file.trees().getElement(new TreePath(unitPath, declaration))
          instanceof TypeElement type) {
        addWithMemberTypes(types, type);
      }
    }
    return types.stream()
        .filter(
            type ->
                ElementFilter.methodsIn(type.getEnclosedElements()).stream()
                    .anyMatch(MainClasses::isMainMethod))
        .map(type -> file.elements().getBinaryName(type).toString())
        .toList();
  }

  private static void addWithMemberTypes(List<TypeElement> types, TypeElement type) {
    types.add(type);
    ElementFilter.typesIn(type.getEnclosedElements())
        .forEach(member -> addWithMemberTypes(types, member));
  }

  private static boolean isMainMethod(ExecutableElement method) {
    return method.getSimpleName().contentEquals("main")
        && method.getModifiers().containsAll(List.of(Modifier.PUBLIC, Modifier.STATIC))
        && method.getReturnType().getKind() == TypeKind.VOID
        && method.getParameters().size() == 1
        && method.getParameters().get(0).asType() instanceof ArrayType array
        && array.getComponentType() instanceof DeclaredType component
        && component.asElement().toString().equals("java.lang.String");
  }
}
