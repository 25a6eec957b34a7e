package dev.cortado.tooling.completion;

import static dev.cortado.tooling.assist.EditorFixture.wrapInMethod;
import static org.assertj.core.api.Assertions.assertThat;

import org.junit.jupiter.api.Test;
import org.junit.jupiter.params.ParameterizedTest;
import org.junit.jupiter.params.provider.CsvSource;
import org.junit.jupiter.params.provider.ValueSource;

class CompletionInsertionTest extends CompletionTestCase {
  @ParameterizedTest
  @CsvSource(
      delimiter = '|',
      textBlock =
          """
          text.len‸                        | text.length()
          text.charA‸                      | text.charAt($0)
          text.charA‸(1);                  | text.charAt(1);
          names.removeIf(String::isE‸);    | names.removeIf(String::isEmpty);
          names = new ArrayL‸              | names = new ArrayList<>()
          Thread.State state = BLO‸        | Thread.State state = Thread.State.BLOCKED
          int my$0 = 0; my‸                | int my$0 = 0; my\\$0
          sout‸                            | System.out.println($0);
          """)
  void insertsSnippet(String statement, String expectedStatement) {
    assertThat(acceptFirstItem(wrapInMethod(statement))).isEqualTo(wrapInMethod(expectedStatement));
  }

  @Test
  void showsParametersAndReturnType() {
    CompletionItem item = getFirstItem(wrapInMethod("double mean = new school.Student(text).add‸"));

    assertThat(item.labelDetails())
        .isEqualTo(new CompletionItem.LabelDetails("(double grade, String... notes)", "double"));
  }

  @Test
  void showsSubstitutedTypeArguments() {
    assertThat(getFirstItem(wrapInMethod("names.iter‸")).labelDetails().description())
        .isEqualTo("Iterator<String>");
  }

  @Test
  void addsTheFirstImportAfterThePackage() {
    assertThat(acceptFirstItem("package app;\n\nclass Main { ArrayL‸ }"))
        .isEqualTo("package app;\n\nimport java.util.ArrayList;\n\nclass Main { ArrayList }");
  }

  @Test
  void addsAnImportInAlphabeticalOrder() {
    assertThat(
            acceptFirstItem(
                "// Notice\nimport java.io.File;\nimport java.util.Map;\nclass Main { ArrayL‸ }"))
        .startsWith(
            "// Notice\n"
                + "import java.io.File;\n"
                + "import java.util.ArrayList;\n"
                + "import java.util.Map;\n");
  }

  @ParameterizedTest
  @ValueSource(strings = {"import java.util.ArrayList;", "import java.util.*;"})
  void addsNoImportTwice(String importDeclaration) {
    assertThat(getFirstItem(importDeclaration + " class Main { ArrayL‸ }").additionalTextEdits())
        .isEmpty();
  }

  @Test
  void addsAnImportAfterTheCommentOfTheLastOne() {
    assertThat(acceptFirstItem("import java.io.File; // Input\nclass Main { ArrayL‸ }"))
        .startsWith("import java.io.File; // Input\nimport java.util.ArrayList;\n");
  }

  @Test
  void importsANameThatTwoImportedPackagesDeclare() {
    assertThat(acceptFirstItem("import java.awt.*;\nimport java.util.*;\nclass Main { List‸ }"))
        .contains("import java.util.List;");
  }

  @Test
  void qualifiesAClassWhoseNameIsTaken() {
    CompletionItem item =
        requestCompletion("import java.util.Date; class Main { Date‸ }").items().stream()
            .filter(candidate -> candidate.labelDetails().description().equals("java.sql"))
            .findFirst()
            .orElseThrow();

    assertThat(acceptItem(item)).isEqualTo("import java.util.Date; class Main { java.sql.Date }");
  }

  @Test
  void importsTheClassOfAStaticMember() {
    assertThat(acceptFirstItem("class Main { void run() { Arrays.so‸ } }"))
        .isEqualTo("import java.util.Arrays;\n\nclass Main { void run() { Arrays.sort($0) } }");
  }

  @Test
  void expandsASimpleNameInAnImport() {
    assertThat(acceptFirstItem("import Scan‸;")).isEqualTo("import java.util.Scanner;");
  }

  @Test
  void insertsAnOverridingMethod() {
    assertThat(getFirstItem("class Main { toS‸ }").textEdit().newText())
        .isEqualTo("@Override\npublic String toString() {\n\t${0:return super.toString();}\n}");
  }
}
