package dev.cortado.tooling.archive;

import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.workspace.Workspace;

public final class ArchiveMethods {
  private ArchiveMethods() {}

  public static void registerHandlers(RpcServer rpc, Workspace workspace) {}
}
