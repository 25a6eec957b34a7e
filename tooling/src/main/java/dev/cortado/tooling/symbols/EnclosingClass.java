package dev.cortado.tooling.symbols;

import com.sun.source.tree.BlockTree;
import com.sun.source.tree.MethodInvocationTree;
import com.sun.source.tree.Tree;
import com.sun.source.util.TreePath;
import com.sun.source.util.Trees;
import dev.cortado.tooling.syntax.TreePaths;
import java.util.ArrayList;
import java.util.List;
import javax.lang.model.element.Element;
import javax.lang.model.element.TypeElement;

/** A class around a tree. {@code hasInstance} is false where the tree is in a static context. */
public record EnclosingClass(TypeElement element, boolean hasInstance) {
  /** Returns the classes around {@code path}, innermost first. */
  public static List<EnclosingClass> listEnclosingClasses(Trees trees, TreePath path) {
    List<EnclosingClass> classes = new ArrayList<>();
    boolean isStatic = false;
    boolean isInConstructorCall = false;
    for (TreePath ancestor : TreePaths.listAncestors(path)) {
      Tree tree = ancestor.getLeaf();
      if (tree instanceof BlockTree block) {
        isStatic |= block.isStatic();
      } else if (tree instanceof MethodInvocationTree call) {
        isInConstructorCall |= TreePaths.isConstructorCall(call);
      } else if (TreePaths.isDeclaration(tree)) {
        Element element = trees.getElement(ancestor);
        if (element instanceof TypeElement type) {
          classes.add(new EnclosingClass(type, !isStatic && !isInConstructorCall));
          isInConstructorCall = false;
        }
        isStatic |= element != null && Symbols.isStatic(element);
      }
    }
    return classes;
  }
}
