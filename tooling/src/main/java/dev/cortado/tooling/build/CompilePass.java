package dev.cortado.tooling.build;

import dev.cortado.tooling.javac.ProjectSources;
import dev.cortado.tooling.javac.SourceFile;
import dev.cortado.tooling.javac.SourceSet;
import dev.cortado.tooling.rpc.ToolingException;
import java.nio.file.Path;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Set;
import java.util.function.Predicate;
import java.util.stream.Collectors;

/** The batches that bring one snapshot of the sources up to date. */
final class CompilePass {
  /** A file that is compiled this often is part of a cycle, such as one between constants. */
  private static final int CYCLE_COMPILE_COUNT = 3;

  private static final int MAX_COMPILE_COUNT = 20;

  private final ProjectSources sources;
  private final Predicate<SourceFile> includesTestFile;
  private final boolean isBuild;
  private final Map<Path, Integer> compileCounts = new HashMap<>();

  CompilePass(ProjectSources sources, Predicate<SourceFile> includesTestFile, boolean isBuild) {
    this.sources = sources;
    this.includesTestFile = includesTestFile;
    this.isBuild = isBuild;
  }

  ProjectSources getSources() {
    return sources;
  }

  boolean isBuild() {
    return isBuild;
  }

  boolean includesFile(SourceFile file) {
    SourceSet sourceSet = file.sourceSet();
    return !sourceSet.isTest()
        || (!sourceSet.hasUnresolvedDependencies() && includesTestFile.test(file));
  }

  List<SourceFile> listFiles(SourceSet sourceSet) {
    List<SourceFile> files = sources.listFiles(sourceSet);
    return sourceSet.isTest() ? files.stream().filter(this::includesFile).toList() : files;
  }

  int getCompileCount(SourceFile file) {
    return compileCounts.getOrDefault(file.path(), 0);
  }

  int getCompiledFileCount() {
    return compileCounts.size();
  }

  void countCompilation(SourceFile file) {
    if (compileCounts.merge(file.path(), 1, Integer::sum) > MAX_COMPILE_COUNT) {
      throw new ToolingException(
          "BUILD_DID_NOT_FINISH",
          file.path() + " is still stale after " + MAX_COMPILE_COUNT + " compilations",
          Map.of("fileName", file.path().getFileName().toString()));
    }
  }

  /** Returns the files to read from source, since their classes would keep a cycle going. */
  Set<Path> listCyclicPaths() {
    return compileCounts.keySet().stream()
        .filter(path -> compileCounts.get(path) >= CYCLE_COMPILE_COUNT)
        .collect(Collectors.toSet());
  }
}
