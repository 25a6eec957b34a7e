package dev.cortado.tooling.symbols;

import java.util.ArrayList;
import java.util.List;
import java.util.Locale;
import java.util.StringJoiner;
import java.util.function.Function;
import java.util.stream.Collectors;
import javax.lang.model.SourceVersion;
import javax.lang.model.element.Name;
import javax.lang.model.element.TypeElement;
import javax.lang.model.type.ArrayType;
import javax.lang.model.type.DeclaredType;
import javax.lang.model.type.ExecutableType;
import javax.lang.model.type.IntersectionType;
import javax.lang.model.type.TypeMirror;
import javax.lang.model.type.TypeVariable;
import javax.lang.model.type.UnionType;
import javax.lang.model.type.WildcardType;

/** Writes types as Java source. {@code classNamer} returns the name to write for each class. */
public record TypeNames(Function<TypeElement, String> classNamer) {
  /** Writes classes without their package. */
  public static final TypeNames SHORT = new TypeNames(TypeNames::getNestedName);

  /** Returns a name such as {@code Map.Entry}. */
  public static String getNestedName(TypeElement type) {
    return type.getEnclosingElement() instanceof TypeElement owner
        ? getNestedName(owner) + "." + type.getSimpleName()
        : type.getSimpleName().toString();
  }

  /** A type that source cannot name, such as a captured wildcard, is written as its bound. */
  public String formatType(TypeMirror type) {
    return switch (type.getKind()) {
      case ARRAY -> formatType(((ArrayType) type).getComponentType()) + "[]";
      case DECLARED -> formatDeclaredType((DeclaredType) type);
      case TYPEVAR -> formatTypeVariable((TypeVariable) type);
      case WILDCARD -> formatWildcard((WildcardType) type);
      case INTERSECTION -> joinTypes(((IntersectionType) type).getBounds(), " & ");
      case UNION -> joinTypes(((UnionType) type).getAlternatives(), " | ");
      case ERROR -> type.toString();
      default -> type.getKind().name().toLowerCase(Locale.ROOT);
    };
  }

  public String joinTypes(List<? extends TypeMirror> types, String separator) {
    return types.stream().map(this::formatType).collect(Collectors.joining(separator));
  }

  /** Returns a clause such as {@code " throws A, B"}, or an empty string without types. */
  public String formatClause(String keyword, List<? extends TypeMirror> types) {
    return types.isEmpty() ? "" : " " + keyword + " " + joinTypes(types, ", ");
  }

  /** Returns a declaration such as {@code <T extends Number>}, or an empty string. */
  public String formatTypeParameters(List<? extends TypeMirror> variables) {
    StringJoiner declarations = new StringJoiner(", ", "<", ">").setEmptyValue("");
    for (TypeMirror variable : variables) {
      TypeMirror bound = ((TypeVariable) variable).getUpperBound();
      boolean isUnbounded =
          bound instanceof DeclaredType declared && Symbols.isObjectClass(declared.asElement());
      declarations.add(formatType(variable) + (isUnbounded ? "" : " extends " + formatType(bound)));
    }
    return declarations.toString();
  }

  /** Returns each parameter's type, followed by its name unless {@code names} is empty. */
  public List<String> formatParameters(Member method, List<String> names) {
    List<? extends TypeMirror> types = method.getParameterTypes();
    List<String> parameters = new ArrayList<>();
    for (int index = 0; index < types.size(); index++) {
      boolean isVarArgs = method.asMethod().isVarArgs() && index == types.size() - 1;
      String type =
          isVarArgs && types.get(index) instanceof ArrayType array
              ? formatType(array.getComponentType()) + "..."
              : formatType(types.get(index));
      parameters.add(names.isEmpty() ? type : type + " " + names.get(index));
    }
    return parameters;
  }

  /** Returns the declaration of a method or constructor without modifiers and body. */
  public String formatMethodHeader(Member method, List<String> parameterNames) {
    ExecutableType type = (ExecutableType) method.type();
    String typeParameters = formatTypeParameters(type.getTypeVariables());
    return (typeParameters.isEmpty() ? "" : typeParameters + " ")
        + (method.isConstructor() ? "" : formatType(type.getReturnType()) + " ")
        + method.getName()
        + "("
        + String.join(", ", formatParameters(method, parameterNames))
        + ")"
        + formatClause("throws", type.getThrownTypes());
  }

  private String formatDeclaredType(DeclaredType type) {
    TypeElement element = (TypeElement) type.asElement();
    if (element.getSimpleName().isEmpty()) {
      List<? extends TypeMirror> interfaces = element.getInterfaces();
      return formatType(interfaces.isEmpty() ? element.getSuperclass() : interfaces.get(0));
    }
    List<? extends TypeMirror> arguments = type.getTypeArguments();
    String name = classNamer.apply(element);
    return arguments.isEmpty() ? name : name + "<" + joinTypes(arguments, ", ") + ">";
  }

  private String formatTypeVariable(TypeVariable variable) {
    Name name = variable.asElement().getSimpleName();
    if (SourceVersion.isIdentifier(name)) {
      return name.toString();
    }
    // The bound of a captured wildcard can refer to the capture itself, so its arguments are
    // omitted.
    TypeMirror bound = variable.getUpperBound();
    if (bound instanceof IntersectionType intersection) {
      bound = intersection.getBounds().get(0);
    }
    return bound instanceof DeclaredType declared
        ? classNamer.apply((TypeElement) declared.asElement())
        : formatType(bound);
  }

  private String formatWildcard(WildcardType wildcard) {
    if (wildcard.getExtendsBound() != null) {
      return "? extends " + formatType(wildcard.getExtendsBound());
    }
    return wildcard.getSuperBound() == null
        ? "?"
        : "? super " + formatType(wildcard.getSuperBound());
  }
}
