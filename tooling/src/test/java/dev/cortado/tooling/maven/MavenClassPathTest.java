package dev.cortado.tooling.maven;

import static dev.cortado.tooling.TestServer.writeFile;
import static dev.cortado.tooling.dependencies.TestRepository.getFileNames;
import static dev.cortado.tooling.dependencies.TestRepository.getPath;
import static dev.cortado.tooling.dependencies.TestRepository.renderCoordinates;
import static dev.cortado.tooling.dependencies.TestRepository.renderDependencies;
import static dev.cortado.tooling.dependencies.TestRepository.renderManagement;
import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.dependencies.Resolution.MissingArtifact;
import dev.cortado.tooling.workspace.ProjectModule;
import java.nio.file.Path;
import java.util.List;
import org.junit.jupiter.api.BeforeEach;
import org.junit.jupiter.api.Test;

class MavenClassPathTest extends MavenFixture {
  @BeforeEach
  void publishLibraries() {
    repository.publishLibrary("a:1", "b:2");
    List.of("b:1", "b:2", "b:3", "c:1", "d:1").forEach(repository::publishLibrary);
  }

  private List<String> resolveCompileJars() throws Exception {
    return getFileNames(getLastModule(loadOnline()).compileClassPath());
  }

  private static String renderRepository(String url) {
    return "<repositories><repository><id>own</id><url>"
        + url
        + "</url></repository></repositories>";
  }

  @Test
  void takesATransitiveVersionFromAParentPropertyAndABom() throws Exception {
    repository.publishPom("bom:7", POM_PACKAGING + renderManagement("b:3"));
    repository.publishPom(
        "parent:1",
        POM_PACKAGING
            + "<properties><bom>7</bom></properties>"
            + renderManagement("bom:${bom}:import"));
    repository.publishPom("a:1", renderParent("parent:1") + renderDependencies("b"));
    writePom(renderDependencies("a:1"));

    assertThat(resolveCompileJars()).containsExactly("a-1.jar", "b-3.jar");
  }

  @Test
  void selectsTheNearestVersion() throws Exception {
    writePom(renderDependencies("a:1", "b:1"));

    assertThat(resolveCompileJars()).containsExactly("a-1.jar", "b-1.jar");
  }

  @Test
  void ordersTheClassPathDepthFirst() throws Exception {
    writePom(renderDependencies("a:1", "c:1"));

    assertThat(resolveCompileJars()).containsExactly("a-1.jar", "b-2.jar", "c-1.jar");
  }

  @Test
  void appliesDependencyManagementToTransitiveDependencies() throws Exception {
    writePom(renderManagement("b:1") + renderDependencies("a:1"));

    assertThat(resolveCompileJars()).containsExactly("a-1.jar", "b-1.jar");
  }

  @Test
  void appliesExclusions() throws Exception {
    String exclusions =
        "<exclusions><exclusion>" + renderCoordinates("b") + "</exclusion></exclusions>";
    writePom(renderDependencies("a:1").replace("</dependency>", exclusions + "</dependency>"));

    assertThat(resolveCompileJars()).containsExactly("a-1.jar");
  }

  @Test
  void separatesTheClassPathsByScope() throws Exception {
    writePom(renderDependencies("b:1:provided", "c:1:runtime", "d:1:test"));

    ProjectModule module = getLastModule(loadOnline());

    assertThat(getFileNames(module.compileClassPath())).containsExactly("b-1.jar");
    assertThat(getFileNames(module.runtimeClassPath())).containsExactly("c-1.jar");
    assertThat(getFileNames(module.testClassPath()))
        .containsExactly("b-1.jar", "c-1.jar", "d-1.jar");
  }

  @Test
  void resolvesARangeOfflineAfterOneDownload() throws Exception {
    repository.publishFile(
        "/g/b/maven-metadata.xml",
        "<metadata><versioning><versions><version>2</version><version>3</version></versions></versioning></metadata>");
    writePom(renderDependencies("b:[1,3)"));
    loadOnline();

    assertThat(getFileNames(getLastModule(loadOffline()).compileClassPath()))
        .containsExactly("b-2.jar");
  }

  @Test
  void reportsARangeWithNoCachedVersionAsMissing() throws Exception {
    writePom(renderDependencies("b:[1,3)"));

    assertThat(loadOffline().resolution().missingArtifacts())
        .containsExactly(new MissingArtifact("g:b:[1,3)", false, "pom.xml", 3));
  }

  @Test
  void activatesAProfileByJdkVersion() throws Exception {
    String profile = "<profile><id>%s</id><activation><jdk>%s</jdk></activation>%s</profile>";
    writePom(
        "<profiles>"
            + profile.formatted("old", "(,9)", renderDependencies("b:1"))
            + profile.formatted("new", "[9,)", renderDependencies("c:1"))
            + "</profiles>");

    assertThat(resolveCompileJars()).containsExactly("c-1.jar");
  }

