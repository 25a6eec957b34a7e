package dev.cortado.tooling.jshell;

import java.lang.module.ModuleDescriptor.Exports;
import java.util.List;
import java.util.regex.Pattern;

/** Completes the names of the packages that the JDK exports. */
final class PackageCompletions {
  private static final Pattern IMPORT_KEYWORDS = Pattern.compile("\\bimport\\s+(static\\s+)?$");
  private static final List<String> PACKAGE_PREFIXES =
      ModuleLayer.boot().modules().stream()
          .flatMap(module -> module.getDescriptor().exports().stream())
          .filter(exports -> !exports.isQualified())
          .map(Exports::source)
          .map(packageName -> packageName + ".")
          .sorted()
          .toList();

  private PackageCompletions() {}

  /** Returns segments such as {@code util.} for a {@code source} that ends in {@code java.ut}. */
  static List<String> findSegments(String source) {
    int nameOffset = findQualifiedNameOffset(source);
    String typedName = source.substring(nameOffset);
    int segmentOffset = typedName.lastIndexOf('.') + 1;
    if (segmentOffset == 0 && !IMPORT_KEYWORDS.matcher(source.substring(0, nameOffset)).find()) {
      return List.of();
    }
    return PACKAGE_PREFIXES.stream()
        .filter(prefix -> prefix.startsWith(typedName) && !prefix.equals(typedName))
        .map(prefix -> prefix.substring(segmentOffset, prefix.indexOf('.', segmentOffset) + 1))
        .distinct()
        .toList();
  }

  private static int findQualifiedNameOffset(String source) {
    int offset = source.length();
    while (offset > 0
        && (source.charAt(offset - 1) == '.'
            || Character.isJavaIdentifierPart(source.charAt(offset - 1)))) {
      offset--;
    }
    return offset;
  }
}
