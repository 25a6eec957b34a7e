package dev.cortado.tooling.dependencies;

import java.util.List;
import java.util.Map;
import java.util.Objects;
import org.eclipse.aether.artifact.Artifact;
import org.eclipse.aether.artifact.ArtifactType;
import org.eclipse.aether.artifact.ArtifactTypeRegistry;
import org.eclipse.aether.artifact.DefaultArtifact;
import org.eclipse.aether.artifact.DefaultArtifactType;
import org.eclipse.aether.graph.Dependency;
import org.eclipse.aether.graph.Exclusion;

/**
 * A dependency as the build file at {@code path} declares it on {@code line}.
 *
 * @param version a version, a range, or empty when a platform provides it
 * @param exclusions each is {@code groupId:artifactId}, where either part may be {@code *}
 * @param jarPath the absolute path of a jar that comes from no repository, or null
 */
public record DeclaredDependency(
    String groupId,
    String artifactId,
    String version,
    String classifier,
    String type,
    String scope,
    Boolean isOptional,
    List<String> exclusions,
    String jarPath,
    String path,
    int line) {
  /** The artifact property in which Maven keeps the file of a {@code system} dependency. */
  static final String LOCAL_PATH_PROPERTY = "localPath";

  static String getKey(Artifact artifact) {
    return artifact.getGroupId() + ":" + artifact.getArtifactId();
  }

  String getKey() {
    return groupId + ":" + artifactId;
  }

  DeclaredDependency withVersion(String newVersion) {
    return new DeclaredDependency(
        groupId,
        artifactId,
        newVersion,
        classifier,
        type,
        scope,
        isOptional,
        exclusions,
        jarPath,
        path,
        line);
  }

  /** Returns a test dependency that this declaration implies, at the same location. */
  DeclaredDependency deriveTestDependency(String group, String artifact, String newVersion) {
    return new DeclaredDependency(
        group, artifact, newVersion, "", "jar", "test", null, List.of(), null, path, line);
  }

  Dependency toDependency(ArtifactTypeRegistry types) {
    ArtifactType artifactType =
        Objects.requireNonNullElseGet(types.get(type), () -> new DefaultArtifactType(type));
    Map<String, String> properties = jarPath == null ? null : Map.of(LOCAL_PATH_PROPERTY, jarPath);
    Artifact artifact =
        new DefaultArtifact(
            groupId,
            artifactId,
            classifier.isEmpty() ? null : classifier,
            null,
            version,
            properties,
            artifactType);
    return new Dependency(
        artifact,
        scope,
        isOptional,
        exclusions.stream().map(DeclaredDependency::parseExclusion).toList());
  }

  private static Exclusion parseExclusion(String exclusion) {
    String[] parts = exclusion.split(":", 2);
    return new Exclusion(parts[0], parts[1], "*", "*");
  }
}
