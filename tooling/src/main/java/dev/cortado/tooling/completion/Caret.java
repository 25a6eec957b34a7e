package dev.cortado.tooling.completion;

import dev.cortado.tooling.javac.Token;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.Range;
import dev.cortado.tooling.syntax.TokenCursor;

/**
 * The caret in a document.
 *
 * @param cursor the token that holds the marker, which makes an identifier of a keyword or of
 *     nothing
 */
record Caret(TokenCursor cursor, LineIndex lineIndex, int offset) {
  static final String MARKER = "$caret$";

  /** Returns false in a comment or a literal. */
  boolean isInName() {
    Token token = cursor.getToken();
    Token previous = cursor.moveBy(-1).getToken();
    boolean continuesLiteral =
        previous.kind() != Token.Kind.PUNCTUATION && previous.endOffset() == token.startOffset();
    return token.isIdentifier()
        && token.endOffset() >= offset + MARKER.length()
        && !continuesLiteral;
  }

  String getPrefix() {
    return cursor.text().substring(cursor.getToken().startOffset(), offset);
  }

  Range getPrefixRange() {
    return lineIndex.getRange(cursor.getToken().startOffset(), offset);
  }

  boolean isAfter(String... tokenTexts) {
    return cursor.moveBy(-1).isAt(tokenTexts);
  }

  /** Considers only the caret's own line. */
  boolean isBefore(String... tokenTexts) {
    TokenCursor next = cursor.moveBy(1);
    return next.isAt(tokenTexts) && !next.isFirstOnLine();
  }

  boolean precedesSpace() {
    return cursor.text().startsWith(" ", offset + MARKER.length());
  }
}
