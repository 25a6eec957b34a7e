package dev.cortado.tooling.completion;

import dev.cortado.tooling.imports.CommonNames;
import java.util.ArrayList;
import java.util.Comparator;
import java.util.HashSet;
import java.util.List;
import java.util.Set;
import javax.lang.model.element.Element;
import javax.lang.model.element.ElementKind;
import javax.lang.model.element.ExecutableElement;
import javax.lang.model.element.TypeElement;
import javax.lang.model.element.VariableElement;
import javax.lang.model.type.TypeKind;
import javax.lang.model.type.TypeMirror;

/** Orders candidates by prefix match, then type compatibility, then likelihood. */
final class Ranker {
  private record Ranking(
      Candidate candidate, NameMatcher.Quality quality, boolean isCompatible, double score) {
    Ranking demote() {
      return new Ranking(
          candidate, quality, isCompatible, Math.min(score, candidate.origin().score) - 1);
    }
  }

  private static final int EXACT_NAME_SCORE = 60;
  private static final int EXACT_TYPE_SCORE = 15;
  private static final int COMMON_NAME_SCORE = 30;
  private static final int DEPRECATED_SCORE = -60;
  private static final int MISSING_VALUE_SCORE = -60;
  private static final Comparator<Ranking> ORDER =
      Comparator.comparing(Ranking::quality)
          .thenComparing(ranking -> !ranking.isCompatible())
          .thenComparingDouble(ranking -> -ranking.score())
          .thenComparingInt(ranking -> ranking.candidate().name().length())
          .thenComparing(ranking -> ranking.candidate().name())
          .thenComparingInt(ranking -> listParameters(ranking.candidate()).size())
          .thenComparingDouble(
              ranking -> -CommonNames.getTypeWeight(listParameters(ranking.candidate())));

  private final CompletionSite site;
  private final NameUsage usage;

  Ranker(CompletionSite site) {
    this.site = site;
    usage = new NameUsage(site.caret().cursor(), site.matcher().prefix());
  }

  /**
   * Returns the best {@code maxCount} candidates in order. An overload that inserts the same text
   * as a better one follows the other names, so that ten of {@code println} do not hide {@code
   * print}.
   */
  List<Candidate> selectBest(List<Candidate> candidates, int maxCount) {
    List<Ranking> rankings = new ArrayList<>();

    Set<String> insertions = new HashSet<>();
    for (Ranking ranking : candidates.stream().map(this::rankCandidate).sorted(ORDER).toList()) {
      boolean isRepeat =
          ranking.candidate().element() instanceof ExecutableElement method
              && !insertions.add(describeInsertion(method));
      rankings.add(isRepeat ? ranking.demote() : ranking);
    }
    return rankings.stream().sorted(ORDER).limit(maxCount).map(Ranking::candidate).toList();
  }

  /** Returns the part of the score that is known without loading a class. */
  double scoreName(String name, String qualifiedName, Origin origin) {
    return origin.score
        + COMMON_NAME_SCORE * CommonNames.getWeight(qualifiedName)
        + (origin.canOccurInFile() ? usage.getScore(name) : 0)
        + (name.equalsIgnoreCase(site.matcher().prefix()) ? getExactNameScore(origin) : 0);
  }

  /** On the way to {@code ArrayList}, the user types the whole name of {@code java.sql.Array}. */
  private static int getExactNameScore(Origin origin) {
    return origin.canOccurInFile() ? EXACT_NAME_SCORE : EXACT_NAME_SCORE / 6;
  }

  private Ranking rankCandidate(Candidate candidate) {
    TypeMirror type = candidate.valueType();
    Element element = candidate.element();
    double score = scoreName(candidate.name(), getQualifiedName(candidate), candidate.origin());
    if (site.expectedTypes().isExact(type)) {
      score += EXACT_TYPE_SCORE;
    }
    if (element != null && site.file().elements().isDeprecated(element)) {
      score += DEPRECATED_SCORE;
    }
    if (type != null
        && type.getKind() == TypeKind.VOID
        && !site.expectedTypes().types().isEmpty()) {
      score += MISSING_VALUE_SCORE;
    }
    NameMatcher.Quality quality = site.matcher().getQuality(candidate.name());
    return new Ranking(candidate, quality, site.expectedTypes().isCompatible(type), score);
  }

  private static String getQualifiedName(Candidate candidate) {
    Element element = candidate.element();
    if (element != null && element.getKind() == ElementKind.CONSTRUCTOR) {
      element = element.getEnclosingElement();
    }
    return element instanceof TypeElement type
        ? type.getQualifiedName().toString()
        : candidate.name();
  }

  private static String describeInsertion(ExecutableElement method) {
    boolean isConstructor = method.getKind() == ElementKind.CONSTRUCTOR;
    Object name = isConstructor ? method.getEnclosingElement() : method.getSimpleName();
    return name + (method.getParameters().isEmpty() ? "()" : "(...)");
  }

  private static List<? extends VariableElement> listParameters(Candidate candidate) {
    return candidate.element() instanceof ExecutableElement method
        ? method.getParameters()
        : List.of();
  }
}
