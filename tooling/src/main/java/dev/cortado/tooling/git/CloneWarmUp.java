package dev.cortado.tooling.git;

import dev.cortado.tooling.git.WorkingTree.Identity;
import java.io.IOException;
import java.net.URI;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.HashSet;
import java.util.Random;
import java.util.Set;
import java.util.stream.Collectors;
import org.eclipse.jgit.api.errors.GitAPIException;
import org.eclipse.jgit.lib.Repository;
import org.eclipse.jgit.util.FileUtils;

/** Does a clone's start-up work while the user fills in the form. */
public final class CloneWarmUp {
  private static final int FILE_COUNT = 64;
  private static final int LINE_COUNT = 1000;
  private static final int CLONE_COUNT = 4;

  private CloneWarmUp() {}

  /** Creating an HTTPS connection initializes TLS, and opens no socket. */
  static void loadTrustStore() throws IOException {
    new GuardedConnectionFactory(null).create(URI.create("https://localhost").toURL());
  }

  /** JIT-compiles JGit's hashing, delta resolution and checkout. */
  public static void cloneTemporaryRepository() throws IOException, GitAPIException {
    Path directory = Files.createTempDirectory("git-warm-up");
    try {
      Path origin = directory.resolve("origin");
      Repositories.createRepository(origin);
      Set<String> paths = writeSimilarFiles(origin);
      try (Repository repository = Repositories.openRepository(origin)) {
        WorkingTree.commitChanges(repository, paths, "Warm up", new Identity("", ""));
      }
      for (int index = 0; index < CLONE_COUNT; index++) {
        Repositories.createCloneCommand(directory.resolve("clone" + index))
            .setURI(origin.toString())
            .call()
            .close();
      }
    } finally {
      FileUtils.delete(directory.toFile(), FileUtils.RECURSIVE | FileUtils.IGNORE_ERRORS);
    }
  }

  /** Similar files are packed as deltas. */
  private static Set<String> writeSimilarFiles(Path root) throws IOException {
    String text =
        new Random(0).ints(LINE_COUNT).mapToObj(String::valueOf).collect(Collectors.joining("\n"));
    Set<String> paths = new HashSet<>();
    for (int index = 0; index < FILE_COUNT; index++) {
      String path = "file" + index;
      Files.writeString(root.resolve(path), text.substring(index));
      paths.add(path);
    }
    return paths;
  }
}
