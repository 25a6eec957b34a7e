package dev.cortado.tooling.search;

import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.workspace.Workspace;

public final class SearchMethods {
  private SearchMethods() {}

  public static void registerHandlers(RpcServer rpc, Workspace workspace) {}
}
