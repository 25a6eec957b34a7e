package dev.cortado.tooling.build;

import static org.assertj.core.api.Assertions.assertThat;

import com.google.gson.Gson;
import org.junit.jupiter.api.Test;

class NamedModulesTest extends ProjectTestBase {
  private void writeTwoModules() {
    project.useTwoModules();
    project.writeFile("core/src/module-info.java", "module core { exports core; }");
    project.writeFile("core/src/core/Core.java", "package core; public class Core {}");
    project.writeFile("app/src/module-info.java", "module app { requires core; }");
    project.writeFile("app/src/app/App.java", "package app; class App { core.Core core; }");
  }

  @Test
  void compilesAgainstARequiredLibrary() throws Exception {
    project.setLibrary(getJarOf(Gson.class), false);
    project.writeFile(
        "src/module-info.java", "module app { requires com.google.gson; exports app; }");
    project.writeFile("src/app/Json.java", "package app; class Json { static int[] data = {1}; }");
    project.buildSuccessfully();

    project.writeFile(
        "src/app/Main.java",
        """
        package app;
        public class Main { public static String VALUE = new com.google.gson.Gson().toJson(Json.data); }
        """);

    assertThat(project.buildAndReadValue("app.Main")).isEqualTo("[1]");
    assertThat(project.resolvePath("build/classes/module-info.class")).exists();
  }

  @Test
  void reportsAPackageOfAModuleThatIsNotRequired() {
    project.writeFile("src/module-info.java", "module app {}");
    project.writeFile("src/app/Main.java", "package app; class Main { java.sql.Date date; }");

    assertThat(project.listBuildErrors())
        .containsExactly("src/app/Main.java:1:compiler.err.package.not.visible");
  }

  @Test
  void compilesAgainstAnotherModuleOfTheProject() {
    writeTwoModules();

    assertThat(project.listBuildErrors()).isEmpty();
  }

  @Test
  void reportsAPackageThatIsNoLongerExported() {
    writeTwoModules();
    project.buildSuccessfully();

    project.writeFile("core/src/module-info.java", "module core {}");

    assertThat(project.listBuildErrors())
        .containsExactly("app/src/app/App.java:1:compiler.err.package.not.visible");
  }

  @Test
  void reportsAMissingModuleOnlyInTheDescriptor() {
    project.writeFile("src/module-info.java", "module app { requires missing; }");
    project.openFile("src/app/Main.java", "package app; class Main { String text; }");

    assertThat(project.listBuildErrors())
        .containsExactly("src/module-info.java:1:compiler.err.module.not.found");
  }
}
