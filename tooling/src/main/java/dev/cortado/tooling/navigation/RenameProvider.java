package dev.cortado.tooling.navigation;

import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.javac.ProjectSources;
import dev.cortado.tooling.lsp.FileUris;
import dev.cortado.tooling.lsp.Position;
import dev.cortado.tooling.lsp.Range;
import dev.cortado.tooling.lsp.TextDocumentIdentifier;
import dev.cortado.tooling.lsp.TextDocumentPositionParams;
import dev.cortado.tooling.navigation.SymbolSearch.FileResult;
import dev.cortado.tooling.rpc.RequestContext;
import dev.cortado.tooling.rpc.ToolingException;
import dev.cortado.tooling.workspace.Workspace;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.HashMap;
import java.util.HashSet;
import java.util.List;
import java.util.Map;
import java.util.Set;
import javax.lang.model.SourceVersion;
import javax.lang.model.element.ElementKind;

/** Handles {@code textDocument/prepareRename} and {@code textDocument/rename}. */
record RenameProvider(Workspace workspace, CompilerService compiler) {
  record PrepareRenameResult(Range range, String placeholder) {}

  record RenameParams(TextDocumentIdentifier textDocument, Position position, String newName) {}

  record RenameFile(String kind, String oldUri, String newUri) {}

  record WorkspaceEdit(List<Object> documentChanges) {}

  PrepareRenameResult prepareRename(TextDocumentPositionParams params) {
    SelectedSymbol selected = resolveRenamableSymbol(compiler.getSources(), params);
    return new PrepareRenameResult(selected.range(), selected.name());
  }

  WorkspaceEdit renameSymbol(RenameParams params, RequestContext request) {
    String newName = validateName(params.newName.strip());
    ProjectSources sources = compiler.scanSources();
    SelectedSymbol selected =
        resolveRenamableSymbol(
            sources, new TextDocumentPositionParams(params.textDocument, params.position));
    if (newName.equals(selected.name())) {
      return new WorkspaceEdit(List.of());
    }
    Map<Path, Path> newPaths = new FileRenames(workspace, sources).findNewPaths(selected, newName);
    // A file can depend on a member without naming it, as when it inherits an implementation.
    Set<String> fileWords = Set.copyOf(List.of(selected.name(), newName, selected.ownerName()));
    SymbolSearch.Query query =
        new SymbolSearch.Query(
            Set.of(selected.name(), newName),
            fileWords,
            file -> !selected.isFileLocal() || file.path().equals(selected.path()),
            true);
    SymbolSearch search = new SymbolSearch(compiler.getBackgroundRunner().forkRunner(), request);
    RenameVerifier verifier = new RenameVerifier(workspace, newName);
    List<FileResult> results = search.searchFiles(sources, query);
    results.forEach(result -> verifier.requireResolved(result, query.names()));

    Set<String> renamedKeys = collectRenamedKeys(results, selected);
    List<Object> changes = new ArrayList<>();
    Map<Path, String> newTexts = new HashMap<>();
    for (FileResult result : results) {
      RenameEdits edits = new RenameEdits(result, renamedKeys, selected.name(), newName);
      if (!edits.isEmpty()) {
        changes.add(edits.toDocumentEdit());
        newTexts.put(result.file().path(), edits.applyEdits());
      }
    }
    ProjectSources newSources =
        sources.withTexts(newTexts, path -> newPaths.getOrDefault(path, path));
    verifier.requireSameMeaning(results, search.searchFiles(newSources, query));
    newPaths.forEach(
        (oldPath, newPath) ->
            changes.add(
                new RenameFile("rename", FileUris.toUri(oldPath), FileUris.toUri(newPath))));
    return new WorkspaceEdit(changes);
  }

  private SelectedSymbol resolveRenamableSymbol(
      ProjectSources sources, TextDocumentPositionParams params) {
    SelectedSymbol selected = SelectedSymbol.resolveSymbol(compiler, sources, params);
    boolean isProjectPackage =
        selected.identity().kind() == ElementKind.PACKAGE
            && sources.listFiles().stream()
                .anyMatch(
                    file ->
                        (file.header().packageName() + ".")
                            .startsWith(selected.qualifiedName() + "."));
    if (!isProjectPackage) {
      requireInProject(selected.identity(), selected.name());
    }
    return selected;
  }

  /** Returns the selected symbol and all methods that overriding connects to it. */
  private static Set<String> collectRenamedKeys(List<FileResult> results, SelectedSymbol selected) {
    List<Occurrence> occurrences =
        results.stream()
            .flatMap(result -> result.occurrences().stream())
            .filter(occurrence -> !occurrence.symbol().isConstructor())
            .toList();
    Set<String> keys = new HashSet<>();
    occurrences.stream()
        .filter(selected::isAt)
        .forEach(occurrence -> keys.add(occurrence.symbol().key()));
    int previousCount = 0;
    while (keys.size() > previousCount) {
      previousCount = keys.size();
      for (Occurrence occurrence : occurrences) {
        SymbolIdentity symbol = occurrence.symbol();
        List<String> familyKeys = symbol.streamWithOverridden().map(SymbolIdentity::key).toList();
        if (familyKeys.size() > 1 && familyKeys.stream().anyMatch(keys::contains)) {
          requireInProject(symbol, selected.name());
          keys.addAll(familyKeys);
        }
      }
    }
    return keys;
  }

  private static void requireInProject(SymbolIdentity symbol, String name) {
    if (!symbol.streamWithOverridden().allMatch(SymbolIdentity::isInProject)) {
      throw new ToolingException(
          "RENAME_EXTERNAL_SYMBOL",
          symbol.key() + " is or overrides a symbol outside the project",
          Map.of("name", name));
    }
  }

  private static String validateName(String name) {
    if (!SourceVersion.isIdentifier(name) || SourceVersion.isKeyword(name)) {
      throw new ToolingException(
          "RENAME_INVALID_NAME", "newName " + name + " is not an identifier", Map.of("name", name));
    }
    return name;
  }
}
