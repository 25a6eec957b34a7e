package dev.cortado.tooling.dependencies;

import java.io.Closeable;
import java.io.IOException;
import java.io.UncheckedIOException;
import java.util.Map;
import java.util.concurrent.ConcurrentHashMap;
import java.util.function.Supplier;
import org.eclipse.aether.RepositoryCache;
import org.eclipse.aether.RepositorySystemSession;

/** A session's cache, in which the HTTP transport also keeps its connection pool. */
final class SessionCache implements RepositoryCache {
  private final Map<Object, Object> values = new ConcurrentHashMap<>();

  @Override
  public void put(RepositorySystemSession session, Object key, Object value) {
    values.compute(key, (sameKey, previousValue) -> value);
  }

  @Override
  public Object get(RepositorySystemSession session, Object key) {
    return values.get(key);
  }

  @Override
  public Object computeIfAbsent(
      RepositorySystemSession session, Object key, Supplier<Object> supplier) {
    return values.computeIfAbsent(key, sameKey -> supplier.get());
  }

  /** Closes every socket, which also ends a transfer that is blocked on a silent server. */
  void closeConnections() {
    for (Object value : values.values()) {
      if (value instanceof Closeable connectionPool) {
        try {
          connectionPool.close();
        } catch (IOException exception) {
          throw new UncheckedIOException(exception);
        }
      }
    }
  }
}
