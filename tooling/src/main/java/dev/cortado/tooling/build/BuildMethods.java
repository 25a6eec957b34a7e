package dev.cortado.tooling.build;

import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.workspace.Workspace;

public final class BuildMethods {
  private BuildMethods() {}

  public static void registerHandlers(
      RpcServer rpc, Workspace workspace, CompilerService compiler) {}
}
