package dev.cortado.tooling.maven;

import dev.cortado.tooling.dependencies.DeclaredModule;
import dev.cortado.tooling.dependencies.RepositorySession;
import java.io.File;
import java.util.ArrayList;
import java.util.LinkedHashMap;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import java.util.function.Consumer;
import org.apache.maven.model.Dependency;
import org.apache.maven.model.InputLocation;
import org.apache.maven.model.Parent;
import org.apache.maven.model.Repository;
import org.apache.maven.model.building.FileModelSource;
import org.apache.maven.model.building.ModelSource2;
import org.apache.maven.model.resolution.ModelResolver;
import org.eclipse.aether.RepositoryException;
import org.eclipse.aether.artifact.Artifact;
import org.eclipse.aether.artifact.DefaultArtifact;
import org.eclipse.aether.repository.RemoteRepository;
import org.eclipse.aether.resolution.ArtifactRequest;
import org.eclipse.aether.resolution.VersionRangeRequest;
import org.eclipse.aether.version.Version;

/**
 * Finds one module's parents and BOMs. It records one that is unavailable and substitutes an empty
 * POM, so that a fresh clone still has its modules, source roots and declared dependencies.
 */
final class PomResolver implements ModelResolver {
  private final RepositorySession session;
  private final Map<String, File> reactorPoms;
  private final Map<String, DeclaredModule.Repository> repositoriesById;
  private final List<Dependency> missingPoms;

  /** The key of {@code reactorPoms} is {@code groupId:artifactId:version}. */
  PomResolver(RepositorySession session, Map<String, File> reactorPoms) {
    this.session = session;
    this.reactorPoms = reactorPoms;
    repositoriesById = new LinkedHashMap<>();
    missingPoms = new ArrayList<>();
  }

  private PomResolver(PomResolver original) {
    session = original.session;
    reactorPoms = original.reactorPoms;
    repositoriesById = new LinkedHashMap<>(original.repositoriesById);
    missingPoms = original.missingPoms;
  }

  List<Dependency> getMissingPoms() {
    return missingPoms;
  }

  @Override
  public ModelSource2 resolveModel(String groupId, String artifactId, String version) {
    return resolvePom(createReference(groupId, artifactId, version, null), selectedVersion -> {});
  }

  @Override
  public ModelSource2 resolveModel(Parent parent) {
    return resolvePom(
        createReference(
            parent.getGroupId(),
            parent.getArtifactId(),
            parent.getVersion(),
            parent.getLocation("")),
        parent::setVersion);
  }

  @Override
  public ModelSource2 resolveModel(Dependency bom) {
    return resolvePom(
        createReference(
            bom.getGroupId(), bom.getArtifactId(), bom.getVersion(), bom.getLocation("")),
        bom::setVersion);
  }

  @Override
  public void addRepository(Repository repository) {
    addRepository(repository, false);
  }

  /** The model builder adds each repository again once its URL is interpolated. */
  @Override
  public void addRepository(Repository repository, boolean replace) {
    String url = repository.getUrl();
    if (url != null
        && !url.contains("${")
        && (replace || !repositoriesById.containsKey(repository.getId()))) {
      repositoriesById.put(
          repository.getId(), new DeclaredModule.Repository(repository.getId(), url));
    }
  }

  @Override
  public ModelResolver newCopy() {
    return new PomResolver(this);
  }

  private static Dependency createReference(
      String groupId, String artifactId, String version, InputLocation location) {
    Dependency reference = new Dependency();
    reference.setGroupId(groupId);
    reference.setArtifactId(artifactId);
    reference.setVersion(version);
    reference.setScope("compile");
    reference.setLocation("", location);
    return reference;
  }

  private ModelSource2 resolvePom(Dependency reference, Consumer<String> onVersionSelected) {
    File reactorPom =
        reactorPoms.get(
            String.join(
                ":", reference.getGroupId(), reference.getArtifactId(), reference.getVersion()));
    if (reactorPom != null) {
      return new FileModelSource(reactorPom);
    }
    Optional<Artifact> pom = findArtifact(reference);
    if (pom.isEmpty()) {
      missingPoms.add(reference);
      return new EmptyPomSource(reference);
    }
    onVersionSelected.accept(pom.get().getBaseVersion());
    return new FileModelSource(pom.get().getPath().toFile());
  }

  private Optional<Artifact> findArtifact(Dependency reference) {
    Artifact pom =
        new DefaultArtifact(
            reference.getGroupId(), reference.getArtifactId(), "pom", reference.getVersion());
    List<RemoteRepository> repositories =
        session.getRepositories(List.copyOf(repositoriesById.values()));
    try {
      VersionRangeRequest range = new VersionRangeRequest(pom, repositories, null);
      Version version =
          session.getSystem().resolveVersionRange(session.getSession(), range).getHighestVersion();
      if (version == null) {
        return Optional.empty();
      }
      ArtifactRequest request =
          new ArtifactRequest(pom.setVersion(version.toString()), repositories, null);
      return Optional.of(
          session.getSystem().resolveArtifact(session.getSession(), request).getArtifact());
    } catch (RepositoryException | IllegalArgumentException unavailable) {
      return Optional.empty();
    }
  }
}
