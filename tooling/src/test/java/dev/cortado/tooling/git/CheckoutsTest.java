package dev.cortado.tooling.git;

import static org.assertj.core.api.Assertions.assertThat;

import java.io.File;
import java.util.Set;
import org.eclipse.jgit.lib.Repository;
import org.eclipse.jgit.storage.file.FileRepositoryBuilder;
import org.junit.jupiter.api.Test;

class CheckoutsTest extends GitFixture {
  private static final String TOPIC = "refs/heads/topic";

  @Test
  void createsTheTrackingBranchOfARemoteBranch() throws Exception {
    commitOnRemoteBranch("fix/rounding", "A.txt", "fixed\n");

    Checkouts.checkOutRef(repository, "refs/remotes/origin/fix/rounding", Set.of());

    assertThat(runGit("status", "--short", "--branch"))
        .isEqualTo("## fix/rounding...origin/fix/rounding");
  }

  @Test
  void checksOutTheRemoteBranchThatAnUnbornHeadNames() throws Exception {
    commitOnRemoteBranch("topic", "A.txt", "topic\n");
    runGit("switch", "--orphan", "topic");
    writeFile("A.txt", "conflicting\n");
    writeFile("C.txt", "kept\n");

    Checkouts.checkOutRef(repository, "refs/remotes/origin/topic", Set.of("A.txt"));

    assertThat(runGit("status", "--short", "--branch"))
        .isEqualTo("## topic...origin/topic\n?? C.txt");
  }

  @Test
  void reportsTheChosenTagAmongSeveralOfOneCommit() throws Exception {
    runGit("tag", "v1");
    runGit("tag", "--annotate", "--message=Release", "v2");

    Checkouts.checkOutRef(repository, "refs/tags/v2", Set.of());

    assertThat(Head.readHead(repository)).isEqualTo(new Head("tag", "v2"));
  }

  @Test
  void checksOutABranchThatHasTheNameOfATag() throws Exception {
    commitOnBranch("topic", "A.txt", "topic\n");
    runGit("tag", "topic");

    Checkouts.checkOutRef(repository, TOPIC, Set.of());

    assertThat(root.resolve("A.txt")).hasContent("topic");
  }

  @Test
  void changesNothingWhenAConflictIsNotInDiscardedPaths() throws Exception {
    commitOnBranch("topic", "A.txt", "topic\n");
    writeFile("A.txt", "edited\n");

    assertFailsWith(
        "GIT_CHANGES_CONFLICT", () -> Checkouts.checkOutRef(repository, TOPIC, Set.of()));

    assertThat(runGit("status", "--short", "--branch")).isEqualTo("## main\n M A.txt");
  }

  @Test
  void changesNothingWhenTheTargetExceedsTheFreeSpace() throws Exception {
    commitOnBranch("topic", "A.txt", "x".repeat(3_000_000));
    writeFile("A.txt", "edited\n");
    File workTree =
        new File(repository.getWorkTree().getPath()) {
          @Override
          public long getUsableSpace() {
            return 2_000_000;
          }
        };

    try (Repository nearlyFull = new FileRepositoryBuilder().setWorkTree(workTree).build()) {
      assertFailsWith(
          "LOW_STORAGE", () -> Checkouts.checkOutRef(nearlyFull, TOPIC, Set.of("A.txt")));
    }

    assertThat(runGit("status", "--short", "--branch")).isEqualTo("## main\n M A.txt");
  }

  @Test
  void discardsOnlyTheConflictingChanges() throws Exception {
    commitOnBranch("topic", "A.txt", "topic\n");
    writeFile("A.txt", "edited\n");
    writeFile("B.txt", "edited\n");
    writeFile("C.txt", "new\n");

    Checkouts.checkOutRef(repository, TOPIC, Set.of("A.txt", "B.txt"));

    assertThat(runGit("status", "--short", "--branch")).isEqualTo("## topic\n M B.txt\n?? C.txt");
  }

  @Test
  void findsAnUntrackedFileWhereTheTargetHasADirectory() throws Exception {
    commitOnBranch("topic", "notes/today.txt", "topic\n");
    writeFile("notes", "untracked\n");

    assertThat(Checkouts.findConflicts(repository, TOPIC)).containsExactly("notes");
  }

  @Test
  void findsAnUntrackedDirectoryWhereTheTargetHasAFile() throws Exception {
    commitOnBranch("topic", "notes", "topic\n");
    writeFile("notes/today.txt", "untracked\n");
    writeFile("notes.txt", "untracked\n");

    assertThat(Checkouts.findConflicts(repository, TOPIC)).containsExactly("notes/today.txt");
  }

  @Test
  void fastForwardsAndKeepsOtherChanges() throws Exception {
    commitOnUpstream();
    writeFile("B.txt", "edited\n");

    Checkouts.fastForwardBranch(repository, Set.of());

    assertThat(runGit("status", "--short", "--branch"))
        .isEqualTo("## main...origin/main\n M B.txt");
  }

  @Test
  void refusesToFastForwardOverAChangedFile() throws Exception {
    commitOnUpstream();
    writeFile("A.txt", "edited\n");

    assertFailsWith(
        "GIT_CHANGES_CONFLICT", () -> Checkouts.fastForwardBranch(repository, Set.of()));

    assertThat(root.resolve("A.txt")).hasContent("edited");
  }

  @Test
  void refusesToFastForwardADivergedBranch() throws Exception {
    commitOnUpstream();
    writeFile("B.txt", "local\n");
    commitAll();

    assertFailsWith("GIT_BRANCH_DIVERGED", () -> Checkouts.fastForwardBranch(repository, Set.of()));

    assertThat(runGit("status", "--short", "--branch")).endsWith("[ahead 1, behind 1]");
  }

  private void commitOnUpstream() throws Exception {
    commitOnRemoteBranch("main", "A.txt", "remote\n");
    runGit("branch", "--set-upstream-to=origin/main");
  }
}
