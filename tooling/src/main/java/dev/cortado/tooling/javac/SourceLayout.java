package dev.cortado.tooling.javac;

import dev.cortado.tooling.files.IgnoredPaths;
import dev.cortado.tooling.workspace.ProjectModel;
import dev.cortado.tooling.workspace.Workspace;
import java.nio.file.Path;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Optional;

/** Assigns the project's files to the source sets of one model. */
public final class SourceLayout {
  private final Workspace workspace;
  private final ProjectModel model;
  private final List<SourceSet> sourceSets;
  private final List<Path> excludedPaths;
  private final Map<Path, SourceSet> sourceSetsByRoot = new HashMap<>();
  private final Map<String, Path> buildDirectoriesByModule = new HashMap<>();

  SourceLayout(Workspace workspace, ProjectModel model) {
    this.workspace = workspace;
    this.model = model;
    sourceSets = SourceSet.listSourceSets(model);
    excludedPaths = model.excludedPaths().stream().map(workspace::resolvePath).toList();
    for (SourceSet sourceSet : sourceSets) {
      for (String root : sourceSet.getSourceRoots()) {
        sourceSetsByRoot.putIfAbsent(workspace.resolvePath(root), sourceSet);
      }
      buildDirectoriesByModule.computeIfAbsent(
          sourceSet.module().directory(), this::chooseBuildDirectory);
    }
  }

  public List<SourceSet> getSourceSets() {
    return sourceSets;
  }

  /** Returns the innermost source root that contains {@code path}. */
  public Optional<Path> findSourceRoot(Path path) {
    Path directory = path.getParent();
    while (directory != null && !sourceSetsByRoot.containsKey(directory)) {
      directory = directory.getParent();
    }
    return Optional.ofNullable(directory);
  }

  /** Returns the first source set for a file outside every source root. */
  public SourceSet getSourceSet(Path path) {
    return findSourceRoot(path)
        .map(sourceSetsByRoot::get)
        .or(() -> sourceSets.stream().findFirst())
        .orElseGet(() -> SourceSet.listSourceSets(ProjectModel.createPlainModel()).get(0));
  }

  /** Returns each resource of {@code sourceSet} by its path relative to the output directory. */
  public Map<String, Path> listResources(SourceSet sourceSet) {
    Map<String, Path> resources = new HashMap<>();
    for (String relativeRoot : sourceSet.getResourceRoots()) {
      Path root = workspace.resolvePath(relativeRoot);
      boolean isSourceRoot = sourceSetsByRoot.containsKey(root);
      for (Path path : FileStamp.listFiles(root, this::isSkippedDirectory).keySet()) {
        boolean isCode = hasExtension(path, ".java") || hasExtension(path, ".class");
        if (!isSourceRoot || !isCode) {
          resources.putIfAbsent(root.relativize(path).toString(), path);
        }
      }
    }
    return resources;
  }

  public Path getOutputDirectory(SourceSet sourceSet) {
    return buildDirectoriesByModule
        .getOrDefault(sourceSet.module().directory(), workspace.resolvePath("build"))
        .resolve(sourceSet.isTest() ? "test-classes" : "classes");
  }

  /** Returns a hash of each source set's settings and library files, by its id. */
  Map<String, Long> hashSettings() {
    Map<String, Long> hashes = new HashMap<>();
    for (SourceSet sourceSet : sourceSets) {
      List<?> settings =
          List.of(
              Runtime.version(),
              sourceSet.languageLevel(),
              sourceSet.getSourceRoots(),
              describeFiles(sourceSet.getClassPath()),
              describeFiles(sourceSet.getProcessorPath()));
      hashes.put(sourceSet.getId(), Hashes.hashText(settings.toString()));
    }
    return hashes;
  }

  ProjectModel getModel() {
    return model;
  }

  boolean isSourceFile(Path path) {
    return isIncludedJavaFile(path) && findSourceRoot(path).isPresent();
  }

  Map<Path, FileStamp> listSourceFiles() {
    Map<Path, FileStamp> stamps = new HashMap<>();
    for (Path root : sourceSetsByRoot.keySet()) {
      stamps.putAll(FileStamp.listFiles(root, this::isSkippedDirectory));
    }
    stamps.keySet().removeIf(path -> !isIncludedJavaFile(path));
    return stamps;
  }

  /** Tests compile and run on the class path, so their module descriptor is left out. */
  private boolean isIncludedJavaFile(Path path) {
    return hasExtension(path, ".java")
        && excludedPaths.stream().noneMatch(path::startsWith)
        && !(path.endsWith("module-info.java") && getSourceSet(path).isTest());
  }

  /** Without a build file beside it, a module's output would pass for files of the user's. */
  private Path chooseBuildDirectory(String moduleDirectory) {
    Path directory = workspace.resolvePath(moduleDirectory);
    return moduleDirectory.isEmpty() || IgnoredPaths.hasBuildFile(directory)
        ? directory.resolve("build")
        : workspace.resolvePath("build/cortado/modules/" + moduleDirectory + "/build");
  }

  private boolean isSkippedDirectory(Path directory) {
    return sourceSetsByRoot.containsKey(directory)
        || IgnoredPaths.isIgnored(directory, workspace.relativizePath(directory));
  }

  private static List<?> describeFiles(List<Path> paths) {
    return paths.stream()
        .map(Path::toFile)
        .map(file -> List.of(file, file.length(), file.lastModified()))
        .toList();
  }

  static boolean hasExtension(Path path, String extension) {
    return path.toString().endsWith(extension);
  }
}
