package dev.cortado.tooling.javac;

import dev.cortado.tooling.workspace.Workspace;
import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.LinkOption;
import java.nio.file.Path;
import java.nio.file.StandardOpenOption;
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
  private interface CacheUpdate {
    void applyUpdate() throws IOException;
  }

  private final Workspace workspace;
  private final Map<Path, Optional<CompiledSource>> resultsByPath = new ConcurrentHashMap<>();
  private boolean isClosed;

  CompiledSourceStore(Workspace workspace) {
    this.workspace = workspace;
    workspace.onClose(this::closeCache);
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
    updateCache(
        () ->
            Files.write(
                getCacheFile(path),
                CompiledSourceCodec.encodeSource(result),
                StandardOpenOption.CREATE,
                StandardOpenOption.TRUNCATE_EXISTING,
                LinkOption.NOFOLLOW_LINKS));
  }

  public void removeResult(Path path) {
    resultsByPath.put(path, Optional.empty());
    updateCache(() -> Files.deleteIfExists(getCacheFile(path)));
  }

  /** Removes the results for all paths other than {@code paths}. */
  public void retainResults(Set<Path> paths) {
    Set<Path> cacheFiles = paths.stream().map(this::getCacheFile).collect(Collectors.toSet());
    updateCache(
        () -> {
          for (Path file : FileStamp.listFiles(getCacheDirectory(), directory -> true).keySet()) {
            if (!cacheFiles.contains(file)) {
              Files.delete(file);
            }
          }
        });
    resultsByPath.keySet().retainAll(paths);
  }

  private synchronized void updateCache(CacheUpdate update) {
    if (isClosed) {
      return;
    }
    try {
      OutputDirectories.createDirectories(workspace.getRoot(), getCacheDirectory());
      update.applyUpdate();
    } catch (IOException exception) {
      System.err.println("Cannot update the class cache " + getCacheDirectory() + ": " + exception);
    }
  }

  /** The client may delete the cache directory once the server is closed. */
  private synchronized void closeCache() {
    isClosed = true;
  }

  private Optional<CompiledSource> readCacheFile(Path path) {
    try {
      return Optional.of(CompiledSourceCodec.decodeSource(Files.readAllBytes(getCacheFile(path))));
    } catch (IOException missingOrCorrupt) {
      return Optional.empty();
    }
  }

  private Path getCacheDirectory() {
    return workspace.getCacheDirectory().resolve("classes");
  }

  private Path getCacheFile(Path path) {
    long pathHash = Hashes.hashText(workspace.relativizePath(path));
    return getCacheDirectory().resolve(Long.toHexString(pathHash));
  }
}
