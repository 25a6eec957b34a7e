package dev.cortado.tooling.lsp;

import java.util.Arrays;
import java.util.stream.IntStream;

/** Converts between offsets and positions in one text. Lines end with LF, CRLF or CR. */
public final class LineIndex {
  private final int[] lineStartOffsets;
  private final int textLength;

  public LineIndex(String text) {
    IntStream.Builder offsets = IntStream.builder().add(0);
    textLength = text.length();
    for (int offset = text.indexOf('\n'); offset >= 0; offset = text.indexOf('\n', offset + 1)) {
      offsets.add(offset + 1);
    }
    for (int offset = text.indexOf('\r'); offset >= 0; offset = text.indexOf('\r', offset + 1)) {
      if (!text.startsWith("\n", offset + 1)) {
        offsets.add(offset + 1);
      }
    }
    lineStartOffsets = offsets.build().toArray();
    Arrays.sort(lineStartOffsets);
  }

  /** Returns the offset of {@code position}, or the text's length if it lies beyond the text. */
  public int getOffset(Position position) {
    if (position.line() >= lineStartOffsets.length) {
      return textLength;
    }
    return Math.min(lineStartOffsets[position.line()] + position.character(), textLength);
  }

  public Position getPosition(int offset) {
    int searchResult = Arrays.binarySearch(lineStartOffsets, offset);
    int line = searchResult >= 0 ? searchResult : -searchResult - 2;
    return new Position(line, offset - lineStartOffsets[line]);
  }

  public Range getRange(int startOffset, int endOffset) {
    return new Range(getPosition(startOffset), getPosition(endOffset));
  }
}
