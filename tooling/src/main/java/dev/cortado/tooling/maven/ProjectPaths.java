package dev.cortado.tooling.maven;

import java.nio.file.Path;
import java.util.Optional;
import org.apache.maven.model.InputLocation;
import org.apache.maven.model.InputLocationTracker;
import org.apache.maven.model.Model;

/** Converts the absolute paths and locations in Maven's model to project-relative ones. */
record ProjectPaths(Path root) {
  record Location(String path, int line) {}

  /** Returns empty if {@code path} is outside the project. */
  Optional<String> findRelativePath(Path path) {
    return Optional.of(path.normalize())
        .filter(normalized -> normalized.startsWith(root))
        .map(normalized -> root.relativize(normalized).toString());
  }

  String getPomPath(Model model) {
    return findRelativePath(model.getPomFile().toPath()).orElseThrow();
  }

  /**
   * An {@code element} inherited from outside the project is located at the model's parent element.
   */
  Location getLocation(InputLocationTracker element, Model model) {
    return findLocation(element)
        .or(() -> Optional.ofNullable(model.getParent()).flatMap(this::findLocation))
        .orElse(new Location(getPomPath(model), 1));
  }

  private Optional<Location> findLocation(InputLocationTracker element) {
    InputLocation location = element.getLocation("");
    if (location == null
        || location.getSource() == null
        || location.getSource().getLocation() == null) {
      return Optional.empty();
    }
    return findRelativePath(Path.of(location.getSource().getLocation()))
        .map(path -> new Location(path, location.getLineNumber()));
  }
}
