package dev.cortado.tooling.javac;

import static org.assertj.core.api.Assertions.assertThat;

import org.junit.jupiter.api.Test;
import org.junit.jupiter.params.ParameterizedTest;
import org.junit.jupiter.params.provider.ValueSource;

class SourceTextTest {
  @Test
  void keepsOffsetsAndLineBreaksOfADocComment() {
    assertThat(SourceText.blankDocComments("/** a\n */ int a;")).isEqualTo("     \n    int a;");
  }

  @ParameterizedTest
  @ValueSource(
      strings = {"String glob = \"a/**/b\";", "// /**\nint a; /* */", "/** @deprecated */"})
  void keepsTextThatJavacNeeds(String text) {
    assertThat(SourceText.blankDocComments(text)).isEqualTo(text);
  }
}
