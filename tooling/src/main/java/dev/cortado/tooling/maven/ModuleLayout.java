package dev.cortado.tooling.maven;

import dev.cortado.tooling.dependencies.DeclaredModule.Roots;
import dev.cortado.tooling.layout.SourceRoots;
import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.Arrays;
import java.util.List;
import java.util.stream.Stream;
import org.apache.maven.model.Build;
import org.apache.maven.model.Model;
import org.apache.maven.model.Resource;
import org.codehaus.plexus.util.DirectoryScanner;

/** Finds the source and resource roots of one module. Roots outside the project are left out. */
record ModuleLayout(Model model, ProjectPaths paths) {
  Roots getRoots() throws IOException {
    if (model.getPackaging().equals("pom")) {
      return new Roots(List.of(), List.of(), List.of(), List.of());
    }
    Build build = model.getBuild();
    return new Roots(
        listSourceRoots(build.getSourceDirectory(), "add-source", "generated-sources"),
        listResourceRoots(build.getResources()),
        listSourceRoots(
            build.getTestSourceDirectory(), "add-test-source", "generated-test-sources"),
        listResourceRoots(build.getTestResources()));
  }

  /** Returns the files under {@code sourceRoots} that the compiler plugin's patterns leave out. */
  List<String> listExcludedSources(List<String> sourceRoots) {
    PluginSettings plugins = new PluginSettings(model);
    List<String> includes = plugins.listSourcePatterns("includes");
    List<String> excludes = plugins.listSourcePatterns("excludes");
    if (includes.isEmpty() && excludes.isEmpty()) {
      return List.of();
    }
    return relativizePaths(
        sourceRoots.stream()
            .map(paths.root()::resolve)
            .filter(Files::isDirectory)
            .flatMap(root -> streamUnmatchedSources(root, includes, excludes)));
  }

  private static Stream<Path> streamUnmatchedSources(
      Path root, List<String> includes, List<String> excludes) {
    DirectoryScanner scanner = new DirectoryScanner();
    scanner.setBasedir(root.toFile());
    scanner.setFollowSymlinks(false);
    scanner.setIncludes(includes.isEmpty() ? null : includes.toArray(String[]::new));
    scanner.setExcludes(excludes.toArray(String[]::new));
    scanner.scan();
    return Stream.of(scanner.getNotIncludedFiles(), scanner.getExcludedFiles())
        .flatMap(Arrays::stream)
        .filter(name -> name.endsWith(".java"))
        .sorted()
        .map(root::resolve);
  }

  private List<String> listSourceRoots(String directory, String helperGoal, String generatedName)
      throws IOException {
    Stream<Path> declaredRoots =
        Stream.concat(
                Stream.of(directory), new PluginSettings(model).streamAddedSources(helperGoal))
            .map(this::resolvePath);
    Path generatedDirectory = resolvePath(model.getBuild().getDirectory()).resolve(generatedName);
    // The compiler runs annotation processors itself, so Maven's copy of their output is left out.
    Stream<Path> generatedRoots =
        SourceRoots.findRoots(generatedDirectory).stream()
            .filter(
                root ->
                    !generatedDirectory.relativize(root).toString().matches("(test-)?annotations"));
    return relativizePaths(Stream.concat(declaredRoots, generatedRoots));
  }

  /**
   * A resource root is copied whole, so one that picks files from the module's directory is not.
   */
  private List<String> listResourceRoots(List<Resource> resources) {
    Path moduleDirectory = model.getProjectDirectory().toPath();
    return relativizePaths(
        resources.stream()
            .filter(resource -> resource.getDirectory() != null && resource.getTargetPath() == null)
            .map(resource -> resolvePath(resource.getDirectory()))
            .filter(root -> !moduleDirectory.startsWith(root)));
  }

  private Path resolvePath(String path) {
    return model.getProjectDirectory().toPath().resolve(path.replace('\\', '/')).normalize();
  }

  private List<String> relativizePaths(Stream<Path> absolutePaths) {
    return absolutePaths.flatMap(path -> paths.findRelativePath(path).stream()).distinct().toList();
  }
}
