package dev.cortado.tooling.layout;

import static java.nio.charset.StandardCharsets.UTF_8;

import java.io.IOException;
import java.io.InputStream;
import java.nio.file.Files;
import java.nio.file.NoSuchFileException;
import java.nio.file.Path;
import java.util.HashSet;
import java.util.List;
import java.util.Optional;
import java.util.Set;
import java.util.SortedSet;
import java.util.TreeSet;
import java.util.regex.Matcher;
import java.util.regex.Pattern;
import java.util.stream.Stream;

/** Derives source roots from package declarations. */
public final class SourceRoots {
  private static final int MAX_HEADER_BYTES = 16 * 1024;
  private static final Pattern PACKAGE_DECLARATION =
      Pattern.compile(
          "(?>[\\s\\uFEFF]+|//[^\\r"
              + "\\n"
              + "]*|/\\*.*?\\*/)*+package\\s+([\\p{javaJavaIdentifierPart}.\\s]+);",
          Pattern.DOTALL);
  private static final List<String> CONVENTIONAL_ROOTS =
      List.of("src/main/java", "src/test/java", "src");

  private SourceRoots() {}

  /** Returns the absolute source roots under {@code directory}, which need not exist. */
  public static List<Path> findRoots(Path directory) throws IOException {
    return deriveRoots(directory, DirectoryListing.listFiles(directory));
  }

  /**
   * A file whose directory matches its package proves a root. Any other file joins an enclosing
   * root, so that a missing or wrong package declaration does not rearrange the project.
   */
  static List<Path> deriveRoots(Path baseDirectory, List<Path> files) throws IOException {
    SortedSet<Path> roots = new TreeSet<>();
    SortedSet<Path> assumedRoots = new TreeSet<>();
    Set<Path> packageDirectories = new HashSet<>();
    for (Path file : files) {
      if (!file.toString().endsWith(".java") || packageDirectories.contains(file.getParent())) {
        continue;
      }
      Optional<Path> root = findDeclaredRoot(baseDirectory, file);
      if (root.isPresent()) {
        roots.add(root.get());
        packageDirectories.add(file.getParent());
      } else {
        assumedRoots.add(findConventionalRoot(baseDirectory, file).orElse(file.getParent()));
      }
    }
    for (Path assumedRoot : assumedRoots) {
      if (listAncestors(baseDirectory, assumedRoot).noneMatch(roots::contains)) {
        roots.add(assumedRoot);
      }
    }
    return List.copyOf(roots);
  }

  private static Optional<Path> findDeclaredRoot(Path baseDirectory, Path file) throws IOException {
    Matcher declaration = PACKAGE_DECLARATION.matcher(readHeader(file));
    if (!declaration.lookingAt()) {
      return Optional.empty();
    }
    String packagePath = declaration.group(1).replaceAll("\\s", "").replace('.', '/');
    return listAncestors(baseDirectory, file.getParent())
        .filter(ancestor -> ancestor.relativize(file.getParent()).toString().equals(packagePath))
        .findFirst();
  }

  private static Optional<Path> findConventionalRoot(Path baseDirectory, Path file) {
    return listAncestors(baseDirectory, file.getParent())
        .filter(ancestor -> CONVENTIONAL_ROOTS.stream().anyMatch(ancestor::endsWith))
        .findFirst();
  }

  /** Returns {@code directory} and its ancestors up to {@code baseDirectory}, innermost first. */
  private static Stream<Path> listAncestors(Path baseDirectory, Path directory) {
    return Stream.iterate(
        directory, path -> path != null && path.startsWith(baseDirectory), Path::getParent);
  }

  private static String readHeader(Path file) throws IOException {
    try (InputStream input = Files.newInputStream(file)) {
      return new String(input.readNBytes(MAX_HEADER_BYTES), UTF_8);
    } catch (NoSuchFileException deletedSinceListing) {
      return "";
    }
  }
}
