package dev.cortado.tooling.layout;

import static dev.cortado.tooling.TestServer.writeFile;
import static org.assertj.core.api.Assertions.assertThat;

import dev.cortado.tooling.TestServer;
import dev.cortado.tooling.layout.ProjectLayout.BuildRoot;
import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.Map;
import java.util.zip.ZipEntry;
import java.util.zip.ZipOutputStream;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.api.io.TempDir;

class LayoutDetectorTest {
  @TempDir Path root;

  private ProjectLayout detectLayout() throws IOException {
    return LayoutDetector.detectLayout(root);
  }

  @Test
  void listsEachSubdirectoryWithABuildFileWhileNoProjectIsOpen() throws IOException {
    writeFile(root, "complete/pom.xml", "");
    writeFile(root, "initial/build.gradle.kts", "");

    try (TestServer server = TestServer.startWithoutProject()) {
      ProjectLayout layout =
          server.sendRequest(
              "layout/detect", Map.of("directory", root.toString()), ProjectLayout.class);

      assertThat(layout.buildRoots())
          .containsExactly(new BuildRoot("complete", "maven"), new BuildRoot("initial", "gradle"));
    }
  }

  @Test
  void omitsTheModulesOfABuild() throws IOException {
    writeFile(root, "settings.gradle", "");
    writeFile(root, "app/build.gradle", "");

    assertThat(detectLayout().buildRoots()).containsExactly(new BuildRoot("", "gradle"));
  }

  @Test
  void prefersMavenWhenADirectoryHasBothBuildFiles() throws IOException {
    writeFile(root, "build.gradle", "");
    writeFile(root, "pom.xml", "");

    assertThat(detectLayout().buildRoots()).containsExactly(new BuildRoot("", "maven"));
  }

  @Test
  void derivesTheRepositoryRootFromPackageDeclarations() throws IOException {
    writeFile(root, "org/json/Parser.java", "package org.json; class Parser {}");

    assertThat(detectLayout().sourceRoots()).containsExactly("");
  }

  @Test
  void readsThePackageAfterAByteOrderMarkAndComments() throws IOException {
    writeFile(
        root,
        "code/curso/año/A.java",
        "\uFEFF/* package x; */\r\n// package y;\r\npackage curso . año ;\r\n");

    assertThat(detectLayout().sourceRoots()).containsExactly("code");
  }

  @Test
  void keepsSrcAsTheRootOfAFileOutsideItsPackageDirectory() throws IOException {
    writeFile(root, "src/A.java", "package tarea; class A {}");

    assertThat(detectLayout().sourceRoots()).containsExactly("src");
  }

  @Test
  void addsNoRootForAFileThatLacksItsPackageDeclaration() throws IOException {
    writeFile(root, "code/app/Main.java", "package app;");
    writeFile(root, "code/app/model/Empty.java", "");

    assertThat(detectLayout().sourceRoots()).containsExactly("code");
  }

  @Test
  void defaultsToSrcWhenThereIsNoSourceFile() throws IOException {
    assertThat(detectLayout().sourceRoots()).containsExactly("src");
  }

  @Test
  void separatesTestRoots() throws IOException {
    writeFile(root, "src/app/Main.java", "package app;");
    writeFile(root, "test/app/MainTest.java", "package app;");

    ProjectLayout layout = detectLayout();

    assertThat(layout.sourceRoots()).containsExactly("src");
    assertThat(layout.testSourceRoots()).containsExactly("test");
  }

  @Test
  void ignoresSourcesInTheOutputDirectory() throws IOException {
    writeFile(root, "src/build/Step.java", "package build;");
    writeFile(root, "build/generated/app/Generated.java", "package app;");

    assertThat(detectLayout().sourceRoots()).containsExactly("src");
  }

  @Test
  void derivesTheRootFromATopLevelPackageNamedBuild() throws IOException {
    writeFile(root, "build/Step.java", "package build;");

    assertThat(detectLayout().sourceRoots()).containsExactly("");
  }

  @Test
  void separatesOnlyTheDirectoriesThatRepeatASourceFile() throws IOException {
    writeFile(root, "first/Main.java", "");
    writeFile(root, "second/src/Main.java", "");
    writeFile(root, "common/src/Console.java", "");

    assertThat(detectLayout().moduleDirectories()).containsExactly("first", "second");
  }

  @Test
  void separatesTheProjectsOfAnEclipseWorkspace() throws IOException {
    writeFile(root, "Tarea1/src/module-info.java", "module Tarea1 {}");
    writeFile(root, "Tarea2/src/module-info.java", "module Tarea2 {}");

    assertThat(detectLayout().moduleDirectories()).containsExactly("Tarea1", "Tarea2");
  }

  @Test
  void omitsTheLibrariesThatNetBeansCopiedToDist() throws IOException {
    writeFile(root, "dist/lib/curso-1.jar", "");
    writeFile(root, "lib/curso-2.jar", "");

    assertThat(detectLayout().libraryJars()).containsExactly("lib/curso-2.jar");
  }

  @Test
  void doesNotFollowASymbolicLinkCycle() throws IOException {
    writeFile(root, "src/Main.java", "class Main {}");
    Files.createSymbolicLink(root.resolve("loop"), root);

    assertThat(detectLayout().sourceRoots()).containsExactly("src");
  }

  @Test
  void listsLibraryJarsWithoutTheirSourceJars() throws IOException {
    writeFile(root, "lib/curso.jar", "");
    writeFile(root, "lib/curso-sources.jar", "");
    writeFile(root, "dist/app.jar", "");

    assertThat(detectLayout().libraryJars()).containsExactly("lib/curso.jar");
  }

  @Test
  void findsTheJarsThatRegisterAProcessor() throws IOException {
    writeFile(root, "lib/curso.jar", "");
    try (var jar = new ZipOutputStream(Files.newOutputStream(root.resolve("lib/mapper.jar")))) {
      jar.putNextEntry(new ZipEntry("META-INF/services/javax.annotation.processing.Processor"));
    }

    assertThat(detectLayout().processorJars()).containsExactly("lib/mapper.jar");
  }
}
