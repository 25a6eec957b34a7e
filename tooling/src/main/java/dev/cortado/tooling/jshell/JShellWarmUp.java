package dev.cortado.tooling.jshell;

import dev.cortado.tooling.rpc.RequestContext;
import java.util.List;
import java.util.concurrent.CompletableFuture;
import java.util.concurrent.Executor;
import java.util.concurrent.TimeUnit;

/** Loads and JIT-compiles the parts of javac that snippets use, before the user's first one. */
public final class JShellWarmUp {
  /** Blocks, because they leave no declaration in the session. */
  private static final List<String> BLOCKS =
      List.of(
          "{ double mean = (4 + 9L) / 2.0; Object label = \"Mean: \" + Math.round(mean); }",
          "{ var words = new ArrayList<String>(); for (char c : new char[1]) words.add(\"\" + c);"
              + " }",
          "{ int[] cells = {3, 1}; for (int i = 0; i < 2; i++) if (cells[i] > 1) cells[i]--; }",
          "{ Set.of(\"x\").stream().map(String::length).filter(n -> n > 0).toList(); }",
          "{ record Size(int width) {} new HashMap<String, Size>().put(\"s\", new Size(1)); }",
          "{ try { Integer.parseInt(\"8\".trim()); } catch (RuntimeException e) { throw e; } }");

  private static final long IDLE_DELAY_MILLIS = 100;

  private JShellWarmUp() {}

  /** Uses a session of its own as a user would, so that a CDS archive can list its classes. */
  public static void loadClasses() {
    Session session = new Session();
    BLOCKS.forEach(session::evaluateWarmUpBlock);
    String input =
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
    for (String snippet : session.getAnalyzer().splitInput(input).snippets()) {
      session.evaluateSnippet(snippet, new RequestContext(progress -> {}));
    }
    session.getAnalyzer().findCompletions("Math.");
  }

  /** Queues one block at a time on {@code executor}, so that a request waits for at most one. */
  static void scheduleBlocks(CompletableFuture<Session> session, Executor executor) {
    Executor delayedExecutor =
        CompletableFuture.delayedExecutor(IDLE_DELAY_MILLIS, TimeUnit.MILLISECONDS, executor);
    CompletableFuture<?> previousStep = session;
    for (String block : BLOCKS) {
      previousStep =
          previousStep.thenRunAsync(
              () -> session.join().evaluateWarmUpBlock(block), delayedExecutor);
    }
  }
}
