package dev.cortado.tooling.dependencies;

import dev.cortado.tooling.dependencies.Resolution.BuildProblem;
import java.util.ArrayList;
import java.util.Collection;
import java.util.List;
import java.util.Optional;
import java.util.concurrent.ExecutionException;
import java.util.stream.Stream;
import org.eclipse.aether.DefaultRepositorySystemSession;
import org.eclipse.aether.RepositorySystem;
import org.eclipse.aether.RepositorySystemSession;
import org.eclipse.aether.artifact.Artifact;
import org.eclipse.aether.collection.CollectRequest;
import org.eclipse.aether.collection.CollectResult;
import org.eclipse.aether.collection.DependencyCollectionException;
import org.eclipse.aether.collection.DependencyManager;
import org.eclipse.aether.graph.Dependency;
import org.eclipse.aether.graph.DependencyNode;
import org.eclipse.aether.repository.RemoteRepository;
import org.eclipse.aether.resolution.VersionRangeResolutionException;
import org.eclipse.aether.util.graph.visitor.PreorderDependencyNodeConsumerVisitor;

/** Collects the dependency graphs of one module. It reads POMs but no jars. */
final class GraphCollector {
  private final RepositorySystem system;
  private final RepositorySystemSession session;
  private final DeclaredModule module;
  private final List<RemoteRepository> repositories;
  private final Collection<BuildProblem> problems;

  /** Adds to {@code problems} whatever makes a graph invalid, such as conflicting ranges. */
  GraphCollector(
      RepositorySession repositorySession,
      DeclaredModule module,
      DependencyManager manager,
      Collection<BuildProblem> problems) {
    system = repositorySession.getSystem();
    session =
        new DefaultRepositorySystemSession(repositorySession.getSession())
            .setDependencyManager(manager);
    repositories = repositorySession.getRepositories(module.repositories());
    this.module = module;
    this.problems = problems;
  }

  /**
   * Returns the graph of {@code declarations} in pre-order, which is Maven 3.9's class path order.
   */
  List<GraphEntry> collectGraph(List<DeclaredDependency> declarations) {
    List<GraphEntry> entries = new ArrayList<>();
    CollectRequest request = new CollectRequest().setRepositories(repositories);
    for (DeclaredDependency declaration : declarations) {
      if (declaration.version().isEmpty()) {
        entries.add(
            createUnavailableEntry(convertDeclaration(declaration).getArtifact(), declaration));
      } else {
        request.addDependency(convertDeclaration(declaration));
      }
    }
    if (request.getDependencies().isEmpty()) {
      return entries;
    }
    request.setManagedDependencies(
        module.managedDependencies().stream().map(this::convertDeclaration).toList());

    CollectResult result = collectDependencies(request);
    for (Exception failure : result.getExceptions()) {
      Throwable exception = failure instanceof ExecutionException ? failure.getCause() : failure;
      if (exception instanceof VersionRangeResolutionException emptyRange) {
        Artifact artifact = emptyRange.getResult().getRequest().getArtifact();
        entries.add(createUnavailableEntry(artifact, getOrigin(declarations, Stream.of(artifact))));
      } else {
        problems.add(
            new BuildProblem(
                "error", "INVALID_BUILD_FILE", exception.getMessage(), module.buildFilePath(), 1));
      }
    }
    if (result.getRoot() != null) {
      result.getRoot().getChildren().forEach(child -> addSubtree(child, declarations, entries));
    }
    return entries;
  }

  private CollectResult collectDependencies(CollectRequest request) {
    try {
      return system.collectDependencies(session, request);
    } catch (DependencyCollectionException exception) {
      return exception.getResult();
    } catch (IllegalArgumentException invalidCoordinates) {
      return new CollectResult(request).addException(invalidCoordinates);
    }
  }

  private static void addSubtree(
      DependencyNode child, List<DeclaredDependency> declarations, List<GraphEntry> entries) {
    DeclaredDependency origin =
        getOrigin(
            declarations,
            Stream.concat(child.getRelocations().stream(), Stream.of(child.getArtifact())));
    child.accept(
        new PreorderDependencyNodeConsumerVisitor(
            node ->
                entries.add(
                    new GraphEntry(
                        node.getArtifact(),
                        node.getDependency().getScope(),
                        node.getRepositories(),
                        origin))));
  }

  /** Returns the declaration of one of {@code aliases}, or the first for a transitive artifact. */
  private static DeclaredDependency getOrigin(
      List<DeclaredDependency> declarations, Stream<Artifact> aliases) {
    List<String> keys = aliases.map(alias -> DeclaredDependency.getKey(alias)).toList();
    Optional<DeclaredDependency> origin =
        declarations.stream()
            .filter(declaration -> keys.contains(declaration.getKey()))
            .findFirst();
    return origin.orElse(declarations.get(0));
  }

  private GraphEntry createUnavailableEntry(Artifact artifact, DeclaredDependency origin) {
    return new GraphEntry(
        DescriptorReader.markUnavailable(artifact), origin.scope(), repositories, origin);
  }

  private Dependency convertDeclaration(DeclaredDependency declaration) {
    return declaration.toDependency(session.getArtifactTypeRegistry());
  }
}
