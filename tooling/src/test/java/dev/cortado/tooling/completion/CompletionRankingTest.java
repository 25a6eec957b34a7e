package dev.cortado.tooling.completion;

import static dev.cortado.tooling.assist.EditorFixture.wrapInMethod;
import static org.assertj.core.api.Assertions.assertThat;

import org.junit.jupiter.api.Test;
import org.junit.jupiter.params.ParameterizedTest;
import org.junit.jupiter.params.provider.CsvSource;

class CompletionRankingTest extends CompletionTestCase {
  @Test
  void ranksPrefixMatchAboveTypeCompatibility() {
    String statements = "int myLongCount = 0; String mLabel = text; int total = mL‸";

    assertThat(listLabels(wrapInMethod(statements))).containsExactly("mLabel", "myLongCount");
  }

  @ParameterizedTest
  @CsvSource(
      delimiter = '|',
      textBlock =
          """
          int count = new Scanner(text).next‸         | nextInt
          double mean = new Scanner(text).nex‸        | nextDouble
          if (text.s‸                                 | startsWith
          text.charAt(names.s‸                        | size
          run(text, ‸                                 | names
          for (String name : ‸                        | names
          List<String> copy = new ‸                   | ArrayList
          Set<String> unique = new Ha‸                | HashSet
          throw new Ar‸                               | ArithmeticException
          """)
  void ranksTheExpectedTypeFirst(String statement, String expectedLabel) {
    assertThat(listLabels(wrapInMethod(statement))).startsWith(expectedLabel);
  }

  @Test
  void ranksTheCommonClassAboveAnotherOfTheSameName() {
    CompletionItem item = getFirstItem("class Main { List‸ }");

    assertThat(item.labelDetails().description()).isEqualTo("java.util");
  }

  @Test
  void ranksAMemberThatTheFileUsesFirst() {
    assertThat(listLabels(wrapInMethod("text.codePoints(); text.code‸"))).startsWith("codePoints");
  }

  @Test
  void showsOtherNamesBeforeRepeatedOverloads() {
    assertThat(listLabels(wrapInMethod("System.out.pr‸")))
        .startsWith("println", "println", "print", "printf");
  }

  @Test
  void matchesCamelHumps() {
    assertThat(listLabels(wrapInMethod("NPE‸"))).startsWith("NullPointerException");
  }

  @Test
  void matchesALaterWord() {
    assertThat(listLabels(wrapInMethod("text.upper‸"))).startsWith("toUpperCase");
  }

  @Test
  void cutsALongListAtFiftyItems() {
    CompletionList list = requestCompletion(wrapInMethod("S‸"));

    assertThat(list.items()).hasSize(50);
    assertThat(list.isIncomplete()).isTrue();
  }

  @Test
  void reportsAShortListAsComplete() {
    assertThat(requestCompletion(wrapInMethod("text.sub‸")).isIncomplete()).isFalse();
  }
}
