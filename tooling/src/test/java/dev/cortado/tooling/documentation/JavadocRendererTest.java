package dev.cortado.tooling.documentation;

import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.assist.EditorTestCase;
import org.junit.jupiter.api.Test;

class JavadocRendererTest extends EditorTestCase {
  @Test
  void joinsLinesAndSeparatesParagraphs() {
    assertThat(renderComment("One\n * line.\n * <p>Next.")).isEqualTo("One line.\n\nNext.");
  }

  @Test
  void rendersInlineCodeAndEmphasis() {
    assertThat(renderComment("<b> Use </b> {@code a < b} or <code>c &amp;&amp; d</code>."))
        .isEqualTo("**Use** `a < b` or `c && d`.");
  }

  @Test
  void keepsTheIndentationOfACodeBlock() {
    assertThat(
            renderComment("Use:<pre>{@code\n *   if (a) {\n *     b();\n *   }\n * }</pre>Done."))
        .isEqualTo("Use:\n\n```java\nif (a) {\n  b();\n}\n```\n\nDone.");
  }

  @Test
  void rendersNestedLists() {
    assertThat(renderComment("<ol><li>One<ul><li>Inner</ul><li>Two</ol>End"))
        .isEqualTo("1. One\n   - Inner\n1. Two\n\nEnd");
  }

  @Test
  void rendersATableAsRows() {
    assertThat(renderComment("<table><tr><th>Key<th>Value<tr><td>a<td>1</table>"))
        .isEqualTo("- Key · Value\n- a · 1");
  }

  @Test
  void dropsImagesAndExternalLinks() {
    assertThat(
            renderComment(
                "<img src='https://example.com/a.png'>See <a href='https://example.com'>this</a>."))
        .isEqualTo("See this.");
  }

  @Test
  void escapesTextThatLooksLikeMarkdown() {
    assertThat(renderComment("# a*b ![c](d.png)")).isEqualTo("\\# a\\*b \\!\\[c\\](d.png)");
  }

  @Test
  void closesEmphasisAtTheEndOfAParagraph() {
    assertThat(renderComment("<i>Open<p>Next")).isEqualTo("*Open*\n\nNext");
  }

  private String renderComment(String comment) {
    String source = "/** " + comment + " */ class Ma‸in {}";
    return editor
        .sendRequest("textDocument/hover", source, Hover.class)
        .documentation()
        .description();
  }
}
