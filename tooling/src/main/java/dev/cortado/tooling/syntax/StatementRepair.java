package dev.cortado.tooling.syntax;

import dev.cortado.tooling.javac.Token;
import java.util.ArrayDeque;
import java.util.Deque;
import java.util.List;
import java.util.stream.Collectors;

/**
 * The brackets and terminator that an unfinished statement lacks. Without them, the parser joins it
 * with the next line.
 *
 * @param tokenIndex the token after which {@code text} belongs
 */
record StatementRepair(int tokenIndex, String text) {
  static final StatementRepair NONE = new StatementRepair(-1, "");

  static StatementRepair findRepair(TokenCursor caret) {
    Deque<TokenCursor> openBrackets = caret.listOpenBrackets();
    List<TokenCursor> braces = openBrackets.stream().filter(open -> open.isAt("{")).toList();
    Deque<TokenCursor> brackets =
        openBrackets.stream()
            .takeWhile(bracket -> !bracket.isAt("{"))
            .collect(Collectors.toCollection(ArrayDeque::new));
    TokenCursor head = brackets.isEmpty() ? caret : brackets.getLast().moveBy(-1);

    TokenCursor next = caret.moveBy(1);
    while (!endsStatement(next, head, brackets)) {
      if (next.isAt("{")) {
        next = next.findClosingBrace();
      } else {
        next.updateOpenBrackets(brackets);
      }
      next = next.moveBy(1);
    }
    String closingBrackets =
        brackets.stream().map(open -> open.isAt("(") ? ")" : "]").collect(Collectors.joining());
    boolean isInArray = !braces.isEmpty() && braces.get(0).opensArrayInitializer();
    String terminator = isInArray ? "" : getTerminator(head, next);
    String closingBraces = "}".repeat(countUnclosedBlocks(braces, next));
    return new StatementRepair(next.index() - 1, closingBrackets + terminator + closingBraces);
  }

  /**
   * If the file lacks closing braces, the indentation of {@code next} shows which blocks it left.
   */
  private static int countUnclosedBlocks(List<TokenCursor> braces, TokenCursor next) {
    if (next.isAtEnd() || !next.isFirstOnLine()) {
      return 0;
    }
    int indentation = next.getIndentation() + (next.isAt("}") ? 1 : 0);
    long leftBlockCount =
        braces.stream().filter(brace -> brace.getIndentation() >= indentation).count();
    TokenCursor endOfFile = next.moveTo(next.tokens().size() - 1);
    return leftBlockCount == 0
        ? 0
        : (int) Math.min(leftBlockCount, endOfFile.listOpenBrackets().size());
  }

  private static boolean endsStatement(
      TokenCursor next, TokenCursor head, Deque<TokenCursor> brackets) {
    return switch (next.getToken().text()) {
      case "", "}" -> true;
      case ";" -> brackets.isEmpty() || !brackets.peek().opensStatementList();
      case "{" -> brackets.isEmpty() || !continuesExpression(next, head);
      case "extends", "implements", "permits", "throws", "instanceof" -> false;
      default -> canStartStatement(next) && endsOperand(next.moveBy(-1)) && next.isFirstOnLine();
    };
  }

  /** Returns whether {@code brace} opens a lambda body, an array or an anonymous class. */
  private static boolean continuesExpression(TokenCursor brace, TokenCursor head) {
    TokenCursor previous = brace.moveBy(-1);
    return previous.isAt("->")
        || brace.opensArrayInitializer()
        || (previous.isAt(")") && head.getToken().isIdentifier());
  }

  private static boolean canStartStatement(TokenCursor cursor) {
    return cursor.getToken().isWord() || cursor.isAt("@");
  }

  private static boolean endsOperand(TokenCursor cursor) {
    return cursor.getToken().kind() != Token.Kind.PUNCTUATION
        || cursor.isAt(")", "]", ">", "++", "--");
  }

  /** {@code head} precedes the statement's outermost open bracket, or else is the caret. */
  private static String getTerminator(TokenCursor head, TokenCursor next) {
    if (next.isAt(";", "{")) {
      return "";
    }
    if (head.moveBy(-1).isAt("@")) {
      return canStartStatement(next) ? "" : " class $Annotated {}";
    }
    if (head.isAt("if", "while", "for")) {
      return canStartStatement(next) ? "" : ";";
    }
    if (head.isAt("switch", "try", "catch", "synchronized") || head.isInTypeHeader()) {
      return " {}";
    }
    return head.moveBy(-1).isAt("case") && next.index() == head.index() + 1 ? ":" : ";";
  }
}
