package dev.cortado.tooling.lsp;

public record TextDocumentParams(TextDocumentIdentifier textDocument) {}
