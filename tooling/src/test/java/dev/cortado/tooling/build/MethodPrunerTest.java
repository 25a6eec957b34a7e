package dev.cortado.tooling.build;

import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.javac.SourceDiagnostic;
import java.util.List;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.params.ParameterizedTest;
import org.junit.jupiter.params.provider.ValueSource;

class MethodPrunerTest extends ProjectTestBase {
  private static final String PATH = "src/A.java";
  private static final String PADDING = "\n// padding".repeat(2000);
  private static final String TYPE_ERROR = "compiler.err.prob.found.req";
  private static final String MISSING_RETURN = "compiler.err.missing.ret.stmt";

  private String text;

  @Test
  void skipsTheMethodsBeforeAndAfterAnEdit() {
    openLongFile("class A { void before() {} void edited() { int n = 1; } void after() {} }");

    assertThat(replaceText("1", "true")).containsExactly(TYPE_ERROR);

    assertSkippedMethodCount(2);
  }

  @Test
  void skipsTheMethodsThatDoNotNameANewMember() {
    openLongFile("class A { void before() {} /* new */ void after() {} }");

    assertThat(replaceText("/* new */", "int getSize() {}")).containsExactly(MISSING_RETURN);

    assertSkippedMethodCount(2);
  }

  @Test
  void skipsMethodsOnceASyntaxErrorIsFixed() {
    openLongFile("class A { void before() {} void edited() { int n = 1; } }");
    replaceText("1;", "true");

    assertThat(replaceText("true", "true;")).containsExactly(TYPE_ERROR);

    assertSkippedMethodCount(1);
  }

  @Test
  void skipsMethodsAfterARestart() throws Exception {
    project.writeFile(PATH, "class A { void before() {} void edited() {} }" + PADDING);
    project.buildSuccessfully();
    project.close();

    openLongFile("class A { void before() {} void edited() { int n = true; } }");

    assertSkippedMethodCount(1);
  }

  @ParameterizedTest
  @ValueSource(
      strings = {
        "class A { A() /* throws */ {} void use() { new A(); } }",
        "class A implements AutoCloseable { public void close() /* throws */ {}"
            + " void use(A a) { try (a) {} } }"
      })
  void analyzesAMethodThatCallsAChangedMemberWithoutItsName(String source) {
    openLongFile(source);

    assertThat(replaceText("/* throws */", "throws Exception"))
        .singleElement()
        .asString()
        .startsWith("compiler.err.unreported.exception");
  }

  @Test
  void analyzesALambdaWhoseInterfaceChanged() {
    openLongFile("class A { interface Task { int run(); } void use() { Task t = () -> 1; } }");

    assertThat(replaceText("int run", "boolean run")).containsExactly(TYPE_ERROR);
  }

  @Test
  void keepsTheWarningOfAnUnchangedMethod() {
    openLongFile("class A { void edited() { int n = 1; } int divide() { return 2 / 0; } }");

    assertThat(replaceText("1", "true")).containsExactly(TYPE_ERROR, "compiler.warn.div.zero");
  }

  @Test
  void countsAnImportThatOnlyASkippedMethodUses() {
    openLongFile(
        "import java.io.File; class A { void edited() { int n = 1; } void use() { File f; } }");

    assertThat(replaceText("1", "true")).containsExactly(TYPE_ERROR);
  }

  @Test
  void reportsTheFlowErrorThatAFixedTypeErrorHid() {
    openLongFile("class A { void edited() { int n = true; } int getSize() {} }");

    assertThat(replaceText("true", "1")).containsExactly(MISSING_RETURN);
  }

  @Test
  void analyzesTheCallersOfAChangedSignature() {
    openLongFile("class A { short getSize() { return 1; } void use() { int n = getSize(); } }");

    assertThat(replaceText("short", "long")).containsExactly(TYPE_ERROR);
  }

  @Test
  void analyzesTheUsersOfAChangedImport() {
    openLongFile(
        "import java.util.Date; class A { void use() { Date d = new java.util.Date(); } }");

    assertThat(replaceText("import java.util", "import java.sql")).containsExactly(TYPE_ERROR);
  }

  @Test
  void analyzesASkippedMethodWhenItsDependencyChanges() {
    project.writeFile("src/B.java", "class B { static int size; }");
    openLongFile("class A { int edited() { return 1; } void use() { int n = B.size; } }");
    project.buildSuccessfully();
    assertThat(replaceText("return 1;", "")).containsExactly(MISSING_RETURN);

    project.writeFile("src/B.java", "class B { static long size; }");

    project.waitForCodes(PATH, TYPE_ERROR);
  }

  @Test
  void numbersAnonymousClassesAsJavacDoes() {
    openLongFile("class A { void create() { new Object() {}; } void edited() { new A() {}; } }");

    assertThat(project.editFile(PATH, text.replace("new A", "new Runnable")))
        .singleElement()
        .satisfies(error -> assertThat(error.message()).contains("<anonymous A$2>"));
  }

  @Test
  void reportsTheNextUseOfAFeatureAboveTheLanguageLevel() {
    project.setLanguageLevel(11);
    openLongFile(
        """
        class A<T> {
          boolean checkFirst(A<T> first) { return first instanceof A<T>; }
          boolean checkSecond(A<T> second) { return second instanceof A<T>; }
          int size = true;
        }
        """);

    assertThat(replaceText("first instanceof A<T>", "false"))
        .containsExactly("compiler.err.feature.not.supported.in.source.plural", TYPE_ERROR);
  }

  @Test
  void analyzesACastToAnIntersectionWhoseMembersChanged() {
    openLongFile(
        "class A { public void run() {} Object cast(Object o) { return (A & Runnable) o; } }");

    assertThat(replaceText("void run() {}", "int run() { return 1; }"))
        .containsExactly("compiler.err.override.incompatible.ret");
  }

  @Test
  void analyzesAMethodThatReadsAChangedConstantThroughAnUncompiledFile() {
    project.writeFile("src/B.java", "class B { static final int COPY = A.SIZE; int getSize() {} }");
    openLongFile(
        "class A { static final int SIZE = 1; B b = true; void use() { byte n = B.COPY; } }");
    project.waitForCodes("src/B.java", MISSING_RETURN);

    replaceText("1", "1000");

    project.waitForCodes(PATH, TYPE_ERROR, TYPE_ERROR);
  }

  @Test
  void reportsACodeGenerationErrorWhileAnotherFileHasErrors() {
    openLongFile("class A { void skipped() {} String edited() { return \"text\"; } }");
    project.openFile("src/B.java", "class B { int size = true; }");

    replaceText("text", "x".repeat(70_000));

    project.waitForCodes(PATH, "compiler.err.limit.string");
  }

  @Test
  void buildsTheSkippedMethods() throws Exception {
    openLongFile(
        """
        public class A {
          public static int VALUE = edited() + skipped();
          static int edited() { return 1; }
          static int skipped() { return 40; }
        }
        """);

    replaceText("1", "2");

    assertThat(project.buildAndReadValue("A")).isEqualTo(42);
  }

  private void assertSkippedMethodCount(int expectedCount) {
    assertThat(project.getServer().getNotifications("window/logMessage"))
        .last()
        .asString()
        .contains("skipping " + expectedCount + " method(s)");
  }

  private void openLongFile(String source) {
    text = source + PADDING;
    project.openFile(PATH, text);
  }

  /** Returns the codes of the first diagnostics that are published for the new text. */
  private List<String> replaceText(String target, String replacement) {
    text = text.replace(target, replacement);
    return project.editFile(PATH, text).stream().map(SourceDiagnostic::code).toList();
  }
}
