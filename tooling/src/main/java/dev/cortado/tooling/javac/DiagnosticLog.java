package dev.cortado.tooling.javac;

import com.sun.tools.javac.api.ClientCodeWrapper.Trusted;
import com.sun.tools.javac.util.JCDiagnostic;
import com.sun.tools.javac.util.JCDiagnostic.DiagnosticFlag;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.HashMap;
import java.util.HashSet;
import java.util.List;
import java.util.Map;
import java.util.Set;
import javax.tools.Diagnostic;
import javax.tools.DiagnosticListener;
import javax.tools.JavaFileObject;

/** Sorts the diagnostics of one compilation by target. */
@Trusted
final class DiagnosticLog implements DiagnosticListener<JavaFileObject> {
  private final Map<Path, List<JCDiagnostic>> diagnosticsByPath = new HashMap<>();
  private final Set<Path> pathsWithErrors = new HashSet<>();
  private final Map<Path, Integer> syntaxErrorCounts = new HashMap<>();
  private final List<JCDiagnostic> globalErrors = new ArrayList<>();
  private boolean hasDependencyErrors;
  private boolean hasMissingClasses;
  private boolean hasMissingModules;
  private boolean hasLanguageLevelErrors;

  @Override
  public void report(Diagnostic<? extends JavaFileObject> reported) {
    JCDiagnostic diagnostic = (JCDiagnostic) reported;
    boolean isError = diagnostic.getKind() == Diagnostic.Kind.ERROR;
    boolean isMissingClass = diagnostic.getCode().equals("compiler.err.cant.access");
    hasMissingClasses |= isMissingClass;
    hasMissingModules |= diagnostic.getCode().equals("compiler.err.module.not.found");
    if (!(diagnostic.getSource() instanceof SourceFileObject file)) {
      // Once a module is missing, javac also reports that it cannot access the descriptor.
      if (isError && !(isMissingClass && hasMissingModules)) {
        globalErrors.add(diagnostic);
      }
    } else if (file.isDependency()) {
      hasDependencyErrors |= isError;
    } else if (diagnostic.getKind() != Diagnostic.Kind.NOTE) {
      diagnosticsByPath.computeIfAbsent(file.getPath(), path -> new ArrayList<>()).add(diagnostic);
      if (isError) {
        pathsWithErrors.add(file.getPath());
        hasLanguageLevelErrors |= diagnostic.isFlagSet(DiagnosticFlag.SOURCE_LEVEL);
      }
    }
  }

  void endParsing() {
    pathsWithErrors.forEach(path -> syntaxErrorCounts.put(path, listAll(path).size()));
    // Unlike attribution, the parser repeats its language level errors in every compilation.
    hasLanguageLevelErrors = false;
  }

  boolean hasSyntaxErrors(Path path) {
    return syntaxErrorCounts.containsKey(path);
  }

  List<JCDiagnostic> listAll(Path path) {
    return diagnosticsByPath.getOrDefault(path, List.of());
  }

  /** Returns only the syntax errors of a file that has any, as the command line does. */
  List<JCDiagnostic> listReliable(Path path) {
    List<JCDiagnostic> diagnostics = listAll(path);
    return diagnostics.subList(0, syntaxErrorCounts.getOrDefault(path, diagnostics.size()));
  }

  /** Returns the errors of no project file: those in jars, generated sources and processors. */
  List<JCDiagnostic> getGlobalErrors() {
    return globalErrors;
  }

  boolean hasErrors(Path path) {
    return pathsWithErrors.contains(path);
  }

  boolean hasDependencyErrors() {
    return hasDependencyErrors;
  }

  /** Returns whether there is an error that javac reports only once for each file or context. */
  boolean hasUnrepeatableErrors() {
    return hasMissingClasses || hasLanguageLevelErrors || !globalErrors.isEmpty();
  }
}
