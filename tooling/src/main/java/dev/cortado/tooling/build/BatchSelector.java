package dev.cortado.tooling.build;

import dev.cortado.tooling.javac.CompiledSource;
import dev.cortado.tooling.javac.CompiledSourceStore;
import dev.cortado.tooling.javac.ProjectSources;
import dev.cortado.tooling.javac.SourceFile;
import dev.cortado.tooling.javac.SourceHeader.TopLevelType;
import dev.cortado.tooling.javac.SourceSet;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.Comparator;
import java.util.HashSet;
import java.util.List;
import java.util.Set;
import java.util.function.Predicate;
import java.util.stream.Collectors;
import java.util.stream.Stream;

/** Decides which files to compile next. */
final class BatchSelector {
  /** Bounds javac's memory, and the time for which a batch delays the edited file's diagnostics. */
  private static final int MAX_BATCH_LENGTH = 600_000;

  private final CompiledSourceStore store;
  private final ProjectApi projectApi;

  /** Valid files that were compiled again for their classes while other files had errors. */
  private final Set<Path> retriedPaths = new HashSet<>();

  BatchSelector(CompiledSourceStore store, ProjectApi projectApi) {
    this.store = store;
    this.projectApi = projectApi;
  }

  /** Returns files of one source set, or none if every file of {@code pass} is up to date. */
  List<SourceFile> selectBatch(CompilePass pass) {
    List<SourceSet> sourceSets =
        pass.getSources().getLayout().getSourceSets().stream()
            .filter(
                sourceSet -> !pass.listFiles(sourceSet).isEmpty() && !isBlocked(pass, sourceSet))
            .toList();
    for (SourceSet sourceSet : sourceSets) {
      List<SourceFile> editedFiles =
          streamChangedFiles(pass, sourceSet).filter(SourceFile::isOpen).toList();
      if (!editedFiles.isEmpty() && !pass.isBuild()) {
        return createBatch(pass, editedFiles);
      }
    }
    for (SourceSet sourceSet : sourceSets) {
      List<SourceFile> files = streamChangedFiles(pass, sourceSet).toList();
      if (files.isEmpty()) {
        files = listAffectedFiles(pass, sourceSet);
      }
      List<SourceFile> batch =
          files.isEmpty() ? selectUngeneratedFiles(pass, sourceSet) : createBatch(pass, files);
      if (!batch.isEmpty()) {
        return batch;
      }
    }
    return List.of();
  }

  long countChangedFiles(CompilePass pass) {
    return pass.getSources().getLayout().getSourceSets().stream()
        .flatMap(sourceSet -> streamChangedFiles(pass, sourceSet))
        .count();
  }

  /** javac reads another named module only from class files. */
  private boolean isBlocked(CompilePass pass, SourceSet sourceSet) {
    return pass.getSources().findModuleDescriptor(sourceSet).isPresent()
        && pass.getSources().listVisibleFiles(sourceSet).stream()
            .filter(file -> !file.sourceSet().equals(sourceSet))
            .anyMatch(file -> !hasResult(pass, file, CompiledSource::hasOutputs));
  }

  private Stream<SourceFile> streamChangedFiles(CompilePass pass, SourceSet sourceSet) {
    return pass.listFiles(sourceSet).stream()
        .filter(file -> store.findCurrent(pass.getSources(), file).isEmpty());
  }

  /**
   * The least compiled go first, so a file that uses a whole chain of changes waits for its end.
   */
  private List<SourceFile> listAffectedFiles(CompilePass pass, SourceSet sourceSet) {
    NameTable names = projectApi.createNameTable(pass.getSources(), sourceSet);
    List<SourceFile> files =
        pass.listFiles(sourceSet).stream().filter(file -> isAffected(pass, names, file)).toList();
    int minimumCount = files.stream().mapToInt(pass::getCompileCount).min().orElse(0);
    return files.stream()
        .filter(file -> pass.getCompileCount(file) == minimumCount)
        .sorted(Comparator.comparing(file -> !file.isOpen()))
        .toList();
  }

  private boolean isAffected(CompilePass pass, NameTable names, SourceFile file) {
    CompiledSource result = store.findCurrent(pass.getSources(), file).orElseThrow();
    // An exception in javac leaves the dependencies unknown, and a processor's error can be
    // transient.
    boolean isUncertain = result.hasErrors() && (result.dependencies().isEmpty() || pass.isBuild());
    return result.dependencyHash() != names.hashDependencies(result.dependencies())
        || !result.api().equals(projectApi.getApi(pass.getSources(), file))
        || (isUncertain && pass.getCompileCount(file) == 0);
  }

  /** An error in one file keeps javac from generating classes for the rest of its batch. */
  private List<SourceFile> selectUngeneratedFiles(CompilePass pass, SourceSet sourceSet) {
    boolean isEveryFileValid =
        pass.getSources().listVisibleFiles(sourceSet).stream()
            .allMatch(
                file ->
                    pass.includesFile(file)
                        && hasResult(pass, file, result -> !result.hasErrors()));
    Predicate<SourceFile> shouldRetry =
        file ->
            isEveryFileValid
                || (!retriedPaths.contains(file.path())
                    && hasResult(pass, file, BatchSelector::needsEarlyGeneration));
    List<SourceFile> files =
        pass.listFiles(sourceSet).stream()
            .filter(
                file ->
                    hasResult(pass, file, result -> !result.isGenerated() && !result.hasErrors()))
            .filter(shouldRetry)
            .toList();
    List<SourceFile> batch = files.isEmpty() ? files : createBatch(pass, files);
    batch.forEach(file -> retriedPaths.add(file.path()));
    return batch;
  }

  /** Other files need a first set of classes, and pruning hides errors such as "code too large". */
  private static boolean needsEarlyGeneration(CompiledSource result) {
    return !result.hasOutputs() || !result.cleanMethods().attributed().isEmpty();
  }

  private boolean hasResult(
      CompilePass pass, SourceFile file, Predicate<CompiledSource> condition) {
    return store.findCurrent(pass.getSources(), file).filter(condition).isPresent();
  }

  /** An annotation processor may aggregate its inputs, so with one a batch has no size limit. */
  private List<SourceFile> createBatch(CompilePass pass, List<SourceFile> candidates) {
    boolean isUnlimited = !candidates.get(0).sourceSet().getProcessorPath().isEmpty();
    List<SourceFile> batch = new ArrayList<>();
    long length = 0;
    for (SourceFile file : candidates) {
      if (isUnlimited || length < MAX_BATCH_LENGTH) {
        batch.add(file);
        retriedPaths.remove(file.path());
        length += file.length();
      }
    }
    return addDuplicates(pass.getSources(), batch);
  }

  /** javac reports a class that two files declare only when it compiles them together. */
  private static List<SourceFile> addDuplicates(ProjectSources sources, List<SourceFile> batch) {
    Set<Path> paths = batch.stream().map(SourceFile::path).collect(Collectors.toSet());
    Set<String> typeNames =
        batch.stream().flatMap(BatchSelector::streamTypeNames).collect(Collectors.toSet());
    return sources.listFiles(batch.get(0).sourceSet()).stream()
        .filter(
            file ->
                paths.contains(file.path()) || streamTypeNames(file).anyMatch(typeNames::contains))
        .toList();
  }

  private static Stream<String> streamTypeNames(SourceFile file) {
    return file.header().types().stream().map(TopLevelType::qualifiedName);
  }
}
