package dev.cortado.tooling.dependencies;

import java.util.List;

/**
 * A module as the Maven or the Gradle reader parsed it. Paths are project-relative.
 *
 * @param coordinates the {@code groupId:artifactId:version} by which other modules depend on it
 * @param managedDependencies Maven's dependency management, or Gradle's constraints
 * @param platforms BOMs whose versions are lower bounds
 * @param enforcedPlatforms BOMs whose versions replace those of transitive dependencies
 * @param repositories searched in order, before Maven Central
 */
public record DeclaredModule(
    String directory,
    String buildFilePath,
    String coordinates,
    Roots roots,
    List<DeclaredDependency> dependencies,
    List<DeclaredDependency> managedDependencies,
    List<DeclaredDependency> platforms,
    List<DeclaredDependency> enforcedPlatforms,
    List<DeclaredDependency> processors,
    List<Repository> repositories) {
  public record Roots(
      List<String> sourceRoots,
      List<String> resourceRoots,
      List<String> testSourceRoots,
      List<String> testResourceRoots) {}

  public record Repository(String id, String url) {}
}
