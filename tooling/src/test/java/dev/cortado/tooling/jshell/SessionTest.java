package dev.cortado.tooling.jshell;

import static org.junit.jupiter.api.Assertions.assertEquals;

import dev.cortado.tooling.rpc.RequestContext;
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

  private String evaluateSnippet(String source) {
    return session.evaluateSnippet(source, new RequestContext(progress -> {})).result();
  }
}
