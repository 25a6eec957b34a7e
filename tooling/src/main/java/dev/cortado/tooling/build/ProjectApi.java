package dev.cortado.tooling.build;

import dev.cortado.tooling.javac.CompiledSource;
import dev.cortado.tooling.javac.CompiledSourceStore;
import dev.cortado.tooling.javac.ProjectSources;
import dev.cortado.tooling.javac.SourceApi;
import dev.cortado.tooling.javac.SourceFile;
import dev.cortado.tooling.javac.SourceSet;
import java.nio.file.Path;
import java.util.HashMap;
import java.util.Map;
import java.util.function.Function;

/** The current API of each source file, whether or not the file has been compiled. */
final class ProjectApi {
  private record VersionedApi(long contentHash, SourceApi api) {}

  private final CompiledSourceStore store;

  /** The API of each file when javac last read its source, as a target or as a dependency. */
  private final Map<Path, VersionedApi> apisByPath = new HashMap<>();

  ProjectApi(CompiledSourceStore store) {
    this.store = store;
  }

  void putApi(SourceFile file, SourceApi api) {
    apisByPath.put(file.path(), new VersionedApi(file.contentHash(), api));
  }

  SourceApi getApi(ProjectSources sources, SourceFile file) {
    VersionedApi latest = apisByPath.get(file.path());
    if (latest != null && latest.contentHash == file.contentHash()) {
      return latest.api;
    }
    return store.findCurrent(sources, file).map(CompiledSource::api).orElse(SourceApi.UNKNOWN);
  }

  NameTable createNameTable(ProjectSources sources, SourceSet sourceSet) {
    return createNameTable(sources, sourceSet, file -> getApi(sources, file));
  }

  /** Returns a table in which the members of {@code ownFile} never change. */
  NameTable createExternalNameTable(ProjectSources sources, SourceFile ownFile) {
    return createNameTable(
        sources,
        ownFile.sourceSet(),
        file -> file.path().equals(ownFile.path()) ? SourceApi.UNKNOWN : getApi(sources, file));
  }

  private NameTable createNameTable(
      ProjectSources sources, SourceSet sourceSet, Function<SourceFile, SourceApi> getFileApi) {
    NameTable table = new NameTable();
    sources
        .listVisibleFiles(sourceSet)
        .forEach(file -> table.addFile(file.header(), getFileApi.apply(file)));
    for (SourceSet visibleSet : sources.listVisibleSourceSets(sourceSet)) {
      store.findProcessorOutput(sources, visibleSet).ifPresent(table::addProcessorOutput);
    }
    return table;
  }
}
