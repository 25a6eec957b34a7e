package dev.cortado.tooling.diagnostics;

import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.build.ProjectTestBase;
import dev.cortado.tooling.build.TestProject;
import dev.cortado.tooling.javac.SourceDiagnostic;
import dev.cortado.tooling.workspace.ProjectModule;
import java.nio.file.Files;
import java.util.List;
import org.junit.jupiter.api.Test;

class LiveDiagnosticsTest extends ProjectTestBase {
  private static final String BROKEN = "class A { int count = \"\"; }";
  private static final String TYPE_ERROR = "compiler.err.prob.found.req";

  @Test
  void reportsAnUnsavedEditInTheClosedCallerThatItBreaks() {
    project.writeFile("src/Caller.java", "class Caller { int count = new A().count; }");
    project.openFile("src/A.java", "class A { int count; }");

    project.editFile("src/A.java", "class A { String count; }");
    project.waitForCodes("src/Caller.java", TYPE_ERROR);

    project.editFile("src/A.java", "class A { short count; }");
    project.waitForCodes("src/Caller.java");
  }

  @Test
  void returnsToTheSavedTextWhenABufferCloses() {
    project.openFile("src/A.java", BROKEN);
    project.editFile("src/A.java", "class A {}");

    project.getServer().closeDocument("src/A.java");

    project.waitForCodes("src/A.java", TYPE_ERROR);
  }

  @Test
  void clearsTheDiagnosticsOfADeletedFile() throws Exception {
    project.writeFile("src/A.java", BROKEN);
    project.waitForCodes("src/A.java", TYPE_ERROR);

    Files.delete(project.resolvePath("src/A.java"));

    project.waitForCodes("src/A.java");
  }

  @Test
  void publishesAFixBeforeTheBuildResponds() {
    project.openFile("src/A.java", BROKEN);

    project.getServer().changeDocument("src/A.java", "class A {}");

    assertThat(project.listBuildErrors()).isEmpty();
    assertThat(project.getPublishedCodes("src/A.java")).isEmpty();
  }

  @Test
  void publishesCachedDiagnosticsAfterARestart() throws Exception {
    project.writeFile("src/A.java", BROKEN);
    project.listBuildErrors();

    project.close();

    project.waitForCodes("src/A.java", TYPE_ERROR);
  }

  @Test
  void reportsNoFalseErrorInAClassThatAnotherClassRefersBackTo() {
    project.writeFile("src/B.java", "class B extends A<String> { A<String>.Inner inner; }");
    String text =
        "class A<T> { class Inner {} A<String> a = new B(); A<String>.Inner i = new B().inner; }";
    project.openFile("src/A.java", text);
    project.listBuildErrors();

    assertThat(project.editFile("src/A.java", " " + text)).isEmpty();
    assertThat(project.editFile("src/A.java", "  " + text)).isEmpty();
  }

  @Test
  void reportsACompilerFailureOnlyInTheFileThatCausesIt() {
    project.writeFile("src/A.java", "class A {}");
    project.writeFile(
        "src/Deep.java", "class Deep { boolean flag = " + "!".repeat(1_000_000) + "true; }");

    assertThat(project.listBuildErrors())
        .containsExactly("src/Deep.java:1:cortado.err.compiler.failure");
  }

  @Test
  void analyzesATestFileOnlyWhileItIsOpen() {
    assertThat(project.openFile("test/A.java", BROKEN)).hasSize(1);

    project.getServer().closeDocument("test/A.java");

    project.waitForCodes("test/A.java");
  }

  @Test
  void givesATestFileOneWarningUntilItsDependenciesAreResolved() {
    List<String> empty = List.of();
    project.setModel(
        TestProject.createModel(
            new ProjectModule(
                "", empty, empty, List.of("test"), empty, empty, empty, empty, null, empty)));

    assertThat(project.openFile("test/A.java", BROKEN))
        .extracting(SourceDiagnostic::code)
        .containsExactly("cortado.warn.test.dependencies.unresolved");
  }
}
