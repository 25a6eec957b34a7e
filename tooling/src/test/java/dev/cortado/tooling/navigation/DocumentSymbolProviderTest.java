package dev.cortado.tooling.navigation;

import static org.assertj.core.api.Assertions.assertThat;

import java.util.List;
import org.junit.jupiter.api.Test;

class DocumentSymbolProviderTest {
  private static List<String> describeMembers(String text) {
    return DocumentSymbolProvider.listSymbols(text).get(0).children().stream()
        .map(symbol -> symbol.kind() + " " + symbol.name() + symbol.detail())
        .toList();
  }

  @Test
  void listsEachKindOfMember() {
    String text =
        "enum Size { SMALL, LARGE(2); int width; Size(int width) {} List<String> split(char[] text)"
            + " {} record Pair(int x) {} }";

    assertThat(describeMembers(text))
        .containsExactly(
            "22 SMALL",
            "22 LARGE",
            "8 width: int",
            "9 Size(int)",
            "6 split(char[]): List<String>",
            "23 Pair");
  }

  @Test
  void listsTheMembersAroundASyntaxError() {
    assertThat(describeMembers("class A { void start() { int = } void stop() {} }"))
        .containsExactly("6 start(): void", "6 stop(): void");
  }
}
