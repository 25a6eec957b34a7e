package dev.cortado.tooling.assist;

import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.TestServer;
import java.nio.file.Path;
import java.util.spi.ToolProvider;
import java.util.stream.Stream;

/** Builds {@code greeter.jar}, a library with one interface, and its source jar. */
public final class LibraryFixture {
  private static final String SOURCE =
      """
      package org.example;

      public interface Greeter {
        /** Greets a person. */
        String greet(String person);
      }
      """;

  private LibraryFixture() {}

  public static Path createJar(Path directory) {
    Path source = TestServer.writeFile(directory, "sources/org/example/Greeter.java", SOURCE);
    Path classes = directory.resolve("classes");
    Path jar = directory.resolve("greeter.jar");
    runTool("javac", "-d", classes, source);
    runTool("jar", "cf", jar, "-C", classes, ".");
    return jar;
  }

  public static void createSourceJar(Path directory) {
    runTool(
        "jar",
        "cf",
        directory.resolve("greeter-sources.jar"),
        "-C",
        directory.resolve("sources"),
        ".");
  }

  private static void runTool(String name, Object... arguments) {
    String[] strings = Stream.of(arguments).map(Object::toString).toArray(String[]::new);
    assertThat(ToolProvider.findFirst(name).orElseThrow().run(System.out, System.err, strings))
        .isZero();
  }
}
