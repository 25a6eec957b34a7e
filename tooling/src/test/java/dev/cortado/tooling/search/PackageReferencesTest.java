package dev.cortado.tooling.search;

import static dev.cortado.tooling.TestServer.writeFile;
import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.TestServer;
import dev.cortado.tooling.lsp.Range;
import dev.cortado.tooling.search.PackageReferences.FileReferences;
import dev.cortado.tooling.search.PackageReferences.Params;
import java.io.IOException;
import java.nio.file.Path;
import java.util.List;
import org.junit.jupiter.api.io.TempDir;
import org.junit.jupiter.params.ParameterizedTest;
import org.junit.jupiter.params.provider.ValueSource;

class PackageReferencesTest {
  @TempDir Path root;

  /** {@code ORG} marks each expected reference to the package {@code org}. */
  @ParameterizedTest
  @ValueSource(
      strings = {
        "package ORG;",
        "package ORG.util;",
        "import ORG.Student; import ORG.util.*; import static ORG.Student.parse;",
        "import org.junit.Test; import org.junit.*;",
        "class A { ORG.Student first, second; Object o = new ORG.util.Grades.Entry(); }",
        "class A { int run(String org) { return org.length(); } String s = \"org.Student\"; }",
        "module org { exports ORG; opens ORG.util to org.junit; uses ORG.Student; }"
      })
  void findsOnlyReferencesToTheProjectsPackage(String expected) throws IOException {
    StringBuilder source = new StringBuilder(expected.replace("ORG", "org"));
    writeFile(root, "src/org/Student.java", "");
    writeFile(root, "src/org/util/Grades.java", "");
    writeFile(root, "src/Subject.java", source.toString());

    try (TestServer server = TestServer.openUnconfiguredProject(root, root.resolve("cache"))) {
      Params params = new Params("org", List.of("src/org"));
      for (FileReferences file :
          server.sendRequest("search/packageReferences", params, FileReferences[].class)) {
        for (Range range : file.ranges()) {
          source.replace(range.start().character(), range.end().character(), "ORG");
        }
      }
    }

    assertThat(source).hasToString(expected);
  }
}
