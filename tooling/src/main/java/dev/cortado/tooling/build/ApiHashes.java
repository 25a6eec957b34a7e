package dev.cortado.tooling.build;

import dev.cortado.tooling.javac.CompiledSource;
import dev.cortado.tooling.javac.CompiledSourceStore;
import dev.cortado.tooling.javac.Hashes;
import dev.cortado.tooling.javac.ProjectSources;
import dev.cortado.tooling.javac.SourceFile;
import dev.cortado.tooling.javac.SourceHeader.TopLevelType;
import dev.cortado.tooling.javac.SourceSet;
import java.nio.file.Path;
import java.util.HashMap;
import java.util.HashSet;
import java.util.List;
import java.util.Map;
import java.util.Set;

/**
 * Hashes what names mean. A result stores this hash for the names that its file uses, and is stale
 * once the hash differs, whatever happened in between.
 */
final class ApiHashes {
  /**
   * The names that one source set sees. A qualified name maps to its file's API, and a simple name
   * to the types and packages that have it.
   */
  record NameTable(Map<String, Long> hashesByName) {
    long hashNames(List<String> names) {
      long hash = 0;
      for (String name : names) {
        hash = Hashes.combineHashes(hash, hashesByName.getOrDefault(name, 0L));
      }
      return hash;
    }

    private void addName(String name, long hash) {
      hashesByName.merge(name, hash, Long::sum);
    }
  }

  private record SourceApi(long contentHash, long apiHash) {}

  private final CompiledSourceStore store;

  /** The API of each file when javac last read its source, as a target or as a dependency. */
  private final Map<Path, SourceApi> sourceApis = new HashMap<>();

  ApiHashes(CompiledSourceStore store) {
    this.store = store;
  }

  void putSourceApi(SourceFile file, long apiHash) {
    sourceApis.put(file.path(), new SourceApi(file.contentHash(), apiHash));
  }

  long getApiHash(ProjectSources sources, SourceFile file) {
    SourceApi api = sourceApis.get(file.path());
    if (api != null && api.contentHash == file.contentHash()) {
      return api.apiHash;
    }
    return store.findCurrent(sources, file).map(CompiledSource::apiHash).orElse(file.contentHash());
  }

  NameTable createNameTable(ProjectSources sources, SourceSet sourceSet) {
    NameTable table = new NameTable(new HashMap<>());
    Set<String> packageNames = new HashSet<>();
    for (SourceFile file : sources.listVisibleFiles(sourceSet)) {
      long apiHash = getApiHash(sources, file);
      for (TopLevelType type : file.header().types()) {
        table.addName(type.qualifiedName(), apiHash);
        table.addName(
            type.simpleName(),
            Hashes.combineHashes(
                type.qualifiedName().hashCode(), Boolean.hashCode(type.isPublic())));
        packageNames.add(file.header().packageName());
      }
    }
    for (String name : packageNames) {
      table.addName(name.substring(name.lastIndexOf('.') + 1), name.hashCode());
    }
    for (SourceSet visibleSet : sources.listVisibleSourceSets(sourceSet)) {
      store
          .findProcessorOutput(sources, visibleSet)
          .ifPresent(output -> addGeneratedClasses(table, output));
    }
    return table;
  }

  private static void addGeneratedClasses(NameTable table, CompiledSource processorOutput) {
    for (String path : processorOutput.outputs().keySet()) {
      String simpleName = path.substring(path.lastIndexOf('/') + 1).replace(".class", "");
      table.addName(simpleName, processorOutput.apiHash());
    }
  }
}
