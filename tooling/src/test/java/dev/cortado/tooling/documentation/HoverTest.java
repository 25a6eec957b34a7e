package dev.cortado.tooling.documentation;

import static dev.cortado.tooling.assist.EditorFixture.wrapInMethod;
import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.JdkSources;
import dev.cortado.tooling.assist.EditorTestCase;
import dev.cortado.tooling.assist.LibraryFixture;
import dev.cortado.tooling.documentation.SymbolDocumentation.Section;
import dev.cortado.tooling.documentation.SymbolDocumentation.SectionKind;
import dev.cortado.tooling.documentation.SymbolDocumentation.UnavailableReason;
import java.nio.file.Path;
import java.util.List;
import java.util.Map;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.api.io.TempDir;
import org.junit.jupiter.params.ParameterizedTest;
import org.junit.jupiter.params.provider.CsvSource;
import org.junit.jupiter.params.provider.ValueSource;

class HoverTest extends EditorTestCase {
  @Test
  void showsJdkJavadoc() {
    JdkSources.assumeInstalled();

    assertThat(getDocumentation(wrapInMethod("Str‸ing copy;")).description())
        .startsWith("The `String` class represents character strings.");
  }

  @Test
  void showsJdkJavadocAtALanguageLevelWithoutModules() {
    JdkSources.assumeInstalled();
    editor.configureProject(8, List.of());

    assertThat(getDocumentation(wrapInMethod("Str‸ing copy;")).description())
        .startsWith("The `String` class represents character strings.");
  }

  @Test
  void reportsWhetherTheJdkHasSources() {
    assertThat(getDocumentation(wrapInMethod("Str‸ing copy;")).unavailableReason())
        .isEqualTo(JdkSources.isInstalled() ? null : UnavailableReason.JDK_SOURCES_MISSING);
  }

  @Test
  void showsContainerSignatureAndDescription() {
    assertThat(getDocumentation(wrapInMethod("school.Stu‸dent student;")))
        .extracting(
            SymbolDocumentation::container,
            SymbolDocumentation::signature,
            SymbolDocumentation::description)
        .containsExactly("school", "public class Student", "A student and their grades.");
  }

  @Test
  void showsTheTagsOfTheCalledOverload() {
    assertThat(getDocumentation(wrapInMethod("new school.Student(text).add‸Grade(9);")).sections())
        .containsExactly(
            new Section(SectionKind.PARAMETERS, "`grade` – from 0 to 10"),
            new Section(SectionKind.RETURNS, "the new average"),
            new Section(
                SectionKind.THROWS,
                "[IllegalArgumentException](symbol:school.Student:IllegalArgumentException) – if"
                    + " `grade` is negative"));
  }

  @Test
  void showsTheConstructorAfterNew() {
    assertThat(getDocumentation(wrapInMethod("new school.Stu‸dent(text);")).description())
        .isEqualTo("Enrols a student.");
  }

  @ParameterizedTest
  @CsvSource(
      delimiter = '|',
      textBlock =
          """
          ‸names.size();                    | List<String> names
          names‸.size();                    | List<String> names
          names.forEach(name -> na‸me.trim()); | String name
          int limit = Byte.MAX_‸VALUE;      | public static final byte MAX_VALUE = (byte)0x7f
          int count = new int[0].len‸gth;   | public final int length
          r‸un(text, names);                | static void run(String text, List<String> names)
          Li‸st<String> copy;               | public interface List<E> extends Collection<E>
          """)
  void showsSignature(String statement, String expectedSignature) {
    assertThat(getDocumentation(wrapInMethod(statement)).signature()).isEqualTo(expectedSignature);
  }

  @ParameterizedTest
  @ValueSource(strings = {"// te‸xt", "run(\"te‸xt\", names);", "unkno‸wn();", "ret‸urn;"})
  void showsNothingWithoutASymbol(String statement) {
    assertThat(editor.sendRequest("textDocument/hover", wrapInMethod(statement), Hover.class))
        .isNull();
  }

  @Test
  void showsAStaticallyImportedMember() {
    assertThat(getDocumentation("import static java.lang.Math.P‸I; class Main {}").container())
        .isEqualTo("java.lang.Math");
  }

  @Test
  void describesAParameterByItsTag() {
    String source = "class Main { /** @param count how many */ void run(int count) { cou‸nt++; } }";

    assertThat(getDocumentation(source).description()).isEqualTo("how many");
  }

  @Test
  void inheritsTheTextOfARenamedParameter() {
    String source =
        "abstract class Main extends school.Student { public abstract double add‸Grade(double mark,"
            + " String... notes); }";

    assertThat(getDocumentation(source).sections())
        .contains(new Section(SectionKind.PARAMETERS, "`mark` – from 0 to 10"));
  }

  @Test
  void expandsInheritDoc() {
    String source =
        "class Main extends school.Student { /** {@inheritDoc} Twice. */ public void add‸Grade() {}"
            + " }";

    assertThat(getDocumentation(source).description()).isEqualTo("Adds a pass. Twice.");
  }

  @Test
  void followsALinkToAnOverload() {
    Section seeAlso = getDocumentation(wrapInMethod("school.Stu‸dent student;")).sections().get(0);

    assertThat(followLink(seeAlso.markdown()).description()).isEqualTo("Adds a grade.");
  }

  @Test
  void followsALinkThroughTheImportsOfItsOwnFile() {
    String source = "class Main { Object grades = new school.Student(null).getGr‸ades(); }";

    assertThat(followLink(getDocumentation(source).description()).container())
        .isEqualTo("java.util");
  }

  @Test
  void readsJavadocFromASourceJar(@TempDir Path directory) {
    Path libraryDirectory = directory.resolve("año 1");
    editor.configureProject(9, List.of(LibraryFixture.createJar(libraryDirectory)));
    LibraryFixture.createSourceJar(libraryDirectory);

    assertThat(
            getDocumentation(wrapInMethod("((org.example.Greeter) null).gre‸et(text);"))
                .description())
        .isEqualTo("Greets a person.");
  }

  @Test
  void reportsAMissingSourceJar(@TempDir Path directory) {
    editor.configureProject(9, List.of(LibraryFixture.createJar(directory)));

    assertThat(getDocumentation(wrapInMethod("org.example.Gre‸eter greeter;")).unavailableReason())
        .isEqualTo(UnavailableReason.LIBRARY_SOURCES_MISSING);
  }

  private SymbolDocumentation getDocumentation(String source) {
    return editor.sendRequest("textDocument/hover", source, Hover.class).documentation();
  }

  private SymbolDocumentation followLink(String markdown) {
    String link = markdown.substring(markdown.indexOf("symbol:"), markdown.lastIndexOf(')'));
    return editor.sendRequest(
        "documentation/resolveLink", Map.of("link", link), SymbolDocumentation.class);
  }
}
