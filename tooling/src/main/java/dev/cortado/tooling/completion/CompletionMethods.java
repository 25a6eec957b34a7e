package dev.cortado.tooling.completion;

import dev.cortado.tooling.imports.ClassIndex;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.lsp.TextDocumentPositionParams;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.sources.OutlineCache;
import dev.cortado.tooling.syntax.TokenCache;

/** Serves {@code textDocument/completion}. */
public final class CompletionMethods {
  private CompletionMethods() {}

  public static void registerHandlers(
      RpcServer rpc,
      CompilerService compiler,
      TokenCache tokens,
      ClassIndex classIndex,
      OutlineCache outlines) {
    CompletionProvider provider = new CompletionProvider(compiler, tokens, classIndex, outlines);
    rpc.onRequest(
        "textDocument/completion",
        TextDocumentPositionParams.class,
        compiler.getInteractiveExecutor(),
        (params, request) ->
            provider.listCompletions(params.textDocument().toPath(), params.position()));
  }
}
