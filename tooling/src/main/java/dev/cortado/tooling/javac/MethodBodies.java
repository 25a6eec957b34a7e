package dev.cortado.tooling.javac;

import com.sun.source.tree.MethodTree;
import com.sun.tools.javac.code.TypeTag;
import com.sun.tools.javac.tree.JCTree;
import com.sun.tools.javac.tree.JCTree.JCCatch;
import com.sun.tools.javac.tree.JCTree.JCClassDecl;
import com.sun.tools.javac.tree.JCTree.JCCompilationUnit;
import com.sun.tools.javac.tree.JCTree.JCErroneous;
import com.sun.tools.javac.tree.JCTree.JCMethodDecl;
import com.sun.tools.javac.tree.TreeInfo;
import com.sun.tools.javac.tree.TreeMaker;
import com.sun.tools.javac.tree.TreeScanner;
import com.sun.tools.javac.util.Context;
import com.sun.tools.javac.util.List;
import java.util.function.Predicate;

/** Removes the code that a compilation need not or cannot attribute. */
final class MethodBodies {
  private MethodBodies() {}

  /** Constructors keep their bodies, which call a superclass constructor and assign finals. */
  static boolean isPrunable(JCTree member) {
    return member instanceof JCMethodDecl method
        && method.body != null
        && !TreeInfo.isConstructor(method);
  }

  /**
   * The parser keeps a {@code catch} without its {@code try}, and attributing one crashes javac.
   */
  static void removeOrphanCatches(JCCompilationUnit unit) {
    new TreeScanner() {
      @Override
      public void visitErroneous(JCErroneous tree) {
        if (tree.errs != null) {
          tree.errs =
              List.from(tree.errs.stream().filter(child -> !(child instanceof JCCatch)).toList());
          scan(tree.errs);
        }
      }
    }.scan(unit);
  }

  /** Replaces bodies with {@code throw null;}, which fits every return type, and counts them. */
  static int pruneBodies(Context context, JCCompilationUnit unit, Predicate<MethodTree> keepsBody) {
    TreeMaker maker = TreeMaker.instance(context);
    int prunedCount = 0;
    for (JCClassDecl tree : ClassSymbols.listClasses(unit)) {
      for (JCTree member : tree.defs) {
        if (isPrunable(member)
            && member instanceof JCMethodDecl method
            && !keepsBody.test(method)) {
          maker.at(method.body.pos);
          method.body.stats = List.of(maker.Throw(maker.Literal(TypeTag.BOT, null)));
          prunedCount++;
        }
      }
    }
    return prunedCount;
  }
}
