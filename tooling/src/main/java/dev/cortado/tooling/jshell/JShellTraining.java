package dev.cortado.tooling.jshell;

import dev.cortado.tooling.rpc.RequestContext;

/** Uses a session as a user would, so that a CDS archive can list its classes. */
public final class JShellTraining {
  private static final String SOURCE =
      """
      int size = 12;
      int twice(int n) { return 2 * n; }
      size -= twice(size);
      size;
      var labels = new String[size];
      Arrays.asList(labels);
      labels[0].isEmpty();
      missing
      """;

  private JShellTraining() {}

  public static void loadClasses() {
    Session session = new Session();
    session.evaluateWarmUpBlock();
    for (String snippet : session.getAnalyzer().splitInput(SOURCE).snippets()) {
      session.evaluateSnippet(snippet, new RequestContext(progress -> {}));
    }
    session.getAnalyzer().findCompletions("Math.");
  }
}
