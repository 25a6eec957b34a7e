package dev.cortado.tooling.completion;

import dev.cortado.tooling.assist.EditorTestCase;
import dev.cortado.tooling.lsp.TextEdit;
import java.util.ArrayList;
import java.util.List;

abstract class CompletionTestCase extends EditorTestCase {
  CompletionList requestCompletion(String source) {
    return editor.sendRequest("textDocument/completion", source, CompletionList.class);
  }

  List<String> listLabels(String source) {
    return requestCompletion(source).items().stream().map(CompletionItem::label).toList();
  }

  CompletionItem getFirstItem(String source) {
    return requestCompletion(source).items().get(0);
  }

  String acceptFirstItem(String source) {
    return acceptItem(getFirstItem(source));
  }

  String acceptItem(CompletionItem item) {
    List<TextEdit> edits = new ArrayList<>(item.additionalTextEdits());
    edits.add(item.textEdit());
    return editor.applyEdits(edits);
  }
}
