package dev.cortado.tooling.sources;

import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.symbols.Symbols;
import java.nio.file.Path;
import java.util.LinkedHashMap;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import javax.lang.model.element.Element;
import javax.lang.model.element.ExecutableElement;

/** The outlines of the source files that were used last. */
public final class OutlineCache {
  private record Entry(int textHash, SourceOutline outline) {}

  private static final int MAX_ENTRY_COUNT = 48;

  private final CompilerService compiler;

  /** In access order. Only the interactive executor uses it. */
  private final Map<Path, Entry> entriesByPath = new LinkedHashMap<>(16, 0.75f, true);

  public OutlineCache(CompilerService compiler) {
    this.compiler = compiler;
  }

  /** Returns the outline of the file that declares {@code element}, if its source is available. */
  public Optional<SourceOutline> findOutline(AnalyzedFile file, Element element) {
    Optional<ArchivedSource> source = ArchivedSource.locateSource(file.elements(), element);
    if (source.isPresent()) {
      return findArchivedOutline(source.get());
    }
    return Symbols.findTopLevelType(element)
        .map(type -> compiler.findSourceFile(file.path(), type.getQualifiedName().toString()))
        .map(path -> getProjectOutline(path.orElse(file.path())));
  }

  /** Returns no names if neither the class file nor a source has them. */
  public List<String> listParameterNames(AnalyzedFile file, ExecutableElement method) {
    List<String> names = Symbols.listParameterNames(method);
    if (names.size() == method.getParameters().size()) {
      return names;
    }
    return findOutline(file, method)
        .flatMap(outline -> outline.findParameterNames(method))
        .orElse(List.of());
  }

  private Optional<SourceOutline> findArchivedOutline(ArchivedSource source) {
    Path path = source.archive().resolve(source.entryName());
    return Optional.ofNullable(entriesByPath.get(path))
        .map(Entry::outline)
        .or(() -> source.readText().map(text -> addOutline(path, text)));
  }

  private SourceOutline getProjectOutline(Path path) {

    String text = compiler.readText(path);
    Entry entry = entriesByPath.get(path);
    boolean isCurrent = entry != null && entry.textHash() == text.hashCode();
    return isCurrent ? entry.outline() : addOutline(path, text);
  }

  private SourceOutline addOutline(Path path, String text) {
    SourceOutline outline = new SourceOutline(text);
    entriesByPath.put(path, new Entry(text.hashCode(), outline));
    if (entriesByPath.size() > MAX_ENTRY_COUNT) {
      entriesByPath.remove(entriesByPath.keySet().iterator().next());
    }
    return outline;
  }
}
