package dev.cortado.tooling.jshell;

import java.util.List;

/** Loads and JIT-compiles the parts of javac that snippets use. */
final class JShellWarmUp {
  /**
   * Ends a session's start-up, and loads the parts of javac and of the JDK that imports do not. A
   * block, because it leaves no declaration in the session.
   */
  static final String START_UP_BLOCK =
      """
      {
        double mean = (4 + 9L) / 2.0;
        Object label = "Mean: " + Math.round(mean);
        var words = new ArrayList<String>();
        for (char c : new char[1]) words.add("" + c);
        int[] cells = {3, 1};
        for (int i = 0; i < 2; i++) if (cells[i] > 1) cells[i]--;
        Set.of("x").stream().map(String::length).filter(n -> n > 0).toList();
        record Size(int width) {}
        new HashMap<String, Size>().put("s", new Size(1));
        try { Integer.parseInt("8".trim()); } catch (RuntimeException e) { throw e; }
      }
      """;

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
    // Asking for a type leaves the session as it is.
    String expression = EXPRESSIONS.get(index % EXPRESSIONS.size());
    session.getAnalyzer().analysis().analyzeType(expression, expression.length());
    return index + 1 < STEP_COUNT;
  }
}
