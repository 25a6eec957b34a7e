package dev.cortado.tooling.javac;

import dev.cortado.tooling.workspace.Workspace;
import java.nio.file.Path;
import java.util.Map;
import java.util.Optional;
import java.util.Set;
import java.util.concurrent.ConcurrentHashMap;
import java.util.stream.Collectors;

/**
 * The latest result for each source file, in memory and in one cache file each. A result carries
 * the hashes that validate it, so a lost or outdated cache file only causes a recompilation.
 * Thread-safe.
 */
public final class CompiledSourceStore {
  private final Workspace workspace;
  private final Map<Path, Optional<CompiledSource>> resultsByPath = new ConcurrentHashMap<>();
  private final CacheDirectory cache;

  CompiledSourceStore(Workspace workspace) {
    this.workspace = workspace;
    cache = new CacheDirectory(workspace, "classes");
  }

  /** Returns the result for any version of {@code path}. */
  public Optional<CompiledSource> findLatest(Path path) {
    return resultsByPath.computeIfAbsent(path, this::readCacheFile);
  }

  /** Returns the result for the text and configuration that {@code file} has in {@code sources}. */
  public Optional<CompiledSource> findCurrent(ProjectSources sources, SourceFile file) {
    return findLatest(file.path())
        .filter(
            result ->
                result.contentHash() == file.contentHash()
                    && result.configurationHash()
                        == sources.getConfigurationHash(file.sourceSet()));
  }

  /** Returns what annotation processors generated, which is stored under the output directory. */
  public Optional<CompiledSource> findProcessorOutput(ProjectSources sources, SourceSet sourceSet) {
    return findLatest(sources.getLayout().getOutputDirectory(sourceSet))
        .filter(result -> result.configurationHash() == sources.getConfigurationHash(sourceSet));
  }

  public void putResult(Path path, CompiledSource result) {
    resultsByPath.put(path, Optional.of(result));
    cache.writeFile(
        getCacheFileName(path), output -> CompiledSourceCodec.writeSource(output, result));
  }

  public void removeResult(Path path) {
    resultsByPath.put(path, Optional.empty());
    cache.deleteFile(getCacheFileName(path));
  }

  /** Removes the results for all paths other than {@code paths}. */
  public void retainResults(Set<Path> paths) {
    cache.retainFiles(paths.stream().map(this::getCacheFileName).collect(Collectors.toSet()));
    resultsByPath.keySet().retainAll(paths);
  }

  private Optional<CompiledSource> readCacheFile(Path path) {
    return cache.readFile(getCacheFileName(path), CompiledSourceCodec::readSource);
  }

  private String getCacheFileName(Path path) {
    return Long.toHexString(Hashes.hashText(workspace.relativizePath(path)));
  }
}
