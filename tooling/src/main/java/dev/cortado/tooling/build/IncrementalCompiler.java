package dev.cortado.tooling.build;

import dev.cortado.tooling.diagnostics.DiagnosticsPublisher;
import dev.cortado.tooling.diagnostics.SourceChecks;
import dev.cortado.tooling.javac.CompiledSource;
import dev.cortado.tooling.javac.CompiledSourceStore;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.javac.ProjectSources;
import dev.cortado.tooling.javac.SourceFile;
import dev.cortado.tooling.javac.SourceSet;
import dev.cortado.tooling.rpc.RequestContext;
import java.nio.file.Path;
import java.util.HashSet;
import java.util.List;
import java.util.Set;

/**
 * Keeps a result for every source file. Live diagnostics and builds share these results, so a build
 * compiles only what the background has not. It runs on the background executor.
 */
final class IncrementalCompiler {
  private final CompilerService compiler;
  private final CompiledSourceStore store;
  private final DiagnosticsPublisher publisher;
  private final BatchSelector batchSelector;
  private final BatchCompiler batchCompiler;

  /** The test files whose errors failed the last build. They stay in Problems although closed. */
  private final Set<Path> failedTestPaths = new HashSet<>();

  private CompilePass backgroundPass;
  private Set<Path> retainedPaths = Set.of();

  IncrementalCompiler(CompilerService compiler, DiagnosticsPublisher publisher) {
    this.compiler = compiler;
    this.publisher = publisher;
    store = compiler.getCompiledSources();
    ProjectApi projectApi = new ProjectApi(store);
    batchSelector = new BatchSelector(store, projectApi);
    batchCompiler = new BatchCompiler(compiler, projectApi, publisher);
  }

  /** Compiles the most urgent batch, and returns false if every file was up to date. */
  boolean compileNextBatch() {
    ProjectSources sources = compiler.getSources();
    if (backgroundPass == null || backgroundPass.getSources() != sources) {
      backgroundPass = new CompilePass(sources, this::isLiveTestFile, false);
    }
    List<SourceFile> batch = batchSelector.selectBatch(backgroundPass);
    if (batch.isEmpty()) {
      removeDeletedResults(sources);
    } else {
      compileBatch(backgroundPass, batch);
    }
    publishResults(sources);
    return !batch.isEmpty();
  }

  /** Brings the main sources up to date, and returns the pass that found them so. */
  CompilePass compileAll(boolean includesTests, RequestContext request) {
    CompilePass pass;
    do {
      pass = new CompilePass(compiler.scanSources(), file -> includesTests, true);
      discardInexactProcessorOutputs(pass);
    } while (!compileBatches(pass, request)
        || (listFailedFiles(pass).isEmpty() && discardInexactProcessorOutputs(pass)));
    failedTestPaths.clear();
    listFailedFiles(pass).forEach(file -> failedTestPaths.add(file.path()));
    backgroundPass = null;
    publishResults(pass.getSources());
    return pass;
  }

  List<SourceFile> listFailedFiles(CompilePass pass) {
    return pass.getSources().listFiles().stream()
        .filter(pass::includesFile)
        .filter(
            file ->
                store
                    .findCurrent(pass.getSources(), file)
                    .filter(CompiledSource::hasErrors)
                    .isPresent())
        .toList();
  }

  /** Returns false if a file changed on disk meanwhile. */
  private boolean compileBatches(CompilePass pass, RequestContext request) {
    List<SourceFile> batch = batchSelector.selectBatch(pass);
    while (!batch.isEmpty()) {
      request.throwIfCancelled();
      long remainingCount = Math.max(batch.size(), batchSelector.countChangedFiles(pass));
      request.reportProgress(
          "compile", pass.getCompiledFileCount(), pass.getCompiledFileCount() + remainingCount);
      if (!compileBatch(pass, batch)) {
        return false;
      }
      batch = batchSelector.selectBatch(pass);
    }
    return true;
  }

  private boolean compileBatch(CompilePass pass, List<SourceFile> batch) {
    batch.forEach(pass::countCompilation);
    boolean isCompiled = batchCompiler.compileBatch(pass, batch);
    if (!isCompiled) {
      compiler.invalidateSources(batch);
    }
    return isCompiled;
  }

  private boolean discardInexactProcessorOutputs(CompilePass pass) {
    boolean hasDiscarded = false;
    for (SourceSet sourceSet : pass.getSources().getLayout().getSourceSets()) {
      if (!pass.listFiles(sourceSet).isEmpty()) {
        hasDiscarded |= ProcessorOutputs.discardInexactOutput(store, pass.getSources(), sourceSet);
      }
    }
    return hasDiscarded;
  }

  private boolean isLiveTestFile(SourceFile file) {
    return file.isOpen() || failedTestPaths.contains(file.path());
  }

  private void publishResults(ProjectSources sources) {
    Set<Path> reportedPaths = new HashSet<>();
    for (SourceFile file : sources.listFiles()) {
      if (file.sourceSet().isTest() && !isLiveTestFile(file)) {
        continue;
      }
      reportedPaths.add(file.path());
      if (file.sourceSet().hasUnresolvedDependencies()) {
        publisher.publishDiagnostics(file, List.of(SourceChecks.UNRESOLVED_TEST_DEPENDENCIES));
      } else {
        store
            .findCurrent(sources, file)
            .ifPresent(result -> publisher.publishDiagnostics(file, result.diagnostics()));
      }
    }
    publisher.clearAllExcept(reportedPaths);
  }

  private void removeDeletedResults(ProjectSources sources) {
    Set<Path> paths = new HashSet<>();
    sources.listFiles().forEach(file -> paths.add(file.path()));
    sources
        .getLayout()
        .getSourceSets()
        .forEach(set -> paths.add(sources.getLayout().getOutputDirectory(set)));
    if (!paths.equals(retainedPaths)) {
      retainedPaths = paths;
      store.retainResults(paths);
    }
  }
}
