package dev.cortado.tooling.assist;

import dev.cortado.tooling.completion.CompletionMethods;
import dev.cortado.tooling.documentation.DocumentationMethods;
import dev.cortado.tooling.imports.ClassIndex;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.quickfix.QuickFixMethods;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.signature.SignatureMethods;
import dev.cortado.tooling.sources.OutlineCache;
import dev.cortado.tooling.syntax.TokenCache;
import dev.cortado.tooling.workspace.Workspace;

/** Registers the code-assist features, which share their caches on the interactive executor. */
public final class AssistMethods {
  private AssistMethods() {}

  public static void registerHandlers(
      RpcServer rpc, Workspace workspace, CompilerService compiler) {
    ClassIndex classIndex = new ClassIndex(workspace, compiler);
    OutlineCache outlines = new OutlineCache(compiler);
    TokenCache tokens = new TokenCache();
    CompletionMethods.registerHandlers(rpc, workspace, compiler, tokens, classIndex, outlines);
    DocumentationMethods.registerHandlers(rpc, compiler, tokens, outlines);
    SignatureMethods.registerHandlers(rpc, compiler, tokens, outlines);
    QuickFixMethods.registerHandlers(rpc, compiler, classIndex, outlines);
  }
}
