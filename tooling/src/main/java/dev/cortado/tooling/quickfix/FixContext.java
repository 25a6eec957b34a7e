package dev.cortado.tooling.quickfix;

import com.sun.source.tree.Tree;
import dev.cortado.tooling.imports.ImportEditor;
import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.TextEdit;
import dev.cortado.tooling.symbols.TypeNames;
import dev.cortado.tooling.syntax.SourceLines;
import java.util.stream.Stream;

/** The file that quick fixes edit. {@code indentUnit} is one level of indentation. */
record FixContext(AnalyzedFile file, LineIndex lineIndex, ImportEditor imports, String indentUnit) {
  /** Returns a writer whose imports become part of the next fix. */
  TypeNames getTypeNames() {
    return new TypeNames(imports::referToClass);
  }

  String getIndentation(Tree tree) {
    return SourceLines.getIndentation(file.text(), file.getStartOffset(tree));
  }

  TextEdit replaceText(int startOffset, int endOffset, String text) {
    return new TextEdit(lineIndex.getRange(startOffset, endOffset), text);
  }

  TextEdit insertText(int offset, String text) {
    return replaceText(offset, offset, text);
  }

  QuickFix createFix(QuickFix.Kind kind, String name, TextEdit... edits) {
    return new QuickFix(
        kind, name, Stream.concat(imports.takeEdits().stream(), Stream.of(edits)).toList());
  }
}
