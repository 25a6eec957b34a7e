package dev.cortado.tooling.dependencies;

import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.workspace.Workspace;

public final class DependencyMethods {
  private DependencyMethods() {}

  public static void registerHandlers(RpcServer rpc, Workspace workspace) {}
}
