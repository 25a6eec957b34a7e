package dev.cortado.tooling.dependencies;

import dev.cortado.tooling.dependencies.RepositorySession.Options;
import dev.cortado.tooling.rpc.RequestContext;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.rpc.Workers;
import dev.cortado.tooling.workspace.Workspace;
import java.io.IOException;
import java.util.Comparator;
import java.util.List;
import java.util.concurrent.Executor;
import org.eclipse.aether.RepositoryException;
import org.eclipse.aether.artifact.Artifact;
import org.eclipse.aether.artifact.DefaultArtifact;
import org.eclipse.aether.resolution.VersionRangeRequest;
import org.eclipse.aether.version.Version;

/** Resolves the modules that the app's Gradle reader declares, and lists a library's versions. */
public final class DependencyMethods {
  /** Runs requests that read only the cache, so that they never wait for the network. */
  public static final Executor CACHE_EXECUTOR = Workers.createSerialExecutor("dependency-cache");

  public static final Executor DOWNLOAD_EXECUTOR =
      Workers.createSerialExecutor("dependency-download");

  record ResolveParams(String homeDirectory, List<DeclaredModule> modules) {}

  record ListVersionsParams(String homeDirectory, String groupId, String artifactId) {}

  private DependencyMethods() {}

  public static void registerHandlers(RpcServer rpc, Workspace workspace) {
    rpc.onRequest(
        "dependencies/resolveOffline",
        ResolveParams.class,
        CACHE_EXECUTOR,
        (params, request) -> resolveModules(params, false, request));
    rpc.onRequest(
        "dependencies/resolve",
        ResolveParams.class,
        DOWNLOAD_EXECUTOR,
        (params, request) -> resolveModules(params, true, request));
    rpc.onRequest(
        "dependencies/listVersions",
        ListVersionsParams.class,
        Workers.createSerialExecutor("dependency-versions"),
        DependencyMethods::listVersions);
  }

  private static Resolution resolveModules(
      ResolveParams params, boolean allowDownloads, RequestContext request)
      throws IOException, RepositoryException {
    Options options = new Options(params.homeDirectory(), allowDownloads, Mediation.HIGHEST);
    try (RepositorySession session = new RepositorySession(options, request)) {
      return BuildResolver.resolveBuild(session, params.modules());
    }
  }

  /** Returns the versions in Maven Central's {@code maven-metadata.xml}, highest first. */
  private static List<String> listVersions(ListVersionsParams params, RequestContext request)
      throws IOException, RepositoryException {
    Options options = new Options(params.homeDirectory(), true, Mediation.NEAREST);
    try (RepositorySession session = new RepositorySession(options, request)) {
      Artifact anyVersion =
          new DefaultArtifact(params.groupId(), params.artifactId(), "jar", "(,)");
      VersionRangeRequest range =
          new VersionRangeRequest(anyVersion, session.getRepositories(List.of()), null);
      List<Version> versions =
          session.getSystem().resolveVersionRange(session.getSession(), range).getVersions();
      session.getMonitor().throwIfFailed();
      return versions.stream().sorted(Comparator.reverseOrder()).map(Version::toString).toList();
    }
  }
}
