package dev.cortado.tooling.javac;

import dev.cortado.tooling.lsp.Position;
import dev.cortado.tooling.lsp.Range;
import java.util.List;
import java.util.stream.Stream;

/** An error or a warning, in the shape of LSP's {@code Diagnostic}. */
public record SourceDiagnostic(Range range, int severity, String code, String message, Data data) {
  /** {@code requiredLanguageLevel} is null unless raising the level to it removes the error. */
  public record Data(List<Argument> arguments, Integer requiredLanguageLevel) {}

  /** {@code code} and {@code arguments} are null unless {@code text} is itself translatable. */
  public record Argument(String text, String code, List<Argument> arguments) {}

  public static final Range FILE_START = new Range(new Position(0, 0), new Position(0, 1));

  static final int ERROR = 1;
  static final int WARNING = 2;

  public static SourceDiagnostic createError(
      Range range, String code, String message, String... arguments) {
    return new SourceDiagnostic(range, ERROR, code, message, createData(arguments));
  }

  public static SourceDiagnostic createWarning(
      Range range, String code, String message, String... arguments) {
    return new SourceDiagnostic(range, WARNING, code, message, createData(arguments));
  }

  public boolean isError() {
    return severity == ERROR;
  }

  public SourceDiagnostic withRequiredLanguageLevel(int level) {
    return new SourceDiagnostic(range, severity, code, message, new Data(data.arguments, level));
  }

  private static Data createData(String[] arguments) {
    return new Data(
        Stream.of(arguments).map(text -> new Argument(text, null, null)).toList(), null);
  }
}
