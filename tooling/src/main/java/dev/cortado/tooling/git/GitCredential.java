package dev.cortado.tooling.git;

import java.net.URL;
import java.util.Set;

/**
 * A token and the only server that may receive it.
 *
 * @param remoteHost a host name, with {@code :port} unless the port is the scheme's default
 */
record GitCredential(String remoteHost, String username, String token) {
  private static final Set<String> LOOPBACK_HOSTS = Set.of("localhost", "127.0.0.1", "[::1]");

  /** Returns the host of {@code url} in the form of {@link #remoteHost}. */
  static String formatRemoteHost(URL url) {
    boolean hasDefaultPort = url.getPort() == -1 || url.getPort() == url.getDefaultPort();
    return hasDefaultPort ? url.getHost() : url.getHost() + ":" + url.getPort();
  }

  boolean appliesTo(URL url) {
    boolean isConfidential =
        url.getProtocol().equals("https") || LOOPBACK_HOSTS.contains(url.getHost());
    return isConfidential && formatRemoteHost(url).equalsIgnoreCase(remoteHost);
  }

  @Override
  public String toString() {
    return "GitCredential[remoteHost=" + remoteHost + "]";
  }
}
