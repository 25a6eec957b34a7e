package dev.cortado.tooling.navigation;

import java.util.List;
import java.util.stream.Stream;
import javax.lang.model.element.ElementKind;

/**
 * A symbol, independent of the compilation that resolved it.
 *
 * @param topLevelName the enclosing top-level type's qualified name, or null outside the project
 * @param overridden every method that this one overrides, directly or not
 */
record SymbolIdentity(
    String key, ElementKind kind, String topLevelName, List<SymbolIdentity> overridden) {
  boolean isInProject() {
    return topLevelName != null;
  }

  boolean isConstructor() {
    return kind == ElementKind.CONSTRUCTOR;
  }

  Stream<SymbolIdentity> streamWithOverridden() {
    return Stream.concat(Stream.of(this), overridden.stream());
  }

  boolean isOrOverrides(SymbolIdentity other) {
    return streamWithOverridden().anyMatch(method -> method.key.equals(other.key));
  }
}
