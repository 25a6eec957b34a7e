package dev.cortado.tooling.javac;

import dev.cortado.tooling.workspace.OpenDocument;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.Collection;
import java.util.HashMap;
import java.util.LinkedHashMap;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import java.util.function.UnaryOperator;
import java.util.stream.Stream;

/** An immutable snapshot of the project's source files. */
public final class ProjectSources {
  private final SourceLayout layout;
  private final Map<String, Long> settingsHashes;
  private final Map<Path, SourceFile> filesByPath = new LinkedHashMap<>();
  private final Map<String, List<SourceFile>> filesBySourceSetId = new HashMap<>();
  private final Map<String, SourceFile> descriptorsBySourceSetId = new HashMap<>();
  private final Map<String, Long> configurationHashes = new HashMap<>();

  ProjectSources(
      SourceLayout layout, Collection<SourceFile> files, Map<String, Long> settingsHashes) {
    this.layout = layout;
    this.settingsHashes = settingsHashes;
    for (SourceFile file : files) {
      filesByPath.put(file.path(), file);
      filesBySourceSetId
          .computeIfAbsent(file.sourceSet().getId(), id -> new ArrayList<>())
          .add(file);
      if (file.isModuleDescriptor()) {
        descriptorsBySourceSetId.putIfAbsent(file.sourceSet().getId(), file);
      }
    }
    for (SourceSet sourceSet : layout.getSourceSets()) {
      long hash = settingsHashes.get(sourceSet.getId());
      for (SourceFile descriptor : listVisibleModuleDescriptors(sourceSet)) {
        hash = Hashes.combineHashes(hash, descriptor.contentHash());
      }
      configurationHashes.put(sourceSet.getId(), hash);
    }
  }

  /** Returns a hash of the inputs that affect every file of {@code sourceSet}. */
  public long getConfigurationHash(SourceSet sourceSet) {
    return configurationHashes.getOrDefault(sourceSet.getId(), 0L);
  }

  public Optional<SourceFile> findModuleDescriptor(SourceSet sourceSet) {
    return Optional.ofNullable(descriptorsBySourceSetId.get(sourceSet.getId()));
  }

  List<SourceFile> listVisibleModuleDescriptors(SourceSet sourceSet) {
    return listVisibleSourceSets(sourceSet).stream()
        .flatMap(visibleSet -> findModuleDescriptor(visibleSet).stream())
        .toList();
  }

  /** Returns the sources as they would be if some files had new texts, and perhaps new paths. */
  public ProjectSources withTexts(Map<Path, String> texts, UnaryOperator<Path> getNewPath) {
    Map<Path, SourceFile> files = new LinkedHashMap<>(filesByPath);
    texts.forEach(
        (path, text) ->
            files.put(
                path,
                files.get(path).withDocument(new OpenDocument(getNewPath.apply(path), 0, text))));
    return new ProjectSources(layout, files.values(), settingsHashes);
  }

  /** Returns the file, visible from {@code sourceSet}, that declares a top-level type. */
  public Optional<SourceFile> findDeclaringFile(SourceSet sourceSet, String qualifiedName) {
    return listVisibleFiles(sourceSet).stream()
        .filter(file -> file.header().declaresType(qualifiedName))
        .findFirst();
  }

  public SourceLayout getLayout() {
    return layout;
  }

  public Optional<SourceFile> findFile(Path path) {
    return Optional.ofNullable(filesByPath.get(path));
  }

  public Collection<SourceFile> listFiles() {
    return filesByPath.values();
  }

  public List<SourceFile> listFiles(SourceSet sourceSet) {
    return filesBySourceSetId.getOrDefault(sourceSet.getId(), List.of());
  }

  /** Returns {@code sourceSet}, then the source sets that it depends on. */
  public List<SourceSet> listVisibleSourceSets(SourceSet sourceSet) {
    Stream<SourceSet> dependencies = layout.getSourceSets().stream().filter(sourceSet::dependsOn);
    return Stream.concat(Stream.of(sourceSet), dependencies).toList();
  }

  public List<SourceFile> listVisibleFiles(SourceSet sourceSet) {
    return listVisibleSourceSets(sourceSet).stream()
        .flatMap(visibleSet -> listFiles(visibleSet).stream())
        .toList();
  }
}
