package dev.cortado.tooling.completion;

import dev.cortado.tooling.imports.ClassIndex;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.lsp.TextDocumentPositionParams;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.sources.OutlineCache;

/** Serves {@code textDocument/completion}. */
public final class CompletionMethods {
  private CompletionMethods() {}

  public static void registerHandlers(
      RpcServer rpc, CompilerService compiler, ClassIndex classIndex, OutlineCache outlines) {
    CompletionProvider provider = new CompletionProvider(compiler, classIndex, outlines);
    rpc.onRequest(
        "textDocument/completion",
        TextDocumentPositionParams.class,
        compiler.getInteractiveExecutor(),
        (params, request) ->
            provider.listCompletions(params.textDocument().toPath(), params.position()));
  }
}
