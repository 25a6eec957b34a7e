package dev.cortado.tooling.documentation;

import com.sun.source.doctree.DocTree;
import com.sun.source.doctree.EndElementTree;
import com.sun.source.doctree.EntityTree;
import com.sun.source.doctree.ErroneousTree;
import com.sun.source.doctree.IndexTree;
import com.sun.source.doctree.InlineTagTree;
import com.sun.source.doctree.LinkTree;
import com.sun.source.doctree.LiteralTree;
import com.sun.source.doctree.ReferenceTree;
import com.sun.source.doctree.ReturnTree;
import com.sun.source.doctree.StartElementTree;
import com.sun.source.doctree.SummaryTree;
import com.sun.source.doctree.SystemPropertyTree;
import com.sun.source.doctree.TextTree;
import com.sun.source.doctree.UnknownInlineTagTree;
import com.sun.source.doctree.ValueTree;
import java.util.List;
import java.util.function.Supplier;
import java.util.regex.Pattern;
import javax.lang.model.element.Element;
import javax.lang.model.element.VariableElement;

/** Converts the trees of a doc comment to Markdown. */
final class JavadocRenderer {
  private static final Pattern SNIPPET_MARKUP =
      Pattern.compile("\\s*// *@(link|highlight|replace|start|end)\\b.*");

  private final MarkdownWriter writer = new MarkdownWriter();
  private final Element documentedElement;
  private final Supplier<String> inheritedMarkdown;

  private JavadocRenderer(Element documentedElement, Supplier<String> inheritedMarkdown) {
    this.documentedElement = documentedElement;
    this.inheritedMarkdown = inheritedMarkdown;
  }

  static String renderMarkdown(
      Element documentedElement,
      List<? extends DocTree> trees,
      Supplier<String> inheritedMarkdown) {
    JavadocRenderer renderer = new JavadocRenderer(documentedElement, inheritedMarkdown);
    trees.forEach(renderer::renderTree);
    return renderer.writer.finishMarkdown();
  }

  private void renderTree(DocTree tree) {
    switch (tree.getKind()) {
      case TEXT -> writer.writeText(((TextTree) tree).getBody());
      case ERRONEOUS -> writer.writeText(((ErroneousTree) tree).getBody());
      case LITERAL -> renderTree(((LiteralTree) tree).getBody());
      case CODE -> writer.writeCode(((LiteralTree) tree).getBody().getBody());
      case ENTITY -> writer.writeText(Html.decodeEntity((EntityTree) tree));
      case START_ELEMENT -> Html.startElement((StartElementTree) tree, writer);
      case END_ELEMENT -> Html.endElement((EndElementTree) tree, writer);
      case LINK, LINK_PLAIN ->
          renderLink(((LinkTree) tree).getReference(), ((LinkTree) tree).getLabel());
      case REFERENCE -> renderLink((ReferenceTree) tree, List.of());
      case VALUE -> renderValue((ValueTree) tree);
      case INHERIT_DOC -> writer.writeMarkdown(inheritedMarkdown.get());
      case INDEX -> renderTree(((IndexTree) tree).getSearchTerm());
      case SUMMARY -> ((SummaryTree) tree).getSummary().forEach(this::renderTree);
      case SYSTEM_PROPERTY ->
          writer.writeCode(((SystemPropertyTree) tree).getPropertyName().toString());
      case RETURN -> renderReturnSentence((ReturnTree) tree);
      case COMMENT, DOC_ROOT, DOC_TYPE -> {}
      default -> renderOtherTree(tree);
    }
  }

  /** Handles custom tags, and the kinds of tree that are newer than Java 17's API. */
  private void renderOtherTree(DocTree tree) {
    String source = tree.toString();
    if (tree instanceof InlineTagTree tag && tag.getTagName().equals("snippet")) {
      int bodyIndex = source.indexOf('\n');
      String body = bodyIndex < 0 ? "" : source.substring(bodyIndex, source.length() - 1);
      writer.startCodeBlock();
      writer.writeText(SNIPPET_MARKUP.matcher(body).replaceAll(""));
      writer.endCodeBlock();
    } else if (tree instanceof UnknownInlineTagTree tag) {
      tag.getContent().forEach(this::renderTree);
    } else {
      writer.writeText(tree instanceof TextTree escape ? escape.getBody() : source);
    }
  }

  private void renderLink(ReferenceTree reference, List<? extends DocTree> label) {
    if (reference == null) {
      label.forEach(this::renderTree);
      return;
    }
    writer.startLink();
    if (label.isEmpty()) {
      writer.writeText(SymbolLink.getLabel(reference));
    }
    label.forEach(this::renderTree);
    writer.endLink(SymbolLink.createLink(documentedElement, reference).toUri());
  }

  private void renderValue(ValueTree tag) {
    if (tag.getReference() == null && documentedElement instanceof VariableElement constant) {
      writer.writeCode(String.valueOf(constant.getConstantValue()));
    } else {
      renderLink(tag.getReference(), List.of());
    }
  }

  private void renderReturnSentence(ReturnTree tag) {
    writer.writeText("Returns ");
    tag.getDescription().forEach(this::renderTree);
    writer.writeText(".");
  }
}
