package dev.cortado.tooling.git;

import dev.cortado.tooling.git.GuardedConnectionFactory.Response;
import dev.cortado.tooling.rpc.ResponseErrors;
import dev.cortado.tooling.rpc.ToolingException;
import java.net.ConnectException;
import java.net.HttpURLConnection;
import java.net.NoRouteToHostException;
import java.net.UnknownHostException;
import java.util.Map;
import java.util.Objects;
import java.util.Optional;
import java.util.stream.Stream;
import javax.net.ssl.SSLHandshakeException;
import org.eclipse.jgit.dircache.InvalidPathException;
import org.eclipse.jgit.errors.LargeObjectException;
import org.eclipse.jgit.errors.NoRemoteRepositoryException;
import org.eclipse.jgit.errors.TransportException;

/** Gives JGit's deeply wrapped exceptions the codes that the app translates. */
final class GitFailures {
  /** JGit has no exception type for a remote whose default branch was never pushed. */
  private static final String MISSING_HEAD_MESSAGE = "Remote branch 'HEAD' not found";

  private GitFailures() {}

  /** Returns the coded form of a local operation's {@code failure}, or {@code failure} itself. */
  static Exception translateFailure(Exception failure) {
    return findLocalCause(failure).map(Exception.class::cast).orElse(failure);
  }

  static Exception translateTransferFailure(Exception failure, Optional<Response> lastResponse) {
    return findLocalCause(failure)
        .or(() -> lastResponse.flatMap(GitFailures::findHttpCause))
        .or(() -> findNetworkCause(failure))
        .map(Exception.class::cast)
        .orElse(failure);
  }

  private static Optional<ToolingException> findLocalCause(Exception failure) {
    if (ResponseErrors.isStorageFull(failure)) {
      return createFailure("LOW_STORAGE", failure);
    }
    if (hasCause(failure, OutOfMemoryError.class)
        || hasCause(failure, LargeObjectException.class)) {
      return createFailure("GIT_OBJECT_TOO_LARGE", failure);
    }
    if (hasCause(failure, InvalidPathException.class)) {
      return createFailure("GIT_UNSAFE_PATH", failure);
    }
    return streamCauses(failure)
        .filter(ToolingException.class::isInstance)
        .map(ToolingException.class::cast)
        .findFirst();
  }

  private static Optional<ToolingException> findHttpCause(Response response) {
    if (response.statusCode() == HttpURLConnection.HTTP_OK && response.isGitProtocol()) {
      return Optional.empty();
    }
    String code =
        switch (response.statusCode()) {
          case HttpURLConnection.HTTP_UNAUTHORIZED ->
              response.isFromOtherHost() ? "GIT_REDIRECTED" : "GIT_AUTHENTICATION_FAILED";
          case HttpURLConnection.HTTP_FORBIDDEN -> "GIT_ACCESS_DENIED";
          case HttpURLConnection.HTTP_OK,
              HttpURLConnection.HTTP_NOT_FOUND,
              HttpURLConnection.HTTP_GONE ->
              "GIT_REPOSITORY_NOT_FOUND";
          default -> "GIT_SERVER_ERROR";
        };
    return Optional.of(
        new ToolingException(
            code,
            response.remoteHost() + " responded with status " + response.statusCode(),
            Map.of("host", response.remoteHost(), "statusCode", response.statusCode())));
  }

  private static Optional<ToolingException> findNetworkCause(Exception failure) {
    if (hasCause(failure, UnknownHostException.class)
        || hasCause(failure, ConnectException.class)
        || hasCause(failure, NoRouteToHostException.class)) {
      return createFailure("GIT_HOST_UNREACHABLE", failure);
    }
    if (hasCause(failure, SSLHandshakeException.class)) {
      return createFailure("GIT_TLS_FAILED", failure);
    }
    if (hasCause(failure, NoRemoteRepositoryException.class)) {
      return createFailure("GIT_REPOSITORY_NOT_FOUND", failure);
    }
    if (failure.toString().contains(MISSING_HEAD_MESSAGE)) {
      return createFailure("GIT_NO_DEFAULT_BRANCH", failure);
    }
    if (hasCause(failure, TransportException.class)) {
      return createFailure("GIT_CONNECTION_LOST", failure);
    }
    return Optional.empty();
  }

  private static Optional<ToolingException> createFailure(String code, Exception failure) {
    return Optional.of(new ToolingException(code, failure.toString()));
  }

  private static boolean hasCause(Throwable failure, Class<? extends Throwable> type) {
    return streamCauses(failure).anyMatch(type::isInstance);
  }

  private static Stream<Throwable> streamCauses(Throwable failure) {
    return Stream.iterate(failure, Objects::nonNull, Throwable::getCause);
  }
}
