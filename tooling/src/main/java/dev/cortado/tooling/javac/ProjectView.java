package dev.cortado.tooling.javac;

import java.nio.file.Path;
import java.util.ArrayList;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import java.util.function.Predicate;
import javax.tools.JavaFileObject;

/**
 * The rest of the project, as one compilation sees it: the class files of each compiled file, and
 * the source of every other.
 */
final class ProjectView {
  /** {@code outputs} is null for a file that javac reads from source. */
  private record Entry(SourceFile file, Map<String, byte[]> outputs) {}

  private final Map<String, List<Entry>> entriesByPackage = new HashMap<>();
  private final Map<SourceSet, Map<String, byte[]>> processorOutputs = new HashMap<>();
  private final List<SourceFile> uncompiledFiles = new ArrayList<>();
  private long hash;

  ProjectView(CompileRequest request, CompiledSourceStore store) {
    ProjectSources sources = request.sources();
    for (SourceFile file : sources.listVisibleFiles(request.sourceSet())) {
      if (!request.texts().containsKey(file.path())) {
        boolean ignoresClasses = request.ignoredOutputs().contains(file.path());
        addFile(
            file,
            store
                .findCurrent(sources, file)
                .filter(result -> result.hasOutputs() && !ignoresClasses));
      }
    }
    for (SourceSet sourceSet : sources.listVisibleSourceSets(request.sourceSet())) {
      Optional<CompiledSource> output = store.findProcessorOutput(sources, sourceSet);
      if (output.isPresent()) {
        processorOutputs.put(sourceSet, output.get().outputs());
        addToHash(
            sources.getLayout().getOutputDirectory(sourceSet), output.get().api().getTotalHash());
      }
    }
  }

  /** Returns a hash that is equal for two views in which javac finds the same declarations. */
  long getHash() {
    return hash;
  }

  List<SourceFile> getUncompiledFiles() {
    return uncompiledFiles;
  }

  List<JavaFileObject> listClassFiles(String packageName, Predicate<SourceSet> isIncluded) {
    List<JavaFileObject> classFiles = new ArrayList<>();
    for (Entry entry : entriesByPackage.getOrDefault(packageName, List.of())) {
      if (entry.outputs != null && isIncluded.test(entry.file.sourceSet())) {
        addClassFiles(classFiles, entry.outputs, packageName);
      }
    }
    processorOutputs.forEach(
        (sourceSet, outputs) -> {
          if (isIncluded.test(sourceSet)) {
            addClassFiles(classFiles, outputs, packageName);
          }
        });
    return classFiles;
  }

  /** Lists a file once for each of its top-level types, so its name and directory can be any. */
  List<JavaFileObject> listSourceFiles(String packageName, Predicate<SourceSet> isIncluded) {
    List<JavaFileObject> sourceFiles = new ArrayList<>();
    for (Entry entry : entriesByPackage.getOrDefault(packageName, List.of())) {
      if (entry.outputs == null && isIncluded.test(entry.file.sourceSet())) {
        for (SourceHeader.TopLevelType type : entry.file.header().types()) {
          sourceFiles.add(new SourceFileObject(entry.file, type.qualifiedName()));
        }
      }
    }
    return sourceFiles;
  }

  private void addFile(SourceFile file, Optional<CompiledSource> result) {
    entriesByPackage
        .computeIfAbsent(file.header().packageName(), name -> new ArrayList<>())
        .add(new Entry(file, result.map(CompiledSource::outputs).orElse(null)));
    if (result.isEmpty()) {
      uncompiledFiles.add(file);
    }
    addToHash(
        file.path(),
        result.map(CompiledSource::api).map(SourceApi::getTotalHash).orElse(file.contentHash()));
  }

  private void addToHash(Path path, long fileHash) {
    hash = Hashes.combineHashes(Hashes.combineHashes(hash, path.hashCode()), fileHash);
  }

  private static void addClassFiles(
      List<JavaFileObject> classFiles, Map<String, byte[]> outputs, String packageName) {
    String extension = JavaFileObject.Kind.CLASS.extension;
    outputs.forEach(
        (path, bytes) -> {
          String directory = path.substring(0, Math.max(0, path.lastIndexOf('/')));
          if (path.endsWith(extension) && directory.replace('/', '.').equals(packageName)) {
            String name = path.substring(0, path.length() - extension.length());
            classFiles.add(new ClassFileObject(name.replace('/', '.'), bytes));
          }
        });
  }
}
