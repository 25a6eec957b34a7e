package dev.cortado.tooling.search;

import dev.cortado.tooling.files.FileIndex;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.rpc.Workers;
import dev.cortado.tooling.workspace.Workspace;
import java.util.Set;
import java.util.concurrent.Executor;

/** Serves {@code search/find}, and the explorer's queries on parse trees. */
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
    Executor explorerExecutor = Workers.createSerialExecutor("explorer");
    rpc.onRequest(
        "search/typeKinds",
        TypeKindsParams.class,
        explorerExecutor,
        (params, request) -> provider.getTypeKinds(params.paths(), request));
    rpc.onRequest(
        "search/packageReferences",
        PackageReferences.Params.class,
        explorerExecutor,
        (params, request) ->
            PackageReferences.findReferences(
                provider.listSourceFiles(path -> true), params, request));
  }
}
