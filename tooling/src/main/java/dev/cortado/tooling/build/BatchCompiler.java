package dev.cortado.tooling.build;

import dev.cortado.tooling.build.BatchAnalysis.Summary;
import dev.cortado.tooling.diagnostics.DiagnosticsPublisher;
import dev.cortado.tooling.diagnostics.LanguageLevelProbe;
import dev.cortado.tooling.javac.Compilation;
import dev.cortado.tooling.javac.CompileRequest;
import dev.cortado.tooling.javac.CompiledSource;
import dev.cortado.tooling.javac.CompiledSourceStore;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.javac.JavacRunner;
import dev.cortado.tooling.javac.ProjectSources;
import dev.cortado.tooling.javac.SourceDiagnostic;
import dev.cortado.tooling.javac.SourceFile;
import dev.cortado.tooling.javac.SourceSet;
import java.nio.file.Path;
import java.time.Duration;
import java.util.ArrayList;
import java.util.LinkedHashMap;
import java.util.List;
import java.util.Map;
import java.util.Optional;

/** Compiles one batch, publishes its diagnostics as soon as they exist, and stores its results. */
final class BatchCompiler {
  private final CompiledSourceStore store;
  private final JavacRunner runner;
  private final JavacRunner probeRunner;
  private final ProjectApi projectApi;
  private final DiagnosticsPublisher publisher;
  private final FailureRecorder failureRecorder;

  BatchCompiler(CompilerService compiler, ProjectApi projectApi, DiagnosticsPublisher publisher) {
    store = compiler.getCompiledSources();
    runner = compiler.getBackgroundRunner();
    probeRunner = runner.forkRunner();
    this.projectApi = projectApi;
    this.publisher = publisher;
    failureRecorder = new FailureRecorder(store, runner, projectApi);
  }

  /**
   * Returns false, and compiles nothing, if a file has changed on disk since {@code pass} began.
   */
  boolean compileBatch(CompilePass pass, List<SourceFile> batch) {
    Map<Path, String> texts = new LinkedHashMap<>();
    for (SourceFile file : batch) {
      String text = file.readText();
      if (!file.hasText(text)) {
        return false;
      }
      texts.put(file.path(), text);
    }
    SourceSet sourceSet = batch.get(0).sourceSet();
    boolean isModule = pass.getSources().findModuleDescriptor(sourceSet).isPresent();
    CompileRequest request =
        new CompileRequest(pass.getSources(), sourceSet, texts, pass.listCyclicPaths(), isModule);
    try {
      if (!runBatch(request, batch, isSingleEdit(pass, batch))) {
        runBatch(request, batch, false);
      }
      return true;
    } catch (OutOfMemoryError error) {
      throw error;
    } catch (RuntimeException | Error failure) {
      // javac reports its own defects and a processor's exceptions as subclasses of Error.
      return isolateFailure(pass, request, batch, failure);
    }
  }

  /** Returns whether the user waits for one file's diagnostics, and not for its classes. */
  private boolean isSingleEdit(CompilePass pass, List<SourceFile> batch) {
    return !pass.isBuild()
        && batch.size() == 1
        && store.findCurrent(pass.getSources(), batch.get(0)).isEmpty();
  }

  /** Returns false, and stores no result, if pruning may have hidden an error. */
  private boolean runBatch(CompileRequest request, List<SourceFile> batch, boolean canPrune) {
    long startNanos = System.nanoTime();
    return runner.runCompilation(
        request,
        compilation -> {
          BatchAnalysis analysis =
              new BatchAnalysis(store, projectApi, request.sources(), batch, compilation);
          if (canPrune) {
            analysis.pruneCleanMethods();
          }
          Map<Path, List<SourceDiagnostic>> diagnostics = analysis.analyzeFiles();
          LanguageLevelProbe.addRequiredLevels(probeRunner, request, diagnostics);
          Duration duration = Duration.ofNanos(System.nanoTime() - startNanos);
          publisher.logAnalysis(batch.size(), compilation.getPrunedBodyCount(), duration);
          if (analysis.mayLackFlowErrors()) {
            return false;
          }
          batch.forEach(file -> publisher.publishDiagnostics(file, diagnostics.get(file.path())));
          Map<Path, Summary> summaries = analysis.summarizeFiles();
          if (analysis.hasPrunedStaleMethods()) {
            return false;
          }
          generateBatch(request, batch, compilation, diagnostics, summaries);
          return true;
        });
  }

  private void generateBatch(
      CompileRequest request,
      List<SourceFile> batch,
      Compilation compilation,
      Map<Path, List<SourceDiagnostic>> diagnosticsByPath,
      Map<Path, Summary> summaries) {
    ProjectSources sources = request.sources();
    Optional<Map<Path, Map<String, byte[]>>> outputs = compilation.generateClasses();
    outputs.ifPresent(files -> ProcessorOutputs.storeOutput(store, request, files));
    NameTable names = projectApi.createNameTable(sources, request.sourceSet());
    long configurationHash = sources.getConfigurationHash(request.sourceSet());
    for (SourceFile file : batch) {
      Path path = file.path();
      Summary summary = summaries.get(path);
      List<SourceDiagnostic> diagnostics = new ArrayList<>(diagnosticsByPath.get(path));
      diagnostics.addAll(compilation.listGenerationErrors(path));
      Optional<Map<String, byte[]>> earlierOutputs =
          store
              .findLatest(path)
              .filter(
                  result ->
                      result.configurationHash() == configurationHash
                          && result.api().equals(summary.api()))
              .map(CompiledSource::outputs);
      store.putResult(
          path,
          new CompiledSource(
              configurationHash,
              file.contentHash(),
              summary.api(),
              summary.dependencies(),
              names.hashDependencies(summary.dependencies()),
              diagnostics,
              summary.cleanMethods(),
              summary.mainClasses(),
              outputs
                  .map(files -> files.getOrDefault(path, Map.of()))
                  .or(() -> earlierOutputs)
                  .orElse(null),
              outputs.isPresent()));
    }
  }

  /** Bisects {@code batch}, so that only the file that makes javac fail gets the error. */
  private boolean isolateFailure(
      CompilePass pass, CompileRequest request, List<SourceFile> batch, Throwable failure) {
    SourceSet sourceSet = request.sourceSet();
    if (batch.size() > 1 && sourceSet.getProcessorPath().isEmpty()) {
      int middleIndex = batch.size() / 2;
      return compileBatch(pass, batch.subList(0, middleIndex))
          && compileBatch(pass, batch.subList(middleIndex, batch.size()));
    }
    failureRecorder.recordFailure(request, batch, failure);
    return true;
  }
}
