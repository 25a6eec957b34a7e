package dev.cortado.tooling.navigation;

import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.javac.ProjectSources;
import dev.cortado.tooling.javac.SourceFile;
import dev.cortado.tooling.javac.TreeNames;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.Range;
import dev.cortado.tooling.lsp.TextDocumentPositionParams;
import dev.cortado.tooling.rpc.ToolingException;
import java.nio.file.Path;
import java.util.Optional;
import javax.lang.model.SourceVersion;
import javax.lang.model.element.Element;
import javax.lang.model.element.ElementKind;
import javax.lang.model.element.Modifier;
import javax.lang.model.element.QualifiedNameable;
import javax.lang.model.element.TypeElement;

/**
 * The symbol whose name is at the position of a request. For a constructor, it is the class.
 *
 * @param ownerName the simple name of the declaring type, or else {@code name}
 * @param qualifiedName null unless the symbol is a package or a type
 * @param isFileLocal whether no other file can refer to the symbol
 */
record SelectedSymbol(
    Path path,
    int offset,
    Range range,
    String name,
    String ownerName,
    String qualifiedName,
    boolean isFileLocal,
    SymbolIdentity identity) {
  static SelectedSymbol resolveSymbol(
      CompilerService compiler, ProjectSources sources, TextDocumentPositionParams params) {
    Optional<SourceFile> source =
        SourceDocuments.isArchiveUri(params.textDocument().uri())
            ? Optional.empty()
            : sources.findFile(params.textDocument().toPath());
    if (source.isEmpty()) {
      throw new ToolingException(
          "FILE_NOT_IN_BUILD", params.textDocument().uri() + " is in no source set");
    }
    String text = source.get().readText();
    int offset = TreeNames.getWordStart(text, new LineIndex(text).getOffset(params.position()));
    return compiler
        .analyzeFileAt(source.get().path(), text, offset, file -> findSymbol(sources, file, offset))
        .orElseThrow(SelectedSymbol::createNotFoundError);
  }

  static ToolingException createNotFoundError() {
    return new ToolingException(
        "SYMBOL_NOT_FOUND", "position is not on the name of a resolved symbol");
  }

  boolean isAt(Occurrence occurrence) {
    return occurrence.path().equals(path) && occurrence.offset() == offset;
  }

  private static Optional<SelectedSymbol> findSymbol(
      ProjectSources sources, AnalyzedFile file, int offset) {
    String name = file.text().substring(offset, TreeNames.getWordEnd(file.text(), offset));
    return NameReference.findAt(file, offset)
        .filter(reference -> SourceVersion.isName(name))
        .flatMap(reference -> reference.resolveElements().stream().findFirst())
        .map(
            element ->
                element.getKind() == ElementKind.CONSTRUCTOR
                    ? element.getEnclosingElement()
                    : element)
        .map(
            element ->
                new SelectedSymbol(
                    file.path(),
                    offset,
                    new LineIndex(file.text()).getRange(offset, offset + name.length()),
                    name,
                    element.getEnclosingElement() instanceof TypeElement owner
                        ? owner.getSimpleName().toString()
                        : name,
                    element instanceof QualifiedNameable named
                        ? named.getQualifiedName().toString()
                        : null,
                    isFileLocal(element),
                    new SymbolIdentities(sources, file).getIdentity(element)));
  }

  /** A record's fields and canonical parameters share their names with its accessors. */
  private static boolean isFileLocal(Element element) {
    Element owner = element.getEnclosingElement();
    if (owner == null || isRecord(owner) || isRecord(owner.getEnclosingElement())) {
      return false;
    }
    return !(owner instanceof QualifiedNameable)
        || element.getKind() == ElementKind.TYPE_PARAMETER
        || element.getModifiers().contains(Modifier.PRIVATE);
  }

  private static boolean isRecord(Element element) {
    return element != null && element.getKind() == ElementKind.RECORD;
  }
}
