package dev.cortado.tooling.search;

import dev.cortado.tooling.rpc.RequestContext;
import dev.cortado.tooling.workspace.Workspace;
import java.util.ArrayList;
import java.util.HashMap;
import java.util.List;
import java.util.Map;

/** The types that source files declare. A saved file is parsed once for each content hash. */
final class TypeIndex {
  private final ContentCache<List<TypeDeclaration>> cache;

  TypeIndex(Workspace workspace) {
    cache = new ContentCache<>(workspace);
  }

  /** Returns the declarations of each of {@code sourceFiles} by path. */
  Map<String, List<TypeDeclaration>> getDeclarations(
      List<SearchableFile> sourceFiles, RequestContext request) {
    Map<String, List<TypeDeclaration>> declarationsByPath = new HashMap<>();
    List<SearchableFile> unparsedFiles = new ArrayList<>();
    for (SearchableFile file : sourceFiles) {
      cache
          .findValue(file)
          .ifPresentOrElse(
              declarations -> declarationsByPath.put(file.getPath(), declarations),
              () -> unparsedFiles.add(file));
    }
    ParsedSource.parseFiles(
        unparsedFiles,
        request,
        source -> {
          List<TypeDeclaration> declarations = TypeDeclaration.listDeclarations(source);
          cache.putValue(source.file(), declarations);
          declarationsByPath.put(source.file().getPath(), declarations);
        });
    return declarationsByPath;
  }

  /** Returns by path the kind of the type that each of {@code sourceFiles} is named after. */
  Map<String, TypeKind> getPrimaryKinds(List<SearchableFile> sourceFiles, RequestContext request) {
    Map<String, List<TypeDeclaration>> declarationsByPath = getDeclarations(sourceFiles, request);
    Map<String, TypeKind> kindsByPath = new HashMap<>();
    for (SearchableFile file : sourceFiles) {
      declarationsByPath.get(file.getPath()).stream()
          .filter(declaration -> file.getName().equals(declaration.name() + ".java"))
          .findFirst()
          .ifPresent(declaration -> kindsByPath.put(file.getPath(), declaration.kind()));
    }
    return kindsByPath;
  }
}
