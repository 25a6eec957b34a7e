package dev.cortado.tooling.quickfix;

import dev.cortado.tooling.imports.ClassIndex;
import dev.cortado.tooling.imports.ImportEditor;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.javac.DiagnosticSubjects;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.Range;
import dev.cortado.tooling.sources.OutlineCache;
import java.nio.file.Path;
import java.util.LinkedHashSet;
import java.util.List;
import java.util.Set;
import javax.tools.Diagnostic;

/** Analyzes the current text again, so that no fix is based on an outdated diagnostic. */
record QuickFixProvider(CompilerService compiler, ClassIndex classIndex, OutlineCache outlines) {
  List<QuickFix> listFixes(Path path, Range range, int tabSize) {
    String text = compiler.readText(path);
    LineIndex lineIndex = new LineIndex(text);
    return compiler.analyzeFile(
        path,
        text,
        file ->
            listFixes(
                new FixContext(
                    file, lineIndex, new ImportEditor(file, lineIndex), " ".repeat(tabSize)),
                lineIndex.getOffset(range.start()),
                lineIndex.getOffset(range.end())));
  }

  private List<QuickFix> listFixes(FixContext context, int startOffset, int endOffset) {
    Set<QuickFix> fixes = new LinkedHashSet<>();
    for (Diagnostic<?> diagnostic : context.file().diagnostics()) {
      long lastOffset = Math.max(diagnostic.getPosition(), diagnostic.getEndPosition());
      if (diagnostic.getStartPosition() <= endOffset && startOffset <= lastOffset) {
        fixes.addAll(listFixes(context, diagnostic));
      }
    }
    fixes.addAll(ImportFixes.listRemovals(context, startOffset, endOffset));
    return List.copyOf(fixes);
  }

  private List<QuickFix> listFixes(FixContext context, Diagnostic<?> diagnostic) {
    int offset = (int) diagnostic.getPosition();
    return switch (diagnostic.getCode()) {
      case "compiler.err.cant.resolve",
          "compiler.err.cant.resolve.location",
          "compiler.err.doesnt.exist" ->
          ImportFixes.listImports(context, classIndex, (int) diagnostic.getStartPosition());
      case "compiler.err.does.not.override.abstract" ->
          new MissingMethodFixes(context, outlines).listFixes(offset);
      case "compiler.err.expected" ->
          DiagnosticSubjects.getSubject(diagnostic).toString().equals("';'")
              ? List.of(
                  context.createFix(
                      QuickFix.Kind.INSERT_SEMICOLON, "", context.insertText(offset, ";")))
              : List.of();
      default ->
          ExceptionFixes.isUnreportedException(diagnostic)
              ? new ExceptionFixes(context).listFixes(offset)
              : List.of();
    };
  }
}
