package dev.cortado.tooling.documentation;

import com.sun.source.doctree.EndElementTree;
import com.sun.source.doctree.EntityTree;
import com.sun.source.doctree.StartElementTree;
import com.sun.source.util.DocTrees;
import dev.cortado.tooling.javac.CompilerService;
import java.util.Locale;
import java.util.Objects;
import javax.lang.model.element.Name;

/**
 * Maps the HTML of doc comments to Markdown. Attributes are ignored, so no image or external link
 * reaches the result. A table becomes a list of rows, which fits a phone's width.
 */
final class Html {
  private static final DocTrees ENTITY_DECODER = CompilerService.parseText("").trees();

  private Html() {}

  static String decodeEntity(EntityTree entity) {
    return Objects.requireNonNullElse(ENTITY_DECODER.getCharacters(entity), entity.toString());
  }

  static void startElement(StartElementTree element, MarkdownWriter writer) {
    switch (getTagName(element.getName())) {
      case "pre" -> writer.startCodeBlock();
      case "code", "tt", "kbd", "samp" -> writer.startCode();
      case "b", "strong" -> writer.startEmphasis("**");
      case "i", "em", "cite", "dfn", "var" -> writer.startEmphasis("*");
      case "p", "br", "hr", "div", "blockquote", "dt", "dd" -> writer.endParagraph();
      case "ul", "table" -> writer.startList("- ");
      case "ol" -> writer.startList("1. ");
      case "li", "tr" -> writer.startListItem();
      case "td", "th" -> writer.writeSeparator(" · ");
      case "sup" -> writer.writeText("^");
      case "h1", "h2", "h3", "h4", "h5", "h6" -> {
        writer.endParagraph();
        writer.startEmphasis("**");
      }
      default -> {}
    }
  }

  static void endElement(EndElementTree element, MarkdownWriter writer) {
    switch (getTagName(element.getName())) {
      case "pre" -> writer.endCodeBlock();
      case "code", "tt", "kbd", "samp" -> writer.endCode();
      case "b", "strong", "i", "em", "cite", "dfn", "var" -> writer.endEmphasis();
      case "p", "div", "blockquote", "dl", "h1", "h2", "h3", "h4", "h5", "h6" ->
          writer.endParagraph();
      case "ul", "ol", "table" -> writer.endList();
      default -> {}
    }
  }

  private static String getTagName(Name name) {
    return name.toString().toLowerCase(Locale.ROOT);
  }
}
