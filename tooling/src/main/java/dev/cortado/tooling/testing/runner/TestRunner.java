package dev.cortado.tooling.testing.runner;

import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.List;

/** Runs the selected tests in the project's own JVM, and writes their results to a report. */
public final class TestRunner {
  public static final String SELECTORS_FILE_NAME = "selectors.txt";
  public static final String REPORT_FILE_NAME = "report.txt";
  public static final String PLATFORM = "platform";
  public static final String JUNIT_4 = "junit4";

  private TestRunner() {}

  /** The arguments are the framework and the directory of the selectors file and the report. */
  public static void main(String[] arguments) throws IOException, ClassNotFoundException {
    Path directory = Path.of(arguments[1]);
    List<TestSelector> selectors =
        Files.readAllLines(directory.resolve(SELECTORS_FILE_NAME)).stream()
            .map(TestSelector::parseLine)
            .toList();
    ReportWriter report = new ReportWriter(directory.resolve(REPORT_FILE_NAME), System.out);
    if (arguments[0].equals(PLATFORM)) {
      PlatformRunner.runTests(selectors, report);
    } else {
      JUnit4Runner.runTests(selectors, report);
    }
    // A test may have left a non-daemon thread running.
    System.exit(report.hasFailures() ? 1 : 0);
  }
}
