package dev.cortado.tooling.sources;

import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.lsp.FileUris;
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
  private final Map<String, Entry> entriesByUri = new LinkedHashMap<>(16, 0.75f, true);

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
    return Optional.ofNullable(entriesByUri.get(source.getUri()))
        .map(Entry::outline)
        .or(() -> source.readText().map(text -> addOutline(source.getUri(), text)));
  }

  private SourceOutline getProjectOutline(Path path) {
    String uri = FileUris.toUri(path);
    String text = compiler.readText(path);
    Entry entry = entriesByUri.get(uri);
    boolean isCurrent = entry != null && entry.textHash() == text.hashCode();
    return isCurrent ? entry.outline() : addOutline(uri, text);
  }

  private SourceOutline addOutline(String uri, String text) {
    SourceOutline outline = new SourceOutline(text);
    entriesByUri.put(uri, new Entry(text.hashCode(), outline));
    if (entriesByUri.size() > MAX_ENTRY_COUNT) {
      entriesByUri.remove(entriesByUri.keySet().iterator().next());
    }
    return outline;
  }
}
