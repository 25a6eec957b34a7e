package dev.cortado.tooling.workspace;

import java.nio.file.Path;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import java.util.concurrent.ConcurrentHashMap;
import java.util.concurrent.CopyOnWriteArrayList;
import java.util.function.Consumer;

/** The editor's buffers, which take precedence over the files on disk. Thread-safe. */
public final class OpenDocuments {
  private final Map<Path, OpenDocument> documentsByPath = new ConcurrentHashMap<>();
  private final List<Consumer<Path>> changeListeners = new CopyOnWriteArrayList<>();

  public Optional<OpenDocument> findDocument(Path path) {
    return Optional.ofNullable(documentsByPath.get(path));
  }

  public List<OpenDocument> listDocuments() {
    return List.copyOf(documentsByPath.values());
  }

  /** Calls {@code listener} on the reader thread after a document opens, changes or closes. */
  public void onChange(Consumer<Path> listener) {
    changeListeners.add(listener);
  }

  void putDocument(OpenDocument document) {
    documentsByPath.put(document.path(), document);
    changeListeners.forEach(listener -> listener.accept(document.path()));
  }

  void removeDocument(Path path) {
    documentsByPath.remove(path);
    changeListeners.forEach(listener -> listener.accept(path));
  }
}
