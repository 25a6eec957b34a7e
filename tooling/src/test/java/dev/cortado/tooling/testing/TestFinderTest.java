package dev.cortado.tooling.testing;

import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.TestServer;
import dev.cortado.tooling.testing.TestFinder.ModuleTests;
import dev.cortado.tooling.testing.TestingMethods.FindParams;
import dev.cortado.tooling.testing.TestingMethods.FrameParams;
import dev.cortado.tooling.testing.runner.TestSelector;
import java.io.IOException;
import java.nio.file.Path;
import java.util.List;
import java.util.stream.Stream;
import org.junit.jupiter.api.AfterAll;
import org.junit.jupiter.api.BeforeAll;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.api.io.TempDir;

class TestFinderTest {
  private static final String TEST_PATH = "src/school/GradeTest.java";

  private static TestServer server;

  @BeforeAll
  static void openProject(@TempDir Path root) {
    TestServer.writeFile(root, "src/Grade.java", "package school; class Grade {}");
    TestServer.writeFile(
        root,
        TEST_PATH,
        """
        package school;
        import org.junit.jupiter.api.*;
        class GradeTest {
          @Test
          void rounds() {}

          @Nested class Limits {
            @Test void clamps() {}
          }
        }
        """);
    server = TestServer.openProject(root);
  }

  @AfterAll
  static void closeProject() throws IOException {
    server.close();
  }

  @Test
  void selectsOnlyTheClassesThatUseJunit() {
    assertThat(findTests(null, null)).containsExactly("school.GradeTest");
  }

  @Test
  void selectsTheMethodWhoseAnnotationIsOnTheLine() {
    assertThat(findTests(TEST_PATH, 4)).containsExactly("school.GradeTest#rounds");
  }

  @Test
  void selectsAMethodOfANestedClassByBinaryName() {
    assertThat(findTests(TEST_PATH, 8)).containsExactly("school.GradeTest$Limits#clamps");
  }

  @Test
  void selectsNothingBetweenMethods() {
    assertThat(findTests(TEST_PATH, 6)).isEmpty();
  }

  @Test
  void findsTheSourceOfAFrameWhosePackageDiffersFromItsDirectory() {
    FrameParams frame = new FrameParams("school.Grade$1", "Grade.java", null);

    assertThat(server.sendRequest("testing/findFrameSource", frame, String.class))
        .isEqualTo("src/Grade.java");
  }

  @Test
  void findsNoSourceForALibraryFrameWithTheSameFileName() {
    FrameParams frame = new FrameParams("org.library.Grade", "Grade.java", null);

    assertThat(server.sendRequest("testing/findFrameSource", frame, String.class)).isNull();
  }

  private static List<String> findTests(String path, Integer line) {
    return Stream.of(
            server.sendRequest(
                "testing/findTests", new FindParams(path, line), ModuleTests[].class))
        .flatMap(module -> module.selectors().stream())
        .map(TestSelector::formatLine)
        .toList();
  }
}
