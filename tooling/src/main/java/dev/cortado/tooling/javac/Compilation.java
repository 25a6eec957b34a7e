package dev.cortado.tooling.javac;

import com.sun.source.tree.CompilationUnitTree;
import com.sun.source.tree.MethodTree;
import com.sun.source.util.DocTrees;
import com.sun.tools.javac.api.JavacTaskImpl;
import com.sun.tools.javac.code.Symbol.ClassSymbol;
import com.sun.tools.javac.code.Types;
import com.sun.tools.javac.comp.AttrContext;
import com.sun.tools.javac.comp.Env;
import com.sun.tools.javac.main.JavaCompiler;
import com.sun.tools.javac.tree.JCTree.JCCompilationUnit;
import com.sun.tools.javac.util.JCDiagnostic;
import java.nio.file.Path;
import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.Collection;
import java.util.HashMap;
import java.util.HashSet;
import java.util.LinkedHashMap;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import java.util.Queue;
import java.util.Set;
import java.util.function.BiPredicate;
import java.util.function.Predicate;

/** One run of javac over parsed targets, whose phases the caller starts in order. */
public final class Compilation {
  private final JavacTaskImpl task;
  private final ProjectFileManager fileManager;
  private final DiagnosticLog log;
  private final SourceDependencies dependencies;
  private final List<CompilationUnitTree> inputUnits = new ArrayList<>();
  private final Map<Path, JCCompilationUnit> targets = new LinkedHashMap<>();
  private final List<ClassSymbol> targetClasses = new ArrayList<>();
  private final Queue<Env<AttrContext>> analyzedClasses = new ArrayDeque<>();
  private final Map<Path, SourceApi> apisByPath = new HashMap<>();
  private final Set<Path> pathsWithoutFlow = new HashSet<>();
  private boolean isEntered;
  private int prunedBodyCount;
  private boolean isContextIntact;
  private boolean hasGenerationErrors;

  Compilation(
      JavacTaskImpl task,
      ProjectFileManager fileManager,
      DiagnosticLog log,
      SourceDependencies dependencies) {
    this.task = task;
    this.fileManager = fileManager;
    this.log = log;
    this.dependencies = dependencies;
    dependencies.observeTask(task);
  }

  public ParsedFile getParsedFile(Path path) {
    JCCompilationUnit unit = targets.get(path);
    String text = ((SourceFileObject) unit.sourcefile).getCharContent(true);
    return new ParsedFile(text, unit, DocTrees.instance(task));
  }

  /** Removes the targets' method bodies other than those that {@code keepsBody} accepts. */
  public void pruneBodies(BiPredicate<ParsedFile, MethodTree> keepsBody) {
    targets.forEach(
        (path, unit) -> {
          ParsedFile file = getParsedFile(path);
          prunedBodyCount +=
              MethodBodies.pruneBodies(
                  task.getContext(), unit, method -> keepsBody.test(file, method));
        });
  }

  public int getPrunedBodyCount() {
    return prunedBodyCount;
  }

  /** Resolves the names and types in all targets, whatever errors they have. */
  public void analyzeAll() {
    analyzeTargets(path -> true);
  }

  /** Like {@link #analyzeAll}, but skips the method bodies of a target with syntax errors. */
  public void analyzeWellFormed() {
    analyzeTargets(path -> !log.hasSyntaxErrors(path));
  }

  /** As on the command line, flow analysis waits until a file's other errors are fixed. */
  public boolean hasAnalyzedFlow(Path path) {
    return !pathsWithoutFlow.contains(path);
  }

  public AnalyzedFile getAnalyzedFile(Path path) {
    String text = getParsedFile(path).text();
    return new AnalyzedFile(path, text, targets.get(path), task, List.copyOf(log.listAll(path)));
  }

  /** The first target also has the errors that belong to no file. */
  public List<SourceDiagnostic> listDiagnostics(Path path) {
    List<JCDiagnostic> diagnostics = new ArrayList<>(log.listReliable(path));
    if (path.equals(targets.keySet().iterator().next())) {
      diagnostics.addAll(log.getGlobalErrors());
    }
    return new DiagnosticConverter(task.getContext())
        .convertDiagnostics(getParsedFile(path), diagnostics);
  }

  /** Returns whether {@code method} has no diagnostic, including any that javac did not repeat. */
  public boolean isClean(Path path, MethodTree method) {
    ParsedFile file = getParsedFile(path);
    return !log.hasUnrepeatableErrors()
        && log.listAll(path).stream()
            .noneMatch(diagnostic -> file.containsOffset(method, (int) diagnostic.getPosition()));
  }

