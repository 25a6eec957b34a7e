package dev.cortado.tooling.git;

import dev.cortado.tooling.rpc.ToolingException;
import java.io.File;
import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.LinkOption;
import java.nio.file.Path;
import org.eclipse.jgit.api.CloneCommand;
import org.eclipse.jgit.api.Git;
import org.eclipse.jgit.api.errors.GitAPIException;
import org.eclipse.jgit.lib.Constants;
import org.eclipse.jgit.lib.Repository;
import org.eclipse.jgit.storage.file.FileRepositoryBuilder;
import org.eclipse.jgit.util.FS;
import org.eclipse.jgit.util.SystemReader;

/** The only source of JGit repositories, so that each has the same restrictions. */
final class Repositories {
  static {
    SystemReader.setInstance(new IsolatedSystemReader(SystemReader.getInstance()));
  }

  private static final FS FILE_SYSTEM = new NonExecutingFileSystem();
  static final String INITIAL_BRANCH = "main";

  private Repositories() {}

  static boolean hasRepository(Path root) {
    Path gitDirectory = root.resolve(Constants.DOT_GIT);
    return Files.isDirectory(gitDirectory, LinkOption.NOFOLLOW_LINKS)
        && Files.exists(gitDirectory.resolve(Constants.HEAD));
  }

  /** Names every directory, so that no file in the repository can point JGit outside of it. */
  static Repository openRepository(Path root) throws IOException {
    if (!hasRepository(root)) {
      throw new ToolingException("GIT_NOT_A_REPOSITORY", "The project root has no .git directory");
    }
    File gitDirectory = root.resolve(Constants.DOT_GIT).toFile();
    return new FileRepositoryBuilder()
        .setFS(FILE_SYSTEM)
        .setWorkTree(root.toFile())
        .setGitDir(gitDirectory)
        .setGitCommonDir(gitDirectory)
        .build();
  }

  static void createRepository(Path root) throws GitAPIException {
    Git.init()
        .setFs(FILE_SYSTEM)
        .setDirectory(root.toFile())
        .setInitialBranch(INITIAL_BRANCH)
        .call()
        .close();
  }

  static CloneCommand createCloneCommand(Path root) {
    return Git.cloneRepository().setFs(FILE_SYSTEM).setDirectory(root.toFile());
  }
}
