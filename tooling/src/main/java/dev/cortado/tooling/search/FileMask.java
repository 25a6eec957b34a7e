package dev.cortado.tooling.search;

import dev.cortado.tooling.rpc.ToolingException;
import java.nio.file.FileSystems;
import java.nio.file.Path;
import java.nio.file.PathMatcher;
import java.util.ArrayList;
import java.util.List;
import java.util.Locale;
import java.util.regex.Pattern;
import java.util.regex.PatternSyntaxException;

/** Comma-separated globs, such as {@code *.java, !*Test.java}, that match the end of a path. */
final class FileMask {
  private static final Pattern SEPARATOR_OUTSIDE_BRACES = Pattern.compile("[,;](?![^{]*})");

  private final List<PathMatcher> inclusions = new ArrayList<>();
  private final List<PathMatcher> exclusions = new ArrayList<>();

  FileMask(String mask) {
    for (String part : SEPARATOR_OUTSIDE_BRACES.split(mask.toLowerCase(Locale.ROOT))) {
      String glob = part.strip();
      if (glob.startsWith("!")) {
        exclusions.add(compileGlob(glob.substring(1).strip()));
      } else if (!glob.isEmpty()) {
        inclusions.add(compileGlob(glob));
      }
    }
  }

  boolean matchesPath(String relativePath) {
    if (inclusions.isEmpty() && exclusions.isEmpty()) {
      return true;
    }
    Path path = Path.of("/", relativePath.toLowerCase(Locale.ROOT));
    return (inclusions.isEmpty() || inclusions.stream().anyMatch(glob -> glob.matches(path)))
        && exclusions.stream().noneMatch(glob -> glob.matches(path));
  }

  /** {@code .java} is short for {@code *.java}, and {@code docs/} for {@code docs/**}. */
  private static PathMatcher compileGlob(String glob) {
    String prefix = glob.startsWith(".") ? "**/*" : "**/";
    String suffix = glob.endsWith("/") ? "**" : "";
    try {
      return FileSystems.getDefault().getPathMatcher("glob:" + prefix + glob + suffix);
    } catch (PatternSyntaxException exception) {
      throw new ToolingException(
          "INVALID_FILE_MASK", "glob " + glob + " is invalid: " + exception.getDescription());
    }
  }
}
