package dev.cortado.tooling.search;

/**
 * A Bloom filter of the sequences of three and of six characters in a text, ignoring case. At one
 * or two bits a character, it rules out most files without keeping or reading their text. The short
 * sequences serve short queries, and the long ones a phrase of common words.
 */
final class NgramFilter {
  private static final int SHORT_LENGTH = 3;
  private static final int LONG_LENGTH = 6;
  private static final int BITS_PER_CHARACTER = 10;
  private static final int MIN_BIT_COUNT = 1 << 11;
  private static final int MAX_BIT_COUNT = 1 << 20;
  private static final long FIBONACCI_HASH_MULTIPLIER = 0x9E3779B97F4A7C15L;

  private final long[] words;
  private final int hashShift;

  NgramFilter(String text) {
    int bitCount =
        Math.max(MIN_BIT_COUNT, Math.min(MAX_BIT_COUNT, 2 * Integer.highestOneBit(text.length())));
    words = new long[bitCount / Long.SIZE];
    hashShift = Long.SIZE - Integer.numberOfTrailingZeros(bitCount);
    long window = 0;
    for (int offset = 0; offset < text.length(); offset++) {
      window = appendCharacter(window, text.charAt(offset));
      setBit(hashSuffix(window, SHORT_LENGTH));
      setBit(hashSuffix(window, LONG_LENGTH));
    }
  }

  /** Returns false only if the text does not contain {@code literal} in any case. */
  boolean mightContain(String literal) {
    long window = 0;
    for (int length = 1; length <= literal.length(); length++) {
      window = appendCharacter(window, literal.charAt(length - 1));
      if ((length >= SHORT_LENGTH && !hasBit(hashSuffix(window, SHORT_LENGTH)))
          || (length >= LONG_LENGTH && !hasBit(hashSuffix(window, LONG_LENGTH)))) {
        return false;
      }
    }
    return true;
  }

  private void setBit(int bitIndex) {
    words[bitIndex / Long.SIZE] |= 1L << bitIndex;
  }

  private boolean hasBit(int bitIndex) {
    return (words[bitIndex / Long.SIZE] & (1L << bitIndex)) != 0;
  }

  /** Returns the bit index for the last {@code length} characters of {@code window}. */
  private int hashSuffix(long window, int length) {
    long suffix = window & ((1L << (length * BITS_PER_CHARACTER)) - 1);
    return (int) ((suffix * FIBONACCI_HASH_MULTIPLIER) >>> hashShift);
  }

  private static long appendCharacter(long window, char character) {
    return (window << BITS_PER_CHARACTER) ^ foldCase(character);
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
