package dev.cortado.tooling.documentation;

import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.lsp.TextDocumentIdentifier;
import dev.cortado.tooling.lsp.TextDocumentPositionParams;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.sources.OutlineCache;
import dev.cortado.tooling.syntax.TokenCache;

/** Serves {@code textDocument/hover} and the links in its result. */
public final class DocumentationMethods {
  record LinkParams(TextDocumentIdentifier textDocument, String link) {}

  private DocumentationMethods() {}

  public static void registerHandlers(
      RpcServer rpc, CompilerService compiler, TokenCache tokens, OutlineCache outlines) {
    DocumentationProvider provider = new DocumentationProvider(compiler, tokens, outlines);
    rpc.onRequest(
        "textDocument/hover",
        TextDocumentPositionParams.class,
        compiler.getInteractiveExecutor(),
        (params, request) ->
            provider.findHover(params.textDocument().toPath(), params.position()).orElse(null));
    rpc.onRequest(
        "documentation/resolveLink",
        LinkParams.class,
        compiler.getInteractiveExecutor(),
        (params, request) ->
            provider.resolveLink(params.textDocument().toPath(), params.link()).orElse(null));
  }
}
