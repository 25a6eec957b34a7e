package dev.cortado.tooling.search;

import dev.cortado.tooling.files.FileIndex;
import dev.cortado.tooling.rpc.RequestContext;
import dev.cortado.tooling.search.FindParams.Scope;
import dev.cortado.tooling.search.FindResult.Match;
import dev.cortado.tooling.workspace.OpenDocument;
import dev.cortado.tooling.workspace.Workspace;
import java.nio.file.Path;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Set;
import java.util.function.Predicate;

/** Searches the indexed files, with the editor's buffers in place of their saved text. */
final class SearchProvider {
  private final Workspace workspace;
  private final FileIndex fileIndex;
  private final TextSearch textSearch;
  private final TypeIndex typeIndex;

  SearchProvider(Workspace workspace, FileIndex fileIndex) {
    this.workspace = workspace;
    this.fileIndex = fileIndex;
    textSearch = new TextSearch(workspace);
    typeIndex = new TypeIndex(workspace);
  }

  FindResult findMatches(FindParams params, RequestContext request) {
    QueryPattern pattern = new QueryPattern(params, request);
    FileMask mask = new FileMask(params.fileMask());
    List<SearchableFile> files = listFiles(mask::matchesPath, params.unsavedTexts());
    if (params.scope() == Scope.FILES) {
      List<Match> matches = NameSearch.findFiles(files, pattern, params.query().contains("/"));
      return FindResult.capMatches(matches, List.of());
    }
    if (params.scope() == Scope.CLASSES) {
      files = files.stream().filter(SearchableFile::isJavaSource).toList();
    }
    List<String> oversizedPaths =
        files.stream().filter(SearchableFile::isOversized).map(SearchableFile::getPath).toList();
    List<SearchableFile> readableFiles =
        files.stream().filter(file -> !file.isOversized()).toList();
    List<Match> matches =
        params.scope() == Scope.CLASSES
            ? NameSearch.findTypes(typeIndex.getDeclarations(readableFiles, request), pattern)
            : textSearch.findMatches(readableFiles, pattern, request);
    return FindResult.capMatches(matches, oversizedPaths);
  }

  Map<String, TypeKind> getTypeKinds(Set<String> paths, RequestContext request) {
    return typeIndex.getPrimaryKinds(listSourceFiles(paths::contains), request);
  }

  List<SearchableFile> listSourceFiles(Predicate<String> pathFilter) {
    return listFiles(pathFilter, Map.of()).stream()
        .filter(file -> file.isJavaSource() && !file.isOversized())
        .toList();
  }

  private List<SearchableFile> listFiles(
      Predicate<String> pathFilter, Map<String, String> unsavedTexts) {
    Path root = workspace.getRoot();
    Map<String, String> bufferTexts = new HashMap<>(unsavedTexts);
    for (OpenDocument document : workspace.getDocuments().listDocuments()) {
      bufferTexts.put(workspace.relativizePath(document.path()), document.text());
    }
    return fileIndex.listNodes().stream()
        .filter(node -> node.isRegularFile() && pathFilter.test(node.path()))
        .map(node -> new SearchableFile(root, node, bufferTexts.get(node.path())))
        .toList();
  }
}
