package dev.cortado.tooling.javac;

import com.sun.tools.javac.tree.JCTree;
import com.sun.tools.javac.util.JCDiagnostic;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.Range;

/** Chooses the text to underline: never more than the line that the command line would show. */
final class DiagnosticRanges {
  private final ParsedFile file;
  private final String text;
  private final LineIndex lineIndex;

  DiagnosticRanges(ParsedFile file) {
    this.file = file;
    text = file.text();
    lineIndex = new LineIndex(text);
  }

  Range getRange(JCDiagnostic diagnostic) {
    if (diagnostic.getPosition() < 0 || diagnostic.getSource() != file.unit().getSourceFile()) {
      return SourceDiagnostic.FILE_START;
    }
    int caretOffset = Math.min((int) diagnostic.getPosition(), text.length());
    int lineStart = caretOffset - lineIndex.getPosition(caretOffset).character();
    int lineEnd = caretOffset;
    while (lineEnd < text.length()
        && text.charAt(lineEnd) != '\n'
        && text.charAt(lineEnd) != '\r') {
      lineEnd++;
    }
    while (lineStart < caretOffset && Character.isWhitespace(text.charAt(lineStart))) {
      lineStart++;
    }
    JCTree tree = diagnostic.getDiagnosticPosition().getTree();
    int nameOffset = tree == null ? -1 : TreeNames.getNameOffset(file, tree);
    if (lineStart <= nameOffset && nameOffset < lineEnd) {
      return getTokenRange(nameOffset);
    }
    int startOffset = Math.max((int) diagnostic.getStartPosition(), lineStart);
    int endOffset = Math.min((int) diagnostic.getEndPosition(), lineEnd);
    if (startOffset < endOffset && !(tree instanceof JCTree.JCBlock)) {
      return lineIndex.getRange(startOffset, endOffset);
    }
    // A missing token is reported at the end of the token before it.
    boolean isAtToken = caretOffset < lineEnd && !Character.isWhitespace(text.charAt(caretOffset));
    if (isAtToken || caretOffset > lineStart) {
      return getTokenRange(isAtToken ? caretOffset : caretOffset - 1);
    }
    return lineIndex.getRange(caretOffset, caretOffset);
  }

  /** Returns the word that contains {@code offset}, or else the character there. */
  private Range getTokenRange(int offset) {
    int endOffset = TreeNames.getWordEnd(text, offset);
    return endOffset > offset
        ? lineIndex.getRange(TreeNames.getWordStart(text, offset), endOffset)
        : lineIndex.getRange(offset, text.offsetByCodePoints(offset, 1));
  }
}
