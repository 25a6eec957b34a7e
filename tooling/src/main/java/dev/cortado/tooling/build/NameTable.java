package dev.cortado.tooling.build;

import dev.cortado.tooling.javac.CompiledSource;
import dev.cortado.tooling.javac.Dependency;
import dev.cortado.tooling.javac.Hashes;
import dev.cortado.tooling.javac.SourceApi;
import dev.cortado.tooling.javac.SourceHeader;
import java.util.HashMap;
import java.util.HashSet;
import java.util.List;
import java.util.Map;
import java.util.Set;

/**
 * What the project's names mean in one source set. A result stores the hash of its dependencies,
 * and is stale once that hash differs, whatever happened in between.
 */
final class NameTable {
  private final Map<String, SourceApi> apisByQualifiedName = new HashMap<>();
  private final Set<String> packageNames = new HashSet<>();

  /** Covers which types and packages have each simple name. */
  private final Map<String, Long> hashesBySimpleName = new HashMap<>();

  void addFile(SourceHeader header, SourceApi api) {
    for (SourceHeader.TopLevelType type : header.types()) {
      apisByQualifiedName.putIfAbsent(type.qualifiedName(), api);
      addSimpleName(
          type.simpleName(),
          Hashes.combineHashes(type.qualifiedName().hashCode(), Boolean.hashCode(type.isPublic())));
    }
    String packageName = header.packageName();
    if (!header.types().isEmpty() && packageNames.add(packageName)) {
      addSimpleName(
          packageName.substring(packageName.lastIndexOf('.') + 1), packageName.hashCode());
    }
  }

  void addProcessorOutput(CompiledSource output) {
    for (String path : output.outputs().keySet()) {
      addSimpleName(
          path.substring(path.lastIndexOf('/') + 1).replace(".class", ""),
          output.api().getTotalHash());
    }
  }

  long hashDependencies(List<Dependency> dependencies) {
    long hash = 0;
    for (Dependency dependency : dependencies) {
      SourceApi api = apisByQualifiedName.getOrDefault(dependency.name(), SourceApi.UNKNOWN);
      hash = Hashes.combineHashes(hash, api.getHash(dependency.member()));
      hash = Hashes.combineHashes(hash, hashesBySimpleName.getOrDefault(dependency.name(), 0L));
    }
    return hash;
  }

  private void addSimpleName(String name, long hash) {
    hashesBySimpleName.merge(name, hash, Long::sum);
  }
}
