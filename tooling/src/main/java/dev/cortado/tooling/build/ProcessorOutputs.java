package dev.cortado.tooling.build;

import dev.cortado.tooling.javac.CleanMethods;
import dev.cortado.tooling.javac.CompileRequest;
import dev.cortado.tooling.javac.CompiledSource;
import dev.cortado.tooling.javac.CompiledSourceStore;
import dev.cortado.tooling.javac.Hashes;
import dev.cortado.tooling.javac.ProjectSources;
import dev.cortado.tooling.javac.SourceApi;
import dev.cortado.tooling.javac.SourceFile;
import dev.cortado.tooling.javac.SourceSet;
import java.nio.file.Path;
import java.util.HashMap;
import java.util.List;
import java.util.Map;

/**
 * Keeps the files that annotation processors generate. Any of them may depend on every source file,
 * so they are exact only after a compilation of the whole source set. Lombok generates no files.
 */
final class ProcessorOutputs {
  private ProcessorOutputs() {}

  static void storeOutput(
      CompiledSourceStore store, CompileRequest request, Map<Path, Map<String, byte[]>> outputs) {
    ProjectSources sources = request.sources();
    SourceSet sourceSet = request.sourceSet();
    Path key = sources.getLayout().getOutputDirectory(sourceSet);
    if (!outputs.containsKey(key)) {
      return;
    }
    Map<String, byte[]> files = new HashMap<>();
    store
        .findProcessorOutput(sources, sourceSet)
        .ifPresent(earlier -> files.putAll(earlier.outputs()));
    boolean isExact =
        files.isEmpty() && request.texts().size() == sources.listFiles(sourceSet).size();
    files.putAll(outputs.get(key));
    store.putResult(
        key,
        new CompiledSource(
            sources.getConfigurationHash(sourceSet),
            hashSources(sources, sourceSet),
            SourceApi.createUndivided(files.values().stream().mapToLong(Hashes::hashBytes).sum()),
            List.of(),
            0,
            List.of(),
            CleanMethods.NONE,
            List.of(),
            files,
            isExact));
  }

  /** Marks all of {@code sourceSet} for compilation unless its generated files are exact. */
  static boolean discardInexactOutput(
      CompiledSourceStore store, ProjectSources sources, SourceSet sourceSet) {
    boolean isInexact =
        store
            .findProcessorOutput(sources, sourceSet)
            .filter(
                output ->
                    !output.isGenerated()
                        || output.contentHash() != hashSources(sources, sourceSet))
            .isPresent();
    if (isInexact) {
      store.removeResult(sources.getLayout().getOutputDirectory(sourceSet));
      sources.listFiles(sourceSet).forEach(file -> store.removeResult(file.path()));
    }
    return isInexact;
  }

  private static long hashSources(ProjectSources sources, SourceSet sourceSet) {
    return sources.listFiles(sourceSet).stream()
        .mapToLong(SourceFile::contentHash)
        .reduce(0, Hashes::combineHashes);
  }
}
