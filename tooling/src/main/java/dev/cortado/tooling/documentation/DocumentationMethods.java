package dev.cortado.tooling.documentation;

import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.workspace.Workspace;

public final class DocumentationMethods {
  private DocumentationMethods() {}

  public static void registerHandlers(
      RpcServer rpc, Workspace workspace, CompilerService compiler) {}
}
