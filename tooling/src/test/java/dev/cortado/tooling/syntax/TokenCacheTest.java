package dev.cortado.tooling.syntax;

import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.javac.Tokenizer;
import java.util.List;
import java.util.Random;
import org.junit.jupiter.api.Test;

class TokenCacheTest {
  private static final String SOURCE =
      """
      class Main {
        /** Runs. */
        void run(int... sizes) { // Comment
          String text = "a b" + 'c' + \"""
              block\""";
          double ratio = 1.5e3 / (sizes[0] >> 2); /* End */
        }
      }
      """;
  private static final List<String> FRAGMENTS =
      List.of(
          "", " ", "\n", "a", "1", ".", ">", "=", "/", "*", "/*", "*/", "\"", "\"\"\"", "'", "\\",
          "😀", "ñ", "#");

  @Test
  void agreesWithAFullScanAfterRandomEdits() {
    Random random = new Random(1);
    TokenCache cache = new TokenCache();
    String text = SOURCE;
    for (int editCount = 0; editCount < 2000; editCount++) {
      StringBuilder edited = new StringBuilder(editCount % 4 == 0 ? SOURCE : text);
      int offset = random.nextInt(edited.length());
      String fragment = FRAGMENTS.get(random.nextInt(FRAGMENTS.size()));
      text = edited.replace(offset, offset + random.nextInt(3), fragment).toString();

      assertThat(cache.createCursor(text, 0).tokens())
          .as(text)
          .isEqualTo(Tokenizer.scanTokens(text));
    }
  }
}
