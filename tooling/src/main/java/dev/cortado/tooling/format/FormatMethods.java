package dev.cortado.tooling.format;

import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.workspace.Workspace;

public final class FormatMethods {
  private FormatMethods() {}

  public static void registerHandlers(RpcServer rpc, Workspace workspace) {}
}
