package dev.cortado.tooling.git;

import dev.cortado.tooling.files.IgnoredPaths;
import java.io.IOException;
import java.nio.charset.StandardCharsets;
import java.nio.file.Files;
import java.nio.file.Path;
import java.nio.file.StandardOpenOption;
import java.util.List;
import java.util.SortedSet;
import java.util.TreeSet;

/** Keeps build output out of the status, without a change to any tracked file. */
final class ExcludeFile {
  private static final List<String> MODULE_OUTPUT_NAMES = List.of("build", "target");

  private ExcludeFile() {}

  /** Appends the missing patterns. Each is anchored, as a package can be named {@code build}. */
  static void excludeBuildOutput(Path root, List<String> moduleDirectories) throws IOException {
    SortedSet<String> patterns = new TreeSet<>();
    IgnoredPaths.COMPILER_OUTPUT_PATHS.forEach(path -> patterns.add(formatPattern(path)));
    for (String moduleDirectory : moduleDirectories) {
      MODULE_OUTPUT_NAMES.stream()
          .map(name -> Path.of(moduleDirectory, name).toString())
          .filter(path -> IgnoredPaths.isIgnored(root.resolve(path), path))
          .forEach(path -> patterns.add(formatPattern(path)));
    }
    Path file = Files.createDirectories(root.resolve(".git/info")).resolve("exclude");
    if (Files.exists(file)) {
      new String(Files.readAllBytes(file), StandardCharsets.UTF_8)
          .lines()
          .forEach(patterns::remove);
    }
    if (!patterns.isEmpty()) {
      String text = "\n" + String.join("\n", patterns) + "\n";
      Files.writeString(file, text, StandardOpenOption.CREATE, StandardOpenOption.APPEND);
    }
  }

  private static String formatPattern(String relativePath) {
    return "/" + relativePath.replaceAll("[\\\\*?\\[]", "\\\\$0") + "/";
  }
}
