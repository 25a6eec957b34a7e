package dev.cortado.tooling.completion;

import dev.cortado.tooling.javac.Token;
import dev.cortado.tooling.syntax.TokenCursor;
import java.util.HashMap;
import java.util.Map;

/** Scores names by how the rest of the file uses them, since code repeats itself locally. */
final class NameUsage {
  private record Usage(int count, int sameContextCount, int tokenDistance) {
    Usage add(Usage other) {
      return new Usage(
          count + other.count,
          sameContextCount + other.sameContextCount,
          Math.min(tokenDistance, other.tokenDistance));
    }
  }

  private static final double MAX_SCORE_PER_SIGNAL = 25;
  private static final double HALF_SCORE_COUNT = 3;
  private static final double HALF_SCORE_TOKEN_DISTANCE = 60;

  private final Map<String, Usage> usagesByName = new HashMap<>();

  NameUsage(TokenCursor caret, NameMatcher matcher) {
    for (TokenCursor cursor = caret.moveBy(-caret.index());
        !cursor.isAtEnd();
        cursor = cursor.moveBy(1)) {
      Token token = cursor.getToken();
      if (token.isWord() && matcher.test(token.text())) {
        int distance = Math.abs(cursor.index() - caret.index());
        Usage usage = new Usage(1, hasSameContext(cursor, caret) ? 1 : 0, distance);
        usagesByName.merge(token.text(), usage, Usage::add);
      }
    }
  }

  double getScore(String name) {
    Usage usage = usagesByName.get(name);
    if (usage == null) {
      return 0;
    }
    double frequency = usage.count / (usage.count + HALF_SCORE_COUNT);
    double context = usage.sameContextCount / (usage.sameContextCount + HALF_SCORE_COUNT);
    double proximity = 1 / (1 + usage.tokenDistance / HALF_SCORE_TOKEN_DISTANCE);
    return MAX_SCORE_PER_SIGNAL * (frequency + context + proximity);
  }

  /** The context is the preceding token or, after a dot, the end of the receiver. */
  private static boolean hasSameContext(TokenCursor left, TokenCursor right) {
    int distance = left.moveBy(-1).isAt(".") && right.moveBy(-1).isAt(".") ? -2 : -1;
    return left.moveBy(distance).isAt(right.moveBy(distance).getToken().text());
  }
}
