package dev.cortado.tooling.files;

import java.nio.file.Files;
import java.nio.file.Path;
import java.util.List;
import java.util.Set;
import java.util.stream.Stream;

/** Recognizes Git's data and build output, which the index leaves out. */
public final class IgnoredPaths {
  private static final List<String> MAVEN_FILE_NAMES = List.of("pom.xml");
  private static final List<String> GRADLE_FILE_NAMES =
      List.of("build.gradle", "build.gradle.kts", "settings.gradle", "settings.gradle.kts");
  public static final List<String> BUILD_FILE_NAMES =
      Stream.concat(MAVEN_FILE_NAMES.stream(), GRADLE_FILE_NAMES.stream()).toList();

  /** Outside Gradle projects, {@code build} may also hold files of the user's. */
  public static final Set<String> COMPILER_OUTPUT_PATHS =
      Set.of("build/classes", "build/test-classes", "build/cortado");

  private IgnoredPaths() {}

  /** Tests {@code path} itself, and none of its ancestors. */
  public static boolean isIgnored(Path path, String relativePath) {
    String name = relativePath.substring(relativePath.lastIndexOf('/') + 1);
    return switch (name) {
      case ".git", ".gradle" -> true;
      case "target" -> hasSibling(path, MAVEN_FILE_NAMES);
      case "build" -> hasSibling(path, GRADLE_FILE_NAMES);
      default -> isCompilerOutput(path, relativePath);
    };
  }

  /** Returns whether {@code directory} has a Maven or Gradle build file. */
  public static boolean hasBuildFile(Path directory) {
    return BUILD_FILE_NAMES.stream().map(directory::resolve).anyMatch(Files::isRegularFile);
  }

  private static boolean isCompilerOutput(Path path, String relativePath) {
    int parentStart = relativePath.lastIndexOf('/', relativePath.lastIndexOf('/') - 1) + 1;
    return COMPILER_OUTPUT_PATHS.contains(relativePath.substring(parentStart))
        && (parentStart == 0 || hasSibling(path.getParent(), MAVEN_FILE_NAMES));
  }

  private static boolean hasSibling(Path path, List<String> fileNames) {
    return fileNames.stream().map(path::resolveSibling).anyMatch(Files::isRegularFile);
  }
}
