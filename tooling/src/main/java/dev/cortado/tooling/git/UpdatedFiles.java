package dev.cortado.tooling.git;

import java.io.IOException;
import java.util.NavigableSet;
import java.util.TreeSet;
import org.eclipse.jgit.lib.ObjectId;
import org.eclipse.jgit.lib.Repository;
import org.eclipse.jgit.treewalk.EmptyTreeIterator;
import org.eclipse.jgit.treewalk.TreeWalk;
import org.eclipse.jgit.treewalk.filter.TreeFilter;

/** The files that differ between HEAD and the commit {@code targetId}. */
final class UpdatedFiles {
  static final int TARGET_TREE_INDEX = 1;

  private UpdatedFiles() {}

  static NavigableSet<String> listPaths(Repository repository, ObjectId targetId)
      throws IOException {
    NavigableSet<String> paths = new TreeSet<>();
    try (TreeWalk walk = createWalk(repository, targetId)) {
      while (walk.next()) {
        paths.add(walk.getPathString());
      }
    }
    return paths;
  }

  static TreeWalk createWalk(Repository repository, ObjectId targetId) throws IOException {
    ObjectId headTree = repository.resolve("HEAD^{tree}");
    TreeWalk walk = new TreeWalk(repository);
    if (headTree == null) {
      walk.addTree(new EmptyTreeIterator());
    } else {
      walk.addTree(headTree);
    }
    walk.addTree(repository.parseCommit(targetId).getTree());
    walk.setRecursive(true);
    walk.setFilter(TreeFilter.ANY_DIFF);
    return walk;
  }
}
