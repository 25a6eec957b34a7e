package dev.cortado.tooling.lsp;

/** {@code end} is exclusive. */
public record Range(Position start, Position end) {}
