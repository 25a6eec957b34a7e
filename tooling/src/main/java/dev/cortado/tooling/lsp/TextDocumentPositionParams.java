package dev.cortado.tooling.lsp;

public record TextDocumentPositionParams(TextDocumentIdentifier textDocument, Position position) {}
