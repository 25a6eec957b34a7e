package dev.cortado.tooling.imports;

import com.sun.source.doctree.DocCommentTree;
import com.sun.source.doctree.ReferenceTree;
import com.sun.source.tree.ErroneousTree;
import com.sun.source.tree.IdentifierTree;
import com.sun.source.tree.ImportTree;
import com.sun.source.tree.MemberSelectTree;
import com.sun.source.tree.Tree;
import com.sun.source.util.DocTreeScanner;
import com.sun.source.util.DocTrees;
import com.sun.source.util.TreePath;
import com.sun.source.util.TreePathScanner;
import dev.cortado.tooling.javac.ParsedFile;
import dev.cortado.tooling.javac.Tokenizer;
import java.util.ArrayList;
import java.util.HashSet;
import java.util.List;
import java.util.Set;
import java.util.StringJoiner;

/** Finds single imports whose name neither the code nor its Javadoc uses. */
public final class UnusedImports {
  private UnusedImports() {}

  /** Returns none if the parser skipped code, because that code may use any import. */
  public static List<ImportTree> findUnusedImports(ParsedFile file) {
    NameCollector collector = new NameCollector();
    collector.scan(new TreePath(file.unit()), null);
    if (collector.hasSyntaxError) {
      return List.of();
    }
    DocTrees trees = file.trees();
    List<ImportTree> unusedImports = new ArrayList<>();
    for (ImportTree importTree : file.unit().getImports()) {
      if (importTree.getQualifiedIdentifier() instanceof MemberSelectTree select
          && !ImportedNames.isOnDemand(importTree)) {
        String name = select.getIdentifier().toString();
        if (!collector.names.contains(name)
            && collector.declarations.stream().noneMatch(path -> isLinked(trees, path, name))) {
          unusedImports.add(importTree);
        }
      }
    }
    return unusedImports;
  }

  private static boolean isLinked(DocTrees trees, TreePath declaration, String name) {
    String commentText = trees.getDocComment(declaration);
    if (commentText == null || !commentText.contains(name)) {
      return false;
    }
    DocCommentTree comment = trees.getDocCommentTree(declaration);
    StringJoiner references = new StringJoiner(" ");
    new DocTreeScanner<Void, Void>() {
      @Override
      public Void visitReference(ReferenceTree reference, Void unused) {
        references.add(reference.getSignature().replace('#', '.'));
        return null;
      }
    }.scan(comment, null);
    return Tokenizer.scanTokens(references.toString()).stream().anyMatch(token -> token.is(name));
  }

  private static final class NameCollector extends TreePathScanner<Void, Void> {
    private final Set<String> names = new HashSet<>();
    private final List<TreePath> declarations = new ArrayList<>();
    private boolean hasSyntaxError;

    @Override
    public Void scan(Tree tree, Void unused) {
      if (tree != null && canHaveJavadoc(tree)) {
        declarations.add(new TreePath(getCurrentPath(), tree));
      }
      return super.scan(tree, unused);
    }

    @Override
    public Void visitImport(ImportTree importTree, Void unused) {
      return null;
    }

    @Override
    public Void visitIdentifier(IdentifierTree identifier, Void unused) {
      names.add(identifier.getName().toString());
      return null;
    }

    @Override
    public Void visitErroneous(ErroneousTree erroneous, Void unused) {
      hasSyntaxError = true;
      return null;
    }

    private static boolean canHaveJavadoc(Tree tree) {
      return switch (tree.getKind()) {
        case MODULE, PACKAGE, CLASS, INTERFACE, ENUM, RECORD, ANNOTATION_TYPE, METHOD, VARIABLE ->
            true;
        default -> false;
      };
    }
  }
}
