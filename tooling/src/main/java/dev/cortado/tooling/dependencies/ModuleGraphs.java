package dev.cortado.tooling.dependencies;

import dev.cortado.tooling.dependencies.Resolution.BuildProblem;
import java.util.ArrayList;
import java.util.Collection;
import java.util.List;
import java.util.Set;
import java.util.function.Function;
import java.util.stream.Stream;
import org.eclipse.aether.artifact.Artifact;
import org.eclipse.aether.artifact.DefaultArtifact;
import org.eclipse.aether.collection.DependencyManager;
import org.eclipse.aether.resolution.ArtifactDescriptorException;

/** The artifacts on each of a module's class paths, in order. */
record ModuleGraphs(
    DeclaredModule module,
    List<GraphEntry> compile,
    List<GraphEntry> runtime,
    List<GraphEntry> test,
    List<GraphEntry> processors) {
  private static final Set<String> COMPILE_SCOPES = Set.of("compile", "provided", "system");
  private static final Set<String> RUNTIME_SCOPES = Set.of("compile", "runtime", "system");

  static List<ModuleGraphs> collectGraphs(
      RepositorySession session, List<DeclaredModule> modules, Collection<BuildProblem> problems)
      throws ArtifactDescriptorException {
    List<PlatformVersions> platforms = new ArrayList<>();
    for (DeclaredModule module : modules) {
      PlatformVersions versions = PlatformVersions.readPlatforms(session, module);
      DescriptorReader.registerModule(
          session.getSession(), module, versions.fillVersions(module.dependencies()));
      platforms.add(versions);
    }
    List<ModuleGraphs> graphs = new ArrayList<>();
    for (int index = 0; index < modules.size(); index++) {
      graphs.add(collectModule(session, modules.get(index), platforms.get(index), problems));
    }
    return graphs;
  }

  /** Returns the entries without which the module's main sources cannot be built or run. */
  Stream<GraphEntry> streamMainEntries() {
    return Stream.of(compile, runtime, processors).flatMap(List::stream);
  }

  Stream<GraphEntry> streamAllEntries() {
    return Stream.concat(streamMainEntries(), test.stream());
  }

  private static ModuleGraphs collectModule(
      RepositorySession session,
      DeclaredModule module,
      PlatformVersions platforms,
      Collection<BuildProblem> problems) {
    boolean isSingleGraph = session.getOptions().mediation() == Mediation.NEAREST;
    DependencyManager manager =
        isSingleGraph ? session.getSession().getDependencyManager() : platforms;
    GraphCollector collector = new GraphCollector(session, module, manager, problems);
    List<DeclaredDependency> declarations = platforms.fillVersions(module.dependencies());
    List<GraphEntry> fullGraph = collector.collectGraph(declarations);
    List<GraphEntry> platformPoms = listPlatformPoms(session, module);

    Function<Set<String>, List<GraphEntry>> selectScopes =
        scopes -> {
          List<DeclaredDependency> selected =
              declarations.stream()
                  .filter(declaration -> scopes.contains(declaration.scope()))
                  .toList();
          List<GraphEntry> graph = isSingleGraph ? fullGraph : collector.collectGraph(selected);
          return Stream.concat(platformPoms.stream(), graph.stream())
              .filter(entry -> scopes.contains(entry.scope()))
              .toList();
        };
    List<GraphEntry> testRunner = TestRunnerArtifacts.collectMissingArtifacts(collector, fullGraph);
    return new ModuleGraphs(
        module,
        selectScopes.apply(COMPILE_SCOPES),
        selectScopes.apply(RUNTIME_SCOPES),
        Stream.of(platformPoms, fullGraph, testRunner).flatMap(List::stream).toList(),
        collector.collectGraph(platforms.fillVersions(module.processors())));
  }

  /**
   * Lists the platforms as entries, so that one that is not in the cache is reported as missing.
   */
  private static List<GraphEntry> listPlatformPoms(
      RepositorySession session, DeclaredModule module) {
    return Stream.concat(module.platforms().stream(), module.enforcedPlatforms().stream())
        .map(
            platform -> {
              Artifact pom =
                  new DefaultArtifact(
                      platform.groupId(), platform.artifactId(), "pom", platform.version());
              return new GraphEntry(
                  pom, platform.scope(), session.getRepositories(module.repositories()), platform);
            })
        .toList();
  }
}
