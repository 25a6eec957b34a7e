package dev.cortado.tooling.build;

import static org.assertj.core.api.Assertions.assertThat;
import static org.awaitility.Awaitility.await;

import java.nio.file.Files;
import java.nio.file.Path;
import java.nio.file.attribute.FileTime;
import java.util.stream.Stream;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.params.ParameterizedTest;
import org.junit.jupiter.params.provider.CsvSource;

class IncrementalCompilerTest extends ProjectTestBase {
  private void writeMain(String expression) {
    project.writeFile(
        "src/Main.java", "public class Main { public static Object VALUE = " + expression + "; }");
  }

  @Test
  void compilesOnlyTheEditedFileWhenItsApiIsUnchanged() throws Exception {
    project.writeFile("src/Util.java", "class Util { static int get() { return 1; } }");
    writeMain("Util.get()");
    project.buildSuccessfully();
    project.getServer().clearNotifications();

    project
        .getServer()
        .openDocument("src/Util.java", "class Util { static int get() { return 2; } }");

    assertThat(project.buildAndReadValue("Main")).isEqualTo(2);
    assertThat(project.countCompiledFiles()).isEqualTo(1);
  }

  @Test
  void skipsACallerThatDoesNotUseANewMethod() {
    project.writeFile("src/Util.java", "class Util { static int count; }");
    writeMain("Util.count");
    project.buildSuccessfully();
    project.getServer().clearNotifications();

    project
        .getServer()
        .openDocument("src/Util.java", "class Util { static int count; void run() {} }");
    project.buildSuccessfully();

    assertThat(project.countCompiledFiles()).isEqualTo(1);
  }

  @ParameterizedTest
  @CsvSource(
      delimiter = '|',
      textBlock =
          """
          class A { %s }                 | A(int count) {}       | class B { Object a = new A(); }
          class A<T> { %s }              | A(int count) {}       | class B { Object a = new A<>(); }
          class A { %s }                 | private A() {}        | class B { Runnable a = A::new; }
          abstract class A { %s }        | abstract void run();  | class B { A a = new A() {}; }
          class A { %s }                 | final void run() {}   | class B extends A { void run() {} }
          interface A { void run(); %s } | void stop();          | class B { A a = () -> {}; }
          @interface A { %s }            | int value();          | @A class B {}
          class A { %s }                 | void run() {}         | class B<T extends A & Runnable> { T a; int b = a.hashCode(); }
          class A { %s }                 | static int PI;        | import static p.A.*; import static java.lang.Math.*; class B { double a = PI; }
          """)
  void reportsANewMemberThatBreaksAFileWhichDoesNotNameIt(
      String template, String member, String dependent) {
    project.writeFile("src/p/A.java", "package p; " + template.formatted(""));
    project.writeFile("src/p/B.java", "package p; " + dependent);
    project.buildSuccessfully();

    project.openFile("src/p/A.java", "package p; " + template.formatted(member));
    assertThat(project.listBuildErrors()).singleElement().asString().startsWith("src/p/B.java");

    project.editFile("src/p/A.java", "package p; " + template.formatted(""));
    project.waitForCodes("src/p/B.java");
  }

  @Test
  void seesEachSaveOfEqualSizeWithoutWaitingForTheWatcher() throws Exception {
    for (int value = 0; value < 10; value++) {
      writeMain(String.valueOf(value));

      assertThat(project.buildAndReadValue("Main")).isEqualTo(value);
    }
  }

  @Test
  void recompilesAChainOfInlinedConstants() throws Exception {
    project.writeFile("src/A.java", "class A { static final int X = 1; }");
    project.writeFile("src/B.java", "class B { static final int Y = A.X * 10; }");
    writeMain("B.Y");
    project.buildSuccessfully();

    project.writeFile("src/A.java", "class A { static final int X = 2; }");

    assertThat(project.buildAndReadValue("Main")).isEqualTo(20);
  }

  @Test
  void compilesACycleOfConstantsAsAFullBuildDoes() throws Exception {
    project.writeFile("src/A.java", "class A { static final int X = 1; }");
    project.writeFile("src/B.java", "class B { static final int Y = A.X + 1; }");
    writeMain("B.Y");
    project.buildSuccessfully();

    project.writeFile("src/A.java", "class A { static final int X = B.Y + 1; }");

    assertThat(project.buildAndReadValue("Main")).isEqualTo(2);
  }

  @Test
  void reportsTheRemovalOfAnInheritedMemberAtACallerThatNamesNeitherClass() {
    project.writeFile("src/Base.java", "class Base { int size; }");
    project.writeFile("src/Derived.java", "class Derived extends Base {}");
    project.writeFile("src/Factory.java", "class Factory { static Derived instance; }");
    writeMain("Factory.instance.size");
    project.buildSuccessfully();

    project.writeFile("src/Base.java", "class Base {}");

    assertThat(project.listBuildErrors())
        .containsExactly("src/Main.java:1:compiler.err.cant.resolve.location");
  }

  @Test
  void bindsACallToANewOverload() throws Exception {
    String general = "static String name(Object value) { return \"object\"; }";
    String specific = "static String name(int value) { return \"int\"; }";
    project.writeFile("src/Util.java", "class Util {" + general + "}");
    writeMain("Util.name(1)");
    project.buildSuccessfully();

    project.writeFile("src/Util.java", "class Util {" + general + specific + "}");

    assertThat(project.buildAndReadValue("Main")).isEqualTo("int");
  }

