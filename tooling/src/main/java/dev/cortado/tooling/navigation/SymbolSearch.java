package dev.cortado.tooling.navigation;

import dev.cortado.tooling.javac.CompileRequest;
import dev.cortado.tooling.javac.JavacRunner;
import dev.cortado.tooling.javac.ProjectSources;
import dev.cortado.tooling.javac.SourceDiagnostic;
import dev.cortado.tooling.javac.SourceFile;
import dev.cortado.tooling.javac.SourceSet;
import dev.cortado.tooling.javac.SourceText;
import dev.cortado.tooling.javac.TreeNames;
import dev.cortado.tooling.rpc.RequestContext;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.HashMap;
import java.util.LinkedHashMap;
import java.util.List;
import java.util.Map;
import java.util.Objects;
import java.util.Set;
import java.util.function.Predicate;

/** Resolves names across the project. It attributes only the methods that contain one of them. */
record SymbolSearch(JavacRunner runner, RequestContext request) {
  /** A file is searched if {@code isCandidate} accepts it and it has one of {@code fileWords}. */
  record Query(
      Set<String> names,
      Set<String> fileWords,
      Predicate<SourceFile> isCandidate,
      boolean includesJavadoc) {
    boolean matchesText(String text) {
      return containsWord(text, fileWords)
          && (includesJavadoc || containsWord(SourceText.blankDocComments(text), fileWords));
    }
  }

  record FileResult(
      SourceFile file, String text, List<Occurrence> occurrences, List<SourceDiagnostic> errors) {}

  /** Bounds the memory of the syntax trees that exist at one time. */
  private static final int MAX_BATCH_LENGTH = 4_000_000;

  /** Returns results in the order of {@code sources}. */
  List<FileResult> searchFiles(ProjectSources sources, Query query) {
    Map<Path, FileResult> resultsByPath = new HashMap<>();
    for (SourceSet sourceSet : sources.getLayout().getSourceSets()) {
      for (CompileRequest batch : createBatches(sources, sourceSet, query)) {
        searchBatch(batch, query).forEach(result -> resultsByPath.put(result.file.path(), result));
      }
    }
    return sources.listFiles().stream()
        .map(file -> resultsByPath.get(file.path()))
        .filter(Objects::nonNull)
        .toList();
  }

  /** A module descriptor is alone in its batch, because it changes how javac finds classes. */
  private static List<CompileRequest> createBatches(
      ProjectSources sources, SourceSet sourceSet, Query query) {
    List<CompileRequest> batches = new ArrayList<>();
    Map<Long, Map<Path, String>> textsByBatchIndex = new HashMap<>();
    long totalLength = 0;
    for (SourceFile file : sources.listFiles(sourceSet)) {
      String text = query.isCandidate.test(file) ? file.readText() : "";
      if (!query.matchesText(text)) {
        continue;
      }
      if (file.isModuleDescriptor()) {
        batches.add(
            new CompileRequest(sources, sourceSet, Map.of(file.path(), text), Set.of(), true));
      } else {
        textsByBatchIndex
            .computeIfAbsent(totalLength / MAX_BATCH_LENGTH, index -> new LinkedHashMap<>())
            .put(file.path(), text);
        totalLength += text.length();
      }
    }
    textsByBatchIndex
        .values()
        .forEach(texts -> batches.add(new CompileRequest(sources, sourceSet, texts)));
    return batches;
  }

  private List<FileResult> searchBatch(CompileRequest batch, Query query) {
    request.throwIfCancelled();
    return runner.runCompilation(
        query.includesJavadoc ? batch : batch.withoutDocComments(),
        compilation -> {
          compilation.pruneBodies(
              (file, method) -> containsWord(file.getText(method.getBody()), query.fileWords));
          compilation.analyzeAll();
          List<FileResult> results = new ArrayList<>();
          for (Path path : batch.texts().keySet()) {
            results.add(
                new FileResult(
                    batch.sources().findFile(path).orElseThrow(),
                    batch.texts().get(path),
                    OccurrenceScanner.collectOccurrences(
                        batch.sources(), compilation.getAnalyzedFile(path), query),
                    compilation.listErrors(path)));
          }
          return results;
        });
  }

  private static boolean containsWord(String text, Set<String> words) {
    return words.stream().anyMatch(word -> TreeNames.findWord(text, word, 0) >= 0);
  }
}
