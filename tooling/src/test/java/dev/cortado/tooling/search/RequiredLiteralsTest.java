package dev.cortado.tooling.search;

import static org.assertj.core.api.Assertions.assertThat;

import java.util.List;
import java.util.Random;
import java.util.regex.Pattern;
import java.util.regex.PatternSyntaxException;
import java.util.stream.Collectors;
import java.util.stream.Stream;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.params.ParameterizedTest;
import org.junit.jupiter.params.provider.ValueSource;

class RequiredLiteralsTest {
  private static final String[] REGEX_PARTS =
      "a a b b . ? * + | ( ) (?: (?! (?x) # [ ] ^ {0} {2} \\. \\w \\x61 \\Q \\E \\( [ab]"
          .split(" ");
  private static final String[] TEXT_PARTS = "a a b b . ( ]".split(" ");

  private final Random random = new Random(1);

  @ParameterizedTest
  @ValueSource(strings = {"new [A-Z]\\w+Solver\\(", "(get|set)Name", "FIXME|XXX", "^\\s*import"})
  void rulesOutATextWithoutTheLiterals(String regex) {
    assertThat(RequiredLiterals.fromRegex(regex).isSatisfiedBy("new Parser()"::contains)).isFalse();
  }

  @Test
  void neverRulesOutATextThatMatches() {
    List<String> texts = Stream.generate(() -> joinRandomParts(TEXT_PARTS)).limit(50).toList();

    Stream<String> unsoundRegexes =
        Stream.generate(() -> joinRandomParts(REGEX_PARTS))
            .flatMap(RequiredLiteralsTest::compileIfValid)
            .limit(20_000)
            .filter(pattern -> rulesOutAMatch(pattern, texts))
            .map(Pattern::pattern);

    assertThat(unsoundRegexes).isEmpty();
  }

  private static boolean rulesOutAMatch(Pattern pattern, List<String> texts) {
    RequiredLiterals literals = RequiredLiterals.fromRegex(pattern.pattern());
    return texts.stream()
        .filter(pattern.asPredicate())
        .anyMatch(text -> !literals.isSatisfiedBy(text::contains));
  }

  private String joinRandomParts(String[] parts) {
    return random
        .ints(1 + random.nextInt(7), 0, parts.length)
        .mapToObj(index -> parts[index])
        .collect(Collectors.joining());
  }

  private static Stream<Pattern> compileIfValid(String regex) {
    try {
      return Stream.of(Pattern.compile(regex));
    } catch (PatternSyntaxException exception) {
      return Stream.empty();
    }
  }
}
