package dev.cortado.tooling.format;

/** {@code tabSize} is the number of spaces in one level of indentation. */
public record FormattingOptions(int tabSize) {
  public static final FormattingOptions DEFAULT = new FormattingOptions(4);
}
