package dev.cortado.tooling.javac;

/** A token of Java source. {@code endOffset} is exclusive. */
public record Token(Kind kind, String text, int startOffset, int endOffset) {
  public enum Kind {
    IDENTIFIER,
    KEYWORD,
    LITERAL,
    PUNCTUATION,
    ERROR
  }

  public boolean is(String expectedText) {
    return text.equals(expectedText);
  }

  public boolean isIdentifier() {
    return kind == Kind.IDENTIFIER;
  }

  public boolean isWord() {
    return kind == Kind.IDENTIFIER || kind == Kind.KEYWORD;
  }

  public Token shiftBy(int distance) {
    return new Token(kind, text, startOffset + distance, endOffset + distance);
  }
}
