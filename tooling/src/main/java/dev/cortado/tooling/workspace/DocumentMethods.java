package dev.cortado.tooling.workspace;

import dev.cortado.tooling.lsp.FileUris;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.Range;
import dev.cortado.tooling.lsp.TextDocumentParams;
import dev.cortado.tooling.rpc.RpcServer;
import java.nio.file.Path;
import java.util.List;

/** LSP's incremental document synchronization. */
public final class DocumentMethods {
  /** {@code text} is present only in {@code didOpen}. */
  record TextDocumentItem(String uri, int version, String text) {}

  /** A null {@code range} replaces the whole text. */
  record ContentChange(Range range, String text) {}

  record DidOpenParams(TextDocumentItem textDocument) {}

  record DidChangeParams(TextDocumentItem textDocument, List<ContentChange> contentChanges) {}

  private DocumentMethods() {}

  public static void registerHandlers(RpcServer rpc, OpenDocuments documents) {
    rpc.onNotification(
        "textDocument/didOpen",
        DidOpenParams.class,
        params -> openDocument(documents, params.textDocument()));
    rpc.onNotification(
        "textDocument/didChange",
        DidChangeParams.class,
        params -> changeDocument(documents, params));
    rpc.onNotification(
        "textDocument/didClose",
        TextDocumentParams.class,
        params -> documents.removeDocument(params.textDocument().toPath()));
  }

  private static void openDocument(OpenDocuments documents, TextDocumentItem item) {
    documents.putDocument(
        new OpenDocument(FileUris.toPath(item.uri()), item.version(), item.text()));
  }

  private static void changeDocument(OpenDocuments documents, DidChangeParams params) {
    Path path = FileUris.toPath(params.textDocument().uri());
    String text =
        documents
            .findDocument(path)
            .orElseThrow(() -> new IllegalStateException("Document " + path + " is not open"))
            .text();
    for (ContentChange change : params.contentChanges()) {
      text = applyChange(text, change);
    }
    documents.putDocument(new OpenDocument(path, params.textDocument().version(), text));
  }

  private static String applyChange(String text, ContentChange change) {
    if (change.range() == null) {
      return change.text();
    }
    LineIndex lineIndex = new LineIndex(text);
    int startOffset = lineIndex.getOffset(change.range().start());
    int endOffset = lineIndex.getOffset(change.range().end());
    return new StringBuilder(text).replace(startOffset, endOffset, change.text()).toString();
  }
}
