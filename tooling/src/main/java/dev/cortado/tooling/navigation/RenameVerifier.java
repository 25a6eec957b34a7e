package dev.cortado.tooling.navigation;

import dev.cortado.tooling.javac.SourceDiagnostic;
import dev.cortado.tooling.javac.Tokenizer;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.Position;
import dev.cortado.tooling.navigation.SymbolSearch.FileResult;
import dev.cortado.tooling.rpc.ToolingException;
import dev.cortado.tooling.workspace.Workspace;
import java.util.ArrayList;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Set;
import java.util.stream.Collectors;

/**
 * Refuses a rename that would change what the program means. It compares javac's view of the code
 * before and after, which covers every rule of scope, hiding and overriding.
 */
final class RenameVerifier {
  private final Workspace workspace;
  private final String newName;
  private final Map<String, String> newKeysByOldKey = new HashMap<>();
  private final Map<String, String> oldKeysByNewKey = new HashMap<>();

  RenameVerifier(Workspace workspace, String newName) {
    this.workspace = workspace;
    this.newName = newName;
  }

  /** Refuses if an error hides what some occurrence of {@code names} refers to. */
  void requireResolved(FileResult result, Set<String> names) {
    if (result.errors().isEmpty()) {
      return;
    }
    Set<Integer> resolvedOffsets =
        result.occurrences().stream().map(Occurrence::offset).collect(Collectors.toSet());
    if (Tokenizer.scanTokens(result.text()).stream()
        .anyMatch(
            token ->
                names.contains(token.text()) && !resolvedOffsets.contains(token.startOffset()))) {
      throw createError("RENAME_BLOCKED_BY_ERRORS", result, result.errors().get(0).range().start());
    }
  }

  /** Both lists have the same files in the same order. */
  void requireSameMeaning(List<FileResult> oldResults, List<FileResult> newResults) {
    for (int index = 0; index < oldResults.size(); index++) {
      requireNoNewError(oldResults.get(index), newResults.get(index));
      requireSameBindings(oldResults.get(index), newResults.get(index));
    }
  }

  private void requireNoNewError(FileResult oldResult, FileResult newResult) {
    List<String> oldCodes =
        new ArrayList<>(oldResult.errors().stream().map(SourceDiagnostic::code).toList());
    for (SourceDiagnostic error : newResult.errors()) {
      if (!oldCodes.remove(error.code())) {
        throw createError("RENAME_CONFLICT", newResult, error.range().start());
      }
    }
  }

  /** Names must share a symbol afterwards exactly when they shared one before. */
  private void requireSameBindings(FileResult oldResult, FileResult newResult) {
    List<Occurrence> oldOccurrences =
        oldResult.occurrences().stream().filter(Occurrence::isInCode).toList();
    List<Occurrence> newOccurrences =
        newResult.occurrences().stream().filter(Occurrence::isInCode).toList();
    if (oldOccurrences.size() != newOccurrences.size()) {
      throw createError("RENAME_CONFLICT", oldResult, new Position(0, 0));
    }
    for (int index = 0; index < oldOccurrences.size(); index++) {
      SymbolIdentity oldSymbol = oldOccurrences.get(index).symbol();
      SymbolIdentity newSymbol = newOccurrences.get(index).symbol();
      newKeysByOldKey.putIfAbsent(oldSymbol.key(), newSymbol.key());
      oldKeysByNewKey.putIfAbsent(newSymbol.key(), oldSymbol.key());
      if (!newKeysByOldKey.get(oldSymbol.key()).equals(newSymbol.key())
          || !oldKeysByNewKey.get(newSymbol.key()).equals(oldSymbol.key())
          || oldSymbol.overridden().size() != newSymbol.overridden().size()) {
        int offset = oldOccurrences.get(index).offset();
        throw createError(
            "RENAME_CONFLICT", oldResult, new LineIndex(oldResult.text()).getPosition(offset));
      }
    }
  }

  private ToolingException createError(String code, FileResult result, Position position) {
    String path = workspace.relativizePath(result.file().path());
    int line = position.line() + 1;
    return new ToolingException(
        code,
        "Cannot rename to " + newName + " because of " + path + ":" + line,
        Map.of("name", newName, "path", path, "line", line));
  }
}
