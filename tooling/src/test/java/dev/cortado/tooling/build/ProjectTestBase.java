package dev.cortado.tooling.build;

import java.io.IOException;
import java.net.URISyntaxException;
import java.nio.file.Path;
import org.junit.jupiter.api.AfterEach;
import org.junit.jupiter.api.BeforeEach;
import org.junit.jupiter.api.io.TempDir;

/** Gives each test an empty {@link TestProject}. */
public abstract class ProjectTestBase {
  @TempDir protected Path temporaryDirectory;
  protected TestProject project;

  protected static Path getJarOf(Class<?> type) throws URISyntaxException {
    return Path.of(type.getProtectionDomain().getCodeSource().getLocation().toURI());
  }

  @BeforeEach
  protected void createProject() throws IOException {
    project = new TestProject(temporaryDirectory);
  }

  @AfterEach
  protected void closeProject() throws IOException {
    project.close();
  }
}
