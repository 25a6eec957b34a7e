package dev.cortado.tooling.javac;

import static org.assertj.core.api.Assertions.assertThat;

import org.junit.jupiter.api.Test;

class TextChangeTest {
  @Test
  void findsAReplacementBetweenLongEqualParts() {
    String part = "x".repeat(10_000);

    assertThat(TextChange.compareTexts(part + "old" + part, part + "newer" + part))
        .isEqualTo(new TextChange(10_000, 10_003, 10_005));
  }

  @Test
  void doesNotCountARepeatedCharacterInBothThePrefixAndTheSuffix() {
    assertThat(TextChange.compareTexts("aa", "aaa")).isEqualTo(new TextChange(2, 2, 3));
  }
}
