package dev.cortado.tooling.javac;

import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.javac.SourceHeader.TopLevelType;
import javax.lang.model.element.ElementKind;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.params.ParameterizedTest;
import org.junit.jupiter.params.provider.ValueSource;

class HeaderScannerTest {
  @Test
  void readsEachKindOfTopLevelType() {
    String text = "package a . /* c */ record; enum E {} public record R(int x) {} @interface N {}";

    assertThat(HeaderScanner.scanHeader(text).types())
        .containsExactly(
            new TopLevelType("E", "a.record.E", ElementKind.ENUM, false),
            new TopLevelType("R", "a.record.R", ElementKind.RECORD, true),
            new TopLevelType("N", "a.record.N", ElementKind.ANNOTATION_TYPE, false));
  }

  @ParameterizedTest
  @ValueSource(
      strings = {
        "class A { class Nested {} }",
        "/* class C {} */ class A {} // class D {\n",
        "class A { char c = '}'; char d = '\\''; String s = \"\\\"}\"; }",
        "class A { String s = \"\"\"\n } \" class C \"\"\"; }",
        "@Uses({C.class, D.class}) class A {}",
        "class A { String s = \"unterminated\n; void run( }",
      })
  void ignoresTextThatIsNotATopLevelDeclaration(String prefix) {
    assertThat(HeaderScanner.scanHeader(prefix + " class B {}").types())
        .extracting(TopLevelType::qualifiedName)
        .containsExactly("A", "B");
  }
}
