package dev.cortado.tooling.git;

import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.TestServer;
import dev.cortado.tooling.git.WorkingTree.Change;
import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.List;
import java.util.Map;
import org.junit.jupiter.api.AfterEach;
import org.junit.jupiter.api.BeforeEach;
import org.junit.jupiter.api.Test;

class GitMethodsTest extends GitFixture {
  private static final String MARKER_COMMAND = "touch executed";

  private TestServer server;

  @BeforeEach
  void startServer() {
    server = TestServer.openUnconfiguredProject(root, root.resolve(".git/cache"));
  }

  @AfterEach
  void stopServer() throws IOException {
    server.close();
  }

  @Test
  void deletesTheLockFilesOfAKilledServer() throws Exception {
    writeFile(".git/index.lock", "");
    writeFile(".git/refs/heads/main.lock", "");
    writeFile("A.txt", "edited\n");

    commitFile("A.txt");

    assertThat(runGit("log", "-1", "--format=%s")).isEqualTo("Edit A.txt");
  }

  @Test
  void deletesThePartialPackOfAKilledServer() {
    Path partialPack = writeFile(".git/objects/incoming_1.pack", "PACK");

    readStatus();

    assertThat(partialPack).doesNotExist();
  }

  @Test
  void runsNoHook() throws Exception {
    for (String hookName : List.of("pre-commit", "commit-msg", "post-commit")) {
      writeFile(".git/hooks/" + hookName, "#!/bin/sh\n" + MARKER_COMMAND)
          .toFile()
          .setExecutable(true);
    }
    writeFile("A.txt", "edited\n");

    commitFile("A.txt");

    assertThat(root.resolve("executed")).doesNotExist();
  }

  @Test
  void refusesToRunACleanFilter() throws Exception {
    runGit("config", "filter.marker.clean", MARKER_COMMAND);
    writeFile(".gitattributes", "*.txt filter=marker\n");
    writeFile("A.txt", "edited\n");

    assertFailsWith("GIT_EXTERNAL_PROGRAM", () -> commitFile("A.txt"));

    assertThat(root.resolve("executed")).doesNotExist();
  }

  @Test
  void refusesARemoteThatNamesAProgram() throws Exception {
    runGit("remote", "add", "origin", root.toString());
    runGit("config", "remote.origin.uploadpack", MARKER_COMMAND);

    assertFailsWith("GIT_UNSUPPORTED_REMOTE", () -> server.sendRequest("git/fetch", Map.of()));
  }

  @Test
  void ignoresAGitFileThatPointsToAnotherRepository() throws Exception {
    Files.move(root.resolve(".git"), root.resolve("other.git"));
    writeFile(".git", "gitdir: other.git\n");

    assertFailsWith("GIT_NOT_A_REPOSITORY", this::readStatus);
  }

  @Test
  void makesTheFirstCommitOfANewRepository() throws Exception {
    Files.move(root.resolve(".git"), root.resolve("other.git"));

    server.sendRequest("git/init", Map.of());
    commitFile("A.txt");

    assertThat(runGit("log", "--format=%s", "main")).isEqualTo("Edit A.txt");
  }

  @Test
  void excludesBuildOutputButNotAPackageNamedBuild() {
    writeFile("build/classes/Main.class", "");
    writeFile("src/build/classes/Step.java", "");

    assertThat(readStatus().changes())
        .containsExactly(new Change("src/build/classes/Step.java", "added"));
  }

  @Test
  void excludesTheOutputOfEachModule() throws Exception {
    writeFile("core[1]/pom.xml", "");
    commitAll();
    writeFile("core[1]/target/core.jar", "");

    ExcludeFile.excludeBuildOutput(root, List.of("core[1]"));

    assertThat(runGit("status", "--short")).isEmpty();
  }

  private RepositoryStatus readStatus() {
    return server.sendRequest("git/status", Map.of(), RepositoryStatus.class);
  }

  private void commitFile(String path) {
    server.sendRequest(
        "git/commit",
        Map.of("paths", List.of(path), "message", "Edit " + path, "identity", IDENTITY));
  }
}
