package dev.cortado.tooling.navigation;

import static org.assertj.core.api.Assertions.assertThat;
import static org.assertj.core.api.Assertions.assertThatThrownBy;

import dev.cortado.tooling.assist.EditorFixture;
import dev.cortado.tooling.lsp.FileUris;
import dev.cortado.tooling.lsp.TextDocumentIdentifier;
import dev.cortado.tooling.lsp.TextEdit;
import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.List;
import java.util.Map;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.params.ParameterizedTest;
import org.junit.jupiter.params.provider.CsvSource;
import org.junit.jupiter.params.provider.ValueSource;

class RenameProviderTest extends NavigationTestBase {
  private record Change(
      TextDocumentIdentifier textDocument, List<TextEdit> edits, String oldUri, String newUri) {}

  private record WorkspaceEdit(List<Change> documentChanges) {}

  private void renameTo(String newName) throws IOException {
    for (Change change :
        requestAtCursor("rename", Map.of("newName", newName), WorkspaceEdit.class)
            .documentChanges) {
      if (change.edits == null) {
        Files.move(FileUris.toPath(change.oldUri), FileUris.toPath(change.newUri));
      } else {
        Path path = change.textDocument.toPath();
        Files.writeString(path, EditorFixture.applyEdits(Files.readString(path), change.edits));
      }
    }
  }

  private String readSource(String name) throws IOException {
    return Files.readString(project.resolvePath("src/" + name));
  }

  @ParameterizedTest
  @ValueSource(
      strings = {
        "class A { /** @param old a count */ int run(int ^old) { return old; } }",
        "/** {@link #old} {@link A#old} */ class A { int old; int get() { return this.old^; } }",
        "/** @param <old> a type */ class A<^old> { old item; }",
        "enum A { ^old; int get(A a) { switch (a) { case old: return 1; } return old.ordinal(); }"
            + " }",
        "record A(int ^old) { A { old++; } int get() { return old + old(); } }",
        "record A(int old) { A(int old) { this.old = old; } public int ^old() { return old; } }",
        "interface A { void ^old(); A a = new A() { public void old() { A b = this::old; } }; }",
        "@A(old = 1) @interface A { int ^old(); }",
        "class A { /** {@link #get(A.old)} */ old get(old item) { return new old() {}; } class ^old"
            + " {} }",
      })
  void renamesEveryOccurrence(String text) throws IOException {
    project.setLanguageLevel(17);
    writeSource("A.java", text);

    renameTo("año");

    assertThat(readSource("A.java")).isEqualTo(text.replace("^", "").replace("old", "año"));
  }

  @Test
  void leavesOtherSymbolsStringsAndCommentsUnchanged() throws IOException {
    writeSource(
        "A.java",
        "class A { int ^size; A(int size) { this.size = size; } String text = \"size\"; /* size */"
            + " }");

    renameTo(" count ");

    assertThat(readSource("A.java"))
        .isEqualTo(
            "class A { int count; A(int size) { this.count = size; } String text = \"size\"; /*"
                + " size */ }");
  }

  @Test
  void renamesAClassWithItsConstructorImportAndFile() throws IOException {
    writeSource("a/Old.java", "package a; public class Old { public ^Old() {} }");
    writeSource("B.java", "import a.Old; class B { Old item = new a.Old(); }");
    project.listBuildErrors();

    renameTo("Item");

    assertThat(readSource("a/Item.java"))
        .isEqualTo("package a; public class Item { public Item() {} }");
    assertThat(readSource("B.java"))
        .isEqualTo("import a.Item; class B { Item item = new a.Item(); }");
  }

  @Test
  void renamesAMethodInASiblingThatImplementsTheSameInterface() throws IOException {
    writeSource("Sink.java", "interface Sink<T> { void put(T item); }");
    writeSource("A.java", "class A implements Sink<A> { public void ^put(A item) {} }");
    writeSource(
        "../test/B.java",
        "class B implements Sink<B> { public void put(B item) {} void put() {} }");

    renameTo("add");

    assertThat(readSource("../test/B.java"))
        .isEqualTo("class B implements Sink<B> { public void add(B item) {} void put() {} }");
  }

  @Test
  void keepsAStaticImportThatAnotherOverloadNeeds() throws IOException {
    writeSource(
        "a/A.java",
        "package a; public class A { public static void ^log() {} public static void log(int count)"
            + " {} }");
    writeSource("B.java", "import static a.A.log;\nclass B { { log(); log(1); } }");

    renameTo("flush");

    assertThat(readSource("B.java"))
        .isEqualTo(
            "import static a.A.log;\nimport static a.A.flush;\nclass B { { flush(); log(1); } }");
  }

  @Test
  void renamesAPackageWithItsDirectoryAndExport() throws IOException {
    writeSource("module-info.java", "module app { exports app.old; }");
    writeSource("app/old/A.java", "package app.^old; public class A {}");
    writeSource("app/B.java", "package app; import app.old.*; class B { A a; }");

    renameTo("model");

    assertThat(readSource("app/model/A.java")).startsWith("package app.model;");
    assertThat(project.listBuildErrors()).isEmpty();
  }

  @ParameterizedTest
  @CsvSource(
      delimiter = '|',
      textBlock =
          """
          int ^a;                                     | class | RENAME_INVALID_NAME
          int ^a;                                     | a.b   | RENAME_INVALID_NAME
          int ^a; int b;                              | b     | RENAME_CONFLICT
          int b; int get(int ^a) { return a + b; }    | b     | RENAME_CONFLICT
          int ^a; int get(int b) { return a; }        | b     | RENAME_CONFLICT
          void ^start() {}                            | stop  | RENAME_CONFLICT
          class ^C {} String text;                    | String | RENAME_CONFLICT
          ^A() {}                                     | B     | RENAME_FILE_EXISTS
          ^String text;                               | Text  | RENAME_EXTERNAL_SYMBOL
          public int ^hashCode() { return 1; }        | hash  | RENAME_EXTERNAL_SYMBOL
          int ^a; int b = missing.a;                  | c     | RENAME_BLOCKED_BY_ERRORS
          ^int a;                                     | b     | SYMBOL_NOT_FOUND
          """)
  void refusesAnUnsafeRename(String members, String newName, String expectedCode) {
    writeSource("B.java", "class B { void stop() {} }");
    writeSource("A.java", "class A extends B { " + members + " }");

    assertThatThrownBy(() -> renameTo(newName)).hasFieldOrPropertyWithValue("code", expectedCode);
  }
}
