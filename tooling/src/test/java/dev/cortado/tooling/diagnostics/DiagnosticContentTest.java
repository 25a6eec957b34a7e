package dev.cortado.tooling.diagnostics;

import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.build.ProjectTestBase;
import dev.cortado.tooling.javac.SourceDiagnostic;
import dev.cortado.tooling.javac.SourceDiagnostic.Argument;
import dev.cortado.tooling.lsp.LineIndex;
import java.util.List;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.params.ParameterizedTest;
import org.junit.jupiter.params.provider.CsvSource;

class DiagnosticContentTest extends ProjectTestBase {
  private static String createClass(String members) {
    return "import java.util.*;\r\nclass A {\r\n" + members + "\r\n}";
  }

  private SourceDiagnostic getOnlyDiagnostic(String text) {
    List<SourceDiagnostic> diagnostics = project.openFile("src/A.java", text);
    assertThat(diagnostics).hasSize(1);
    return diagnostics.get(0);
  }

  @Test
  void usesSimpleTypeNamesInMessages() {
    SourceDiagnostic error = getOnlyDiagnostic(createClass("List<String> names = 1;"));

    assertThat(error.message())
        .isEqualTo("incompatible types: int cannot be converted to List<String>");
  }

  @Test
  void doesNotNumberTypeVariablesAcrossMessages() {
    List<SourceDiagnostic> warnings = project.openFile("src/A.java", createClass("List a; Set b;"));

    assertThat(warnings.get(1).message()).endsWith("Set<E>");
  }

  @Test
  void exposesNestedArgumentsForTranslation() {
    Argument fragment =
        getOnlyDiagnostic(createClass("int count = \"\";")).data().arguments().get(0);

    assertThat(fragment.code()).isEqualTo("compiler.misc.inconvertible.types");
    assertThat(fragment.arguments()).extracting(Argument::text).containsExactly("String", "int");
  }

  @Test
  void reportsOnlyTheSyntaxErrorOfAMalformedFile() {
    SourceDiagnostic error = getOnlyDiagnostic(createClass("Missing field; int count = 1"));

    assertThat(error.message()).isEqualTo("';' expected");
  }

  @ParameterizedTest
  @CsvSource(
      delimiter = '|',
      textBlock =
          """
          int count = 100                          | 100
          int count = Math.abs(1)                  | )
          int count = "".size();                   | size
          int count = "a" + 1;                     | "a" + 1
          class Task implements Runnable { }       | Task
          int size; long size;                     | size
          int getCount() { }                       | }
          """)
  void underlinesTheRelevantText(String members, String expected) {
    String text = createClass(members);

    SourceDiagnostic error = getOnlyDiagnostic(text);

    LineIndex lines = new LineIndex(text);
    assertThat(
            text.substring(
                lines.getOffset(error.range().start()), lines.getOffset(error.range().end())))
        .isEqualTo(expected);
  }

  @ParameterizedTest
  @CsvSource(
      delimiter = '|',
      textBlock =
          """
          void run() { var count = 1; }                | 10
          Object value = Optional.of(1).orElseThrow(); | 10
          String line = "-".repeat(3);                 | 11
          java.net.http.HttpClient client;             | 11
          int count = switch (1) { default -> 1; };    | 14
          record Point(int x) {}                       | 16
          record Box<T>(T item) {}                     | 16
          HexFormat format;                            | 17
          String line = "-".repaet(3);                 |
          """)
  void namesTheLanguageLevelThatRemovesAnError(String members, Integer expectedLevel) {
    SourceDiagnostic error = project.openFile("src/A.java", createClass(members)).get(0);

    assertThat(error.data().requiredLanguageLevel()).isEqualTo(expectedLevel);
  }

  @Test
  void acceptsANewerApiOnceTheLevelIsRaised() {
    getOnlyDiagnostic(createClass("String line = \"-\".repeat(3);"));

    project.setLanguageLevel(11);

    project.waitForCodes("src/A.java");
  }

  @ParameterizedTest
  @CsvSource(
      delimiter = '|',
      textBlock =
          """
          package tarea; class A {}                            | cortado.warn.package.mismatch
          import java.util.List; class A {}                    | cortado.warn.unused.import
          class A { java.util.List names; }                    | compiler.warn.raw.class.use
          class A { int count = 1 / 0; }                       | compiler.warn.div.zero
          class A { { if (true); } }                           | compiler.warn.empty.if
          class A { int day = new java.util.Date().getDay(); } | compiler.warn.has.been.deprecated
          """)
  void warnsOfALikelyMistake(String text, String expectedCode) {
    SourceDiagnostic warning = getOnlyDiagnostic(text);

    assertThat(warning.code()).isEqualTo(expectedCode);
    assertThat(warning.isError()).isFalse();
  }
}
