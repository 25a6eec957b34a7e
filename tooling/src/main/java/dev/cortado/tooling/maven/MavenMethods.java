package dev.cortado.tooling.maven;

import static dev.cortado.tooling.dependencies.DependencyMethods.CACHE_EXECUTOR;
import static dev.cortado.tooling.dependencies.DependencyMethods.DOWNLOAD_EXECUTOR;

import dev.cortado.tooling.dependencies.Mediation;
import dev.cortado.tooling.dependencies.RepositorySession;
import dev.cortado.tooling.dependencies.RepositorySession.Options;
import dev.cortado.tooling.rpc.RequestHandler;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.workspace.Workspace;

/** Reads and resolves the open project's POMs. */
public final class MavenMethods {
  /** {@code buildRoot} is the project-relative directory of the root POM. */
  record ResolveParams(String homeDirectory, String buildRoot) {}

  private MavenMethods() {}

  public static void registerHandlers(RpcServer rpc, Workspace workspace) {
    rpc.onRequest(
        "maven/resolveOffline",
        ResolveParams.class,
        CACHE_EXECUTOR,
        createHandler(workspace, false));
    rpc.onRequest(
        "maven/resolve", ResolveParams.class, DOWNLOAD_EXECUTOR, createHandler(workspace, true));
  }

  private static RequestHandler<ResolveParams> createHandler(
      Workspace workspace, boolean allowDownloads) {
    return (params, request) -> {
      Options options = new Options(params.homeDirectory(), allowDownloads, Mediation.NEAREST);
      try (RepositorySession session = new RepositorySession(options, request)) {
        return MavenBuild.loadBuild(
            session, workspace.getRoot(), workspace.resolvePath(params.buildRoot()));
      }
    };
  }
}
