package dev.cortado.tooling.archive;

import static java.nio.charset.StandardCharsets.ISO_8859_1;
import static java.nio.charset.StandardCharsets.UTF_8;
import static org.assertj.core.api.Assertions.assertThat;
import static org.assertj.core.api.Assertions.assertThatThrownBy;

import dev.cortado.tooling.TestServer;
import dev.cortado.tooling.archive.ArchiveExtractor.Limits;
import dev.cortado.tooling.archive.ArchiveMethods.CreateParams;
import dev.cortado.tooling.archive.ArchiveMethods.ExtractParams;
import dev.cortado.tooling.archive.ArchiveMethods.ExtractResult;
import java.io.IOException;
import java.nio.ByteBuffer;
import java.nio.ByteOrder;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.List;
import java.util.zip.ZipEntry;
import java.util.zip.ZipFile;
import org.apache.commons.compress.archivers.zip.UnixStat;
import org.apache.commons.compress.archivers.zip.ZipArchiveEntry;
import org.apache.commons.compress.archivers.zip.ZipArchiveOutputStream;
import org.junit.jupiter.api.AfterAll;
import org.junit.jupiter.api.BeforeEach;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.api.io.TempDir;
import org.junit.jupiter.params.ParameterizedTest;
import org.junit.jupiter.params.provider.ValueSource;

class ArchiveMethodsTest {
  /** {@code unixMode} is 0 for an entry made on Windows. */
  private record Entry(String name, String text, int unixMode) {
    Entry(String name, String text) {
      this(name, text, UnixStat.FILE_FLAG | UnixStat.DEFAULT_FILE_PERM);
    }
  }

  private static final TestServer SERVER = TestServer.startWithoutProject();
  private static final String OVERSIZED_TEXT = "x".repeat(1024 * 1024 + 1);

  @TempDir Path temporaryDirectory;
  @TempDir Path outputDirectory;
  private Path archivePath;
  private Path projectRoot;

  @BeforeEach
  void resolvePaths() {
    archivePath = temporaryDirectory.resolve("project.zip");
    projectRoot = temporaryDirectory.resolve("tarea");
  }

  @AfterAll
  static void stopServer() throws IOException {
    SERVER.close();
  }

  @ParameterizedTest
  @ValueSource(
      strings = {
        "src/Main.java",
        "lab/src/Main.java",
        "lab/lab/src/Main.java",
        "lab\\src\\Main.java"
      })
  void findsTheProjectInsideWrappingDirectories(String name) throws IOException {
    writeArchive("UTF-8", new Entry(name, "class Main {}"), new Entry("__MACOSX/._lab", ""));

    assertThat(extractArchive().resolve("src/Main.java")).hasContent("class Main {}");
  }

  @Test
  void keepsATopLevelPackageDirectory() throws IOException {
    writeArchive("UTF-8", new Entry("tarea/Main.java", "package tarea;"));

    assertThat(extractArchive().resolve("tarea/Main.java")).exists();
  }

  @Test
  void decodesAnAccentedNameFromWindows() throws IOException {
    writeArchive("IBM850", new Entry("ÁreaAño.java", "", 0));

    assertThat(extractArchive().resolve("ÁreaAño.java")).exists();
  }

  @Test
  void composesAnAccentedNameFromMacOs() throws IOException {
    writeArchive("UTF-8", new Entry("An\u0303o.java", ""));

    assertThat(extractArchive().resolve("Año.java")).exists();
  }

  @Test
  void refusesANameInAnUndeclaredEncoding() throws IOException {
    writeArchive("ISO-8859-1", new Entry("Año.java", ""));

    assertExtractionFailsWith("ARCHIVE_NAME_ENCODING");
  }

  @ParameterizedTest
  @ValueSource(
      strings = {"../outside.txt", "a/../../outside.txt", "..\\outside.txt", "C:/outside.txt"})
  void refusesAnEntryOutsideTheProjectBeforeWriting(String name) throws IOException {
    writeArchive("UTF-8", new Entry("Main.java", ""), new Entry(name, ""));

    assertExtractionFailsWith("ARCHIVE_UNSAFE_ENTRY");

    assertThat(outputDirectory).isEmptyDirectory();
  }

  @Test
  void refusesAnAbsoluteEntry() throws IOException {
    writeArchive("UTF-8", new Entry(temporaryDirectory.resolve("outside.txt").toString(), ""));

    assertExtractionFailsWith("ARCHIVE_UNSAFE_ENTRY");
  }

  @Test
  void extractsALinkAsARegularFile() throws IOException {
    writeArchive("UTF-8", new Entry("link", "..", UnixStat.LINK_FLAG | UnixStat.DEFAULT_LINK_PERM));

    assertThat(extractArchive().resolve("link")).isRegularFile().hasContent("..");
  }

