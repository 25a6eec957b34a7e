package dev.cortado.tooling.symbols;

import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.javac.SymbolLookup;
import java.util.ArrayList;
import java.util.Comparator;
import java.util.List;
import java.util.Optional;
import javax.lang.model.element.Element;
import javax.lang.model.element.ExecutableElement;
import javax.lang.model.element.Modifier;
import javax.lang.model.element.Name;
import javax.lang.model.element.PackageElement;
import javax.lang.model.element.TypeElement;
import javax.lang.model.element.VariableElement;
import javax.lang.model.type.TypeKind;
import javax.lang.model.type.TypeMirror;
import javax.lang.model.util.ElementFilter;
import javax.lang.model.util.Types;

/** Queries on elements. */
public final class Symbols {
  private Symbols() {}

  public static boolean isStatic(Element element) {
    return element.getModifiers().contains(Modifier.STATIC);
  }

  public static boolean isAbstract(Element element) {
    return element.getModifiers().contains(Modifier.ABSTRACT);
  }

  public static boolean isLocalVariable(Element element) {
    return element instanceof VariableElement && !element.getKind().isField();
  }

  public static boolean isObjectClass(Element element) {
    return element instanceof TypeElement type
        && type.getQualifiedName().contentEquals("java.lang.Object");
  }

  /** Returns whether attribution gave a tree {@code type} without an error. */
  public static boolean isResolved(TypeMirror type) {
    return type != null && type.getKind() != TypeKind.ERROR && type.getKind() != TypeKind.OTHER;
  }

  /** Returns whether a variable can have {@code type}. */
  public static boolean isValueType(TypeMirror type) {
    return type != null
        && switch (type.getKind()) {
          case DECLARED, ARRAY, TYPEVAR, INTERSECTION, UNION, NULL -> true;
          default -> type.getKind().isPrimitive();
        };
  }

  /** Returns empty for packages, modules and the members of arrays. */
  public static Optional<TypeElement> findTopLevelType(Element element) {
    for (Element owner = element; owner != null; owner = owner.getEnclosingElement()) {
      if (owner instanceof TypeElement type
          && type.getEnclosingElement() instanceof PackageElement) {
        return Optional.of(type);
      }
    }
    return Optional.empty();
  }

  /** Returns {@code type}, its superclasses, then its interfaces, with the nearest first. */
  public static List<TypeElement> listHierarchy(Types types, TypeElement type) {
    List<TypeElement> hierarchy = new ArrayList<>(List.of(type));
    for (int index = 0; index < hierarchy.size(); index++) {
      for (TypeMirror supertype : types.directSupertypes(hierarchy.get(index).asType())) {
        if (supertype.getKind() == TypeKind.DECLARED
            && types.asElement(supertype) instanceof TypeElement element
            && !hierarchy.contains(element)) {
          hierarchy.add(element);
        }
      }
    }
    if (!type.getKind().isInterface()) {
      hierarchy.sort(Comparator.comparing(element -> element.getKind().isInterface()));
    }
    return hierarchy;
  }

  /** Returns no names if the class file has none, in which case javac numbers the parameters. */
  public static List<String> listParameterNames(ExecutableElement method) {
    List<String> names =
        method.getParameters().stream().map(Element::getSimpleName).map(Name::toString).toList();
    return names.indexOf("arg0") == 0 ? List.of() : names;
  }

  /** Returns the raw type of a class in {@code java.lang}. */
  public static TypeMirror getLangType(AnalyzedFile file, String simpleName) {
    SymbolLookup lookup = new SymbolLookup(file);
    return file.types()
        .erasure(lookup.findTopLevelClass("java.lang", simpleName).orElseThrow().asType());
  }

  /** Returns the methods that {@code method} overrides or implements, nearest first. */
  public static List<ExecutableElement> listOverriddenMethods(
      AnalyzedFile file, ExecutableElement method) {
    TypeElement owner = (TypeElement) method.getEnclosingElement();
    return listHierarchy(file.types(), owner).stream()
        .flatMap(type -> ElementFilter.methodsIn(type.getEnclosedElements()).stream())
        .filter(candidate -> file.elements().overrides(method, candidate, owner))
        .toList();
  }
}
