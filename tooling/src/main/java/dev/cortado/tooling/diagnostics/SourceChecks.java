package dev.cortado.tooling.diagnostics;

import static dev.cortado.tooling.javac.SourceDiagnostic.FILE_START;

import com.sun.source.tree.ImportTree;
import com.sun.source.tree.Tree;
import dev.cortado.tooling.imports.UnusedImports;
import dev.cortado.tooling.javac.ParsedFile;
import dev.cortado.tooling.javac.SourceDiagnostic;
import dev.cortado.tooling.javac.SourceDiagnostic.Argument;
import dev.cortado.tooling.javac.SourceFile;
import dev.cortado.tooling.javac.SourceLayout;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.Range;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.List;
import java.util.Optional;

/** The diagnostics that javac does not report itself. */
public final class SourceChecks {
  public static final SourceDiagnostic UNRESOLVED_TEST_DEPENDENCIES =
      SourceDiagnostic.createWarning(
          FILE_START,
          "cortado.warn.test.dependencies.unresolved",
          "tests are not checked until their dependencies are resolved");

  private static final char REPLACEMENT_CHARACTER = '\uFFFD';

  private SourceChecks() {}

  public static List<SourceDiagnostic> checkFile(
      SourceLayout layout, SourceFile source, ParsedFile file) {
    List<SourceDiagnostic> diagnostics = new ArrayList<>();
    if (!source.isValidUtf8()) {
      diagnostics.add(createEncodingError(file.text()));
    }
    checkPackage(layout, source, file).ifPresent(diagnostics::add);
    for (ImportTree tree : UnusedImports.findUnusedImports(file)) {
      String name = tree.getQualifiedIdentifier().toString();
      diagnostics.add(
          SourceDiagnostic.createWarning(
              getRange(file, tree.getQualifiedIdentifier()),
              "cortado.warn.unused.import",
              "unused import: " + name,
              new Argument(name)));
    }
    return diagnostics;
  }

  /** Reports an exception that javac or an annotation processor threw. */
  public static SourceDiagnostic createFailureError(Throwable failure) {
    if (failure.getCause() != null) {
      return createFailureError(failure.getCause());
    }
    return SourceDiagnostic.createError(
        FILE_START,
        "cortado.err.compiler.failure",
        "the compiler failed: " + failure,
        new Argument(failure.toString()));
  }

  private static SourceDiagnostic createEncodingError(String text) {
    int offset = text.indexOf(REPLACEMENT_CHARACTER);
    return SourceDiagnostic.createError(
        offset < 0 ? FILE_START : new LineIndex(text).getRange(offset, offset + 1),
        "cortado.err.invalid.encoding",
        "this file is not valid UTF-8; open it to convert it");
  }

  private static Optional<SourceDiagnostic> checkPackage(
      SourceLayout layout, SourceFile source, ParsedFile file) {
    Path root = layout.findSourceRoot(source.path()).orElseThrow();
    Argument expected =
        describePackage(root.relativize(source.path().getParent()).toString().replace('/', '.'));
    Argument declared = describePackage(source.header().packageName());
    if (declared.equals(expected) || source.header().types().isEmpty()) {
      return Optional.empty();
    }
    Tree name = file.unit().getPackageName();
    return Optional.of(
        SourceDiagnostic.createWarning(
            name == null ? FILE_START : getRange(file, name),
            "cortado.warn.package.mismatch",
            "the file declares %s, but its folder corresponds to %s"
                .formatted(declared.text(), expected.text()),
            declared,
            expected));
  }

  private static Argument describePackage(String name) {
    return name.isEmpty()
        ? new Argument("the default package", "cortado.misc.default.package", null)
        : new Argument("package " + name, "cortado.misc.package", List.of(new Argument(name)));
  }

  private static Range getRange(ParsedFile file, Tree tree) {
    int startOffset = file.getStartOffset(tree);
    int endOffset = Math.max(startOffset, file.getEndOffset(tree));
    return new LineIndex(file.text()).getRange(startOffset, endOffset);
  }
}
