package dev.cortado.tooling.completion;

import dev.cortado.tooling.imports.ClassIndex;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.lsp.TextDocumentPositionParams;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.sources.OutlineCache;
import dev.cortado.tooling.syntax.TokenCache;
import dev.cortado.tooling.workspace.Workspace;
import java.nio.file.Path;

/** Serves {@code textDocument/completion}. */
public final class CompletionMethods {
  private CompletionMethods() {}

  public static void registerHandlers(
      RpcServer rpc,
      Workspace workspace,
      CompilerService compiler,
      TokenCache tokens,
      ClassIndex classIndex,
      OutlineCache outlines) {
    CompletionProvider provider = new CompletionProvider(compiler, tokens, classIndex, outlines);
    CompletionWarmUp warmUp = new CompletionWarmUp(rpc, workspace, provider);
    rpc.onRequest(
        "textDocument/completion",
        TextDocumentPositionParams.class,
        compiler.getInteractiveExecutor(),
        (params, request) -> {
          // Its requests would replace the javac context of the user's file.
          warmUp.cancelRequests();
          Path path = params.textDocument().toPath();
          return provider.listCompletions(path, compiler.readText(path), params.position());
        });
  }
}
