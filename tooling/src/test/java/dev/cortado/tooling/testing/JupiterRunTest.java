package dev.cortado.tooling.testing;

import static org.assertj.core.api.Assertions.assertThat;
import static org.assertj.core.api.Assertions.assertThatThrownBy;

import java.io.IOException;
import java.nio.file.Path;
import java.util.Map;
import org.junit.jupiter.api.BeforeAll;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.api.io.TempDir;

class JupiterRunTest {
  private static final String JAR_PATTERN =
      "(junit-jupiter|junit-platform|opentest4j|apiguardian|assertj).*";
  private static final String SOURCE =
      """
      import static org.junit.jupiter.api.Assertions.*;
      import org.junit.jupiter.api.*;
      class SampleTest {
        @Test void passes() {}
        @Test void compares() { assertEquals("a & b", "a\\nb", "names"); }
        @Test void usesAssertJ() { org.assertj.core.api.Assertions.assertThat(1).isEqualTo(2); }
        @Test void throwsException() { Integer.parseInt("n/a"); }
        @Test @Disabled("later") void disabled() {}
        @Test void loadsGson() throws Exception { Class.forName("com.google.gson.Gson"); }
        @org.junit.jupiter.params.ParameterizedTest(name = "case {0}")
        @org.junit.jupiter.params.provider.ValueSource(ints = {1, 2})
        void isOdd(int value) { assertTrue(value % 2 == 1); }
        @Nested class Inner { @Test void nested() {} }
      }
      """;

  private static TestRunFixture fixture;
  private static Map<String, Map<String, String>> results;

  @BeforeAll
  static void runWholeClass(@TempDir Path root) throws IOException {
    fixture = TestRunFixture.compileSource(root, JAR_PATTERN, SOURCE);
    results = fixture.runTests(null);
  }

  @Test
  void reportsAPassedTest() {
    assertThat(results.get("passes()")).containsEntry("status", "passed").containsKey("durationMs");
  }

  @Test
  void separatesTheComparedValuesFromTheMessage() {
    assertThat(results.get("compares()"))
        .containsAllEntriesOf(Map.of("message", "names", "expected", "a & b", "actual", "a\nb"));
  }

  @Test
  void readsTheComparedValuesOfAssertJ() {
    assertThat(results.get("usesAssertJ()"))
        .containsAllEntriesOf(Map.of("expected", "2", "actual", "1"));
  }

  @Test
  void locatesAnExceptionAtTheLineOfTheTest() {
    assertThat(results.get("throwsException()"))
        .containsAllEntriesOf(Map.of("frameFileName", "SampleTest.java", "frameLine", "7"));
  }

  @Test
  void reportsWhyATestWasSkipped() {
    assertThat(results.get("disabled()"))
        .containsAllEntriesOf(Map.of("status", "skipped", "message", "later"));
  }

  @Test
  void reportsEachInvocationOfAParameterizedTest() {
    assertThat(results.get("case 1")).containsEntry("status", "passed");
    assertThat(results.get("case 2")).containsEntry("status", "failed");
  }

  @Test
  void runsNestedClasses() {
    assertThat(results.get("nested()")).containsEntry("status", "passed");
  }

  @Test
  void keepsTheToolingLibrariesOffTheClassPath() {
    assertThat(results.get("loadsGson()").get("message")).contains("ClassNotFoundException");
  }

  @Test
  void runsOnlyTheSelectedMethod() throws IOException {
    assertThat(fixture.runTests("isOdd"))
        .containsOnlyKeys("JUnit Jupiter", "SampleTest", "isOdd(int)", "case 1", "case 2");
  }

  @Test
  void rejectsJupiterWithoutTheLauncher(@TempDir Path root) {
    TestRunFixture apiOnly =
        TestRunFixture.compileSource(root, "junit-jupiter-api.*", "class SampleTest {}");

    assertThatThrownBy(() -> apiOnly.runTests(null))
        .hasFieldOrPropertyWithValue("code", "JUNIT_LAUNCHER_MISSING");
  }
}
