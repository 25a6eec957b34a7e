package dev.cortado.tooling.navigation;

import java.nio.file.Path;

/** One position at which the source names a symbol. */
record Occurrence(Path path, int offset, Role role, SymbolIdentity symbol) {
  enum Role {
    DECLARATION,
    USE,
    STATIC_IMPORT,
    JAVADOC
  }

  boolean isInCode() {
    return role == Role.DECLARATION || role == Role.USE;
  }
}
