package dev.cortado.tooling.dependencies;

import dev.cortado.tooling.workspace.ProjectModule;
import java.util.List;

/**
 * The class paths of a build, and what they lack.
 *
 * @param modules in build order
 */
public record Resolution(
    List<ProjectModule> modules,
    List<DependencyState> dependencies,
    List<String> processorJars,
    List<MissingArtifact> missingArtifacts,
    List<BuildProblem> problems) {
  /** A declared library. It is {@code resolved} when its transitive dependencies are too. */
  public record DependencyState(
      String groupId,
      String artifactId,
      String version,
      String scope,
      boolean resolved,
      String jarPath,
      String path,
      int line) {}

  /** {@code path} and {@code line} locate the declaration that requires the artifact. */
  public record MissingArtifact(String coordinates, boolean isTestOnly, String path, int line) {}

  /** The app translates {@code code} and includes {@code detail}. */
  public record BuildProblem(String severity, String code, String detail, String path, int line) {}
}
