package dev.cortado.tooling.git;

import dev.cortado.tooling.git.WorkingTree.Identity;
import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.Set;
import org.eclipse.jgit.api.errors.GitAPIException;
import org.eclipse.jgit.lib.Repository;
import org.eclipse.jgit.util.FileUtils;

/** Loads JGit and compiles its hashing while the user fills in the Clone form. */
final class CloneWarmUp {
  private static final String FILE_NAME = "data";
  private static final int FILE_SIZE_BYTES = 256 * 1024;

  private CloneWarmUp() {}

  static void cloneTemporaryRepository() throws IOException, GitAPIException {
    Path directory = Files.createTempDirectory("git-warm-up");
    try {
      Path origin = directory.resolve("origin");
      Repositories.createRepository(origin);
      Files.write(origin.resolve(FILE_NAME), new byte[FILE_SIZE_BYTES]);
      try (Repository repository = Repositories.openRepository(origin)) {
        WorkingTree.commitChanges(repository, Set.of(FILE_NAME), "Warm up", new Identity("", ""));
      }
      Repositories.createCloneCommand(directory.resolve("clone"))
          .setURI(origin.toString())
          .call()
          .close();
    } finally {
      FileUtils.delete(directory.toFile(), FileUtils.RECURSIVE | FileUtils.IGNORE_ERRORS);
    }
  }
}
