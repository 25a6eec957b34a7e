package dev.cortado.tooling.search;

import java.util.List;

/**
 * The result of {@code search/find}.
 *
 * @param isTruncated whether more than {@link #MAX_MATCH_COUNT} matches exist
 * @param oversizedPaths the files that were too large to search
 */
record FindResult(List<Match> matches, boolean isTruncated, List<String> oversizedPaths) {
  static final int MAX_MATCH_COUNT = 1000;

  /**
   * @param line 1-based, as is {@code col}
   * @param typeKind null outside the Classes scope
   */
  record Match(String path, int line, int col, Preview preview, TypeKind typeKind) {}

  /** A line or a name, with the offsets of the match in it. */
  record Preview(String text, int matchStart, int matchEnd) {}

  static FindResult capMatches(List<Match> matches, List<String> oversizedPaths) {
    return new FindResult(
        matches.stream().limit(MAX_MATCH_COUNT).toList(),
        matches.size() > MAX_MATCH_COUNT,
        oversizedPaths);
  }
}
