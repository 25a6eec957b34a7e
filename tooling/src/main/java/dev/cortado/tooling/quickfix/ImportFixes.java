package dev.cortado.tooling.quickfix;

import com.sun.source.tree.IdentifierTree;
import com.sun.source.tree.ImportTree;
import com.sun.source.util.TreePath;
import dev.cortado.tooling.imports.ClassIndex;
import dev.cortado.tooling.imports.UnusedImports;
import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.lsp.TextEdit;
import dev.cortado.tooling.symbols.Symbols;
import dev.cortado.tooling.syntax.SourceLines;
import dev.cortado.tooling.syntax.TreePaths;
import java.util.ArrayList;
import java.util.List;
import javax.lang.model.element.TypeElement;

/** Adds the import of an unresolved name, and removes unused imports. */
final class ImportFixes {
  private ImportFixes() {}

  static List<QuickFix> listImports(FixContext context, ClassIndex classIndex, int offset) {
    AnalyzedFile file = context.file();
    TreePath path = TreePaths.getPathAt(file, offset);
    if (!(path.getLeaf() instanceof IdentifierTree identifier)
        || Symbols.isValueType(file.trees().getTypeMirror(path))) {
      return List.of();
    }
    List<QuickFix> fixes = new ArrayList<>();
    for (TypeElement type :
        classIndex.listImportableClasses(file, identifier.getName().toString())) {
      context.imports().referToClass(type);
      fixes.add(context.createFix(QuickFix.Kind.IMPORT_TYPE, type.getQualifiedName().toString()));
    }
    fixes.removeIf(fix -> fix.edits().isEmpty());
    return fixes;
  }

  /** Offers to remove all unused imports if one of them touches the offsets. */
  static List<QuickFix> listRemovals(FixContext context, int startOffset, int endOffset) {
    AnalyzedFile file = context.file();
    List<ImportTree> imports = UnusedImports.findUnusedImports(file.getSyntax());
    if (imports.stream()
        .noneMatch(
            tree ->
                file.getStartOffset(tree) <= endOffset && startOffset <= file.getEndOffset(tree))) {
      return List.of();
    }
    List<TextEdit> edits = imports.stream().map(tree -> deleteImport(context, tree)).toList();
    return List.of(new QuickFix(QuickFix.Kind.REMOVE_UNUSED_IMPORTS, "", edits));
  }

  /** Also deletes the line if it holds nothing else. */
  private static TextEdit deleteImport(FixContext context, ImportTree importTree) {
    String text = context.file().text();
    int startOffset = context.file().getStartOffset(importTree);
    int endOffset = context.file().getEndOffset(importTree);
    int lineStartOffset = SourceLines.getLineStartOffset(text, startOffset);
    int lineBreakOffset = text.indexOf('\n', endOffset);
    boolean fillsLine =
        lineBreakOffset >= 0
            && text.substring(lineStartOffset, startOffset).isBlank()
            && text.substring(endOffset, lineBreakOffset).isBlank();
    return fillsLine
        ? context.replaceText(lineStartOffset, lineBreakOffset + 1, "")
        : context.replaceText(startOffset, endOffset, "");
  }
}
