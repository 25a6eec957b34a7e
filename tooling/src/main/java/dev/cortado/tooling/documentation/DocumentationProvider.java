package dev.cortado.tooling.documentation;

import com.sun.source.tree.ImportTree;
import com.sun.source.tree.NewClassTree;
import com.sun.source.tree.ParameterizedTypeTree;
import com.sun.source.tree.Tree;
import com.sun.source.util.TreePath;
import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.javac.Token;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.Position;
import dev.cortado.tooling.lsp.Range;
import dev.cortado.tooling.sources.OutlineCache;
import dev.cortado.tooling.symbols.Member;
import dev.cortado.tooling.symbols.MemberFinder;
import dev.cortado.tooling.symbols.Symbols;
import dev.cortado.tooling.syntax.FocusedSource;
import dev.cortado.tooling.syntax.TokenCache;
import dev.cortado.tooling.syntax.TokenCursor;
import dev.cortado.tooling.syntax.TreePaths;
import java.nio.file.Path;
import java.util.Optional;
import java.util.stream.Stream;
import javax.lang.model.element.Element;
import javax.lang.model.element.ModuleElement;
import javax.lang.model.element.PackageElement;

/** Finds the symbol at a position or behind a link, and describes it. */
record DocumentationProvider(CompilerService compiler, TokenCache tokens, OutlineCache outlines) {
  Optional<Hover> findHover(Path path, Position position) {
    String text = compiler.readText(path);
    LineIndex lineIndex = new LineIndex(text);
    return findWord(text, lineIndex.getOffset(position))
        .flatMap(
            word -> {
              Token token = word.getToken();
              Range range = lineIndex.getRange(token.startOffset(), token.endOffset());
              return describeWord(path, word).map(documentation -> new Hover(range, documentation));
            });
  }

  Optional<SymbolDocumentation> resolveLink(Path path, String link) {
    TokenCursor start = tokens.createCursor(compiler.readText(path), 0);
    return compiler.analyzeFileAt(
        path,
        FocusedSource.create(start).getText(),
        0,
        file ->
            SymbolLink.parseUri(link)
                .flatMap(new LinkResolver(file, outlines)::resolveLink)
                .map(new DocumentationBuilder(file, outlines)::describeElement));
  }

  private Optional<SymbolDocumentation> describeWord(Path path, TokenCursor word) {
    FocusedSource source = FocusedSource.create(word);
    int offset = source.getOffset(word);
    return compiler.analyzeFileAt(
        path,
        source.getText(),
        offset,
        file ->
            findElement(file, TreePaths.getPathAt(file, offset))
                .map(new DocumentationBuilder(file, outlines)::describeElement));
  }

  /** Returns the identifier that contains {@code offset} or ends at it. */
  private Optional<TokenCursor> findWord(String text, int offset) {
    TokenCursor cursor = tokens.createCursor(text, offset + 1);
    return Stream.of(cursor, cursor.moveBy(-1))
        .filter(word -> word.getToken().isIdentifier() && word.getToken().endOffset() >= offset)
        .findFirst();
  }

  /** The name after {@code new} means the constructor if that has Javadoc, and else the class. */
  private Optional<Element> findElement(AnalyzedFile file, TreePath path) {
    return findCreation(path)
        .map(file.trees()::getElement)
        .filter(constructor -> Javadoc.findJavadoc(file, outlines, constructor).isPresent())
        .or(() -> Optional.ofNullable(file.trees().getElement(path)))
        .or(() -> findImportedMember(file, path))
        .filter(element -> Symbols.isResolved(element.asType()))
        .filter(
            element -> !(element instanceof PackageElement || element instanceof ModuleElement));
  }

  /** A static import has no element, because it can name several members. */
  private static Optional<Element> findImportedMember(AnalyzedFile file, TreePath path) {
    return TreePaths.findAncestor(path, ImportTree.class::isInstance).stream()
        .map(importPath -> new MemberFinder(file, importPath))
        .flatMap(
            finder ->
                finder.listImportedMembers(TreePaths.getName(path.getLeaf())::equals).stream())
        .map(Member::element)
        .findFirst();
  }

  private static Optional<TreePath> findCreation(TreePath path) {
    TreePath parentPath = path.getParentPath();
    Tree parent = parentPath == null ? null : parentPath.getLeaf();
    if (parent instanceof ParameterizedTypeTree type && type.getType() == path.getLeaf()) {
      return findCreation(parentPath);
    }
    return parent instanceof NewClassTree creation && creation.getIdentifier() == path.getLeaf()
        ? Optional.of(parentPath)
        : Optional.empty();
  }
}
