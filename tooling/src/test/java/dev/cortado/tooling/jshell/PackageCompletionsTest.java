package dev.cortado.tooling.jshell;

import static dev.cortado.tooling.jshell.PackageCompletions.findSegments;
import static org.junit.jupiter.api.Assertions.assertEquals;

import java.util.List;
import org.junit.jupiter.api.Test;

class PackageCompletionsTest {
  @Test
  void listsSubpackages() {
    assertEquals(List.of("atomic.", "locks."), findSegments("new java.util.concurrent."));
  }

  @Test
  void completesFirstSegmentOfImport() {
    assertEquals(List.of("java.", "javax."), findSegments("import static ja"));
  }

  @Test
  void offersNoPackageForSimpleNameOutsideImport() {
    assertEquals(List.of(), findSegments("int ja"));
  }

  @Test
  void omitsPackagesThatAreNotExported() {
    assertEquals(List.of(), findSegments("import jdk.inter"));
  }
}
