package dev.cortado.tooling.search;

import dev.cortado.tooling.search.FindResult.Match;
import dev.cortado.tooling.search.FindResult.Preview;
import dev.cortado.tooling.search.QueryPattern.MatchRange;
import dev.cortado.tooling.workspace.Workspace;
import java.util.ArrayList;
import java.util.List;
import java.util.Optional;

/** The Text scope: finds a pattern in the contents of files. */
final class TextSearch {
  /** Short enough that a phone shows the match without scrolling. */
  private static final int MAX_LEADING_CONTEXT_LENGTH = 24;

  private static final int MAX_PREVIEW_LENGTH = 160;

  private final ContentCache<TrigramFilter> filters;

  TextSearch(Workspace workspace) {
    filters = new ContentCache<>(workspace);
  }

  /** Returns matches in the order of {@code files}, stopping at the first one past the cap. */
  List<Match> findMatches(List<SearchableFile> files, QueryPattern pattern) {
    String literal = pattern.getRequiredLiteral();
    List<Match> matches = new ArrayList<>();
    for (SearchableFile file : files) {
      int remainingCount = FindResult.MAX_MATCH_COUNT + 1 - matches.size();
      if (remainingCount == 0) {
        break;
      }
      Optional<TrigramFilter> cachedFilter = filters.findValue(file);
      if (cachedFilter.isPresent() && !cachedFilter.get().mightContain(literal)) {
        continue;
      }
      String text = file.readText();
      TrigramFilter filter = cachedFilter.orElseGet(() -> new TrigramFilter(text));
      filters.putValue(file, filter);
      if (filter.mightContain(literal)) {
        addMatches(file.getPath(), text, pattern.findRanges(text, remainingCount), matches);
      }
    }
    return matches;
  }

  private static void addMatches(
      String path, String text, List<MatchRange> ranges, List<Match> matches) {
    int lineNumber = 1;
    int lineStart = 0;
    int lineEnd = findLineEnd(text, lineStart);
    for (MatchRange range : ranges) {
      while (lineEnd < range.start()) {
        lineNumber++;
        lineStart = lineEnd + 1;
        lineEnd = findLineEnd(text, lineStart);
      }
      Preview preview = createPreview(text, lineStart, lineEnd, range);
      matches.add(new Match(path, lineNumber, range.start() - lineStart + 1, preview, null));
    }
  }

  private static int findLineEnd(String text, int lineStart) {
    int offset = text.indexOf('\n', lineStart);
    return offset < 0 ? text.length() : offset;
  }

  private static Preview createPreview(String text, int lineStart, int lineEnd, MatchRange range) {
    int start = Math.max(lineStart, range.start() - MAX_LEADING_CONTEXT_LENGTH);
    int end = alignToCodePoint(text, Math.min(lineEnd, start + MAX_PREVIEW_LENGTH));
    String ellipsis = isBlank(text, lineStart, start) ? "" : "…";
    String context =
        ellipsis + text.substring(alignToCodePoint(text, start), range.start()).stripLeading();
    int matchLength = Math.min(range.end(), end) - range.start();
    return new Preview(
        context + text.substring(range.start(), end),
        context.length(),
        context.length() + matchLength);
  }

  private static boolean isBlank(String text, int start, int end) {
    int offset = start;
    while (offset < end && Character.isWhitespace(text.charAt(offset))) {
      offset++;
    }
    return offset == end;
  }

  private static int alignToCodePoint(String text, int offset) {
    boolean splitsPair =
        offset > 0 && offset < text.length() && Character.isLowSurrogate(text.charAt(offset));
    return splitsPair ? offset - 1 : offset;
  }
}
