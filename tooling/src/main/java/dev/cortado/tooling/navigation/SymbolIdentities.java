package dev.cortado.tooling.navigation;

import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.javac.ProjectSources;
import dev.cortado.tooling.javac.SourceFile;
import dev.cortado.tooling.symbols.Symbols;
import dev.cortado.tooling.symbols.TypeNames;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import javax.lang.model.element.Element;
import javax.lang.model.element.ElementKind;
import javax.lang.model.element.ExecutableElement;
import javax.lang.model.element.QualifiedNameable;
import javax.lang.model.element.TypeElement;
import javax.lang.model.util.ElementFilter;

/** Creates the identities of the elements that one analyzed file refers to. */
final class SymbolIdentities {
  private static final TypeNames QUALIFIED_NAMES = new TypeNames(TypeElement::toString);

  private final ProjectSources sources;
  private final AnalyzedFile file;
  private final Map<Element, SymbolIdentity> identities = new HashMap<>();
  private final Map<Element, Integer> localIndexes = new HashMap<>();
  private final Map<Element, Optional<SourceFile>> declaringFiles = new HashMap<>();

  SymbolIdentities(ProjectSources sources, AnalyzedFile file) {
    this.sources = sources;
    this.file = file;
  }

  SymbolIdentity getIdentity(Element element) {
    return identities.computeIfAbsent(
        element, key -> createIdentity(element, listOverridden(element)));
  }

  private SymbolIdentity createIdentity(Element element, List<SymbolIdentity> overridden) {
    String topLevelName =
        Symbols.findTopLevelType(element)
            .filter(type -> findDeclaringFile(type).isPresent())
            .map(type -> type.getQualifiedName().toString())
            .orElse(null);
    return new SymbolIdentity(getKey(element), element.getKind(), topLevelName, overridden);
  }

  private List<SymbolIdentity> listOverridden(Element element) {
    if (!(element instanceof ExecutableElement method
        && method.getEnclosingElement() instanceof TypeElement owner)) {
      return List.of();
    }
    return Symbols.listHierarchy(file.types(), owner).stream()
        .flatMap(type -> ElementFilter.methodsIn(type.getEnclosedElements()).stream())
        .filter(candidate -> file.elements().overrides(method, candidate, owner))
        .map(candidate -> createIdentity(candidate, List.of()))
        .toList();
  }

  /** A record's component, field, accessor and canonical parameter share one key and one name. */
  private String getKey(Element element) {
    Element owner = element.getEnclosingElement();
    if (element instanceof QualifiedNameable && !(element instanceof TypeElement)) {
      return element.getKind() + " " + element;
    }
    if (owner.getKind() == ElementKind.PACKAGE) {
      // Two modules may each declare a class with this name.
      return findDeclaringFile(element).map(SourceFile::path) + " " + element;
    }
    if (element.getKind() == ElementKind.PARAMETER
        && isCanonicalConstructor(owner)
        && ((ExecutableElement) owner).getParameters().contains(element)) {
      return getKey(owner.getEnclosingElement()) + "#" + element.getSimpleName();
    }
    if (!(owner instanceof TypeElement) || element.getKind() == ElementKind.TYPE_PARAMETER) {
      return file.path() + " " + localIndexes.computeIfAbsent(element, key -> localIndexes.size());
    }
    String key =
        getKey(owner) + (element instanceof TypeElement ? "." : "#") + element.getSimpleName();
    return element instanceof ExecutableElement method && !isAccessor(method)
        ? key + listErasedTypes(method.getParameters())
        : key;
  }

  private boolean isCanonicalConstructor(Element element) {
    return element.getKind() == ElementKind.CONSTRUCTOR
        && element.getEnclosingElement() instanceof TypeElement owner
        && listErasedTypes(((ExecutableElement) element).getParameters())
            .equals(listErasedTypes(owner.getRecordComponents()));
  }

  private static boolean isAccessor(ExecutableElement method) {
    return method.getParameters().isEmpty()
        && method.getEnclosingElement() instanceof TypeElement owner
        && owner.getRecordComponents().stream()
            .anyMatch(component -> component.getSimpleName().equals(method.getSimpleName()));
  }

  private List<String> listErasedTypes(List<? extends Element> variables) {
    return variables.stream()
        .map(variable -> QUALIFIED_NAMES.formatType(file.types().erasure(variable.asType())))
        .toList();
  }

  private Optional<SourceFile> findDeclaringFile(Element topLevelType) {
    return declaringFiles.computeIfAbsent(
        topLevelType,
        type ->
            sources.findDeclaringFile(
                sources.getLayout().getSourceSet(file.path()), type.toString()));
  }
}
