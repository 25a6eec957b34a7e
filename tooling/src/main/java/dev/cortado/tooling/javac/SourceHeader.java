package dev.cortado.tooling.javac;

import java.util.List;
import javax.lang.model.element.ElementKind;

/**
 * What a source file declares at its top level.
 *
 * @param packageName empty for the unnamed package
 */
public record SourceHeader(String packageName, List<TopLevelType> types) {
  public record TopLevelType(
      String simpleName, String qualifiedName, ElementKind kind, boolean isPublic) {}

  public boolean declaresType(String qualifiedName) {
    return types.stream().anyMatch(type -> type.qualifiedName().equals(qualifiedName));
  }
}
