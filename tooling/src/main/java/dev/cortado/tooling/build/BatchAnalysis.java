package dev.cortado.tooling.build;

import dev.cortado.tooling.diagnostics.SourceChecks;
import dev.cortado.tooling.javac.CleanMethods;
import dev.cortado.tooling.javac.Compilation;
import dev.cortado.tooling.javac.CompiledSourceStore;
import dev.cortado.tooling.javac.Dependency;
import dev.cortado.tooling.javac.ParsedFile;
import dev.cortado.tooling.javac.ProjectSources;
import dev.cortado.tooling.javac.SourceApi;
import dev.cortado.tooling.javac.SourceDiagnostic;
import dev.cortado.tooling.javac.SourceFile;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.HashMap;
import java.util.List;
import java.util.Map;

/** The phases of one batch's compilation that precede code generation. */
final class BatchAnalysis {
  /** What is read from a file's tree before code generation rewrites it. */
  record Summary(
      SourceApi api,
      List<Dependency> dependencies,
      CleanMethods cleanMethods,
      List<String> mainClasses) {}

  /** {@code sourceChecks} come from the complete tree, before any pruning. */
  private record Target(
      SourceFile file, List<SourceDiagnostic> sourceChecks, MethodPruner pruner) {}

  private final ProjectApi projectApi;
  private final ProjectSources sources;
  private final Compilation compilation;
  private final List<Target> targets = new ArrayList<>();

  BatchAnalysis(
      CompiledSourceStore store,
      ProjectApi projectApi,
      ProjectSources sources,
      List<SourceFile> batch,
      Compilation compilation) {
    this.projectApi = projectApi;
    this.sources = sources;
    this.compilation = compilation;
    for (SourceFile file : batch) {
      ParsedFile parsed = compilation.getParsedFile(file.path());
      targets.add(
          new Target(
              file,
              SourceChecks.checkFile(sources.getLayout(), file, parsed),
              new MethodPruner(
                  projectApi, sources, file, compilation, store.findLatest(file.path()))));
    }
  }

  void pruneCleanMethods() {
    targets.forEach(target -> target.pruner.pruneCleanMethods());
  }

  /** Returns a mutable list of diagnostics for each file. */
  Map<Path, List<SourceDiagnostic>> analyzeFiles() {
    compilation.analyzeWellFormed();
    Map<Path, List<SourceDiagnostic>> diagnosticsByPath = new HashMap<>();
    for (Target target : targets) {
      Path path = target.file.path();
      // In another encoding, javac's errors would bury the one that names the cause.
      List<SourceDiagnostic> diagnostics =
          new ArrayList<>(
              target.file.isValidUtf8() ? compilation.listDiagnostics(path) : List.of());
      diagnostics.addAll(target.sourceChecks);
      diagnosticsByPath.put(path, diagnostics);
    }
    return diagnosticsByPath;
  }

  boolean mayLackFlowErrors() {
    return targets.stream().anyMatch(target -> target.pruner.mayLackFlowErrors());
  }

  /** Call it after {@link #summarizeFiles}, which records the APIs that it compares. */
  boolean hasPrunedStaleMethods() {
    return targets.stream().anyMatch(target -> target.pruner.hasPrunedStaleMethods());
  }

  /** Also records the API of every file that javac read from source. */
  Map<Path, Summary> summarizeFiles() {
    targets.forEach(
        target -> projectApi.putApi(target.file, compilation.computeApi(target.file.path())));
    Map<Path, List<Dependency>> dependenciesByPath = new HashMap<>();
    targets.forEach(
        target -> dependenciesByPath.put(target.file.path(), target.pruner.collectDependencies()));
    // The two steps above can read further files, and the clean methods' hash covers their APIs.
    compilation
        .computeDependencyApis()
        .forEach((path, api) -> projectApi.putApi(sources.findFile(path).orElseThrow(), api));

    Map<Path, Summary> summaries = new HashMap<>();
    for (Target target : targets) {
      Path path = target.file.path();
      List<Dependency> dependencies = dependenciesByPath.get(path);
      summaries.put(
          path,
          new Summary(
              compilation.computeApi(path),
              dependencies,
              target.pruner.collectCleanMethods(dependencies),
              MainClasses.findMainClasses(compilation.getAnalyzedFile(path))));
    }
    return summaries;
  }
}
