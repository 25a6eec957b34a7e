package dev.cortado.tooling.format;

import dev.cortado.tooling.lsp.TextDocumentIdentifier;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.rpc.Workers;
import dev.cortado.tooling.workspace.Workspace;
import java.nio.file.Path;

/** Serves {@code textDocument/formatting} for open documents. */
public final class FormatMethods {
  record FormattingParams(TextDocumentIdentifier textDocument, FormattingOptions options) {}

  private FormatMethods() {}

  public static void registerHandlers(RpcServer rpc, Workspace workspace) {
    rpc.onRequest(
        "textDocument/formatting",
        FormattingParams.class,
        Workers.createSerialExecutor("format"),
        (params, request) -> {
          Path path = params.textDocument().toPath();
          String text =
              workspace
                  .getDocuments()
                  .findDocument(path)
                  .orElseThrow(() -> new IllegalStateException("Document " + path + " is not open"))
                  .text();
          return SourceFormatter.formatSource(text, params.options().tabSize());
        });
  }
}
