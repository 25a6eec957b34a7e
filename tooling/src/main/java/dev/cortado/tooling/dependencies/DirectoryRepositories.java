package dev.cortado.tooling.dependencies;

import static java.nio.charset.StandardCharsets.UTF_8;

import java.io.File;
import java.net.URLDecoder;
import java.util.List;
import java.util.Set;
import java.util.concurrent.CopyOnWriteArraySet;
import java.util.stream.Stream;
import org.eclipse.aether.artifact.Artifact;
import org.eclipse.aether.repository.WorkspaceReader;
import org.eclipse.aether.repository.WorkspaceRepository;

/**
 * Reads a build's {@code file:} repositories in place. Copying them to the shared cache would let a
 * cloned project replace a library of every other project.
 */
final class DirectoryRepositories implements WorkspaceReader {
  private static final String FILE_SCHEME = "file:";

  private final WorkspaceRepository repository = new WorkspaceRepository();
  private final Set<File> directories = new CopyOnWriteArraySet<>();

  /**
   * Ignores a {@code url} that is null, as in an invalid POM, or has another scheme. It may be
   * percent-encoded or not.
   */
  void addRepository(String url) {
    if (url != null && url.startsWith(FILE_SCHEME)) {
      String encodedPath =
          url.substring(FILE_SCHEME.length())
              .replaceAll("%(?!\\p{XDigit}{2})", "%25")
              .replace("+", "%2B");
      directories.add(new File(URLDecoder.decode(encodedPath, UTF_8)));
    }
  }

  @Override
  public WorkspaceRepository getRepository() {
    return repository;
  }

  @Override
  public File findArtifact(Artifact artifact) {
    String classifier = artifact.getClassifier().isEmpty() ? "" : "-" + artifact.getClassifier();
    String path =
        "%s/%s-%s%s.%s"
            .formatted(
                artifact.getBaseVersion(),
                artifact.getArtifactId(),
                artifact.getVersion(),
                classifier,
                artifact.getExtension());
    return streamLibraryDirectories(artifact)
        .map(directory -> new File(directory, path))
        .filter(File::isFile)
        .findFirst()
        .orElse(null);
  }

  @Override
  public List<String> findVersions(Artifact artifact) {
    return streamLibraryDirectories(artifact)
        .flatMap(directory -> Stream.of(directory.listFiles(File::isDirectory)))
        .map(File::getName)
        .toList();
  }

  private Stream<File> streamLibraryDirectories(Artifact artifact) {
    String path = artifact.getGroupId().replace('.', '/') + "/" + artifact.getArtifactId();
    return directories.stream()
        .map(directory -> new File(directory, path))
        .filter(File::isDirectory);
  }
}
