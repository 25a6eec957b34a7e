package dev.cortado.tooling.files;

import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.rpc.RpcServer.NoParams;
import dev.cortado.tooling.rpc.Workers;
import dev.cortado.tooling.workspace.Workspace;
import java.util.List;
import java.util.concurrent.Executor;

/** Serves the file index: {@code files/list}, {@code files/refresh} and {@code files/didChange}. */
public final class FileMethods {
  /** The empty path rescans the whole project. */
  record RefreshParams(List<String> paths) {}

  private FileMethods() {}

  /** Returns the index, which loads in the background once a project opens. */
  public static FileIndex registerHandlers(RpcServer rpc, Workspace workspace) {
    FileIndex index =
        new FileIndex(workspace, changes -> rpc.sendNotification("files/didChange", changes));
    Executor executor = Workers.createSerialExecutor("files");
    workspace.onOpen(() -> executor.execute(index::ensureLoaded));
    workspace.onClose(index::close);

    rpc.onRequest("files/list", NoParams.class, executor, (params, request) -> index.listNodes());
    rpc.onRequest(
        "files/refresh",
        RefreshParams.class,
        executor,
        (params, request) -> {
          index.refreshPaths(params.paths().stream().map(workspace::resolvePath).toList());
          return null;
        });
    return index;
  }
}
