package dev.cortado.tooling.navigation;

import static org.assertj.core.api.Assertions.assertThat;
import static org.assertj.core.api.Assertions.assertThatThrownBy;

import com.google.gson.Gson;
import dev.cortado.tooling.JdkSources;
import dev.cortado.tooling.TestServer;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.Location;
import dev.cortado.tooling.navigation.NavigationMethods.SourceDocument;
import java.nio.file.FileSystem;
import java.nio.file.FileSystems;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.Map;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.params.ParameterizedTest;
import org.junit.jupiter.params.provider.CsvSource;

class DefinitionProviderTest extends NavigationTestBase {
  private Location[] findDefinition() {
    return requestAtCursor("definition", Map.of(), Location[].class);
  }

  private String readSource(String uri) {
    return project
        .getServer()
        .sendRequest("navigation/readSource", Map.of("uri", uri), SourceDocument.class)
        .text();
  }

  private String getTextFromDefinition() {
    Location location = findDefinition()[0];
    String text = readSource(location.uri());
    return text.substring(new LineIndex(text).getOffset(location.range().start()));
  }

  private void useGson() throws Exception {
    project.setLibrary(
        Files.copy(getJarOf(Gson.class), temporaryDirectory.resolve("gson.jar")), false);
    writeSource("A.java", "class A { com.google.gson.^Gson gson; }");
  }

  @ParameterizedTest
  @CsvSource(
      delimiter = '|',
      textBlock =
          """
          int total = 1; total^++;               | total = 1
          ^Box<String> box;                      | Box<T> {
          new ^Box<>("");                        | Box(T item)
          new Box<>("").^put(1, 2);              | put(int... counts)
          new Box.^Point(1).x();                 | Point(int x)
          new Box.Point(1).^x();                 | x) {}
          Object size = Box.Size.^LARGE;         | LARGE }
          Runnable task = this::^run;            | run() {
          new ^A();                              | A {
          """)
  void findsADeclarationInTheProject(String statements, String expected) {
    project.setLanguageLevel(17);
    writeSource(
        "Box.java",
        """
        class Box<T> {
          Box(T item) {}
          void put(T item) {}
          void put(int... counts) {}
          record Point(int x) {}
          enum Size { SMALL, LARGE }
        }
        """);
    writeSource("A.java", "class A { void run() { " + statements + " } }");

    assertThat(getTextFromDefinition()).startsWith(expected);
  }

  @Test
  void findsNothingForAnUnresolvedName() {
    writeSource("A.java", "class A { ^Missing field; }");

    assertThat(findDefinition()).isEmpty();
  }

  @Test
  void continuesFromOneJdkSourceToAnother() {
    JdkSources.assumeInstalled();
    writeSource("A.java", "class A { java.util.^ArrayList<A> items; }");
    String uri = findDefinition()[0].uri();

    setCursor(uri, readSource(uri), "checkIndex(index, size)");

    assertThat(getTextFromDefinition()).startsWith("checkIndex(int index, int length)");
  }

  @Test
  void findsADeclarationInASourceJar() throws Exception {
    useGson();
    Path sourceJar = temporaryDirectory.resolve("gson-sources.jar");
    try (FileSystem archive = FileSystems.newFileSystem(sourceJar, Map.of("create", "true"))) {
      TestServer.writeFile(
          archive.getPath("/"),
          "com/google/gson/Gson.java",
          "package com.google.gson; class Gson {}");
    }

    assertThat(getTextFromDefinition()).isEqualTo("Gson {}");
  }

  @Test
  void saysThatALibraryHasNoSourceJar() throws Exception {
    useGson();

    assertThatThrownBy(this::findDefinition)
        .hasFieldOrPropertyWithValue("code", "LIBRARY_SOURCE_NOT_FOUND");
  }
}
