package dev.cortado.tooling.git;

import dev.cortado.tooling.rpc.ToolingException;
import java.io.IOException;
import java.util.List;
import java.util.Set;
import org.eclipse.jgit.lib.Constants;
import org.eclipse.jgit.lib.ObjectId;
import org.eclipse.jgit.lib.Ref;
import org.eclipse.jgit.lib.Repository;
import org.eclipse.jgit.lib.StoredConfig;

/**
 * What is checked out.
 *
 * @param kind {@code branch}, {@code tag} or {@code commit}
 * @param name the short name of the ref, or the abbreviated id of the commit
 */
record Head(String kind, String name) {
  private static final String CONFIG_SECTION = "cortado";
  private static final String CONFIG_KEY = "checkedOutTag";

  static Head readHead(Repository repository) throws IOException {
    Ref head = repository.exactRef(Constants.HEAD);
    if (head.isSymbolic()) {
      return new Head("branch", Repository.shortenRefName(head.getTarget().getName()));
    }
    List<String> tagNames = listTagNames(repository, head.getObjectId());
    if (tagNames.isEmpty()) {
      int length = Constants.OBJECT_ID_ABBREV_STRING_LENGTH;
      return new Head("commit", head.getObjectId().abbreviate(length).name());
    }
    String recordedName = repository.getConfig().getString(CONFIG_SECTION, null, CONFIG_KEY);
    String tagName =
        tagNames.stream()
            .filter(name -> name.equals(recordedName))
            .findFirst()
            .orElse(tagNames.get(0));
    return new Head("tag", Repository.shortenRefName(tagName));
  }

  /** Returns the current branch's short name. */
  static String requireBranch(Repository repository) throws IOException {
    if (!repository.exactRef(Constants.HEAD).isSymbolic()) {
      throw new ToolingException("GIT_DETACHED_HEAD", "HEAD is not a symbolic ref to a branch");
    }
    return repository.getBranch();
  }

  /** A detached HEAD holds only a commit id, which several tags can share. */
  static void recordCheckedOutRef(Repository repository, String refName) throws IOException {
    if (refName.startsWith(Constants.R_TAGS)) {
      StoredConfig config = repository.getConfig();
      config.setString(CONFIG_SECTION, null, CONFIG_KEY, refName);
      config.save();
    }
  }

  private static List<String> listTagNames(Repository repository, ObjectId commitId)
      throws IOException {
    return repository.getAllRefsByPeeledObjectId().getOrDefault(commitId, Set.of()).stream()
        .map(Ref::getName)
        .filter(name -> name.startsWith(Constants.R_TAGS))
        .sorted()
        .toList();
  }
}
