package dev.cortado.tooling.git;

import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.git.FileDiff.Line;
import java.nio.file.Files;
import org.junit.jupiter.api.Test;

class FileDiffTest extends GitFixture {
  @Test
  void showsOneEditedLineOfACrlfFileWithAByteOrderMark() throws Exception {
    writeFile("A.txt", "\uFEFFuno\r\ndos\r\ntres\r\n");
    commitAll();
    writeFile("A.txt", "\uFEFFuno\r\naño\r\ntres\r\n");

    assertThat(FileDiff.computeDiff(repository, "A.txt").lines())
        .containsExactly(
            new Line("hunk", 1, ""),
            new Line("context", 1, "uno"),
            new Line("removed", 2, "dos"),
            new Line("added", 2, "año"),
            new Line("context", 3, "tres"));
  }

  @Test
  void startsAHunkThreeLinesBeforeEachDistantEdit() throws Exception {
    writeFile("A.txt", "first\n" + "same\n".repeat(20) + "last\n");
    commitAll();
    writeFile("A.txt", "FIRST\n" + "same\n".repeat(20) + "LAST\n");

    assertThat(FileDiff.computeDiff(repository, "A.txt").lines())
        .filteredOn(line -> line.kind().equals("hunk"))
        .extracting(Line::lineNumber)
        .containsExactly(1, 19);
  }

  @Test
  void showsAnUntrackedFileAsAdded() throws Exception {
    writeFile("docs/C.txt", "c\n");

    assertThat(FileDiff.computeDiff(repository, "docs/C.txt").lines())
        .endsWith(new Line("added", 1, "c"));
  }

  @Test
  void showsADeletedFileAsRemoved() throws Exception {
    Files.delete(root.resolve("B.txt"));

    assertThat(FileDiff.computeDiff(repository, "B.txt").lines())
        .endsWith(new Line("removed", 1, "b"));
  }

  @Test
  void reportsABinaryFile() throws Exception {
    writeFile("A.txt", "\0\1\2");

    assertThat(FileDiff.computeDiff(repository, "A.txt").kind()).isEqualTo("binary");
  }

  @Test
  void reportsAFileOverTwoMegabytes() throws Exception {
    writeFile("A.txt", "a\n".repeat(1024 * 1024 + 1));

    assertThat(FileDiff.computeDiff(repository, "A.txt").kind()).isEqualTo("tooLarge");
  }
}
