package dev.cortado.tooling.signature;

import static dev.cortado.tooling.assist.EditorFixture.wrapInMethod;
import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.assist.EditorTestCase;
import dev.cortado.tooling.signature.SignatureHelp.Signature;
import java.util.List;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.params.ParameterizedTest;
import org.junit.jupiter.params.provider.CsvSource;
import org.junit.jupiter.params.provider.ValueSource;

class SignatureHelpTest extends EditorTestCase {
  @ParameterizedTest
  @CsvSource(
      delimiter = '|',
      textBlock =
          """
          run(‸                                          | String text
          run(‸);                                        | String text
          run(text‸, names);                             | String text
          run("a, ‸b");                                  | String text
          run(text, ‸                                    | List<String> names
          run(text,‸);                                   | List<String> names
          run(text.substring(1, 2), (‸names));           | List<String> names
          run(new HashMap<Long, Long>().toString()‸      | String text
          new school.Student(text).addGrade(‸);          | double grade
          new school.Student(‸                           | String name
          new school.Student(text).addGrade(1, "a", ‸    | String... notes
          """)
  void highlightsTheParameterAtTheCaret(String statement, String expectedParameter) {
    SignatureHelp help = requestHelp(statement);

    Signature signature = help.signatures().get(help.activeSignature());
    List<Integer> offsets = signature.parameters().get(signature.activeParameter()).label();
    assertThat(signature.label().substring(offsets.get(0), offsets.get(1)))
        .isEqualTo(expectedParameter);
  }

  @Test
  void listsEveryOverload() {
    assertThat(requestHelp("new school.Student(text).addGrade(‸").signatures())
        .extracting(Signature::label)
        .containsExactly("addGrade()", "addGrade(double grade, String... notes)");
  }

  @Test
  void selectsTheOverloadThatAcceptsTheTypedArguments() {
    SignatureHelp help = requestHelp("text.indexOf(text, ‸");

    assertThat(help.signatures().get(help.activeSignature()).label())
        .startsWith("indexOf(String")
        .contains(", int");
  }

  @Test
  void listsConstructorsAfterADiamond() {
    assertThat(requestHelp("names = new ArrayList<>(‸);").signatures()).hasSize(3);
  }

  @ParameterizedTest
  @ValueSource(
      strings = {
        "run(text, names)‸;",
        "if (‸true) {}",
        "names.forEach(name -> { ‸ });",
        "unknown(‸);"
      })
  void showsNothingOutsideTheArgumentsOfAKnownCall(String statement) {
    assertThat(requestHelp(statement)).isNull();
  }

  private SignatureHelp requestHelp(String statement) {
    return editor.sendRequest(
        "textDocument/signatureHelp", wrapInMethod(statement), SignatureHelp.class);
  }
}
