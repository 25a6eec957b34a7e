package dev.cortado.tooling.assist;

import dev.cortado.tooling.TestServer;
import dev.cortado.tooling.workspace.ProjectModel;
import java.io.IOException;
import java.nio.file.Path;
import java.util.List;
import org.junit.jupiter.api.AfterAll;
import org.junit.jupiter.api.AfterEach;
import org.junit.jupiter.api.BeforeAll;
import org.junit.jupiter.api.TestInstance;
import org.junit.jupiter.api.io.TempDir;

/** Shares one server between the tests of a class. Its project has {@code school.Student}. */
@TestInstance(TestInstance.Lifecycle.PER_CLASS)
public abstract class EditorTestCase {
  private static final String STUDENT =
      """
      package school;

      import java.util.List;

      /**
       * A student and their grades.
       *
       * @see #addGrade(double, String...)
       */
      public class Student {
        private int secret;
        protected int seat;
        int section;
        public int semester;

        /** Enrols a student. */
        public Student(String name) {}

        /** Adds a pass. */
        public void addGrade() {}

        /**
         * Adds a grade.
         *
         * @param grade from 0 to 10
         * @return the new average
         * @throws IllegalArgumentException if {@code grade} is negative
         */
        public double addGrade(double grade, String... notes) { return grade; }

        /** Returns a {@link List}. */
        public List<Double> getGrades() { return null; }
      }
      """;

  protected EditorFixture editor;

  @BeforeAll
  protected void startServer(@TempDir Path root) {
    TestServer.writeFile(root, "src/school/Student.java", STUDENT);
    editor = new EditorFixture(root);
  }

  @AfterEach
  protected void restoreConfiguration() {
    editor.configureProject(ProjectModel.DEFAULT_LANGUAGE_LEVEL, List.of());
  }

  @AfterAll
  protected void stopServer() throws IOException {
    editor.close();
  }
}
