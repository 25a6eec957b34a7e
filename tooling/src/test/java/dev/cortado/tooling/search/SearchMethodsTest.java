package dev.cortado.tooling.search;

import static dev.cortado.tooling.TestServer.writeFile;
import static org.assertj.core.api.Assertions.assertThat;
import static org.assertj.core.api.Assertions.assertThatThrownBy;

import com.google.gson.JsonElement;
import com.google.gson.JsonParser;
import dev.cortado.tooling.TestServer;
import dev.cortado.tooling.search.FindResult.Match;
import dev.cortado.tooling.search.FindResult.Preview;
import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.time.Duration;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.concurrent.CompletableFuture;
import org.junit.jupiter.api.AfterEach;
import org.junit.jupiter.api.BeforeEach;
import org.junit.jupiter.api.Test;
import org.junit.jupiter.api.io.TempDir;
import org.junit.jupiter.params.ParameterizedTest;
import org.junit.jupiter.params.provider.CsvSource;
import org.junit.jupiter.params.provider.ValueSource;

class SearchMethodsTest {
  private static final Map<String, ?> REGEX = Map.of("isRegex", true);
  private static final Map<String, ?> CLASSES = Map.of("scope", "classes");
  private static final String CATASTROPHIC_PATTERN = "(.*a){30}b";

  @TempDir Path root;
  @TempDir Path outsideDirectory;
  private TestServer server;

  @BeforeEach
  void openProject() {
    server = TestServer.openUnconfiguredProject(root, outsideDirectory);
  }

  @AfterEach
  void closeServer() throws IOException {
    server.close();
  }

  @Test
  void returnsThePositionAndPreviewOfEachMatch() {
    writeFile(root, "a.txt", "one\n    x = parse(row);\n");

    assertThat(findMatches("parse", Map.of()).matches())
        .containsExactly(new Match("a.txt", 2, 9, new Preview("x = parse(row);", 4, 9), null));
  }

  @Test
  void treatsCrlfAndAByteOrderMarkAsACleanFile() {
    writeFile(root, "a.txt", "\uFEFFone\r\none\r\n");

    assertThat(findPositions("^one\\n", REGEX)).containsExactly("a.txt:1:1", "a.txt:2:1");
  }

  @Test
  void ignoresTheCaseOfAccentedLettersByDefault() {
    writeFile(root, "a.txt", "AÑO año");

    assertThat(findPositions("Año", Map.of())).hasSize(2);
  }

  @Test
  void matchesCaseOnRequest() {
    writeFile(root, "a.txt", "Parse parse");

    assertThat(findPositions("parse", Map.of("isCaseSensitive", true)))
        .containsExactly("a.txt:1:7");
  }

  @Test
  void matchesWholeWordsOnRequest() {
    writeFile(root, "a.txt", "año a_b a");

    assertThat(findPositions("a", Map.of("isWholeWord", true))).containsExactly("a.txt:1:9");
  }

  @Test
  void treatsAPlainQueryAsLiteralText() {
    writeFile(root, "a.txt", "axb( a.b(");

    assertThat(findPositions("a.b(", Map.of())).containsExactly("a.txt:1:6");
  }

  @ParameterizedTest
  @ValueSource(strings = {"colou?r", "colors*", "colorx{0}", "missing|color", "\\bcol\\w+"})
  void findsARegexWhoseLiteralPrefixIsOptional(String regex) {
    writeFile(root, "a.txt", "color");

    assertThat(findPositions(regex, REGEX)).containsExactly("a.txt:1:1");
  }

  @Test
  void rejectsAnInvalidPattern() {
    assertThatThrownBy(() -> findMatches("a)(b", Map.of("isRegex", true, "isWholeWord", true)))
        .hasFieldOrPropertyWithValue("code", "INVALID_PATTERN");
  }

  @Test
  void stopsACatastrophicPattern() {
    writeFile(root, "a.txt", "a".repeat(200));

    assertThatThrownBy(() -> findMatches(CATASTROPHIC_PATTERN, REGEX))
        .hasFieldOrPropertyWithValue("code", "PATTERN_TOO_COMPLEX");
  }

  @Test
  void cancelsARunningSearch() {
    writeFile(root, "a.txt", "a".repeat(200));
    rescanProject();
    CompletableFuture<Object> response =
        server.startRequest("search/find", createParams(CATASTROPHIC_PATTERN, REGEX));

    // The search is the third request, after initialize and the rescan.
    server.sendNotification("$/cancelRequest", Map.of("id", "3"));

    assertThat(response)
        .failsWithin(Duration.ofMinutes(1))
        .withThrowableThat()
        .withMessageContaining("cancelled");
  }

  @ParameterizedTest
  @CsvSource(
      delimiter = '|',
      value = {
        "*.java               | src/A.java src/ATest.java",
        ".JAVA , !*Test.java  | src/A.java",
        "*.{xml,md}           | pom.xml",
        "!src/                | pom.xml"
      })
  void appliesTheFileMask(String mask, String expectedPaths) {
    List.of("pom.xml", "src/A.java", "src/ATest.java").forEach(path -> writeFile(root, path, "x"));

    assertThat(findMatches("x", Map.of("fileMask", mask)).matches())
        .extracting(Match::path)
        .containsExactly(expectedPaths.split(" "));
  }

