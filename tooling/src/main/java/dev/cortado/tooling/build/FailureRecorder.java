package dev.cortado.tooling.build;

import dev.cortado.tooling.diagnostics.SourceChecks;
import dev.cortado.tooling.javac.CleanMethods;
import dev.cortado.tooling.javac.CompileRequest;
import dev.cortado.tooling.javac.CompiledSource;
import dev.cortado.tooling.javac.CompiledSourceStore;
import dev.cortado.tooling.javac.JavacRunner;
import dev.cortado.tooling.javac.SourceApi;
import dev.cortado.tooling.javac.SourceDiagnostic;
import dev.cortado.tooling.javac.SourceFile;
import java.util.List;
import java.util.Map;

/** Stores the results for files on which javac or an annotation processor threw an exception. */
record FailureRecorder(CompiledSourceStore store, JavacRunner runner, ProjectApi projectApi) {
  void recordFailure(CompileRequest request, List<SourceFile> files, Throwable failure) {
    failure.printStackTrace();
    long configurationHash = request.sources().getConfigurationHash(request.sourceSet());
    for (SourceFile file : files) {
      // Most of javac's failures follow from a syntax error, which is the more useful report.
      List<SourceDiagnostic> errors = listSyntaxErrors(request, file);
      if (errors.isEmpty()) {
        errors = List.of(SourceChecks.createFailureError(failure));
      }
      SourceApi api = projectApi.getApi(request.sources(), file);
      store.putResult(
          file.path(),
          new CompiledSource(
              configurationHash,
              file.contentHash(),
              api,
              List.of(),
              0,
              errors,
              CleanMethods.NONE,
              List.of(),
              null,
              false));
    }
  }

  private List<SourceDiagnostic> listSyntaxErrors(CompileRequest request, SourceFile file) {
    CompileRequest parseRequest =
        new CompileRequest(
            request.sources(),
            request.sourceSet(),
            Map.of(file.path(), request.texts().get(file.path())));
    try {
      return runner.runCompilation(parseRequest, parsed -> parsed.listErrors(file.path()));
    } catch (RuntimeException | StackOverflowError parserFailure) {
      return List.of();
    }
  }
}
