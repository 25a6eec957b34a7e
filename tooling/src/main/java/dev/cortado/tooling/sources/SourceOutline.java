package dev.cortado.tooling.sources;

import com.sun.source.tree.MethodTree;
import com.sun.source.tree.VariableTree;
import dev.cortado.tooling.imports.ImportedNames;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.javac.ParsedFile;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import javax.lang.model.element.Element;
import javax.lang.model.element.ExecutableElement;
import javax.lang.model.element.Name;

/** What a source file has and its class files lack: Javadoc, parameter names and imports. */
public final class SourceOutline {
  private final Map<String, String> commentsByKey = new HashMap<>();
  private final Map<String, List<String>> parameterNamesByKey = new HashMap<>();
  private final ImportedNames importedNames;

  SourceOutline(String text) {
    ParsedFile file = CompilerService.parseText(text);
    importedNames = ImportedNames.readImports(file.unit());
    Declarations.indexDeclarations(file.unit())
        .forEach(
            (key, path) -> {
              commentsByKey.put(key, file.trees().getDocComment(path));
              if (path.getLeaf() instanceof MethodTree method) {
                parameterNamesByKey.put(key, listParameterNames(method));
              }
            });
  }

  public ImportedNames getImportedNames() {
    return importedNames;
  }

  public Optional<String> findComment(Element element) {
    return Optional.ofNullable(commentsByKey.get(Declarations.getKey(element)));
  }

  Optional<List<String>> findParameterNames(ExecutableElement method) {
    return Optional.ofNullable(parameterNamesByKey.get(Declarations.getKey(method)));
  }

  private static List<String> listParameterNames(MethodTree method) {
    return method.getParameters().stream().map(VariableTree::getName).map(Name::toString).toList();
  }
}
