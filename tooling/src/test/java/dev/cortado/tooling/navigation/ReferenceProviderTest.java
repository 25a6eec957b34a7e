package dev.cortado.tooling.navigation;

import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.navigation.ReferenceProvider.Reference;
import java.util.List;
import java.util.Map;
import java.util.stream.Stream;
import org.junit.jupiter.api.Test;

class ReferenceProviderTest extends NavigationTestBase {
  private List<String> listUsageLines() {
    assertThat(project.listBuildErrors()).isEmpty();
    Map<String, ?> params = Map.of("context", Map.of("includeDeclaration", false));
    return Stream.of(requestAtCursor("references", params, Reference[].class))
        .map(Reference::lineText)
        .toList();
  }

  @Test
  void distinguishesOverloads() {
    writeSource(
        "A.java", "class A { static void ^log(int count) {} static void log(String text) {} }");
    writeSource("B.java", "class B { void run() {\r\n  A.log(1);\r\n  A.log(\"log\");\r\n} }");

    assertThat(listUsageLines()).containsExactly("  A.log(1);");
  }

  @Test
  void includesCallsThroughAnInterfaceButNotThroughASibling() {
    writeSource("Shape.java", "interface Shape { void draw(); }");
    writeSource("Circle.java", "class Circle implements Shape { public void ^draw() {} }");
    writeSource("Square.java", "class Square implements Shape { public void draw() { draw(); } }");
    writeSource("Canvas.java", "class Canvas { void paint(Shape shape) {\nshape.draw();\n} }");

    assertThat(listUsageLines()).containsExactly("shape.draw();");
  }

  @Test
  void findsEveryKindOfConstructorCall() {
    writeSource("A.java", "class A { ^A() {} A(int count) {\nthis();\n} }");
    writeSource(
        "B.java",
        "class B extends A { B() {\nsuper();\nnew A();\nnew A(1);\nRunnable task = A::new;\n} }");

    assertThat(listUsageLines())
        .containsExactly("this();", "super();", "new A();", "Runnable task = A::new;");
  }

  @Test
  void limitsALocalVariableToItsScope() {
    writeSource(
        "A.java",
        "class A { void up(int ^count) {\ncount++;\n} void down(int count) {\ncount--;\n} }");

    assertThat(listUsageLines()).containsExactly("count++;");
  }

  @Test
  void searchesAnUnsavedTestFile() {
    writeSource("A.java", "class ^A {}");
    project.openFile("test/ATest.java", "class ATest {}");

    project.editFile("test/ATest.java", "class ATest { A subject; }");

    assertThat(listUsageLines()).containsExactly("class ATest { A subject; }");
  }
}
