package dev.cortado.tooling.quickfix;

import com.sun.source.tree.IdentifierTree;
import com.sun.source.tree.StatementTree;
import com.sun.source.tree.Tree;
import com.sun.source.tree.VariableTree;
import com.sun.source.util.TreePath;
import com.sun.source.util.TreeScanner;
import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.syntax.TreePaths;
import java.util.HashSet;
import java.util.List;
import java.util.Set;
import javax.lang.model.element.Name;

/** Finds the statements that must move into a new block together to keep variables in scope. */
final class DependentStatements {
  private DependentStatements() {}

  /** Returns {@code statement} and its successors up to the last use of a variable they declare. */
  static List<? extends Tree> listStatements(AnalyzedFile file, TreePath statement) {
    // The variables of one declaration are separate trees with the same start offset.
    int startOffset = file.getStartOffset(statement.getLeaf());
    List<? extends StatementTree> successors =
        TreePaths.listSiblingStatements(statement).stream()
            .filter(sibling -> file.getStartOffset(sibling) >= startOffset)
            .toList();

    int count =
        (int) successors.stream().filter(tree -> file.getStartOffset(tree) == startOffset).count();
    for (int index = 0; index < count; index++) {
      if (successors.get(index) instanceof VariableTree variable) {
        count = Math.max(count, findLastUse(successors, variable.getName()) + 1);
      }
    }
    return successors.subList(0, count);
  }

  private static int findLastUse(List<? extends Tree> statements, Name name) {
    int index = statements.size() - 1;
    while (index >= 0 && !usesName(statements.get(index), name)) {
      index--;
    }
    return index;
  }

  private static boolean usesName(Tree statement, Name name) {
    Set<Name> names = new HashSet<>();
    new TreeScanner<Void, Void>() {
      @Override
      public Void visitIdentifier(IdentifierTree identifier, Void unused) {
        names.add(identifier.getName());
        return null;
      }
    }.scan(statement, null);
    return names.contains(name);
  }
}
