package dev.cortado.tooling.workspace;

import java.util.List;

/**
 * What the compiler needs to know of a project, whatever its build type.
 *
 * @param modules in build order: each follows the modules that it depends on
 * @param excludedPaths project-relative source files that the user left out of the build
 */
public record ProjectModel(
    List<ProjectModule> modules,
    int languageLevel,
    List<String> excludedPaths,
    boolean allowAnnotationProcessors) {
  public static final int DEFAULT_LANGUAGE_LEVEL = 9;

  /** Returns the model of a project with sources in {@code src} and no libraries. */
  public static ProjectModel createPlainModel() {
    List<String> empty = List.of();
    List<String> roots = List.of("src");
    ProjectModule module =
        new ProjectModule("", roots, roots, empty, empty, empty, empty, empty, empty, empty);
    return new ProjectModel(List.of(module), DEFAULT_LANGUAGE_LEVEL, empty, false);
  }
}
