package dev.cortado.tooling.documentation;

import dev.cortado.tooling.symbols.Member;
import dev.cortado.tooling.symbols.Symbols;
import dev.cortado.tooling.symbols.TypeNames;
import java.util.List;
import java.util.Locale;
import java.util.Set;
import java.util.stream.Collectors;
import javax.lang.model.element.Element;
import javax.lang.model.element.ElementKind;
import javax.lang.model.element.ExecutableElement;
import javax.lang.model.element.Modifier;
import javax.lang.model.element.QualifiedNameable;
import javax.lang.model.element.TypeElement;
import javax.lang.model.element.TypeParameterElement;
import javax.lang.model.element.VariableElement;
import javax.lang.model.type.DeclaredType;
import javax.lang.model.type.TypeMirror;
import javax.lang.model.util.Elements;

/** Writes an element's declaration as Java source. */
final class Signatures {
  private static final TypeNames NAMES = TypeNames.SHORT;

  private Signatures() {}

  static String formatContainer(Element element) {
    if (Symbols.findTopLevelType(element).isEmpty()) {
      return "";
    }
    Element owner = element.getEnclosingElement();
    if (owner instanceof QualifiedNameable named) {
      return named.getQualifiedName().toString();
    }
    boolean isInMethod = owner.getKind() == ElementKind.METHOD;
    return formatContainer(owner) + (isInMethod ? "." + owner.getSimpleName() + "()" : "");
  }

  static String formatSignature(Elements elements, Element element, List<String> parameterNames) {
    if (element instanceof TypeElement type) {
      return formatTypeDeclaration(type);
    }
    if (element instanceof TypeParameterElement) {
      return NAMES.formatTypeParameters(List.of(element.asType()));
    }
    String modifiers = formatModifiers(element, Set.of());
    if (element instanceof ExecutableElement) {
      return modifiers
          + NAMES.formatMethodHeader(Member.createUnsubstituted(element), parameterNames);
    }
    String declaration =
        modifiers + NAMES.formatType(element.asType()) + " " + element.getSimpleName();
    return element instanceof VariableElement variable && variable.getConstantValue() != null
        ? declaration + " = " + elements.getConstantExpression(variable.getConstantValue())
        : declaration;
  }

  private static String formatTypeDeclaration(TypeElement type) {
    ElementKind kind = type.getKind();
    Set<Modifier> implicitModifiers =
        kind == ElementKind.CLASS
            ? Set.of()
            : Set.of(Modifier.ABSTRACT, Modifier.STATIC, Modifier.FINAL);
    String keyword =
        kind == ElementKind.ANNOTATION_TYPE ? "@interface" : kind.name().toLowerCase(Locale.ROOT);
    List<TypeMirror> variables = type.getTypeParameters().stream().map(Element::asType).toList();
    return formatModifiers(type, implicitModifiers)
        + keyword
        + " "
        + type.getSimpleName()
        + NAMES.formatTypeParameters(variables)
        + formatSupertypes(type);
  }

  private static String formatSupertypes(TypeElement type) {
    if (type.getKind() == ElementKind.ANNOTATION_TYPE) {
      return "";
    }
    if (type.getKind() == ElementKind.INTERFACE) {
      return NAMES.formatClause("extends", type.getInterfaces());
    }
    boolean hasExplicitSuperclass =
        type.getKind() == ElementKind.CLASS
            && type.getSuperclass() instanceof DeclaredType superclass
            && !Symbols.isObjectClass(superclass.asElement());
    return (hasExplicitSuperclass ? " extends " + NAMES.formatType(type.getSuperclass()) : "")
        + NAMES.formatClause("implements", type.getInterfaces());
  }

  private static String formatModifiers(Element element, Set<Modifier> implicitModifiers) {
    return element.getModifiers().stream()
        .filter(modifier -> !implicitModifiers.contains(modifier))
        .map(modifier -> modifier + " ")
        .collect(Collectors.joining());
  }
}
