package dev.cortado.tooling.jshell;

import java.util.List;

/** Loads and JIT-compiles the parts of javac that snippets use. */
final class JShellWarmUp {
  private static final List<String> EXPRESSIONS =
      List.of(
          "(4 + 9L) / 2.0 > 1 ? 'y' : 'n'",
          "new StringBuilder().append(new int[] {3}[0]).length()",
          "Optional.of(\"x\").map(text -> text.trim())");

  /** Each step runs at least two javac tasks, and HotSpot compiles a method at its 256th call. */
  private static final int STEP_COUNT = 128;

  private JShellWarmUp() {}

  /** Returns whether another step follows. */
  static boolean runStep(Session session, int index) {
    if (index == 0) {
      session.evaluateWarmUpBlock();
    } else {
      // Asking for a type leaves the session as it is.
      String expression = EXPRESSIONS.get(index % EXPRESSIONS.size());
      session.getAnalyzer().analysis().analyzeType(expression, expression.length());
    }
    return index + 1 < STEP_COUNT;
  }
}
