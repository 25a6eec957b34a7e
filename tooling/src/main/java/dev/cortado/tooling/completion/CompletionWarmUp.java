package dev.cortado.tooling.completion;

import dev.cortado.tooling.lsp.Position;
import dev.cortado.tooling.rpc.IdleSteps;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.workspace.Workspace;
import java.nio.file.Path;
import java.util.List;

/**
 * Loads and JIT-compiles the completion code before the user types. Most of it runs once for each
 * request, so it would otherwise stay interpreted for the first few hundred.
 */
final class CompletionWarmUp {
  private static final String SOURCE_TEMPLATE =
      """
      import java.util.ArrayList;
      class $WarmUp {
        static void printNames(ArrayList<String> names, int count) {
      %s
        }
      }
      """;
  private static final int STATEMENT_LINE = 3;
  private static final List<String> STATEMENTS =
      List.of("System.out.pr", "boolean isFound = names.", "int total = co");

  /** HotSpot compiles a method at its 256th call. */
  private static final int REQUEST_COUNT = 260;

  private final Workspace workspace;
  private final CompletionProvider provider;
  private final IdleSteps steps;
  private boolean isScheduled;
  private volatile boolean isCanceled;

  CompletionWarmUp(RpcServer rpc, Workspace workspace, CompletionProvider provider) {
    this.workspace = workspace;
    this.provider = provider;
    steps = new IdleSteps(rpc, provider.compiler().getInteractiveExecutor(), this::runRequest);
    workspace.onModelChange(model -> scheduleRequests());
    workspace.onClose(this::cancelRequests);
  }

  void cancelRequests() {
    isCanceled = true;
  }

  private void scheduleRequests() {
    if (!isScheduled) {
      isScheduled = true;
      provider.compiler().runAfterStartUp(steps::startSteps);
    }
  }

  /** Returns whether another request follows. */
  private boolean runRequest(int index) {
    Path path = workspace.resolvePath("$WarmUp.java");
    // With annotation processors, each request needs a new javac context and runs them all.
    boolean mayRunProcessors = !provider.compiler().getSourceSet(path).getProcessorPath().isEmpty();
    if (isCanceled || mayRunProcessors) {
      return false;
    }
    String statement = STATEMENTS.get(index % STATEMENTS.size());
    provider.listCompletions(
        path,
        SOURCE_TEMPLATE.formatted(statement),
        new Position(STATEMENT_LINE, statement.length()));
    return index + 1 < REQUEST_COUNT;
  }
}
