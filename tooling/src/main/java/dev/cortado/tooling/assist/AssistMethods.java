package dev.cortado.tooling.assist;

import dev.cortado.tooling.completion.CompletionMethods;
import dev.cortado.tooling.documentation.DocumentationMethods;
import dev.cortado.tooling.imports.ClassIndex;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.quickfix.QuickFixMethods;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.signature.SignatureMethods;
import dev.cortado.tooling.sources.OutlineCache;
import dev.cortado.tooling.workspace.Workspace;

/** Registers the code-assist features, which share one class index and one outline cache. */
public final class AssistMethods {
  private AssistMethods() {}

  public static void registerHandlers(
      RpcServer rpc, Workspace workspace, CompilerService compiler) {
    ClassIndex classIndex = new ClassIndex(workspace, compiler);
    OutlineCache outlines = new OutlineCache(compiler);
    CompletionMethods.registerHandlers(rpc, compiler, classIndex, outlines);
    DocumentationMethods.registerHandlers(rpc, compiler, outlines);
    SignatureMethods.registerHandlers(rpc, compiler, outlines);
    QuickFixMethods.registerHandlers(rpc, compiler, classIndex, outlines);
  }
}
