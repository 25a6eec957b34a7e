package dev.cortado.tooling.syntax;

import dev.cortado.tooling.javac.TextChange;
import dev.cortado.tooling.javac.Token;
import dev.cortado.tooling.javac.Tokenizer;
import java.util.ArrayList;
import java.util.Collections;
import java.util.Comparator;
import java.util.List;
import java.util.Optional;

/** Keeps the tokens of the last text, and rescans only the part of the next text that differs. */
public final class TokenCache {
  private String text = "";
  private List<Token> tokens = List.of();

  /** Returns a cursor at the last token of {@code newText} that starts before {@code offset}. */
  public TokenCursor createCursor(String newText, int offset) {
    if (!newText.equals(text)) {
      tokens = rescanChange(newText).orElseGet(() -> Tokenizer.scanTokens(newText));
      text = newText;
    }
    return new TokenCursor(text, tokens, countTokensBefore(offset) - 1);
  }

  /** Returns empty if the change may affect distant tokens, as opening a comment does. */
  private Optional<List<Token>> rescanChange(String newText) {
    TextChange change = TextChange.compareTexts(text, newText);
    int firstIndex = countTokensBefore(change.startOffset()) - 2;
    int lastIndex = countTokensBefore(change.oldEndOffset());
    if (firstIndex < 0 || lastIndex == tokens.size() || hasError(tokens)) {
      return Optional.empty();
    }

    int lengthChange = change.getLengthChange();
    int startOffset = tokens.get(firstIndex).startOffset();
    Token expectedLastToken = tokens.get(lastIndex).shiftBy(lengthChange);
    List<Token> rescanned =
        Tokenizer.scanTokens(newText.substring(startOffset, expectedLastToken.endOffset()));

    List<Token> newTokens = new ArrayList<>(tokens.subList(0, firstIndex));
    rescanned.forEach(token -> newTokens.add(token.shiftBy(startOffset)));
    if (rescanned.isEmpty()
        || hasError(rescanned)
        || !newTokens.get(newTokens.size() - 1).equals(expectedLastToken)) {
      return Optional.empty();
    }
    tokens
        .subList(lastIndex + 1, tokens.size())
        .forEach(token -> newTokens.add(token.shiftBy(lengthChange)));
    return Optional.of(newTokens);
  }

  private int countTokensBefore(int offset) {
    Token key = new Token(Token.Kind.PUNCTUATION, "", offset, offset);
    int searchResult =
        Collections.binarySearch(tokens, key, Comparator.comparingInt(Token::startOffset));
    return searchResult >= 0 ? searchResult : -searchResult - 1;
  }

  private static boolean hasError(List<Token> tokens) {
    return tokens.stream().anyMatch(token -> token.kind() == Token.Kind.ERROR);
  }
}
