package dev.cortado.tooling.git;

import dev.cortado.tooling.git.WorkingTree.Change;
import java.io.IOException;
import java.util.List;
import org.eclipse.jgit.api.errors.GitAPIException;
import org.eclipse.jgit.lib.BranchTrackingStatus;
import org.eclipse.jgit.lib.Constants;
import org.eclipse.jgit.lib.ObjectId;
import org.eclipse.jgit.lib.Repository;

/**
 * The result of {@code git/status}.
 *
 * @param lastCommitSubject null before the first commit
 * @param remoteUrl null if the repository has no remote
 * @param upstream null unless the current branch tracks a remote branch that exists
 */
record RepositoryStatus(
    Head head,
    String lastCommitSubject,
    String remoteUrl,
    Upstream upstream,
    List<Change> changes) {
  record Upstream(String name, String fullName, int aheadCount, int behindCount) {}

  static RepositoryStatus readStatus(Repository repository) throws IOException, GitAPIException {
    ObjectId commitId = repository.resolve(Constants.HEAD);
    return new RepositoryStatus(
        Head.readHead(repository),
        commitId == null ? null : repository.parseCommit(commitId).getShortMessage(),
        Remotes.findRemoteUrl(repository).orElse(null),
        readUpstream(repository),
        WorkingTree.listChanges(repository));
  }

  /** Returns null where {@link #upstream} is. */
  static Upstream readUpstream(Repository repository) throws IOException {
    BranchTrackingStatus tracking = BranchTrackingStatus.of(repository, repository.getFullBranch());
    if (tracking == null) {
      return null;
    }
    String fullName = tracking.getRemoteTrackingBranch();
    return new Upstream(
        Repository.shortenRefName(fullName),
        fullName,
        tracking.getAheadCount(),
        tracking.getBehindCount());
  }
}
