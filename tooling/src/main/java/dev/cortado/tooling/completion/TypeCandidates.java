package dev.cortado.tooling.completion;

import dev.cortado.tooling.symbols.Member;
import dev.cortado.tooling.symbols.Symbols;
import java.util.List;
import java.util.function.Supplier;
import javax.lang.model.element.Element;
import javax.lang.model.element.ElementKind;
import javax.lang.model.element.Modifier;
import javax.lang.model.element.TypeElement;
import javax.lang.model.type.DeclaredType;
import javax.lang.model.type.TypeMirror;

/**
 * Decides whether a type is valid at the caret, and whether it is offered by name or by
 * constructor.
 */
record TypeCandidates(CompletionSite site, CandidateFactory factory) {
  /** Returns the candidates for a type that is in scope, or whose qualifier is already typed. */
  List<Candidate> listForSimpleName(Element type, Origin origin) {
    return listCandidates(type, origin, type.getSimpleName()::toString);
  }

  /** Returns the candidates for a top-level class, with its import if it needs one. */
  List<Candidate> listWithImport(TypeElement type, Origin origin) {
    return site.role() == NameRole.IMPORT
        ? listCandidates(type, origin, type.getQualifiedName()::toString)
        : listCandidates(type, origin, () -> site.imports().referToClass(type));
  }

  private List<Candidate> listCandidates(Element type, Origin origin, Supplier<String> name) {
    if (!matchesRole(type)) {
      return List.of();
    }
    return site.role() == NameRole.CREATED_TYPE
        ? listCreations((TypeElement) type, origin, name)
        : List.of(factory.createType(type, origin, name));
  }

  private boolean matchesRole(Element type) {
    return switch (site.role()) {
      case ANNOTATION -> type.getKind() == ElementKind.ANNOTATION_TYPE;
      case INTERFACE -> type.getKind() == ElementKind.INTERFACE;
      case SUPERCLASS ->
          type.getKind() == ElementKind.CLASS && !type.getModifiers().contains(Modifier.FINAL);
      case THROWABLE ->
          site.file()
              .types()
              .isSubtype(type.asType(), Symbols.getLangType(site.file(), "Throwable"));
      case CREATED_TYPE -> type instanceof TypeElement;
      case EXPRESSION, STATEMENT_START -> !site.caret().isBefore("(");
      default -> site.role().allowsTypes();
    };
  }

  private List<Candidate> listCreations(TypeElement type, Origin origin, Supplier<String> name) {
    TypeMirror rawType = site.file().types().erasure(type.asType());
    TypeMirror arrayType = site.file().types().getArrayType(rawType);
    if (site.caret().isBefore("(", "<")) {
      return List.of(factory.createType(type, origin, name).withValueType(rawType));
    }
    if (site.expectedTypes().isExact(arrayType)) {
      return List.of(factory.createType(type, origin, name).withValueType(arrayType));
    }
    if (Symbols.isAbstract(type) && site.expectedTypes().isExact(rawType)) {
      return List.of(factory.createAnonymousClass(type, name));
    }
    List<Member> constructors = site.finder().listConstructors((DeclaredType) type.asType());
    if (Symbols.isAbstract(type) || constructors.isEmpty()) {
      // It can still be an array's element type, or the qualifier of a nested class.
      return List.of(factory.createType(type, Origin.DISCOURAGED, name));
    }
    return constructors.stream()
        .map(constructor -> factory.createConstructor(constructor, origin, name))
        .toList();
  }
}
