package dev.cortado.tooling.build;

import static org.assertj.core.api.Assertions.assertThat;

import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.List;
import java.util.Random;
import java.util.stream.Stream;
import javax.tools.Diagnostic;
import javax.tools.DiagnosticCollector;
import javax.tools.JavaCompiler;
import javax.tools.JavaFileObject;
import javax.tools.StandardJavaFileManager;
import javax.tools.ToolProvider;
import org.junit.jupiter.api.Test;

/** Compares incremental builds with full compilations by javac, over a seeded series of edits. */
class RandomEditsTest extends ProjectTestBase {
  private static final int EDIT_COUNT = 60;
  private static final int EDITS_BETWEEN_RESETS = 4;

  /**
   * Each paragraph has a class name, its original text, then its edited texts. No file can have
   * both a type error and a flow error, of which the server reports only the first.
   */
  private static final List<String[]> VARIANTS =
      Stream.of(
              """
              Limits
              class Limits { static final int MAX = 1; }
              class Limits { static final int MAX = 2; }
              class Limits { static final int MAX = 5; }
              class Limits { static int MAX = 1; }

              Config
              interface Config { int SIZE = Limits.MAX + 1; }
              class Config { static final int SIZE = 9; }
              interface Config {}

              Fault
              class Fault extends RuntimeException {}
              class Fault extends Exception {}
              class Fault extends Error {}

              Base
              class Base<T> { T item; int size(Object o) { return 0; } }
              class Base<T> { T item; int size(Object o) { return 0; } int size(int i) { return 1; } }
              class Base<T> { private T item; long size(Object o) { return 0; } }
              class Base<T extends Number> { T item; static int size(Object o) { return 0; } }

              Leaf
              class Leaf extends Base<Integer> {}
              class Leaf extends Base<Long> {}
              class Leaf extends Base<Integer> { short item; }
              class Leaf {}

              Pool
              class Pool implements AutoCloseable { static Leaf leaf; public void close() throws Fault {} }
              class Pool implements AutoCloseable { static Leaf leaf; public void close() throws Exception {} }
              class Pool { static Base<Byte> leaf; }

              Color
              enum Color { RED, BLUE }
              enum Color { BLUE, RED }
              enum Color { RED, BLUE, GREEN }

              Task
              interface Task { int run(); }
              interface Task { long run(); }
              interface Task { int run() throws Fault; default void stop() {} }
              interface Task { int run(int count); }

              Job
              class Job {}
              interface Job { int start(); }
              class Other {}

              Queue
              class Queue { static void add(Task task) {} static void add(Job job) {} }
              class Queue { static void add(Task task) {} }

              Point
              record Point(int x) {}
              record Point(long x) {}
              record Point(int y) {}

              Cases
              class Cases { void run(int i) { switch (i) { case Config.SIZE, 3: } } }
              class Cases {} class Math { static int abs(long l) { return 0; } }

              Palette
              class Palette { int get(Color c) { return switch (c) { case RED, BLUE -> 1; }; } }
              class Palette {}

              Reader
              class Reader { int total = Pool.leaf.item + Pool.leaf.size(1); Object x = Math.abs(new Point(1).x()); }
              class Reader extends Leaf { int total = item + size(1); }

              Writer
              class Writer { void run() { try (Pool pool = new Pool()) {} } }
              class Writer {}

              Worker
              class Worker { void run() { Queue.add(() -> 1); } }
              class Worker implements Task { public int run() { return 1; } }
              """
                  .split("\n\n"))
          .map(paragraph -> paragraph.split("\n"))
          .toList();

  @Test
  void givesTheErrorsOrTheClassFilesOfAFullCompilation() throws IOException {
    project.setLanguageLevel(17);
    Random random = new Random(1);
    for (int editIndex = 0; editIndex < EDIT_COUNT; editIndex++) {
      if (editIndex % EDITS_BETWEEN_RESETS == 0) {
        VARIANTS.forEach(variants -> project.writeFile(getPath(variants), variants[1]));
      }
      String[] variants = VARIANTS.get(random.nextInt(VARIANTS.size()));
      project.writeFile(getPath(variants), variants[random.nextInt(2, variants.length)]);

      compareWithJavac(Files.createDirectory(temporaryDirectory.resolve("expected" + editIndex)));
    }
  }

  private void compareWithJavac(Path outputDirectory) throws IOException {
    List<String> expectedErrors = runJavac(outputDirectory);

    assertThat(project.listBuildErrors()).containsExactlyInAnyOrderElementsOf(expectedErrors);
    if (expectedErrors.isEmpty()) {
      for (String name : outputDirectory.toFile().list()) {
        assertThat(project.resolvePath("build/classes/" + name))
            .hasSameBinaryContentAs(outputDirectory.resolve(name));
      }
    }
  }

  private List<String> runJavac(Path outputDirectory) throws IOException {
    JavaCompiler javac = ToolProvider.getSystemJavaCompiler();
    DiagnosticCollector<JavaFileObject> collector = new DiagnosticCollector<>();
    List<String> options =
        List.of(
            "--release=17",
            "-g",
            "-parameters",
            "-proc:none",
            "--should-stop=ifError=FLOW",
            "--class-path=" + outputDirectory,
            "-d",
            outputDirectory.toString());
    List<Path> paths =
        VARIANTS.stream().map(variants -> project.resolvePath(getPath(variants))).toList();
    try (StandardJavaFileManager files = javac.getStandardFileManager(null, null, null)) {
      javac
          .getTask(null, files, collector, options, null, files.getJavaFileObjectsFromPaths(paths))
          .call();
    }
    return collector.getDiagnostics().stream()
        .filter(diagnostic -> diagnostic.getKind() == Diagnostic.Kind.ERROR)
        .map(
            error ->
                "src/%s:1:%s"
                    .formatted(Path.of(error.getSource().toUri()).getFileName(), error.getCode()))
        .toList();
  }

  private static String getPath(String[] variants) {
    return "src/" + variants[0] + ".java";
  }
}
