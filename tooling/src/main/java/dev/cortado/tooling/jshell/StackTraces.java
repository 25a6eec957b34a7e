package dev.cortado.tooling.jshell;

import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import jdk.jshell.EvalException;

/** Formats a snippet's exception without the frames of JShell's generated wrappers. */
final class StackTraces {
  private static final int MAX_FRAME_COUNT = 8;

  private StackTraces() {}

  static String formatException(EvalException exception) {
    List<String> lines = new ArrayList<>();
    Throwable current = exception;
    while (current instanceof EvalException failure) {
      String prefix = failure == exception ? "" : "Caused by: ";
      String suffix = failure.getMessage() == null ? "" : ": " + failure.getMessage();
      lines.add(prefix + failure.getExceptionClassName() + suffix);
      lines.addAll(formatFrames(failure.getStackTrace()));
      current = failure.getCause();
    }
    return String.join("\n", lines);
  }

  private static List<String> formatFrames(StackTraceElement[] frames) {
    return Arrays.stream(frames)
        .filter(frame -> !frame.getMethodName().isEmpty())
        .distinct()
        .limit(MAX_FRAME_COUNT)
        .map(frame -> "  at " + formatMethodName(frame))
        .toList();
  }

  /** A method that a snippet declared at the top level has an empty class name. */
  private static String formatMethodName(StackTraceElement frame) {
    String simpleName = frame.getClassName().substring(frame.getClassName().lastIndexOf('.') + 1);
    return simpleName.isEmpty() ? frame.getMethodName() : simpleName + "." + frame.getMethodName();
  }
}
