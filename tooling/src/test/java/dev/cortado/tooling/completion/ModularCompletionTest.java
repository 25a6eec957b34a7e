package dev.cortado.tooling.completion;

import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.TestServer;
import dev.cortado.tooling.assist.EditorFixture;
import java.io.IOException;
import java.nio.file.Path;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.api.io.TempDir;

class ModularCompletionTest {
  @Test
  void offersOnlyTheClassesOfRequiredModules(@TempDir Path root) throws IOException {
    TestServer.writeFile(root, "src/module-info.java", "module app { requires java.sql; }");
    TestServer.writeFile(root, "src/Main.java", "package app; class Main {}");

    try (EditorFixture editor = new EditorFixture(root)) {
      CompletionList list =
          editor.sendRequest(
              "textDocument/completion",
              "package app; class Main { Statement‸ }",
              CompletionList.class);

      assertThat(list.items())
          .extracting(item -> item.labelDetails().description())
          .contains("java.sql")
          .doesNotContain("java.beans");
    }
  }
}
