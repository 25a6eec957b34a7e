package dev.cortado.tooling.testing;

import static java.nio.charset.StandardCharsets.UTF_8;

import dev.cortado.tooling.rpc.ToolingException;
import dev.cortado.tooling.testing.runner.TestRunner;
import dev.cortado.tooling.testing.runner.TestSelector;
import dev.cortado.tooling.workspace.Workspace;
import java.io.File;
import java.io.IOException;
import java.io.InputStream;
import java.net.URLDecoder;
import java.nio.file.Files;
import java.nio.file.Path;
import java.nio.file.StandardCopyOption;
import java.util.List;
import java.util.Map;
import java.util.stream.Collectors;
import java.util.stream.Stream;
import java.util.zip.ZipFile;

/** Holds the runner's classes, the selectors and the report of the project's current test run. */
final class TestRunDirectory {
  record ReportPage(List<Map<String, String>> events, long nextOffset) {}

  private static final List<String> RUNNER_CLASS_NAMES =
      List.of(
          "Failures",
          "JUnit4Runner",
          "JUnit4Runner$SelectorFilter",
          "PlatformRunner",
          "ReportWriter",
          "ReportWriter$Node",
          "TestRunner",
          "TestSelector");

  private final Workspace workspace;

  TestRunDirectory(Workspace workspace) {
    this.workspace = workspace;
  }

  /** Empties the report, and returns the JVM's class path, main class and program arguments. */
  List<String> prepareRun(List<String> classPath, List<TestSelector> selectors) throws IOException {
    String framework = detectFramework(classPath);
    Path directory = getDirectory();
    Path classDirectory = directory.resolve("classes");
    copyRunnerClasses(classDirectory);
    Files.write(
        directory.resolve(TestRunner.SELECTORS_FILE_NAME),
        selectors.stream().map(TestSelector::formatLine).toList());
    // The JVM of an earlier run can still be writing, and must keep the old file.
    Files.deleteIfExists(directory.resolve(TestRunner.REPORT_FILE_NAME));
    Files.createFile(directory.resolve(TestRunner.REPORT_FILE_NAME));

    String fullClassPath =
        String.join(File.pathSeparator, classPath) + File.pathSeparator + classDirectory;
    return List.of(
        "-cp", fullClassPath, TestRunner.class.getName(), framework, directory.toString());
  }

  /** Returns the events of the complete lines that follow the byte {@code offset}. */
  ReportPage readReport(long offset) throws IOException {
    try (InputStream report =
        Files.newInputStream(getDirectory().resolve(TestRunner.REPORT_FILE_NAME))) {
      report.skipNBytes(offset);
      // Form encoding produces ASCII, so characters and bytes correspond.
      String text = new String(report.readAllBytes(), UTF_8);
      String completeLines = text.substring(0, text.lastIndexOf('\n') + 1);
      return new ReportPage(
          completeLines.lines().map(TestRunDirectory::parseEvent).toList(),
          offset + completeLines.length());
    }
  }

  private Path getDirectory() {
    return workspace.getCacheDirectory().resolve("testing");
  }

  private static Map<String, String> parseEvent(String line) {
    return Stream.of(line.split("&"))
        .map(field -> field.split("=", 2))
        .collect(Collectors.toMap(field -> field[0], field -> URLDecoder.decode(field[1], UTF_8)));
  }

  private static String detectFramework(List<String> classPath) throws IOException {
    if (containsClass(classPath, "org/junit/platform/launcher/Launcher")) {
      return TestRunner.PLATFORM;
    }
    if (containsClass(classPath, "org/junit/jupiter/api/Test")) {
      throw new ToolingException(
          "JUNIT_LAUNCHER_MISSING", "classPath holds Jupiter but no junit-platform-launcher");
    }
    if (containsClass(classPath, "org/junit/runner/JUnitCore")) {
      return TestRunner.JUNIT_4;
    }
    throw new ToolingException("JUNIT_MISSING", "classPath holds neither JUnit 4 nor Jupiter");
  }

  private static boolean containsClass(List<String> classPath, String internalName)
      throws IOException {
    for (String entry : classPath) {
      if (entry.endsWith(".jar")) {
        try (ZipFile jar = new ZipFile(entry)) {
          if (jar.getEntry(internalName + ".class") != null) {
            return true;
          }
        }
      }
    }
    return false;
  }

  private static void copyRunnerClasses(Path classDirectory) throws IOException {
    Path packageDirectory =
        classDirectory.resolve(TestRunner.class.getPackageName().replace('.', '/'));
    Files.createDirectories(packageDirectory);
    for (String className : RUNNER_CLASS_NAMES) {
      String fileName = className + ".class";
      try (InputStream bytecode = TestRunner.class.getResourceAsStream(fileName)) {
        Files.copy(
            bytecode, packageDirectory.resolve(fileName), StandardCopyOption.REPLACE_EXISTING);
      }
    }
  }
}
