package dev.cortado.tooling.git;

import java.time.Duration;
import java.util.concurrent.TimeUnit;
import org.eclipse.jgit.lib.Config;
import org.eclipse.jgit.lib.ConfigConstants;
import org.eclipse.jgit.storage.file.FileBasedConfig;
import org.eclipse.jgit.util.FS;
import org.eclipse.jgit.util.SystemReader;

/** Hides the host's Git configuration and environment, so a workstation behaves as a phone does. */
final class IsolatedSystemReader extends SystemReader.Delegate {
  /** Twice the slowest Linux timer tick, which bounds the resolution of a modification time. */
  private static final Duration TIMESTAMP_RESOLUTION = Duration.ofMillis(20);

  IsolatedSystemReader(SystemReader delegate) {
    super(delegate);
  }

  /** JGit names the host in each reflog entry, and by default looks it up in DNS. */
  @Override
  public String getHostname() {
    return "localhost";
  }

  @Override
  public String getenv(String variable) {
    return null;
  }

  @Override
  public FileBasedConfig openSystemConfig(Config parent, FS fileSystem) {
    return new BuiltInConfig(parent, fileSystem);
  }

  @Override
  public FileBasedConfig openUserConfig(Config parent, FS fileSystem) {
    return new BuiltInConfig(parent, fileSystem);
  }

  @Override
  public FileBasedConfig openJGitConfig(Config parent, FS fileSystem) {
    return new BuiltInConfig(parent, fileSystem);
  }

  private static final class BuiltInConfig extends FileBasedConfig {
    BuiltInConfig(Config parent, FS fileSystem) {
      super(parent, null, fileSystem);
    }

    @Override
    public void load() {}

    @Override
    public boolean isOutdated() {
      return false;
    }

    /**
     * Supplies {@code filesystem.*} for every file store. Without it, JGit measures the resolution
     * by rewriting a probe file inside the project for three seconds.
     */
    @Override
    public long getTimeUnit(
        String section, String subsection, String name, long defaultValue, TimeUnit unit) {
      return section.equals(ConfigConstants.CONFIG_FILESYSTEM_SECTION)
          ? unit.convert(TIMESTAMP_RESOLUTION)
          : defaultValue;
    }
  }
}
