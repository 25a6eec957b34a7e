package dev.cortado.tooling.javac;

import com.sun.source.util.DocTrees;
import com.sun.tools.javac.api.JavacTaskImpl;
import com.sun.tools.javac.api.JavacTool;
import com.sun.tools.javac.tree.JCTree.JCCompilationUnit;
import dev.cortado.tooling.rpc.Workers;
import dev.cortado.tooling.workspace.ProjectModel;
import dev.cortado.tooling.workspace.Workspace;
import java.nio.file.Path;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import java.util.concurrent.CompletableFuture;
import java.util.concurrent.Executor;
import java.util.concurrent.TimeUnit;
import java.util.function.Consumer;
import java.util.function.Function;
import java.util.function.Predicate;
import javax.tools.JavaFileManager;
import javax.tools.JavaFileObject;

/** The entry point to javac for the language features. */
public final class CompilerService {
  private static final long START_UP_DELAY_SECONDS = 2;

  private final Workspace workspace;
  private final SourceIndex sourceIndex;
  private final Executor interactiveExecutor = Workers.createSerialExecutor("interactive");
  private final Executor backgroundExecutor = Workers.createSerialExecutor("compiler");
  private final Executor preloadExecutor = Workers.createSerialExecutor("javac-preload");
  private final LibraryCache backgroundLibraries = new LibraryCache();
  private final CompiledSourceStore compiledSources;
  private final JavacRunner interactiveRunner;
  private final JavacRunner backgroundRunner;
  private Optional<FocusedText> focusedText = Optional.empty();

  public CompilerService(Workspace workspace) {
    this.workspace = workspace;
    sourceIndex = new SourceIndex(workspace);
    compiledSources = new CompiledSourceStore(workspace);
    interactiveRunner = new JavacRunner(compiledSources, new LibraryCache());
    backgroundRunner = new JavacRunner(compiledSources, backgroundLibraries);
    workspace.onModelChange(model -> preloadExecutor.execute(() -> preloadJavac(model)));
  }

  /** Returns the serial executor for work on the whole project, such as a build or a rename. */
  public Executor getBackgroundExecutor() {
    return backgroundExecutor;
  }

  /**
   * Runs {@code action} late enough to leave the processor to the first diagnostics. On a slow
   * device the first batch outlasts the delay, so it also waits for the background executor.
   */
  public void runAfterStartUp(Runnable action) {
    CompletableFuture.delayedExecutor(START_UP_DELAY_SECONDS, TimeUnit.SECONDS, backgroundExecutor)
        .execute(action);
  }

  /** Returns the runner for compilations on the background executor. */
  public JavacRunner getBackgroundRunner() {
    return backgroundRunner;
  }

  public CompiledSourceStore getCompiledSources() {
    return compiledSources;
  }

  /** Returns the serial executor for requests that the user waits on. Builds never occupy it. */
  public Executor getInteractiveExecutor() {
    return interactiveExecutor;
  }

  /** Returns the editor's buffer for {@code path}, or else the saved text. */
  public String readText(Path path) {
    return workspace
        .getDocuments()
        .findDocument(path)
        .map(SourceFile::getBufferText)
        .orElseGet(() -> SourceFile.readSavedText(path));
  }

  public ProjectSources getSources() {
    return sourceIndex.getSources();
  }

  /** Like {@link #getSources}, and includes the changes that the watcher has yet to report. */
  public ProjectSources scanSources() {
    sourceIndex.requestScan();
    return getSources();
  }

  /** Makes the next {@link #getSources} read {@code files} again, whatever their metadata says. */
  public void invalidateSources(List<SourceFile> files) {
    sourceIndex.invalidateFiles(files);
  }

  /** Returns the module, class path and language level of {@code path}. */
  public SourceSet getSourceSet(Path path) {
    return getSources().getLayout().getSourceSet(path);
  }

