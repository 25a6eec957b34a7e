package dev.cortado.tooling.javac;

import java.util.List;
import java.util.Set;
import java.util.function.Function;

/**
 * Runs the compilations of one thread. Successive compilations of the same files reuse a javac
 * context, and with it the JDK, library and project classes that javac has already loaded.
 */
public final class JavacRunner {
  private final CompiledSourceStore store;
  private final LibraryCache libraryCache;
  private JavacSession session;
  private List<?> sessionKey;

  JavacRunner(CompiledSourceStore store, LibraryCache libraryCache) {
    this.libraryCache = libraryCache;
    this.store = store;
  }

  /** Parses the targets of {@code request} and returns what {@code action} computes from them. */
  public <R> R runCompilation(CompileRequest request, Function<Compilation, R> action) {
    Libraries libraries = libraryCache.getLibraries(request);
    ProjectView view = new ProjectView(request, store);
    List<?> key = List.of(libraries, view.getHash(), Set.copyOf(request.texts().keySet()));
    try {
      if (session != null && key.equals(sessionKey)) {
        JavacSession.Result<R> result = session.runCompilation(request, action);
        if (result != null) {
          return result.value();
        }
      }
      session = new JavacSession(libraries, view, request);
      sessionKey = key;
      return session.runCompilation(request, action).value();
    } finally {
      if (session != null && !session.isReusable()) {
        session = null;
      }
    }
  }

  /** Returns a runner for the same thread whose compilations leave this one's context in place. */
  public JavacRunner forkRunner() {
    return new JavacRunner(store, libraryCache);
  }
}
