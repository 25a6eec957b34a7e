package dev.cortado.tooling.documentation;

import dev.cortado.tooling.lsp.Range;

/** LSP's {@code Hover}, extended with the structured form of its contents. */
record Hover(MarkupContent contents, Range range, SymbolDocumentation documentation) {
  record MarkupContent(String kind, String value) {}

  Hover(Range range, SymbolDocumentation documentation) {
    this(new MarkupContent("markdown", documentation.toMarkdown()), range, documentation);
  }
}
