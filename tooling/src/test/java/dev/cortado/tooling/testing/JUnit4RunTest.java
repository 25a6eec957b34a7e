package dev.cortado.tooling.testing;

import static org.assertj.core.api.Assertions.assertThat;
import static org.assertj.core.api.Assertions.assertThatThrownBy;

import java.io.IOException;
import java.nio.file.Path;
import java.util.Map;
import org.junit.jupiter.api.BeforeAll;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.api.io.TempDir;

class JUnit4RunTest {
  private static final String JAR_PATTERN = "(junit-4|hamcrest).*";
  private static final String SOURCE =
      """
      import static org.junit.Assert.*;
      import org.junit.*;
      public class SampleTest {
        @Test public void passes() {}
        @Test public void comparesStrings() { assertEquals("cortado", "cortina"); }
        @Test public void matches() {
          org.hamcrest.MatcherAssert.assertThat(1, org.hamcrest.CoreMatchers.equalTo(2));
        }
        @Test @Ignore public void ignored() {}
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
    assertThat(results.get("passes")).containsEntry("status", "passed");
  }

  @Test
  void reportsComparedStringsWithoutJunitsBrackets() {
    assertThat(results.get("comparesStrings"))
        .containsAllEntriesOf(Map.of("expected", "cortado", "actual", "cortina", "frameLine", "5"));
  }

  @Test
  void readsTheComparedValuesOfHamcrest() {
    assertThat(results.get("matches"))
        .containsAllEntriesOf(Map.of("expected", "<2>", "actual", "<1>"));
  }

  @Test
  void reportsAnIgnoredTestAsSkipped() {
    assertThat(results.get("ignored")).containsEntry("status", "skipped");
  }

  @Test
  void runsOnlyTheSelectedMethod() throws IOException {
    assertThat(fixture.runTests("passes")).containsOnlyKeys("SampleTest", "passes");
  }

  @Test
  void reportsAFailedClassSetUpOnTheClass(@TempDir Path root) throws IOException {
    String source =
        """
        public class SampleTest {
          @org.junit.BeforeClass public static void connect() { throw new Error("no database"); }
          @org.junit.Test public void queries() {}
        }
        """;

    assertThat(TestRunFixture.compileSource(root, JAR_PATTERN, source).runTests(null))
        .extractingByKey("SampleTest")
        .hasFieldOrPropertyWithValue("message", "java.lang.Error: no database");
  }

  @Test
  void rejectsAClassPathWithoutJunit(@TempDir Path root) {
    TestRunFixture noLibraries = TestRunFixture.compileSource(root, "none", "class SampleTest {}");

    assertThatThrownBy(() -> noLibraries.runTests(null))
        .hasFieldOrPropertyWithValue("code", "JUNIT_MISSING");
  }
}
