package dev.cortado.tooling.workspace;

import java.nio.file.Path;

/** One version of an editor buffer. {@code path} is absolute. */
public record OpenDocument(Path path, int version, String text) {}
