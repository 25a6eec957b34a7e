package dev.cortado.tooling.git;

import dev.cortado.tooling.rpc.RequestContext;
import dev.cortado.tooling.rpc.ToolingException;
import dev.cortado.tooling.rpc.Workers;
import java.util.concurrent.Callable;
import java.util.concurrent.CompletableFuture;
import java.util.concurrent.ExecutionException;
import java.util.concurrent.Executor;
import java.util.concurrent.ExecutorService;
import java.util.concurrent.Future;
import java.util.concurrent.TimeUnit;
import org.eclipse.jgit.api.TransportCommand;
import org.eclipse.jgit.transport.Transport;
import org.eclipse.jgit.transport.TransportHttp;
import org.eclipse.jgit.transport.UsernamePasswordCredentialsProvider;

/** One clone, fetch or push: its credential, its connections and its cancellation. */
final class Transfer {
  /** Bitbucket requires this name with an access token. GitHub and GitLab accept any. */
  private static final String DEFAULT_USERNAME = "x-token-auth";

  private static final int SOCKET_TIMEOUT_SECONDS = 60;
  private static final Executor AFTER_GRACE_PERIOD =
      CompletableFuture.delayedExecutor(1, TimeUnit.SECONDS);

  private final RequestContext request;
  private final GitCredential credential;
  private final GuardedConnectionFactory connections;

  /** {@code credential} is null for anonymous access. */
  Transfer(RequestContext request, GitCredential credential) {
    this.request = request;
    this.credential = credential;
    connections = new GuardedConnectionFactory(credential);
  }

  /** Runs {@code command}, and throws its failure as a {@link ToolingException} where one fits. */
  <T> T callCommand(TransportCommand<?, T> command) throws Exception {
    command.setTimeout(SOCKET_TIMEOUT_SECONDS);
    command.setTransportConfigCallback(this::configureTransport);
    try {
      return callOnOwnThread(command);
    } catch (ExecutionException failure) {
      request.throwIfCancelled();
      throw GitFailures.translateTransferFailure(failure, connections.findLastResponse());
    }
  }

  /**
   * A socket read cannot be interrupted. If cancellation finds the command blocked in one, the
   * request ends without it, and the command aborts at its next progress report or timeout.
   */
  private <T> T callOnOwnThread(Callable<T> command)
      throws ExecutionException, InterruptedException {
    ExecutorService executor = Workers.createSerialExecutor("git-connection");
    Future<T> result = executor.submit(command);
    executor.shutdown();
    request.onCancel(() -> AFTER_GRACE_PERIOD.execute(() -> result.cancel(false)));
    return result.get();
  }

  private void configureTransport(Transport transport) {
    if (!(transport instanceof TransportHttp http)) {
      throw new ToolingException(
          "GIT_UNSUPPORTED_REMOTE", "The remote's scheme is neither https nor http");
    }
    http.setHttpConnectionFactory(connections);
    if (credential != null) {
      String username = credential.username().isEmpty() ? DEFAULT_USERNAME : credential.username();
      http.setCredentialsProvider(
          new UsernamePasswordCredentialsProvider(username, credential.token()));
    }
  }
}
