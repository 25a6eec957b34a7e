package dev.cortado.tooling.git;

import static java.nio.charset.StandardCharsets.UTF_8;
import static org.assertj.core.api.Assertions.assertThat;
import static org.assertj.core.api.Assertions.assertThatThrownBy;

import dev.cortado.tooling.TestServer;
import dev.cortado.tooling.rpc.ToolingException;
import java.io.IOException;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.List;
import org.assertj.core.api.ThrowableAssert.ThrowingCallable;
import org.eclipse.jgit.lib.Repository;
import org.junit.jupiter.api.AfterEach;
import org.junit.jupiter.api.BeforeEach;
import org.junit.jupiter.api.io.TempDir;

/** A repository with {@code A.txt} and {@code B.txt} on {@code main}, made and checked by Git. */
abstract class GitFixture {
  static final WorkingTree.Identity IDENTITY = new WorkingTree.Identity("Test", "test@example.com");

  @TempDir Path root;
  Repository repository;

  @BeforeEach
  void createRepository() throws Exception {
    runGit("init", "--initial-branch=main");
    writeFile("A.txt", "a\n");
    writeFile("B.txt", "b\n");
    commitAll();
    repository = Repositories.openRepository(root);
  }

  @AfterEach
  void closeRepository() {
    repository.close();
  }

  Path writeFile(String relativePath, String text) {
    return TestServer.writeFile(root, relativePath, text);
  }

  void commitAll() throws Exception {
    runGit("add", "--all");
    runGit("commit", "--message=Update the files");
  }

  /** Creates {@code branch} with one more commit than {@code main}, and returns to {@code main}. */
  void commitOnBranch(String branch, String relativePath, String text) throws Exception {
    runGit("switch", "--create", branch);
    writeFile(relativePath, text);
    commitAll();
    runGit("switch", "main");
  }

  /** Like {@link #commitOnBranch}, for a branch that was fetched from {@code origin}. */
  void commitOnRemoteBranch(String branch, String relativePath, String text) throws Exception {
    runGit("remote", "add", "origin", "https://example.com/repository.git");
    commitOnBranch("fetched", relativePath, text);
    runGit("update-ref", "refs/remotes/origin/" + branch, "fetched");
    runGit("branch", "--delete", "--force", "fetched");
  }

  /** Returns the command's output, without its final line break. */
  String runGit(String... arguments) throws IOException, InterruptedException {
    List<String> command =
        new ArrayList<>(
            List.of("git", "-c", "user.name=Test", "-c", "user.email=test@example.com"));
    command.addAll(List.of(arguments));
    ProcessBuilder builder = new ProcessBuilder(command).directory(root.toFile());
    builder.environment().put("GIT_CONFIG_GLOBAL", "/dev/null");
    Process process = builder.redirectErrorStream(true).start();
    String output = new String(process.getInputStream().readAllBytes(), UTF_8);
    assertThat(process.waitFor()).as(output).isZero();
    return output.stripTrailing();
  }

  static void assertFailsWith(String expectedCode, ThrowingCallable action) {
    assertThatThrownBy(action)
        .isInstanceOf(ToolingException.class)
        .hasFieldOrPropertyWithValue("code", expectedCode);
  }
}
