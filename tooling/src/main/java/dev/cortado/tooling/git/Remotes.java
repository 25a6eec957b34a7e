package dev.cortado.tooling.git;

import static org.eclipse.jgit.lib.ConfigConstants.CONFIG_BRANCH_SECTION;
import static org.eclipse.jgit.lib.ConfigConstants.CONFIG_FETCH_SECTION;
import static org.eclipse.jgit.lib.ConfigConstants.CONFIG_KEY_MERGE;
import static org.eclipse.jgit.lib.ConfigConstants.CONFIG_KEY_REMOTE;
import static org.eclipse.jgit.lib.ConfigConstants.CONFIG_KEY_URL;
import static org.eclipse.jgit.lib.ConfigConstants.CONFIG_REMOTE_SECTION;

import dev.cortado.tooling.rpc.RequestContext;
import dev.cortado.tooling.rpc.ToolingException;
import java.io.IOException;
import java.util.Map;
import java.util.Objects;
import java.util.Optional;
import org.eclipse.jgit.api.FetchCommand;
import org.eclipse.jgit.api.Git;
import org.eclipse.jgit.api.PushCommand;
import org.eclipse.jgit.lib.BranchConfig;
import org.eclipse.jgit.lib.Config;
import org.eclipse.jgit.lib.Constants;
import org.eclipse.jgit.lib.Repository;
import org.eclipse.jgit.lib.StoredConfig;
import org.eclipse.jgit.lib.SubmoduleConfig.FetchRecurseSubmodulesMode;
import org.eclipse.jgit.transport.PushResult;
import org.eclipse.jgit.transport.RefSpec;
import org.eclipse.jgit.transport.RemoteRefUpdate;
import org.eclipse.jgit.transport.TagOpt;

/** Exchanges commits with the current branch's remote, which is {@code origin} by default. */
final class Remotes {
  record TransferParams(GitCredential credential, long reservedBytes) {}

  private Remotes() {}

  static Optional<String> findRemoteUrl(Repository repository) throws IOException {
    Config config = repository.getConfig();
    String url = config.getString(CONFIG_REMOTE_SECTION, getRemoteName(repository), CONFIG_KEY_URL);
    return Optional.ofNullable(url).map(Remotes::removeUserInfo);
  }

  static void setRemoteUrl(Repository repository, String url) throws IOException {
    String remoteName = getRemoteName(repository);
    StoredConfig config = repository.getConfig();
    configureRemote(config, remoteName, url);
    config.save();
  }

  static void configureRemote(Config config, String remoteName, String url) {
    String refSpec = "+refs/heads/*:refs/remotes/" + remoteName + "/*";
    config.setString(CONFIG_REMOTE_SECTION, remoteName, CONFIG_KEY_URL, removeUserInfo(url));
    config.setString(CONFIG_REMOTE_SECTION, remoteName, CONFIG_FETCH_SECTION, refSpec);
  }

  static void fetchRefs(Repository repository, TransferParams params, RequestContext request)
      throws Exception {
    FetchCommand command =
        Git.wrap(repository)
            .fetch()
            .setRemote(requireRemoteName(repository))
            .setTagOpt(TagOpt.FETCH_TAGS)
            .setRemoveDeletedRefs(true)
            .setRecurseSubmodules(FetchRecurseSubmodulesMode.NO)
            .setProgressMonitor(createMonitor(repository, params, request));
    new Transfer(request, params.credential()).callCommand(command);
  }

  /**
   * Pushes the current branch, never by force, to the remote branch of the same name, which becomes
   * its upstream.
   */
  static void pushBranch(Repository repository, TransferParams params, RequestContext request)
      throws Exception {
    String branch = Head.requireBranch(repository);
    String refName = Constants.R_HEADS + branch;
    String remoteName = requireRemoteName(repository);
    PushCommand command =
        Git.wrap(repository)
            .push()
            .setRemote(remoteName)
            .setRefSpecs(new RefSpec().setSourceDestination(refName, refName))
            .setProgressMonitor(createMonitor(repository, params, request));
    for (PushResult result : new Transfer(request, params.credential()).callCommand(command)) {
      checkPushResult(result, refName);
    }
    StoredConfig config = repository.getConfig();
    config.setString(CONFIG_BRANCH_SECTION, branch, CONFIG_KEY_REMOTE, remoteName);
    config.setString(CONFIG_BRANCH_SECTION, branch, CONFIG_KEY_MERGE, refName);
    config.save();
  }

  private static void checkPushResult(PushResult result, String refName) {
    RemoteRefUpdate update = result.getRemoteUpdate(refName);
    String message = "The update of " + refName + " has status " + update.getStatus();
    switch (update.getStatus()) {
      case OK, UP_TO_DATE -> {}
      case REJECTED_NONFASTFORWARD -> throw new ToolingException("GIT_PUSH_BEHIND", message);
      default -> {
        String summary = Objects.toString(update.getMessage(), "");
        String reason = (result.getMessages().strip() + "\n" + summary).strip();
        throw new ToolingException("GIT_PUSH_DECLINED", message, Map.of("reason", reason));
      }
    }
  }

  private static TransferMonitor createMonitor(
      Repository repository, TransferParams params, RequestContext request) {
    return new TransferMonitor(request, repository.getWorkTree().toPath(), params.reservedBytes());
  }

  private static String requireRemoteName(Repository repository) throws IOException {
    String remoteName = getRemoteName(repository);
    if (findRemoteUrl(repository).isEmpty()) {
      throw new ToolingException("GIT_NO_REMOTE", "Remote " + remoteName + " has no URL");
    }
    return remoteName;
  }

  private static String getRemoteName(Repository repository) throws IOException {
    BranchConfig branch = new BranchConfig(repository.getConfig(), repository.getBranch());
    boolean hasRemote = branch.getRemote() != null && !branch.isRemoteLocal();
    return hasRemote ? branch.getRemote() : Constants.DEFAULT_REMOTE_NAME;
  }

  private static String removeUserInfo(String url) {
    return url.replaceFirst("(?i)^(https?://)[^/]*@", "$1");
  }
}
