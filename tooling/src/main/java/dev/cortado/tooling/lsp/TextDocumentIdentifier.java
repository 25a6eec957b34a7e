package dev.cortado.tooling.lsp;

import java.nio.file.Path;

public record TextDocumentIdentifier(String uri) {
  public Path toPath() {
    return FileUris.toPath(uri);
  }
}
