package dev.cortado.tooling.git;

import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.workspace.Workspace;

public final class GitMethods {
  private GitMethods() {}

  public static void registerHandlers(RpcServer rpc, Workspace workspace) {}
}
