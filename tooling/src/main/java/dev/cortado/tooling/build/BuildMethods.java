package dev.cortado.tooling.build;

import dev.cortado.tooling.build.ProjectBuilder.CompileParams;
import dev.cortado.tooling.diagnostics.DiagnosticsPublisher;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.workspace.Workspace;
import java.util.concurrent.Executor;

/** Builds and live diagnostics. */
public final class BuildMethods {
  private BuildMethods() {}

  public static void registerHandlers(
      RpcServer rpc, Workspace workspace, CompilerService compiler) {
    Executor executor = compiler.getBackgroundExecutor();
    DiagnosticsPublisher publisher = new DiagnosticsPublisher(rpc);
    workspace.onClose(publisher::stopPublishing);
    IncrementalCompiler incrementalCompiler = new IncrementalCompiler(compiler, publisher);
    new BackgroundCompiler(workspace, incrementalCompiler, executor).observeWorkspace();
    ProjectBuilder builder =
        new ProjectBuilder(workspace, compiler.getCompiledSources(), incrementalCompiler);
    rpc.onRequest("build/compile", CompileParams.class, executor, builder::buildProject);
  }
}
