package dev.cortado.tooling.navigation;

import com.sun.source.tree.PackageTree;
import com.sun.source.util.TreePath;
import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.javac.ParsedFile;
import dev.cortado.tooling.javac.TreeNames;
import dev.cortado.tooling.lsp.FileUris;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.Location;
import dev.cortado.tooling.lsp.Position;
import dev.cortado.tooling.lsp.TextDocumentPositionParams;
import dev.cortado.tooling.rpc.ToolingException;
import dev.cortado.tooling.sources.ArchivedSource;
import dev.cortado.tooling.sources.Declarations;
import dev.cortado.tooling.symbols.Symbols;
import java.nio.file.Path;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import java.util.function.Function;
import java.util.stream.Stream;
import javax.lang.model.element.Element;
import javax.lang.model.element.TypeElement;
import javax.lang.model.util.ElementFilter;

/** Handles {@code textDocument/definition}. */
final class DefinitionProvider {
  private final CompilerService compiler;
  private ParsedFile lastParsedFile;

  DefinitionProvider(CompilerService compiler) {
    this.compiler = compiler;
  }

  List<Location> findDefinition(TextDocumentPositionParams params) {
    String uri = params.textDocument().uri();
    String text = SourceDocuments.readText(compiler, uri);
    if (!SourceDocuments.isArchiveUri(uri)) {
      return findDefinition(uri, FileUris.toPath(uri), text, params.position());
    }
    ArchivedSource source = SourceDocuments.parseArchiveUri(uri);
    Path path = source.archive().resolve(source.entryName());
    return findDefinition(
        uri, path, source.isInJdk() ? importOwnPackage(text) : text, params.position());
  }

  private List<Location> findDefinition(String uri, Path path, String text, Position position) {
    int offset = new LineIndex(text).getOffset(position);
    return compiler.analyzeFileAt(
        path,
        text,
        offset,
        file ->
            NameReference.findAt(file, offset)
                .flatMap(
                    name ->
                        name.findCalledConstructor()
                            .or(() -> name.resolveElements().stream().findFirst()))
                .flatMap(element -> locateElement(uri, file, element))
                .stream()
                .toList());
  }

  private Optional<Location> locateElement(String uri, AnalyzedFile file, Element element) {
    TypeElement topLevelType = Symbols.findTopLevelType(element).orElse(null);
    if (topLevelType == null) {
      return Optional.empty();
    }
    TreePath typePath = file.trees().getPath(topLevelType);
    if (typePath != null && typePath.getCompilationUnit() == file.unit()) {
      return locateName(
          uri,
          file.getSyntax(),
          element,
          target -> Optional.ofNullable(file.trees().getPath(target)));
    }
    String declaringUri = getDeclaringUri(file, topLevelType);
    ParsedFile declaringFile = parseText(SourceDocuments.readText(compiler, declaringUri));
    return locateName(
        declaringUri,
        declaringFile,
        element,
        target -> Declarations.findDeclaration(declaringFile.unit(), target));
  }

  private String getDeclaringUri(AnalyzedFile file, TypeElement type) {
    return compiler
        .findSourceFile(file.path(), type.getQualifiedName().toString())
        .map(FileUris::toUri)
        .or(() -> ArchivedSource.locateSource(file.elements(), type).map(ArchivedSource::getUri))
        .orElseThrow(
            () ->
                new ToolingException(
                    "GENERATED_SYMBOL",
                    type + " has no source file",
                    Map.of("name", type.getSimpleName().toString())));
  }

  /**
   * A generated member leads to the field of the same name, as in a record, or else to its class.
   */
  private static Optional<Location> locateName(
      String uri,
      ParsedFile file,
      Element element,
      Function<Element, Optional<TreePath>> findDeclaration) {
    Element owner = element.getEnclosingElement();
    Stream<? extends Element> fields =
        ElementFilter.fieldsIn(owner.getEnclosedElements()).stream()
            .filter(field -> field.getSimpleName().equals(element.getSimpleName()));
    return Stream.concat(Stream.concat(Stream.of(element), fields), Stream.of(owner))
        .flatMap(candidate -> findDeclaration.apply(candidate).stream())
        .map(declaration -> TreeNames.getNameOffset(file, declaration.getLeaf()))
        .filter(offset -> offset >= 0)
        .findFirst()
        .map(
            offset ->
                new Location(
                    uri,
                    new LineIndex(file.text())
                        .getRange(offset, TreeNames.getWordEnd(file.text(), offset))));
  }

  /**
   * javac lets no source file join a package of the JDK, so the file imports the package instead.
   */
  private String importOwnPackage(String text) {
    ParsedFile file = parseText(text);
    PackageTree declaration = file.unit().getPackage();
    return new StringBuilder(text)
        .replace(
            file.getStartOffset(declaration),
            file.getEndOffset(declaration),
            "import " + declaration.getPackageName() + ".*;")
        .toString();
  }

  private ParsedFile parseText(String text) {
    if (lastParsedFile == null || !lastParsedFile.text().equals(text)) {
      lastParsedFile = CompilerService.parseText(text);
    }
    return lastParsedFile;
  }
}
