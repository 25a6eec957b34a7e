package dev.cortado.tooling.dependencies;

import java.util.List;
import java.util.Optional;
import org.eclipse.aether.artifact.Artifact;
import org.eclipse.aether.repository.RemoteRepository;

/**
 * One artifact of a mediated dependency graph.
 *
 * @param origin the module's own declaration through which the graph reaches the artifact
 */
record GraphEntry(
    Artifact artifact,
    String scope,
    List<RemoteRepository> repositories,
    DeclaredDependency origin) {
  String getKey() {
    return DeclaredDependency.getKey(artifact);
  }

  boolean hasVersion() {
    return !artifact.getVersion().isEmpty();
  }

  String getCoordinates() {
    return findLocalPath()
        .orElse(hasVersion() ? getKey() + ":" + artifact.getBaseVersion() : getKey());
  }

  Optional<String> findModuleDirectory() {
    return findProperty(DescriptorReader.MODULE_DIRECTORY_PROPERTY);
  }

  Optional<String> findLocalPath() {
    return findProperty(DeclaredDependency.LOCAL_PATH_PROPERTY);
  }

  /** True if the artifact's version or POM is unknown, so that its dependencies are too. */
  boolean isUnavailable() {
    return findProperty(DescriptorReader.UNAVAILABLE_PROPERTY).isPresent();
  }

  boolean isJar() {
    return artifact.getExtension().equals("jar");
  }

  private Optional<String> findProperty(String name) {
    return Optional.ofNullable(artifact.getProperty(name, null));
  }
}
