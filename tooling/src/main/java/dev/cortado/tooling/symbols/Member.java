package dev.cortado.tooling.symbols;

import java.util.List;
import java.util.Optional;
import javax.lang.model.element.Element;
import javax.lang.model.element.ElementKind;
import javax.lang.model.element.ExecutableElement;
import javax.lang.model.element.TypeElement;
import javax.lang.model.element.TypeParameterElement;
import javax.lang.model.type.ArrayType;
import javax.lang.model.type.ExecutableType;
import javax.lang.model.type.TypeMirror;
import javax.lang.model.util.Types;

/** An element and its {@code type} at the point of use, with type arguments substituted. */
public record Member(Element element, TypeMirror type) {
  public static Member createUnsubstituted(Element element) {
    return new Member(element, element.asType());
  }

  /** A constructor has the name of its class. */
  public String getName() {
    return (isConstructor() ? element.getEnclosingElement() : element).getSimpleName().toString();
  }

  public boolean isConstructor() {
    return element.getKind() == ElementKind.CONSTRUCTOR;
  }

  public boolean isExecutable() {
    return element instanceof ExecutableElement;
  }

  public boolean isType() {
    return element instanceof TypeElement || element instanceof TypeParameterElement;
  }

  public ExecutableElement asMethod() {
    return (ExecutableElement) element;
  }

  public List<? extends TypeMirror> getParameterTypes() {
    return ((ExecutableType) type).getParameterTypes();
  }

  /** Returns the type of an expression that reads or calls this member. */
  public TypeMirror getValueType() {
    return isExecutable() ? ((ExecutableType) type).getReturnType() : type;
  }

  /** Returns the type that the argument at {@code index} must have, if there may be one. */
  public Optional<TypeMirror> findArgumentType(int index) {
    List<? extends TypeMirror> types = getParameterTypes();
    int lastIndex = types.size() - 1;
    if (asMethod().isVarArgs()
        && index >= lastIndex
        && types.get(lastIndex) instanceof ArrayType array) {
      return Optional.of(array.getComponentType());
    }
    return index <= lastIndex ? Optional.of(types.get(index)) : Optional.empty();
  }

  /** Returns a key that is equal for two members if one overrides or hides the other. */
  public String getErasedSignature(Types types) {
    if (!isExecutable()) {
      return (isType() ? "type " : "variable ") + getName();
    }
    return getName() + getParameterTypes().stream().map(types::erasure).toList();
  }
}
