package dev.cortado.tooling.dependencies;

import static java.nio.charset.StandardCharsets.UTF_8;

import com.sun.net.httpserver.HttpExchange;
import com.sun.net.httpserver.HttpHandler;
import com.sun.net.httpserver.HttpServer;
import dev.cortado.tooling.TestServer;
import java.io.IOException;
import java.net.InetAddress;
import java.net.InetSocketAddress;
import java.nio.file.Path;
import java.util.Arrays;
import java.util.List;
import java.util.Map;
import java.util.concurrent.ConcurrentHashMap;
import java.util.concurrent.CopyOnWriteArrayList;
import java.util.stream.Collectors;
import org.apache.commons.codec.digest.DigestUtils;

/**
 * A Maven repository on loopback. Its artifacts, named {@code artifactId:version}, are in group
 * {@code g}.
 */
public final class TestRepository implements AutoCloseable {
  private final Map<String, HttpHandler> handlersByPath = new ConcurrentHashMap<>();
  private final List<String> requestedPaths = new CopyOnWriteArrayList<>();
  private final HttpServer server;

  /** Makes the repository the mirror of Maven Central for {@code homeDirectory}. */
  public TestRepository(Path homeDirectory) throws IOException {
    server = HttpServer.create(new InetSocketAddress(InetAddress.getByName("127.0.0.1"), 0), 0);
    server.createContext("/", this::handleExchange);
    server.start();
    TestServer.writeFile(
        homeDirectory,
        ".m2/settings.xml",
        """
        <settings><mirrors><mirror>
          <id>loopback</id><mirrorOf>central</mirrorOf><url>%s</url>
        </mirror></mirrors></settings>
        """
            .formatted(getUrl()));
  }

  public static String renderPom(String artifact, String content) {
    return """
    <project>
      <modelVersion>4.0.0</modelVersion>%s
      %s
    </project>
    """
        .formatted(renderCoordinates(artifact), content);
  }

  /**
   * {@code artifact} is {@code artifactId}, optionally followed by {@code :version} and {@code
   * :scope}.
   */
  public static String renderCoordinates(String artifact) {
    String[] parts = artifact.split(":");
    return "<groupId>g</groupId><artifactId>"
        + parts[0]
        + "</artifactId>"
        + (parts.length > 1 ? "<version>" + parts[1] + "</version>" : "")
        + (parts.length > 2 ? "<scope>" + parts[2] + "</scope>" : "")
        + (artifact.endsWith(":import") ? "<type>pom</type>" : "");
  }

  /** Returns a {@code dependencies} element with one line for each of {@code artifacts}. */
  public static String renderDependencies(String... artifacts) {
    return Arrays.stream(artifacts)
        .map(artifact -> "<dependency>" + renderCoordinates(artifact) + "</dependency>")
        .collect(Collectors.joining("\n", "<dependencies>", "</dependencies>"));
  }

  public static String renderManagement(String... artifacts) {
    return "<dependencyManagement>" + renderDependencies(artifacts) + "</dependencyManagement>";
  }

  public static List<String> getFileNames(List<String> classPath) {
    return classPath.stream().map(entry -> Path.of(entry).getFileName().toString()).toList();
  }

  public String getUrl() {
    return "http://127.0.0.1:" + server.getAddress().getPort();
  }

  public List<String> getRequestedPaths() {
    return requestedPaths;
  }

  public void publishLibrary(String artifact, String... dependencies) {
    publishPom(artifact, renderDependencies(dependencies));
    publishFile(getPath(artifact, ".jar"), "jar of " + artifact);
  }

  public void publishPom(String artifact, String content) {
    publishFile(getPath(artifact, ".pom"), renderPom(artifact, content));
  }

  public void publishFile(String path, String content) {
    setHandler(path, exchange -> sendContent(exchange, content));
    setHandler(path + ".sha1", exchange -> sendContent(exchange, DigestUtils.sha1Hex(content)));
  }

  public static String getPath(String artifact, String suffix) {
    return "/g/" + artifact.replace(':', '/') + "/" + artifact.replace(':', '-') + suffix;
  }

  void setHandler(String path, HttpHandler handler) {
    handlersByPath.put(path, handler);
  }

  static void sendContent(HttpExchange exchange, String content) throws IOException {
    byte[] bytes = content.getBytes(UTF_8);
    exchange.sendResponseHeaders(200, bytes.length);
    exchange.getResponseBody().write(bytes);
    exchange.close();
  }

  static void sendStatus(HttpExchange exchange, int status) throws IOException {
    exchange.sendResponseHeaders(status, -1);
    exchange.close();
  }

  @Override
  public void close() {
    server.stop(0);
  }

  private void handleExchange(HttpExchange exchange) throws IOException {
    String path = exchange.getRequestURI().getPath();
    requestedPaths.add(path);
    // A reused connection waits for a delayed acknowledgement on each response.
    exchange.getResponseHeaders().set("Connection", "close");
    handlersByPath.getOrDefault(path, unknown -> sendStatus(unknown, 404)).handle(exchange);
  }
}
