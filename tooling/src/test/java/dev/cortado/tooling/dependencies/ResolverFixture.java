package dev.cortado.tooling.dependencies;

import dev.cortado.tooling.dependencies.DeclaredModule.Roots;
import dev.cortado.tooling.dependencies.RepositorySession.Options;
import dev.cortado.tooling.rpc.RequestContext;
import dev.cortado.tooling.rpc.RequestContext.Progress;
import java.util.ArrayList;
import java.util.List;
import java.util.concurrent.CopyOnWriteArrayList;
import java.util.stream.Stream;

/** Resolves modules as the Gradle reader declares them, against an empty cache and repository. */
abstract class ResolverFixture extends RepositoryFixture {
  final List<Progress> progressReports = new CopyOnWriteArrayList<>();
  final RequestContext request = new RequestContext(progressReports::add);

  Resolution resolveOnline(DeclaredModule... modules) throws Exception {
    return resolveModules(true, modules);
  }

  Resolution resolveOffline(DeclaredModule... modules) throws Exception {
    return resolveModules(false, modules);
  }

  /** Returns the module {@code g:name:0}, whose other lists are empty and mutable. */
  static DeclaredModule createModule(String name, String... dependencies) {
    return new DeclaredModule(
        name,
        name + "/build.gradle",
        "g:" + name + ":0",
        new Roots(List.of(), List.of(), List.of(), List.of()),
        Stream.of(dependencies).map(ResolverFixture::createDependency).toList(),
        new ArrayList<>(),
        new ArrayList<>(),
        new ArrayList<>(),
        new ArrayList<>(),
        new ArrayList<>());
  }

  /**
   * {@code artifact} is {@code artifactId}, optionally followed by {@code :version} and {@code
   * :scope}.
   */
  static DeclaredDependency createDependency(String artifact) {
    String[] parts = artifact.split(":");
    String version = parts.length > 1 ? parts[1] : "";
    String scope = parts.length > 2 ? parts[2] : "compile";
    return new DeclaredDependency(
        "g", parts[0], version, "", "jar", scope, null, List.of(), null, "build.gradle", 1);
  }

  private Resolution resolveModules(boolean allowDownloads, DeclaredModule... modules)
      throws Exception {
    Options options = new Options(home.toString(), allowDownloads, Mediation.HIGHEST);
    try (RepositorySession session = new RepositorySession(options, request)) {
      return BuildResolver.resolveBuild(session, List.of(modules));
    }
  }
}