  /** Returns the project's source files whose types the code in {@code path} can refer to. */
  public List<SourceFile> listVisibleSources(Path path) {
    return getSources().listVisibleFiles(getSourceSet(path));
  }

  /** Returns the project file, visible from {@code path}, that declares a top-level type. */
  public Optional<Path> findSourceFile(Path path, String qualifiedName) {
    return getSources().findDeclaringFile(getSourceSet(path), qualifiedName).map(SourceFile::path);
  }

  /** Parses {@code text} at the runtime's language level. Any thread may call it. */
  public static ParsedFile parseText(String text) {
    List<JavaFileObject> files = List.of(new SourceFileObject(Path.of("/Source.java"), text));
    JavacTool javac = JavacTool.create();
    JavaFileManager fileManager =
        new PluginBlockingFileManager(javac.getStandardFileManager(null, null, null));
    JavacTaskImpl task =
        (JavacTaskImpl)
            javac.getTask(null, fileManager, ignored -> {}, List.of("-proc:none"), null, files);
    return new ParsedFile(text, task.parse().iterator().next(), DocTrees.instance(task));
  }

  /**
   * Attributes {@code text} as the content of {@code path} and returns what {@code action} computes
   * from it. Calls run one at a time, and an {@code action} must not make another.
   */
  public <R> R analyzeFile(Path path, String text, Function<AnalyzedFile, R> action) {
    return runAnalysis(path, text, compilation -> {}, action);
  }

  /**
   * Like {@link #analyzeFile}, but faster: the tree keeps its offsets, and may lack doc comments
   * and the bodies of the methods that do not contain {@code focusOffset}.
   */
  public <R> R analyzeFileAt(
      Path path, String text, int focusOffset, Function<AnalyzedFile, R> action) {
    return analyzeFileAt(path, text, focusOffset, methodName -> true, action);
  }

  /**
   * Also leaves out each of the file's other methods, unless the analyzed code uses its name or
   * {@code keepsMethod} accepts it.
   */
  public synchronized <R> R analyzeFileAt(
      Path path,
      String text,
      int focusOffset,
      Predicate<String> keepsMethod,
      Function<AnalyzedFile, R> action) {
    Optional<String> blankedText =
        focusedText.flatMap(previous -> previous.blankText(text, focusOffset));
    Consumer<Compilation> pruneAction =
        compilation -> {
          if (blankedText.isEmpty()) {
            AnalyzedFile parsed = compilation.getAnalyzedFile(path);
            focusedText =
                FocusedText.createAround(parsed.getSyntax(), focusOffset, parsed.diagnostics());
          }
          compilation.pruneBodies((file, method) -> file.containsOffset(method, focusOffset));
          ParsedFile file = compilation.getParsedFile(path);
          UnusedMethods.removeMethods(
              (JCCompilationUnit) file.unit(),
              method ->
                  keepsMethod.test(method.getName().toString())
                      || file.containsOffset(method, focusOffset));
        };
    return runAnalysis(
        path,
        blankedText.orElse(text),
        pruneAction,
        file ->
            action.apply(
                new AnalyzedFile(path, text, file.unit(), file.task(), file.diagnostics())));
  }

  /** Opens the JDK's API and initializes javac while the background executor reads the sources. */
  private void preloadJavac(ProjectModel model) {
    backgroundLibraries.preloadPlatform(SourceSet.getEffectiveLevel(model));
    parseText("");
  }

  private synchronized <R> R runAnalysis(
      Path path, String text, Consumer<Compilation> pruneAction, Function<AnalyzedFile, R> action) {
    ProjectSources sources = getSources();
    SourceSet sourceSet = sources.getLayout().getSourceSet(path);
    return interactiveRunner.runCompilation(
        new CompileRequest(sources, sourceSet, Map.of(path, text)),
        compilation -> {
          pruneAction.accept(compilation);
          compilation.analyzeAll();
          return action.apply(compilation.getAnalyzedFile(path));
        });
  }
}
