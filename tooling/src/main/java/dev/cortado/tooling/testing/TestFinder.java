package dev.cortado.tooling.testing;

import com.sun.source.tree.ClassTree;
import com.sun.source.tree.LineMap;
import com.sun.source.tree.MethodTree;
import com.sun.source.tree.Tree;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.javac.ParsedFile;
import dev.cortado.tooling.javac.SourceFile;
import dev.cortado.tooling.testing.runner.TestSelector;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.LinkedHashMap;
import java.util.List;
import java.util.Map;
import java.util.Optional;

/** Finds the candidates for a test run in the sources. JUnit decides which of them are tests. */
record TestFinder(CompilerService compiler) {
  /** The tests that share one module's class path, and therefore one JVM. */
  record ModuleTests(String moduleDirectory, List<TestSelector> selectors) {}

  List<ModuleTests> findProjectTests() {
    return selectClasses(
        compiler.getSources().listFiles().stream().filter(TestFinder::mayHoldTests).toList());
  }

  List<ModuleTests> findFileTests(Path path) {
    return selectClasses(compiler.getSources().findFile(path).stream().toList());
  }

  /** Returns the method that spans the 1-based {@code lineNumber}, or nothing. */
  List<ModuleTests> findMethodTests(Path path, int lineNumber) {
    SourceFile file = compiler.getSources().findFile(path).orElse(null);
    if (file == null) {
      return List.of();
    }
    ParsedFile parsedFile = CompilerService.parseText(file.readText());
    String packageName = file.header().packageName();
    String namePrefix = packageName.isEmpty() ? "" : packageName + ".";
    return findMethod(parsedFile, parsedFile.unit().getTypeDecls(), namePrefix, lineNumber).stream()
        .map(selector -> new ModuleTests(getModuleDirectory(file), List.of(selector)))
        .toList();
  }

  /** A module without test roots keeps its tests beside the code that they test. */
  private static boolean mayHoldTests(SourceFile file) {
    return file.sourceSet().isTest()
        || (file.sourceSet().module().testSourceRoots().isEmpty()
            && file.readText().contains("junit."));
  }

  private static List<ModuleTests> selectClasses(List<SourceFile> files) {
    Map<String, ModuleTests> testsByModule = new LinkedHashMap<>();
    for (SourceFile file : files) {
      ModuleTests tests =
          testsByModule.computeIfAbsent(
              getModuleDirectory(file), directory -> new ModuleTests(directory, new ArrayList<>()));
      file.header()
          .types()
          .forEach(type -> tests.selectors().add(new TestSelector(type.qualifiedName(), null)));
    }
    return List.copyOf(testsByModule.values());
  }

  /** {@code namePrefix} is the package and a dot, or the enclosing class and a dollar sign. */
  private static Optional<TestSelector> findMethod(
      ParsedFile file, List<? extends Tree> declarations, String namePrefix, int lineNumber) {
    if (!(findTreeAtLine(file, declarations, lineNumber) instanceof ClassTree type)) {
      return Optional.empty();
    }
    String className = namePrefix + type.getSimpleName();
    return findTreeAtLine(file, type.getMembers(), lineNumber) instanceof MethodTree method
        ? Optional.of(new TestSelector(className, method.getName().toString()))
        : findMethod(file, type.getMembers(), className + "$", lineNumber);
  }

  private static Tree findTreeAtLine(ParsedFile file, List<? extends Tree> trees, int lineNumber) {
    LineMap lineMap = file.unit().getLineMap();
    for (Tree tree : trees) {
      if (lineMap.getLineNumber(file.getStartOffset(tree)) <= lineNumber
          && lineNumber <= lineMap.getLineNumber(file.getEndOffset(tree))) {
        return tree;
      }
    }
    return null;
  }

  private static String getModuleDirectory(SourceFile file) {
    return file.sourceSet().module().directory();
  }
}
