package dev.cortado.tooling.testing;

import dev.cortado.tooling.imports.ClassName;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.javac.ProjectSources;
import dev.cortado.tooling.javac.SourceFile;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.rpc.Workers;
import dev.cortado.tooling.testing.runner.TestSelector;
import dev.cortado.tooling.workspace.ProjectModule;
import dev.cortado.tooling.workspace.Workspace;
import java.nio.file.Path;
import java.util.Comparator;
import java.util.List;
import java.util.Objects;
import java.util.Optional;
import java.util.concurrent.Executor;

/** Finds tests, prepares the JVM that runs them, reads its report, and locates stack frames. */
public final class TestingMethods {
  /** Without {@code path}, the whole project. With the 1-based {@code line}, its test method. */
  record FindParams(String path, Integer line) {}

  record PrepareParams(List<String> classPath, List<TestSelector> selectors) {}

  record ReportParams(long offset) {}

  /** The module of {@code activePath}, if not null, is preferred when several have the file. */
  record FrameParams(String className, String fileName, String activePath) {}

  private TestingMethods() {}

  public static void registerHandlers(
      RpcServer rpc, Workspace workspace, CompilerService compiler) {
    Executor executor = Workers.createSerialExecutor("testing");
    TestFinder finder = new TestFinder(compiler);
    TestRunDirectory runDirectory = new TestRunDirectory(workspace);
    rpc.onRequest(
        "testing/findTests",
        FindParams.class,
        executor,
        (params, request) -> {
          if (params.path() == null) {
            return finder.findProjectTests();
          }
          Path path = workspace.resolvePath(params.path());
          return params.line() == null
              ? finder.findFileTests(path)
              : finder.findMethodTests(path, params.line());
        });
    rpc.onRequest(
        "testing/prepareRun",
        PrepareParams.class,
        executor,
        (params, request) -> runDirectory.prepareRun(params.classPath(), params.selectors()));
    rpc.onRequest(
        "testing/readReport",
        ReportParams.class,
        executor,
        (params, request) -> runDirectory.readReport(params.offset()));
    rpc.onRequest(
        "testing/findFrameSource",
        FrameParams.class,
        executor,
        (params, request) ->
            findFrameSource(workspace, compiler.getSources(), params)
                .map(workspace::relativizePath)
                .orElse(null));
  }

  /** Matches the declared package, which can differ from the file's directory. */
  private static Optional<Path> findFrameSource(
      Workspace workspace, ProjectSources sources, FrameParams frame) {
    String packageName = ClassName.parseName(frame.className()).packageName();
    Path activeFile = workspace.resolvePath(Objects.requireNonNullElse(frame.activePath(), ""));
    ProjectModule activeModule = sources.getLayout().getSourceSet(activeFile).module();
    return sources.listFiles().stream()
        .filter(file -> file.header().packageName().equals(packageName))
        .filter(file -> file.path().endsWith(frame.fileName()))
        .max(Comparator.comparing(file -> file.sourceSet().module().equals(activeModule)))
        .map(SourceFile::path);
  }
}
