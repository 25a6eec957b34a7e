package dev.cortado.tooling.git;

import dev.cortado.tooling.git.RepositoryStatus.Upstream;
import dev.cortado.tooling.rpc.ToolingException;
import java.io.IOException;
import java.util.ArrayList;
import java.util.Comparator;
import java.util.List;
import java.util.Map;
import org.eclipse.jgit.api.CreateBranchCommand;
import org.eclipse.jgit.api.Git;
import org.eclipse.jgit.api.errors.GitAPIException;
import org.eclipse.jgit.lib.Constants;
import org.eclipse.jgit.lib.ObjectId;
import org.eclipse.jgit.lib.Ref;
import org.eclipse.jgit.lib.RefUpdate;
import org.eclipse.jgit.lib.Repository;
import org.eclipse.jgit.revwalk.RevCommit;
import org.eclipse.jgit.revwalk.RevWalk;

/** Lists the refs that can be checked out, and creates branches. */
final class Branches {
  /**
   * One row of {@code git/refs}.
   *
   * @param kind {@code branch}, {@code remoteBranch} or {@code tag}
   * @param committedAt the time of the ref's commit, in milliseconds since the epoch
   */
  record GitRef(String kind, String name, String fullName, long committedAt) {}

  private Branches() {}

  /** Returns local branches, remote branches that have no local one, then tags, newest first. */
  static List<GitRef> listRefs(Repository repository) throws IOException {
    List<GitRef> refs = new ArrayList<>(readRefs(repository, Constants.R_HEADS, "branch"));
    for (GitRef remoteBranch : readRefs(repository, Constants.R_REMOTES, "remoteBranch")) {
      String localName = repository.shortenRemoteBranchName(remoteBranch.fullName());
      if (localName != null && repository.exactRef(Constants.R_HEADS + localName) == null) {
        refs.add(remoteBranch);
      }
    }
    readRefs(repository, Constants.R_TAGS, "tag").stream()
        .sorted(
            Comparator.comparingLong(GitRef::committedAt).thenComparing(GitRef::name).reversed())
        .forEach(refs::add);
    return refs;
  }

  /** Creates {@code name} at HEAD and makes it current. No file in the working tree changes. */
  static void createBranch(Repository repository, String name) throws IOException, GitAPIException {
    checkNewBranchName(repository, name);
    ObjectId commitId = repository.resolve(Constants.HEAD);
    if (commitId != null) {
      RevCommit commit = repository.parseCommit(commitId);
      Git.wrap(repository).branchCreate().setName(name).setStartPoint(commit).call();
    }
    linkHead(repository, name);
  }

  static void linkHead(Repository repository, String branchName) throws IOException {
    String fullName = Constants.R_HEADS + branchName;
    if (repository.updateRef(Constants.HEAD).link(fullName) == RefUpdate.Result.LOCK_FAILURE) {
      throw new IOException("HEAD is locked, so it cannot be linked to " + fullName);
    }
  }

  /** Like {@link #createBranch}, and then resets the previous branch to its upstream, if any. */
  static void moveCommitsToBranch(Repository repository, String name)
      throws IOException, GitAPIException {
    String previousName = Head.requireBranch(repository);
    Upstream upstream = RepositoryStatus.readUpstream(repository);
    createBranch(repository, name);
    if (upstream != null) {
      Git.wrap(repository)
          .branchCreate()
          .setName(previousName)
          .setStartPoint(upstream.fullName())
          .setForce(true)
          .call();
    }
  }

  static void checkNewBranchName(Repository repository, String name) throws IOException {
    String fullName = Constants.R_HEADS + name;
    Map<String, String> details = Map.of("name", name);
    if (!Repository.isValidRefName(fullName) || !CreateBranchCommand.isValidBranchName(name)) {
      throw new ToolingException("GIT_INVALID_BRANCH_NAME", "Invalid ref " + fullName, details);
    }
    if (repository.exactRef(fullName) != null
        || repository.getRefDatabase().isNameConflicting(fullName)) {
      throw new ToolingException("GIT_BRANCH_EXISTS", "A ref conflicts with " + fullName, details);
    }
  }

  static ToolingException createRefNotFoundFailure(String name) {
    return new ToolingException(
        "GIT_REF_NOT_FOUND",
        "No branch or tag is named " + name,
        Map.of("name", Repository.shortenRefName(name)));
  }

  private static List<GitRef> readRefs(Repository repository, String prefix, String kind)
      throws IOException {
    List<GitRef> refs = new ArrayList<>();
    try (RevWalk walk = new RevWalk(repository)) {
      walk.setRetainBody(false);
      for (Ref ref : repository.getRefDatabase().getRefsByPrefix(prefix)) {
        if (!ref.isSymbolic()
            && walk.peel(walk.parseAny(ref.getObjectId())) instanceof RevCommit commit) {
          String name = Repository.shortenRefName(ref.getName());
          refs.add(new GitRef(kind, name, ref.getName(), commit.getCommitTime() * 1000L));
        }
      }
    }
    return refs;
  }
}
