package dev.cortado.tooling.quickfix;

import static dev.cortado.tooling.assist.EditorFixture.wrapInMethod;
import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.assist.EditorTestCase;
import java.util.List;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.params.ParameterizedTest;
import org.junit.jupiter.params.provider.CsvSource;
import org.junit.jupiter.params.provider.ValueSource;

class QuickFixTest extends EditorTestCase {
  @Test
  void offersTheHighestRankedImportFirst() {
    assertThat(listActions("class Main { ‸List<String> names; }"))
        .extracting(action -> action.data().name())
        .containsExactly("java.util.List", "java.awt.List");
  }

  @ParameterizedTest
  @CsvSource(
      delimiter = '|',
      textBlock =
          """
          ‸Student student;                   | school.Student
          Object list = ‸Arrays.asList();     | java.util.Arrays
          ‸Map.Entry<Long, Long> entry;       | java.util.Map
          """)
  void importsAType(String member, String expectedName) {
    assertThat(applyFix("importType", "class Main { " + member + " }"))
        .startsWith("import " + expectedName + ";\n\nclass Main");
  }

  @Test
  void removesOnlyUnusedImports() {
    String usedImports = "import java.util.List;\nimport java.util.Map;\n";
    String declaration = "/** See {@link Map#get(Object)}. */ class Main { List<String> names; }";
    String source =
        "import java.io.‸File;\n" + usedImports + "import java.util.Set;\n" + declaration;

    assertThat(applyFix("removeUnusedImports", source)).isEqualTo(usedImports + declaration);
  }

  @Test
  void insertsAMissingSemicolon() {
    assertThat(applyFix("insertSemicolon", wrapInMethod("int total = 0‸ // Sum\ntotal++;")))
        .isEqualTo(wrapInMethod("int total = 0; // Sum\ntotal++;"));
  }

  @Test
  void addsAThrowsClauseWithItsImport() {
    assertThat(applyFix("addThrows", "class Main { void run() { System.in.read‸(); } }"))
        .isEqualTo(
            "import java.io.IOException;\n\n"
                + "class Main { void run() throws IOException { System.in.read(); } }");
  }

  @Test
  void extendsAnExistingThrowsClause() {
    assertThat(
            applyFix("addThrows", "class Main { void run() throws Error { Thread.sleep‸(1); } }"))
        .contains("throws Error, InterruptedException {");
  }

  @ParameterizedTest
  @ValueSource(
      strings = {
        "class Main implements Runnable { public void run() { Thread.sleep‸(1); } }",
        "class Main { void run() { Runnable task = () -> { Thread.sleep‸(1); }; } }"
      })
  void offersNoThrowsClauseWhereItWouldNotCompile(String source) {
    assertThat(listActions(source))
        .extracting(action -> action.data().id())
        .containsExactly("surroundWithTryCatch");
  }

  @Test
  void surroundsADeclarationTogetherWithItsUses() {
    String source =
        """
        import java.io.*;
        class Main {
          void run(int e) {
            int key = System.in.read‸();
            run(key);
            run(e);
          }
        }
        """;

    assertThat(applyFix("surroundWithTryCatch", source))
        .isEqualTo(
            """
            import java.io.*;
            class Main {
              void run(int e) {
                try {
                  int key = System.in.read();
                  run(key);
                } catch (IOException e2) {
                  throw new RuntimeException(e2);
                }
                run(e);
              }
            }
            """);
  }

  @Test
  void addsACatchClauseToTheEnclosingTry() {
    assertThat(applyFix("addCatchClause", wrapInMethod("try { Thread.sleep‸(1); } finally {}")))
        .containsIgnoringWhitespaces(
            "} catch (InterruptedException e) { throw new RuntimeException(e); } finally {}");
  }

  @Test
  void implementsOnlyTheMissingMethods() {
    String source =
        """
        class ‸Main implements Store<String> {
          public void clear() {}
        }
        interface Store<T> {
          void clear();
          default void close() {}
          boolean equals(Object other);
          java.util.List<T> find(T key, int... ids);
        }
        """;

    assertThat(applyFix("implementMethods", source))
        .startsWith(
            """
            import java.util.List;

            class Main implements Store<String> {
              public void clear() {}

              @Override
              public List<String> find(String key, int... ids) {
                throw new UnsupportedOperationException("find");
              }
            }
            """);
  }

  @Test
  void implementsTheMethodsOfAnAnonymousClass() {
    assertThat(applyFix("implementMethods", wrapInMethod("Object task = new Runnable() ‸{};")))
        .contains("new Runnable() {\n      @Override\n      public void run() {\n");
  }

  @Test
  void offersNothingAwayFromTheProblem() {
    assertThat(listActions("class Main { List<String> names; int co‸unt; }")).isEmpty();
  }

  private List<CodeAction> listActions(String source) {
    return List.of(editor.sendRequest("textDocument/codeAction", source, CodeAction[].class));
  }

  private String applyFix(String id, String source) {
    CodeAction action =
        listActions(source).stream()
            .filter(candidate -> candidate.data().id().equals(id))
            .findFirst()
            .orElseThrow();
    return editor.applyEdits(action.edit().changes().values().iterator().next());
  }
}
