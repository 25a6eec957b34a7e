package dev.cortado.tooling.maven;

import dev.cortado.tooling.dependencies.RepositorySession;
import dev.cortado.tooling.dependencies.Resolution.BuildProblem;
import java.io.File;
import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.HashMap;
import java.util.HashSet;
import java.util.LinkedHashSet;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import java.util.Set;
import java.util.function.Supplier;
import org.apache.maven.model.Build;
import org.apache.maven.model.InputLocation;
import org.apache.maven.model.Model;
import org.apache.maven.model.building.DefaultModelBuildingRequest;
import org.apache.maven.model.building.ModelBuildingException;
import org.apache.maven.model.building.ModelBuildingRequest;
import org.apache.maven.model.building.ModelBuildingResult;
import org.apache.maven.model.building.ModelProblem;

/**
 * Builds the effective model of a root POM and of its modules. As in Maven, a first phase finds all
 * modules and a second imports BOMs, because a BOM may be one of the modules.
 */
final class ReactorReader {
  private final RepositorySession session;
  private final ProjectPaths paths;
  private final Path buildRoot;
  private final MavenConfig config;
  private final Set<Path> visitedPoms = new HashSet<>();
  private final Map<String, File> reactorPoms = new HashMap<>();
  private final List<Supplier<EffectivePom>> secondPhases = new ArrayList<>();
  private final Set<BuildProblem> problems = new LinkedHashSet<>();

  ReactorReader(RepositorySession session, ProjectPaths paths, Path buildRoot) throws IOException {
    this.session = session;
    this.paths = paths;
    this.buildRoot = buildRoot;
    config = MavenConfig.readConfig(buildRoot);
  }

  /** Returns the root POM first. A POM that cannot be read gets Maven's default source roots. */
  List<EffectivePom> readPoms() throws IOException {
    Path rootPom = buildRoot.resolve("pom.xml");
    if (Files.isRegularFile(rootPom)) {
      runFirstPhase(rootPom);
      return secondPhases.stream().map(Supplier::get).toList();
    }
    String path = paths.findRelativePath(rootPom).orElseThrow();
    problems.add(new BuildProblem("error", "MISSING_BUILD_FILE", path, path, 1));
    return List.of(new EffectivePom(createDefaultModel(rootPom), List.of()));
  }

  List<BuildProblem> getProblems() {
    return List.copyOf(problems);
  }

  private void runFirstPhase(Path pomFile) throws IOException {
    if (!visitedPoms.add(pomFile.toRealPath())) {
      return;
    }
    PomResolver resolver = new PomResolver(session, reactorPoms);
    ModelBuildingRequest request =
        new DefaultModelBuildingRequest()
            .setPomFile(pomFile.toFile())
            .setModelResolver(resolver)
            .setSystemProperties(config.systemProperties())
            .setUserProperties(config.userProperties())
            .setActiveProfileIds(config.activeProfileIds())
            .setLocationTracking(true)
            .setTwoPhaseBuilding(true);
    try {
      ModelBuildingResult result = session.getModelBuilder().build(request);
      Model model = result.getEffectiveModel();
      reactorPoms.put(PomDeclarations.getCoordinates(model), pomFile.toFile());
      secondPhases.add(() -> runSecondPhase(request, result, resolver));
      for (int index = 0; index < model.getModules().size(); index++) {
        readModule(model, index);
      }
    } catch (ModelBuildingException exception) {
      addProblems(exception, pomFile);
      secondPhases.add(
          () -> new EffectivePom(createDefaultModel(pomFile), resolver.getMissingPoms()));
    }
  }

  private EffectivePom runSecondPhase(
      ModelBuildingRequest request, ModelBuildingResult result, PomResolver resolver) {
    try {
      session.getModelBuilder().build(request, result);
    } catch (ModelBuildingException exception) {
      // Without its parent or BOM, a valid POM appears to lack versions and properties.
      if (resolver.getMissingPoms().isEmpty()) {
        addProblems(exception, request.getPomFile().toPath());
      }
    }
    return new EffectivePom(result.getEffectiveModel(), resolver.getMissingPoms());
  }

  private void readModule(Model aggregator, int index) throws IOException {
    String name = aggregator.getModules().get(index);
    Path target =
        aggregator.getProjectDirectory().toPath().resolve(name.replace('\\', '/')).normalize();
    Path pomFile = Files.isRegularFile(target) ? target : target.resolve("pom.xml");
    Optional<String> pomPath = paths.findRelativePath(pomFile);
    if (pomPath.isPresent() && Files.isRegularFile(pomFile)) {
      runFirstPhase(pomFile);
      return;
    }
    int line =
        Optional.ofNullable(aggregator.getLocation("modules"))
            .map(list -> list.getLocation(index))
            .map(InputLocation::getLineNumber)
            .orElse(1);
    String code = pomPath.isPresent() ? "MISSING_BUILD_FILE" : "OUTSIDE_PROJECT";
    problems.add(
        new BuildProblem("error", code, pomPath.orElse(name), paths.getPomPath(aggregator), line));
  }

  private void addProblems(ModelBuildingException exception, Path pomFile) {
    for (ModelProblem problem : exception.getProblems()) {
      if (problem.getSeverity() == ModelProblem.Severity.WARNING) {
        continue;
      }
      Optional<String> sourcePath = paths.findRelativePath(Path.of(problem.getSource()));
      problems.add(
          new BuildProblem(
              "error",
              "INVALID_BUILD_FILE",
              shortenMessage(problem),
              sourcePath.or(() -> paths.findRelativePath(pomFile)).orElseThrow(),
              sourcePath.isPresent() ? Math.max(problem.getLineNumber(), 1) : 1));
    }
  }

  /**
   * Removes the absolute path and the XML parser's state, which the problem's location replaces.
   */
  private static String shortenMessage(ModelProblem problem) {
    return problem
        .getMessage()
        .replaceFirst("^(Non-parseable|Non-readable|Malformed) POM .*?\\.xml: ", "")
        .replaceFirst("(?s)\\s*\\(position: .*", "");
  }

  private static Model createDefaultModel(Path pomFile) {
    Build build = new Build();
    build.setDirectory("target");
    build.setSourceDirectory("src/main/java");
    build.setTestSourceDirectory("src/test/java");
    Model model = new Model();
    model.setPomFile(pomFile.toFile());
    model.setBuild(build);
    return model;
  }
}
