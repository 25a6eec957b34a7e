package dev.cortado.tooling.lsp;

public record TextEdit(Range range, String newText) {}
