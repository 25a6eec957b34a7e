package dev.cortado.tooling.javac;

import com.sun.source.tree.ClassTree;
import com.sun.source.tree.MethodTree;
import com.sun.source.util.TreeScanner;
import com.sun.tools.javac.tree.JCTree;
import com.sun.tools.javac.tree.JCTree.JCClassDecl;
import com.sun.tools.javac.tree.JCTree.JCCompilationUnit;
import java.util.HashSet;
import java.util.NavigableSet;
import java.util.Set;
import java.util.TreeSet;
import java.util.function.Predicate;

/**
 * The methods in which an analysis found no error and no warning. They have none in a later version
 * of the file either, as long as their text and every declaration that they can see stay the same.
 */
public final class CleanMethods {
  private record OffsetRange(int start, int end) {}

  private final Set<OffsetRange> ranges = new HashSet<>();
  private final String text;
  private final String imports;

  public CleanMethods(AnalyzedFile file) {
    text = file.text();
    imports = file.unit().getImports().toString();
    // Messages number local and anonymous classes, so skipping one would rename the later ones.
    NavigableSet<Integer> excludedOffsets = listClassOffsets(file);
    file.diagnostics().forEach(diagnostic -> excludedOffsets.add((int) diagnostic.getPosition()));
    for (JCClassDecl tree : ClassSymbols.listClasses((JCCompilationUnit) file.unit())) {
      for (JCTree member : tree.defs) {
        int start = file.getStartOffset(member);
        int end = file.getEndOffset(member);
        if (MethodBodies.isPrunable(member)
            && start < end
            && excludedOffsets.subSet(start, end).isEmpty()) {
          ranges.add(new OffsetRange(start, end));
        }
      }
    }
  }

  public boolean matchesImports(ParsedFile file) {
    return imports.equals(file.unit().getImports().toString());
  }

  /** Returns a test of whether a method of {@code file} is one of these, with the same text. */
  public Predicate<MethodTree> createMatcher(ParsedFile file) {
    TextChange change = TextChange.compareTexts(text, file.text());
    return method -> {
      int start = file.getStartOffset(method);
      int end = file.getEndOffset(method);
      if (end <= change.startOffset()) {
        return ranges.contains(new OffsetRange(start, end));
      }
      int shift = change.getLengthChange();
      return start >= change.newEndOffset()
          && ranges.contains(new OffsetRange(start - shift, end - shift));
    };
  }

  private static NavigableSet<Integer> listClassOffsets(AnalyzedFile file) {
    NavigableSet<Integer> offsets = new TreeSet<>();
    new TreeScanner<Void, Void>() {
      @Override
      public Void visitClass(ClassTree tree, Void unused) {
        offsets.add(file.getStartOffset(tree));
        return super.visitClass(tree, unused);
      }
    }.scan(file.unit(), null);
    return offsets;
  }
}
