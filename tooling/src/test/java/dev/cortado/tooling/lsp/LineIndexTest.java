package dev.cortado.tooling.lsp;

import static org.assertj.core.api.Assertions.assertThat;

import java.util.stream.IntStream;
import org.junit.jupiter.api.Test;

class LineIndexTest {
  @Test
  void startsALineAfterEachKindOfLineEnding() {
    LineIndex lineIndex = new LineIndex("a\rb\r\nc\nd");

    assertThat(IntStream.range(0, 4).map(line -> lineIndex.getOffset(new Position(line, 0))))
        .containsExactly(0, 2, 5, 7);
  }
}
