package dev.cortado.tooling.dependencies;

import java.util.HashMap;
import java.util.List;
import java.util.Map;
import org.eclipse.aether.RepositorySystemSession;
import org.eclipse.aether.artifact.Artifact;
import org.eclipse.aether.impl.ArtifactDescriptorReader;
import org.eclipse.aether.resolution.ArtifactDescriptorException;
import org.eclipse.aether.resolution.ArtifactDescriptorRequest;
import org.eclipse.aether.resolution.ArtifactDescriptorResult;

/**
 * Extends Maven's reader of POMs to the project's own modules, and keeps an artifact whose POM is
 * unavailable in the graph. Both kinds are marked with an artifact property.
 */
record DescriptorReader(ArtifactDescriptorReader pomReader) implements ArtifactDescriptorReader {
  static final String MODULE_DIRECTORY_PROPERTY = "cortado.moduleDirectory";
  static final String UNAVAILABLE_PROPERTY = "cortado.unavailable";

  private record ModuleKey(String coordinates) {}

  private record ModuleDescriptor(String directory, List<DeclaredDependency> dependencies) {}

  static void registerModule(
      RepositorySystemSession session,
      DeclaredModule module,
      List<DeclaredDependency> dependencies) {
    ModuleDescriptor descriptor = new ModuleDescriptor(module.directory(), dependencies);
    session.getData().set(new ModuleKey(module.coordinates()), descriptor);
  }

  static Artifact markUnavailable(Artifact artifact) {
    return addProperty(artifact, UNAVAILABLE_PROPERTY, "true");
  }

  @Override
  public ArtifactDescriptorResult readArtifactDescriptor(
      RepositorySystemSession session, ArtifactDescriptorRequest request) {
    Artifact artifact = request.getArtifact();
    ArtifactDescriptorResult result = new ArtifactDescriptorResult(request);
    if (artifact.getProperties().containsKey(DeclaredDependency.LOCAL_PATH_PROPERTY)) {
      return result;
    }
    String coordinates = DeclaredDependency.getKey(artifact) + ":" + artifact.getVersion();
    if (session.getData().get(new ModuleKey(coordinates)) instanceof ModuleDescriptor module) {
      module.dependencies().stream()
          .filter(dependency -> !dependency.version().isEmpty())
          .map(dependency -> dependency.toDependency(session.getArtifactTypeRegistry()))
          .forEach(result::addDependency);
      return result.setArtifact(
          addProperty(artifact, MODULE_DIRECTORY_PROPERTY, module.directory()));
    }
    try {
      return pomReader.readArtifactDescriptor(session, request);
    } catch (ArtifactDescriptorException exception) {
      return result.setArtifact(markUnavailable(artifact));
    }
  }

  private static Artifact addProperty(Artifact artifact, String name, String value) {
    Map<String, String> properties = new HashMap<>(artifact.getProperties());
    properties.put(name, value);
    return artifact.setProperties(properties);
  }
}
