package dev.cortado.tooling.documentation;

import dev.cortado.tooling.imports.ClassName;
import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.javac.Tokenizer;
import dev.cortado.tooling.sources.OutlineCache;
import dev.cortado.tooling.symbols.Member;
import dev.cortado.tooling.symbols.Symbols;
import dev.cortado.tooling.symbols.TypeNames;
import dev.cortado.tooling.syntax.TokenCursor;
import java.util.ArrayList;
import java.util.List;
import java.util.Optional;
import java.util.stream.Collectors;
import java.util.stream.Stream;
import javax.lang.model.element.Element;
import javax.lang.model.element.ExecutableElement;
import javax.lang.model.element.TypeElement;

/** Resolves a Javadoc reference with the imports of the file that contains it. */
record LinkResolver(AnalyzedFile file, OutlineCache outlines) {
  Optional<Element> resolveLink(SymbolLink link) {
    String withoutModule = link.reference().substring(link.reference().indexOf('/') + 1);
    String[] parts = withoutModule.split("#", 2);
    Optional<TypeElement> context = findQualifiedType(link.contextClass());
    if (parts[0].isEmpty() && parts.length == 2) {
      return context.stream()
          .flatMap(LinkResolver::streamEnclosingTypes)
          .flatMap(type -> findMember(type, parts[1]).stream())
          .findFirst();
    }
    return context
        .flatMap(type -> findType(type, parts[0]))
        .map(type -> parts.length == 1 ? type : findMember(type, parts[1]).orElse(type));
  }

  private Optional<TypeElement> findType(TypeElement context, String name) {
    List<String> candidates = new ArrayList<>();
    streamEnclosingTypes(context).forEach(type -> candidates.add(type + "." + name));
    outlines
        .findOutline(file, context)
        .ifPresent(outline -> candidates.addAll(outline.getImportedNames().listMeanings(name)));
    candidates.add(name);
    return candidates.stream()
        .flatMap(candidate -> findQualifiedType(candidate).stream())
        .findFirst();
  }

  private Optional<TypeElement> findQualifiedType(String qualifiedName) {
    ClassName name = ClassName.parseName(qualifiedName);
    Optional<TypeElement> topLevelType = name.findClass(file);
    if (topLevelType.isPresent() || name.packageName().isEmpty()) {
      return topLevelType;
    }
    return findQualifiedType(name.packageName())
        .flatMap(owner -> findMember(owner, name.simpleName()))
        .filter(TypeElement.class::isInstance)
        .map(TypeElement.class::cast);
  }

  /** {@code reference} is a name, with or without parameter types in parentheses. */
  private Optional<Element> findMember(TypeElement owner, String reference) {
    String[] parts = reference.split("[()]", -1);
    List<Element> members =
        Symbols.listHierarchy(file.types(), owner).stream()
            .<Element>flatMap(type -> type.getEnclosedElements().stream())
            .filter(member -> Member.createUnsubstituted(member).getName().equals(parts[0].strip()))
            .toList();
    return members.stream()
        .filter(
            member ->
                parts.length == 1
                    ? !(member instanceof ExecutableElement)
                    : hasParameters(member, parts[1]))
        .findFirst()
        .or(() -> members.stream().findFirst());
  }

  private boolean hasParameters(Element member, String parameterList) {
    if (!(member instanceof ExecutableElement method)) {
      return false;
    }
    String erasedList =
        method.getParameters().stream()
            .map(parameter -> file.types().erasure(parameter.asType()))
            .map(TypeNames.SHORT::formatType)
            .collect(Collectors.joining(","));
    return normalizeParameters(erasedList).equals(normalizeParameters(parameterList));
  }

  /** Removes qualifiers and parameter names, and writes {@code ...} as an array. */
  private static String normalizeParameters(String parameterList) {
    StringBuilder normalized = new StringBuilder();
    TokenCursor cursor = new TokenCursor(parameterList, Tokenizer.scanTokens(parameterList), 0);
    for (; !cursor.isAtEnd(); cursor = cursor.moveBy(1)) {
      boolean isQualifier = cursor.isAt(".") || cursor.moveBy(1).isAt(".");
      boolean isName = cursor.getToken().isIdentifier() && !cursor.moveBy(-1).isAt("", ",", ".");
      if (!isQualifier && !isName) {
        normalized.append(cursor.isAt("...") ? "[]" : cursor.getToken().text());
      }
    }
    return normalized.toString();
  }

  private static Stream<TypeElement> streamEnclosingTypes(TypeElement type) {
    return Stream.<Element>iterate(
            type, TypeElement.class::isInstance, Element::getEnclosingElement)
        .map(TypeElement.class::cast);
  }
}
