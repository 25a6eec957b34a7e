package dev.cortado.tooling.testing;

import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.javac.SourceFile;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.rpc.Workers;
import dev.cortado.tooling.testing.runner.TestSelector;
import dev.cortado.tooling.workspace.Workspace;
import java.nio.file.Path;
import java.util.List;
import java.util.Optional;
import java.util.concurrent.Executor;

/** Finds tests, prepares the JVM that runs them, reads its report, and locates stack frames. */
public final class TestingMethods {
  /** Without {@code path}, the whole project. With the 1-based {@code line}, its test method. */
  record FindParams(String path, Integer line) {}

  record PrepareParams(List<String> classPath, List<TestSelector> selectors) {}

  record ReportParams(long offset) {}

  record FrameParams(String className, String fileName) {}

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
            findFrameSource(compiler, params).map(workspace::relativizePath).orElse(null));
  }

  /** Matches the declared package, which can differ from the file's directory. */
  private static Optional<Path> findFrameSource(CompilerService compiler, FrameParams frame) {
    String className = frame.className();
    String packageName = className.substring(0, Math.max(className.lastIndexOf('.'), 0));
    return compiler.getSources().listFiles().stream()
        .filter(file -> file.header().packageName().equals(packageName))
        .map(SourceFile::path)
        .filter(path -> path.endsWith(frame.fileName()))
        .findFirst();
  }
}
