package dev.cortado.tooling.jshell;

import java.util.List;

/**
 * The outcome of one snippet.
 *
 * @param result values such as {@code $1 ==> 5}, compiler errors or a stack trace
 * @param notices the feedback that the app words in the user's language
 */
record Evaluation(String result, boolean isError, List<Notice> notices) {
  /**
   * @param kind the kind of the declaration that {@code name} identifies, such as {@code method}
   * @param missingNames the undeclared symbols that the declaration refers to
   */
  record Notice(String code, String kind, String name, List<String> missingNames) {
    Notice(String code) {
      this(code, null, null, null);
    }
  }
}
