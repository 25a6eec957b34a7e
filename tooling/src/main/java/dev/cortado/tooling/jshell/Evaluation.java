package dev.cortado.tooling.jshell;

import java.util.List;

/**
 * The outcome of one snippet.
 *
 * @param result values such as {@code $1 ==> 5}, one on each line
 */
record Evaluation(String result, boolean isError, List<Notice> notices) {}
