package dev.cortado.tooling.imports;

import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.javac.SymbolLookup;
import java.util.Objects;
import java.util.Optional;
import javax.lang.model.element.Modifier;
import javax.lang.model.element.TypeElement;

/** The name of a top-level class. {@code packageName} is empty for the unnamed package. */
public record ClassName(String packageName, String simpleName) {
  public static ClassName parseName(String qualifiedName) {
    int dotIndex = qualifiedName.lastIndexOf('.');
    String packageName = qualifiedName.substring(0, Math.max(dotIndex, 0));
    return new ClassName(packageName.intern(), qualifiedName.substring(dotIndex + 1));
  }

  public String getQualifiedName() {
    return packageName.isEmpty() ? simpleName : packageName + "." + simpleName;
  }

  /** Returns the class if it exists on the class path and at the language level of {@code file}. */
  public Optional<TypeElement> findClass(AnalyzedFile file) {
    return new SymbolLookup(file).findTopLevelClass(packageName, simpleName);
  }

  /** A class of the unnamed package is inaccessible from other packages, even if it is public. */
  public Optional<TypeElement> findAccessibleClass(AnalyzedFile file) {
    if (packageName.equals(Objects.toString(file.unit().getPackageName(), ""))) {
      return findClass(file);
    }
    return findClass(file)
        .filter(type -> !packageName.isEmpty() && type.getModifiers().contains(Modifier.PUBLIC));
  }
}
