package dev.cortado.tooling.git;

import dev.cortado.tooling.rpc.ToolingException;
import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.LinkOption;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import java.util.Set;
import java.util.SortedSet;
import java.util.TreeSet;
import org.eclipse.jgit.api.CommitCommand;
import org.eclipse.jgit.api.Git;
import org.eclipse.jgit.api.ResetCommand;
import org.eclipse.jgit.api.Status;
import org.eclipse.jgit.api.errors.GitAPIException;
import org.eclipse.jgit.lib.CommitConfig.CleanupMode;
import org.eclipse.jgit.lib.PersonIdent;
import org.eclipse.jgit.lib.Repository;
import org.eclipse.jgit.lib.RepositoryState;
import org.eclipse.jgit.submodule.SubmoduleWalk.IgnoreSubmoduleMode;

/** The files that differ from HEAD. The app has no staging step, so the index is not exposed. */
final class WorkingTree {
  /** {@code kind} is {@code added}, {@code modified} or {@code deleted}. */
  record Change(String path, String kind) {
    boolean isAdded() {
      return kind.equals("added");
    }
  }

  record Identity(String name, String email) {}

  private WorkingTree() {}

  /** Returns the changes in path order. Submodules and nested repositories are left out. */
  static List<Change> listChanges(Repository repository) throws GitAPIException {
    Status status =
        Git.wrap(repository).status().setIgnoreSubmodules(IgnoreSubmoduleMode.ALL).call();
    SortedSet<String> paths = new TreeSet<>(status.getUncommittedChanges());
    paths.addAll(status.getUntracked());
    List<Change> changes = new ArrayList<>();
    for (String path : paths) {
      Path file = resolveFile(repository, path);
      boolean isOnDisk = Files.isSymbolicLink(file) || Files.isRegularFile(file);
      boolean isNew =
          status.getAdded().contains(path)
              || (status.getUntracked().contains(path) && !status.getRemoved().contains(path));
      if (isOnDisk) {
        changes.add(new Change(path, isNew ? "added" : "modified"));
      } else if (!isNew) {
        changes.add(new Change(path, "deleted"));
      }
    }
    return changes;
  }

  /** Restores each of {@code paths} that has a change to its state in HEAD. */
  static void discardChanges(Repository repository, Set<String> paths)
      throws IOException, GitAPIException {
    List<Change> changes = selectChanges(repository, paths);
    if (changes.isEmpty()) {
      return;
    }
    ResetCommand reset = Git.wrap(repository).reset();
    changes.forEach(change -> reset.addPath(change.path()));
    reset.call();
    List<String> restoredPaths = new ArrayList<>();
    for (Change change : changes) {
      if (change.isAdded()) {
        deleteFile(repository, change.path());
      } else {
        restoredPaths.add(change.path());
      }
    }
    restoreFiles(repository, restoredPaths);
  }

  /** Commits the changes of {@code paths}, and no others. */
  static void commitChanges(
      Repository repository, Set<String> paths, String message, Identity identity)
      throws IOException, GitAPIException {
    Head.requireBranch(repository);
    checkNoOperationInProgress(repository);
    List<String> changedPaths =
        selectChanges(repository, paths).stream().map(Change::path).toList();
    if (changedPaths.isEmpty()) {
      throw new ToolingException("GIT_NOTHING_TO_COMMIT", "None of paths differs from HEAD");
    }
    Git git = Git.wrap(repository);
    git.add().addFilepatterns(changedPaths).call();
    PersonIdent person = new PersonIdent(identity.name(), identity.email());
    CommitCommand commit = git.commit().setAuthor(person).setCommitter(person).setSign(false);
    changedPaths.forEach(commit::setOnly);
    commit.setMessage(message).setCleanupMode(CleanupMode.WHITESPACE).call();
  }

  /** An imported repository can be in the middle of a merge or rebase. */
  static void checkNoOperationInProgress(Repository repository) {
    RepositoryState state = repository.getRepositoryState();
    if (state != RepositoryState.SAFE) {
      throw new ToolingException("GIT_OPERATION_IN_PROGRESS", "The repository's state is " + state);
    }
  }

  private static List<Change> selectChanges(Repository repository, Set<String> paths)
      throws GitAPIException {
    return listChanges(repository).stream()
        .filter(change -> paths.contains(change.path()))
        .toList();
  }

  private static void restoreFiles(Repository repository, List<String> paths)
      throws GitAPIException {
    for (String path : paths) {
      Optional<String> blockingPath = findBlockingPath(repository, path);
      if (blockingPath.isPresent()) {
        throw createEntryExistsFailure(blockingPath.get());
      }
    }
    if (!paths.isEmpty()) {
      Git.wrap(repository).checkout().addPaths(paths).call();
    }
  }

  /** Finds a directory at {@code path}, or a file at an ancestor's path. JGit would delete it. */
  static Optional<String> findBlockingPath(Repository repository, String path) {
    if (Files.isDirectory(resolveFile(repository, path), LinkOption.NOFOLLOW_LINKS)) {
      return Optional.of(path);
    }
    for (int end = path.indexOf('/'); end != -1; end = path.indexOf('/', end + 1)) {
      String ancestorPath = path.substring(0, end);
      if (Files.isRegularFile(resolveFile(repository, ancestorPath))) {
        return Optional.of(ancestorPath);
      }
    }
    return Optional.empty();
  }

  private static ToolingException createEntryExistsFailure(String path) {
    return new ToolingException(
        "FILE_EXISTS", "An entry of another kind exists at path " + path, Map.of("name", path));
  }

  /** Also deletes the directories that this leaves empty. */
  private static void deleteFile(Repository repository, String path) throws IOException {
    Path file = resolveFile(repository, path);
    Files.delete(file);
    Path directory = file.getParent();
    while (directory.toFile().delete()) {
      directory = directory.getParent();
    }
  }

  private static Path resolveFile(Repository repository, String path) {
    return repository.getWorkTree().toPath().resolve(path);
  }
}
