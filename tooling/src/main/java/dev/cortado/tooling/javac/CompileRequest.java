package dev.cortado.tooling.javac;

import java.nio.file.Path;
import java.util.LinkedHashMap;
import java.util.Map;
import java.util.Set;

/**
 * The input of one compilation.
 *
 * @param texts the targets: the files to analyze, each with the text to use for it
 * @param ignoredOutputs files that javac must read from source although they are compiled
 * @param enforcesModules whether the source set's {@code module-info.java} applies
 */
public record CompileRequest(
    ProjectSources sources,
    SourceSet sourceSet,
    Map<Path, String> texts,
    Set<Path> ignoredOutputs,
    boolean enforcesModules) {
  /** Creates a request that resolves names and types, and needs no exact errors. */
  public CompileRequest(ProjectSources sources, SourceSet sourceSet, Map<Path, String> texts) {
    this(sources, sourceSet, texts, Set.of(), false);
  }

  public CompileRequest withoutDocComments() {
    Map<Path, String> blankedTexts = new LinkedHashMap<>(texts);
    blankedTexts.replaceAll((path, text) -> SourceText.blankDocComments(text));
    return new CompileRequest(sources, sourceSet, blankedTexts, ignoredOutputs, enforcesModules);
  }

  public CompileRequest createSubsetAtLevel(Set<Path> paths, int level) {
    Map<Path, String> subset = new LinkedHashMap<>(texts);
    subset.keySet().retainAll(paths);
    return new CompileRequest(
        sources, sourceSet.withLanguageLevel(level), subset, ignoredOutputs, enforcesModules);
  }
}
