package dev.cortado.tooling.navigation;

import com.sun.source.tree.ClassTree;
import com.sun.source.tree.MethodTree;
import com.sun.source.tree.Tree;
import com.sun.source.tree.VariableTree;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.javac.ParsedFile;
import dev.cortado.tooling.javac.TreeNames;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.Range;
import dev.cortado.tooling.syntax.TreePaths;
import java.util.List;
import java.util.stream.Collectors;

/** Handles {@code textDocument/documentSymbol}. It only parses, so it needs no project. */
final class DocumentSymbolProvider {
  record DocumentSymbol(
      String name,
      String detail,
      int kind,
      Range range,
      Range selectionRange,
      List<DocumentSymbol> children) {}

  // Values of LSP's SymbolKind.
  private static final int CLASS = 5;
  private static final int METHOD = 6;
  private static final int FIELD = 8;
  private static final int CONSTRUCTOR = 9;
  private static final int ENUM = 10;
  private static final int INTERFACE = 11;
  private static final int ENUM_MEMBER = 22;
  private static final int STRUCT = 23;

  private final ParsedFile file;
  private final LineIndex lineIndex;

  private DocumentSymbolProvider(ParsedFile file) {
    this.file = file;
    lineIndex = new LineIndex(file.text());
  }

  static List<DocumentSymbol> listSymbols(String text) {
    ParsedFile file = CompilerService.parseText(text);
    return new DocumentSymbolProvider(file).convertMembers(file.unit().getTypeDecls());
  }

  private List<DocumentSymbol> convertMembers(List<? extends Tree> members) {
    return members.stream()
        .filter(
            member -> TreePaths.isDeclaration(member) && TreeNames.getNameOffset(file, member) >= 0)
        .map(this::convertDeclaration)
        .toList();
  }

  private DocumentSymbol convertDeclaration(Tree tree) {
    int nameStart = TreeNames.getNameOffset(file, tree);
    int nameEnd = TreeNames.getWordEnd(file.text(), nameStart);
    return new DocumentSymbol(
        file.text().substring(nameStart, nameEnd),
        getDetail(tree),
        getKind(tree),
        lineIndex.getRange(file.getStartOffset(tree), Math.max(nameEnd, file.getEndOffset(tree))),
        lineIndex.getRange(nameStart, nameEnd),
        tree instanceof ClassTree type ? convertMembers(type.getMembers()) : List.of());
  }

  private String getDetail(Tree tree) {
    if (tree instanceof MethodTree method) {
      String parameters =
          method.getParameters().stream()
              .map(parameter -> String.valueOf(parameter.getType()))
              .collect(Collectors.joining(", ", "(", ")"));
      return method.getReturnType() == null
          ? parameters
          : parameters + ": " + method.getReturnType();
    }
    return tree instanceof VariableTree field && !isEnumConstant(field)
        ? ": " + field.getType()
        : "";
  }

  private int getKind(Tree tree) {
    return switch (tree.getKind()) {
      case METHOD -> ((MethodTree) tree).getReturnType() == null ? CONSTRUCTOR : METHOD;
      case VARIABLE -> isEnumConstant((VariableTree) tree) ? ENUM_MEMBER : FIELD;
      case ENUM -> ENUM;
      case INTERFACE, ANNOTATION_TYPE -> INTERFACE;
      case RECORD -> STRUCT;
      default -> CLASS;
    };
  }

  /** The parser generates the type of an enum constant. */
  private boolean isEnumConstant(VariableTree field) {
    return file.getEndOffset(field.getType()) < 0;
  }
}
