package dev.cortado.tooling.maven;

import dev.cortado.tooling.dependencies.BuildResolver;
import dev.cortado.tooling.dependencies.DeclaredModule;
import dev.cortado.tooling.dependencies.RepositorySession;
import dev.cortado.tooling.dependencies.Resolution;
import dev.cortado.tooling.dependencies.Resolution.BuildProblem;
import java.io.IOException;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.Comparator;
import java.util.List;
import org.eclipse.aether.RepositoryException;

/** A Maven build's class paths, and its {@code settings} that do not concern dependencies. */
record MavenBuild(Settings settings, Resolution resolution) {
  /**
   * {@code declaredLanguageLevel} is the highest of any module. It and {@code mainClass} may be
   * null.
   */
  record Settings(
      List<String> buildFilePaths,
      Integer declaredLanguageLevel,
      String mainClass,
      List<String> excludedPaths,
      List<BuildProblem> problems) {}

  static MavenBuild loadBuild(RepositorySession session, Path projectRoot, Path buildRoot)
      throws IOException, RepositoryException {
    ProjectPaths paths = new ProjectPaths(projectRoot);
    ReactorReader reader = new ReactorReader(session, paths, buildRoot);
    List<EffectivePom> poms = reader.readPoms();
    List<DeclaredModule> modules = new ArrayList<>();
    List<String> excludedPaths = new ArrayList<>();
    for (EffectivePom pom : poms) {
      ModuleLayout layout = new ModuleLayout(pom.model(), paths);
      DeclaredModule module = new PomDeclarations(pom, paths).createModule(layout.getRoots());
      modules.add(module);
      excludedPaths.addAll(layout.listExcludedSources(module.roots().sourceRoots()));
    }
    List<PluginSettings> plugins =
        poms.stream().map(pom -> new PluginSettings(pom.model())).toList();
    Settings settings =
        new Settings(
            modules.stream().map(DeclaredModule::buildFilePath).toList(),
            plugins.stream()
                .flatMap(plugin -> plugin.findLanguageLevel().stream())
                .max(Comparator.naturalOrder())
                .orElse(null),
            plugins.stream()
                .flatMap(plugin -> plugin.findMainClass().stream())
                .findFirst()
                .orElse(null),
            excludedPaths,
            reader.getProblems());
    return new MavenBuild(settings, BuildResolver.resolveBuild(session, modules));
  }
}
