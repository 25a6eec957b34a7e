package dev.cortado.tooling.git;

import static org.assertj.core.api.Assertions.assertThat;

import org.junit.jupiter.api.Test;
import org.junit.jupiter.params.ParameterizedTest;
import org.junit.jupiter.params.provider.ValueSource;

class ImportedRepositoryTest extends GitFixture {
  @Test
  void removesATokenFromTheRemoteUrl() throws Exception {
    runGit("remote", "add", "origin", "https://user:secret@example.com/a.git");

    ImportedRepository.sanitizeConfiguration(root);

    assertThat(runGit("remote", "get-url", "origin")).isEqualTo("https://example.com/a.git");
  }

  @ParameterizedTest
  @ValueSource(strings = {"core.hooksPath", "credential.helper", "http.cookieFile", "include.path"})
  void removesAnUnlistedKey(String key) throws Exception {
    runGit("config", key, "untrusted");

    ImportedRepository.sanitizeConfiguration(root);

    assertThat(root.resolve(".git/config")).content().doesNotContain("untrusted");
  }

  @Test
  void keepsTheUpstream() throws Exception {
    commitOnRemoteBranch("main", "A.txt", "remote\n");
    runGit("branch", "--set-upstream-to=origin/main");

    ImportedRepository.sanitizeConfiguration(root);

    assertThat(RepositoryStatus.readUpstream(repository).name()).isEqualTo("origin/main");
  }

  @Test
  void reportsNoChangeForACheckoutMadeOnWindows() throws Exception {
    writeFile("A.txt", "a\r\n");
    runGit("-c", "core.autocrlf=true", "add", "A.txt");
    writeFile("A.txt", "a\r\n");

    ImportedRepository.sanitizeConfiguration(root);

    assertThat(WorkingTree.listChanges(repository)).isEmpty();
  }
}
