package dev.cortado.tooling.diagnostics;

import static dev.cortado.tooling.javac.SourceSet.MAX_LANGUAGE_LEVEL;

import dev.cortado.tooling.javac.CompileRequest;
import dev.cortado.tooling.javac.JavacRunner;
import dev.cortado.tooling.javac.SourceDiagnostic;
import dev.cortado.tooling.javac.SourceDiagnostic.Argument;
import dev.cortado.tooling.lsp.Range;
import java.nio.file.Path;
import java.util.HashMap;
import java.util.HashSet;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import java.util.Set;

/**
 * Finds the lowest language level at which an error of one compilation disappears. javac does not
 * say that a missing class or method exists in a later release, so this compiles at higher levels.
 */
public final class LanguageLevelProbe {
  private record ErrorLocation(Path path, Range range) {}

  /** Below its level, javac takes each of these keywords for the name of a class. */
  private static final Map<String, Integer> LEVELS_BY_KEYWORD = Map.of("var", 10, "record", 16);

  private static final List<String> PROBED_CODE_PREFIXES =
      List.of(
          "compiler.err.cant.apply.",
          "compiler.err.cant.resolve",
          "compiler.err.doesnt.exist",
          "compiler.err.enums.must.be.static",
          "compiler.err.icls.cant.have.static.decl",
          "compiler.err.import.static.not.found",
          "compiler.err.intf.not.allowed.here",
          "compiler.err.invalid.mref",
          "compiler.err.local.enum",
          "compiler.err.static.declaration.not.allowed.in.inner.class");

  private final JavacRunner runner;
  private final CompileRequest request;
  private final Map<Integer, Set<ErrorLocation>> errorsByLevel = new HashMap<>();

  public LanguageLevelProbe(JavacRunner runner, CompileRequest request) {
    this.runner = runner;
    this.request = request;
  }

  /** Returns {@code diagnostic}, with the required level if only the level causes it. */
  public SourceDiagnostic addRequiredLevel(Path path, SourceDiagnostic diagnostic) {
    if (!diagnostic.isError() || getProjectLevel() == MAX_LANGUAGE_LEVEL) {
      return diagnostic;
    }
    return findRequiredLevel(path, diagnostic)
        .filter(level -> getProjectLevel() < level && level <= MAX_LANGUAGE_LEVEL)
        .map(diagnostic::withRequiredLanguageLevel)
        .orElse(diagnostic);
  }

  private Optional<Integer> findRequiredLevel(Path path, SourceDiagnostic error) {
    List<Argument> arguments = error.data().arguments();
    if (error.code().startsWith("compiler.err.feature.not.supported.in.source")) {
      return Optional.of(Integer.parseInt(arguments.get(2).text()));
    }
    if (error.code().equals("compiler.err.cant.resolve.location")
        || error.code().equals("compiler.err.cant.resolve")) {
      String name = arguments.get(1).text();
      if (LEVELS_BY_KEYWORD.containsKey(name) && "kindname.class".equals(arguments.get(0).code())) {
        return Optional.of(LEVELS_BY_KEYWORD.get(name));
      }
      // This is the most frequent error while typing, and the JDK's additions are capitalized.
      if (Character.isLowerCase(name.charAt(0))) {
        return Optional.empty();
      }
    }
    ErrorLocation location = new ErrorLocation(path, error.range());
    if (PROBED_CODE_PREFIXES.stream().noneMatch(error.code()::startsWith)
        || hasErrorAt(MAX_LANGUAGE_LEVEL, location)) {
      return Optional.empty();
    }
    return Optional.of(bisectLevels(location));
  }

  private int bisectLevels(ErrorLocation location) {
    int failingLevel = getProjectLevel();
    int passingLevel = MAX_LANGUAGE_LEVEL;
    while (passingLevel - failingLevel > 1) {
      int level = (failingLevel + passingLevel) / 2;
      if (hasErrorAt(level, location)) {
        failingLevel = level;
      } else {
        passingLevel = level;
      }
    }
    return passingLevel;
  }

  private boolean hasErrorAt(int level, ErrorLocation location) {
    return errorsByLevel.computeIfAbsent(level, this::collectErrors).contains(location);
  }

  private Set<ErrorLocation> collectErrors(int level) {
    return runner.runCompilation(
        request.withLanguageLevel(level),
        compilation -> {
          compilation.analyzeWellFormed();
          Set<ErrorLocation> errors = new HashSet<>();
          for (Path path : request.texts().keySet()) {
            compilation.listDiagnostics(path).stream()
                .filter(SourceDiagnostic::isError)
                .forEach(error -> errors.add(new ErrorLocation(path, error.range())));
          }
          return errors;
        });
  }

  private int getProjectLevel() {
    return request.sourceSet().languageLevel();
  }
}
