package dev.cortado.tooling.layout;

import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.rpc.Workers;
import dev.cortado.tooling.workspace.Workspace;
import java.nio.file.Path;

/** Detects how a directory is built. It needs no open project. */
public final class LayoutMethods {
  /** {@code directory} is absolute. */
  record DetectParams(String directory) {}

  private LayoutMethods() {}

  public static void registerHandlers(RpcServer rpc, Workspace workspace) {
    rpc.onRequest(
        "layout/detect",
        DetectParams.class,
        Workers.createSerialExecutor("layout"),
        (params, request) -> LayoutDetector.detectLayout(Path.of(params.directory())));
  }
}
