package dev.cortado.tooling.dependencies;

import dev.cortado.tooling.dependencies.Resolution.BuildProblem;
import dev.cortado.tooling.dependencies.Resolution.DependencyState;
import dev.cortado.tooling.dependencies.Resolution.MissingArtifact;
import dev.cortado.tooling.layout.AnnotationProcessors;
import dev.cortado.tooling.workspace.ProjectModule;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.LinkedHashMap;
import java.util.LinkedHashSet;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import java.util.Set;
import org.eclipse.aether.resolution.ArtifactDescriptorException;

/** Turns the declarations of a Maven or Gradle build into class paths. */
public final class BuildResolver {
  private final List<ProjectModule> modules = new ArrayList<>();
  private final Set<DependencyState> dependencies = new LinkedHashSet<>();
  private final Map<String, MissingArtifact> missingByCoordinates = new LinkedHashMap<>();
  private final Set<BuildProblem> problems;
  private final ArtifactFiles files;

  private BuildResolver(ArtifactFiles files, Set<BuildProblem> problems) {
    this.files = files;
    this.problems = problems;
  }

  public static Resolution resolveBuild(
      RepositorySession session, List<DeclaredModule> declaredModules)
      throws ArtifactDescriptorException {
    Set<BuildProblem> problems = new LinkedHashSet<>();
    List<ModuleGraphs> allGraphs = ModuleGraphs.collectGraphs(session, declaredModules, problems);
    List<GraphEntry> entries = allGraphs.stream().flatMap(ModuleGraphs::streamAllEntries).toList();
    BuildResolver resolver = new BuildResolver(new ArtifactFiles(session, entries), problems);
    for (ModuleGraphs graphs : BuildOrder.sortModules(allGraphs, problems)) {
      resolver.addModule(graphs);
      resolver.addMissingArtifacts(graphs);
      graphs
          .module()
          .dependencies()
          .forEach(declaration -> resolver.addDependency(declaration, graphs));
    }
    return new Resolution(
        resolver.modules,
        List.copyOf(resolver.dependencies),
        resolver.findProcessorJars(),
        List.copyOf(resolver.missingByCoordinates.values()),
        List.copyOf(problems));
  }

  private void addModule(ModuleGraphs graphs) {
    DeclaredModule.Roots roots = graphs.module().roots();
    List<String> earlierDirectories = modules.stream().map(ProjectModule::directory).toList();
    boolean lacksTestArtifact = graphs.test().stream().anyMatch(files::isMissing);
    modules.add(
        new ProjectModule(
            graphs.module().directory(),
            roots.sourceRoots(),
            roots.resourceRoots(),
            roots.testSourceRoots(),
            roots.testResourceRoots(),
            BuildOrder.listModuleDirectories(graphs.streamAllEntries()).stream()
                .filter(earlierDirectories::contains)
                .toList(),
            files.getClassPath(graphs.compile()),
            files.getClassPath(graphs.runtime()),
            lacksTestArtifact ? null : files.getClassPath(graphs.test()),
            files.getClassPath(graphs.processors())));
  }

  private void addMissingArtifacts(ModuleGraphs graphs) {
    List<GraphEntry> missingEntries = graphs.streamAllEntries().filter(files::isMissing).toList();
    List<String> mainCoordinates =
        graphs.streamMainEntries().map(GraphEntry::getCoordinates).toList();
    // A missing POM may provide an omitted version. Once none is missing, nothing will.
    boolean mayProvideVersions = missingEntries.stream().anyMatch(GraphEntry::hasVersion);
    for (GraphEntry entry : missingEntries) {
      String coordinates = entry.getCoordinates();
      boolean isTestOnly = !mainCoordinates.contains(coordinates);
      DeclaredDependency origin = entry.origin();
      if (mayProvideVersions) {
        missingByCoordinates.merge(
            coordinates,
            new MissingArtifact(coordinates, isTestOnly, origin.path(), origin.line()),
            (first, second) -> first.isTestOnly() && !second.isTestOnly() ? second : first);
      } else {
        problems.add(
            new BuildProblem(
                isTestOnly ? "warning" : "error",
                "MISSING_VERSION",
                coordinates,
                origin.path(),
                origin.line()));
      }
    }
  }

  private void addDependency(DeclaredDependency declaration, ModuleGraphs graphs) {
    List<GraphEntry> required =
        graphs
            .streamAllEntries()
            .filter(entry -> entry.origin().getKey().equals(declaration.getKey()))
            .toList();
    Optional<GraphEntry> selected =
        graphs
            .streamAllEntries()
            .filter(entry -> entry.getKey().equals(declaration.getKey()))
            .findFirst()
            .or(() -> required.stream().findFirst());
    if (selected.flatMap(GraphEntry::findModuleDirectory).isPresent()) {
      return;
    }
    Optional<String> file = selected.flatMap(files::findFile);
    dependencies.add(
        new DependencyState(
            declaration.groupId(),
            declaration.artifactId(),
            selected.map(entry -> entry.artifact().getBaseVersion()).orElse(declaration.version()),
            declaration.scope().equals("system") ? "provided" : declaration.scope(),
            file.isPresent() && required.stream().noneMatch(files::isMissing),
            file.orElse(null),
            declaration.path(),
            declaration.line()));
  }

  private List<String> findProcessorJars() {
    return modules.stream()
        .flatMap(
            module ->
                (module.processorPath().isEmpty()
                        ? module.compileClassPath()
                        : module.processorPath())
                    .stream())
        .distinct()
        .filter(jar -> AnnotationProcessors.containsProcessor(Path.of(jar)))
        .toList();
  }
}
