package dev.cortado.tooling.lsp;

/** A 0-based line and UTF-16 column. */
public record Position(int line, int character) {}
