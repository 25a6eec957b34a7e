package dev.cortado.tooling.javac;

import dev.cortado.tooling.lsp.Position;
import dev.cortado.tooling.lsp.Range;
import java.util.List;

/** An error or a warning, in the shape of LSP's {@code Diagnostic}. */
public record SourceDiagnostic(Range range, int severity, String code, String message, Data data) {
  /** {@code requiredLanguageLevel} is null unless raising the level to it removes the error. */
  public record Data(List<Argument> arguments, Integer requiredLanguageLevel) {}

  /** {@code code} and {@code arguments} are null unless {@code text} is itself translatable. */
  public record Argument(String text, String code, List<Argument> arguments) {
    public Argument(String text) {
      this(text, null, null);
    }
  }

  public static final Range FILE_START = new Range(new Position(0, 0), new Position(0, 1));

  static final int ERROR = 1;
  static final int WARNING = 2;

  public static SourceDiagnostic createError(
      Range range, String code, String message, Argument... arguments) {
    return new SourceDiagnostic(range, ERROR, code, message, new Data(List.of(arguments), null));
  }

  public static SourceDiagnostic createWarning(
      Range range, String code, String message, Argument... arguments) {
    return new SourceDiagnostic(range, WARNING, code, message, new Data(List.of(arguments), null));
  }

  public boolean isError() {
    return severity == ERROR;
  }

  public SourceDiagnostic withRequiredLanguageLevel(int level) {
    return new SourceDiagnostic(range, severity, code, message, new Data(data.arguments, level));
  }
}