  @Test
  void bindsANameToANewClassThatShadowsTheJdks() throws Exception {
    writeMain("Process.class.getName()");
    project.buildSuccessfully();

    project.writeFile("src/Process.java", "class Process {}");

    assertThat(project.buildAndReadValue("Main")).isEqualTo("Process");
  }

  @Test
  void reportsAnExceptionThatBecomesChecked() {
    project.writeFile("src/Failure.java", "class Failure extends RuntimeException {}");
    project.writeFile(
        "src/Util.java", "class Util { static int get() throws Failure { return 1; } }");
    writeMain("Util.get()");
    project.buildSuccessfully();

    project.writeFile("src/Failure.java", "class Failure extends Exception {}");

    assertThat(project.listBuildErrors())
        .containsExactly(
            "src/Main.java:1:compiler.err.unreported.exception.need.to.catch.or.throw");
  }

  @Test
  void failsAfterAUsedClassIsDeleted() throws Exception {
    project.writeFile("src/Util.java", "class Util {}");
    writeMain("new Util()");
    project.buildSuccessfully();

    Files.delete(project.resolvePath("src/Util.java"));

    assertThat(project.listBuildErrors())
        .containsExactly("src/Main.java:1:compiler.err.cant.resolve.location");
  }

  @Test
  void reportsAnImportOfAPackageThatBecomesEmpty() throws Exception {
    project.writeFile("src/util/Util.java", "package util; class Util {}");
    project.writeFile("src/Main.java", "import util.*; class Main {}");
    project.buildSuccessfully();

    Files.delete(project.resolvePath("src/util/Util.java"));

    assertThat(project.listBuildErrors())
        .containsExactly("src/Main.java:1:compiler.err.doesnt.exist");
  }

  @Test
  void reportsAClassThatASecondFileDeclaresUntilTheFirstDropsIt() {
    project.writeFile("src/A.java", "class A {} class Person {}");
    project.buildSuccessfully();

    project.writeFile("src/B.java", "class B {} class Person {}");
    assertThat(project.listBuildErrors())
        .containsExactly("src/B.java:1:compiler.err.duplicate.class");

    project.writeFile("src/A.java", "class A {}");
    project.waitForCodes("src/B.java");
  }

  @Test
  void generatesTheFilesThatAnErrorHadBlocked() throws Exception {
    project.writeFile("src/Util.java", "class Util { static int get() { return missing; } }");
    writeMain("Util.get()");
    assertThat(project.listBuildErrors()).hasSize(1);

    project.writeFile("src/Util.java", "class Util { static int get() { return 3; } }");

    assertThat(project.buildAndReadValue("Main")).isEqualTo(3);
  }

  @Test
  void reportsAnErrorOfCodeGeneration() {
    writeMain("new int[] {" + "100000,".repeat(12_000) + "}");

    assertThat(project.listBuildErrors())
        .containsExactly("src/Main.java:1:compiler.err.limit.code");
  }

  @Test
  void compilesNothingAfterARestart() throws Exception {
    writeMain("1");
    project.buildSuccessfully();
    project.close();

    assertThat(project.buildAndReadValue("Main")).isEqualTo(1);
    assertThat(project.countCompiledFiles()).isZero();
  }

  @Test
  void compilesAChangeThatKeptTheSizeAndMtimeAfterARestart() throws Exception {
    writeMain("1");
    Path path = project.resolvePath("src/Main.java");
    FileTime modifiedTime = Files.getLastModifiedTime(path);
    // The scan of a file that was just written is not cached.
    await().until(() -> System.currentTimeMillis() > modifiedTime.toMillis() + 100);
    project.buildSuccessfully();
    project.close();

    writeMain("2");
    Files.setLastModifiedTime(path, modifiedTime);

    assertThat(project.buildAndReadValue("Main")).isEqualTo(2);
  }

  @Test
  void dropsTheEffectsOfAnUnsavedBufferAfterARestart() throws Exception {
    project.writeFile("src/A.java", "class A { static final int X = 1; }");
    writeMain("A.X");
    project.getServer().openDocument("src/A.java", "class A { static final int X = 2; }");
    project.buildSuccessfully();
    project.close();

    assertThat(project.buildAndReadValue("Main")).isEqualTo(1);
  }

  @Test
  void recompilesWhenTheCacheIsCorrupt() throws Exception {
    writeMain("1");
    project.buildSuccessfully();
    project.close();
    try (Stream<Path> cacheFiles = Files.list(temporaryDirectory.resolve("cache/classes"))) {
      Files.writeString(cacheFiles.findFirst().orElseThrow(), "truncated record");
    }

    assertThat(project.buildAndReadValue("Main")).isEqualTo(1);
  }

  @Test
  void recompilesADependentModule() throws Exception {
    project.useTwoModules();
    project.writeFile("core/src/Core.java", "class Core { static final int X = 1; }");
    project.writeFile("app/src/App.java", "public class App { public static int VALUE = Core.X; }");
    project.buildSuccessfully();

    project.writeFile("core/src/Core.java", "class Core { static final int X = 2; }");

    assertThat(project.buildAndReadValue("App")).isEqualTo(2);
  }

  @Test
  void hidesAModuleFromTheModulesThatItDependsOn() {
    project.useTwoModules();
    project.writeFile("core/src/Core.java", "class Core { App app; }");
    project.writeFile("app/src/App.java", "class App {}");

    assertThat(project.listBuildErrors())
        .containsExactly("core/src/Core.java:1:compiler.err.cant.resolve.location");
  }
}
