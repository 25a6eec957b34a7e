package dev.cortado.tooling.git;

import static dev.cortado.tooling.git.UpdatedFiles.TARGET_TREE_INDEX;

import dev.cortado.tooling.git.RepositoryStatus.Upstream;
import dev.cortado.tooling.git.WorkingTree.Change;
import dev.cortado.tooling.rpc.ToolingException;
import java.io.IOException;
import java.util.List;
import java.util.Map;
import java.util.NavigableSet;
import java.util.Set;
import org.eclipse.jgit.api.CreateBranchCommand.SetupUpstreamMode;
import org.eclipse.jgit.api.Git;
import org.eclipse.jgit.api.MergeCommand;
import org.eclipse.jgit.api.MergeCommand.FastForwardMode;
import org.eclipse.jgit.api.errors.GitAPIException;
import org.eclipse.jgit.lib.Constants;
import org.eclipse.jgit.lib.ObjectId;
import org.eclipse.jgit.lib.Ref;
import org.eclipse.jgit.lib.Repository;
import org.eclipse.jgit.treewalk.TreeWalk;

/**
 * Moves the working tree to another commit. Uncommitted changes are kept, except for conflicting
 * ones that the caller lists in {@code discardedPaths}. Any other conflict changes nothing.
 */
final class Checkouts {
  private static final long BLOCK_BYTES = 4096;
  private static final long RESERVED_BYTES = 1024 * 1024;

  private Checkouts() {}

  /** Returns the changed files that checking out {@code refName} would overwrite. */
  static List<String> findConflicts(Repository repository, String refName)
      throws IOException, GitAPIException {
    ObjectId targetId = getRef(repository, refName).getObjectId();
    NavigableSet<String> updatedPaths = UpdatedFiles.listPaths(repository, targetId);
    return WorkingTree.listChanges(repository).stream()
        .map(Change::path)
        .filter(path -> overlapsAny(path, updatedPaths))
        .toList();
  }

  /** Checks out a branch or a tag. For a remote branch, it creates the tracking branch. */
  static void checkOutRef(Repository repository, String refName, Set<String> discardedPaths)
      throws IOException, GitAPIException {
    String localName = repository.shortenRemoteBranchName(refName);
    if (localName != null) {
      Branches.checkNewBranchName(repository, localName);
    }
    prepareWorkingTree(repository, refName, discardedPaths);
    ObjectId targetId = getRef(repository, refName).getObjectId();
    CheckoutJournal.callWithRollback(
        repository, targetId, Git.wrap(repository).checkout().setName(refName));
    if (localName != null) {
      // Only now: an unborn HEAD can name this branch, and would move without its files.
      createTrackingBranch(repository, localName, refName);
      Branches.linkHead(repository, localName);
    }
    Head.recordCheckedOutRef(repository, refName);
  }

  /** Advances the current branch to its upstream, as last fetched. */
  static void fastForwardBranch(Repository repository, Set<String> discardedPaths)
      throws IOException, GitAPIException {
    String branch = Head.requireBranch(repository);
    Upstream upstream = RepositoryStatus.readUpstream(repository);
    if (upstream == null) {
      throw new ToolingException("GIT_NO_UPSTREAM", "Branch " + branch + " has no upstream");
    }
    if (upstream.behindCount() == 0) {
      return;
    }
    if (upstream.aheadCount() > 0) {
      throw new ToolingException(
          "GIT_BRANCH_DIVERGED", "Branch " + branch + " is not an ancestor of " + upstream.name());
    }
    prepareWorkingTree(repository, upstream.fullName(), discardedPaths);
    Ref target = getRef(repository, upstream.fullName());
    MergeCommand merge =
        Git.wrap(repository)
            .merge()
            .include(target)
            .setFastForward(FastForwardMode.FF_ONLY)
            .setSquash(false);
    CheckoutJournal.callWithRollback(repository, target.getObjectId(), merge);
  }

  private static void createTrackingBranch(
      Repository repository, String localName, String remoteRefName) throws GitAPIException {
    Git.wrap(repository)
        .branchCreate()
        .setName(localName)
        .setStartPoint(remoteRefName)
        .setUpstreamMode(SetupUpstreamMode.TRACK)
        .call();
  }

  private static void prepareWorkingTree(
      Repository repository, String refName, Set<String> discardedPaths)
      throws IOException, GitAPIException {
    WorkingTree.checkNoOperationInProgress(repository);
    checkStorage(repository, getRef(repository, refName));
    List<String> conflicts = findConflicts(repository, refName);
    if (!discardedPaths.containsAll(conflicts)) {
      throw createConflictFailure(conflicts);
    }
    if (!conflicts.isEmpty()) {
      WorkingTree.discardChanges(repository, Set.copyOf(conflicts));
    }
  }

  /** A checkout that fills the disk could leave no room for its rollback. */
  private static void checkStorage(Repository repository, Ref target) throws IOException {
    long requiredBytes = RESERVED_BYTES + repository.getIndexFile().length();
    try (TreeWalk walk = UpdatedFiles.createWalk(repository, target.getObjectId())) {
      while (walk.next()) {
        if (walk.getFileMode(TARGET_TREE_INDEX).getObjectType() == Constants.OBJ_BLOB) {
          ObjectId blobId = walk.getObjectId(TARGET_TREE_INDEX);
          requiredBytes +=
              BLOCK_BYTES + walk.getObjectReader().getObjectSize(blobId, Constants.OBJ_BLOB);
        }
      }
    }
    long usableBytes = repository.getWorkTree().getUsableSpace();
    if (usableBytes < requiredBytes) {
      throw new ToolingException(
          "LOW_STORAGE", "usableBytes " + usableBytes + " is under requiredBytes " + requiredBytes);
    }
  }

  private static ToolingException createConflictFailure(List<String> conflicts) {
    return new ToolingException(
        "GIT_CHANGES_CONFLICT",
        "discardedPaths omits some of the conflicting paths " + conflicts,
        Map.of("paths", String.join(", ", conflicts)));
  }

  private static Ref getRef(Repository repository, String refName) throws IOException {
    Ref ref = repository.exactRef(refName);
    if (ref == null) {
      throw Branches.createRefNotFoundFailure(refName);
    }
    return ref;
  }

  /** Whether {@code path} is one of {@code paths}, lies under one, or is a parent of one. */
  private static boolean overlapsAny(String path, NavigableSet<String> paths) {
    for (int end = path.length(); end > 0; end = path.lastIndexOf('/', end - 1)) {
      if (paths.contains(path.substring(0, end))) {
        return true;
      }
    }
    String nextPath = paths.ceiling(path + "/");
    return nextPath != null && nextPath.startsWith(path + "/");
  }
}
