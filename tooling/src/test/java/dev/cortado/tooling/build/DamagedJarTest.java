package dev.cortado.tooling.build;

import static java.nio.file.StandardCopyOption.REPLACE_EXISTING;
import static org.assertj.core.api.Assertions.assertThat;

import com.google.gson.Gson;
import java.nio.file.Files;
import org.junit.jupiter.api.BeforeEach;
import org.junit.jupiter.api.Test;

class DamagedJarTest extends ProjectTestBase {
  @BeforeEach
  void addDamagedJar() {
    project.writeFile("lib/gson.jar", "version https://git-lfs.github.com/spec/v1");
    project.setLibrary(project.resolvePath("lib/gson.jar"), false);
    project.writeFile("src/Main.java", "class Main {}");
  }

  @Test
  void failsTheBuildAsJavacDoes() {
    assertThat(project.listBuildErrors())
        .containsExactly("src/Main.java:1:compiler.err.error.reading.file");
  }

  @Test
  void causesNoOtherErrorInFilesThatUseEachOther() {
    project.writeFile("src/Other.java", "class Other { Main main; }");

    assertThat(project.listBuildErrors())
        .isNotEmpty()
        .allMatch(error -> error.endsWith("compiler.err.error.reading.file"));
  }

  @Test
  void ignoresAClassPathEntryThatIsNotAJar() {
    project.writeFile("lib/platform.pom", "<project/>");
    project.setLibrary(project.resolvePath("lib/platform.pom"), false);

    assertThat(project.listBuildErrors()).isEmpty();
  }

  @Test
  void buildsOnceTheJarIsReplaced() throws Exception {
    project.listBuildErrors();

    Files.copy(getJarOf(Gson.class), project.resolvePath("lib/gson.jar"), REPLACE_EXISTING);

    assertThat(project.listBuildErrors()).isEmpty();
  }
}
