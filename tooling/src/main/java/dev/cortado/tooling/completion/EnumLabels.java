package dev.cortado.tooling.completion;

import com.sun.source.tree.CaseTree;
import com.sun.source.tree.ExpressionTree;
import com.sun.source.tree.SwitchExpressionTree;
import com.sun.source.tree.SwitchTree;
import dev.cortado.tooling.syntax.TreePaths;
import java.util.List;
import java.util.Optional;
import java.util.Set;
import java.util.stream.Collectors;
import javax.lang.model.element.ElementKind;
import javax.lang.model.type.DeclaredType;

/** Offers the constants that a switch over an enum does not handle yet. */
record EnumLabels(CompletionSite site, CandidateFactory factory) {
  /** Returns empty if the selector is not an enum. */
  Optional<List<Candidate>> listCandidates() {
    if (site.body().getLeaf() instanceof SwitchTree statement) {
      return listMissingLabels(statement.getExpression(), statement.getCases());
    }
    if (site.body().getLeaf() instanceof SwitchExpressionTree expression) {
      return listMissingLabels(expression.getExpression(), expression.getCases());
    }
    return Optional.empty();
  }

  private Optional<List<Candidate>> listMissingLabels(
      ExpressionTree selector, List<? extends CaseTree> cases) {
    if (!(site.getType(selector) instanceof DeclaredType type)
        || type.asElement().getKind() != ElementKind.ENUM) {
      return Optional.empty();
    }
    Set<String> usedNames =
        cases.stream()
            .flatMap(caseTree -> caseTree.getExpressions().stream())
            .map(TreePaths::getName)
            .collect(Collectors.toSet());
    return Optional.of(
        site.finder().listMembers(type, site.matcher()).stream()
            .filter(member -> member.element().getKind() == ElementKind.ENUM_CONSTANT)
            .filter(constant -> !usedNames.contains(constant.getName()))
            .map(constant -> factory.createMember(constant, Origin.EXPECTED_CONSTANT))
            .toList());
  }
}
