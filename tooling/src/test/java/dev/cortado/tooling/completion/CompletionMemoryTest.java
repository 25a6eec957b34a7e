package dev.cortado.tooling.completion;

import static dev.cortado.tooling.assist.EditorFixture.wrapInMethod;
import static org.assertj.core.api.Assertions.assertThat;

import java.lang.management.ManagementFactory;
import org.junit.jupiter.api.Test;

class CompletionMemoryTest extends CompletionTestCase {
  private static final long MAX_GROWTH_BYTES = 32L * 1024 * 1024;

  @Test
  void keepsMemoryBoundedOverAThousandEditAndCompletionCycles() {
    runCycles(0, 50);
    long initialBytes = measureLiveHeap();

    runCycles(50, 1050);

    assertThat(measureLiveHeap() - initialBytes).isLessThan(MAX_GROWTH_BYTES);
  }

  private void runCycles(int startIndex, int endIndex) {
    for (int index = startIndex; index < endIndex; index++) {
      String statement = "names.forEach(name%1$d -> name%1$d.sub‸".formatted(index);
      assertThat(listLabels(wrapInMethod(statement))).contains("substring");
    }
  }

  private static long measureLiveHeap() {
    System.gc();
    return ManagementFactory.getMemoryMXBean().getHeapMemoryUsage().getUsed();
  }
}
