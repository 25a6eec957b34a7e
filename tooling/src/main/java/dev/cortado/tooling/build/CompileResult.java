package dev.cortado.tooling.build;

import java.util.List;

/** The result of {@code build/compile}, which src/api/tooling/build.ts documents. */
record CompileResult(
    boolean success,
    List<CompileError> diagnostics,
    List<MainClass> mainClasses,
    List<ModuleOutput> modules) {
  record CompileError(String path, int line, int col, String code, String message) {}

  record MainClass(String className, String path, String moduleDirectory) {}

  record ModuleOutput(
      String moduleDirectory,
      List<String> runtimeClassPath,
      String testClassesDirectory,
      List<String> testClassPath) {}
}
