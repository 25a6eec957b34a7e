package dev.cortado.tooling.navigation;

import dev.cortado.tooling.javac.ProjectSources;
import dev.cortado.tooling.javac.SourceFile;
import dev.cortado.tooling.rpc.ToolingException;
import dev.cortado.tooling.workspace.Workspace;
import java.nio.file.Files;
import java.nio.file.LinkOption;
import java.nio.file.Path;
import java.util.Map;
import java.util.stream.Collectors;
import javax.lang.model.element.ElementKind;

/** Lists the files and directories that take their name from a renamed symbol. */
record FileRenames(Workspace workspace, ProjectSources sources) {
  /** Returns each new path by its old path. */
  Map<Path, Path> findNewPaths(SelectedSymbol selected, String newName) {
    if (selected.identity().kind() == ElementKind.PACKAGE) {
      return sources.getLayout().getSourceSets().stream()
          .flatMap(sourceSet -> sourceSet.getSourceRoots().stream())
          .map(
              root ->
                  workspace.resolvePath(root).resolve(selected.qualifiedName().replace('.', '/')))
          .distinct()
          .filter(Files::isDirectory)
          .collect(
              Collectors.toMap(
                  directory -> directory, directory -> getNewPath(directory, newName)));
    }
    return sources
        .findDeclaringFile(
            sources.getLayout().getSourceSet(selected.path()), selected.qualifiedName())
        .map(SourceFile::path)
        .filter(path -> path.endsWith(selected.name() + ".java"))
        .map(path -> Map.of(path, getNewPath(path, newName + ".java")))
        .orElse(Map.of());
  }

  private Path getNewPath(Path oldPath, String newFileName) {
    Path newPath = oldPath.resolveSibling(newFileName);
    if (Files.exists(newPath, LinkOption.NOFOLLOW_LINKS)) {
      throw new ToolingException(
          "RENAME_FILE_EXISTS",
          newPath + " already exists",
          Map.of("path", workspace.relativizePath(newPath)));
    }
    return newPath;
  }
}
