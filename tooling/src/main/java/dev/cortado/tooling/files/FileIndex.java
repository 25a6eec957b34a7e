package dev.cortado.tooling.files;

import dev.cortado.tooling.workspace.Workspace;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.Collection;
import java.util.HashSet;
import java.util.List;
import java.util.Map;
import java.util.NavigableMap;
import java.util.Set;
import java.util.TreeMap;
import java.util.function.Consumer;

/** A mirror of the project directory, which a watcher keeps current. Thread-safe. */
public final class FileIndex {
  private final NavigableMap<String, FileNode> nodesByPath = new TreeMap<>();
  private final DirectoryWatcher watcher = new DirectoryWatcher(this::refreshPaths);
  private final Workspace workspace;
  private final Consumer<FileChanges> changeListener;
  private boolean isLoaded;

  FileIndex(Workspace workspace, Consumer<FileChanges> changeListener) {
    this.workspace = workspace;
    this.changeListener = changeListener;
  }

  /** Returns every node under the project root, ordered by path. */
  public synchronized List<FileNode> listNodes() {
    ensureLoaded();
    return List.copyOf(nodesByPath.tailMap("", false).values());
  }

  /** Performs the first scan, whose result is not reported as a change. */
  synchronized void ensureLoaded() {
    if (!isLoaded) {
      nodesByPath.putAll(scanTree(workspace.getRoot(), Map.of()));
      isLoaded = true;
    }
  }

  /**
   * Compares {@code paths} with the disk and reports the differences. A file in {@code paths} is
   * always hashed; one under a directory in {@code paths} only if its size or mtime changed.
   */
  synchronized void refreshPaths(Collection<Path> paths) {
    ensureLoaded();
    FileChanges changes = new FileChanges(new ArrayList<>(), new ArrayList<>());
    // The kernel reports no deletion of a root that is a running program's working directory.
    Path root = workspace.getRoot();
    for (Path path : Files.isDirectory(root) ? paths : List.of(root)) {
      refreshSubtree(findRefreshStart(path), changes);
    }
    if (!changes.isEmpty()) {
      publishChanges(changes);
    }
  }

  void close() {
    watcher.close();
  }

  /** Returns the closest of {@code path} and its ancestors whose parent is an indexed directory. */
  private Path findRefreshStart(Path path) {
    if (path.equals(workspace.getRoot())) {
      return path;
    }
    FileNode parent = nodesByPath.get(workspace.relativizePath(path.getParent()));
    boolean isParentIndexed = parent != null && parent.kind() == FileNode.Kind.DIRECTORY;
    return isParentIndexed ? path : findRefreshStart(path.getParent());
  }

  private void refreshSubtree(Path start, FileChanges changes) {
    String startPath = workspace.relativizePath(start);
    Map<String, FileNode> descendants = getDescendants(startPath);
    Map<String, FileNode> scannedNodes = scanTree(start, descendants);

    List<String> previousPaths = new ArrayList<>(descendants.keySet());
    previousPaths.add(startPath);
    for (String path : previousPaths) {
      if (!scannedNodes.containsKey(path) && nodesByPath.remove(path) != null) {
        changes.deletedPaths().add(path);
      }
    }
    for (FileNode node : scannedNodes.values()) {
      FileNode previousNode = nodesByPath.put(node.path(), node);
      if (previousNode == null || !previousNode.hasSameContent(node)) {
        changes.changedNodes().add(node);
      }
    }
  }

  private Map<String, FileNode> getDescendants(String path) {
    return path.isEmpty()
        ? nodesByPath.tailMap("", false)
        : nodesByPath.subMap(path + "/", path + "/" + Character.MAX_VALUE);
  }

  private Map<String, FileNode> scanTree(Path start, Map<String, FileNode> knownNodes) {
    return TreeScanner.scanTree(workspace.getRoot(), start, knownNodes, watcher::watchDirectory);
  }

  private void publishChanges(FileChanges changes) {
    // A path that was scanned twice may have appeared or disappeared in between.
    changes.deletedPaths().removeIf(nodesByPath::containsKey);
    changes.changedNodes().removeIf(node -> !nodesByPath.containsKey(node.path()));

    Set<Path> paths = new HashSet<>();
    changes.deletedPaths().forEach(path -> paths.add(workspace.resolvePath(path)));
    watcher.unwatchDirectories(paths);
    changes.changedNodes().forEach(node -> paths.add(workspace.resolvePath(node.path())));
    workspace.publishFileChanges(paths);
    changeListener.accept(changes);
  }
}
