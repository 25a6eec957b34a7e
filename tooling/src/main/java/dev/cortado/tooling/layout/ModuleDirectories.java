package dev.cortado.tooling.layout;

import java.nio.file.Path;
import java.util.HashMap;
import java.util.HashSet;
import java.util.List;
import java.util.Map;
import java.util.Set;
import java.util.regex.Pattern;

/**
 * Finds the parts of a plain project that cannot compile together, such as a course's exercises.
 */
final class ModuleDirectories {
  private static final Pattern SOURCE_ROOT_SUFFIX =
      Pattern.compile("(^|/)(src(/(main|test)/java)?|tests?)$");

  private ModuleDirectories() {}

  /**
   * Returns the directories under {@code projectRoot} that have a source file at the same path,
   * relative to its source root, as another directory. They are relative to {@code projectRoot}.
   */
  static List<String> findDirectories(Path projectRoot, Set<Path> sourceRoots, List<Path> files) {
    Map<Path, Set<String>> directoriesBySourcePath = new HashMap<>();
    for (Path file : files) {
      if (file.toString().endsWith(".java")) {
        Path sourceRoot = getEnclosingRoot(sourceRoots, file);
        String directory =
            SOURCE_ROOT_SUFFIX
                .matcher(projectRoot.relativize(sourceRoot).toString())
                .replaceFirst("");
        directoriesBySourcePath
            .computeIfAbsent(sourceRoot.relativize(file), path -> new HashSet<>())
            .add(directory);
      }
    }
    return directoriesBySourcePath.values().stream()
        .filter(directories -> directories.size() > 1)
        .flatMap(Set::stream)
        .filter(directory -> !directory.isEmpty())
        .distinct()
        .sorted()
        .toList();
  }

  private static Path getEnclosingRoot(Set<Path> sourceRoots, Path path) {
    return sourceRoots.contains(path) ? path : getEnclosingRoot(sourceRoots, path.getParent());
  }
}
