package dev.cortado.tooling.format;

import static org.assertj.core.api.Assertions.assertThat;
import static org.assertj.core.api.Assertions.assertThatThrownBy;

import dev.cortado.tooling.assist.EditorFixture;
import dev.cortado.tooling.lsp.Position;
import dev.cortado.tooling.lsp.Range;
import dev.cortado.tooling.lsp.TextEdit;
import java.util.Map;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.params.ParameterizedTest;
import org.junit.jupiter.params.provider.ValueSource;

class FormattingTest {
  @ParameterizedTest
  @ValueSource(ints = {2, 4, 8})
  void indentsByTheTabSize(int tabSize) {
    String source = "class Main{\n/**\n* Runs.\n*/\nvoid run(){int a=1;}}";

    assertThat(formatText(source, tabSize))
        .isEqualTo(
            "class Main {\n\t/**\n\t * Runs.\n\t */\n\tvoid run() {\n\t\tint a = 1;\n\t}\n}\n"
                .replace("\t", " ".repeat(tabSize)));
  }

  @Test
  void editsOnlyWhatChanges() {
    Position position = new Position(1, 9);

    assertThat(SourceFormatter.formatSource("class Main {\n  int a =1;\n}\n", 2))
        .containsExactly(new TextEdit(new Range(position, position), " "));
  }

  @Test
  void keepsImportsAndModifiersInTheirOrder() {
    String source = "import java.util.Set;\nimport java.io.File;\n\nfinal public class Main {}\n";

    assertThat(SourceFormatter.formatSource(source, 2)).isEmpty();
  }

  @Test
  void joinsClosingAngleBrackets() {
    assertThat(formatText("class Main extends A<B<C> > {}", 2))
        .isEqualTo("class Main extends A<B<C>> {}\n");
  }

  @Test
  void keepsTheContentOfATextBlock() {
    String textBlock = "\"\"\"\n    one\n      two\n    \"\"\"";

    assertThat(formatText("class Main { String text = " + textBlock + "; }", 8))
        .contains(textBlock);
  }

  @Test
  void keepsCrlfLineEndings() {
    assertThat(formatText("class Main {\r\nint año;\r\n}\r\n", 2))
        .isEqualTo("class Main {\r\n  int año;\r\n}\r\n");
  }

  @Test
  void reportsTheLineOfASyntaxError() {
    assertThatThrownBy(() -> formatText("class Main {\n  int a = ;\n}\n", 2))
        .hasFieldOrPropertyWithValue("code", "FORMAT_SYNTAX_ERROR")
        .hasFieldOrPropertyWithValue("details", Map.of("line", 2));
  }

  private static String formatText(String text, int tabSize) {
    return EditorFixture.applyEdits(text, SourceFormatter.formatSource(text, tabSize));
  }
}
