package dev.cortado.tooling.diagnostics;

import static dev.cortado.tooling.javac.SourceSet.MAX_LANGUAGE_LEVEL;

import com.sun.source.tree.MethodTree;
import dev.cortado.tooling.javac.CompileRequest;
import dev.cortado.tooling.javac.JavacRunner;
import dev.cortado.tooling.javac.ParsedFile;
import dev.cortado.tooling.javac.SourceDiagnostic;
import dev.cortado.tooling.javac.SourceDiagnostic.Argument;
import dev.cortado.tooling.javac.TreeNames;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.Range;
import java.nio.file.Path;
import java.util.HashMap;
import java.util.HashSet;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import java.util.Set;

/**
 * Finds the lowest language level at which each error of a compilation disappears. javac does not
 * say that a missing class or method exists in a later release, so this compiles at higher levels.
 */
public final class LanguageLevelProbe {
  private record ErrorLocation(Path path, Range range) {}

  /** Below its level, javac takes each of these keywords for the name of a class. */
  private static final Map<String, Integer> LEVELS_BY_KEYWORD = Map.of("var", 10, "record", 16);

  private static final Set<String> UNRESOLVED_NAME_CODES =
      Set.of("compiler.err.cant.resolve", "compiler.err.cant.resolve.location");

  /** What the parser reports for a local or generic record. */
  private static final List<String> RECORD_SYNTAX_CODE_PREFIXES =
      List.of("compiler.err.expected", "compiler.err.illegal.start.of.");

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
  private final Map<Path, List<Integer>> probedOffsetsByPath = new HashMap<>();
  private final Map<Integer, Set<ErrorLocation>> errorsByLevel = new HashMap<>();

  private LanguageLevelProbe(JavacRunner runner, CompileRequest request) {
    this.runner = runner;
    this.request = request;
  }

  /** Replaces each error that only the level causes with one that names the required level. */
  public static void addRequiredLevels(
      JavacRunner runner,
      CompileRequest request,
      Map<Path, List<SourceDiagnostic>> diagnosticsByPath) {
    if (request.sourceSet().languageLevel() == MAX_LANGUAGE_LEVEL) {
      return;
    }
    LanguageLevelProbe probe = new LanguageLevelProbe(runner, request);
    diagnosticsByPath.forEach(probe::selectErrors);
    diagnosticsByPath.forEach(
        (path, diagnostics) ->
            diagnostics.replaceAll(
                item ->
                    probe
                        .findRequiredLevel(path, item)
                        .map(item::withRequiredLanguageLevel)
                        .orElse(item)));
  }

  private void selectErrors(Path path, List<SourceDiagnostic> diagnostics) {
    List<SourceDiagnostic> errors =
        diagnostics.stream().filter(item -> needsProbe(path, item)).toList();
    if (!errors.isEmpty()) {
      LineIndex lineIndex = new LineIndex(request.texts().get(path));
      probedOffsetsByPath.put(
          path, errors.stream().map(error -> lineIndex.getOffset(error.range().start())).toList());
    }
  }

  private boolean needsProbe(Path path, SourceDiagnostic diagnostic) {
    String code = diagnostic.code();
    if (UNRESOLVED_NAME_CODES.contains(code)) {
      // An unknown variable is the most frequent error, and the JDK's new names are capitalized.
      return !Character.isLowerCase(diagnostic.data().arguments().get(1).text().charAt(0));
    }
    if (RECORD_SYNTAX_CODE_PREFIXES.stream().anyMatch(code::startsWith)) {
      return TreeNames.findWord(request.texts().get(path), "record", 0) >= 0;
    }
    return PROBED_CODE_PREFIXES.stream().anyMatch(code::startsWith);
  }

  private Optional<Integer> findRequiredLevel(Path path, SourceDiagnostic diagnostic) {
    if (needsProbe(path, diagnostic)) {
      return bisectLevels(new ErrorLocation(path, diagnostic.range()));
    }
    return findStatedLevel(diagnostic)
        .filter(
            level -> request.sourceSet().languageLevel() < level && level <= MAX_LANGUAGE_LEVEL);
  }

  private static Optional<Integer> findStatedLevel(SourceDiagnostic diagnostic) {
    List<Argument> arguments = diagnostic.data().arguments();
    if (diagnostic.code().startsWith("compiler.err.feature.not.supported.in.source")) {
      return Optional.of(Integer.parseInt(arguments.get(2).text()));
    }
    if (UNRESOLVED_NAME_CODES.contains(diagnostic.code())
        && "kindname.class".equals(arguments.get(0).code())) {
      return Optional.ofNullable(LEVELS_BY_KEYWORD.get(arguments.get(1).text()));
    }
    return Optional.empty();
  }

  private Optional<Integer> bisectLevels(ErrorLocation location) {
    int failingLevel = request.sourceSet().languageLevel();
    int passingLevel = MAX_LANGUAGE_LEVEL;
    if (hasErrorAt(passingLevel, location)) {
      return Optional.empty();
    }
    while (passingLevel - failingLevel > 1) {
      int level = (failingLevel + passingLevel) / 2;
      if (hasErrorAt(level, location)) {
        failingLevel = level;
      } else {
        passingLevel = level;
      }
    }
    return Optional.of(passingLevel);
  }

  private boolean hasErrorAt(int level, ErrorLocation location) {
    return errorsByLevel.computeIfAbsent(level, this::collectErrors).contains(location);
  }

  private Set<ErrorLocation> collectErrors(int level) {
    Set<Path> paths = probedOffsetsByPath.keySet();
    return runner.runCompilation(
        request.createSubsetAtLevel(paths, level),
        compilation -> {
          compilation.pruneBodies(this::containsProbedError);
          compilation.analyzeWellFormed();
          Set<ErrorLocation> errors = new HashSet<>();
          for (Path path : paths) {
            compilation
                .listErrors(path)
                .forEach(error -> errors.add(new ErrorLocation(path, error.range())));
          }
          return errors;
        });
  }

  private boolean containsProbedError(ParsedFile file, MethodTree method) {
    List<Integer> offsets = probedOffsetsByPath.get(Path.of(file.unit().getSourceFile().toUri()));
    return offsets.stream().anyMatch(offset -> file.containsOffset(method, offset));
  }
}
