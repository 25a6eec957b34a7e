package dev.cortado.tooling.jshell;

import static org.junit.jupiter.api.Assertions.assertEquals;

import dev.cortado.tooling.javac.SourceDiagnostic.Argument;
import java.util.List;
import org.junit.jupiter.api.Test;

class MessageParserTest {
  @Test
  void separatesArgumentsThatContainTheSeparator() {
    Argument message =
        new MessageParser("").parseMessage("compiler.err.expected3", "',', ')', or '[' expected");

    assertEquals(
        List.of(new Argument("','"), new Argument("')'"), new Argument("'['")),
        message.arguments());
  }

  @Test
  void separatesFragmentsOnConsecutiveLines() {
    String text =
        """
        incompatible types: inference variable E has incompatible bounds
            equality constraints: String
            lower bounds: Integer\
        """;

    Argument message = new MessageParser("").parseMessage("compiler.err.prob.found.req", text);

    assertEquals(
        List.of("E", "equality constraints: String", "lower bounds: Integer"),
        message.arguments().get(0).arguments().stream().map(Argument::text).toList());
  }

  @Test
  void givesNoCodeToIdentifierThatEqualsFragment() {
    Argument message =
        new MessageParser("{ int method; method++; }")
            .parseMessage(
                "compiler.err.var.might.not.have.been.initialized",
                "variable method might not have been initialized");

    assertEquals(List.of(new Argument("method")), message.arguments());
  }

  @Test
  void givesNoCodeToTextThatDoesNotMatchItsTemplate() {
    Argument message = new MessageParser("").parseMessage("compiler.err.expected2", "other text");

    assertEquals(new Argument("other text"), message);
  }
}
