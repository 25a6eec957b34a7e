package dev.cortado.tooling.javac;

import com.sun.tools.javac.code.Flags;
import com.sun.tools.javac.code.Symbol.ClassSymbol;
import com.sun.tools.javac.tree.JCTree;
import com.sun.tools.javac.tree.JCTree.JCClassDecl;
import com.sun.tools.javac.tree.JCTree.JCCompilationUnit;
import java.util.ArrayList;
import java.util.Collection;
import java.util.List;
import javax.lang.model.element.ElementKind;

/** Decides whether javac can enter new versions of classes into the symbols of the old ones. */
final class ClassSymbols {
  private ClassSymbols() {}

  /** Returns the top-level and member classes of {@code unit}. */
  static List<JCClassDecl> listClasses(JCCompilationUnit unit) {
    List<JCClassDecl> classes = new ArrayList<>();
    addClasses(classes, unit.defs);
    return classes;
  }

  /**
   * Returns the parts of {@code units} that determine their classes' names and supertypes. Types in
   * other classes cache those, so a change to them needs a new context.
   */
  static String describeHeaders(Collection<JCCompilationUnit> units) {
    StringBuilder headers = new StringBuilder();
    for (JCCompilationUnit unit : units) {
      headers.append(unit.getPackageName()).append(unit.getImports());
      for (JCClassDecl tree : listClasses(unit)) {
        long memberClassCount = tree.defs.stream().filter(JCClassDecl.class::isInstance).count();
        headers
            .append(
                List.of(
                    tree.mods.flags, tree.name, tree.typarams, tree.implementing, memberClassCount))
            .append(tree.extending);
      }
    }
    return headers.toString();
  }

  /** Lambdas, switches, patterns and annotations use the members of other kinds without a name. */
  static boolean isPlainClass(ClassSymbol symbol) {
    return symbol.getKind() == ElementKind.CLASS;
  }

  /** A reset neither repairs an erroneous type nor clears the permitted subclasses. */
  static boolean canReset(ClassSymbol symbol) {
    return symbol != null && !symbol.type.isErroneous() && (symbol.flags_field & Flags.SEALED) == 0;
  }

  /** Clears {@code symbol} as javac does between rounds of annotation processing. */
  static void resetSymbol(ClassSymbol symbol) {
    symbol.reset();
    symbol.setRecordComponents(com.sun.tools.javac.util.List.nil());
  }

  private static void addClasses(List<JCClassDecl> classes, List<JCTree> declarations) {
    for (JCTree declaration : declarations) {
      if (declaration instanceof JCClassDecl tree) {
        classes.add(tree);
        addClasses(classes, tree.defs);
      }
    }
  }
}