  @Test
  void rejectsAnInvalidFileMask() {
    assertThatThrownBy(() -> findMatches("x", Map.of("fileMask", "*.{java")))
        .hasFieldOrPropertyWithValue("code", "INVALID_FILE_MASK");
  }

  @Test
  void searchesBuffersInPlaceOfSavedText() {
    writeFile(root, "A.java", "needle");
    writeFile(root, "b.txt", "needle");
    findMatches("needle", Map.of());
    server.openDocument("A.java", "\nneedle");

    assertThat(findPositions("needle", Map.of("unsavedTexts", Map.of("b.txt", " needle"))))
        .containsExactly("A.java:2:1", "b.txt:1:2");
  }

  @Test
  void findsTextAddedAfterAnEarlierSearch() {
    writeFile(root, "a.txt", "before");
    findMatches("needle", Map.of());
    writeFile(root, "a.txt", "a needle");

    assertThat(findPositions("needle", Map.of())).containsExactly("a.txt:1:3");
  }

  @Test
  void skipsGitDataBuildOutputBinariesAndLinks() throws IOException {
    writeFile(root, ".git/config", "needle");
    writeFile(root, "build/classes/a.txt", "needle");
    writeFile(root, "a.bin", "needle\0");
    Files.createSymbolicLink(root.resolve("link"), writeFile(outsideDirectory, "a.txt", "needle"));

    assertThat(findPositions("needle", Map.of())).isEmpty();
  }

  @Test
  void namesAFileThatIsTooLargeToSearch() {
    writeFile(root, "large.txt", "x".repeat(17 * 1024 * 1024));

    assertThat(findMatches("x", Map.of()).oversizedPaths()).containsExactly("large.txt");
  }

  @ParameterizedTest
  @CsvSource({"1000, false", "1001, true"})
  void capsMatchesAt1000(int matchCount, boolean isTruncated) {
    writeFile(root, "a.txt", "x\n".repeat(matchCount));

    FindResult result = findMatches("x", Map.of());

    assertThat(result.matches()).hasSize(1000);
    assertThat(result.isTruncated()).isEqualTo(isTruncated);
  }

  @Test
  void clipsALongLineWithoutSplittingACharacter() {
    writeFile(root, "a.txt", "😀".repeat(500) + " needle" + "😀".repeat(500));

    Preview preview = findMatches("needle", Map.of()).matches().get(0).preview();

    assertThat(preview.text()).matches("…(😀){12} needle(😀){65}");
  }

  @Test
  void listsDeclarationsButNoOtherTextInTheClassesScope() {
    writeFile(root, "Parser.java", "@Uses(Parser.class)\npublic class Parser { Parser parser; }");
    writeFile(root, "Main.java", "// class Parsley\nclass Main { String s = \"class Parsnip\"; }");

    assertThat(findMatches("Pars", CLASSES).matches())
        .containsExactly(
            new Match("Parser.java", 2, 14, new Preview("Parser", 0, 4), TypeKind.CLASS));
  }

  @Test
  void ranksTheExactTypeNameFirst() {
    writeFile(root, "A.java", "class MyNode { enum NodeKind {} record Node(int x) {} }");

    assertThat(findMatches("node", CLASSES).matches())
        .extracting(match -> match.preview().text())
        .containsExactly("Node", "NodeKind", "MyNode");
  }

  @Test
  void findsATypeInAFileWithSyntaxErrors() {
    writeFile(root, "A.java", "class Parser { void run( {");

    assertThat(findPositions("Parser", CLASSES)).containsExactly("A.java:1:7");
  }

  @Test
  void matchesFileNamesButNotDirectoriesInTheFilesScope() {
    writeFile(root, "src/main/Main.java", "");
    writeFile(root, "src/main/Other.java", "main");

    assertThat(findPositions("main", Map.of("scope", "files")))
        .containsExactly("src/main/Main.java:1:1");
  }

  @Test
  void returnsTheKindOfEachFilesPrimaryType() {
    writeFile(root, "A.java", "class Helper {} interface A {}");
    writeFile(root, "B.java", "@interface B {}");
    writeFile(root, "module-info.java", "module m {}");
    rescanProject();

    JsonElement kinds =
        server.sendRequest(
            "search/typeKinds", Map.of("paths", List.of("A.java", "B.java", "module-info.java")));

    assertThat(kinds)
        .isEqualTo(JsonParser.parseString("{'A.java': 'interface', 'B.java': 'annotation'}"));
  }

  private void rescanProject() {
    server.sendRequest("files/refresh", Map.of("paths", List.of("")));
  }

  private FindResult findMatches(String query, Map<String, ?> options) {
    rescanProject();
    return server.sendRequest("search/find", createParams(query, options), FindResult.class);
  }

  private List<String> findPositions(String query, Map<String, ?> options) {
    return findMatches(query, options).matches().stream()
        .map(match -> match.path() + ":" + match.line() + ":" + match.col())
        .toList();
  }

  private static Map<String, Object> createParams(String query, Map<String, ?> options) {
    Map<String, Object> params = new HashMap<>(Map.of("query", query, "scope", "text"));
    params.putAll(options);
    return params;
  }
}
