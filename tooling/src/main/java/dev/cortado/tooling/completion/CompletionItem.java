package dev.cortado.tooling.completion;

import dev.cortado.tooling.lsp.TextEdit;
import java.util.List;

/** LSP's {@code CompletionItem}. The text of {@code textEdit} is a snippet. */
record CompletionItem(
    String label,
    LabelDetails labelDetails,
    int kind,
    String filterText,
    String sortText,
    int insertTextFormat,
    TextEdit textEdit,
    List<TextEdit> additionalTextEdits) {
  record LabelDetails(String detail, String description) {}

  static final int SNIPPET_FORMAT = 2;
}
