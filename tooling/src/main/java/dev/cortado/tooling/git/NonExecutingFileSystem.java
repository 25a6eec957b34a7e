package dev.cortado.tooling.git;

import dev.cortado.tooling.rpc.ToolingException;
import java.io.File;
import java.util.Map;
import org.eclipse.jgit.lib.Repository;
import org.eclipse.jgit.util.FS;
import org.eclipse.jgit.util.FS_POSIX;

/** JGit's platform layer, without the ability to start a program that a repository names. */
final class NonExecutingFileSystem extends FS_POSIX {
  NonExecutingFileSystem() {
    // JGit would otherwise start a shell to read the umask.
    setUmask(0022);
  }

  @Override
  public FS newInstance() {
    return new NonExecutingFileSystem();
  }

  @Override
  public File findHook(Repository repository, String hookName) {
    return null;
  }

  /** Fails instead of skipping a filter: skipping one that encrypts would commit plain text. */
  @Override
  public ProcessBuilder runInShell(String command, String[] arguments) {
    throw new ToolingException(
        "GIT_EXTERNAL_PROGRAM",
        "The repository's configuration requires the command " + command,
        Map.of("command", command));
  }
}
