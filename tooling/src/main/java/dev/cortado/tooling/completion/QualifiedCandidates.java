package dev.cortado.tooling.completion;

import com.sun.source.tree.ExpressionTree;
import com.sun.source.tree.IdentifierTree;
import com.sun.source.tree.MemberSelectTree;
import dev.cortado.tooling.symbols.EnclosingClass;
import dev.cortado.tooling.symbols.Member;
import dev.cortado.tooling.symbols.MemberFinder;
import dev.cortado.tooling.symbols.Symbols;
import dev.cortado.tooling.symbols.TypeNames;
import java.util.ArrayList;
import java.util.List;
import java.util.Optional;
import javax.lang.model.element.Element;
import javax.lang.model.element.TypeElement;
import javax.lang.model.type.TypeKind;
import javax.lang.model.type.TypeMirror;

/** Offers what can follow {@code .} or {@code ::}. */
record QualifiedCandidates(CompletionSite site, CandidateFactory factory, ClassCandidates classes) {
  List<Candidate> listCandidates() {
    ExpressionTree receiver = site.findReceiver().orElseThrow();
    TypeMirror type = site.getType(receiver);
    if (!Symbols.isValueType(type)) {
      return listForUnresolvedName(receiver);
    }

    List<Member> members =
        site.role() == NameRole.METHOD_REFERENCE
            ? site.finder().listMembers(type, site.matcher())
            : site.finder().listSelectableMembers(receiver, site.matcher());
    boolean isTypeName = site.finder().isTypeName(receiver);
    List<Candidate> candidates = createCandidates(members, type, isTypeName);
    listPseudoMembers(type, isTypeName).stream()
        .filter(candidate -> site.matcher().test(candidate.name()))
        .forEach(candidates::add);
    return candidates;
  }

  /** The name is a package, or a class that the file has yet to import. */
  private List<Candidate> listForUnresolvedName(ExpressionTree receiver) {
    if (!(receiver instanceof IdentifierTree || receiver instanceof MemberSelectTree)) {
      return List.of();
    }
    String name = receiver.toString();
    Optional<TypeElement> missingClass = classes.findImportCandidate(name);
    if (missingClass.isPresent() && site.role() != NameRole.IMPORT) {
      return listWithImport(missingClass.get());
    }
    List<Candidate> candidates = new ArrayList<>(classes.listPackageClasses(name));
    candidates.addAll(classes.listSubpackages(name + "."));
    return candidates;
  }

  private List<Candidate> listWithImport(TypeElement owner) {
    List<Member> members =
        site.finder().listMembers(owner.asType(), site.matcher()).stream()
            .filter(MemberFinder::isUsableWithoutInstance)
            .toList();
    return createCandidates(members, owner.asType(), true).stream()
        .map(candidate -> addImport(candidate, owner))
        .toList();
  }

  private Candidate addImport(Candidate candidate, TypeElement type) {
    return new Candidate(
        candidate.name(),
        candidate.origin(),
        candidate.element(),
        candidate.valueType(),
        () -> {
          site.imports().referToClass(type);
          return candidate.presenter().get();
        });
  }

  private List<Candidate> createCandidates(
      List<Member> members, TypeMirror ownerType, boolean isTypeName) {
    TypeCandidates types = new TypeCandidates(site, factory);
    Element owner = site.file().types().asElement(ownerType);
    List<Candidate> candidates = new ArrayList<>();
    for (Member member : members) {
      if (member.isType()) {
        if (isTypeName) {
          candidates.addAll(types.listForSimpleName(member.element(), Origin.NAMED_CLASS));
        }
      } else if (allowsMember(member, isTypeName)) {
        boolean isStaticViaInstance = !isTypeName && Symbols.isStatic(member.element());
        Origin origin =
            isStaticViaInstance ? Origin.DISCOURAGED : Origin.getMemberOrigin(member, owner);
        candidates.add(factory.createMember(member, origin));
      }
    }
    return candidates;
  }

  private boolean allowsMember(Member member, boolean isTypeName) {
    return switch (site.role()) {
      case METHOD_REFERENCE ->
          member.isExecutable() && (isTypeName || !Symbols.isStatic(member.element()));
      case IMPORT -> site.caret().cursor().listStatementTokens().get(1).is("static");
      default -> site.allowsValue(member);
    };
  }

  /** Returns what reads like a member but is not declared as one. */
  private List<Candidate> listPseudoMembers(TypeMirror type, boolean isTypeName) {
    if (site.role() == NameRole.METHOD_REFERENCE) {
      return isTypeName ? List.of(createKeyword("new")) : List.of();
    }
    if (!site.role().allowsValues()) {
      return List.of();
    }
    if (isTypeName) {
      Candidate classLiteral =
          createKeyword("class").withValueType(Symbols.getLangType(site.file(), "Class"));
      boolean isEnclosingInstance =
          site.file().types().asElement(type) instanceof TypeElement element
              && site.listEnclosingClasses().contains(new EnclosingClass(element, true));
      return isEnclosingInstance
          ? List.of(classLiteral, createKeyword("this").withValueType(type))
          : List.of(classLiteral);
    }
    if (type.getKind() != TypeKind.ARRAY) {
      return List.of();
    }
    TypeMirror intType = site.file().types().getPrimitiveType(TypeKind.INT);
    return List.of(
        createArrayMember("length", ItemKind.FIELD, "", intType),
        createArrayMember("clone", ItemKind.METHOD, "()", type));
  }

  private static Candidate createArrayMember(
      String name, ItemKind kind, String arguments, TypeMirror type) {
    Candidate.Presentation presentation =
        new Candidate.Presentation(
            kind, arguments, TypeNames.SHORT.formatType(type), name + arguments);
    return Candidate.createText(name, Origin.OWN_MEMBER, presentation).withValueType(type);
  }

  private static Candidate createKeyword(String keyword) {
    return Keywords.createCandidate(keyword, Origin.QUALIFIED_KEYWORD, "");
  }
}
