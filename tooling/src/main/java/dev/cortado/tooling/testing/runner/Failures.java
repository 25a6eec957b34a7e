package dev.cortado.tooling.testing.runner;

import java.io.PrintStream;
import java.io.PrintWriter;
import java.io.StringWriter;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.regex.Matcher;
import java.util.regex.Pattern;

/** Extracts what the result tree shows of a failed test. */
final class Failures {
  private static final int MAX_TEXT_LENGTH = 4000;

  /** The assertion messages of JUnit 4 and Jupiter, of AssertJ, and of Hamcrest. */
  private static final List<Pattern> COMPARISON_PATTERNS =
      List.of(
          Pattern.compile("expected: ?<(.*)> but was: ?<(.*)>\\s*$", Pattern.DOTALL),
          Pattern.compile("\nexpected: (.*)\n but was: (.*?)\\s*$", Pattern.DOTALL),
          Pattern.compile("\nExpected: (.*)\n +but: (?:was )?(.*?)\\s*$", Pattern.DOTALL));

  private static final Pattern FRAMEWORK_FRAME_PATTERN =
      Pattern.compile(
          "org\\.junit\\.|junit\\.framework\\.|org\\.hamcrest\\.|java\\.base/|dev\\.cortado\\.");

  private Failures() {}

  static Map<String, Object> describeFailure(Throwable failure, TestSelector selector) {
    Map<String, Object> fields = new HashMap<>();
    boolean isAssertion = failure instanceof AssertionError && failure.getMessage() != null;
    String message = isAssertion ? failure.getMessage() : failure.toString();
    fields.put("message", truncateText(message.strip()));
    // assertAll joins the messages of several comparisons, and suppresses their errors.
    if (isAssertion && failure.getSuppressed().length == 0) {
      addComparison(message, fields);
    }
    StackTraceElement frame = findFailingFrame(failure, selector);
    if (frame != null) {
      fields.put("frameClassName", frame.getClassName());
      fields.put("frameFileName", frame.getFileName());
      fields.put("frameLine", frame.getLineNumber());
    }
    return fields;
  }

  static void printTrimmedStackTrace(Throwable failure, PrintStream console) {
    StringWriter stackTrace = new StringWriter();
    failure.printStackTrace(new PrintWriter(stackTrace));
    stackTrace
        .toString()
        .lines()
        .filter(line -> !line.strip().startsWith("at ") || !isFrameworkFrame(line))
        .forEach(console::println);
  }

  private static void addComparison(String message, Map<String, Object> fields) {
    for (Pattern pattern : COMPARISON_PATTERNS) {
      Matcher matcher = pattern.matcher(message);
      if (matcher.find()) {
        String ownMessage = message.substring(0, matcher.start()).replaceFirst("==> $", "");
        fields.put("message", truncateText(ownMessage.strip()));
        fields.put("expected", truncateText(matcher.group(1)));
        fields.put("actual", truncateText(matcher.group(2)));
        return;
      }
    }
  }

  /** Returns the top frame in the test's class, or else the top frame outside the frameworks. */
  private static StackTraceElement findFailingFrame(Throwable failure, TestSelector selector) {
    StackTraceElement firstProjectFrame = null;
    for (StackTraceElement frame : failure.getStackTrace()) {
      if (frame.getLineNumber() < 1 || isFrameworkFrame(frame.toString())) {
        continue;
      }
      if (selector != null && frame.getClassName().equals(selector.className())) {
        return frame;
      }
      if (firstProjectFrame == null) {
        firstProjectFrame = frame;
      }
    }
    return firstProjectFrame;
  }

  private static boolean isFrameworkFrame(String frameText) {
    return FRAMEWORK_FRAME_PATTERN.matcher(frameText).find();
  }

  private static String truncateText(String text) {
    return text.length() > MAX_TEXT_LENGTH ? text.substring(0, MAX_TEXT_LENGTH) + "…" : text;
  }
}
