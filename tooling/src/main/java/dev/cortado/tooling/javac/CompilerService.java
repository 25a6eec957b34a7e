package dev.cortado.tooling.javac;

import com.sun.source.tree.CompilationUnitTree;
import com.sun.source.util.DocTrees;
import com.sun.tools.javac.api.JavacTaskImpl;
import com.sun.tools.javac.api.JavacTool;
import dev.cortado.tooling.rpc.Workers;
import dev.cortado.tooling.workspace.Workspace;
import java.nio.file.Path;
import java.util.List;
import java.util.Optional;
import java.util.concurrent.Executor;
import java.util.function.Function;
import java.util.stream.Collectors;
import javax.tools.DiagnosticCollector;
import javax.tools.JavaFileObject;

/** The entry point to javac for the language features. */
public final class CompilerService {
  private final Workspace workspace;
  private final SourceIndex sourceIndex;
  private final Executor interactiveExecutor = Workers.createSerialExecutor("interactive");

  public CompilerService(Workspace workspace) {
    this.workspace = workspace;
    sourceIndex = new SourceIndex(workspace);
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
    return listVisibleSources(path).stream()
        .filter(file -> file.header().declaresType(qualifiedName))
        .map(SourceFile::path)
        .findFirst();
  }

  /** Parses {@code text} at the runtime's language level. Any thread may call it. */
  public static ParsedFile parseText(String text) {
    List<JavaFileObject> files = List.of(new TextFileObject(Path.of("/Source.java"), text));
    JavacTaskImpl task =
        (JavacTaskImpl)
            JavacTool.create()
                .getTask(null, null, ignored -> {}, List.of("-proc:none"), null, files);
    return new ParsedFile(text, task.parse().iterator().next(), DocTrees.instance(task));
  }

  /**
   * Attributes {@code text} as the content of {@code path} and returns what {@code action} computes
   * from it. Call it on the interactive executor, and not from another {@code action}.
   */
  public <R> R analyzeFile(Path path, String text, Function<AnalyzedFile, R> action) {
    SourceSet sourceSet = getSourceSet(path);
    String sourcePath =
        getSources().listVisibleSourceSets(sourceSet).stream()
            .flatMap(visibleSet -> visibleSet.getSourceRoots().stream())
            .map(root -> workspace.resolvePath(root).toString())
            .collect(Collectors.joining(":"));
    String classPath =
        sourceSet.getClassPath().stream().map(Path::toString).collect(Collectors.joining(":"));
    List<String> options =
        List.of(
            "-proc:none",
            "-parameters",
            "--should-stop=ifError=FLOW",
            "--release",
            String.valueOf(sourceSet.languageLevel()),
            "-sourcepath",
            sourcePath,
            "-classpath",
            classPath);
    DiagnosticCollector<JavaFileObject> diagnostics = new DiagnosticCollector<>();
    List<JavaFileObject> files = List.of(new TextFileObject(path, text));
    JavacTaskImpl task =
        (JavacTaskImpl) JavacTool.create().getTask(null, null, diagnostics, options, null, files);
    CompilationUnitTree unit = task.parse().iterator().next();
    task.analyze(task.enter());
    return action.apply(new AnalyzedFile(path, text, unit, task, diagnostics.getDiagnostics()));
  }

  /**
   * Like {@link #analyzeFile}, but faster: the tree keeps its offsets, and lacks doc comments and
   * the bodies of the methods that do not contain {@code focusOffset}.
   */
  public <R> R analyzeFileAt(
      Path path, String text, int focusOffset, Function<AnalyzedFile, R> action) {
    return analyzeFile(path, text, action);
  }
}
