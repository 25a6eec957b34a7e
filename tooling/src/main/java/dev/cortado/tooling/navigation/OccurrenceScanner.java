package dev.cortado.tooling.navigation;

import com.sun.source.tree.ImportTree;
import com.sun.source.tree.Tree;
import com.sun.source.tree.TypeParameterTree;
import com.sun.source.util.TreePath;
import com.sun.source.util.TreePathScanner;
import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.javac.ParsedFile;
import dev.cortado.tooling.javac.ProjectSources;
import dev.cortado.tooling.javac.TreeNames;
import dev.cortado.tooling.navigation.Occurrence.Role;
import dev.cortado.tooling.syntax.TreePaths;
import java.util.Comparator;
import java.util.LinkedHashMap;
import java.util.List;
import java.util.Map;
import java.util.Set;
import javax.lang.model.element.Element;
import javax.lang.model.element.ElementKind;

/** Resolves each occurrence of some names in one file, and each mention of a constructor. */
final class OccurrenceScanner extends TreePathScanner<Void, Void> {
  private static final Set<String> CONSTRUCTOR_NAMES = Set.of("<init>", "this", "super");

  private final AnalyzedFile file;
  private final ParsedFile syntax;
  private final SymbolSearch.Query query;
  private final SymbolIdentities identities;

  /** javac shares and generates trees, so several can name one symbol at one offset. */
  private final Map<String, Occurrence> occurrences = new LinkedHashMap<>();

  private OccurrenceScanner(ProjectSources sources, AnalyzedFile file, SymbolSearch.Query query) {
    this.file = file;
    this.query = query;
    syntax = file.getSyntax();
    identities = new SymbolIdentities(sources, file);
  }

  static List<Occurrence> collectOccurrences(
      ProjectSources sources, AnalyzedFile file, SymbolSearch.Query query) {
    OccurrenceScanner scanner = new OccurrenceScanner(sources, file, query);
    scanner.scan(new TreePath(file.unit()), null);
    return scanner.occurrences.values().stream()
        .sorted(Comparator.comparingInt(Occurrence::offset))
        .toList();
  }

  @Override
  public Void scan(Tree tree, Void unused) {
    if (tree == null) {
      return null;
    }
    TreePath path = new TreePath(getCurrentPath(), tree);
    String name = TreePaths.getName(tree);
    if (query.names().contains(name) || CONSTRUCTOR_NAMES.contains(name)) {
      addName(new NameReference(file, path));
    }
    if (query.includesJavadoc()
        && (TreePaths.isDeclaration(tree) || tree.getKind() == Tree.Kind.PACKAGE)) {
      for (String word : query.names()) {
        JavadocReferences.resolveWord(file, path, word)
            .forEach((offset, element) -> addOccurrence(offset, Role.JAVADOC, element));
      }
    }
    return super.scan(tree, unused);
  }

  private void addName(NameReference reference) {
    int offset = TreeNames.getNameOffset(syntax, reference.path().getLeaf());
    if (offset < 0) {
      return;
    }
    Role role = getRole(reference.path());
    reference
        .findCalledConstructor()
        .ifPresent(constructor -> addOccurrence(offset, role, constructor));
    for (Element element : reference.resolveElements()) {
      addOccurrence(offset, role, element);
    }
  }

  private void addOccurrence(int offset, Role role, Element element) {
    boolean isConstructor = element.getKind() == ElementKind.CONSTRUCTOR;
    Element named = isConstructor ? element.getEnclosingElement() : element;
    if (!query.names().contains(named.getSimpleName().toString())) {
      return;
    }
    SymbolIdentity symbol = identities.getIdentity(element);
    occurrences.putIfAbsent(
        offset + symbol.key(), new Occurrence(file.path(), offset, role, symbol));
    if (isConstructor && role != Role.USE) {
      addOccurrence(offset, role, named);
    }
  }

  private static Role getRole(TreePath path) {
    if (path.getParentPath().getLeaf() instanceof ImportTree importTree && importTree.isStatic()) {
      return Role.STATIC_IMPORT;
    }
    boolean isDeclaration =
        TreePaths.isDeclaration(path.getLeaf()) || path.getLeaf() instanceof TypeParameterTree;
    return isDeclaration ? Role.DECLARATION : Role.USE;
  }
}
