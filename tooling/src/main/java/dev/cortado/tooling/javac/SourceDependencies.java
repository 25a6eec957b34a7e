package dev.cortado.tooling.javac;

import com.sun.source.util.TaskEvent;
import com.sun.source.util.TaskListener;
import com.sun.tools.javac.api.JavacTaskImpl;
import com.sun.tools.javac.code.Flags;
import com.sun.tools.javac.tree.JCTree.JCClassDecl;
import com.sun.tools.javac.tree.JCTree.JCCompilationUnit;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.HashMap;
import java.util.List;
import java.util.Map;

/** The files other than its targets that one context has read from source. */
final class SourceDependencies {
  private final List<JCCompilationUnit> newUnits = new ArrayList<>();
  private final Map<Path, SourceApi> apisByPath = new HashMap<>();
  private boolean isEmpty = true;
  private boolean hadErrors;

  /** Records each dependency that {@code task} parses, and removes its method bodies. */
  void observeTask(JavacTaskImpl task) {
    task.addTaskListener(
        new TaskListener() {
          @Override
          public void finished(TaskEvent event) {
            if (event.getKind() == TaskEvent.Kind.PARSE
                && event.getSourceFile() instanceof SourceFileObject file
                && file.isDependency()) {
              JCCompilationUnit unit = (JCCompilationUnit) event.getCompilationUnit();
              MethodBodies.pruneBodies(task.getContext(), unit, method -> false);
              MethodBodies.removeOrphanCatches(unit);
              newUnits.add(unit);
              isEmpty = false;
            }
          }
        });
  }

  boolean isEmpty() {
    return isEmpty;
  }

  /** javac reports a dependency's errors only in the compilation that reads it. */
  boolean hadErrors() {
    return hadErrors;
  }

  Map<Path, SourceApi> computeApis() {
    // Evaluating a constant can read further dependencies, which extends newUnits.
    for (int index = 0; index < newUnits.size(); index++) {
      JCCompilationUnit unit = newUnits.get(index);
      apisByPath.put(((SourceFileObject) unit.sourcefile).getPath(), ApiHasher.hashApi(unit));
    }
    return apisByPath;
  }

  /** The next compilation has the dependencies' symbols, but no trees to attribute them from. */
  void releaseTrees(boolean hasErrors) {
    hadErrors |= hasErrors;
    for (JCCompilationUnit unit : newUnits) {
      for (JCClassDecl tree : ClassSymbols.listClasses(unit)) {
        if (tree.sym != null) {
          tree.sym.flags_field &= ~Flags.UNATTRIBUTED;
        }
      }
    }
    newUnits.clear();
  }
}
