package dev.cortado.tooling.search;

import dev.cortado.tooling.rpc.RequestContext;
import dev.cortado.tooling.search.TypeParser.TypeDeclaration;
import dev.cortado.tooling.workspace.Workspace;
import java.util.ArrayList;
import java.util.HashMap;
import java.util.List;
import java.util.Map;

/** The types that source files declare. A saved file is parsed once for each content hash. */
final class TypeIndex {
  /** A javac task keeps all its trees, so this bounds the memory of a first search. */
  private static final long MAX_BATCH_SIZE_BYTES = 1024 * 1024;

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
    for (List<SearchableFile> batch : splitIntoBatches(unparsedFiles)) {
      request.throwIfCancelled();
      List<List<TypeDeclaration>> declarationsPerFile = TypeParser.parseFiles(batch);
      for (int index = 0; index < batch.size(); index++) {
        cache.putValue(batch.get(index), declarationsPerFile.get(index));
        declarationsByPath.put(batch.get(index).getPath(), declarationsPerFile.get(index));
      }
    }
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

  private static List<List<SearchableFile>> splitIntoBatches(List<SearchableFile> files) {
    List<List<SearchableFile>> batches = new ArrayList<>();
    int batchStart = 0;
    long batchSizeBytes = 0;
    for (int index = 0; index < files.size(); index++) {
      batchSizeBytes += files.get(index).node().size();
      if (batchSizeBytes >= MAX_BATCH_SIZE_BYTES || index == files.size() - 1) {
        batches.add(files.subList(batchStart, index + 1));
        batchStart = index + 1;
        batchSizeBytes = 0;
      }
    }
    return batches;
  }
}
