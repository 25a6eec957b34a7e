package dev.cortado.tooling.search;

import com.sun.source.tree.CompilationUnitTree;
import com.sun.source.tree.Tree;
import com.sun.source.util.JavacTask;
import com.sun.source.util.SourcePositions;
import com.sun.source.util.Trees;
import dev.cortado.tooling.rpc.RequestContext;
import java.io.IOException;
import java.io.UncheckedIOException;
import java.io.Writer;
import java.util.ArrayList;
import java.util.Iterator;
import java.util.List;
import java.util.function.Consumer;
import javax.tools.SimpleJavaFileObject;
import javax.tools.ToolProvider;

/** A source file with its javac parse tree, which exists even if the file has syntax errors. */
record ParsedSource(
    SearchableFile file, String text, CompilationUnitTree unit, SourcePositions positions) {
  /** A javac task keeps all its trees, so this bounds the memory that parsing takes. */
  private static final int MAX_BATCH_LENGTH = 1024 * 1024;

  private static final class SourceText extends SimpleJavaFileObject {
    private final SearchableFile file;
    private final String text;

    SourceText(SearchableFile file) {
      super(file.root().resolve(file.getPath()).toUri(), Kind.SOURCE);
      this.file = file;
      text = file.readText();
    }

    @Override
    public CharSequence getCharContent(boolean ignoreEncodingErrors) {
      return text;
    }
  }

  /** Calls {@code visitor} with each of {@code files}, in order. */
  static void parseFiles(
      List<SearchableFile> files, RequestContext request, Consumer<ParsedSource> visitor) {
    Iterator<SearchableFile> remainingFiles = files.iterator();
    while (remainingFiles.hasNext()) {
      request.throwIfCancelled();
      List<SourceText> batch = new ArrayList<>();
      int batchLength = 0;
      while (remainingFiles.hasNext() && batchLength < MAX_BATCH_LENGTH) {
        SourceText source = new SourceText(remainingFiles.next());
        batch.add(source);
        batchLength += source.text.length();
      }
      parseBatch(batch, visitor);
    }
  }

  /** Returns -1 for a tree that has no text, such as an empty list of modifiers. */
  int getStartOffset(Tree tree) {
    return (int) positions.getStartPosition(unit, tree);
  }

  int getEndOffset(Tree tree) {
    return (int) positions.getEndPosition(unit, tree);
  }

  private static void parseBatch(List<SourceText> batch, Consumer<ParsedSource> visitor) {
    List<String> options = List.of("-proc:none");
    JavacTask task =
        (JavacTask)
            ToolProvider.getSystemJavaCompiler()
                .getTask(Writer.nullWriter(), null, diagnostic -> {}, options, null, batch);
    SourcePositions positions = Trees.instance(task).getSourcePositions();
    Iterator<SourceText> sources = batch.iterator();
    try {
      for (CompilationUnitTree unit : task.parse()) {
        SourceText source = sources.next();
        visitor.accept(new ParsedSource(source.file, source.text, unit, positions));
      }
    } catch (IOException exception) {
      throw new UncheckedIOException(exception);
    }
  }
}
