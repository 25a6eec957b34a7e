package dev.cortado.tooling.javac;

import com.sun.tools.javac.api.DiagnosticFormatter;
import com.sun.tools.javac.api.Formattable;
import com.sun.tools.javac.util.Context;
import com.sun.tools.javac.util.JCDiagnostic;
import com.sun.tools.javac.util.Log;
import dev.cortado.tooling.javac.SourceDiagnostic.Argument;
import dev.cortado.tooling.lsp.Range;
import java.util.Arrays;
import java.util.Comparator;
import java.util.List;
import java.util.Locale;
import javax.tools.Diagnostic;

/** Formats javac's diagnostics with the command line's formatter, which shortens type names. */
final class DiagnosticConverter {
  /** The command line's limit, applied to each file. */
  private static final int MAX_DIAGNOSTIC_COUNT = 100;

  private final DiagnosticFormatter<JCDiagnostic> formatter;
  private final JCDiagnostic.Factory factory;

  DiagnosticConverter(Context context) {
    formatter = Log.instance(context).getDiagnosticFormatter();
    factory = JCDiagnostic.Factory.instance(context);
  }

  /** Returns the errors before the warnings. */
  List<SourceDiagnostic> convertDiagnostics(ParsedFile file, List<JCDiagnostic> diagnostics) {
    if (diagnostics.isEmpty()) {
      return List.of();
    }
    DiagnosticRanges ranges = new DiagnosticRanges(file);
    return diagnostics.stream()
        .sorted(Comparator.comparing(JCDiagnostic::getKind))
        .limit(MAX_DIAGNOSTIC_COUNT)
        .map(diagnostic -> convertDiagnostic(diagnostic, ranges.getRange(diagnostic)))
        .toList();
  }

  private SourceDiagnostic convertDiagnostic(JCDiagnostic diagnostic, Range range) {
    boolean isError = diagnostic.getKind() == Diagnostic.Kind.ERROR;
    return new SourceDiagnostic(
        range,
        isError ? SourceDiagnostic.ERROR : SourceDiagnostic.WARNING,
        diagnostic.getCode(),
        formatMessage(diagnostic),
        new SourceDiagnostic.Data(convertArguments(diagnostic), null));
  }

  private List<Argument> convertArguments(JCDiagnostic diagnostic) {
    return Arrays.stream(diagnostic.getArgs()).map(this::convertArgument).toList();
  }

  private Argument convertArgument(Object value) {
    if (value instanceof JCDiagnostic fragment) {
      return new Argument(formatMessage(fragment), fragment.getCode(), convertArguments(fragment));
    }
    if (value == null) {
      return new Argument("");
    }
    String code = value instanceof Formattable ? value.toString() : null;
    return new Argument(formatMessage(wrapValue(value)), code, null);
  }

  /** The template of compiler.note.proc.messager is "{0}". */
  private JCDiagnostic wrapValue(Object value) {
    return factory.create(JCDiagnostic.DiagnosticType.NOTE, null, null, "proc.messager", value);
  }

  private String formatMessage(JCDiagnostic diagnostic) {
    // Only format() clears the type variables of earlier messages, which would turn E into E#2.
    formatter.format(wrapValue(""), Locale.ROOT);
    return formatter.formatMessage(diagnostic, Locale.ROOT);
  }
}
