package dev.cortado.tooling.completion;

import com.sun.source.tree.AnnotationTree;
import com.sun.source.tree.VariableTree;
import com.sun.source.util.TreePath;
import dev.cortado.tooling.javac.Token;
import dev.cortado.tooling.symbols.EnclosingClass;
import dev.cortado.tooling.symbols.Member;
import dev.cortado.tooling.symbols.Symbols;
import dev.cortado.tooling.symbols.TypeNames;
import dev.cortado.tooling.syntax.TreePaths;
import java.util.ArrayList;
import java.util.HashSet;
import java.util.List;
import java.util.Optional;
import java.util.Set;
import javax.lang.model.element.Element;
import javax.lang.model.element.ElementKind;
import javax.lang.model.element.Modifier;
import javax.lang.model.element.TypeElement;
import javax.lang.model.type.DeclaredType;

/** Offers the variables, methods and types that a simple name can refer to. */
record UnqualifiedCandidates(
    CompletionSite site, CandidateFactory factory, ClassCandidates classes) {
  private static final int MIN_PACKAGE_PREFIX_LENGTH = 3;

  List<Candidate> listCandidates() {
    if (site.role() == NameRole.PACKAGE) {
      return classes.listSubpackages("");
    }
    if (!site.role().allowsTypes()) {
      return List.of();
    }
    if (site.role() == NameRole.CASE_LABEL) {
      Optional<List<Candidate>> labels = new EnumLabels(site, factory).listCandidates();
      if (labels.isPresent()) {
        return labels.get();
      }
    }

    List<Candidate> candidates = new ArrayList<>();
    if (site.role() == NameRole.IMPORT
        || site.matcher().prefix().length() >= MIN_PACKAGE_PREFIX_LENGTH
        || site.caret().isBefore(".")) {
      candidates.addAll(classes.listSubpackages(""));
    }
    if (site.role() != NameRole.IMPORT) {
      candidates.addAll(listNamesInScope());
      candidates.addAll(listExpectedConstants());
      candidates.addAll(listAnnotationElements());
      candidates.addAll(listOverrides());
    }
    if (site.role() != NameRole.IMPORT || !site.matcher().prefix().isEmpty()) {
      candidates.addAll(classes.listAllClasses());
    }
    return candidates;
  }

  private List<Candidate> listNamesInScope() {
    List<Member> members = new ArrayList<>(site.finder().listLocals(site.matcher()));
    members.addAll(site.finder().listEnclosingMembers(site.matcher()));
    members.addAll(site.finder().listImportedMembers(site.matcher()));

    TypeCandidates types = new TypeCandidates(site, factory);
    Element ownClass =
        site.listEnclosingClasses().stream().findFirst().map(EnclosingClass::element).orElse(null);
    Set<String> shadowingSignatures = new HashSet<>();
    List<Candidate> candidates = new ArrayList<>();
    for (Member member : members) {
      if (!shadowingSignatures.add(member.getErasedSignature(site.file().types()))) {
        continue;
      }
      if (member.isType()) {
        candidates.addAll(types.listForSimpleName(member.element(), Origin.NAMED_CLASS));
      } else if (site.allowsValue(member) && !isBeingInitialized(member)) {
        candidates.add(factory.createMember(member, Origin.getMemberOrigin(member, ownClass)));
      }
    }
    return candidates;
  }

  private boolean isBeingInitialized(Member member) {
    return !member.isExecutable()
        && TreePaths.findAncestor(site.path(), TreePaths::isDeclaration)
            .map(TreePath::getLeaf)
            .filter(VariableTree.class::isInstance)
            .filter(variable -> TreePaths.getName(variable).equals(member.getName()))
            .isPresent();
  }

  private List<Candidate> listExpectedConstants() {
    if (!site.role().allowsValues()) {
      return List.of();
    }
    List<TypeElement> enclosingClasses =
        site.listEnclosingClasses().stream().map(EnclosingClass::element).toList();
    return site.expectedTypes().listClasses().stream()
        .filter(type -> type.getKind() == ElementKind.ENUM && !enclosingClasses.contains(type))
        .flatMap(type -> site.finder().listMembers(type.asType(), site.matcher()).stream())
        .filter(member -> member.element().getKind() == ElementKind.ENUM_CONSTANT)
        .map(factory::createQualifiedConstant)
        .toList();
  }

  private List<Candidate> listAnnotationElements() {
    if (!(site.body().getLeaf() instanceof AnnotationTree annotation)
        || !site.caret().isAfter("(", ",")
        || !(site.getType(annotation.getAnnotationType()) instanceof DeclaredType type)) {
      return List.of();
    }
    List<Candidate> candidates = new ArrayList<>();
    for (Member member : site.finder().listMembers(type, site.matcher())) {
      if (member.isExecutable() && member.element().getEnclosingElement() == type.asElement()) {
        String description = TypeNames.SHORT.formatType(member.getValueType());
        String snippet =
            Candidate.escapeSnippet(member.getName()) + (site.caret().isBefore("=") ? "" : " = ");
        Candidate.Presentation presentation =
            new Candidate.Presentation(ItemKind.FIELD, "", description, snippet);
        candidates.add(Candidate.createText(member.getName(), Origin.LOCAL, presentation));
      }
    }
    return candidates;
  }

  private List<Candidate> listOverrides() {
    List<String> header =
        site.caret().cursor().listStatementTokens().stream().map(Token::text).toList();
    if (site.role() != NameRole.MEMBER_START
        || !(header.isEmpty() || header.equals(List.of("@", "Override")))
        || !(site.file().trees().getElement(site.body()) instanceof TypeElement owner)) {
      return List.of();
    }
    return site.finder().listMembers(owner.asType(), site.matcher()).stream()
        .filter(member -> member.isExecutable() && member.element().getEnclosingElement() != owner)
        .filter(method -> !Symbols.isStatic(method.element()))
        .filter(method -> !method.element().getModifiers().contains(Modifier.FINAL))
        .map(method -> factory.createOverride(method, header.isEmpty()))
        .toList();
  }
}
