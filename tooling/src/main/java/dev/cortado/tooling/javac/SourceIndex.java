package dev.cortado.tooling.javac;

import dev.cortado.tooling.rpc.ToolingException;
import dev.cortado.tooling.workspace.ProjectModel;
import dev.cortado.tooling.workspace.Workspace;
import java.io.IOException;
import java.nio.charset.CharacterCodingException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Set;
import java.util.TreeMap;
import java.util.concurrent.ConcurrentHashMap;
import java.util.concurrent.atomic.AtomicBoolean;

/** The project's current source files, from the editor's buffers and the disk. Thread-safe. */
final class SourceIndex {
  private final Workspace workspace;
  private final ScanCache scanCache;
  private final Set<Path> changedDocuments = ConcurrentHashMap.newKeySet();
  private final AtomicBoolean needsScan = new AtomicBoolean();
  private final Map<Path, FileStamp> stamps = new HashMap<>();
  private final Map<Path, SourceFile> savedFiles = new HashMap<>();
  private final Map<Path, SourceFile> currentFiles = new TreeMap<>();
  private Map<String, Long> settingsHashes;
  private SourceLayout layout;
  private ProjectSources sources;
  private boolean isLayoutScanned;

  SourceIndex(Workspace workspace) {
    this.workspace = workspace;
    scanCache = new ScanCache(workspace);
    workspace.getDocuments().onChange(changedDocuments::add);
    workspace.onFilesChange(
        paths -> {
          if (paths.stream().anyMatch(SourceIndex::canAffectSources)) {
            requestScan();
          }
        });
  }

  /** Makes the next {@link #getSources} compare every source file with the disk. */
  void requestScan() {
    needsScan.set(true);
  }

  synchronized void invalidateFiles(List<SourceFile> files) {
    files.forEach(file -> stamps.remove(file.path()));
    requestScan();
  }

  synchronized ProjectSources getSources() {
    ProjectModel model =
        workspace
            .findModel()
            .orElseThrow(
                () ->
                    new ToolingException(
                        "PROJECT_NOT_CONFIGURED", "project/configure has not been received"));
    if (layout == null || layout.getModel() != model) {
      layout = new SourceLayout(workspace, model);
      isLayoutScanned = false;
      sources = null;
      requestScan();
    }
    for (Path path : List.copyOf(changedDocuments)) {
      changedDocuments.remove(path);
      if (savedFiles.containsKey(path)) {
        applyBuffer(path);
      }
      // The watcher may not have reported a file that was just created, or saved and closed.
      boolean isKnownBuffer = currentFiles.containsKey(path) && currentFiles.get(path).isOpen();
      if (!isKnownBuffer && layout.isSourceFile(path)) {
        requestScan();
      }
    }
    if (needsScan.getAndSet(false)) {
      scanDisk();
    }
    if (sources == null) {
      sources = new ProjectSources(layout, currentFiles.values(), settingsHashes);
    }
    return sources;
  }

  /** A path that is not a regular file may be a directory that was created, moved or deleted. */
  private static boolean canAffectSources(Path path) {
    return SourceLayout.hasExtension(path, ".java")
        || SourceLayout.hasExtension(path, ".jar")
        || !Files.isRegularFile(path);
  }

  private void scanDisk() {
    Map<String, Long> currentHashes = layout.hashSettings();
    if (!currentHashes.equals(settingsHashes)) {
      settingsHashes = currentHashes;
      sources = null;
    }
    Map<Path, FileStamp> currentStamps = layout.listSourceFiles();
    savedFiles.keySet().retainAll(currentStamps.keySet());
    if (currentFiles.keySet().retainAll(currentStamps.keySet())) {
      sources = null;
    }
    if (isLayoutScanned) {
      currentStamps.forEach(
          (path, stamp) -> {
            if (!stamp.isUnchangedSince(stamps.get(path))) {
              readSavedFile(path);
            }
          });
    } else {
      loadSavedFiles(currentStamps.keySet());
      isLayoutScanned = true;
    }
    stamps.clear();
    stamps.putAll(currentStamps);
  }

  private void loadSavedFiles(Set<Path> paths) {
    long startMillis = System.currentTimeMillis();
    Map<Path, SourceFile> cachedFiles = scanCache.readFiles(layout);
    for (Path path : paths) {
      if (cachedFiles.containsKey(path)) {
        putSavedFile(cachedFiles.get(path));
      } else {
        readSavedFile(path);
      }
    }
    if (!cachedFiles.keySet().containsAll(paths)) {
      scanCache.writeFiles(savedFiles.values(), startMillis);
    }
  }

  private void readSavedFile(Path path) {
    String text;
    boolean isValidUtf8 = true;
    try {
      text = SourceFile.removeByteOrderMark(Files.readString(path));
    } catch (CharacterCodingException exception) {
      text = SourceFile.readSavedText(path);
      isValidUtf8 = false;
    } catch (IOException exception) {
      // The file was deleted during the scan, and the watcher's event starts another.
      return;
    }
    putSavedFile(SourceFile.scanText(path, layout.getSourceSet(path), text, isValidUtf8, null));
  }

  private void putSavedFile(SourceFile file) {
    SourceFile previous = savedFiles.put(file.path(), file);
    if (previous == null || !file.equals(previous)) {
      applyBuffer(file.path());
    }
  }

  private void applyBuffer(Path path) {
    SourceFile file = savedFiles.get(path);
    currentFiles.put(
        path, workspace.getDocuments().findDocument(path).map(file::withDocument).orElse(file));
    sources = null;
  }
}
