package dev.cortado.tooling.syntax;

import dev.cortado.tooling.javac.Token;
import java.util.ArrayDeque;
import java.util.Deque;

/**
 * A source file reduced to what determines the meaning of one token: comments and the bodies of
 * other members are left out, so analysis costs little in a long file. The text before the first
 * brace is unchanged, and the imports keep their offsets.
 */
public final class FocusedSource {
  private final StringBuilder text = new StringBuilder();
  private final int[] tokenOffsets;

  private FocusedSource(TokenCursor focus, StatementRepair repair) {
    tokenOffsets = new int[focus.tokens().size()];
    Deque<Boolean> isTypeBodyByDepth = new ArrayDeque<>();
    boolean isInHeader = true;
    TokenCursor cursor = focus.moveTo(0);
    while (!cursor.isAtEnd()) {
      appendToken(cursor, isInHeader);
      if (cursor.index() == repair.tokenIndex()) {
        text.append(repair.text());
      }
      TokenCursor next = cursor.moveBy(1);
      if (cursor.getToken().is("{")) {
        isInHeader = false;
        boolean isTypeBody = cursor.isInTypeHeader();
        if (!isTypeBody && Boolean.TRUE.equals(isTypeBodyByDepth.peek())) {
          next = skipUnfocusedBody(cursor, focus);
        }
        isTypeBodyByDepth.push(isTypeBody);
      } else if (cursor.getToken().is("}")) {
        isTypeBodyByDepth.poll();
      }
      cursor = next;
    }
  }

  public static FocusedSource create(TokenCursor focus) {
    return new FocusedSource(focus, StatementRepair.NONE);
  }

  /** Also terminates the statement at {@code focus}, which the user is still typing. */
  public static FocusedSource createRepaired(TokenCursor focus) {
    return new FocusedSource(focus, StatementRepair.findRepair(focus));
  }

  public String getText() {
    return text.toString();
  }

  /** Returns the offset in the reduced text of a token of the focused member. */
  public int getOffset(TokenCursor cursor) {
    return tokenOffsets[cursor.index()];
  }

  private void appendToken(TokenCursor cursor, boolean keepsComments) {
    Token token = cursor.getToken();
    int gapStartOffset = cursor.moveBy(-1).getToken().endOffset();
    if (gapStartOffset < token.startOffset()) {
      // A line break also ends an unterminated string literal.
      text.append(
          keepsComments ? cursor.text().substring(gapStartOffset, token.startOffset()) : "\n");
    }
    tokenOffsets[cursor.index()] = text.length();
    text.append(token.text());
  }

  private static TokenCursor skipUnfocusedBody(TokenCursor openingBrace, TokenCursor focus) {
    TokenCursor closingBrace = openingBrace.findClosingBrace();
    boolean hasFocus =
        openingBrace.index() <= focus.index() && focus.index() <= closingBrace.index();
    return hasFocus ? openingBrace.moveBy(1) : closingBrace;
  }
}
