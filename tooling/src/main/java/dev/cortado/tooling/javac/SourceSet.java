package dev.cortado.tooling.javac;

import dev.cortado.tooling.workspace.ProjectModel;
import dev.cortado.tooling.workspace.ProjectModule;
import java.nio.file.Path;
import java.util.List;
import java.util.stream.Stream;

/** The main or the test sources of one module, which compile together. */
public record SourceSet(
    ProjectModule module, boolean isTest, int languageLevel, boolean allowsProcessors) {
  public static final int MAX_LANGUAGE_LEVEL = Runtime.version().feature();

  /** Returns the source sets of {@code model} in build order, with all main sets first. */
  static List<SourceSet> listSourceSets(ProjectModel model) {
    int level = getEffectiveLevel(model);
    boolean allowsProcessors = model.allowAnnotationProcessors();
    return Stream.of(false, true)
        .flatMap(
            isTest ->
                model.modules().stream()
                    .map(module -> new SourceSet(module, isTest, level, allowsProcessors)))
        .toList();
  }

  static int getEffectiveLevel(ProjectModel model) {
    return Math.min(model.languageLevel(), MAX_LANGUAGE_LEVEL);
  }

  /** Returns a name that is unique in the project and independent of the class path and level. */
  public String getId() {
    return module.directory() + (isTest ? ":test" : ":main");
  }

  public List<String> getSourceRoots() {
    return isTest ? module.testSourceRoots() : module.sourceRoots();
  }

  public List<String> getResourceRoots() {
    return isTest ? module.testResourceRoots() : module.resourceRoots();
  }

  public boolean hasUnresolvedDependencies() {
    return isTest && module.testClassPath() == null;
  }

  /** Returns the libraries that the sources compile against, without the project's own classes. */
  public List<Path> getClassPath() {
    boolean usesTestClassPath = isTest && !hasUnresolvedDependencies();
    List<String> entries = usesTestClassPath ? module.testClassPath() : module.compileClassPath();
    return entries.stream().map(Path::of).toList();
  }

  /** Returns where to look for annotation processors: nowhere until the user allows them. */
  public List<Path> getProcessorPath() {
    if (!allowsProcessors) {
      return List.of();
    }
    List<String> entries = module.processorPath();
    return entries.isEmpty() ? getClassPath() : entries.stream().map(Path::of).toList();
  }

  public SourceSet getTestSet() {
    return new SourceSet(module, true, languageLevel, allowsProcessors);
  }

  SourceSet withLanguageLevel(int level) {
    return new SourceSet(module, isTest, level, allowsProcessors);
  }

  /** Returns whether the classes of {@code other}, a different set, are visible to this one. */
  public boolean dependsOn(SourceSet other) {
    String directory = other.module.directory();
    boolean isOwnMainSet = isTest && directory.equals(module.directory());
    return !other.isTest && (isOwnMainSet || module.moduleDependencies().contains(directory));
  }
}