  @Test
  void refusesContentOverTheSizeLimitBeforeWriting() throws IOException {
    writeArchive("UTF-8", new Entry("Main.java", ""), new Entry("data.txt", OVERSIZED_TEXT));

    assertExtractionFailsWith("ARCHIVE_TOO_LARGE");

    assertThat(outputDirectory).isEmptyDirectory();
  }

  @Test
  void writesNoMoreThanAnEntryDeclares() throws IOException {
    writeArchive("UTF-8", new Entry("data.txt", OVERSIZED_TEXT));
    byte[] bytes = Files.readAllBytes(archivePath);
    int headerOffset = new String(bytes, ISO_8859_1).lastIndexOf("PK\1\2");
    ByteBuffer.wrap(bytes).order(ByteOrder.LITTLE_ENDIAN).putInt(headerOffset + ZipFile.CENLEN, 10);
    Files.write(archivePath, bytes);

    assertExtractionFailsWith("ARCHIVE_INVALID");

    assertThat(outputDirectory.resolve("data.txt")).hasSize(10);
  }

  @Test
  void refusesTwoEntriesOfOneName() throws IOException {
    writeArchive("UTF-8", new Entry("Main.java", "first"), new Entry("Main.java", "second"));

    assertExtractionFailsWith("ARCHIVE_DUPLICATE_ENTRY");
  }

  @Test
  void refusesAnArchiveWithoutFiles() throws IOException {
    writeArchive("UTF-8", new Entry("lab/", ""));

    assertExtractionFailsWith("ARCHIVE_EMPTY");
  }

  @Test
  void refusesAFileThatIsNotAZip() throws IOException {
    Files.writeString(archivePath, "Rar!");

    assertExtractionFailsWith("ARCHIVE_INVALID");
  }

  @Test
  void exportsNeitherBuildOutputNorGitData() throws IOException {
    List.of("pom.xml", "src/build/Step.java", "target/a.jar", "build/classes/A.class", ".git/HEAD")
        .forEach(path -> TestServer.writeFile(projectRoot, path, ""));

    exportProject();

    assertThat(listFileNames()).containsExactly("tarea/pom.xml", "tarea/src/build/Step.java");
  }

  @Test
  void exportsALinkWithoutItsTarget() throws IOException {
    TestServer.writeFile(temporaryDirectory, "other/Private.java", "");
    Files.createSymbolicLink(Files.createDirectory(projectRoot).resolve("link"), Path.of(".."));

    exportProject();

    assertThat(listFileNames()).containsExactly("tarea/link");
  }

  @Test
  void importsAnExportByteForByte() throws IOException {
    Path source = TestServer.writeFile(projectRoot, "src/Año.java", "\uFEFFclass Año {}\r\n");

    exportProject();

    assertThat(extractArchive().resolve("src/Año.java")).hasSameBinaryContentAs(source);
  }

  @Test
  void keepsTheExecutableModeThroughExportAndImport() {
    TestServer.writeFile(projectRoot, "gradlew", "").toFile().setExecutable(true);

    exportProject();

    assertThat(extractArchive().resolve("gradlew")).isExecutable();
  }

  /** Writes the names in {@code encoding} without the UTF-8 flag, as desktop systems do. */
  private void writeArchive(String encoding, Entry... entries) throws IOException {
    try (ZipArchiveOutputStream archive = new ZipArchiveOutputStream(archivePath)) {
      archive.setEncoding(encoding);
      archive.setUseLanguageEncodingFlag(false);
      for (Entry entry : entries) {
        ZipArchiveEntry zipEntry = new ZipArchiveEntry(entry.name());
        if (entry.unixMode() != 0) {
          zipEntry.setUnixMode(entry.unixMode());
        }
        archive.putArchiveEntry(zipEntry);
        archive.write(entry.text().getBytes(UTF_8));
        archive.closeArchiveEntry();
      }
    }
  }

  private Path extractArchive() {
    ExtractParams params =
        new ExtractParams(archivePath.toString(), outputDirectory.toString(), new Limits(10, 1));
    return Path.of(
        SERVER.sendRequest("archive/extract", params, ExtractResult.class).projectDirectory());
  }

  private void assertExtractionFailsWith(String expectedCode) {
    assertThatThrownBy(this::extractArchive).hasFieldOrPropertyWithValue("code", expectedCode);
  }

  private void exportProject() {
    SERVER.sendRequest(
        "archive/create", new CreateParams(projectRoot.toString(), archivePath.toString()));
  }

  private List<String> listFileNames() throws IOException {
    try (ZipFile archive = new ZipFile(archivePath.toFile())) {
      return archive.stream().filter(entry -> !entry.isDirectory()).map(ZipEntry::getName).toList();
    }
  }
}
