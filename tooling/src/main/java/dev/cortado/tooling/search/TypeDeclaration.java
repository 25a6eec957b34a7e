package dev.cortado.tooling.search;

import com.sun.source.tree.ClassTree;
import com.sun.source.tree.Tree;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.Position;
import java.util.ArrayList;
import java.util.List;
import java.util.regex.Matcher;
import java.util.regex.Pattern;

/** A top-level or member type. {@code namePosition} is that of the name in its declaration. */
record TypeDeclaration(String name, TypeKind kind, Position namePosition) {
  static List<TypeDeclaration> listDeclarations(ParsedSource source) {
    return listDeclarations(source, new LineIndex(source.text()), source.unit().getTypeDecls());
  }

  private static List<TypeDeclaration> listDeclarations(
      ParsedSource source, LineIndex lineIndex, List<? extends Tree> members) {
    List<TypeDeclaration> declarations = new ArrayList<>();
    for (Tree member : members) {
      if (member instanceof ClassTree type) {
        Position namePosition = lineIndex.getPosition(findNameOffset(source, type));
        TypeKind kind = TypeKind.valueOf(type.getKind().name());
        declarations.add(new TypeDeclaration(type.getSimpleName().toString(), kind, namePosition));
        declarations.addAll(listDeclarations(source, lineIndex, type.getMembers()));
      }
    }
    return declarations;
  }

  /** The tree has no position for the name, which is the first such word after the modifiers. */
  private static int findNameOffset(ParsedSource source, ClassTree type) {
    int keywordStart =
        Math.max(source.getStartOffset(type), source.getEndOffset(type.getModifiers()));
    String name = Pattern.quote(type.getSimpleName().toString());
    Matcher matcher =
        Pattern.compile("(?<!\\p{javaJavaIdentifierPart})" + name).matcher(source.text());
    return matcher.find(keywordStart) ? matcher.start() : keywordStart;
  }
}
