package dev.cortado.tooling.jshell;

import dev.cortado.tooling.rpc.IdleSteps;
import dev.cortado.tooling.rpc.RpcServer;
import dev.cortado.tooling.rpc.Workers;
import java.io.FileDescriptor;
import java.io.FileInputStream;
import java.io.FileOutputStream;
import java.io.InputStream;
import java.io.OutputStream;
import java.util.concurrent.CompletableFuture;
import java.util.concurrent.Executor;
import java.util.logging.Level;
import java.util.logging.Logger;

/** The JShell process, which compiles and executes snippets in one JVM. */
public final class JShellServer {
  record SourceParams(String source) {}

  record OutputParams(String text) {}

  private static final Executor EXECUTOR = Workers.createSerialExecutor("jshell");

  /** A field, because a logger that nothing refers to is collected together with its level. */
  private static final Logger PROTOCOL_LOGGER = Logger.getLogger("org.eclipse.lsp4j");

  private JShellServer() {}

  public static void serveStandardStreams() {
    // The protocol keeps the process's descriptors, and snippets get replacement streams.
    serveClient(new FileInputStream(FileDescriptor.in), new FileOutputStream(FileDescriptor.out));
    // A snippet may have registered a shutdown hook that blocks.
    Runtime.getRuntime().halt(0);
  }

  /** Replaces the streams of {@code System}, and handles messages until {@code requests} ends. */
  public static void serveClient(InputStream requests, OutputStream responses) {
    CompletableFuture<Session> session = CompletableFuture.supplyAsync(Session::new, EXECUTOR);

    RpcServer rpc = new RpcServer(requests, responses);
    SnippetOutput output =
        new SnippetOutput(text -> rpc.sendNotification("jshell/output", new OutputParams(text)));
    output.replaceSystemStreams();
    // LSP4J's warnings go to System.err, where they would read as a snippet's output.
    PROTOCOL_LOGGER.setLevel(Level.OFF);
    System.setIn(new UnavailableInput());
    Runtime.getRuntime().addShutdownHook(new Thread(output::publishPendingText));

    registerHandlers(rpc, session, output);
    new IdleSteps(rpc, EXECUTOR, index -> JShellWarmUp.runStep(session.join(), index)).startSteps();
    rpc.serveUntilEof();
  }

  private static void registerHandlers(
      RpcServer rpc, CompletableFuture<Session> session, SnippetOutput output) {
    rpc.onRequest(
        "jshell/split",
        SourceParams.class,
        EXECUTOR,
        (params, request) -> session.join().getAnalyzer().splitInput(params.source()));
    rpc.onRequest(
        "jshell/complete",
        SourceParams.class,
        EXECUTOR,
        (params, request) -> session.join().getAnalyzer().findCompletions(params.source()));
    rpc.onRequest(
        "jshell/evaluate",
        SourceParams.class,
        EXECUTOR,
        (params, request) -> {
          output.resetLimit();
          Evaluation evaluation = session.join().evaluateSnippet(params.source(), request);
          output.publishPendingText();
          request.throwIfCancelled();
          return evaluation;
        });
  }
}
