package dev.cortado.tooling.files;

import static java.nio.file.StandardWatchEventKinds.ENTRY_CREATE;
import static java.nio.file.StandardWatchEventKinds.ENTRY_DELETE;
import static java.nio.file.StandardWatchEventKinds.ENTRY_MODIFY;

import dev.cortado.tooling.rpc.Workers;
import java.io.IOException;
import java.io.UncheckedIOException;
import java.nio.file.ClosedWatchServiceException;
import java.nio.file.Path;
import java.nio.file.WatchEvent;
import java.nio.file.WatchKey;
import java.nio.file.WatchService;
import java.util.HashSet;
import java.util.Map;
import java.util.Set;
import java.util.concurrent.ConcurrentHashMap;
import java.util.concurrent.TimeUnit;
import java.util.function.Consumer;

/** Reports batches of paths that the kernel saw change. It does no work between events. */
final class DirectoryWatcher {
  private static final long DEBOUNCE_MILLIS = 25;

  /** Some editors save by deleting or renaming the file and then creating it again. */
  private static final long DELETION_DEBOUNCE_MILLIS = 300;

  private static final long MAX_BATCH_NANOS = TimeUnit.MILLISECONDS.toNanos(750);

  private final Map<WatchKey, Path> directoriesByKey = new ConcurrentHashMap<>();
  private final Consumer<Set<Path>> batchListener;
  private WatchService service;
  private boolean isClosed;

  DirectoryWatcher(Consumer<Set<Path>> batchListener) {
    this.batchListener = batchListener;
  }

  /** Watches the direct entries of {@code directory}. */
  synchronized void watchDirectory(Path directory) {
    if (isClosed) {
      return;
    }
    try {
      if (service == null) {
        service = directory.getFileSystem().newWatchService();
        Workers.createSerialExecutor("file-watcher").execute(this::reportBatches);
      }
      // A moved directory keeps its key, whose watchable() is still the old path.
      WatchKey key = directory.register(service, ENTRY_CREATE, ENTRY_MODIFY, ENTRY_DELETE);
      directoriesByKey.put(key, directory);
    } catch (IOException exception) {
      // Past the kernel's inotify limits, only the rescan on resume covers this directory.
      System.err.println("Cannot watch directory " + directory + ": " + exception);
    }
  }

  void unwatchDirectories(Set<Path> directories) {
    directoriesByKey.forEach(
        (key, directory) -> {
          if (directories.contains(directory)) {
            key.cancel();
            directoriesByKey.remove(key);
          }
        });
  }

  synchronized void close() {
    isClosed = true;
    try {
      if (service != null) {
        service.close();
      }
    } catch (IOException exception) {
      throw new UncheckedIOException(exception);
    }
  }

  private void reportBatches() {
    try {
      while (true) {
        batchListener.accept(waitForBatch());
      }
    } catch (ClosedWatchServiceException | InterruptedException exception) {
      directoriesByKey.clear();
    }
  }

  private Set<Path> waitForBatch() throws InterruptedException {
    Set<Path> paths = new HashSet<>();
    boolean hasDeletion = drainEvents(service.take(), paths);
    long startNanos = System.nanoTime();
    while (System.nanoTime() - startNanos < MAX_BATCH_NANOS) {
      long debounceMillis = hasDeletion ? DELETION_DEBOUNCE_MILLIS : DEBOUNCE_MILLIS;
      WatchKey key = service.poll(debounceMillis, TimeUnit.MILLISECONDS);
      if (key == null) {
        break;
      }
      hasDeletion |= drainEvents(key, paths);
    }
    return paths;
  }

  /** Adds the paths of {@code key}'s events to {@code paths}; returns whether one was deleted. */
  private boolean drainEvents(WatchKey key, Set<Path> paths) {
    Path directory = directoriesByKey.getOrDefault(key, (Path) key.watchable());
    boolean hasDeletion = false;
    for (WatchEvent<?> event : key.pollEvents()) {
      // An overflow event names no entry, so the whole directory is reported.
      paths.add(event.context() instanceof Path name ? directory.resolve(name) : directory);
      hasDeletion |= event.kind() == ENTRY_DELETE;
    }
    if (!key.reset()) {
      directoriesByKey.remove(key);
      paths.add(directory);
    }
    return hasDeletion;
  }
}
