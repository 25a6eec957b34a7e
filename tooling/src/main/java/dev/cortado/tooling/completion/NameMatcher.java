package dev.cortado.tooling.completion;

import java.util.function.Predicate;

/** Matches names against what the user has typed. */
record NameMatcher(String prefix) implements Predicate<String> {
  /** Best first. */
  enum Quality {
    PREFIX,
    PREFIX_IGNORING_CASE,
    /** {@code nI} for {@code nextInt}. */
    CAMEL_HUMPS,
    /** {@code map} for {@code HashMap}. */
    LATER_WORD,
    NONE
  }

  private static final int MIN_LATER_WORD_LENGTH = 3;

  @Override
  public boolean test(String name) {
    return getQuality(name) != Quality.NONE;
  }

  Quality getQuality(String name) {
    if (name.length() < prefix.length()) {
      return Quality.NONE;
    }
    if (matchesAt(name, 0)) {
      return name.startsWith(prefix) ? Quality.PREFIX : Quality.PREFIX_IGNORING_CASE;
    }
    if (name.regionMatches(0, prefix, 0, 1) && matchesHumps(name, 1, 1)) {
      return Quality.CAMEL_HUMPS;
    }
    if (prefix.length() >= MIN_LATER_WORD_LENGTH) {
      for (int index = 1; index + prefix.length() <= name.length(); index++) {
        if (startsWord(name, index) && matchesAt(name, index)) {
          return Quality.LATER_WORD;
        }
      }
    }
    return Quality.NONE;
  }

  private boolean matchesAt(String name, int nameIndex) {
    return name.regionMatches(true, nameIndex, prefix, 0, prefix.length());
  }

  /** Each character continues the current word, or is the capital that starts a later word. */
  private boolean matchesHumps(String name, int nameIndex, int prefixIndex) {
    if (prefixIndex == prefix.length()) {
      return true;
    }
    char character = prefix.charAt(prefixIndex);
    for (int index = name.indexOf(character, nameIndex);
        index >= 0;
        index = name.indexOf(character, index + 1)) {
      if (index == nameIndex || (Character.isUpperCase(character) && startsWord(name, index))) {
        return matchesHumps(name, index + 1, prefixIndex + 1);
      }
    }
    return false;
  }

  private static boolean startsWord(String name, int index) {
    char previous = name.charAt(index - 1);
    if (!Character.isUpperCase(name.charAt(index))) {
      return previous == '_';
    }
    return !Character.isUpperCase(previous)
        || (index + 1 < name.length() && Character.isLowerCase(name.charAt(index + 1)));
  }
}
