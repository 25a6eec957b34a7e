package dev.cortado.tooling.jshell;

import java.util.ArrayList;
import java.util.Collections;
import java.util.List;
import java.util.Optional;
import java.util.regex.Matcher;
import java.util.regex.Pattern;

/** One of javac's templates, such as {@code {0} cannot be converted to {1}}, used in reverse. */
final class MessageTemplate {
  private static final Pattern PLACEHOLDER = Pattern.compile("\\{(\\d)}");

  private final String code;
  private final String literalText;
  private final List<Integer> argumentIndexes;
  private final Pattern pattern;

  MessageTemplate(String code, String template) {
    this.code = code;
    String[] literals = PLACEHOLDER.split(template.replace("''", "'"), -1);
    literalText = String.join("", literals).strip();
    argumentIndexes =
        PLACEHOLDER.matcher(template).results().map(it -> Integer.valueOf(it.group(1))).toList();
    pattern = buildPattern(literals);
  }

  String getCode() {
    return code;
  }

  /** Returns the length of the template without its placeholders. */
  int getLiteralLength() {
    return literalText.length();
  }

  /** Returns the arguments by index if {@code message} matches. An unused index has empty text. */
  Optional<List<String>> extractArguments(String message) {
    Matcher matcher = pattern.matcher(message);
    if (!matcher.matches()) {
      return Optional.empty();
    }
    int argumentCount = argumentIndexes.isEmpty() ? 0 : Collections.max(argumentIndexes) + 1;
    List<String> arguments = new ArrayList<>(Collections.nCopies(argumentCount, ""));
    for (int group = 1; group <= argumentIndexes.size(); group++) {
      arguments.set(argumentIndexes.get(group - 1), matcher.group(group));
    }
    return Optional.of(arguments);
  }

  private static Pattern buildPattern(String[] literals) {
    StringBuilder regex = new StringBuilder(quoteLiteral(literals[0]));
    for (int index = 1; index < literals.length; index++) {
      // Only an argument that ends the template can span lines.
      boolean endsTemplate = index == literals.length - 1 && literals[index].isEmpty();
      regex.append(endsTemplate ? "((?s).*)" : "(.*?)").append(quoteLiteral(literals[index]));
    }
    // javac appends lines, such as the overloads that it rejected, to some messages.
    return Pattern.compile(regex + "(?s:\n.*)?");
  }

  /** javac indents and aligns the lines of a message, so the number of spaces can differ. */
  private static String quoteLiteral(String literal) {
    return literal.replaceAll("\\p{Punct}", "\\\\$0").replaceAll(" +", " +").replace("\n", "\n *");
  }
}
