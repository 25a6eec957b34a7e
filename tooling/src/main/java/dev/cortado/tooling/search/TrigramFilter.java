package dev.cortado.tooling.search;

/**
 * A Bloom filter of the three-character sequences in a text, ignoring case. At about one bit a
 * character, it rules out most files without keeping or reading their text.
 */
final class TrigramFilter {
  private static final int TRIGRAM_LENGTH = 3;
  private static final int MIN_BIT_COUNT = 1 << 11;
  private static final int MAX_BIT_COUNT = 1 << 17;

  /** Three characters fill an int, so each new character shifts the oldest one out. */
  private static final int BITS_PER_CHARACTER = 11;

  private static final int FIBONACCI_HASH_MULTIPLIER = 0x9E3779B9;

  private final long[] words;
  private final int hashShift;

  TrigramFilter(String text) {
    int bitCount =
        Math.max(MIN_BIT_COUNT, Math.min(MAX_BIT_COUNT, 2 * Integer.highestOneBit(text.length())));
    words = new long[bitCount / Long.SIZE];
    hashShift = Integer.SIZE - Integer.numberOfTrailingZeros(bitCount);
    int trigram = 0;
    for (int offset = 0; offset < text.length(); offset++) {
      trigram = appendCharacter(trigram, text.charAt(offset));
      int bitIndex = getBitIndex(trigram);
      words[bitIndex / Long.SIZE] |= 1L << bitIndex;
    }
  }

  /** Returns false only if the text does not contain {@code literal} in any case. */
  boolean mightContain(String literal) {
    int trigram = 0;
    for (int offset = 0; offset < literal.length(); offset++) {
      trigram = appendCharacter(trigram, literal.charAt(offset));
      int bitIndex = getBitIndex(trigram);
      if (offset >= TRIGRAM_LENGTH - 1 && (words[bitIndex / Long.SIZE] & 1L << bitIndex) == 0) {
        return false;
      }
    }
    return true;
  }

  private int getBitIndex(int trigram) {
    return trigram * FIBONACCI_HASH_MULTIPLIER >>> hashShift;
  }

  private static int appendCharacter(int trigram, char character) {
    return trigram << BITS_PER_CHARACTER ^ foldCase(character);
  }

  /** Equal for characters that {@code Pattern.UNICODE_CASE} treats as equal. */
  private static int foldCase(char character) {
    if (character < 0x80) {
      return character >= 'A' && character <= 'Z' ? character + ('a' - 'A') : character;
    }
    return Character.isSurrogate(character)
        ? 0
        : Character.toLowerCase(Character.toUpperCase(character));
  }
}
