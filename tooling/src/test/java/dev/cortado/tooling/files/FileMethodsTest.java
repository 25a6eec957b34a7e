package dev.cortado.tooling.files;

import static dev.cortado.tooling.TestServer.writeFile;
import static org.assertj.core.api.Assertions.assertThat;
import static org.assertj.core.api.Assertions.assertThatThrownBy;
import static org.awaitility.Awaitility.await;

import com.google.gson.Gson;
import dev.cortado.tooling.TestServer;
import java.io.IOException;
import java.nio.channels.FileChannel;
import java.nio.file.Files;
import java.nio.file.Path;
import java.nio.file.StandardCopyOption;
import java.nio.file.attribute.FileTime;
import java.time.Duration;
import java.util.List;
import java.util.Map;
import java.util.Set;
import java.util.concurrent.Callable;
import java.util.stream.Collectors;
import java.util.stream.IntStream;
import java.util.stream.Stream;
import org.junit.jupiter.api.AfterEach;
import org.junit.jupiter.api.BeforeEach;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.api.io.TempDir;

class FileMethodsTest {
  @TempDir Path directory;
  private Path root;
  private TestServer server;

  @BeforeEach
  void openProject() {
    root = directory.resolve("project");
    writeFile(root, "src/Main.java", "class Main {}");
    server = TestServer.openUnconfiguredProject(root, directory.resolve("cache"));
    listNodes();
  }

  @AfterEach
  void closeServer() throws IOException {
    server.close();
  }

  @Test
  void listsDirectoriesAndFiles() {
    assertThat(listNodes())
        .extracting(node -> node.path() + " " + node.kind() + " " + node.size())
        .containsExactly("src DIRECTORY 0", "src/Main.java FILE 13");
  }

  @Test
  void omitsGitDataAndBuildOutput() {
    writeFile(root, "pom.xml", "");
    writeFile(root, "app/build.gradle", "");
    Stream.of(".git/HEAD", "target/a.jar", "app/build/a.jar", "build/classes/Main.class")
        .forEach(path -> writeFile(root, path, ""));

    assertThat(rescanPaths())
        .containsExactly("app", "app/build.gradle", "build", "pom.xml", "src", "src/Main.java");
  }

  @Test
  void omitsTheClassesOfAMavenModule() {
    writeFile(root, "core/pom.xml", "");
    writeFile(root, "core/build/classes/A.class", "");

    assertThat(rescanPaths()).noneMatch(path -> path.startsWith("core/build/"));
  }

  @Test
  void keepsPackagesNamedLikeBuildOutput() {
    writeFile(root, "src/build/A.java", "");
    writeFile(root, "src/target/B.java", "");

    assertThat(rescanPaths()).contains("src/build/A.java", "src/target/B.java");
  }

  @Test
  void listsASymbolicLinkCycleAsOneEntry() throws IOException {
    Files.createSymbolicLink(root.resolve("src/loop"), Path.of(".."));

    assertThat(rescanPaths()).containsExactly("src", "src/Main.java", "src/loop");
  }

  @Test
  void doesNotRefreshThroughASymbolicLink() throws IOException {
    writeFile(directory, "other/secret.txt", "");
    Files.createSymbolicLink(root.resolve("link"), Path.of("../other"));

    refreshPath("link/secret.txt");

    assertThat(listNodes())
        .filteredOn(node -> node.path().startsWith("link"))
        .extracting(FileNode::linkTarget)
        .containsExactly("../other");
  }

  @Test
  void reportsAChangeThatKeepsSizeAndMtime() throws IOException {
    Path file = root.resolve("src/Main.java");
    Path replacement = writeFile(directory, "replacement", "class Niam {}");
    Files.setLastModifiedTime(replacement, Files.getLastModifiedTime(file));

    Files.move(replacement, file, StandardCopyOption.ATOMIC_MOVE);

    waitUntil(() -> !getChangedPaths().isEmpty());
    assertThat(getChangedPaths()).containsExactly("src/Main.java");
  }

  @Test
  void ignoresAnMtimeChangeWithEqualContent() throws IOException {
    Files.setLastModifiedTime(root.resolve("src/Main.java"), FileTime.fromMillis(1000));

    refreshPath("");

    assertThat(getChangedPaths()).isEmpty();
  }

  @Test
  void reportsASaveByRenameAsAChange() throws IOException {
    Files.move(root.resolve("src/Main.java"), root.resolve("src/Main.java~"));
    writeFile(root, "src/Main.java", "class Main { int x; }");

    waitUntil(() -> getChangedPaths().contains("src/Main.java"));
    assertThat(getDeletedPaths()).isEmpty();
  }

  @Test
  void reportsEveryDescendantOfARemovedDirectory() throws IOException {
    Files.move(root.resolve("src"), directory.resolve("removed"));

    waitUntil(() -> !getDeletedPaths().isEmpty());
    assertThat(getDeletedPaths()).containsOnly("src", "src/Main.java");
  }

  @Test
  void watchesARenamedDirectoryUnderItsNewPath() throws IOException {
    Files.move(root.resolve("src"), root.resolve("source"));
    waitUntil(() -> getChangedPaths().contains("source/Main.java"));
    server.clearNotifications();

    writeFile(root, "source/Other.java", "");

    waitUntil(() -> !getChangedPaths().isEmpty());
    assertThat(getChangedPaths()).containsExactly("source/Other.java");
  }

  @Test
  void reportsTheDeletionOfARootThatIsStillOpen() throws IOException {
    FileChannel rootHandle = FileChannel.open(root);
    try (rootHandle) {
      Files.delete(root.resolve("src/Main.java"));
      Files.delete(root.resolve("src"));
      Files.delete(root);

      waitUntil(() -> getDeletedPaths().contains(""));
    }
    assertThat(listNodes()).isEmpty();
  }

  @Test
  void reports2000ChangesInFewNotifications() {
    List<String> paths =
        IntStream.range(0, 2000).mapToObj(index -> "src/File" + index + ".txt").toList();

    paths.forEach(path -> writeFile(root, path, path));

    waitUntil(() -> getChangedPaths().containsAll(paths));
    assertThat(server.getNotifications("files/didChange")).hasSizeLessThan(200);
  }

  @Test
  void refusesAPathOutsideTheProject() {
    assertThatThrownBy(() -> refreshPath("../other"))
        .hasFieldOrPropertyWithValue("code", "PATH_OUTSIDE_PROJECT");
  }

  private List<FileNode> listNodes() {
    return List.of(server.sendRequest("files/list", Map.of(), FileNode[].class));
  }

  private void refreshPath(String path) {
    server.sendRequest("files/refresh", Map.of("paths", List.of(path)));
  }

  private List<String> rescanPaths() {
    refreshPath("");
    return listNodes().stream().map(FileNode::path).toList();
  }

  private Stream<FileChanges> streamChanges() {
    return server.getNotifications("files/didChange").stream()
        .map(json -> new Gson().fromJson(json, FileChanges.class));
  }

  private Set<String> getChangedPaths() {
    return streamChanges()
        .flatMap(changes -> changes.changedNodes().stream().map(FileNode::path))
        .collect(Collectors.toSet());
  }

  private List<String> getDeletedPaths() {
    return streamChanges().flatMap(changes -> changes.deletedPaths().stream()).toList();
  }

  private static void waitUntil(Callable<Boolean> condition) {
    await().atMost(Duration.ofMinutes(1)).pollInterval(Duration.ofMillis(10)).until(condition);
  }
}
