package dev.cortado.tooling;

import dev.cortado.tooling.rpc.TestClient;
import java.io.IOException;
import java.io.UncheckedIOException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.List;
import java.util.Map;

/** The whole tooling server, in process, with a client that drives it through the protocol. */
public final class TestServer extends TestClient {
  private final Path root;
  private int documentVersion;

  private TestServer(Path root, Map<String, ?> initializeParams) {
    super(ToolingServer::serveClient);
    this.root = root;
    sendRequest("initialize", initializeParams);
  }

  /** Opens {@code root} as a plain project with sources in {@code src}. */
  public static TestServer openProject(Path root) {
    return new TestServer(root, Map.of("rootUri", root.toUri().toString()));
  }

  /** Opens {@code root} as the app does: the server waits for {@code project/configure}. */
  public static TestServer openUnconfiguredProject(Path root, Path cacheDirectory) {
    Map<String, String> options = Map.of("cacheDirectory", cacheDirectory.toString());
    return new TestServer(
        root, Map.of("rootUri", root.toUri().toString(), "initializationOptions", options));
  }

  public static TestServer startWithoutProject() {
    return new TestServer(null, Map.of());
  }

  /** Writes {@code text} to {@code relativePath} under {@code root}, creating its directories. */
  public static Path writeFile(Path root, String relativePath, String text) {
    Path path = root.resolve(relativePath);
    try {
      Files.createDirectories(path.getParent());
      return Files.writeString(path, text);
    } catch (IOException exception) {
      throw new UncheckedIOException(exception);
    }
  }

  public String getUri(String relativePath) {
    return root.resolve(relativePath).toUri().toString();
  }

  /** Returns the document's version. */
  public int openDocument(String relativePath, String text) {
    Map<String, ?> item =
        Map.of("uri", getUri(relativePath), "version", ++documentVersion, "text", text);
    sendNotification("textDocument/didOpen", Map.of("textDocument", item));
    return documentVersion;
  }

  /** Replaces the document's whole text and returns its new version. */
  public int changeDocument(String relativePath, String text) {
    Map<String, ?> item = Map.of("uri", getUri(relativePath), "version", ++documentVersion);
    sendNotification(
        "textDocument/didChange",
        Map.of("textDocument", item, "contentChanges", List.of(Map.of("text", text))));
    return documentVersion;
  }

  public void closeDocument(String relativePath) {
    sendNotification(
        "textDocument/didClose", Map.of("textDocument", Map.of("uri", getUri(relativePath))));
  }
}
