package dev.cortado.tooling.git;

import java.io.IOException;
import java.io.InputStream;
import java.io.OutputStream;
import java.util.ArrayList;
import java.util.List;
import org.eclipse.jgit.diff.DiffFormatter;
import org.eclipse.jgit.diff.HistogramDiff;
import org.eclipse.jgit.diff.RawText;
import org.eclipse.jgit.diff.RawTextComparator;
import org.eclipse.jgit.dircache.DirCacheIterator;
import org.eclipse.jgit.lib.ObjectId;
import org.eclipse.jgit.lib.Repository;
import org.eclipse.jgit.treewalk.FileTreeIterator;
import org.eclipse.jgit.treewalk.TreeWalk;
import org.eclipse.jgit.treewalk.filter.PathFilter;

/**
 * The difference between a file in HEAD and in the working tree.
 *
 * @param kind {@code text}; or {@code binary} or {@code tooLarge}, which have no {@code lines}
 */
record FileDiff(String kind, List<Line> lines) {
  /**
   * One row of a unified diff.
   *
   * @param kind {@code hunk}, which starts a hunk, {@code context}, {@code added} or {@code
   *     removed}
   * @param lineNumber 1-based; in HEAD for a removed line, and otherwise in the working tree
   */
  record Line(String kind, int lineNumber, String text) {}

  private static final int MAX_FILE_BYTES = 2 * 1024 * 1024;

  static FileDiff computeDiff(Repository repository, String path) throws IOException {
    byte[] oldBytes = readPrefix(openCommittedFile(repository, path));
    byte[] newBytes = readPrefix(openWorkingFile(repository, path));
    if (isBinary(oldBytes) || isBinary(newBytes)) {
      return new FileDiff("binary", List.of());
    }
    if (Math.max(oldBytes.length, newBytes.length) > MAX_FILE_BYTES) {
      return new FileDiff("tooLarge", List.of());
    }
    RawText oldText = new RawText(oldBytes);
    RawText newText = new RawText(newBytes);
    try (LineCollector collector = new LineCollector()) {
      collector.format(
          new HistogramDiff().diff(RawTextComparator.DEFAULT, oldText, newText), oldText, newText);
      return new FileDiff("text", collector.lines);
    }
  }

  private static boolean isBinary(byte[] bytes) {
    return RawText.isBinary(bytes, bytes.length, false);
  }

  private static byte[] readPrefix(InputStream input) throws IOException {
    try (input) {
      return input.readNBytes(MAX_FILE_BYTES + 1);
    }
  }

  private static InputStream openCommittedFile(Repository repository, String path)
      throws IOException {
    ObjectId tree = repository.resolve("HEAD^{tree}");
    try (TreeWalk walk = tree == null ? null : TreeWalk.forPath(repository, path, tree)) {
      boolean isFile = walk != null && !walk.isSubtree();
      return isFile
          ? repository.open(walk.getObjectId(0)).openStream()
          : InputStream.nullInputStream();
    }
  }

  /** Reads through JGit, which converts line endings as a commit would. */
  private static InputStream openWorkingFile(Repository repository, String path)
      throws IOException {
    try (TreeWalk walk = new TreeWalk(repository)) {
      FileTreeIterator files = new FileTreeIterator(repository);
      int filesIndex = walk.addTree(files);
      files.setDirCacheIterator(
          walk, walk.addTree(new DirCacheIterator(repository.readDirCache())));
      walk.setOperationType(TreeWalk.OperationType.CHECKIN_OP);
      walk.setFilter(PathFilter.create(path));
      walk.setRecursive(true);
      while (walk.next()) {
        FileTreeIterator file = walk.getTree(filesIndex, FileTreeIterator.class);
        if (file != null && walk.getPathString().equals(path)) {
          return file.openEntryStream();
        }
      }
      return InputStream.nullInputStream();
    }
  }

  /** Takes JGit's hunks as rows instead of patch text. */
  private static final class LineCollector extends DiffFormatter {
    private final List<Line> lines = new ArrayList<>();
    private int newLineNumber;

    LineCollector() {
      super(OutputStream.nullOutputStream());
    }

    @Override
    protected void writeHunkHeader(
        int oldStart, int oldEnd, int newStart, int newEnd, String name) {
      newLineNumber = newStart + 1;
      lines.add(new Line("hunk", newLineNumber, ""));
    }

    @Override
    protected void writeContextLine(RawText text, int lineIndex) {
      lines.add(new Line("context", newLineNumber++, getLineText(text, lineIndex)));
    }

    @Override
    protected void writeAddedLine(RawText text, int lineIndex) {
      lines.add(new Line("added", newLineNumber++, getLineText(text, lineIndex)));
    }

    @Override
    protected void writeRemovedLine(RawText text, int lineIndex) {
      lines.add(new Line("removed", lineIndex + 1, getLineText(text, lineIndex)));
    }

    private static String getLineText(RawText text, int lineIndex) {
      return text.getString(lineIndex).replace("\r", "").replace("\uFEFF", "");
    }
  }
}
