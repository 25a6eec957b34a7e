package dev.cortado.tooling.javac;

import com.sun.tools.javac.parser.Scanner;
import com.sun.tools.javac.parser.ScannerFactory;
import com.sun.tools.javac.parser.Tokens;
import com.sun.tools.javac.parser.Tokens.TokenKind;
import com.sun.tools.javac.util.Context;
import com.sun.tools.javac.util.Log;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.List;
import javax.tools.DiagnosticCollector;
import javax.tools.DiagnosticListener;

/** Splits text into tokens with javac's scanner. */
public final class Tokenizer {
  private Tokenizer() {}

  /** Returns the tokens of {@code text}, without comments. A lexical error becomes a token. */
  public static List<Token> scanTokens(String text) {
    Context context = new Context();
    context.put(DiagnosticListener.class, new DiagnosticCollector<>());
    Log.instance(context).useSource(new SourceFileObject(Path.of("/Source.java"), text));
    Scanner scanner = ScannerFactory.instance(context).newScanner(text, false);
    List<Token> tokens = new ArrayList<>();
    for (scanner.nextToken(); scanner.token().kind != TokenKind.EOF; scanner.nextToken()) {
      Tokens.Token token = scanner.token();
      int endOffset = Math.min(token.endPos, text.length());
      String tokenText =
          token.kind.name == null ? text.substring(token.pos, endOffset) : token.kind.name;
      tokens.add(new Token(convertKind(token.kind), tokenText, token.pos, endOffset));
    }
    return tokens;
  }

  private static Token.Kind convertKind(TokenKind kind) {
    return switch (kind) {
      case IDENTIFIER -> Token.Kind.IDENTIFIER;
      case ERROR -> Token.Kind.ERROR;
      default -> {
        if (kind.name == null) {
          yield Token.Kind.LITERAL;
        }
        boolean isWord = Character.isJavaIdentifierStart(kind.name.charAt(0));
        yield isWord ? Token.Kind.KEYWORD : Token.Kind.PUNCTUATION;
      }
    };
  }
}
