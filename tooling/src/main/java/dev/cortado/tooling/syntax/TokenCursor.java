package dev.cortado.tooling.syntax;

import dev.cortado.tooling.javac.Token;
import java.util.ArrayDeque;
import java.util.Deque;
import java.util.List;
import java.util.Set;

/** A position in the tokens of {@code text}, with what they tell of code that may not parse. */
public record TokenCursor(String text, List<Token> tokens, int index) {
  private static final Token OUT_OF_RANGE = new Token(Token.Kind.PUNCTUATION, "", 0, 0);
  private static final Set<String> STATEMENT_BOUNDARIES = Set.of("", ";", "{", "}");
  private static final Set<String> TYPE_KEYWORDS = Set.of("class", "interface", "enum");

  /** Returns the current token, which has empty text outside the file. */
  public Token getToken() {
    return index >= 0 && index < tokens.size() ? tokens.get(index) : OUT_OF_RANGE;
  }

  public TokenCursor moveTo(int newIndex) {
    return new TokenCursor(text, tokens, newIndex);
  }

  public TokenCursor moveBy(int distance) {
    return moveTo(index + distance);
  }

  public boolean isAt(String... tokenTexts) {
    for (String tokenText : tokenTexts) {
      if (getToken().is(tokenText)) {
        return true;
      }
    }
    return false;
  }

  public boolean isAtEnd() {
    return index >= tokens.size();
  }

  public boolean isFirstOnLine() {
    int lineBreakOffset = text.lastIndexOf('\n', getToken().startOffset());
    return lineBreakOffset >= moveBy(-1).getToken().endOffset();
  }

  int getIndentation() {
    return SourceLines.getIndentation(text, getToken().startOffset()).length();
  }

  /** Returns the tokens from the last {@code ;} or brace up to the cursor, both exclusive. */
  public List<Token> listStatementTokens() {
    TokenCursor boundary = moveBy(-1);
    while (!STATEMENT_BOUNDARIES.contains(boundary.getToken().text())) {
      boundary = boundary.moveBy(-1);
    }
    return tokens.subList(boundary.index + 1, index);
  }

  /** Returns whether the cursor is between a type's keyword and its opening brace, inclusive. */
  public boolean isInTypeHeader() {
    List<Token> header = listStatementTokens();
    for (int position = 0; position < header.size(); position++) {
      Token token = header.get(position);
      boolean followsDot = position > 0 && header.get(position - 1).is(".");
      boolean precedesName =
          position + 1 < header.size() && header.get(position + 1).isIdentifier();
      if (TYPE_KEYWORDS.contains(token.text()) ? !followsDot : token.is("record") && precedesName) {
        return true;
      }
    }
    return false;
  }

  public boolean opensArrayInitializer() {
    TokenCursor previous = moveBy(-1);
    return isAt("{") && (previous.isAt("]", "=", "(", ",") || previous.opensArrayInitializer());
  }

  /** Returns the brackets that are open after the current token, innermost first. */
  public Deque<TokenCursor> listOpenBrackets() {
    Deque<TokenCursor> brackets = new ArrayDeque<>();
    for (int position = 0; position <= index; position++) {
      if (tokens.get(position).kind() == Token.Kind.PUNCTUATION) {
        moveTo(position).updateOpenBrackets(brackets);
      }
    }
    return brackets;
  }

  /** Returns the brace that closes the current one, or the end of the file. */
  TokenCursor findClosingBrace() {
    TokenCursor cursor = this;
    for (int depth = 1; depth > 0 && !cursor.isAtEnd(); ) {
      cursor = cursor.moveBy(1);
      if (cursor.getToken().is("{")) {
        depth++;
      } else if (cursor.getToken().is("}")) {
        depth--;
      }
    }
    return cursor;
  }

  /** Returns whether this parenthesis may hold semicolons. */
  boolean opensStatementList() {
    return isAt("(") && moveBy(-1).isAt("for", "try");
  }

  /** The end of a statement also closes the brackets that it left open. */
  void updateOpenBrackets(Deque<TokenCursor> brackets) {
    switch (getToken().text()) {
      case "(", "[", "{" -> brackets.push(this);
      case ")", "]" -> {
        if (isInParentheses(brackets)) {
          brackets.pop();
        }
      }
      case ";" -> {
        while (isInParentheses(brackets) && !brackets.peek().opensStatementList()) {
          brackets.pop();
        }
      }
      case "}" -> {
        while (isInParentheses(brackets)) {
          brackets.pop();
        }
        brackets.poll();
      }
      default -> {}
    }
  }

  private static boolean isInParentheses(Deque<TokenCursor> brackets) {
    return !brackets.isEmpty() && !brackets.peek().getToken().is("{");
  }
}
