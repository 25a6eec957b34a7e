package dev.cortado.tooling.javac;

import java.util.List;
import java.util.Map;

/**
 * The result of compiling one source file, with hashes of everything that the result depends on.
 *
 * @param configurationHash covers the language level, the libraries and the module descriptors
 * @param apiHash covers the declarations that other files can observe
 * @param dependencies the simple and qualified names of the types and packages that the file uses
 * @param dependencyHash covers what those names referred to
 * @param outputs file contents by path relative to the output directory, or null if there are none
 * @param isGenerated false if errors prevented code generation. The outputs are then those of an
 *     earlier version with the same API: other files can compile against them, but they never run.
 */
public record CompiledSource(
    long configurationHash,
    long contentHash,
    long apiHash,
    List<String> dependencies,
    long dependencyHash,
    List<SourceDiagnostic> diagnostics,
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
