package dev.cortado.tooling.javac;

/** The smallest range outside which two versions of a text are equal. End offsets are exclusive. */
public record TextChange(int startOffset, int oldEndOffset, int newEndOffset) {
  /** The JDK compares a block many times faster than a loop compares its characters. */
  private static final int MAX_BLOCK_LENGTH = 4096;

  public static TextChange compareTexts(String oldText, String newText) {
    int start = 0;
    for (int length = MAX_BLOCK_LENGTH; length > 0; length /= 2) {
      while (oldText.regionMatches(start, newText, start, length)) {
        start += length;
      }
    }
    int oldEnd = oldText.length();
    int newEnd = newText.length();
    for (int length = MAX_BLOCK_LENGTH; length > 0; length /= 2) {
      while (Math.min(oldEnd, newEnd) - length >= start
          && oldText.regionMatches(oldEnd - length, newText, newEnd - length, length)) {
        oldEnd -= length;
        newEnd -= length;
      }
    }
    return new TextChange(start, oldEnd, newEnd);
  }

  /** Returns by how much the text after the change has moved. */
  public int getLengthChange() {
    return newEndOffset - oldEndOffset;
  }
}
