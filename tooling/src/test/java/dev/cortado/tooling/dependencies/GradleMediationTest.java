package dev.cortado.tooling.dependencies;

import static dev.cortado.tooling.dependencies.TestRepository.getFileNames;
import static dev.cortado.tooling.dependencies.TestRepository.renderManagement;
import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.dependencies.Resolution.BuildProblem;
import dev.cortado.tooling.dependencies.Resolution.MissingArtifact;
import dev.cortado.tooling.workspace.ProjectModule;
import java.util.List;
import org.junit.jupiter.api.BeforeEach;
import org.junit.jupiter.api.Test;

class GradleMediationTest extends ResolverFixture {
  @BeforeEach
  void publishLibraries() {
    repository.publishLibrary("a:1", "b:2");
    List.of("b:1", "b:2", "b:3").forEach(repository::publishLibrary);
    repository.publishPom("bom:1", renderManagement("b:1"));
    repository.publishPom("bom:3", renderManagement("b:3"));
  }

  private List<String> resolveCompileJars(DeclaredModule module) throws Exception {
    return getFileNames(resolveOnline(module).modules().get(0).compileClassPath());
  }

  @Test
  void selectsAHigherTransitiveVersionOverADirectOne() throws Exception {
    assertThat(resolveCompileJars(createModule("app", "b:1", "a:1")))
        .containsExactly("a-1.jar", "b-2.jar");
  }

  @Test
  void followsTheDependenciesOfTheSelectedVersion() throws Exception {
    repository.publishLibrary("b:2", "c:1");
    repository.publishLibrary("c:1");

    assertThat(resolveCompileJars(createModule("app", "b:1", "a:1"))).contains("c-1.jar");
  }

  @Test
  void keepsATestDependencyFromRaisingTheMainVersion() throws Exception {
    assertThat(resolveCompileJars(createModule("app", "b:1", "a:1:test")))
        .containsExactly("b-1.jar");
  }

  @Test
  void takesAnOmittedVersionFromAPlatform() throws Exception {
    DeclaredModule module = createModule("app", "b");
    module.platforms().add(createDependency("bom:3"));

    assertThat(resolveCompileJars(module)).containsExactly("b-3.jar");
  }

  @Test
  void raisesATransitiveVersionToThePlatformVersion() throws Exception {
    DeclaredModule module = createModule("app", "a:1");
    module.platforms().add(createDependency("bom:3"));

    assertThat(resolveCompileJars(module)).contains("b-3.jar");
  }

  @Test
  void keepsATransitiveVersionAboveThePlatformVersion() throws Exception {
    DeclaredModule module = createModule("app", "a:1");
    module.platforms().add(createDependency("bom:1"));

    assertThat(resolveCompileJars(module)).contains("b-2.jar");
  }

  @Test
  void lowersATransitiveVersionToThatOfAnEnforcedPlatform() throws Exception {
    DeclaredModule module = createModule("app", "a:1");
    module.enforcedPlatforms().add(createDependency("bom:1"));

    assertThat(resolveCompileJars(module)).contains("b-1.jar");
  }

  @Test
  void takesAnOmittedVersionFromTheBomThatAnotherLibraryImports() throws Exception {
    repository.publishPom("a:1", renderManagement("bom:3:import"));

    assertThat(resolveCompileJars(createModule("app", "a:1", "b"))).contains("b-3.jar");
  }

  @Test
  void selectsTheHighestMatchOfADynamicVersion() throws Exception {
    repository.publishLibrary("b:1.5");
    repository.publishFile(
        "/g/b/maven-metadata.xml",
        """
        <metadata><versioning><versions>
          <version>1</version><version>1.5</version><version>2</version>
        </versions></versioning></metadata>
        """);

    assertThat(resolveCompileJars(createModule("app", "b:[1.*]"))).containsExactly("b-1.5.jar");
  }

  @Test
  void reportsAVersionThatNothingProvides() throws Exception {
    assertThat(resolveOnline(createModule("app", "b")).problems())
        .containsExactly(new BuildProblem("error", "MISSING_VERSION", "g:b", "build.gradle", 1));
  }

  @Test
  void reportsAnUncachedPlatformAsMissingAndNoOmittedVersion() throws Exception {
    DeclaredModule module = createModule("app", "b");
    module.platforms().add(createDependency("bom:3"));

    Resolution resolution = resolveOffline(module);

    assertThat(resolution.missingArtifacts())
        .map(MissingArtifact::coordinates)
        .containsExactly("g:bom:3", "g:b");
    assertThat(resolution.problems()).isEmpty();
  }

  @Test
  void acceptsAModuleCycleThroughATestDependency() throws Exception {
    Resolution resolution =
        resolveOffline(createModule("fixtures", "core:0"), createModule("core", "fixtures:0:test"));

    assertThat(resolution.modules())
        .map(ProjectModule::directory)
        .containsExactly("core", "fixtures");
    assertThat(resolution.problems()).isEmpty();
  }

  @Test
  void reportsAModuleCycle() throws Exception {
    Resolution resolution =
        resolveOffline(createModule("first", "second:0"), createModule("second", "first:0"));

    assertThat(resolution.problems()).map(BuildProblem::code).contains("MODULE_CYCLE");
  }
}
