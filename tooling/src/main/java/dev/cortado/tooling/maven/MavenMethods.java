package dev.cortado.tooling.maven;

import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.workspace.Workspace;

public final class MavenMethods {
  private MavenMethods() {}

  public static void registerHandlers(RpcServer rpc, Workspace workspace) {}
}
