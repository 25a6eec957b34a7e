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

  /** Counts only the names that start with the same letter as {@code prefix}. */
  NameUsage(TokenCursor caret, String prefix) {
    int initialLength = Math.min(prefix.length(), 1);
    for (int index = 0; index < caret.tokens().size(); index++) {
      Token token = caret.tokens().get(index);
      if (token.isWord() && token.text().regionMatches(true, 0, prefix, 0, initialLength)) {
        int sameContextCount = hasSameContext(caret.moveTo(index), caret) ? 1 : 0;
        Usage usage = new Usage(1, sameContextCount, Math.abs(index - caret.index()));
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
