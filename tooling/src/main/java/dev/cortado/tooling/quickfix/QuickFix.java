package dev.cortado.tooling.quickfix;

import dev.cortado.tooling.lsp.TextEdit;
import java.util.List;
import java.util.Map;

/** Edits that remove a problem. {@code name} is the title's argument, or empty. */
record QuickFix(Kind kind, String name, List<TextEdit> edits) {
  enum Kind {
    IMPORT_TYPE("importType", "Import %s"),
    REMOVE_UNUSED_IMPORTS("removeUnusedImports", "Remove unused imports"),
    ADD_THROWS("addThrows", "Add throws %s"),
    SURROUND_WITH_TRY_CATCH("surroundWithTryCatch", "Surround with try/catch"),
    ADD_CATCH_CLAUSE("addCatchClause", "Add catch for %s"),
    IMPLEMENT_METHODS("implementMethods", "Implement methods"),
    INSERT_SEMICOLON("insertSemicolon", "Insert ;");

    private final String id;
    private final String titleFormat;

    Kind(String id, String titleFormat) {
      this.id = id;
      this.titleFormat = titleFormat;
    }
  }

  CodeAction toCodeAction(String uri) {
    return new CodeAction(
        kind.titleFormat.formatted(name),
        "quickfix",
        new CodeAction.WorkspaceEdit(Map.of(uri, edits)),
        new CodeAction.TitleData(kind.id, name));
  }
}
