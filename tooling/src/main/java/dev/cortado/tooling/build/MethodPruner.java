package dev.cortado.tooling.build;

import com.sun.source.tree.MethodTree;
import dev.cortado.tooling.javac.CleanMethods;
import dev.cortado.tooling.javac.Compilation;
import dev.cortado.tooling.javac.CompiledSource;
import dev.cortado.tooling.javac.Dependency;
import dev.cortado.tooling.javac.Hashes;
import dev.cortado.tooling.javac.MethodHasher;
import dev.cortado.tooling.javac.ProjectSources;
import dev.cortado.tooling.javac.SourceFile;
import java.util.HashSet;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import java.util.Set;
import java.util.stream.Collectors;
import java.util.stream.Stream;

/** Lets one compilation of a long file skip the methods that an earlier one found to be clean. */
final class MethodPruner {
  /** In a shorter file, attribution costs no more than the rest of a compilation. */
  private static final int MIN_FILE_LENGTH = 20_000;

  private final ProjectApi projectApi;
  private final ProjectSources sources;
  private final SourceFile file;
  private final Compilation compilation;
  private final Optional<CompiledSource> earlierResult;
  private final CleanMethods earlierMethods;
  private final Map<MethodTree, Long> methodHashes;
  private final Set<Long> prunedHashes = new HashSet<>();

  /** {@code compilation} must not have analyzed {@code file} yet. */
  MethodPruner(
      ProjectApi projectApi,
      ProjectSources sources,
      SourceFile file,
      Compilation compilation,
      Optional<CompiledSource> latestResult) {
    this.projectApi = projectApi;
    this.sources = sources;
    this.file = file;
    this.compilation = compilation;
    earlierResult = latestResult.filter(this::hasValidCleanMethods);
    earlierMethods = earlierResult.map(CompiledSource::cleanMethods).orElse(CleanMethods.NONE);
    methodHashes = hashMethods();
  }

  void pruneCleanMethods() {
    methodHashes.values().stream()
        .filter(earlierMethods.attributed()::contains)
        .forEach(prunedHashes::add);
    compilation.pruneBodies((target, method) -> !prunedHashes.contains(methodHashes.get(method)));
  }

  /** Returns whether flow analysis ran, and skipped a method that it has never analyzed. */
  boolean mayLackFlowErrors() {
    return compilation.hasAnalyzedFlow(file.path())
        && !earlierMethods.flowAnalyzed().containsAll(prunedHashes);
  }

  /** An edit can change the API of a file that javac read from source, such as its constants. */
  boolean hasPrunedStaleMethods() {
    return !prunedHashes.isEmpty() && revalidateEarlierMethods().attributed().isEmpty();
  }

  /** Returns the file's dependencies, including those of the bodies that were not attributed. */
  List<Dependency> collectDependencies() {
    List<Dependency> dependencies = compilation.collectDependencies(file.path());
    if (prunedHashes.isEmpty() && !compilation.hasSyntaxErrors(file.path())) {
      return dependencies;
    }
    List<Dependency> earlier = earlierResult.map(CompiledSource::dependencies).orElse(List.of());
    return Stream.concat(dependencies.stream(), earlier.stream()).distinct().toList();
  }

  /** A syntax error prevents attribution, so the earlier findings then stand. */
  CleanMethods collectCleanMethods(List<Dependency> dependencies) {
    CleanMethods validMethods = revalidateEarlierMethods();
    Set<Long> attributed =
        compilation.hasSyntaxErrors(file.path())
            ? validMethods.attributed()
            : methodHashes.keySet().stream()
                .filter(method -> compilation.isClean(file.path(), method))
                .map(methodHashes::get)
                .collect(Collectors.toSet());
    if (attributed.isEmpty()) {
      return CleanMethods.NONE;
    }
    Set<Long> flowAnalyzed = new HashSet<>(attributed);
    if (!compilation.hasAnalyzedFlow(file.path())) {
      flowAnalyzed.retainAll(validMethods.flowAnalyzed());
    }
    return new CleanMethods(hashExternalInputs(dependencies), attributed, flowAnalyzed);
  }

  private CleanMethods revalidateEarlierMethods() {
    boolean isValid = earlierResult.filter(this::hasValidCleanMethods).isPresent();
    return isValid ? earlierMethods : CleanMethods.NONE;
  }

  private boolean hasValidCleanMethods(CompiledSource result) {
    return !result.cleanMethods().attributed().isEmpty()
        && result.cleanMethods().externalHash() == hashExternalInputs(result.dependencies());
  }

  private Map<MethodTree, Long> hashMethods() {
    // An annotation processor can read or rewrite any method.
    if (file.length() < MIN_FILE_LENGTH
        || !file.sourceSet().getProcessorPath().isEmpty()
        || compilation.hasSyntaxErrors(file.path())) {
      return Map.of();
    }
    return MethodHasher.hashMethods(
        compilation.getParsedFile(file.path()), compilation.computeApi(file.path()));
  }

  private long hashExternalInputs(List<Dependency> dependencies) {
    return Hashes.combineHashes(
        sources.getConfigurationHash(file.sourceSet()),
        projectApi.createExternalNameTable(sources, file).hashDependencies(dependencies));
  }
}
