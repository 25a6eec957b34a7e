package dev.cortado.tooling.search;

import com.sun.source.tree.ClassTree;
import com.sun.source.tree.CompilationUnitTree;
import com.sun.source.tree.Tree;
import com.sun.source.util.JavacTask;
import com.sun.source.util.SourcePositions;
import com.sun.source.util.Trees;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.Position;
import java.io.IOException;
import java.io.UncheckedIOException;
import java.io.Writer;
import java.util.ArrayList;
import java.util.Iterator;
import java.util.List;
import java.util.regex.Matcher;
import java.util.regex.Pattern;
import javax.tools.SimpleJavaFileObject;
import javax.tools.ToolProvider;

/** Lists the top-level and member types of source files from javac's parse trees. */
final class TypeParser {
  /** {@code namePosition} is that of the name in the declaration. */
  record TypeDeclaration(String name, TypeKind kind, Position namePosition) {}

  private static final class SourceText extends SimpleJavaFileObject {
    private final String text;

    SourceText(SearchableFile file) {
      super(file.root().resolve(file.getPath()).toUri(), Kind.SOURCE);
      text = file.readText();
    }

    @Override
    public CharSequence getCharContent(boolean ignoreEncodingErrors) {
      return text;
    }
  }

  private final CompilationUnitTree unit;
  private final SourcePositions positions;
  private final String text;
  private final LineIndex lineIndex;

  private TypeParser(CompilationUnitTree unit, SourcePositions positions, String text) {
    this.unit = unit;
    this.positions = positions;
    this.text = text;
    lineIndex = new LineIndex(text);
  }

  /** Returns the declarations of each of {@code files}, in order. Syntax errors are tolerated. */
  static List<List<TypeDeclaration>> parseFiles(List<SearchableFile> files) {
    List<SourceText> sources = files.stream().map(SourceText::new).toList();
    List<String> options = List.of("-proc:none");
    JavacTask task =
        (JavacTask)
            ToolProvider.getSystemJavaCompiler()
                .getTask(Writer.nullWriter(), null, diagnostic -> {}, options, null, sources);
    SourcePositions positions = Trees.instance(task).getSourcePositions();
    List<List<TypeDeclaration>> declarationsPerFile = new ArrayList<>();
    Iterator<SourceText> sourceIterator = sources.iterator();
    try {
      for (CompilationUnitTree unit : task.parse()) {
        TypeParser parser = new TypeParser(unit, positions, sourceIterator.next().text);
        declarationsPerFile.add(parser.listDeclarations(unit.getTypeDecls()));
      }
    } catch (IOException exception) {
      throw new UncheckedIOException(exception);
    }
    return declarationsPerFile;
  }

  private List<TypeDeclaration> listDeclarations(List<? extends Tree> members) {
    List<TypeDeclaration> declarations = new ArrayList<>();
    for (Tree member : members) {
      if (member instanceof ClassTree type) {
        Position namePosition = lineIndex.getPosition(findNameOffset(type));
        TypeKind kind = TypeKind.valueOf(type.getKind().name());
        declarations.add(new TypeDeclaration(type.getSimpleName().toString(), kind, namePosition));
        declarations.addAll(listDeclarations(type.getMembers()));
      }
    }
    return declarations;
  }

  /** The tree has no position for the name, which is the first such word after the modifiers. */
  private int findNameOffset(ClassTree type) {
    long typeStart = Math.max(0, positions.getStartPosition(unit, type));
    int keywordStart =
        (int) Math.max(typeStart, positions.getEndPosition(unit, type.getModifiers()));
    String name = Pattern.quote(type.getSimpleName().toString());
    Matcher matcher = Pattern.compile("(?<!\\p{javaJavaIdentifierPart})" + name).matcher(text);
    return matcher.find(keywordStart) ? matcher.start() : keywordStart;
  }
}
