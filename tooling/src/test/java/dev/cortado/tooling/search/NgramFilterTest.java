package dev.cortado.tooling.search;

import static org.assertj.core.api.Assertions.assertThat;

import java.util.Locale;
import java.util.Random;
import org.junit.jupiter.api.Test;

class NgramFilterTest {
  private static final int[] ALPHABET = "abcXYZ_ (;\nñÑé日本😀".codePoints().toArray();

  @Test
  void acceptsEverySubstringInAnotherCase() {
    Random random = new Random(1);
    int[] codePoints = random.ints(500, 0, ALPHABET.length).map(index -> ALPHABET[index]).toArray();
    NgramFilter filter = new NgramFilter(new String(codePoints, 0, codePoints.length));

    for (int start = 0; start < codePoints.length - 10; start++) {
      String substring = new String(codePoints, start, random.nextInt(10));
      assertThat(filter.mightContain(substring.toUpperCase(Locale.ROOT))).as(substring).isTrue();
    }
  }

  @Test
  void rejectsAnAbsentWord() {
    assertThat(new NgramFilter("class Parser {}").mightContain("Scanner")).isFalse();
  }
}
