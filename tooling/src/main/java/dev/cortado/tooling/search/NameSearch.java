package dev.cortado.tooling.search;

import dev.cortado.tooling.lsp.Position;
import dev.cortado.tooling.search.FindResult.Match;
import dev.cortado.tooling.search.FindResult.Preview;
import java.util.ArrayList;
import java.util.Comparator;
import java.util.List;
import java.util.Map;
import java.util.Optional;

/** The Classes and Files scopes: finds a pattern in names. */
final class NameSearch {
  /** Puts an exact name first, then the names that start with the query. */
  private static final Comparator<Match> RELEVANCE_ORDER =
      Comparator.comparing((Match match) -> match.preview().matchStart() > 0)
          .thenComparingInt(match -> match.preview().text().length())
          .thenComparing(Match::path);

  private NameSearch() {}

  static List<Match> findTypes(
      Map<String, List<TypeDeclaration>> declarationsByPath, QueryPattern pattern) {
    List<Match> matches = new ArrayList<>();
    declarationsByPath.forEach(
        (path, declarations) -> {
          for (TypeDeclaration declaration : declarations) {
            Position position = declaration.namePosition();
            int line = position.line() + 1;
            int col = position.character() + 1;
            matchName(declaration.name(), pattern)
                .map(preview -> new Match(path, line, col, preview, declaration.kind()))
                .ifPresent(matches::add);
          }
        });
    matches.sort(RELEVANCE_ORDER);
    return matches;
  }

  /** Matches each file's name, or its whole path if {@code includesDirectories}. */
  static List<Match> findFiles(
      List<SearchableFile> files, QueryPattern pattern, boolean includesDirectories) {
    List<Match> matches = new ArrayList<>();
    for (SearchableFile file : files) {
      matchName(includesDirectories ? file.getPath() : file.getName(), pattern)
          .map(preview -> new Match(file.getPath(), 1, 1, preview, null))
          .ifPresent(matches::add);
    }
    matches.sort(RELEVANCE_ORDER);
    return matches;
  }

  private static Optional<Preview> matchName(String name, QueryPattern pattern) {
    return pattern.findRanges(name, 1).stream()
        .findFirst()
        .map(range -> new Preview(name, range.start(), range.end()));
  }
}
