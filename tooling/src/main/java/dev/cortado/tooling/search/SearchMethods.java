package dev.cortado.tooling.search;

import dev.cortado.tooling.files.FileIndex;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.rpc.Workers;
import dev.cortado.tooling.workspace.Workspace;
import java.util.Set;

/** Serves {@code search/find}, and {@code search/typeKinds} for the explorer's icons. */
public final class SearchMethods {
  record TypeKindsParams(Set<String> paths) {}

  private SearchMethods() {}

  public static void registerHandlers(RpcServer rpc, Workspace workspace, FileIndex fileIndex) {
    SearchProvider provider = new SearchProvider(workspace, fileIndex);
    rpc.onRequest(
        "search/find",
        FindParams.class,
        Workers.createSerialExecutor("search"),
        provider::findMatches);
    rpc.onRequest(
        "search/typeKinds",
        TypeKindsParams.class,
        Workers.createSerialExecutor("type-kinds"),
        (params, request) -> provider.getTypeKinds(params.paths(), request));
  }
}
