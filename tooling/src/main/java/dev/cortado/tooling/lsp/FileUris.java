package dev.cortado.tooling.lsp;

import java.net.URI;
import java.nio.file.Path;

/** Converts between absolute paths and {@code file:} URIs. */
public final class FileUris {
  private FileUris() {}

  public static Path toPath(String uri) {
    return Path.of(URI.create(uri).getPath()).normalize();
  }

  public static String toUri(Path path) {
    return path.toUri().toString();
  }
}
