package dev.cortado.tooling.search;

import dev.cortado.tooling.rpc.RequestContext;
import dev.cortado.tooling.rpc.ToolingException;
import java.util.ArrayList;
import java.util.List;
import java.util.regex.Matcher;
import java.util.regex.Pattern;
import java.util.regex.PatternSyntaxException;

/** The query of one request with its case, whole-word and regular-expression options applied. */
final class QueryPattern {
  record MatchRange(int start, int end) {}

  private static final String WORD_CHARACTER = "[\\p{L}\\p{N}_$]";

  private final FindParams params;
  private final RequestContext request;
  private final Pattern pattern;

  QueryPattern(FindParams params, RequestContext request) {
    this.params = params;
    this.request = request;
    try {
      pattern = compilePattern(params);
    } catch (PatternSyntaxException exception) {
      throw new ToolingException(
          "INVALID_PATTERN",
          "query " + params.query() + " is invalid: " + exception.getDescription());
    }
  }

  RequiredLiterals getRequiredLiterals() {
    return params.isRegex()
        ? RequiredLiterals.fromRegex(params.query())
        : RequiredLiterals.fromText(params.query());
  }

  /** Returns the first non-empty matches in {@code text}, at most {@code maxCount}. */
  List<MatchRange> findRanges(String text, int maxCount) {
    request.throwIfCancelled();
    Matcher matcher = pattern.matcher(params.isRegex() ? new TimeLimitedText(text, request) : text);
    List<MatchRange> ranges = new ArrayList<>();
    try {
      while (ranges.size() < maxCount && matcher.find()) {
        if (matcher.end() > matcher.start()) {
          ranges.add(new MatchRange(matcher.start(), matcher.end()));
        }
      }
    } catch (StackOverflowError error) {
      // java.util.regex recurses once for each repetition of a group with alternatives.
      throw new ToolingException(
          "PATTERN_TOO_COMPLEX", "query " + params.query() + " overflowed the stack");
    }
    return ranges;
  }

  private static Pattern compilePattern(FindParams params) {
    int caseFlags = params.isCaseSensitive() ? 0 : Pattern.CASE_INSENSITIVE | Pattern.UNICODE_CASE;
    String regex = params.isRegex() ? params.query() : Pattern.quote(params.query());
    // Compiled alone first, because the whole-word group would balance a query such as "a)(b".
    Pattern pattern = Pattern.compile(regex, Pattern.MULTILINE | caseFlags);
    if (!params.isWholeWord()) {
      return pattern;
    }
    return Pattern.compile(
        "(?<!" + WORD_CHARACTER + ")(?:" + regex + ")(?!" + WORD_CHARACTER + ")", pattern.flags());
  }
}
