package dev.cortado.tooling.dependencies;

import java.io.IOException;
import java.nio.file.Path;
import org.junit.jupiter.api.AfterEach;
import org.junit.jupiter.api.BeforeEach;
import org.junit.jupiter.api.io.TempDir;

/** Gives each test an empty cache in {@code home}, and an empty repository as its mirror. */
public abstract class RepositoryFixture {
  @TempDir protected Path home;
  protected TestRepository repository;

  @BeforeEach
  protected void startRepository() throws IOException {
    repository = new TestRepository(home);
  }

  @AfterEach
  protected void stopRepository() {
    repository.close();
  }
}
