package dev.cortado.tooling.maven;

import static dev.cortado.tooling.TestServer.writeFile;
import static dev.cortado.tooling.dependencies.TestRepository.renderDependencies;
import static org.assertj.core.api.Assertions.assertThat;
import static org.assertj.core.api.Assertions.tuple;

import dev.cortado.tooling.dependencies.Resolution.BuildProblem;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.params.ParameterizedTest;
import org.junit.jupiter.params.provider.CsvSource;
import org.junit.jupiter.params.provider.ValueSource;

class MavenSettingsTest extends MavenFixture {
  @ParameterizedTest
  @CsvSource({"maven.compiler.source, 1.8, 8", "maven.compiler.release, 21, 21"})
  void readsTheLanguageLevelFromAProperty(String name, String value, int expected)
      throws Exception {
    writePom("<properties><%1$s>%2$s</%1$s></properties>".formatted(name, value));

    assertThat(loadOffline().settings().declaredLanguageLevel()).isEqualTo(expected);
  }

  @Test
  void prefersTheCompilerPluginsLanguageLevel() throws Exception {
    writePom(
        "<properties><maven.compiler.source>8</maven.compiler.source></properties>"
            + renderPlugin(
                "maven-compiler-plugin", "<configuration><source>17</source></configuration>"));

    assertThat(loadOffline().settings().declaredLanguageLevel()).isEqualTo(17);
  }

  @Test
  void readsTheMainClassFromAPackagingPlugin() throws Exception {
    writePom(
        renderPlugin(
            "maven-shade-plugin",
            """
            <executions><execution><configuration><transformers><transformer>
              <mainClass>hello.Main</mainClass>
            </transformer></transformers></configuration></execution></executions>
            """));

    assertThat(loadOffline().settings().mainClass()).isEqualTo("hello.Main");
  }

  @Test
  void readsACustomSourceDirectory() throws Exception {
    writePom("<build><sourceDirectory>código\\java</sourceDirectory></build>");

    assertThat(getLastModule(loadOffline()).sourceRoots()).containsExactly("código/java");
  }

  @Test
  void addsSourcesThatAPluginGeneratedButNotThoseOfProcessors() throws Exception {
    writePom("");
    writeFile(root, "target/generated-sources/protobuf/java/api/Order.java", "package api;");
    writeFile(root, "target/generated-sources/annotations/api/MapperImpl.java", "package api;");

    assertThat(getLastModule(loadOffline()).sourceRoots())
        .containsExactly("src/main/java", "target/generated-sources/protobuf/java");
  }

  @Test
  void listsTheSourcesThatTheCompilerPluginExcludes() throws Exception {
    writePom(
        renderPlugin(
            "maven-compiler-plugin",
            "<configuration><excludes><exclude>old/**</exclude></excludes></configuration>"));
    writeFile(root, "src/main/java/Main.java", "");
    writeFile(root, "src/main/java/old/Draft.java", "");

    assertThat(loadOffline().settings().excludedPaths())
        .containsExactly("src/main/java/old/Draft.java");
  }

  @ParameterizedTest
  @ValueSource(
      strings = {
        "<name>a</nome>",
        "<dependecies/>",
        "<dependencies><dependency/></dependencies>",
        "<dependencies><dependency><groupId>g</groupId><artifactId>a</artifactId></dependency></dependencies>",
        "<dependencies><dependency><groupId>g</groupId><artifactId>a"
            + " b</artifactId><version>1/2</version></dependency></dependencies>",
        "<repositories><repository><id>own</id></repository></repositories>",
        "<parent/>"
      })
  void reportsAnInvalidPomAtItsLine(String content) throws Exception {
    writePom(content);

    assertThat(loadOffline().settings().problems())
        .map(BuildProblem::code, BuildProblem::path, BuildProblem::line)
        .containsOnly(tuple("INVALID_BUILD_FILE", "pom.xml", 3));
  }

  @Test
  void describesMalformedXmlWithoutAnAbsolutePath() throws Exception {
    writePom("<name>a</nome>");

    assertThat(loadOffline().settings().problems().get(0).detail())
        .contains("</nome>")
        .doesNotContain(root.toString());
  }

  @Test
  void reportsAnUndefinedVersionProperty() throws Exception {
    writePom(renderDependencies("a:${undefined}"));

    assertThat(loadOffline().settings().problems().get(0).detail()).contains("${undefined}");
  }

  @Test
  void reportsAModuleThatDoesNotExist() throws Exception {
    writePom(POM_PACKAGING + "<modules>\n<module>core</module></modules>");

    assertThat(loadOffline().settings().problems())
        .containsExactly(
            new BuildProblem("error", "MISSING_BUILD_FILE", "core/pom.xml", "pom.xml", 4));
  }

  @Test
  void keepsTheDefaultSourceRootWhenThePomIsDeleted() throws Exception {
    MavenBuild build = loadOffline();

    assertThat(build.settings().problems())
        .map(BuildProblem::code)
        .containsExactly("MISSING_BUILD_FILE");
    assertThat(getLastModule(build).sourceRoots()).containsExactly("src/main/java");
  }
}
