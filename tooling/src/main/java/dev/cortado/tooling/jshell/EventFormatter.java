package dev.cortado.tooling.jshell;

import dev.cortado.tooling.jshell.SnippetOutput.OutputLimitError;
import dev.cortado.tooling.jshell.UnavailableInput.InputUnavailableError;
import java.util.ArrayList;
import java.util.List;
import java.util.Locale;
import java.util.Map;
import jdk.jshell.DeclarationSnippet;
import jdk.jshell.Diag;
import jdk.jshell.EvalException;
import jdk.jshell.ExpressionSnippet;
import jdk.jshell.JShell;
import jdk.jshell.MethodSnippet;
import jdk.jshell.Snippet;
import jdk.jshell.Snippet.Status;
import jdk.jshell.SnippetEvent;
import jdk.jshell.UnresolvedReferenceException;
import jdk.jshell.VarSnippet;

/** Converts the events of one snippet to the feedback of the {@code jshell} tool's normal mode. */
final class EventFormatter {
  private static final int MAX_VALUE_LENGTH = 1000;
  private static final int VALUE_TAIL_LENGTH = MAX_VALUE_LENGTH / 3;
  private static final String ELLIPSIS = " ... ";
  private static final Map<String, String> NOTICE_CODES_BY_ERROR_CLASS =
      Map.of(
          InputUnavailableError.class.getName(), "inputUnavailable",
          OutputLimitError.class.getName(), "outputLimit");

  private final JShell shell;
  private final List<String> resultLines = new ArrayList<>();
  private final List<Notice> notices = new ArrayList<>();
  private boolean isError;

  EventFormatter(JShell shell) {
    this.shell = shell;
  }

  Evaluation formatEvents(List<SnippetEvent> events) {
    for (SnippetEvent event : events) {
      if (event.causeSnippet() == null) {
        addDirectEvent(event);
      } else if (event.snippet() instanceof VarSnippet variable
          && event.isSignatureChange()
          && event.status() == Status.VALID) {
        addDeclarationNotice("reset", variable);
      }
    }
    return new Evaluation(String.join("\n", resultLines), isError, notices);
  }

  private void addDirectEvent(SnippetEvent event) {
    Snippet snippet = event.snippet();
    isError |= event.status() == Status.REJECTED || event.exception() != null;
    if (event.status() == Status.REJECTED) {
      shell.diagnostics(snippet).filter(Diag::isError).forEach(error -> addError(snippet, error));
    } else if (event.exception() instanceof UnresolvedReferenceException exception) {
      addDeclarationNotice("unusable", exception.getSnippet());
    } else if (event.exception() instanceof EvalException exception) {
      addException(exception);
    } else if (snippet instanceof VarSnippet variable && event.value() != null) {
      addValue(variable.name(), event.value());
    } else if (snippet instanceof ExpressionSnippet expression && event.value() != null) {
      addValue(expression.name(), event.value());
    } else if (snippet instanceof DeclarationSnippet declaration) {
      boolean isNew = event.previousStatus() == Status.NONEXISTENT;
      addDeclarationNotice(isNew ? "created" : "replaced", declaration);
    }
  }

  /** Omits the location of an unresolved symbol, which is usually a class that JShell generated. */
  private void addError(Snippet snippet, Diag error) {
    String code = error.getCode().replace("cant.resolve.location", "cant.resolve");
    String text =
        error
            .getMessage(Locale.ROOT)
            .replaceAll("\\bjava\\.lang\\.(?=[A-Z])", "")
            .replaceAll("\n *location:.*", "");
    notices.add(
        new Notice.CompilerError(new MessageParser(snippet.source()).parseMessage(code, text)));
  }

  private void addException(EvalException exception) {
    String noticeCode = NOTICE_CODES_BY_ERROR_CLASS.get(exception.getExceptionClassName());
    if (noticeCode == null) {
      notices.add(new Notice.UncaughtException(StackTraces.formatException(exception)));
    } else {
      notices.add(new Notice.Failure(noticeCode));
    }
  }

  private void addValue(String name, String value) {
    resultLines.add(name + " ==> " + truncateValue(value));
  }

  private void addDeclarationNotice(String code, DeclarationSnippet declaration) {
    String name =
        declaration instanceof MethodSnippet method
            ? method.name() + "(" + method.parameterTypes() + ")"
            : declaration.name();
    // JShell prefixes each name with an English word, as in "variable rate".
    List<String> missingNames =
        shell
            .unresolvedDependencies(declaration)
            .map(dependency -> dependency.substring(dependency.indexOf(' ') + 1))
            .toList();
    notices.add(new Notice.Declaration(code, getDeclarationKind(declaration), name, missingNames));
  }

  private static String getDeclarationKind(DeclarationSnippet declaration) {
    return switch (declaration.subKind()) {
      case METHOD_SUBKIND -> "method";
      case CLASS_SUBKIND -> "class";
      case INTERFACE_SUBKIND, ANNOTATION_TYPE_SUBKIND -> "interface";
      case ENUM_SUBKIND -> "enum";
      case RECORD_SUBKIND -> "record";
      default -> "variable";
    };
  }

  private static String truncateValue(String value) {
    if (value.length() <= MAX_VALUE_LENGTH) {
      return value;
    }
    return value.substring(0, MAX_VALUE_LENGTH - VALUE_TAIL_LENGTH - ELLIPSIS.length())
        + ELLIPSIS
        + value.substring(value.length() - VALUE_TAIL_LENGTH);
  }
}
