package dev.cortado.tooling.workspace;

import dev.cortado.tooling.rpc.ToolingException;
import java.nio.file.Path;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import java.util.Set;
import java.util.concurrent.CopyOnWriteArrayList;
import java.util.function.Consumer;

/** The state that features share: the project's root, model, buffers and file events. */
public final class Workspace implements AutoCloseable {
  private final OpenDocuments documents = new OpenDocuments();
  private final List<Runnable> openListeners = new CopyOnWriteArrayList<>();
  private final List<Runnable> closeListeners = new CopyOnWriteArrayList<>();
  private final List<Consumer<ProjectModel>> modelListeners = new CopyOnWriteArrayList<>();
  private final List<Consumer<Set<Path>>> fileListeners = new CopyOnWriteArrayList<>();
  private volatile Path root;
  private volatile Path cacheDirectory;
  private volatile ProjectModel model;

  public Path getRoot() {
    if (root == null) {
      throw new ToolingException("NO_PROJECT_OPEN", "The server was initialized with rootUri null");
    }
    return root;
  }

  /** Returns the directory for this project's indexes and build state. It may not exist yet. */
  public Path getCacheDirectory() {
    return cacheDirectory;
  }

  /** Returns the absolute form of {@code relativePath}, which must lie inside the project. */
  public Path resolvePath(String relativePath) {
    Path path = getRoot().resolve(relativePath).normalize();
    if (!path.startsWith(root)) {
      throw new ToolingException(
          "PATH_OUTSIDE_PROJECT",
          "relativePath " + relativePath + " is outside the project root",
          Map.of("path", relativePath));
    }
    return path;
  }

  public String relativizePath(Path path) {
    return getRoot().relativize(path).toString();
  }

  public OpenDocuments getDocuments() {
    return documents;
  }

  /** Returns the model, or empty until the client has configured the project. */
  public Optional<ProjectModel> findModel() {
    return Optional.ofNullable(model);
  }

  /** Calls {@code listener} on the reader thread once a project root is known. */
  public void onOpen(Runnable listener) {
    openListeners.add(listener);
  }

  /** Calls {@code listener} before the server exits. */
  public void onClose(Runnable listener) {
    closeListeners.add(listener);
  }

  /** Calls {@code listener} on the reader thread with each model that differs from the last. */
  public void onModelChange(Consumer<ProjectModel> listener) {
    modelListeners.add(listener);
  }

  /** Calls {@code listener} with the absolute paths that were created, changed or deleted. */
  public void onFilesChange(Consumer<Set<Path>> listener) {
    fileListeners.add(listener);
  }

  public void publishFileChanges(Set<Path> paths) {
    fileListeners.forEach(listener -> listener.accept(paths));
  }

  @Override
  public void close() {
    closeListeners.forEach(Runnable::run);
  }

  void openProject(Path root, Path cacheDirectory) {
    this.root = root;
    this.cacheDirectory = cacheDirectory;
    openListeners.forEach(Runnable::run);
  }

  void setModel(ProjectModel model) {
    // The first call of a record's equals generates code, which would delay start-up.
    if (this.model == null || !model.equals(this.model)) {
      this.model = model;
      modelListeners.forEach(listener -> listener.accept(model));
    }
  }
}
