package dev.cortado.tooling.search;

import dev.cortado.tooling.workspace.Workspace;
import java.util.Map;
import java.util.Optional;
import java.util.concurrent.ConcurrentHashMap;

/** Values derived from saved files, each valid while its file's hash is unchanged. Thread-safe. */
final class ContentCache<V> {
  private record Entry<V>(String hash, V value) {}

  private final Map<String, Entry<V>> entriesByPath = new ConcurrentHashMap<>();

  ContentCache(Workspace workspace) {
    workspace.onFilesChange(
        paths -> paths.forEach(path -> entriesByPath.remove(workspace.relativizePath(path))));
  }

  /** Returns empty for a file that has a buffer, because a buffer has no hash. */
  Optional<V> findValue(SearchableFile file) {
    Entry<V> entry = entriesByPath.get(file.getPath());
    boolean isValid =
        entry != null && file.bufferText() == null && entry.hash().equals(file.node().hash());
    return isValid ? Optional.of(entry.value()) : Optional.empty();
  }

  void putValue(SearchableFile file, V value) {
    if (file.bufferText() == null) {
      entriesByPath.put(file.getPath(), new Entry<>(file.node().hash(), value));
    }
  }
}
