package dev.cortado.tooling.jshell;

import static org.junit.jupiter.api.Assertions.assertEquals;

import dev.cortado.tooling.jshell.InputAnalyzer.Completions;
import dev.cortado.tooling.rpc.RequestContext;
import java.util.List;
import org.junit.jupiter.api.Test;

class SessionTest {
  private final Session session = new Session();

  @Test
  void warmUpBlockTakesNoVariableNumber() {
    session.evaluateWarmUpBlock("{ int count = 1; }");

    assertEquals("$1 ==> 5", evaluateSnippet("2 + 3"));
  }

  @Test
  void skipsWarmUpBlockAfterFirstSnippet() {
    evaluateSnippet("int count = 0");

    session.evaluateWarmUpBlock("{ count++; }");

    assertEquals("count ==> 0", evaluateSnippet("count"));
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

  private String evaluateSnippet(String source) {
    return session.evaluateSnippet(source, new RequestContext(progress -> {})).result();
  }
}
