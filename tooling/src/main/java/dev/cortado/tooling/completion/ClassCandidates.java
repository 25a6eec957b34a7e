package dev.cortado.tooling.completion;

import dev.cortado.tooling.imports.ClassIndex;
import dev.cortado.tooling.imports.ClassName;
import dev.cortado.tooling.imports.CommonNames;
import dev.cortado.tooling.imports.ImportedNames;
import dev.cortado.tooling.imports.IndexedClass;
import java.util.ArrayList;
import java.util.Comparator;
import java.util.HashSet;
import java.util.List;
import java.util.Optional;
import java.util.Set;
import java.util.TreeSet;
import java.util.function.BiFunction;
import java.util.function.Predicate;
import javax.lang.model.element.TypeElement;

/** Offers the classes and packages of the class index. It loads only the best-named classes. */
final class ClassCandidates {
  private record Match(ClassName name, Origin origin, NameMatcher.Quality quality, double score) {}

  private static final int MAX_LOADED_CLASS_COUNT = 300;
  private static final Comparator<Match> ORDER =
      Comparator.comparing(Match::quality)
          .thenComparingDouble(match -> -match.score())
          .thenComparingInt(match -> match.name().simpleName().length());

  private final CompletionSite site;
  private final TypeCandidates types;
  private final ClassIndex index;
  private final Ranker ranker;
  private final ImportedNames imports;
  private boolean isIncomplete;

  ClassCandidates(CompletionSite site, CandidateFactory factory, ClassIndex index, Ranker ranker) {
    this.site = site;
    this.index = index;
    this.ranker = ranker;
    types = new TypeCandidates(site, factory);
    imports = ImportedNames.readImports(site.file().unit());
  }

  /** Returns whether some matching classes were not considered. */
  boolean isIncomplete() {
    return isIncomplete;
  }

  List<Candidate> listAllClasses() {
    return loadClasses(this::isRelevant, types::listWithImport);
  }

  List<Candidate> listPackageClasses(String packageName) {
    return loadClasses(
        entry -> entry.name().packageName().equals(packageName), types::listForSimpleName);
  }

  /** {@code qualifier} is empty, or a package name and a dot. */
  List<Candidate> listSubpackages(String qualifier) {
    Set<String> segments = new TreeSet<>();
    Set<String> decidedPackages = new HashSet<>(Set.of(""));
    for (IndexedClass entry : index.listClasses(site.file().path())) {
      String packageName = entry.name().packageName();
      if (packageName.startsWith(qualifier) && !decidedPackages.contains(packageName)) {
        String segment = packageName.substring(qualifier.length()).split("\\.")[0];
        if (!site.matcher().test(segment) || segments.contains(segment)) {
          decidedPackages.add(packageName);
        } else if (entry.name().findClass(site.file()).isPresent()) {
          segments.add(segment);
        }
      }
    }
    return segments.stream().map(ClassCandidates::createPackage).toList();
  }

  /** Returns the class that an unresolved {@code simpleName} most likely means. */
  Optional<TypeElement> findImportCandidate(String simpleName) {
    return index.listImportableClasses(site.file(), simpleName).stream().findFirst();
  }

  private List<Candidate> loadClasses(
      Predicate<IndexedClass> filter, BiFunction<TypeElement, Origin, List<Candidate>> expander) {
    List<Match> matches =
        index.listClasses(site.file().path()).stream()
            .filter(entry -> site.matcher().test(entry.name().simpleName()))
            .filter(filter)
            .distinct()
            .map(this::createMatch)
            .sorted(ORDER)
            .toList();
    // After "new", a class with a worse name can still come first by its type.
    boolean ranksByType =
        site.role() == NameRole.CREATED_TYPE && !site.expectedTypes().types().isEmpty();
    List<Candidate> candidates = new ArrayList<>();
    int loadedCount = 0;
    while (loadedCount < Math.min(matches.size(), MAX_LOADED_CLASS_COUNT)
        && (ranksByType || candidates.size() < CompletionList.MAX_ITEM_COUNT)) {
      Match match = matches.get(loadedCount++);
      match
          .name()
          .findAccessibleClass(site.file())
          .ifPresent(type -> candidates.addAll(expander.apply(type, match.origin())));
    }
    isIncomplete |= loadedCount < matches.size();
    return candidates;
  }

  /** A prefix in lower case is probably a variable, so it matches no unfamiliar class. */
  private boolean isRelevant(IndexedClass entry) {
    String prefix = site.matcher().prefix();
    return prefix.isEmpty()
        || prefix.charAt(0) == entry.name().simpleName().charAt(0)
        || entry.source() == IndexedClass.Source.PROJECT
        || getOrigin(entry).canOccurInFile()
        || CommonNames.getWeight(entry.name().getQualifiedName()) > 0;
  }

  private Match createMatch(IndexedClass entry) {
    ClassName name = entry.name();
    Origin origin = getOrigin(entry);
    double score = ranker.scoreName(name.simpleName(), name.getQualifiedName(), origin);
    return new Match(name, origin, site.matcher().getQuality(name.simpleName()), score);
  }

  private Origin getOrigin(IndexedClass entry) {
    String packageName = entry.name().packageName();
    if (imports.hasSingleImport(entry.name())) {
      return site.role() == NameRole.IMPORT ? Origin.DISCOURAGED : Origin.NAMED_CLASS;
    }
    if (packageName.equals(imports.packageName())) {
      return Origin.PACKAGE_CLASS;
    }
    if (imports.onDemandImports().contains(packageName)) {
      return Origin.ON_DEMAND_CLASS;
    }
    return switch (entry.source()) {
      case PROJECT -> Origin.PROJECT_CLASS;
      case LIBRARY -> Origin.LIBRARY_CLASS;
      case CORE_JDK -> Origin.CORE_JDK_CLASS;
      case OTHER_JDK -> Origin.OTHER_JDK_CLASS;
    };
  }

  private static Candidate createPackage(String name) {
    return Candidate.createText(
        name, Origin.PACKAGE, new Candidate.Presentation(ItemKind.PACKAGE, "", "", name));
  }
}
