package dev.cortado.tooling.navigation;

import dev.cortado.tooling.javac.ProjectSources;
import dev.cortado.tooling.javac.SourceFile;
import dev.cortado.tooling.lsp.FileUris;
import dev.cortado.tooling.rpc.ToolingException;
import dev.cortado.tooling.workspace.Workspace;
import java.nio.file.Files;
import java.nio.file.LinkOption;
import java.nio.file.Path;
import java.util.List;
import java.util.Map;
import javax.lang.model.element.ElementKind;

/** Lists the files and directories that take their name from a renamed symbol. */
record FileRenames(Workspace workspace, ProjectSources sources) {
  record RenameFile(String kind, String oldUri, String newUri) {}

  List<RenameFile> listRenames(SelectedSymbol selected, String newName) {
    if (selected.identity().kind() == ElementKind.PACKAGE) {
      return sources.getLayout().getSourceSets().stream()
          .flatMap(sourceSet -> sourceSet.getSourceRoots().stream())
          .map(
              root ->
                  workspace.resolvePath(root).resolve(selected.qualifiedName().replace('.', '/')))
          .distinct()
          .filter(Files::isDirectory)
          .map(directory -> createRename(directory, newName))
          .toList();
    }
    return sources
        .findDeclaringFile(
            sources.getLayout().getSourceSet(selected.path()), selected.qualifiedName())
        .map(SourceFile::path)
        .filter(path -> path.endsWith(selected.name() + ".java"))
        .map(path -> List.of(createRename(path, newName + ".java")))
        .orElse(List.of());
  }

  private RenameFile createRename(Path oldPath, String newFileName) {
    Path newPath = oldPath.resolveSibling(newFileName);
    if (Files.exists(newPath, LinkOption.NOFOLLOW_LINKS)) {
      throw new ToolingException(
          "RENAME_FILE_EXISTS",
          newPath + " already exists",
          Map.of("path", workspace.relativizePath(newPath)));
    }
    return new RenameFile("rename", FileUris.toUri(oldPath), FileUris.toUri(newPath));
  }
}
