package dev.cortado.tooling.build;

import static org.assertj.core.api.Assertions.assertThat;
import static org.assertj.core.api.Assertions.assertThatThrownBy;

import dev.cortado.tooling.TestServer;
import dev.cortado.tooling.build.CompileResult.MainClass;
import dev.cortado.tooling.workspace.ProjectModel;
import java.nio.ByteBuffer;
import java.nio.charset.StandardCharsets;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.List;
import java.util.Map;
import org.junit.jupiter.api.Test;

class ProjectBuilderTest extends ProjectTestBase {
  private static final int MAJOR_VERSION_OFFSET = 6;
  private static final int JAVA_9_MAJOR_VERSION = 53;

  @Test
  void writesJava9ClassesToBuildClasses() throws Exception {
    project.writeFile("src/a/A.java", "package a; class A {}");

    project.buildSuccessfully();

    byte[] bytes = Files.readAllBytes(project.resolvePath("build/classes/a/A.class"));
    assertThat((int) ByteBuffer.wrap(bytes).getShort(MAJOR_VERSION_OFFSET))
        .isEqualTo(JAVA_9_MAJOR_VERSION);
  }

  @Test
  void listsOnlyClassesWithALaunchableMainMethod() {
    project.writeFile(
        "src/a/A.java",
        """
        package a;
        class A {
          public static void main(String... arguments) {}
          static class Nested { public static void main(String arguments[]) {} }
          static class Instance { public void main(String[] arguments) {} }
          static class Numbers { public static void main(int[] arguments) {} }
        }
        """);

    assertThat(project.buildSuccessfully().mainClasses())
        .containsExactly(
            new MainClass("a.A", "src/a/A.java", ""),
            new MainClass("a.A$Nested", "src/a/A.java", ""));
  }

  @Test
  void compilesAByteOrderMarkCrlfAndAccents() throws Exception {
    project.writeFile(
        "src/Año.java",
        "\uFEFFpublic class Año {\r\n  public static String VALUE = \"¿ñ?\";\r\n}\r\n");
    project.buildSuccessfully();
    project.writeFile(
        "src/Main.java", "public class Main { public static String VALUE = Año.VALUE; }");

    assertThat(project.buildAndReadValue("Main")).isEqualTo("¿ñ?");
  }

  @Test
  void countsNoByteOrderMarkOrCarriageReturnInAColumn() throws Exception {
    project.writeFile("src/A.java", "\uFEFFclass A { X first;\r\n  Y second; }\r\n");

    assertThat(project.buildProject(Map.of()).diagnostics())
        .extracting(error -> error.line() + ":" + error.col())
        .containsExactly("1:11", "2:3");
  }

  @Test
  void reportsOnlyTheEncodingOfAUtf16File() throws Exception {
    Files.createDirectory(project.resolvePath("src"));
    Files.writeString(project.resolvePath("src/A.java"), "class A {}", StandardCharsets.UTF_16);

    assertThat(project.listBuildErrors())
        .containsExactly("src/A.java:1:cortado.err.invalid.encoding");
  }

  @Test
  void failsOnAFileThatIsNotUtf8() throws Exception {
    Files.createDirectory(project.resolvePath("src"));
    Files.writeString(
        project.resolvePath("src/A.java"),
        "class A {\n  String text = \"año\"; }",
        StandardCharsets.ISO_8859_1);

    assertThat(project.listBuildErrors())
        .containsExactly("src/A.java:2:cortado.err.invalid.encoding");
  }

  @Test
  void findsAClassWhosePackageDiffersFromItsDirectory() throws Exception {
    project.writeFile("src/B.java", "package tarea; class B { static int count = 4; }");
    project.openFile(
        "src/A.java", "package tarea; public class A { public static int VALUE = B.count; }");

    assertThat(project.buildAndReadValue("tarea.A")).isEqualTo(4);
  }

