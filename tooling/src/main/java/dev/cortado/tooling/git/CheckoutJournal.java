package dev.cortado.tooling.git;

import dev.cortado.tooling.git.WorkingTree.Change;
import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.HashSet;
import java.util.Set;
import java.util.stream.Collectors;
import org.eclipse.jgit.api.GitCommand;
import org.eclipse.jgit.api.errors.GitAPIException;
import org.eclipse.jgit.dircache.DirCacheIterator;
import org.eclipse.jgit.lib.Constants;
import org.eclipse.jgit.lib.ObjectId;
import org.eclipse.jgit.lib.Repository;
import org.eclipse.jgit.treewalk.FileTreeIterator;
import org.eclipse.jgit.treewalk.TreeWalk;
import org.eclipse.jgit.treewalk.TreeWalk.OperationType;
import org.eclipse.jgit.treewalk.filter.PathFilterGroup;

/**
 * Rolls back a checkout that failed or was killed. JGit replaces the files one at a time, then the
 * index, then HEAD, and undoes none of it. The journal file holds the ids of HEAD and the target.
 */
final class CheckoutJournal {
  private static final String FILE_NAME = "CORTADO_CHECKOUT";

  /** JGit writes each file under such a name, and then renames it. */
  private static final String TEMPORARY_PATH_PATTERN = "(.*/)?\\._[^/]+\\d{10}\\.tmp";

  private CheckoutJournal() {}

  /** Calls {@code command}, which moves the working tree and HEAD to {@code targetId}. */
  static void callWithRollback(Repository repository, ObjectId targetId, GitCommand<?> command)
      throws IOException, GitAPIException {
    writeJournal(repository, targetId);
    try {
      command.call();
    } catch (GitAPIException | RuntimeException | OutOfMemoryError failure) {
      rollBackCheckout(repository);
      throw failure;
    }
    Files.delete(getFile(repository));
  }

  static void writeJournal(Repository repository, ObjectId targetId) throws IOException {
    Files.writeString(getFile(repository), readHeadId(repository) + " " + targetId.name());
  }

  static boolean hasJournal(Path root) {
    return Files.exists(root.resolve(Constants.DOT_GIT).resolve(FILE_NAME));
  }

  /**
   * Restores the files that the journal's checkout replaced, except those edited since, and deletes
   * the journal. Returns false if that checkout never started, or if HEAD has moved.
   */
  static boolean rollBackCheckout(Repository repository) throws IOException, GitAPIException {
    String[] ids = Files.readString(getFile(repository)).split(" ");
    boolean isInterrupted =
        ids.length == 2 && ids[0].equals(readHeadId(repository)) && ObjectId.isId(ids[1]);
    if (isInterrupted) {
      Set<String> paths = listReplacedPaths(repository, ObjectId.fromString(ids[1]));
      deleteAddedFiles(repository, paths);
      // An edited file can remain where the checkout swapped a file and a directory.
      paths.removeIf(path -> WorkingTree.findBlockingPath(repository, path).isPresent());
      WorkingTree.discardChanges(repository, paths);
    }
    Files.delete(getFile(repository));
    return isInterrupted;
  }

  private static void deleteAddedFiles(Repository repository, Set<String> replacedPaths)
      throws IOException, GitAPIException {
    Set<String> addedPaths =
        WorkingTree.listChanges(repository).stream()
            .filter(Change::isAdded)
            .map(Change::path)
            .filter(path -> replacedPaths.contains(path) || path.matches(TEMPORARY_PATH_PATTERN))
            .collect(Collectors.toSet());
    WorkingTree.discardChanges(repository, addedPaths);
  }

  /** Returns the updated paths that have the target's content, or are absent as they are in it. */
  private static Set<String> listReplacedPaths(Repository repository, ObjectId targetId)
      throws IOException {
    Set<String> paths = new HashSet<>(UpdatedFiles.listPaths(repository, targetId));
    if (paths.isEmpty()) {
      return paths;
    }
    try (TreeWalk walk = new TreeWalk(repository)) {
      FileTreeIterator files = new FileTreeIterator(repository);
      files.setWalkIgnoredDirectories(true);
      int filesIndex = walk.addTree(files);
      int targetIndex = walk.addTree(repository.parseCommit(targetId).getTree());
      // These make a file's id that of its content with the line endings converted back.
      walk.setOperationType(OperationType.CHECKIN_OP);
      files.setDirCacheIterator(
          walk, walk.addTree(new DirCacheIterator(repository.readDirCache())));
      walk.setRecursive(true);
      walk.setFilter(PathFilterGroup.createFromStrings(paths));
      while (walk.next()) {
        if (!walk.getObjectId(filesIndex).equals(walk.getObjectId(targetIndex))) {
          paths.remove(walk.getPathString());
        }
      }
    }
    return paths;
  }

  private static String readHeadId(Repository repository) throws IOException {
    return ObjectId.toString(repository.resolve(Constants.HEAD));
  }

  private static Path getFile(Repository repository) {
    return repository.getDirectory().toPath().resolve(FILE_NAME);
  }
}
