package dev.cortado.tooling.maven;

import dev.cortado.tooling.TestServer;
import dev.cortado.tooling.dependencies.Mediation;
import dev.cortado.tooling.dependencies.RepositoryFixture;
import dev.cortado.tooling.dependencies.RepositorySession;
import dev.cortado.tooling.dependencies.RepositorySession.Options;
import dev.cortado.tooling.dependencies.TestRepository;
import dev.cortado.tooling.rpc.RequestContext;
import dev.cortado.tooling.workspace.ProjectModule;
import java.nio.file.Path;
import org.junit.jupiter.api.io.TempDir;

/** Loads the Maven build in {@code root}, against an empty cache and repository. */
abstract class MavenFixture extends RepositoryFixture {
  static final String POM_PACKAGING = "<packaging>pom</packaging>";

  @TempDir Path root;

  /** Writes the root POM, {@code g:root:1}, with {@code content} starting on line 3. */
  void writePom(String content) {
    TestServer.writeFile(root, "pom.xml", TestRepository.renderPom("root:1", content));
  }

  void writeModulePom(String name, String content) {
    TestServer.writeFile(root, name + "/pom.xml", TestRepository.renderPom(name + ":1", content));
  }

  static String renderParent(String artifact) {
    return "<parent>" + TestRepository.renderCoordinates(artifact) + "</parent>";
  }

  static String renderPlugin(String artifactId, String content) {
    return "<build><plugins><plugin><artifactId>%s</artifactId>%s</plugin></plugins></build>"
        .formatted(artifactId, content);
  }

  MavenBuild loadOnline() throws Exception {
    return loadBuild(true);
  }

  MavenBuild loadOffline() throws Exception {
    return loadBuild(false);
  }

  static ProjectModule getLastModule(MavenBuild build) {
    return build.resolution().modules().get(build.resolution().modules().size() - 1);
  }

  private MavenBuild loadBuild(boolean allowDownloads) throws Exception {
    Options options = new Options(home.toString(), allowDownloads, Mediation.NEAREST);
    try (var session = new RepositorySession(options, new RequestContext(progress -> {}))) {
      return MavenBuild.loadBuild(session, root, root);
    }
  }
}
