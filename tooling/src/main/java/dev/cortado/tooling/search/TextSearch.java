package dev.cortado.tooling.search;

import dev.cortado.tooling.rpc.RequestContext;
import dev.cortado.tooling.search.FindResult.Match;
import dev.cortado.tooling.search.FindResult.Preview;
import dev.cortado.tooling.search.QueryPattern.MatchRange;
import dev.cortado.tooling.workspace.Workspace;
import java.util.ArrayList;
import java.util.List;
import java.util.function.Predicate;
import java.util.stream.Stream;

/** The Text scope: finds a pattern in the contents of files. */
final class TextSearch {
  /** Short enough that a phone shows the match without scrolling. */
  private static final int MAX_LEADING_CONTEXT_LENGTH = 24;

  private static final int MAX_PREVIEW_LENGTH = 160;
  private static final int BATCH_FILE_COUNT = 128;

  /** A larger batch is read one file at a time, which bounds the text held in memory. */
  private static final long MAX_PARALLEL_SIZE_BYTES = 16L * 1024 * 1024;

  private final ContentCache<NgramFilter> filters;

  TextSearch(Workspace workspace) {
    filters = new ContentCache<>(workspace);
  }

  /** Returns matches in the order of {@code files}, stopping at the batch that passes the cap. */
  List<Match> findMatches(
      List<SearchableFile> files, QueryPattern pattern, RequestContext request) {
    RequiredLiterals literals = pattern.getRequiredLiterals();
    Predicate<NgramFilter> mightMatch = filter -> literals.isSatisfiedBy(filter::mightContain);
    List<SearchableFile> candidates =
        files.stream()
            .filter(file -> filters.findValue(file).map(mightMatch::test).orElse(true))
            .toList();

    List<Match> matches = new ArrayList<>();
    int batchStart = 0;
    while (batchStart < candidates.size() && matches.size() <= FindResult.MAX_MATCH_COUNT) {
      request.throwIfCancelled();
      int batchEnd = Math.min(batchStart + BATCH_FILE_COUNT, candidates.size());
      streamBatch(candidates.subList(batchStart, batchEnd))
          .map(file -> searchFile(file, pattern, mightMatch))
          .toList()
          .forEach(matches::addAll);
      batchStart = batchEnd;
    }
    return matches;
  }

  private static Stream<SearchableFile> streamBatch(List<SearchableFile> batch) {
    long sizeBytes = batch.stream().mapToLong(file -> file.node().size()).sum();
    return sizeBytes <= MAX_PARALLEL_SIZE_BYTES ? batch.parallelStream() : batch.stream();
  }

  private List<Match> searchFile(
      SearchableFile file, QueryPattern pattern, Predicate<NgramFilter> mightMatch) {
    String text = file.readText();
    NgramFilter filter = filters.findValue(file).orElseGet(() -> new NgramFilter(text));
    filters.putValue(file, filter);
    if (!mightMatch.test(filter)) {
      return List.of();
    }
    List<MatchRange> ranges = pattern.findRanges(text, FindResult.MAX_MATCH_COUNT + 1);
    return locateMatches(file.getPath(), text, ranges);
  }

  private static List<Match> locateMatches(String path, String text, List<MatchRange> ranges) {
    List<Match> matches = new ArrayList<>();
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
    return matches;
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