  public boolean hasSyntaxErrors(Path path) {
    return log.hasSyntaxErrors(path);
  }

  public List<SourceDiagnostic> listErrors(Path path) {
    return listDiagnostics(path).stream().filter(SourceDiagnostic::isError).toList();
  }

  /** Returns the errors that only {@link #generateClasses} finds, such as "code too large". */
  public List<SourceDiagnostic> listGenerationErrors(Path path) {
    return hasGenerationErrors ? listErrors(path) : List.of();
  }

  public SourceApi computeApi(Path path) {
    enterTargets();
    return apisByPath.computeIfAbsent(path, key -> ApiHasher.hashApi(targets.get(key)));
  }

  /** Returns the API of each file other than the targets that javac read from source. */
  public Map<Path, SourceApi> computeDependencyApis() {
    return dependencies.computeApis();
  }

  public List<Dependency> collectDependencies(Path path) {
    return DependencyScanner.collectDependencies(
        Types.instance(task.getContext()), targets.get(path));
  }

  /**
   * Returns the output files by source, or empty if there are errors or pruned bodies. It rewrites
   * the trees, so it must be the last phase.
   */
  public Optional<Map<Path, Map<String, byte[]>>> generateClasses() {
    JavaCompiler compiler = getCompiler();
    if (compiler.errorCount() > 0 || prunedBodyCount > 0 || dependencies.hadErrors()) {
      return Optional.empty();
    }
    isContextIntact = false;
    compiler.generate(compiler.desugar(analyzedClasses));
    // Desugaring adds synthetic members to superclasses that were read from source.
    isContextIntact = dependencies.isEmpty();
    hasGenerationErrors = compiler.errorCount() > 0;
    Map<Path, Map<String, byte[]>> outputs = fileManager.takeOutputs();
    return hasGenerationErrors ? Optional.empty() : Optional.of(outputs);
  }

  void parseFiles(List<SourceFileObject> files, boolean hasProcessors) {
    if (hasProcessors) {
      // The task's own parser would hold syntax errors back, and they would stop the processors.
      JavaCompiler compiler = getCompiler();
      compiler.keepComments = true;
      compiler.genEndPos = true;
      files.forEach(file -> inputUnits.add(compiler.parse(file)));
    } else {
      task.parse().forEach(inputUnits::add);
    }
    for (CompilationUnitTree unit : inputUnits) {
      if (getCompiler().errorCount() > 0) {
        MethodBodies.removeOrphanCatches((JCCompilationUnit) unit);
      }
      if (unit.getSourceFile() instanceof SourceFileObject file && !file.isDependency()) {
        targets.put(file.getPath(), (JCCompilationUnit) unit);
      }
    }
    log.endParsing();
  }

  Collection<JCCompilationUnit> getUnits() {
    return targets.values();
  }

  /** Prepares the context for another version of the targets, and returns whether it could. */
  boolean resetForReuse() {
    if (!isContextIntact
        || log.hasUnrepeatableErrors()
        || targetClasses.isEmpty()
        || !targetClasses.stream().allMatch(ClassSymbols::canReset)) {
      return false;
    }
    targetClasses.forEach(ClassSymbols::resetSymbol);
    dependencies.releaseTrees(log.hasDependencyErrors());
    return true;
  }

  private void enterTargets() {
    if (isEntered) {
      return;
    }
    isEntered = true;
    task.enter(inputUnits);
    for (JCCompilationUnit unit : targets.values()) {
      ClassSymbols.listClasses(unit).forEach(tree -> targetClasses.add(tree.sym));
    }
  }

  private void analyzeTargets(Predicate<Path> isSelected) {
    enterTargets();
    JavaCompiler compiler = getCompiler();
    for (Env<AttrContext> environment : List.copyOf(compiler.todo)) {
      boolean isSkipped =
          environment.toplevel.sourcefile instanceof SourceFileObject file
              && (file.isDependency() || !isSelected.test(file.getPath()));
      if (!isSkipped) {
        analyzedClasses.add(compiler.attribute(environment));
      }
    }
    targets.keySet().stream().filter(log::hasErrors).forEach(pathsWithoutFlow::add);
    List<Env<AttrContext>> validClasses =
        analyzedClasses.stream().filter(environment -> !hasErrors(environment)).toList();
    validClasses.forEach(compiler::flow);
    isContextIntact = true;
  }

  private boolean hasErrors(Env<AttrContext> environment) {
    return environment.toplevel.sourcefile instanceof SourceFileObject file
        && log.hasErrors(file.getPath());
  }

  private JavaCompiler getCompiler() {
    return JavaCompiler.instance(task.getContext());
  }
}
