package dev.cortado.tooling.signature;

import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.lsp.TextDocumentPositionParams;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.sources.OutlineCache;
import dev.cortado.tooling.syntax.TokenCache;

/** Serves {@code textDocument/signatureHelp}. */
public final class SignatureMethods {
  private SignatureMethods() {}

  public static void registerHandlers(
      RpcServer rpc, CompilerService compiler, TokenCache tokens, OutlineCache outlines) {
    SignatureProvider provider = new SignatureProvider(compiler, tokens, outlines);
    rpc.onRequest(
        "textDocument/signatureHelp",
        TextDocumentPositionParams.class,
        compiler.getInteractiveExecutor(),
        (params, request) ->
            provider
                .findSignatures(params.textDocument().toPath(), params.position())
                .orElse(null));
  }
}