  @Test
  void readsPropertiesFromMavenConfig() throws Exception {
    writeFile(root, ".mvn/maven.config", "\uFEFF-Db.version=3\r\n");
    writePom(renderDependencies("b:${b.version}"));

    assertThat(resolveCompileJars()).containsExactly("b-3.jar");
  }

  @Test
  void downloadsFromADeclaredRepository() throws Exception {
    repository.publishFile("/own" + getPath("private:1", ".jar"), "jar");
    writePom(renderRepository(repository.getUrl() + "/own") + renderDependencies("private:1"));

    assertThat(resolveCompileJars()).containsExactly("private-1.jar");
  }

  @Test
  void readsARepositoryInTheProjectWhileOffline() throws Exception {
    writeFile(root, "repo" + getPath("private:1", ".jar"), "jar");
    writePom(renderRepository("file://${project.basedir}/repo") + renderDependencies("private:1"));

    assertThat(getFileNames(getLastModule(loadOffline()).compileClassPath()))
        .containsExactly("private-1.jar");
  }

  @Test
  void hidesARepositoryInTheProjectFromOtherBuilds() throws Exception {
    writeFile(root, "repo" + getPath("a:1", ".jar"), "another jar with the coordinates of a:1");
    writePom(renderRepository("file://${project.basedir}/repo") + renderDependencies("a:1"));
    loadOffline();

    writePom(renderDependencies("a:1"));

    assertThat(getLastModule(loadOffline()).compileClassPath()).isEmpty();
  }

  @Test
  void readsAReplacedJarOfARepositoryInTheProject() throws Exception {
    writeFile(root, "librerías 1" + getPath("private:1", ".jar"), "old");
    writePom(renderRepository("file:${basedir}/librerías%201") + renderDependencies("private:1"));
    loadOffline();

    writeFile(root, "librerías 1" + getPath("private:1", ".jar"), "new");

    assertThat(Path.of(getLastModule(loadOffline()).compileClassPath().get(0))).hasContent("new");
  }

  @Test
  void usesTheFileOfASystemDependency() throws Exception {
    writeFile(root, "lib/curso.jar", "jar");
    writePom(
        renderDependencies("curso:1:system")
            .replace("</scope>", "</scope><systemPath>${basedir}/lib/curso.jar</systemPath>"));

    assertThat(resolveCompileJars()).containsExactly("curso.jar");
  }

  @Test
  void resolvesTheProcessorPathApartFromTheClassPath() throws Exception {
    String paths =
        "<annotationProcessorPaths><path>"
            + renderCoordinates("a")
            + "</path></annotationProcessorPaths>";
    writePom(
        renderManagement("a:1")
            + renderPlugin(
                "maven-compiler-plugin", "<configuration>" + paths + "</configuration>"));

    ProjectModule module = getLastModule(loadOnline());

    assertThat(getFileNames(module.processorPath())).containsExactly("a-1.jar", "b-2.jar");
    assertThat(module.compileClassPath()).isEmpty();
  }

  @Test
  void buildsAModuleAfterTheOneThatItUses() throws Exception {
    writePom(POM_PACKAGING + "<modules><module>app</module><module>core</module></modules>");
    writeModulePom("app", renderDependencies("core:1"));
    writeModulePom("core", renderDependencies("c:1"));

    ProjectModule app = getLastModule(loadOnline());

    assertThat(app.moduleDependencies()).containsExactly("core");
    assertThat(getFileNames(app.compileClassPath())).containsExactly("c-1.jar");
  }

  @Test
  void importsABomThatIsOneOfTheModules() throws Exception {
    writePom(
        POM_PACKAGING
            + "<modules><module>bom</module><module>app</module></modules>"
            + renderManagement("bom:1:import"));
    writeModulePom("bom", POM_PACKAGING + renderManagement("b:3"));
    writeModulePom("app", renderParent("root:1") + renderDependencies("b"));

    assertThat(resolveCompileJars()).containsExactly("b-3.jar");
  }

  @Test
  void hasNoTestClassPathWhileATestLibraryIsMissing() throws Exception {
    writePom(renderDependencies("d:1:test"));

    MavenBuild build = loadOffline();

    assertThat(getLastModule(build).testClassPath()).isNull();
    assertThat(build.resolution().missingArtifacts())
        .containsExactly(new MissingArtifact("g:d:1", true, "pom.xml", 3));
  }

  @Test
  void reportsAnUncachedParentAsMissingAndNotAsAnInvalidPom() throws Exception {
    writePom(renderParent("parent:1") + "\n" + renderDependencies("b"));

    MavenBuild build = loadOffline();

    assertThat(build.settings().problems()).isEmpty();
    assertThat(build.resolution().missingArtifacts())
        .containsExactly(
            new MissingArtifact("g:parent:1", false, "pom.xml", 3),
            new MissingArtifact("g:b", false, "pom.xml", 4));
  }
}
