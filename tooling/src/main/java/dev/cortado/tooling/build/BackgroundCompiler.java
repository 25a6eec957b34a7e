package dev.cortado.tooling.build;

import dev.cortado.tooling.workspace.Workspace;
import java.nio.file.Path;
import java.util.HashSet;
import java.util.Set;
import java.util.concurrent.CompletableFuture;
import java.util.concurrent.Executor;
import java.util.concurrent.TimeUnit;
import java.util.concurrent.atomic.AtomicBoolean;
import java.util.concurrent.atomic.AtomicInteger;

/** Compiles one batch at a time after any change, and pauses while the user types. */
final class BackgroundCompiler {
  private static final long IDLE_DELAY_MILLIS = 300;

  private final Workspace workspace;
  private final IncrementalCompiler compiler;
  private final Executor executor;
  private final Set<Path> openPaths = new HashSet<>();
  private final AtomicInteger pendingDelayCount = new AtomicInteger();
  private final AtomicBoolean isBatchQueued = new AtomicBoolean();
  private volatile boolean isStopped;

  BackgroundCompiler(Workspace workspace, IncrementalCompiler compiler, Executor executor) {
    this.workspace = workspace;
    this.compiler = compiler;
    this.executor = executor;
  }

  void observeWorkspace() {
    // A client opens its documents just after it configures the project, and they come first.
    workspace.onModelChange(model -> runAfterDelay(this::queueBatch));
    workspace.onModelChange(model -> queueBatchForOpenDocuments());
    workspace.onFilesChange(paths -> queueBatch());
    workspace.getDocuments().onChange(this::handleDocumentChange);
    workspace.onClose(() -> isStopped = true);
  }

  private void queueBatch() {
    if (!isBatchQueued.getAndSet(true)) {
      executor.execute(this::compileBatch);
    }
  }

  private void queueBatchForOpenDocuments() {
    if (!openPaths.isEmpty()) {
      queueBatch();
    }
  }

  private void handleDocumentChange(Path path) {
    if (workspace.getDocuments().findDocument(path).isEmpty()) {
      openPaths.remove(path);
      queueBatch();
    } else if (openPaths.add(path)) {
      queueBatch();
    } else {
      pendingDelayCount.incrementAndGet();
      runAfterDelay(
          () -> {
            pendingDelayCount.decrementAndGet();
            queueBatch();
          });
    }
  }

  private void compileBatch() {
    isBatchQueued.set(false);
    boolean canCompile =
        !isStopped && pendingDelayCount.get() == 0 && workspace.findModel().isPresent();
    if (canCompile && compiler.compileNextBatch()) {
      queueBatch();
    }
  }

  private static void runAfterDelay(Runnable action) {
    CompletableFuture.delayedExecutor(IDLE_DELAY_MILLIS, TimeUnit.MILLISECONDS, Runnable::run)
        .execute(action);
  }
}
