package dev.cortado.tooling.navigation;

import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.javac.ProjectSources;
import dev.cortado.tooling.javac.SourceFile;
import dev.cortado.tooling.javac.TreeNames;
import dev.cortado.tooling.lsp.FileUris;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.Position;
import dev.cortado.tooling.lsp.Range;
import dev.cortado.tooling.lsp.TextDocumentIdentifier;
import dev.cortado.tooling.lsp.TextDocumentPositionParams;
import dev.cortado.tooling.navigation.SymbolSearch.FileResult;
import dev.cortado.tooling.rpc.RequestContext;
import java.util.ArrayList;
import java.util.List;
import java.util.Set;

/** Handles {@code textDocument/references}. */
record ReferenceProvider(CompilerService compiler) {
  record ReferenceContext(boolean includeDeclaration) {}

  record ReferenceParams(
      TextDocumentIdentifier textDocument, Position position, ReferenceContext context) {}

  record Reference(String uri, Range range, String lineText, boolean isDeclaration) {}

  List<Reference> findReferences(ReferenceParams params, RequestContext request) {
    ProjectSources sources = compiler.getSources();
    SelectedSymbol selected =
        SelectedSymbol.resolveSymbol(
            compiler,
            sources,
            new TextDocumentPositionParams(params.textDocument, params.position));
    Set<String> names = Set.of(selected.name());
    SymbolSearch.Query query =
        new SymbolSearch.Query(names, names, file -> canRefer(sources, file, selected), false);
    List<FileResult> results =
        new SymbolSearch(compiler.getBackgroundRunner().forkRunner(), request)
            .searchFiles(sources, query);
    SymbolIdentity target =
        results.stream()
            .flatMap(result -> result.occurrences().stream())
            .filter(selected::isAt)
            .findFirst()
            .orElseThrow(SelectedSymbol::createNotFoundError)
            .symbol();
    return results.stream()
        .flatMap(result -> listReferences(result, target).stream())
        .filter(reference -> params.context.includeDeclaration || !reference.isDeclaration)
        .toList();
  }

  /** A compiled file lists the project's types that it uses, which rules most files out. */
  private boolean canRefer(ProjectSources sources, SourceFile file, SelectedSymbol selected) {
    if (file.path().equals(selected.path()) || !selected.identity().isInProject()) {
      return true;
    }
    List<String> ownerNames =
        selected
            .identity()
            .streamWithOverridden()
            .filter(SymbolIdentity::isInProject)
            .map(SymbolIdentity::topLevelName)
            .toList();
    return !selected.isFileLocal()
        && compiler
            .getCompiledSources()
            .findCurrent(sources, file)
            .map(
                result ->
                    result.hasErrors()
                        || result.dependencies().stream()
                            .anyMatch(dependency -> ownerNames.contains(dependency.name())))
            .orElse(true);
  }

  private static List<Reference> listReferences(FileResult result, SymbolIdentity target) {
    String text = result.text();
    LineIndex lineIndex = new LineIndex(text);
    List<Reference> references = new ArrayList<>();
    for (Occurrence occurrence : result.occurrences()) {
      SymbolIdentity symbol = occurrence.symbol();
      if (symbol.isOrOverrides(target) || (symbol.isInProject() && target.isOrOverrides(symbol))) {
        int offset = occurrence.offset();
        Range range = lineIndex.getRange(offset, TreeNames.getWordEnd(text, offset));
        int nextLineOffset = lineIndex.getOffset(new Position(range.start().line() + 1, 0));
        references.add(
            new Reference(
                FileUris.toUri(occurrence.path()),
                range,
                text.substring(offset - range.start().character(), nextLineOffset).stripTrailing(),
                occurrence.role() == Occurrence.Role.DECLARATION));
      }
    }
    return references;
  }
}
