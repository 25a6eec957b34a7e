package dev.cortado.tooling.completion;

import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.workspace.Workspace;

public final class CompletionMethods {
  private CompletionMethods() {}

  public static void registerHandlers(
      RpcServer rpc, Workspace workspace, CompilerService compiler) {}
}
