package dev.cortado.tooling.build;

import com.sun.source.tree.MethodTree;
import dev.cortado.tooling.javac.CleanMethods;
import dev.cortado.tooling.javac.Compilation;
import dev.cortado.tooling.javac.Dependency;
import dev.cortado.tooling.javac.Hashes;
import dev.cortado.tooling.javac.ParsedFile;
import dev.cortado.tooling.javac.ProjectSources;
import dev.cortado.tooling.javac.SourceApi;
import dev.cortado.tooling.javac.SourceFile;
import java.nio.file.Path;
import java.util.List;
import java.util.function.Predicate;
import java.util.stream.Stream;

/** Lets the analysis of an edit to a long file skip the methods that the edit cannot affect. */
final class MethodPruner {
  /**
   * The last complete analysis of a long open file.
   *
   * @param contextHash covers the configuration and what {@code dependencies} referred to
   */
  private record Baseline(
      Path path,
      SourceApi api,
      List<Dependency> dependencies,
      long contextHash,
      CleanMethods cleanMethods,
      boolean hasAnalyzedFlow) {}

  /** In a shorter file, attribution costs no more than the rest of a compilation. */
  private static final int MIN_FILE_LENGTH = 20_000;

  private final ProjectApi projectApi;
  private Baseline baseline;

  MethodPruner(ProjectApi projectApi) {
    this.projectApi = projectApi;
  }

  /** Makes the analysis of {@code file} the baseline, if it covered all of a long open file. */
  void recordAnalysis(
      ProjectSources sources,
      SourceFile file,
      Compilation compilation,
      List<Dependency> dependencies) {
    Path path = file.path();
    if (isEligible(file, compilation) && !compilation.isPruned()) {
      baseline =
          new Baseline(
              path,
              compilation.computeApi(path),
              dependencies,
              hashContext(sources, file, dependencies),
              new CleanMethods(compilation.getAnalyzedFile(path)),
              compilation.hasAnalyzedFlow(path));
    }
  }

  /** Prunes nothing if a declaration that {@code file} can see differs from the baseline's. */
  void pruneCleanMethods(ProjectSources sources, SourceFile file, Compilation compilation) {
    if (baseline == null || !baseline.path.equals(file.path()) || !isEligible(file, compilation)) {
      return;
    }
    ParsedFile parsed = compilation.getParsedFile(file.path());
    SourceApi api = compilation.computeApi(file.path());
    // A file is among its own dependencies.
    projectApi.putApi(file, api);
    if (baseline.api.equals(api)
        && baseline.cleanMethods.matchesImports(parsed)
        && baseline.contextHash == hashContext(sources, file, baseline.dependencies)) {
      Predicate<MethodTree> isClean = baseline.cleanMethods.createMatcher(parsed);
      compilation.pruneBodies((target, method) -> !isClean.test(method));
    }
  }

  /**
   * Returns true, and discards the baseline, if {@code compilation} reached flow analysis and the
   * baseline did not: the pruned methods may have flow errors that neither found.
   */
  boolean discardIncompleteBaseline(Compilation compilation) {
    boolean isIncomplete =
        compilation.isPruned()
            && compilation.hasAnalyzedFlow(baseline.path)
            && !baseline.hasAnalyzedFlow;
    if (isIncomplete) {
      baseline = null;
    }
    return isIncomplete;
  }

  /** Returns the dependencies of {@code path}, including those of its pruned methods. */
  List<Dependency> collectDependencies(Compilation compilation, Path path) {
    List<Dependency> dependencies = compilation.collectDependencies(path);
    return compilation.isPruned()
        ? Stream.concat(dependencies.stream(), baseline.dependencies.stream()).distinct().toList()
        : dependencies;
  }

  /** An annotation processor can read or rewrite any method. */
  private static boolean isEligible(SourceFile file, Compilation compilation) {
    return file.isOpen()
        && file.length() >= MIN_FILE_LENGTH
        && file.sourceSet().getProcessorPath().isEmpty()
        && !compilation.hasSyntaxErrors(file.path());
  }

  private long hashContext(ProjectSources sources, SourceFile file, List<Dependency> dependencies) {
    return Hashes.combineHashes(
        sources.getConfigurationHash(file.sourceSet()),
        projectApi.createNameTable(sources, file.sourceSet()).hashDependencies(dependencies));
  }
}
