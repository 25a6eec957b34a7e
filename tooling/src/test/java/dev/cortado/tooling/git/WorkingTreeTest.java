package dev.cortado.tooling.git;

import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.git.WorkingTree.Change;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.Set;
import org.eclipse.jgit.api.Git;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.api.io.TempDir;

class WorkingTreeTest extends GitFixture {
  private static final Set<String> CHANGED_PATHS = Set.of("A.txt", "B.txt", "docs/Año.txt");

  @Test
  void listsEachKindOfChange() throws Exception {
    makeEachKindOfChange();

    assertThat(WorkingTree.listChanges(repository))
        .containsExactly(
            new Change("A.txt", "modified"),
            new Change("B.txt", "deleted"),
            new Change("docs/Año.txt", "added"));
  }

  @Test
  void findsNoChangeInACloneWithSpecialFiles(@TempDir Path cloneRoot) throws Exception {
    writeFile(".gitattributes", "* text=auto\n*.bat text eol=crlf\n*.png filter=lfs\n");
    writeFile("gradlew.bat", "@echo off\r\n");
    writeFile("logo.png", "pointer\n");
    writeFile("gradlew", "#!/bin/sh\n").toFile().setExecutable(true);
    Files.createSymbolicLink(root.resolve("link"), Path.of("A.txt"));
    runGit("clone", ".", "submodule");
    commitAll();

    try (Git clone = Repositories.createCloneCommand(cloneRoot).setURI(root.toString()).call()) {
      assertThat(WorkingTree.listChanges(clone.getRepository())).isEmpty();
    }
  }

  @Test
  void omitsANestedRepository() throws Exception {
    runGit("clone", ".", "nested");

    assertThat(WorkingTree.listChanges(repository)).isEmpty();
  }

  @Test
  void discardsEachKindOfChange() throws Exception {
    makeEachKindOfChange();

    WorkingTree.discardChanges(repository, CHANGED_PATHS);

    assertThat(runGit("status", "--short")).isEmpty();
    assertThat(root.resolve("docs")).doesNotExist();
  }

  @Test
  void discardsChangesThatGitStaged() throws Exception {
    makeEachKindOfChange();
    runGit("add", "--all");

    WorkingTree.discardChanges(repository, CHANGED_PATHS);

    assertThat(runGit("status", "--short")).isEmpty();
  }

  @Test
  void discardsOnlyTheGivenPaths() throws Exception {
    makeEachKindOfChange();

    WorkingTree.discardChanges(repository, Set.of("B.txt"));

    assertThat(runGit("status", "--short")).isEqualTo(" M A.txt\n?? docs/");
  }

  @Test
  void discardsALinkWithoutItsTarget(@TempDir Path otherProject) throws Exception {
    Path target = Files.writeString(otherProject.resolve("Main.java"), "class Main {}");
    Files.createSymbolicLink(root.resolve("link"), otherProject);

    WorkingTree.discardChanges(repository, Set.of("link", "link/Main.java"));

    assertThat(runGit("status", "--short")).isEmpty();
    assertThat(target).exists();
  }

  @Test
  void refusesToRestoreAFileOverADirectory() throws Exception {
    Files.delete(root.resolve("A.txt"));
    Path newFile = writeFile("A.txt/new.txt", "new\n");

    assertFailsWith("FILE_EXISTS", () -> WorkingTree.discardChanges(repository, Set.of("A.txt")));

    assertThat(newFile).exists();
  }

  @Test
  void refusesToRestoreADirectoryOverAFile() throws Exception {
    writeFile("docs/C.txt", "c\n");
    commitAll();
    runGit("rm", "docs/C.txt");
    Path newFile = writeFile("docs", "new\n");

    assertFailsWith(
        "FILE_EXISTS", () -> WorkingTree.discardChanges(repository, Set.of("docs/C.txt")));

    assertThat(newFile).hasContent("new");
  }

  @Test
  void commitsEachKindOfChange() throws Exception {
    makeEachKindOfChange();

    WorkingTree.commitChanges(repository, CHANGED_PATHS, "Update", IDENTITY);

    assertThat(runGit("status", "--short") + runGit("fsck", "--strict")).isEmpty();
  }

  @Test
  void commitsOnlyTheGivenPaths() throws Exception {
    makeEachKindOfChange();
    runGit("add", "--all");

    WorkingTree.commitChanges(repository, Set.of("A.txt"), "Update", IDENTITY);

    assertThat(runGit("show", "--format=", "--name-only")).isEqualTo("A.txt");
  }

  @Test
  void commitsTheMessageAndIdentityAsTyped() throws Exception {
    writeFile("A.txt", "edited\n");

    WorkingTree.commitChanges(repository, Set.of("A.txt"), "#12 Corrige el año", IDENTITY);

    assertThat(runGit("log", "-1", "--format=%an|%ce|%s"))
        .isEqualTo("Test|test@example.com|#12 Corrige el año");
  }

  @Test
  void refusesToCommitOnADetachedHead() throws Exception {
    runGit("switch", "--detach");
    writeFile("A.txt", "edited\n");

    assertFailsWith(
        "GIT_DETACHED_HEAD",
        () -> WorkingTree.commitChanges(repository, Set.of("A.txt"), "Update", IDENTITY));
  }

  @Test
  void refusesAnEmptyCommit() {
    assertFailsWith(
        "GIT_NOTHING_TO_COMMIT",
        () -> WorkingTree.commitChanges(repository, Set.of("A.txt"), "Update", IDENTITY));
  }

  private void makeEachKindOfChange() throws Exception {
    writeFile("A.txt", "edited\n");
    Files.delete(root.resolve("B.txt"));
    writeFile("docs/Año.txt", "new\n");
  }
}
