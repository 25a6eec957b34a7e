package dev.cortado.tooling.jshell;

import static org.junit.jupiter.api.Assertions.assertEquals;

import dev.cortado.tooling.jshell.InputAnalyzer.Completions;
import dev.cortado.tooling.rpc.RequestContext;
import java.util.List;
import org.junit.jupiter.api.Test;

class SessionTest {
  private final Session session = new Session();

  @Test
  void startUpBlockTakesNoVariableNumber() {
    assertEquals("$1 ==> 5", evaluateSnippet("2 + 3").result());
  }

  @Test
  void warmUpStepKeepsTheNumberingOfAUsedSession() {
    evaluateSnippet("1");

    JShellWarmUp.runStep(session, 0);

    assertEquals("$2 ==> 5", evaluateSnippet("2 + 3").result());
  }

  @Test
  void startUpBlockSucceedsAndDeclaresNothing() {
    assertEquals(
        new Evaluation("", false, List.of()), evaluateSnippet(JShellWarmUp.START_UP_BLOCK));
  }

  @Test
  void completesPackageName() {
    assertEquals(new Completions(12, List.of("util.")), findCompletions("import java.ut"));
  }

  @Test
  void completesClassOfPackageThatIsNotImported() {
    assertEquals(new Completions(10, List.of("Duration")), findCompletions("java.time.Dur"));
  }

  private Completions findCompletions(String source) {
    return session.getAnalyzer().findCompletions(source);
  }

  private Evaluation evaluateSnippet(String source) {
    return session.evaluateSnippet(source, new RequestContext(progress -> {}));
  }
}
