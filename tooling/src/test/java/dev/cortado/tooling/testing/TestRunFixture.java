package dev.cortado.tooling.testing;

import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.TestServer;
import dev.cortado.tooling.testing.TestRunDirectory.ReportPage;
import dev.cortado.tooling.testing.TestingMethods.PrepareParams;
import dev.cortado.tooling.testing.TestingMethods.ReportParams;
import dev.cortado.tooling.testing.runner.TestSelector;
import java.io.File;
import java.io.IOException;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.stream.Collectors;
import java.util.stream.Stream;
import javax.tools.ToolProvider;

/** Compiles one test source against some of this build's jars, and runs it as the app does. */
record TestRunFixture(Path root, List<String> classPath) {
  /** {@code jarPattern} matches the file names of the jars that the project depends on. */
  static TestRunFixture compileSource(Path root, String jarPattern, String source) {
    String classes = root.resolve("classes").toString();
    List<String> classPath = new ArrayList<>(List.of(classes));
    Stream.of(System.getProperty("java.class.path").split(File.pathSeparator))
        .filter(entry -> new File(entry).getName().matches(jarPattern))
        .forEach(classPath::add);
    String file = TestServer.writeFile(root, "src/SampleTest.java", source).toString();
    String[] options = {
      "-nowarn", "-d", classes, "-cp", String.join(File.pathSeparator, classPath), file
    };
    assertThat(ToolProvider.getSystemJavaCompiler().run(null, null, null, options)).isZero();
    return new TestRunFixture(root, classPath);
  }

  /** Returns the merged events of each test and container, by its name. */
  Map<String, Map<String, String>> runTests(String methodName) throws IOException {
    try (TestServer server = TestServer.openUnconfiguredProject(root, root.resolve("cache"))) {
      PrepareParams params =
          new PrepareParams(classPath, List.of(new TestSelector("SampleTest", methodName)));
      List<String> command = new ArrayList<>();
      command.add(Path.of(System.getProperty("java.home"), "bin", "java").toString());
      command.addAll(List.of(server.sendRequest("testing/prepareRun", params, String[].class)));
      new ProcessBuilder(command)
          .redirectOutput(ProcessBuilder.Redirect.DISCARD)
          .redirectError(ProcessBuilder.Redirect.INHERIT)
          .start()
          .onExit()
          .join();
      return mergeEvents(
          server.sendRequest("testing/readReport", new ReportParams(0), ReportPage.class));
    }
  }

  private static Map<String, Map<String, String>> mergeEvents(ReportPage page) {
    Map<String, Map<String, String>> nodesById = new HashMap<>();
    for (Map<String, String> event : page.events()) {
      nodesById.computeIfAbsent(event.get("id"), id -> new HashMap<>()).putAll(event);
    }
    return nodesById.values().stream()
        .collect(Collectors.toMap(node -> node.get("name"), node -> node));
  }
}
