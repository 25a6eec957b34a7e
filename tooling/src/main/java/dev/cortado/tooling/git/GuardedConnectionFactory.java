package dev.cortado.tooling.git;

import java.io.IOException;
import java.net.Proxy;
import java.net.URL;
import java.security.SecureRandom;
import java.util.Optional;
import javax.net.ssl.HostnameVerifier;
import javax.net.ssl.KeyManager;
import javax.net.ssl.TrustManager;
import org.eclipse.jgit.transport.http.HttpConnection;
import org.eclipse.jgit.transport.http.HttpConnectionFactory;
import org.eclipse.jgit.transport.http.JDKHttpConnection;
import org.eclipse.jgit.util.HttpSupport;

/**
 * Creates the HTTP connections of one transfer. JGit answers a challenge from any host that it was
 * redirected to, so each connection withholds the credential unless it applies to its own URL.
 */
final class GuardedConnectionFactory implements HttpConnectionFactory {
  /**
   * What a failure's cause is derived from.
   *
   * @param isGitProtocol false for a web page, such as a captive portal's
   * @param isFromOtherHost true after a redirect to a different host or port
   */
  record Response(
      int statusCode, boolean isGitProtocol, String remoteHost, boolean isFromOtherHost) {}

  private final GitCredential credential;
  private String firstRemoteHost;
  private Response lastResponse;

  /** {@code credential} is null for anonymous access. */
  GuardedConnectionFactory(GitCredential credential) {
    this.credential = credential;
  }

  /** JGit reports an HTTP status only inside the text of an exception. */
  Optional<Response> findLastResponse() {
    return Optional.ofNullable(lastResponse);
  }

  @Override
  public HttpConnection create(URL url) throws IOException {
    return create(url, Proxy.NO_PROXY);
  }

  @Override
  public HttpConnection create(URL url, Proxy proxy) throws IOException {
    if (firstRemoteHost == null) {
      firstRemoteHost = GitCredential.formatRemoteHost(url);
    }
    lastResponse = null;
    return new GuardedConnection(url, proxy);
  }

  private final class GuardedConnection extends JDKHttpConnection {
    GuardedConnection(URL url, Proxy proxy) throws IOException {
      super(url, proxy);
    }

    @Override
    public void setRequestProperty(String name, String value) {
      boolean isAuthorized = credential != null && credential.appliesTo(getURL());
      if (isAuthorized || !name.equalsIgnoreCase(HttpSupport.HDR_AUTHORIZATION)) {
        super.setRequestProperty(name, value);
      }
    }

    @Override
    public int getResponseCode() throws IOException {
      int statusCode = super.getResponseCode();
      String remoteHost = GitCredential.formatRemoteHost(getURL());
      boolean isGitProtocol = String.valueOf(getContentType()).startsWith("application/x-git-");
      lastResponse =
          new Response(statusCode, isGitProtocol, remoteHost, !remoteHost.equals(firstRemoteHost));
      return statusCode;
    }

    /** Keeps certificate validation, which {@code http.sslVerify} would disable through this. */
    @Override
    public void configure(KeyManager[] keys, TrustManager[] trust, SecureRandom random) {}

    /** Keeps host name validation, for the same reason. */
    @Override
    public void setHostnameVerifier(HostnameVerifier verifier) {}
  }
}
