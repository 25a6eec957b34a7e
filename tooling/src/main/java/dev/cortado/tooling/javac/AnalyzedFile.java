package dev.cortado.tooling.javac;

import com.sun.source.tree.CompilationUnitTree;
import com.sun.source.tree.Tree;
import com.sun.source.util.DocTrees;
import com.sun.source.util.JavacTask;
import java.nio.file.Path;
import java.util.List;
import javax.lang.model.util.Elements;
import javax.lang.model.util.Types;
import javax.tools.Diagnostic;
import javax.tools.JavaFileObject;

/**
 * An attributed syntax tree. It and its elements and types are valid only inside the callback that
 * receives it, because the next analysis reuses javac's context.
 */
public record AnalyzedFile(
    Path path,
    String text,
    CompilationUnitTree unit,
    JavacTask task,
    List<Diagnostic<? extends JavaFileObject>> diagnostics) {
  public DocTrees trees() {
    return DocTrees.instance(task);
  }

  public Elements elements() {
    return task.getElements();
  }

  public Types types() {
    return task.getTypes();
  }

  public ParsedFile getSyntax() {
    return new ParsedFile(text, unit, trees());
  }

  public int getStartOffset(Tree tree) {
    return getSyntax().getStartOffset(tree);
  }

  /** Returns -1 for a tree that the compiler generated. */
  public int getEndOffset(Tree tree) {
    return getSyntax().getEndOffset(tree);
  }
}
