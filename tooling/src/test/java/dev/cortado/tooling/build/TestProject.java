package dev.cortado.tooling.build;

import static org.assertj.core.api.Assertions.assertThat;
import static org.awaitility.Awaitility.await;

import com.google.gson.Gson;
import com.google.gson.JsonObject;
import dev.cortado.tooling.TestServer;
import dev.cortado.tooling.javac.SourceDiagnostic;
import dev.cortado.tooling.workspace.ProjectModel;
import dev.cortado.tooling.workspace.ProjectModule;
import java.io.IOException;
import java.net.URL;
import java.net.URLClassLoader;
import java.nio.file.Files;
import java.nio.file.Path;
import java.time.Duration;
import java.util.ArrayList;
import java.util.List;
import java.util.Map;

/** A project in a temporary directory, with a tooling server that starts on first use. */
public final class TestProject implements AutoCloseable {
  private static final String PUBLISH_DIAGNOSTICS = "textDocument/publishDiagnostics";

  private final Path root;
  private final Path cacheDirectory;
  private ProjectModel model = createModel(createModule("", List.of(), List.of()));
  private TestServer server;

  public TestProject(Path temporaryDirectory) throws IOException {
    root = Files.createDirectories(temporaryDirectory.resolve("project"));
    cacheDirectory = temporaryDirectory.resolve("cache");
  }

  /** Returns a module with sources and resources in {@code src}, and tests in {@code test}. */
  public static ProjectModule createModule(
      String directory, List<String> moduleDependencies, List<String> libraries) {
    List<String> roots = List.of(Path.of(directory, "src").toString());
    List<String> testRoots = List.of(Path.of(directory, "test").toString());
    return new ProjectModule(
        directory,
        roots,
        roots,
        testRoots,
        testRoots,
        moduleDependencies,
        libraries,
        libraries,
        libraries,
        List.of());
  }

  public static ProjectModel createModel(ProjectModule... modules) {
    return new ProjectModel(
        List.of(modules), ProjectModel.DEFAULT_LANGUAGE_LEVEL, List.of(), false);
  }

  public TestServer getServer() {
    if (server == null) {
      server = TestServer.openUnconfiguredProject(root, cacheDirectory);
      setModel(model);
    }
    return server;
  }

  public void setModel(ProjectModel newModel) {
    model = newModel;
    if (server != null) {
      server.sendNotification("project/configure", model);
    }
  }

  public void setLanguageLevel(int level) {
    setModel(new ProjectModel(model.modules(), level, List.of(), false));
  }

  public void setLibrary(Path library, boolean allowsProcessors) {
    ProjectModule module = createModule("", List.of(), List.of(library.toString()));
    setModel(new ProjectModel(List.of(module), model.languageLevel(), List.of(), allowsProcessors));
  }

  /** Configures the modules {@code core} and {@code app}, which depends on it. */
  public void useTwoModules() {
    setModel(
        createModel(
            createModule("core", List.of(), List.of()),
            createModule("app", List.of("core"), List.of())));
  }

  public Path resolvePath(String relativePath) {
    return root.resolve(relativePath);
  }

  public void writeFile(String relativePath, String text) {
    TestServer.writeFile(root, relativePath, text);
  }

  /** Saves and opens a file, and returns its diagnostics. */
  public List<SourceDiagnostic> openFile(String relativePath, String text) {
    writeFile(relativePath, text);
    return waitForVersion(getServer().openDocument(relativePath, text));
  }

  /** Changes an open file without saving it, and returns its diagnostics. */
  public List<SourceDiagnostic> editFile(String relativePath, String text) {
    return waitForVersion(getServer().changeDocument(relativePath, text));
  }

  /** Returns the codes of the diagnostics that were last published for a file. */
  public List<String> getPublishedCodes(String relativePath) {
    return getServer().getNotifications(PUBLISH_DIAGNOSTICS).stream()
        .filter(params -> params.get("uri").getAsString().equals(server.getUri(relativePath)))
        .reduce((earlier, later) -> later)
        .map(params -> readDiagnostics(params).stream().map(SourceDiagnostic::code).toList())
        .orElse(List.of());
  }

  public void waitForCodes(String relativePath, String... expectedCodes) {
    getServer();
    await()
        .atMost(Duration.ofMinutes(2))
        .pollInterval(Duration.ofMillis(10))
        .untilAsserted(
            () -> assertThat(getPublishedCodes(relativePath)).containsExactly(expectedCodes));
  }

  /** Builds, and returns each error as {@code path:line:code}. */
  public List<String> listBuildErrors() {
    return buildProject(Map.of()).diagnostics().stream()
        .map(error -> error.path() + ":" + error.line() + ":" + error.code())
        .toList();
  }

  @Override
  public void close() throws IOException {
    if (server != null) {
      server.close();
      server = null;
    }
  }

  CompileResult buildProject(Map<String, ?> params) {
    return getServer().sendRequest("build/compile", params, CompileResult.class);
  }

  CompileResult buildSuccessfully() {
    CompileResult result = buildProject(Map.of());
    assertThat(result.diagnostics()).isEmpty();
    return result;
  }

  /**
   * Builds, and returns the static field {@code VALUE} of a class that the last module can load.
   */
  Object buildAndReadValue(String className) throws IOException, ReflectiveOperationException {
    List<CompileResult.ModuleOutput> modules = buildSuccessfully().modules();
    return readValue(modules.get(modules.size() - 1).runtimeClassPath(), className);
  }

  static Object readValue(List<String> classPath, String className)
      throws IOException, ReflectiveOperationException {
    List<URL> urls = new ArrayList<>();
    for (String entry : classPath) {
      urls.add(Path.of(entry).toUri().toURL());
    }
    try (URLClassLoader loader = new URLClassLoader(urls.toArray(URL[]::new), null)) {
      return loader.loadClass(className).getField("VALUE").get(null);
    }
  }

  /** Returns how many files the server has compiled since its notifications were last cleared. */
  int countCompiledFiles() {
    return getServer().getNotifications("window/logMessage").stream()
        .mapToInt(params -> Integer.parseInt(params.get("message").getAsString().split(" ")[1]))
        .sum();
  }

  private List<SourceDiagnostic> waitForVersion(int version) {
    return readDiagnostics(
        server.waitForNotification(
            PUBLISH_DIAGNOSTICS,
            params -> params.has("version") && params.get("version").getAsInt() == version));
  }

  private static List<SourceDiagnostic> readDiagnostics(JsonObject params) {
    return List.of(new Gson().fromJson(params.get("diagnostics"), SourceDiagnostic[].class));
  }
}
