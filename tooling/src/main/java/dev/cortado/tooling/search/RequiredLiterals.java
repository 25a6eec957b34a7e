package dev.cortado.tooling.search;

import java.util.ArrayList;
import java.util.List;
import java.util.function.Predicate;
import java.util.regex.Matcher;
import java.util.regex.Pattern;

/** A text can match a query only if it contains all the literals of one of {@code alternatives}. */
record RequiredLiterals(List<List<String>> alternatives) {
  private static final RequiredLiterals UNKNOWN = new RequiredLiterals(List.of(List.of()));

  /** The subset of regex syntax that is analyzed. Analysis stops at anything else. */
  private static final Pattern TOKEN =
      Pattern.compile(
          """
          \\G (?:
            (?<separator> \\| )
            | (?:
                (?<literal> [^\\\\\\[\\](){}.*+?^$|] | \\\\\\p{Punct} )
                | [.^$] | \\\\[bBdDsSwWnt]                            # anchor or predefined class
                | \\[ \\^?+ (?: [^\\[\\]\\\\] | \\\\[^c] )+ \\]       # class with none nested
                | \\( (?: \\?: | (?!\\?) ) (?: [^()\\[\\\\] | \\\\[^c] )* \\)  # group with none nested
              )
              (?<quantifier> (?: [?*+] | \\{[\\d,]+\\} ) [?+]? )?
          )
          """,
          Pattern.COMMENTS);

  static RequiredLiterals fromText(String text) {
    return new RequiredLiterals(List.of(List.of(text)));
  }

  static RequiredLiterals fromRegex(String regex) {
    List<List<String>> alternatives = new ArrayList<>();
    List<String> literals = new ArrayList<>();
    StringBuilder run = new StringBuilder();
    int endOffset = 0;
    for (Matcher token = TOKEN.matcher(regex); token.find(); endOffset = token.end()) {
      String literal = token.group("literal");
      if (literal != null && token.group("quantifier") == null) {
        run.append(literal.startsWith("\\") ? literal.substring(1) : literal);
        continue;
      }
      literals.add(run.toString());
      run.setLength(0);
      if (token.group("separator") != null) {
        alternatives.add(literals);
        literals = new ArrayList<>();
      }
    }
    literals.add(run.toString());
    alternatives.add(literals);
    boolean isReliable = regex.indexOf('|', endOffset) < 0 && !regex.contains("\\Q");
    return isReliable ? new RequiredLiterals(alternatives) : UNKNOWN;
  }

  boolean isSatisfiedBy(Predicate<String> containsLiteral) {
    return alternatives.stream().anyMatch(literals -> literals.stream().allMatch(containsLiteral));
  }
}
