package dev.cortado.tooling.jshell;

import dev.cortado.tooling.javac.SourceDiagnostic.Argument;
import java.util.List;

/** Feedback that the app words in the user's language. */
sealed interface Notice {
  record Failure(String code) implements Notice {}

  /**
   * @param kind the kind of the declaration that {@code name} identifies, such as {@code method}
   * @param missingNames the undeclared symbols that the declaration refers to
   */
  record Declaration(String code, String kind, String name, List<String> missingNames)
      implements Notice {}

  record CompilerError(String code, Argument message) implements Notice {
    CompilerError(Argument message) {
      this("compilerError", message);
    }
  }

  record UncaughtException(String code, String stackTrace) implements Notice {
    UncaughtException(String stackTrace) {
      this("exception", stackTrace);
    }
  }
}
