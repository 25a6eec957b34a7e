package dev.cortado.tooling.git;

import static org.assertj.core.api.Assertions.assertThat;

import java.net.URI;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.params.ParameterizedTest;
import org.junit.jupiter.params.provider.CsvSource;

class GitCredentialTest {
  @ParameterizedTest
  @CsvSource({
    "example.com, https://example.com/a.git, true",
    "example.com, https://EXAMPLE.com:443/a.git, true",
    "127.0.0.1:8082, http://127.0.0.1:8082/a.git, true",
    "example.com, http://example.com/a.git, false",
    "example.com, https://example.com:8443/a.git, false",
    "example.com, https://git.example.com/a.git, false",
    "example.com, https://example.com@example.org/a.git, false",
    "localhost.example.com, http://localhost.example.com/a.git, false"
  })
  void appliesOnlyToItsHostOverAConfidentialConnection(
      String remoteHost, String url, boolean expected) throws Exception {
    GitCredential credential = new GitCredential(remoteHost, "user", "secret");

    assertThat(credential.appliesTo(URI.create(url).toURL())).isEqualTo(expected);
  }

  @Test
  void omitsTheTokenFromItsStringForm() {
    assertThat(new GitCredential("example.com", "user", "secret").toString())
        .doesNotContain("secret");
  }
}
