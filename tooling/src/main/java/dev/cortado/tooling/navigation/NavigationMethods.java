package dev.cortado.tooling.navigation;

import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.workspace.Workspace;

public final class NavigationMethods {
  private NavigationMethods() {}

  public static void registerHandlers(
      RpcServer rpc, Workspace workspace, CompilerService compiler) {}
}
