package dev.cortado.tooling.completion;

import static org.assertj.core.api.Assertions.assertThat;

import org.junit.jupiter.api.Test;
import org.junit.jupiter.params.ParameterizedTest;
import org.junit.jupiter.params.provider.ValueSource;

/** Completion leaves out the file's unused methods, and these cases need some of them. */
class OwnMethodCompletionTest extends CompletionTestCase {
  private static final String SOURCE_TEMPLATE =
      """
      class Main {
        interface Sink { void accept(String text); void flush(); }
        interface Printer extends Sink { default void flush() {} }
        static String getName() { return ""; }
        int getWeight() { return 0; }
        <T extends Main & Runnable> void run(T other, Main[] all) { %s }
      }
      """;

  @ParameterizedTest
  @ValueSource(strings = {"getW‸", "this.‸", "other.‸", "all[0].‸", "new Main() {}.‸"})
  void offersAMethodThatNoCodeUses(String statement) {
    assertThat(listLabels(SOURCE_TEMPLATE.formatted(statement))).contains("getWeight");
  }

  @ParameterizedTest
  @ValueSource(
      strings = {
        "getName().‸",
        "java.util.stream.Stream.generate(Main::getName).forEach(name -> name.‸"
      })
  void resolvesAReceiverThroughAnotherMethod(String statement) {
    assertThat(listLabels(SOURCE_TEMPLATE.formatted(statement))).contains("length");
  }

  @Test
  void typesALambdaWhoseInterfaceIsFunctionalThroughADefaultMethod() {
    assertThat(listLabels(SOURCE_TEMPLATE.formatted("Printer printer = text -> text.‸")))
        .contains("length");
  }
}
