package dev.cortado.tooling;

import static org.junit.jupiter.api.Assumptions.assumeTrue;

import java.nio.file.Files;
import java.nio.file.Path;

/** The running JDK's src.zip, which some distributions package separately. */
public final class JdkSources {
  private JdkSources() {}

  public static boolean isInstalled() {
    return Files.exists(Path.of(System.getProperty("java.home"), "lib/src.zip"));
  }

  /** Skips the calling test if src.zip is missing, except in CI, where the test must run. */
  public static void assumeInstalled() {
    assumeTrue(isInstalled() || System.getenv("CI") != null, "The JDK has no src.zip");
  }
}
