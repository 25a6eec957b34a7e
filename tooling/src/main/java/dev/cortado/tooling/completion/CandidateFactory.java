package dev.cortado.tooling.completion;

import dev.cortado.tooling.completion.Candidate.Presentation;
import dev.cortado.tooling.sources.OutlineCache;
import dev.cortado.tooling.symbols.Member;
import dev.cortado.tooling.symbols.MethodStub;
import dev.cortado.tooling.symbols.Symbols;
import dev.cortado.tooling.symbols.TypeNames;
import java.util.HashSet;
import java.util.List;
import java.util.Set;
import java.util.function.Supplier;
import javax.lang.model.element.Element;
import javax.lang.model.element.ExecutableElement;
import javax.lang.model.element.QualifiedNameable;
import javax.lang.model.element.TypeElement;
import javax.lang.model.type.TypeMirror;

/** Creates the candidates for elements: how each is shown, and what it inserts. */
final class CandidateFactory {
  /** Parameter names can cost one parse per class, so only the best classes show them. */
  private static final int MAX_PARSED_CLASS_COUNT = 6;

  private final CompletionSite site;
  private final OutlineCache outlines;
  private final Set<Element> parsedClasses = new HashSet<>();

  CandidateFactory(CompletionSite site, OutlineCache outlines) {
    this.site = site;
    this.outlines = outlines;
  }

  /** Returns the candidate for a variable or method. */
  Candidate createMember(Member member, Origin origin) {
    TypeMirror type = member.getValueType();
    return new Candidate(
        member.getName(),
        origin,
        member.element(),
        type,
        () ->
            new Presentation(
                ItemKind.getKind(member.element()),
                member.isExecutable() ? formatParameters(member) : "",
                TypeNames.SHORT.formatType(type),
                Candidate.escapeSnippet(member.getName()) + getArgumentsSnippet(member)));
  }

  /** Returns a candidate that inserts {@code constant} after the name of its enum. */
  Candidate createQualifiedConstant(Member constant) {
    TypeElement owner = (TypeElement) constant.element().getEnclosingElement();
    return new Candidate(
        constant.getName(),
        Origin.EXPECTED_CONSTANT,
        constant.element(),
        constant.type(),
        () -> {
          String text = site.imports().referToClass(owner) + "." + constant.getName();
          String description = TypeNames.getNestedName(owner);
          return new Presentation(
              ItemKind.ENUM_MEMBER, "", description, Candidate.escapeSnippet(text));
        });
  }

  /** {@code name} supplies the text that refers to {@code type}, and requests its import. */
  Candidate createType(Element type, Origin origin, Supplier<String> name) {
    // The expected class usually has the constants and factory methods that give its instances.
    boolean isExpected =
        site.role().allowsValues() && site.expectedTypes().listClasses().contains(type);
    return new Candidate(
        type.getSimpleName().toString(),
        origin,
        type,
        isExpected ? type.asType() : null,
        () ->
            new Presentation(
                ItemKind.getKind(type),
                "",
                describeOwner(type),
                Candidate.escapeSnippet(name.get())));
  }

  Candidate createConstructor(Member constructor, Origin origin, Supplier<String> className) {
    TypeElement type = (TypeElement) constructor.element().getEnclosingElement();
    String diamond = type.getTypeParameters().isEmpty() ? "" : "<>";
    return new Candidate(
        constructor.getName(),
        origin,
        constructor.element(),
        site.file().types().erasure(type.asType()),
        () ->
            new Presentation(
                ItemKind.CONSTRUCTOR,
                diamond + formatParameters(constructor),
                describeOwner(type),
                Candidate.escapeSnippet(className.get())
                    + diamond
                    + getArgumentsSnippet(constructor)));
  }

  Candidate createAnonymousClass(TypeElement type, Supplier<String> className) {
    String arguments = type.getTypeParameters().isEmpty() ? "()" : "<>()";
    return new Candidate(
        type.getSimpleName().toString(),
        Origin.DISCOURAGED,
        type,
        site.file().types().erasure(type.asType()),
        () ->
            new Presentation(
                ItemKind.getKind(type),
                arguments + " {…}",
                describeOwner(type),
                Candidate.escapeSnippet(className.get()) + arguments + " {\n\t$0\n}"));
  }

  Candidate createOverride(Member method, boolean needsAnnotation) {
    return new Candidate(
        method.getName(),
        Origin.OVERRIDE,
        method.element(),
        null,
        () -> {
          MethodStub stub =
              new MethodStub(method, outlines.listParameterNames(site.file(), method.asMethod()));
          String header = stub.formatHeader(new TypeNames(site.imports()::referToClass));
          String snippet =
              "%s%s {\n\t${0:%s}\n}"
                  .formatted(
                      needsAnnotation ? "@Override\n" : "",
                      Candidate.escapeSnippet(header),
                      Candidate.escapeSnippet(stub.formatStatement()));
          return new Presentation(
              ItemKind.METHOD, formatParameters(method) + " {…}", "@Override", snippet);
        });
  }

  private String getArgumentsSnippet(Member member) {

    if (!member.isExecutable() || !site.role().startsExpression() || site.caret().isBefore("(")) {
      return "";
    }
    return member.getParameterTypes().isEmpty() ? "()" : "($0)";
  }

  private String formatParameters(Member member) {
    ExecutableElement method = member.asMethod();
    if (parsedClasses.size() < MAX_PARSED_CLASS_COUNT && !method.getParameters().isEmpty()) {
      parsedClasses.add(method.getEnclosingElement());
    }
    List<String> names =
        parsedClasses.contains(method.getEnclosingElement())
            ? outlines.listParameterNames(site.file(), method)
            : Symbols.listParameterNames(method);
    return "(" + String.join(", ", TypeNames.SHORT.formatParameters(member, names)) + ")";
  }

  private static String describeOwner(Element type) {
    return type.getEnclosingElement() instanceof QualifiedNameable owner
        ? owner.getQualifiedName().toString()
        : "";
  }
}
