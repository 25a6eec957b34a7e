package dev.cortado.tooling.files;

import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.workspace.Workspace;

public final class FileMethods {
  private FileMethods() {}

  public static void registerHandlers(RpcServer rpc, Workspace workspace) {}
}
