package dev.cortado.tooling.dependencies;

import static dev.cortado.tooling.dependencies.TestRepository.getPath;
import static org.assertj.core.api.Assertions.assertThat;
import static org.assertj.core.api.Assertions.assertThatThrownBy;

import com.sun.net.httpserver.HttpExchange;
import dev.cortado.tooling.dependencies.DeclaredModule.Repository;
import dev.cortado.tooling.dependencies.Resolution.DependencyState;
import dev.cortado.tooling.dependencies.Resolution.MissingArtifact;
import dev.cortado.tooling.rpc.RequestContext.Progress;
import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.List;
import java.util.concurrent.CancellationException;
import java.util.stream.Stream;
import org.eclipse.aether.repository.RemoteRepository;
import org.junit.jupiter.api.BeforeEach;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.api.Timeout;

class DownloadTest extends ResolverFixture {
  private static final String JAR_PATH = getPath("a:1", ".jar");

  private final DeclaredModule module = createModule("app", "a:1");

  @BeforeEach
  void publishLibraries() {
    repository.publishLibrary("a:1", "b:1");
    repository.publishLibrary("b:1");
  }

  private List<String> listCachedFileNames() throws IOException {
    try (Stream<Path> paths = Files.walk(home.resolve(".m2/repository"))) {
      return paths.filter(Files::isRegularFile).map(path -> path.getFileName().toString()).toList();
    }
  }

  private void assertNoPartialJar() throws IOException {
    assertThat(listCachedFileNames())
        .doesNotContain("a-1.jar")
        .noneMatch(name -> name.endsWith(".tmp"));
  }

  private static void sendFirstBytes(HttpExchange exchange, long contentLength) throws IOException {
    exchange.sendResponseHeaders(200, contentLength);
    exchange.getResponseBody().write(new byte[10]);
    exchange.getResponseBody().flush();
  }

  @Test
  void sendsNoRequestWhileOffline() throws Exception {
    Resolution resolution = resolveOffline(module);

    assertThat(resolution.missingArtifacts())
        .map(MissingArtifact::coordinates)
        .containsExactly("g:a:1");
    assertThat(repository.getRequestedPaths()).isEmpty();
  }

  @Test
  void givesTheSameResultOfflineAfterADownload() throws Exception {
    Resolution onlineResolution = resolveOnline(module);

    assertThat(resolveOffline(module)).isEqualTo(onlineResolution);
  }

  @Test
  void marksADependencyUnresolvedWhenATransitiveJarIsMissing() throws Exception {
    resolveOnline(module);
    Files.delete(home.resolve(".m2/repository" + getPath("b:1", ".jar")));

    assertThat(resolveOffline(module).dependencies())
        .map(DependencyState::resolved)
        .containsExactly(false);
  }

  @Test
  void downloadsTheSourceJarsThatExist() throws Exception {
    repository.publishFile(getPath("a:1", "-sources.jar"), "sources");

    resolveOnline(module);

    assertThat(listCachedFileNames()).contains("a-1-sources.jar");
  }

  @Test
  void reportsDownloadedJarsOutOfTheTotal() throws Exception {
    resolveOnline(module);

    assertThat(progressReports)
        .containsSubsequence(new Progress("libraries", 0, 2), new Progress("libraries", 2, 2));
  }

  @Test
  void downloadsTheOtherLibrariesWhenOneDoesNotExist() throws Exception {
    Resolution resolution = resolveOnline(createModule("app", "typo:1", "a:1"));

    assertThat(resolution.missingArtifacts())
        .map(MissingArtifact::coordinates)
        .containsExactly("g:typo:1");
  }

  @Test
  void requestsALibraryAgainAfterItWasNotFound() throws Exception {
    resolveOnline(createModule("app", "c:1"));
    repository.publishLibrary("c:1");

    assertThat(resolveOnline(createModule("app", "c:1")).missingArtifacts()).isEmpty();
  }

  @Test
  void discardsAJarWithAWrongChecksum() throws Exception {
    repository.setHandler(JAR_PATH, exchange -> TestRepository.sendContent(exchange, "corrupt"));

    assertThatThrownBy(() -> resolveOnline(module))
        .hasFieldOrPropertyWithValue("code", "CHECKSUM_MISMATCH");
    assertNoPartialJar();
  }

  @Test
  void removesThePartialFileOfADroppedConnection() throws Exception {
    repository.setHandler(
        JAR_PATH,
        exchange -> {
          sendFirstBytes(exchange, 1000);
          throw new IOException("Simulated disconnection");
        });

    assertThatThrownBy(() -> resolveOnline(module))
        .hasFieldOrPropertyWithValue("code", "DOWNLOAD_FAILED");
    assertNoPartialJar();
  }

  @Test
  void refusesAJarThatExceedsTheFreeSpace() throws Exception {
    repository.setHandler(
        JAR_PATH, exchange -> sendFirstBytes(exchange, home.toFile().getTotalSpace()));

    assertThatThrownBy(() -> resolveOnline(module))
        .hasFieldOrPropertyWithValue("code", "LOW_STORAGE");
    assertNoPartialJar();
  }

  /** The test's timeout is shorter than the socket's. */
  @Test
  @Timeout(25)
  void cancelsATransferFromASilentServer() throws Exception {
    repository.setHandler(JAR_PATH, exchange -> request.cancel());

    assertThatThrownBy(() -> resolveOnline(module)).isInstanceOf(CancellationException.class);
    assertNoPartialJar();
  }

  @Test
  void downloadsNoJarWhoseDependenciesAreUnknown() throws Exception {
    repository.setHandler(
        getPath("a:1", ".pom"), exchange -> TestRepository.sendStatus(exchange, 500));

    assertThatThrownBy(() -> resolveOnline(module))
        .hasFieldOrPropertyWithValue("code", "DOWNLOAD_FAILED");
    assertNoPartialJar();
  }

  @Test
  void fallsBackToCentralWhenADeclaredRepositoryFails() throws Exception {
    module.repositories().add(new Repository("broken", repository.getUrl() + "/broken"));
    repository.setHandler(
        "/broken" + JAR_PATH, exchange -> TestRepository.sendStatus(exchange, 401));

    assertThat(resolveOnline(module).missingArtifacts()).isEmpty();
  }

  @Test
  void blocksAnExternalRepositoryWithoutHttps() throws Exception {
    var options = new RepositorySession.Options(home.toString(), false, Mediation.HIGHEST);
    try (RepositorySession session = new RepositorySession(options, request)) {
      List<RemoteRepository> repositories =
          session.getRepositories(List.of(new Repository("plain", "http://repository.invalid")));

      assertThat(repositories).map(RemoteRepository::isBlocked).containsExactly(true, false);
    }
  }
}
