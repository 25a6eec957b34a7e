package dev.cortado.tooling.layout;

import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.workspace.Workspace;

public final class LayoutMethods {
  private LayoutMethods() {}

  public static void registerHandlers(RpcServer rpc, Workspace workspace) {}
}