  @Test
  void removesStaleClasses() throws Exception {
    project.writeFile("src/A.java", "class A { class Inner {} }");
    project.writeFile("src/b/B.java", "package b; class B {}");
    project.buildSuccessfully();

    project.writeFile("src/A.java", "class A {}");
    Files.delete(project.resolvePath("src/b/B.java"));
    project.buildSuccessfully();

    assertThat(project.resolvePath("build/classes").toFile().list()).containsExactly("A.class");
  }

  @Test
  void copiesAChangedResource() {
    project.writeFile("src/config/app.properties", "a=1");
    project.buildSuccessfully();

    project.writeFile("src/config/app.properties", "a=22");
    project.buildSuccessfully();

    assertThat(project.resolvePath("build/classes/config/app.properties")).hasContent("a=22");
  }

  @Test
  void restoresADeletedClassFile() throws Exception {
    project.writeFile("src/A.java", "class A {}");
    project.buildSuccessfully();

    Files.delete(project.resolvePath("build/classes/A.class"));
    project.buildSuccessfully();

    assertThat(project.resolvePath("build/classes/A.class")).exists();
  }

  @Test
  void keepsASnapshotUnchangedByARebuild() throws Exception {
    project.writeFile("src/A.java", "public class A { public static int VALUE = 1; }");
    CompileResult result =
        project.buildProject(
            Map.of("snapshotDirectory", temporaryDirectory.resolve("snapshot").toString()));

    project.writeFile("src/A.java", "public class A { public static int VALUE = 2; }");
    project.buildSuccessfully();

    assertThat(TestProject.readValue(result.modules().get(0).runtimeClassPath(), "A")).isEqualTo(1);
  }

  @Test
  void clearsTheErrorsOfAnExcludedFile() {
    project.writeFile("src/Broken.java", "class Broken {");
    assertThat(project.listBuildErrors()).hasSize(1);

    project.setModel(
        new ProjectModel(
            ProjectModel.createPlainModel().modules(), 9, List.of("src/Broken.java"), false));

    assertThat(project.listBuildErrors()).isEmpty();
    assertThat(project.getPublishedCodes("src/Broken.java")).isEmpty();
  }

  @Test
  void refusesASymbolicLinkAtTheBuildDirectory() throws Exception {
    Path otherFile = TestServer.writeFile(temporaryDirectory, "other/classes/notes.txt", "notes");
    Files.createSymbolicLink(project.resolvePath("build"), temporaryDirectory.resolve("other"));
    project.writeFile("src/A.java", "class A {}");

    assertThatThrownBy(project::buildSuccessfully)
        .hasFieldOrPropertyWithValue("code", "OUTPUT_PATH_NOT_DIRECTORY");
    assertThat(otherFile.getParent().toFile().list()).containsExactly("notes.txt");
  }

  @Test
  void replacesASymbolicLinkInsideTheOutputDirectory() throws Exception {
    Path otherFile = TestServer.writeFile(temporaryDirectory, "other/notes.txt", "notes");
    Path outputDirectory = Files.createDirectories(project.resolvePath("build/classes"));
    Files.createSymbolicLink(outputDirectory.resolve("a"), otherFile.getParent());
    project.writeFile("src/a/A.java", "package a; class A {}");

    project.buildSuccessfully();

    assertThat(otherFile.getParent().toFile().list()).containsExactly("notes.txt");
  }

  @Test
  void ignoresABrokenTestUnlessTestsAreRequested() {
    project.writeFile("test/ATest.java", "class ATest {");

    assertThat(project.listBuildErrors()).isEmpty();
    assertThat(project.buildProject(Map.of("includeTests", true)).success()).isFalse();
  }

  @Test
  void compilesTestsIntoTheirOwnDirectory() throws Exception {
    project.writeFile("src/A.java", "class A { static int count = 5; }");
    project.writeFile(
        "test/ATest.java", "public class ATest { public static int VALUE = A.count; }");

    CompileResult result = project.buildProject(Map.of("includeTests", true));

    assertThat(TestProject.readValue(result.modules().get(0).testClassPath(), "ATest"))
        .isEqualTo(5);
    assertThat(project.resolvePath("build/classes/ATest.class")).doesNotExist();
  }
}
