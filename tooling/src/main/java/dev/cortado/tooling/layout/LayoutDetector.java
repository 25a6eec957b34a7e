package dev.cortado.tooling.layout;

import dev.cortado.tooling.files.IgnoredPaths;
import dev.cortado.tooling.layout.ProjectLayout.BuildRoot;
import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.List;
import java.util.Set;
import java.util.SortedSet;
import java.util.TreeSet;
import java.util.function.Predicate;
import java.util.regex.Pattern;
import java.util.stream.Stream;

final class LayoutDetector {
  private static final Predicate<String> IS_TEST_ROOT =
      Pattern.compile("(^|/)tests?(/|$)").asPredicate();
  private static final Predicate<String> IS_LIBRARY_JAR =
      Pattern.compile("(?i)(^|/)libs?/.*(?<!-sources|-javadoc)\\.jar$").asPredicate();

  /** An IDE's output holds old copies of the libraries, or of the project's own classes. */
  private static final Predicate<String> IS_PACKAGED_JAR =
      Pattern.compile("(^|/)(build|dist|out|target)/").asPredicate();

  private LayoutDetector() {}

  static ProjectLayout detectLayout(Path directory) throws IOException {
    Path root = directory.toRealPath();
    List<Path> files = DirectoryListing.listFiles(root);
    List<Path> derivedRoots = SourceRoots.deriveRoots(root, files);
    List<String> allRoots = relativizePaths(root, derivedRoots).toList();
    List<String> mainRoots = allRoots.stream().filter(IS_TEST_ROOT.negate()).toList();
    List<String> sourceRoots = mainRoots.isEmpty() ? List.of(getDefaultRoot(root)) : mainRoots;
    List<String> libraryJars =
        relativizePaths(root, files).filter(IS_LIBRARY_JAR.and(IS_PACKAGED_JAR.negate())).toList();
    return new ProjectLayout(
        findBuildRoots(root, files),
        ModuleDirectories.findDirectories(root, Set.copyOf(derivedRoots), files),
        sourceRoots,
        allRoots.stream().filter(IS_TEST_ROOT).toList(),
        sourceRoots.stream().map(LayoutDetector::getResourceRoot).toList(),
        libraryJars,
        libraryJars.stream()
            .filter(jar -> AnnotationProcessors.containsProcessor(root.resolve(jar)))
            .toList());
  }

  /** A directory with both kinds of build file is Maven's, which is read in full. */
  private static List<BuildRoot> findBuildRoots(Path root, List<Path> files) {
    SortedSet<Path> directories = new TreeSet<>();
    for (Path file : files) {
      if (IgnoredPaths.BUILD_FILE_NAMES.contains(file.getFileName().toString())) {
        directories.add(file.getParent());
      }
    }
    List<BuildRoot> buildRoots = new ArrayList<>();
    for (Path directory : directories) {
      if (directories.headSet(directory).stream().noneMatch(directory::startsWith)) {
        String buildType = Files.exists(directory.resolve("pom.xml")) ? "maven" : "gradle";
        buildRoots.add(new BuildRoot(root.relativize(directory).toString(), buildType));
      }
    }
    return buildRoots;
  }

  private static String getDefaultRoot(Path root) {
    return Files.isDirectory(root.resolve("src/test/java")) ? "src/main/java" : "src";
  }

  private static String getResourceRoot(String sourceRoot) {
    return sourceRoot.replaceFirst("src/main/java$", "src/main/resources");
  }

  private static Stream<String> relativizePaths(Path root, List<Path> paths) {
    return paths.stream().map(path -> root.relativize(path).toString());
  }
}
