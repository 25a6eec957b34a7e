package dev.cortado.tooling.completion;

import static dev.cortado.tooling.assist.EditorFixture.wrapInMethod;
import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.assist.LibraryFixture;
import java.nio.file.Path;
import java.util.List;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.api.io.TempDir;
import org.junit.jupiter.params.ParameterizedTest;
import org.junit.jupiter.params.provider.CsvSource;
import org.junit.jupiter.params.provider.ValueSource;

class CompletionContextTest extends CompletionTestCase {
  @ParameterizedTest
  @ValueSource(
      strings = {
        "text.‸",
        "text.‸\nint count = 1;",
        "text.‸\nSystem.out.println();",
        "if (text.‸",
        "if (text.‸ {\n}",
        "switch (text.‸)",
        "for (int i = 0; i < text.‸",
        "int[] sizes = {text.‸};",
        "System.out.println(\"a\" + text.‸",
        "names.get(0).‸",
        "names.stream().map(name -> name.‸",
        "names.stream().map(name -> { name.‸ })",
        "names.sort(Comparator.comparing(name -> name.‸));",
        "names.stream().collect(Collectors.toMap(name -> name.‸))",
        "names.stream().map(String::‸)",
        "new HashMap<Integer, String>().entrySet().forEach(entry -> entry.getValue().‸",
      })
  void offersMembersInUnfinishedCode(String statement) {
    assertThat(listLabels(wrapInMethod(statement))).contains("length");
  }

  @ParameterizedTest
  @CsvSource(
      delimiter = '|',
      textBlock =
          """
          te‸                                    | text
          Sy‸                                    | System
          Math.sq‸                               | sqrt
          int[] values = {}; values.‸            | length
          java.util.Scan‸                        | Scanner
          Map.En‸                                | Entry
          List<Str‸                              | String
          new Stu‸                               | Student
          names.forEach(item -> { it‸ });        | item
          ret‸                                   | return
          sou‸                                   | sout
          fori‸                                  | fori
          if (true) {} el‸                       | else
          try {} ca‸                             | catch
          try {} catch (IO‸                      | IOException
          switch (text) { ca‸ }                  | case
          while (true) { br‸ }                   | break
          if (text inst‸                         | instanceof
          """)
  void completesStatement(String statement, String expectedLabel) {
    assertThat(listLabels(wrapInMethod(statement))).startsWith(expectedLabel);
  }

  @ParameterizedTest
  @CsvSource(
      delimiter = '|',
      textBlock =
          """
          imp‸                                          | import
          import java.‸                                 | util
          import sch‸                                   | school
          import java.util.Sc‸                          | Scanner
          import static java.lang.Math.P‸               | PI
          public cl‸                                    | class
          class Main ex‸                                | extends
          class Main extends Thr‸                       | Thread
          class Main implements Run‸ {}                 | Runnable
          class Main { pri‸ }                           | private
          class Main { private Str‸ }                   | String
          class Main { mai‸ }                           | main
          class Main { @Ov‸ }                           | Override
          class Main { @Deprecated(si‸) int count; }    | since
          class Main { void run(int count, Str‸ }       | String
          class Main { void run() thr‸ {} }             | throws
          class Main { void run() throws IO‸ {} }       | IOException
          class Main { int count; int total = cou‸; }   | count
          class Main { int count; Main() { this.‸ } }   | count
          class Main { void run() { super.cl‸ } }       | clone
          """)
  void completesDeclaration(String source, String expectedLabel) {
    assertThat(listLabels(source)).startsWith(expectedLabel);
  }

  @ParameterizedTest
  @ValueSource(
      strings = {
        "// te‸",
        "/* text.‸ */",
        "/** te‸",
        "run(\"te‸\");",
        "run(\"text.‸",
        "char c = 't‸';",
        "double d = 1.‸",
        "String na‸"
      })
  void offersNothingInCommentsLiteralsAndNewNames(String statement) {
    assertThat(listLabels(wrapInMethod(statement))).isEmpty();
  }

  @Test
  void offersLaterMethodsInsideAnUnclosedBlock() {
    String source =
        """
        class Main {
          void run() {
            if (true) {
              prin‸
          }
          void printReport() {}
        }
        """;

    assertThat(listLabels(source)).startsWith("printReport");
  }

  @Test
  void offersOnlyUnhandledConstantsAsCaseLabels() {
    String source =
        """
        enum Size { SMALL, MEDIUM, LARGE }
        class Main { void run(Size size) { switch (size) { case SMALL: break; case ‸ } } }
        """;

    assertThat(listLabels(source)).containsExactlyInAnyOrder("MEDIUM", "LARGE");
  }

  @Test
  void omitsInaccessibleMembers() {
    assertThat(listLabels(wrapInMethod("new school.Student(text).se‸")))
        .containsExactly("semester");
  }

  @Test
  void omitsPackagePrivateJdkClasses() {
    assertThat(listLabels(wrapInMethod("AbstractStringB‸"))).isEmpty();
  }

  @Test
  void omitsVariablesThatAreOutOfScope() {
    String statements = "int myFirst; { int myInner; } int myCurrent = my‸; int myLast;";

    assertThat(listLabels(wrapInMethod(statements))).containsExactly("myFirst");
  }

  @Test
  void omitsInstanceMembersInAStaticContext() {
    String source = "class Main { int myField; static int myStatic; static void run() { my‸ } }";

    assertThat(listLabels(source)).containsExactly("myStatic");
  }

  @Test
  void omitsInstanceMembersAfterATypeName() {
    assertThat(listLabels(wrapInMethod("String.‸"))).contains("valueOf").doesNotContain("length");
  }

  @Test
  void omitsClassesThatAreNotAnnotationsAfterAnAtSign() {
    assertThat(listLabels("class Main { @S‸ }"))
        .contains("SuppressWarnings")
        .doesNotContain("String");
  }

  @Test
  void omitsBreakOutsideALoop() {
    assertThat(listLabels(wrapInMethod("br‸"))).doesNotContain("break");
  }

  @ParameterizedTest
  @CsvSource({"text.rep‸, repeat", "HttpCl‸, HttpClient", "va‸, var"})
  void offersNewerNamesOnlyAtTheirLanguageLevel(String statement, String label) {
    assertThat(listLabels(wrapInMethod(statement))).doesNotContain(label);

    editor.configureProject(17, List.of());

    assertThat(listLabels(wrapInMethod(statement))).contains(label);
  }

  @Test
  void offersPatternVariables() {
    editor.configureProject(17, List.of());

    assertThat(listLabels(wrapInMethod("if (names instanceof Deque<?> queue && qu‸")))
        .startsWith("queue");
  }

  @Test
  void offersLibraryClasses(@TempDir Path directory) {
    editor.configureProject(9, List.of(LibraryFixture.createJar(directory)));

    assertThat(listLabels(wrapInMethod("Gree‸"))).startsWith("Greeter");
  }

  @Test
  void completesAccentedNamesWithCrlfAndAByteOrderMark() {
    String source =
        "\uFEFFclass Main {\r\n  void run(int año) {\r\n    añ‸\r\n    run(1);\r\n  }\r\n}";

    assertThat(listLabels(source)).containsExactly("año");
  }
}
