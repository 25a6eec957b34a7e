package dev.cortado.tooling;

import dev.cortado.tooling.archive.ArchiveMethods;
import dev.cortado.tooling.assist.AssistMethods;
import dev.cortado.tooling.build.BuildMethods;
import dev.cortado.tooling.dependencies.DependencyMethods;
import dev.cortado.tooling.files.FileIndex;
import dev.cortado.tooling.files.FileMethods;
import dev.cortado.tooling.format.FormatMethods;
import dev.cortado.tooling.git.GitMethods;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.jshell.JShellServer;
import dev.cortado.tooling.layout.LayoutMethods;
import dev.cortado.tooling.maven.MavenMethods;
import dev.cortado.tooling.navigation.NavigationMethods;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.rpc.RpcServer.NoParams;
import dev.cortado.tooling.search.SearchMethods;
import dev.cortado.tooling.testing.TestingMethods;
import dev.cortado.tooling.workspace.DocumentMethods;
import dev.cortado.tooling.workspace.ProjectMethods;
import dev.cortado.tooling.workspace.Workspace;
import java.io.FileDescriptor;
import java.io.FileOutputStream;
import java.io.InputStream;
import java.io.OutputStream;
import java.time.Duration;
import java.util.List;

/** The tooling server's entry point: connects every feature to one JSON-RPC channel. */
public final class ToolingServer {
  record VisibilityParams(boolean isBackground) {}

  private static final Duration BACKGROUND_IDLE_TIMEOUT = Duration.ofMinutes(5);

  private ToolingServer() {}

  /** JShell starts here too: the jar's exports, unlike the command line's, do not slow start-up. */
  public static void main(String[] arguments) {
    if (List.of(arguments).contains("--jshell")) {
      JShellServer.serveStandardStreams();
      return;
    }
    // Libraries and annotation processors print to System.out, which would corrupt the protocol.
    System.setOut(System.err);
    serveClient(System.in, new FileOutputStream(FileDescriptor.out));
    System.exit(0);
  }

  /** Handles messages until {@code input} ends. */
  static void serveClient(InputStream input, OutputStream output) {
    RpcServer rpc = new RpcServer(input, output);
    try (Workspace workspace = new Workspace()) {
      registerLifecycle(rpc, workspace);
      registerFeatures(rpc, workspace);
      rpc.serveUntilEof();
    }
  }

  private static void registerLifecycle(RpcServer rpc, Workspace workspace) {
    Runnable exitAction =
        () -> {
          workspace.close();
          System.exit(0);
        };
    IdleShutdown idleShutdown =
        new IdleShutdown(BACKGROUND_IDLE_TIMEOUT, rpc::hasPendingRequests, exitAction);
    rpc.onNotification(
        "app/didChangeVisibility",
        VisibilityParams.class,
        params -> idleShutdown.setBackground(params.isBackground()));
    rpc.onRequest("shutdown", NoParams.class, Runnable::run, (params, request) -> null);
    rpc.onNotification("exit", NoParams.class, params -> exitAction.run());
  }

  private static void registerFeatures(RpcServer rpc, Workspace workspace) {
    ProjectMethods.registerHandlers(rpc, workspace);
    DocumentMethods.registerHandlers(rpc, workspace.getDocuments());
    FileIndex fileIndex = FileMethods.registerHandlers(rpc, workspace);
    SearchMethods.registerHandlers(rpc, workspace, fileIndex);
    GitMethods.registerHandlers(rpc, workspace);
    ArchiveMethods.registerHandlers(rpc, workspace);
    LayoutMethods.registerHandlers(rpc, workspace);
    MavenMethods.registerHandlers(rpc, workspace);
    DependencyMethods.registerHandlers(rpc, workspace);
    FormatMethods.registerHandlers(rpc, workspace);

    CompilerService compiler = new CompilerService(workspace);
    BuildMethods.registerHandlers(rpc, workspace, compiler);
    AssistMethods.registerHandlers(rpc, workspace, compiler);
    NavigationMethods.registerHandlers(rpc, workspace, compiler);
    TestingMethods.registerHandlers(rpc, workspace, compiler);
  }
}
