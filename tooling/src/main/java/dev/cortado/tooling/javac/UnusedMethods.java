package dev.cortado.tooling.javac;

import com.sun.source.tree.MethodTree;
import com.sun.tools.javac.code.Flags;
import com.sun.tools.javac.tree.JCTree;
import com.sun.tools.javac.tree.JCTree.JCClassDecl;
import com.sun.tools.javac.tree.JCTree.JCCompilationUnit;
import com.sun.tools.javac.tree.JCTree.JCErroneous;
import com.sun.tools.javac.tree.JCTree.JCMemberReference;
import com.sun.tools.javac.tree.JCTree.JCMethodDecl;
import com.sun.tools.javac.tree.TreeInfo;
import com.sun.tools.javac.tree.TreeScanner;
import com.sun.tools.javac.util.List;
import com.sun.tools.javac.util.Name;
import java.util.HashSet;
import java.util.Set;
import java.util.function.Predicate;

/** Removes methods from a tree, because entering their signatures dominates in a long file. */
final class UnusedMethods extends TreeScanner {
  private final Set<JCMethodDecl> methods = new HashSet<>();
  private final Set<Name> usedNames = new HashSet<>();

  private UnusedMethods() {}

  /** Keeps the methods that {@code isRequired} accepts, and those that the kept code names. */
  static void removeMethods(JCCompilationUnit unit, Predicate<MethodTree> isRequired) {
    UnusedMethods unused = new UnusedMethods();
    for (JCClassDecl tree : ClassSymbols.listClasses(unit)) {
      for (JCTree member : tree.defs) {
        if (member instanceof JCMethodDecl method
            && isRemovable(method)
            && !isRequired.test(method)) {
          unused.methods.add(method);
        }
      }
    }
    unused.scan(unit);
    unused.methods.removeIf(method -> unused.usedNames.contains(method.name));
    for (JCClassDecl tree : ClassSymbols.listClasses(unit)) {
      tree.defs =
          List.from(tree.defs.stream().filter(member -> !unused.methods.contains(member)).toList());
    }
  }

  @Override
  public void scan(JCTree tree) {
    if (tree != null && !(tree instanceof JCMethodDecl method && methods.contains(method))) {
      usedNames.add(tree instanceof JCMemberReference member ? member.name : TreeInfo.name(tree));
      tree.accept(this);
    }
  }

  @Override
  public void visitErroneous(JCErroneous tree) {
    scan(tree.errs);
  }

  /** Abstract and default methods decide what a lambda implements, and it does not name them. */
  private static boolean isRemovable(JCMethodDecl method) {
    return MethodBodies.isPrunable(method) && (method.mods.flags & Flags.DEFAULT) == 0;
  }
}
