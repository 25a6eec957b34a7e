package dev.cortado.tooling.git;

import static org.eclipse.jgit.lib.ConfigConstants.CONFIG_CORE_SECTION;
import static org.eclipse.jgit.lib.ConfigConstants.CONFIG_KEY_AUTOCRLF;
import static org.eclipse.jgit.lib.ConfigConstants.CONFIG_KEY_FILEMODE;
import static org.eclipse.jgit.lib.ConfigConstants.CONFIG_KEY_SYMLINKS;
import static org.eclipse.jgit.lib.ConfigConstants.CONFIG_KEY_URL;
import static org.eclipse.jgit.lib.ConfigConstants.CONFIG_REMOTE_SECTION;

import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.List;
import java.util.Map;
import org.eclipse.jgit.errors.ConfigInvalidException;
import org.eclipse.jgit.lib.Config;
import org.eclipse.jgit.lib.Constants;
import org.eclipse.jgit.storage.file.FileBasedConfig;

/**
 * Rewrites the configuration of a repository that came in an archive. Its author chose that file,
 * which can hold a token, rewrite URLs or name a cookie file for JGit to overwrite.
 */
public final class ImportedRepository {
  /** Filters stay, so that {@link NonExecutingFileSystem} refuses the files that need one. */
  private static final Map<String, List<String>> RETAINED_KEYS_BY_SECTION =
      Map.of(
          "core", List.of("repositoryformatversion"),
          "extensions", List.of("refstorage", "objectformat"),
          "branch", List.of("remote", "merge"),
          "filter", List.of("clean", "smudge"));

  private ImportedRepository() {}

  /** Does nothing if {@code root} holds no repository. */
  public static void sanitizeConfiguration(Path root) throws IOException {
    if (!Repositories.hasRepository(root)) {
      return;
    }
    Path file = root.resolve(Constants.DOT_GIT).resolve(Constants.CONFIG);
    Config original = readConfig(file);
    Config sanitized = new Config();
    RETAINED_KEYS_BY_SECTION.forEach(
        (section, keys) -> copyKeys(original, sanitized, section, keys));
    for (String remoteName : original.getSubsections(CONFIG_REMOTE_SECTION)) {
      String url = original.getString(CONFIG_REMOTE_SECTION, remoteName, CONFIG_KEY_URL);
      if (url != null) {
        Remotes.configureRemote(sanitized, remoteName, url);
      }
    }
    // Archives lose modes and links, and one made on Windows has CRLF where its commits have LF.
    sanitized.setBoolean(CONFIG_CORE_SECTION, null, CONFIG_KEY_FILEMODE, false);
    sanitized.setBoolean(CONFIG_CORE_SECTION, null, CONFIG_KEY_SYMLINKS, false);
    sanitized.setString(CONFIG_CORE_SECTION, null, CONFIG_KEY_AUTOCRLF, "input");
    Files.writeString(file, sanitized.toText());
  }

  private static Config readConfig(Path file) throws IOException {
    FileBasedConfig config = new FileBasedConfig(file.toFile(), new NonExecutingFileSystem());
    try {
      config.load();
    } catch (ConfigInvalidException exception) {
      throw new IOException("The archive's .git/config is invalid", exception);
    }
    return config;
  }

  private static void copyKeys(Config source, Config target, String section, List<String> keys) {
    List<String> subsections = new ArrayList<>(source.getSubsections(section));
    subsections.add(null);
    for (String subsection : subsections) {
      for (String key : keys) {
        String value = source.getString(section, subsection, key);
        if (value != null) {
          target.setString(section, subsection, key, value);
        }
      }
    }
  }
}
