package dev.cortado.tooling.search;

import com.sun.source.tree.ExportsTree;
import com.sun.source.tree.MemberSelectTree;
import com.sun.source.tree.OpensTree;
import com.sun.source.tree.PackageTree;
import com.sun.source.tree.Tree;
import com.sun.source.util.TreeScanner;
import dev.cortado.tooling.lsp.FileUris;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.Range;
import dev.cortado.tooling.rpc.RequestContext;
import java.util.ArrayList;
import java.util.HashSet;
import java.util.List;
import java.util.Set;

/**
 * Finds where sources name a package of the project or one of its subpackages. A library's package
 * or a variable whose name starts the same way is no reference.
 */
final class PackageReferences extends TreeScanner<Void, Void> {
  /** {@code directories} are the package's directories, one in each source root that has it. */
  record Params(String packageName, List<String> directories) {}

  /** Each range covers exactly the package's name. */
  record FileReferences(String uri, List<Range> ranges) {}

  private final String packageName;
  private final Set<String> memberNames;
  private final List<Tree> references = new ArrayList<>();

  private PackageReferences(String packageName, Set<String> memberNames) {
    this.packageName = packageName;
    this.memberNames = memberNames;
  }

  static List<FileReferences> findReferences(
      List<SearchableFile> sourceFiles, Params params, RequestContext request) {
    Set<String> memberNames = collectMemberNames(sourceFiles, params);
    List<FileReferences> results = new ArrayList<>();
    ParsedSource.parseFiles(
        sourceFiles,
        request,
        source -> {
          PackageReferences scanner = new PackageReferences(params.packageName(), memberNames);
          scanner.scan(source.unit(), null);
          if (!scanner.references.isEmpty()) {
            results.add(scanner.locateReferences(source));
          }
        });
    return results;
  }

  @Override
  public Void visitPackage(PackageTree tree, Void unused) {
    addIfMember(tree.getPackageName(), ".*");
    return scan(tree.getAnnotations(), null);
  }

  @Override
  public Void visitExports(ExportsTree tree, Void unused) {
    addIfMember(tree.getPackageName(), ".*");
    return null;
  }

  @Override
  public Void visitOpens(OpensTree tree, Void unused) {
    addIfMember(tree.getPackageName(), ".*");
    return null;
  }

  @Override
  public Void visitMemberSelect(MemberSelectTree tree, Void unused) {
    if (isQualifiedName(tree)) {
      addIfMember(tree, "");
    }
    return super.visitMemberSelect(tree, null);
  }

  private void addIfMember(Tree name, String suffix) {
    if (memberNames.contains(name + suffix)) {
      Tree qualifier = name;
      while (qualifier instanceof MemberSelectTree select
          && !select.toString().equals(packageName)) {
        qualifier = select.getExpression();
      }
      references.add(qualifier);
    }
  }

  private FileReferences locateReferences(ParsedSource source) {
    LineIndex lineIndex = new LineIndex(source.text());
    // The declarators of "p.A x, y;" share one type tree, which the scanner visits for each.
    List<Range> ranges =
        references.stream()
            .map(tree -> lineIndex.getRange(source.getStartOffset(tree), source.getEndOffset(tree)))
            .distinct()
            .toList();
    SearchableFile file = source.file();
    return new FileReferences(FileUris.toUri(file.root().resolve(file.getPath())), ranges);
  }

  private static boolean isQualifiedName(Tree tree) {
    return tree instanceof MemberSelectTree select
        ? isQualifiedName(select.getExpression())
        : tree.getKind() == Tree.Kind.IDENTIFIER;
  }

  /** Returns {@code p.A} and {@code p.*} for each source file {@code p/A.java} in the package. */
  private static Set<String> collectMemberNames(List<SearchableFile> sourceFiles, Params params) {
    Set<String> names = new HashSet<>();
    for (String directory : params.directories()) {
      for (SearchableFile file : sourceFiles) {
        String path = file.getPath();
        if (path.startsWith(directory + "/")) {
          String relativeName = path.substring(directory.length(), path.lastIndexOf('.'));
          String typeName = params.packageName() + relativeName.replace('/', '.');
          names.add(typeName);
          names.add(typeName.substring(0, typeName.lastIndexOf('.')) + ".*");
        }
      }
    }
    return names;
  }
}
