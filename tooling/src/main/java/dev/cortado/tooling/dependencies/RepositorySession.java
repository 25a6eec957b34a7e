package dev.cortado.tooling.dependencies;

import dev.cortado.tooling.rpc.RequestContext;
import dev.cortado.tooling.rpc.ToolingException;
import java.io.IOException;
import java.nio.file.Path;
import java.util.List;
import java.util.Map;
import org.apache.maven.model.building.ModelBuilder;
import org.apache.maven.settings.Mirror;
import org.apache.maven.settings.Settings;
import org.apache.maven.settings.building.DefaultSettingsBuilderFactory;
import org.apache.maven.settings.building.DefaultSettingsBuildingRequest;
import org.apache.maven.settings.building.SettingsBuildingException;
import org.eclipse.aether.ConfigurationProperties;
import org.eclipse.aether.RepositorySystem;
import org.eclipse.aether.RepositorySystemSession;
import org.eclipse.aether.RepositorySystemSession.CloseableSession;
import org.eclipse.aether.repository.LocalRepository;
import org.eclipse.aether.repository.MirrorSelector;
import org.eclipse.aether.repository.RemoteRepository;
import org.eclipse.aether.repository.RepositoryPolicy;
import org.eclipse.aether.supplier.SessionBuilderSupplier;
import org.eclipse.aether.util.repository.DefaultMirrorSelector;

/** One request's access to the local cache and, if it allows downloads, to remote repositories. */
public final class RepositorySession implements AutoCloseable {
  /**
   * {@code homeDirectory} holds {@code .m2/settings.xml} and the cache, which Maven goals share.
   */
  public record Options(String homeDirectory, boolean allowDownloads, Mediation mediation) {}

  private static final int SOCKET_TIMEOUT_MILLIS = 30_000;

  private final RepositoryComponents components = RepositoryComponents.INSTANCE;
  private final SessionCache cache = new SessionCache();
  private final DirectoryRepositories directoryRepositories = new DirectoryRepositories();
  private final Options options;
  private final DownloadMonitor monitor;
  private final Path cacheDirectory;
  private final CloseableSession session;

  public RepositorySession(Options options, RequestContext request) {
    this.options = options;
    monitor = new DownloadMonitor(request, cache::closeConnections);
    Path mavenDirectory = Path.of(options.homeDirectory(), ".m2");
    Settings settings = readSettings(mavenDirectory.resolve("settings.xml"));
    cacheDirectory =
        settings.getLocalRepository() == null
            ? mavenDirectory.resolve("repository")
            : Path.of(settings.getLocalRepository());
    prepareCacheDirectory();
    session = createSession(settings);
  }

  public RepositorySystem getSystem() {
    return components.get();
  }

  public RepositorySystemSession getSession() {
    return session;
  }

  public ModelBuilder getModelBuilder() {
    return components.getModelBuilder();
  }

  /** Returns {@code declared} and then Maven Central, each replaced by its mirror if it has one. */
  public List<RemoteRepository> getRepositories(List<DeclaredModule.Repository> declared) {
    declared.forEach(repository -> directoryRepositories.addRepository(repository.url()));
    List<RemoteRepository> repositories =
        declared.stream()
            .map(
                repository ->
                    new RemoteRepository.Builder(repository.id(), "default", repository.url())
                        .build())
            .toList();
    return components
        .getRemoteRepositoryManager()
        .aggregateRepositories(
            session,
            getSystem().newResolutionRepositories(session, repositories),
            RepositoryComponents.SUPER_POM_REPOSITORIES,
            true);
  }

  Options getOptions() {
    return options;
  }

  DownloadMonitor getMonitor() {
    return monitor;
  }

  @Override
  public void close() throws IOException {
    session.close();
    cache.closeConnections();
    if (options.allowDownloads()) {
      PartialDownloads.markEnd(cacheDirectory);
    }
  }

  private void prepareCacheDirectory() {
    try {
      PartialDownloads.deleteAbandonedFiles(cacheDirectory);
      if (options.allowDownloads()) {
        PartialDownloads.markStart(cacheDirectory);
      }
    } catch (IOException exception) {
      throw DownloadMonitor.describeFailure(cacheDirectory.toString(), exception);
    }
  }

  private CloseableSession createSession(Settings settings) {
    return options
        .mediation()
        .configureSession(new SessionBuilderSupplier(getSystem()).get())
        // The default manager disregards a cached file once its repository or mirror changes.
        .withLocalRepositories(new LocalRepository(cacheDirectory, "simple"))
        .setOffline(!options.allowDownloads())
        .setWorkspaceReader(directoryRepositories)
        // Files enter the cache by an atomic rename, so a reader need not wait for a download.
        .setConfigProperty(
            "aether.system.named.factory", options.allowDownloads() ? "rwlock-local" : "noop")
        .setConfigProperty(ConfigurationProperties.REQUEST_TIMEOUT, SOCKET_TIMEOUT_MILLIS)
        .setMetadataUpdatePolicy(RepositoryPolicy.UPDATE_POLICY_ALWAYS)
        .setMirrorSelector(createMirrorSelector(settings))
        .setTransferListener(monitor)
        .setCache(cache)
        .build();
  }

  /** Blocks plain HTTP to any host but loopback, as the settings that ship with Maven do. */
  private static MirrorSelector createMirrorSelector(Settings settings) {
    DefaultMirrorSelector selector = new DefaultMirrorSelector();
    for (Mirror mirror : settings.getMirrors()) {
      selector.add(
          mirror.getId(),
          mirror.getUrl(),
          mirror.getLayout(),
          false,
          mirror.isBlocked(),
          mirror.getMirrorOf(),
          mirror.getMirrorOfLayouts());
    }
    return selector.add(
        "http-blocker", "file:///dev/null", "default", false, true, "external:http:*", null);
  }

  private static Settings readSettings(Path settingsFile) {
    try {
      return new DefaultSettingsBuilderFactory()
          .newInstance()
          .build(
              new DefaultSettingsBuildingRequest()
                  .setUserSettingsFile(settingsFile.toFile())
                  .setSystemProperties(System.getProperties()))
          .getEffectiveSettings();
    } catch (SettingsBuildingException exception) {
      throw new ToolingException(
          "MAVEN_SETTINGS_INVALID",
          exception.getMessage(),
          Map.of("reason", exception.getProblems().get(0).getMessage()));
    }
  }
}
