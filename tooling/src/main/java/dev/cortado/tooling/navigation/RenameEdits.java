package dev.cortado.tooling.navigation;

import dev.cortado.tooling.javac.SourceFile;
import dev.cortado.tooling.lsp.FileUris;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.TextEdit;
import dev.cortado.tooling.navigation.SymbolSearch.FileResult;
import java.util.ArrayList;
import java.util.List;
import java.util.NavigableMap;
import java.util.Set;
import java.util.TreeMap;

/** The replacements that a rename makes in one file. */
final class RenameEdits {
  /** {@code version} is null for a closed file. */
  record VersionedDocument(String uri, Integer version) {}

  record TextDocumentEdit(VersionedDocument textDocument, List<TextEdit> edits) {}

  private final FileResult result;
  private final String oldName;
  private final NavigableMap<Integer, String> replacementsByOffset = new TreeMap<>();

  RenameEdits(FileResult result, Set<String> renamedKeys, String oldName, String newName) {
    this.result = result;
    this.oldName = oldName;
    for (Occurrence occurrence : result.occurrences()) {
      if (renamedKeys.contains(occurrence.symbol().key())) {
        replacementsByOffset.put(occurrence.offset(), newName);
      }
    }
    for (Occurrence occurrence : result.occurrences()) {
      if (occurrence.role() == Occurrence.Role.STATIC_IMPORT
          && !renamedKeys.contains(occurrence.symbol().key())) {
        replacementsByOffset.computeIfPresent(
            occurrence.offset(), (offset, text) -> duplicateImport(offset, newName));
      }
    }
  }

  boolean isEmpty() {
    return replacementsByOffset.isEmpty();
  }

  String applyEdits() {
    StringBuilder text = new StringBuilder(result.text());
    replacementsByOffset
        .descendingMap()
        .forEach(
            (offset, replacement) -> text.replace(offset, offset + oldName.length(), replacement));
    return text.toString();
  }

  TextDocumentEdit toDocumentEdit() {
    LineIndex lineIndex = new LineIndex(result.text());
    List<TextEdit> edits = new ArrayList<>();
    replacementsByOffset.forEach(
        (offset, replacement) ->
            edits.add(
                new TextEdit(lineIndex.getRange(offset, offset + oldName.length()), replacement)));
    SourceFile file = result.file();
    return new TextDocumentEdit(
        new VersionedDocument(FileUris.toUri(file.path()), file.getVersion()), edits);
  }

  /** An import that also serves overloads with the old name stays, and a second one follows it. */
  private String duplicateImport(int offset, String newName) {
    String text = result.text();
    return oldName
        + ";\n"
        + text.substring(Math.max(0, text.lastIndexOf("import ", offset)), offset)
        + newName;
  }
}
