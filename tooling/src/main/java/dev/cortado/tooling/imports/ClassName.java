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

  public Optional<TypeElement> findAccessibleClass(AnalyzedFile file) {
    return findClass(file)
        .filter(
            type ->
                type.getModifiers().contains(Modifier.PUBLIC)
                    || packageName.equals(Objects.toString(file.unit().getPackageName(), "")));
  }
}
