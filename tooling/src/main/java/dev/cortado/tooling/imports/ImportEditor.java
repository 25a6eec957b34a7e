package dev.cortado.tooling.imports;

import com.sun.source.tree.ClassTree;
import com.sun.source.tree.ImportTree;
import com.sun.source.tree.PackageTree;
import com.sun.source.tree.Tree;
import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.TextEdit;
import java.util.ArrayList;
import java.util.HashSet;
import java.util.List;
import java.util.Map;
import java.util.Set;
import java.util.SortedSet;
import java.util.TreeMap;
import java.util.TreeSet;
import java.util.stream.Collectors;
import javax.lang.model.element.TypeElement;

/** Chooses how inserted code names classes, and collects the imports that it needs. */
public final class ImportEditor {
  private final AnalyzedFile file;
  private final LineIndex lineIndex;
  private final ImportedNames imports;
  private final Set<String> declaredNames = new HashSet<>();
  private final SortedSet<String> newImports = new TreeSet<>();

  /** {@code lineIndex} is the document's, whose imports have the same offsets as the file's. */
  public ImportEditor(AnalyzedFile file, LineIndex lineIndex) {
    this.file = file;
    this.lineIndex = lineIndex;
    imports = ImportedNames.readImports(file.unit());
    collectDeclaredNames(file.unit().getTypeDecls());
  }

  /** Returns the name to write for {@code type}: a qualified one if its simple name is taken. */
  public String referToClass(TypeElement type) {
    if (type.getEnclosingElement() instanceof TypeElement owner) {
      return referToClass(owner) + "." + type.getSimpleName();
    }
    ClassName name = ClassName.parseName(type.getQualifiedName().toString());
    String simpleName = name.simpleName();
    if (imports.singleImports().containsKey(simpleName)) {
      return imports.hasSingleImport(name) ? simpleName : name.getQualifiedName();
    }
    if (name.packageName().isEmpty() || name.packageName().equals(imports.packageName())) {
      return simpleName;
    }
    if (isShadowed(name)) {
      return name.getQualifiedName();
    }
    if (!isImportedOnDemand(name)) {
      newImports.add(name.getQualifiedName());
    }
    return simpleName;
  }

  /** Returns the edits that add the imports collected since the last call. */
  public List<TextEdit> takeEdits() {
    Map<Integer, String> textByOffset = new TreeMap<>();
    if (!file.unit().getImports().isEmpty()) {
      newImports.forEach(name -> insertInOrder(name, textByOffset));
    } else if (!newImports.isEmpty()) {
      String block =
          newImports.stream().map(ImportEditor::formatImport).collect(Collectors.joining("\n"));
      PackageTree packageTree = file.unit().getPackage();
      if (packageTree == null) {
        textByOffset.put(0, block + "\n\n");
      } else {
        textByOffset.put(getOffsetAfter(packageTree), "\n\n" + block);
      }
    }
    newImports.clear();

    List<TextEdit> edits = new ArrayList<>();
    textByOffset.forEach(
        (offset, text) -> edits.add(new TextEdit(lineIndex.getRange(offset, offset), text)));
    return edits;
  }

  private void insertInOrder(String qualifiedName, Map<Integer, String> textByOffset) {
    List<? extends ImportTree> existingImports = file.unit().getImports();
    String declaration = formatImport(qualifiedName);
    for (ImportTree existing : existingImports) {
      if (!existing.isStatic()
          && existing.getQualifiedIdentifier().toString().compareTo(qualifiedName) > 0) {
        textByOffset.merge(file.getStartOffset(existing), declaration + "\n", String::concat);
        return;
      }
    }
    ImportTree lastImport = existingImports.get(existingImports.size() - 1);
    textByOffset.merge(getOffsetAfter(lastImport), "\n" + declaration, String::concat);
  }

  /** A line comment after {@code declaration} stays on its line. */
  private int getOffsetAfter(Tree declaration) {
    int endOffset = file.getEndOffset(declaration);
    String restOfLine = file.text().substring(endOffset).lines().findFirst().orElse("");
    return restOfLine.strip().startsWith("//") ? endOffset + restOfLine.length() : endOffset;
  }

  private boolean isShadowed(ClassName name) {
    return declaredNames.contains(name.simpleName())
        || hasClass(imports.packageName(), name.simpleName())
        || newImports.stream()
            .map(ClassName::parseName)
            .anyMatch(other -> !other.equals(name) && other.simpleName().equals(name.simpleName()));
  }

  /** Two imported packages that declare the same name make it ambiguous. */
  private boolean isImportedOnDemand(ClassName name) {
    return imports.onDemandImports().contains(name.packageName())
        && imports.onDemandImports().stream()
            .filter(packageName -> !packageName.equals(name.packageName()))
            .noneMatch(packageName -> hasClass(packageName, name.simpleName()));
  }

  private boolean hasClass(String packageName, String simpleName) {
    return new ClassName(packageName, simpleName).findAccessibleClass(file).isPresent();
  }

  private void collectDeclaredNames(List<? extends Tree> members) {
    for (Tree member : members) {
      if (member instanceof ClassTree type) {
        declaredNames.add(type.getSimpleName().toString());
        collectDeclaredNames(type.getMembers());
      }
    }
  }

  private static String formatImport(String qualifiedName) {
    return "import " + qualifiedName + ";";
  }
}
