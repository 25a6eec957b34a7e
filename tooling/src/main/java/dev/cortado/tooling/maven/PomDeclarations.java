package dev.cortado.tooling.maven;

import static java.util.Objects.requireNonNullElse;

import dev.cortado.tooling.dependencies.DeclaredDependency;
import dev.cortado.tooling.dependencies.DeclaredModule;
import java.util.List;
import org.apache.maven.model.Dependency;
import org.apache.maven.model.DependencyManagement;
import org.apache.maven.model.Model;

/** Converts an effective POM to the resolver's input. */
record PomDeclarations(EffectivePom pom, ProjectPaths paths) {
  static String getCoordinates(Model model) {
    return String.join(":", model.getGroupId(), model.getArtifactId(), model.getVersion());
  }

  /** The missing parents and BOMs become platforms, which the resolver then reports as missing. */
  DeclaredModule createModule(DeclaredModule.Roots roots) {
    Model model = pom.model();
    DependencyManagement management = model.getDependencyManagement();
    return new DeclaredModule(
        paths.findRelativePath(model.getProjectDirectory().toPath()).orElseThrow(),
        paths.getPomPath(model),
        getCoordinates(model),
        roots,
        convertDependencies(model.getDependencies()),
        convertDependencies(management == null ? List.of() : management.getDependencies()),
        convertDependencies(pom.missingPoms()),
        List.of(),
        convertDependencies(new PluginSettings(model).listProcessors()),
        model.getRepositories().stream()
            .map(
                repository ->
                    new DeclaredModule.Repository(repository.getId(), repository.getUrl()))
            .toList());
  }

  private List<DeclaredDependency> convertDependencies(List<Dependency> dependencies) {
    return dependencies.stream()
        .filter(
            dependency -> isKnown(dependency.getGroupId()) && isKnown(dependency.getArtifactId()))
        .map(this::convertDependency)
        .toList();
  }

  private DeclaredDependency convertDependency(Dependency dependency) {
    ProjectPaths.Location location = paths.getLocation(dependency, pom.model());
    return new DeclaredDependency(
        dependency.getGroupId(),
        dependency.getArtifactId(),
        isKnown(dependency.getVersion()) ? dependency.getVersion() : "",
        requireNonNullElse(dependency.getClassifier(), ""),
        isKnown(dependency.getType()) ? dependency.getType() : "jar",
        requireNonNullElse(dependency.getScope(), ""),
        dependency.getOptional() == null ? null : dependency.isOptional(),
        dependency.getExclusions().stream()
            .map(exclusion -> exclusion.getGroupId() + ":" + exclusion.getArtifactId())
            .toList(),
        dependency.getSystemPath(),
        location.path(),
        location.line());
  }

  /** False for a value that is omitted, or that uses a property of a missing parent. */
  private static boolean isKnown(String value) {
    return value != null && !value.isEmpty() && !value.contains("${");
  }
}
