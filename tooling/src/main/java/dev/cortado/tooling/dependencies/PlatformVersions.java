package dev.cortado.tooling.dependencies;

import java.util.Comparator;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.function.BinaryOperator;
import org.apache.maven.artifact.versioning.ComparableVersion;
import org.eclipse.aether.artifact.Artifact;
import org.eclipse.aether.collection.DependencyCollectionContext;
import org.eclipse.aether.collection.DependencyManagement;
import org.eclipse.aether.collection.DependencyManager;
import org.eclipse.aether.graph.Dependency;
import org.eclipse.aether.resolution.ArtifactDescriptorException;
import org.eclipse.aether.resolution.ArtifactDescriptorRequest;

/**
 * Applies a Gradle module's platforms and constraints. Each map's key is {@code group:artifact}.
 *
 * @param fallbackVersions from the BOMs that the module's libraries import. Gradle reads these from
 *     its own metadata, which lets {@code junit-platform-launcher} follow {@code junit-jupiter}.
 */
record PlatformVersions(
    Map<String, String> enforcedVersions,
    Map<String, String> minimumVersions,
    Map<String, String> fallbackVersions)
    implements DependencyManager {
  private static final BinaryOperator<String> HIGHER_VERSION =
      BinaryOperator.maxBy(Comparator.comparing(ComparableVersion::new));

  static PlatformVersions readPlatforms(RepositorySession session, DeclaredModule module)
      throws ArtifactDescriptorException {
    List<DeclaredDependency> versioned =
        module.dependencies().stream()
            .filter(dependency -> !dependency.version().isEmpty())
            .toList();
    Map<String, String> enforced = readManagedVersions(session, module, module.enforcedPlatforms());
    versioned.forEach(dependency -> enforced.replace(dependency.getKey(), dependency.version()));
    Map<String, String> minimum = readManagedVersions(session, module, module.platforms());
    for (DeclaredDependency constraint : module.managedDependencies()) {
      minimum.merge(constraint.getKey(), constraint.version(), HIGHER_VERSION);
    }
    boolean lacksVersion = versioned.size() < module.dependencies().size();
    return new PlatformVersions(
        enforced,
        minimum,
        lacksVersion ? readManagedVersions(session, module, versioned) : Map.of());
  }

  /** Returns {@code declarations} with each omitted version filled in, if a platform has it. */
  List<DeclaredDependency> fillVersions(List<DeclaredDependency> declarations) {
    return declarations.stream()
        .map(
            declaration ->
                declaration.version().isEmpty()
                    ? declaration.withVersion(getDefaultVersion(declaration.getKey()))
                    : declaration)
        .toList();
  }

  @Override
  public DependencyManagement manageDependency(Dependency dependency) {
    String key = DeclaredDependency.getKey(dependency.getArtifact());
    String version = enforcedVersions.get(key);
    if (version == null && minimumVersions.containsKey(key)) {
      version =
          HIGHER_VERSION.apply(dependency.getArtifact().getVersion(), minimumVersions.get(key));
    }
    return version == null ? null : new DependencyManagement().setVersion(version);
  }

  @Override
  public DependencyManager deriveChildManager(DependencyCollectionContext context) {
    return this;
  }

  private String getDefaultVersion(String key) {
    return enforcedVersions.getOrDefault(
        key, minimumVersions.getOrDefault(key, fallbackVersions.getOrDefault(key, "")));
  }

  private static Map<String, String> readManagedVersions(
      RepositorySession session, DeclaredModule module, List<DeclaredDependency> poms)
      throws ArtifactDescriptorException {
    Map<String, String> versions = new HashMap<>();
    for (DeclaredDependency pom : poms) {
      Artifact artifact =
          pom.toDependency(session.getSession().getArtifactTypeRegistry()).getArtifact();
      ArtifactDescriptorRequest request =
          new ArtifactDescriptorRequest(
              artifact, session.getRepositories(module.repositories()), null);
      session
          .getSystem()
          .readArtifactDescriptor(session.getSession(), request)
          .getManagedDependencies()
          .stream()
          .map(Dependency::getArtifact)
          .forEach(
              managed ->
                  versions.merge(
                      DeclaredDependency.getKey(managed), managed.getVersion(), HIGHER_VERSION));
    }
    return versions;
  }
}
