package dev.cortado.tooling.dependencies;

import java.nio.file.Files;
import java.nio.file.Path;
import java.util.Collection;
import java.util.HashMap;
import java.util.LinkedHashMap;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import org.eclipse.aether.artifact.Artifact;
import org.eclipse.aether.resolution.ArtifactRequest;
import org.eclipse.aether.resolution.ArtifactResolutionException;
import org.eclipse.aether.resolution.ArtifactResult;
import org.eclipse.aether.util.artifact.ArtifactIdUtils;
import org.eclipse.aether.util.artifact.SubArtifact;

/** The files of a build's artifacts: those in the cache, after any download that is allowed. */
final class ArtifactFiles {
  private final RepositorySession session;
  private final Map<String, Path> filesByArtifactId = new HashMap<>();

  ArtifactFiles(RepositorySession session, List<GraphEntry> entries) {
    this.session = session;
    Map<String, ArtifactRequest> requests = new LinkedHashMap<>();
    for (GraphEntry entry : entries) {
      if (!entry.isUnavailable()
          && entry.findModuleDirectory().isEmpty()
          && entry.findLocalPath().isEmpty()) {
        requests.putIfAbsent(
            ArtifactIdUtils.toId(entry.artifact()),
            new ArtifactRequest(entry.artifact(), entry.repositories(), null));
      }
    }
    // A cached jar must imply a cached POM, so no jar is downloaded after a POM has failed.
    session.getMonitor().throwIfFailed();
    resolveFiles("libraries", requests.values());
    session.getMonitor().throwIfFailed();
    if (session.getOptions().allowDownloads()) {
      resolveFiles("sources", listSourceRequests(requests.values()));
    }
  }

  Optional<String> findFile(GraphEntry entry) {
    return entry
        .findLocalPath()
        .filter(path -> Files.isRegularFile(Path.of(path)))
        .or(() -> findCachedFile(entry.artifact()).map(Path::toString));
  }

  boolean isMissing(GraphEntry entry) {
    return entry.findModuleDirectory().isEmpty() && findFile(entry).isEmpty();
  }

  List<String> getClassPath(List<GraphEntry> entries) {
    return entries.stream()
        .filter(GraphEntry::isJar)
        .flatMap(entry -> findFile(entry).stream())
        .toList();
  }

  private Optional<Path> findCachedFile(Artifact artifact) {
    return Optional.ofNullable(filesByArtifactId.get(ArtifactIdUtils.toId(artifact)));
  }

  /** Source jars provide documentation. Many libraries have none, so their failures are ignored. */
  private List<ArtifactRequest> listSourceRequests(Collection<ArtifactRequest> jarRequests) {
    return jarRequests.stream()
        .filter(request -> request.getArtifact().getExtension().equals("jar"))
        .filter(request -> request.getArtifact().getClassifier().isEmpty())
        .filter(request -> findCachedFile(request.getArtifact()).isPresent())
        .map(
            request ->
                new ArtifactRequest(
                    new SubArtifact(request.getArtifact(), "sources", "jar"),
                    request.getRepositories(),
                    null))
        .toList();
  }

  private void resolveFiles(String phase, Collection<ArtifactRequest> requests) {
    session
        .getMonitor()
        .startPhase(phase, (int) requests.stream().filter(this::isUncached).count());
    List<ArtifactResult> results;
    try {
      results = session.getSystem().resolveArtifacts(session.getSession(), requests);
    } catch (ArtifactResolutionException exception) {
      results = exception.getResults();
    }
    for (ArtifactResult result : results) {
      if (result.isResolved()) {
        filesByArtifactId.put(
            ArtifactIdUtils.toId(result.getRequest().getArtifact()),
            result.getArtifact().getPath());
      }
    }
  }

  private boolean isUncached(ArtifactRequest request) {
    return Files.notExists(
        session
            .getSession()
            .getLocalRepositoryManager()
            .getAbsolutePathForLocalArtifact(request.getArtifact()));
  }
}
