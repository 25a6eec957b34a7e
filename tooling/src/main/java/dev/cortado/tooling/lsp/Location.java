package dev.cortado.tooling.lsp;

public record Location(String uri, Range range) {}
