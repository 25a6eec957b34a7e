package dev.cortado.tooling.javac;

import java.util.List;
import java.util.Map;

/**
 * The result of compiling one source file, with hashes of everything that the result depends on.
 *
 * @param configurationHash covers the language level, the libraries and the module descriptors
 * @param dependencyHash covers what the dependencies referred to
 * @param outputs file contents by path relative to the output directory, or null if there are none
 * @param isGenerated false if errors prevented code generation. The outputs are then those of an
 *     earlier version with the same API: other files can compile against them, but they never run.
 */
public record CompiledSource(
    long configurationHash,
    long contentHash,
    SourceApi api,
    List<Dependency> dependencies,
    long dependencyHash,
    List<SourceDiagnostic> diagnostics,
    CleanMethods cleanMethods,
    List<String> mainClasses,
    Map<String, byte[]> outputs,
    boolean isGenerated) {
  public boolean hasErrors() {
    return diagnostics.stream().anyMatch(SourceDiagnostic::isError);
  }

  public boolean hasOutputs() {
    return outputs != null;
  }
}
