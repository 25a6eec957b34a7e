package dev.cortado.tooling.imports;

import com.sun.source.tree.CompilationUnitTree;
import com.sun.source.tree.ImportTree;
import com.sun.source.tree.MemberSelectTree;
import dev.cortado.tooling.syntax.TreePaths;
import java.util.ArrayList;
import java.util.HashMap;
import java.util.LinkedHashSet;
import java.util.List;
import java.util.Map;
import java.util.Objects;
import java.util.Set;

/**
 * The package and the imports of one file.
 *
 * @param singleImports qualified names by simple name
 * @param onDemandImports the packages and classes imported with {@code *}, and {@code java.lang}
 */
public record ImportedNames(
    String packageName, Map<String, String> singleImports, Set<String> onDemandImports) {
  public static ImportedNames readImports(CompilationUnitTree unit) {
    Map<String, String> singleImports = new HashMap<>();
    Set<String> onDemandImports = new LinkedHashSet<>(List.of("java.lang"));
    for (ImportTree importTree : unit.getImports()) {
      if (importTree.getQualifiedIdentifier() instanceof MemberSelectTree select) {
        if (isOnDemand(importTree)) {
          onDemandImports.add(select.getExpression().toString());
        } else {
          singleImports.put(select.getIdentifier().toString(), select.toString());
        }
      }
    }
    String packageName = Objects.toString(unit.getPackageName(), "");
    return new ImportedNames(packageName, singleImports, onDemandImports);
  }

  public static boolean isOnDemand(ImportTree importTree) {
    return TreePaths.getName(importTree.getQualifiedIdentifier()).equals("*");
  }

  public boolean hasSingleImport(ClassName name) {
    String importedName = singleImports.get(name.simpleName());
    return importedName != null && importedName.equals(name.getQualifiedName());
  }

  /** Returns the qualified names that the type name {@code name} could mean, in lookup order. */
  public List<String> listMeanings(String name) {
    String firstSegment = name.split("\\.", 2)[0];
    List<String> meanings = new ArrayList<>();
    if (singleImports.containsKey(firstSegment)) {
      meanings.add(singleImports.get(firstSegment) + name.substring(firstSegment.length()));
    }
    meanings.add(new ClassName(packageName, name).getQualifiedName());
    onDemandImports.forEach(qualifier -> meanings.add(qualifier + "." + name));
    return meanings;
  }
}
