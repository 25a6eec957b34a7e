package dev.cortado.tooling.quickfix;

import dev.cortado.tooling.lsp.TextEdit;
import java.util.List;
import java.util.Map;

/** LSP's {@code CodeAction}. The app translates {@code data} instead of showing {@code title}. */
record CodeAction(String title, String kind, WorkspaceEdit edit, TitleData data) {
  record WorkspaceEdit(Map<String, List<TextEdit>> changes) {}

  record TitleData(String id, String name) {}
}
