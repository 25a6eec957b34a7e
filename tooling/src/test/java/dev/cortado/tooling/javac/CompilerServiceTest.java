package dev.cortado.tooling.javac;

import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.build.ProjectTestBase;
import dev.cortado.tooling.lsp.LineIndex;
import java.util.Map;
import org.junit.jupiter.api.BeforeEach;
import org.junit.jupiter.api.Test;

/** Checks the focused analysis, and its reuse of a javac context, through hover. */
class CompilerServiceTest extends ProjectTestBase {
  private static final String PATH = "src/A.java";
  private static final String READER = "Object read() { return size; }";

  /** Replaces the open file's text, and returns the hover for its last {@code size}. */
  private String hoverOverSize(String text) {
    project.getServer().changeDocument(PATH, text);
    Map<String, ?> params =
        Map.of(
            "textDocument", Map.of("uri", project.getServer().getUri(PATH)),
            "position", new LineIndex(text).getPosition(text.lastIndexOf("size")));
    return project.getServer().sendRequest("textDocument/hover", params).toString();
  }

  @BeforeEach
  void openEmptyFile() {
    project.writeFile("src/Box.java", "class Box<T> { T size; }");
    project.setLanguageLevel(17);
    project.openFile(PATH, "");
  }

  @Test
  void seesAChangedFieldOutsideTheFocusedMethod() {
    hoverOverSize("class A { int size; " + READER + " }");

    assertThat(hoverOverSize("class A { long size; " + READER + " }")).contains("long size");
  }

  @Test
  void seesAChangedRecordComponent() {
    hoverOverSize("record A(int size) { Object read() { return size(); } }");

    assertThat(hoverOverSize("record A(long size) { Object read() { return size(); } }"))
        .contains("long size()");
  }

  @Test
  void analyzesAMethodWithACatchThatLacksItsTry() {
    assertThat(hoverOverSize("class A { int size; void run() { catch (Error e) {} size++; } }"))
        .contains("int size");
  }

  @Test
  void seesARemovedSuperclass() {
    hoverOverSize("class A extends Box<String> { " + READER + " }");

    assertThat(hoverOverSize("class A { " + READER + " }")).isEqualTo("null");
  }

  @Test
  void seesAnUnsavedChangeToAnotherFile() {
    String text = "class A extends Box<String> { " + READER + " }";
    hoverOverSize(text);

    project.getServer().openDocument("src/Box.java", "class Box<T> { short size; }");

    assertThat(hoverOverSize(text)).contains("short size");
  }
}
