package dev.cortado.tooling.git;

import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.git.Branches.GitRef;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.params.ParameterizedTest;
import org.junit.jupiter.params.provider.ValueSource;

class BranchesTest extends GitFixture {
  @Test
  void omitsARemoteBranchThatHasALocalBranch() throws Exception {
    commitOnRemoteBranch("topic", "A.txt", "topic\n");
    runGit("update-ref", "refs/remotes/origin/main", "main");

    assertThat(Branches.listRefs(repository))
        .extracting(GitRef::name)
        .containsExactly("main", "origin/topic");
  }

  @Test
  void omitsATagThatNamesNoCommit() throws Exception {
    runGit("tag", "signing-key", "HEAD:A.txt");
    runGit("tag", "v1");

    assertThat(Branches.listRefs(repository))
        .extracting(GitRef::name)
        .containsExactly("main", "v1");
  }

  @Test
  void createsABranchFromATagAndKeepsChanges() throws Exception {
    runGit("switch", "--detach");
    writeFile("A.txt", "edited\n");

    Branches.createBranch(repository, "fix/año");

    assertThat(runGit("status", "--short", "--branch")).isEqualTo("## fix/año\n M A.txt");
  }

  @ParameterizedTest
  @ValueSource(strings = {"two words", "a..b", "-force", "HEAD", "topic.lock"})
  void rejectsAnInvalidName(String name) {
    assertFailsWith("GIT_INVALID_BRANCH_NAME", () -> Branches.createBranch(repository, name));
  }

  @ParameterizedTest
  @ValueSource(strings = {"main", "main/topic"})
  void rejectsANameThatCollidesWithABranch(String name) {
    assertFailsWith("GIT_BRANCH_EXISTS", () -> Branches.createBranch(repository, name));
  }
}
