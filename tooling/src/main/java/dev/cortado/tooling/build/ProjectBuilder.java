package dev.cortado.tooling.build;

import dev.cortado.tooling.build.CompileResult.CompileError;
import dev.cortado.tooling.build.CompileResult.MainClass;
import dev.cortado.tooling.build.CompileResult.ModuleOutput;
import dev.cortado.tooling.javac.CompiledSource;
import dev.cortado.tooling.javac.CompiledSourceStore;
import dev.cortado.tooling.javac.OutputDirectories;
import dev.cortado.tooling.javac.ProjectSources;
import dev.cortado.tooling.javac.SourceDiagnostic;
import dev.cortado.tooling.javac.SourceFile;
import dev.cortado.tooling.javac.SourceSet;
import dev.cortado.tooling.lsp.Position;
import dev.cortado.tooling.rpc.RequestContext;
import dev.cortado.tooling.rpc.ToolingException;
import dev.cortado.tooling.workspace.ProjectModule;
import dev.cortado.tooling.workspace.Workspace;
import java.io.File;
import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.NotDirectoryException;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.HashMap;
import java.util.List;
import java.util.Map;

/** Handles {@code build/compile}: compiles, writes the output directories and describes them. */
final class ProjectBuilder {
  /** {@code snapshotDirectory} is null when the caller needs no copy of the output. */
  record CompileParams(boolean includeTests, String snapshotDirectory) {}

  private final Workspace workspace;
  private final CompiledSourceStore store;
  private final IncrementalCompiler compiler;
  private final Map<Path, OutputWriter> writersByDirectory = new HashMap<>();

  ProjectBuilder(Workspace workspace, CompiledSourceStore store, IncrementalCompiler compiler) {
    this.workspace = workspace;
    this.store = store;
    this.compiler = compiler;
  }

  CompileResult buildProject(CompileParams params, RequestContext request) throws IOException {
    CompilePass pass = compiler.compileAll(params.includeTests, request);
    ProjectSources sources = pass.getSources();
    List<CompileError> errors = listErrors(pass);
    if (!errors.isEmpty()) {
      return new CompileResult(false, errors, List.of(), List.of());
    }
    List<MainClass> mainClasses = new ArrayList<>();
    List<ModuleOutput> modules = new ArrayList<>();
    for (SourceSet sourceSet : sources.getLayout().getSourceSets()) {
      if (!sourceSet.isTest()) {
        writeOutput(sources, sourceSet, params);
        mainClasses.addAll(listMainClasses(sources, sourceSet));
        modules.add(describeModule(sources, sourceSet, params));
      } else if (params.includeTests) {
        requireResolvedDependencies(sourceSet);
        writeOutput(sources, sourceSet, params);
      }
    }
    return new CompileResult(true, errors, mainClasses, modules);
  }

  private static void requireResolvedDependencies(SourceSet sourceSet) {
    if (sourceSet.hasUnresolvedDependencies()) {
      throw new ToolingException(
          "TEST_DEPENDENCIES_UNRESOLVED", "testClassPath of " + sourceSet.getId() + " is null");
    }
  }

  private List<CompileError> listErrors(CompilePass pass) {
    List<CompileError> errors = new ArrayList<>();
    for (SourceFile file : compiler.listFailedFiles(pass)) {
      String path = workspace.relativizePath(file.path());
      for (SourceDiagnostic item : getResult(pass.getSources(), file).diagnostics()) {
        Position start = item.range().start();
        if (item.isError()) {
          errors.add(
              new CompileError(
                  path, start.line() + 1, start.character() + 1, item.code(), item.message()));
        }
      }
    }
    return errors;
  }

  private List<MainClass> listMainClasses(ProjectSources sources, SourceSet sourceSet) {
    List<MainClass> mainClasses = new ArrayList<>();
    for (SourceFile file : sources.listFiles(sourceSet)) {
      for (String name : getResult(sources, file).mainClasses()) {
        mainClasses.add(
            new MainClass(
                name, workspace.relativizePath(file.path()), sourceSet.module().directory()));
      }
    }
    return mainClasses;
  }

  private void writeOutput(ProjectSources sources, SourceSet sourceSet, CompileParams params)
      throws IOException {
    Map<String, byte[]> files = new HashMap<>();
    store
        .findProcessorOutput(sources, sourceSet)
        .ifPresent(output -> files.putAll(output.outputs()));
    sources.listFiles(sourceSet).forEach(file -> files.putAll(getResult(sources, file).outputs()));
    Map<String, Path> resources = sources.getLayout().listResources(sourceSet);
    if (params.snapshotDirectory != null) {
      Path snapshot = Files.createDirectories(getClassPathEntry(sources, sourceSet, params));
      new OutputWriter(snapshot).writeFiles(files, resources);
    }
    Path directory = sources.getLayout().getOutputDirectory(sourceSet);
    if (!files.isEmpty() || !resources.isEmpty() || Files.exists(directory)) {
      createOutputDirectory(directory);

      writersByDirectory.computeIfAbsent(directory, OutputWriter::new).writeFiles(files, resources);
    }
  }

  private void createOutputDirectory(Path directory) throws IOException {
    try {
      OutputDirectories.createDirectories(workspace.getRoot(), directory);
    } catch (NotDirectoryException exception) {
      throw new ToolingException(
          "OUTPUT_PATH_NOT_DIRECTORY",
          "Output path " + exception.getFile() + " is a symbolic link or a file",
          Map.of("path", exception.getFile()));
    }
  }

  private ModuleOutput describeModule(
      ProjectSources sources, SourceSet mainSet, CompileParams params) throws IOException {
    ProjectModule module = mainSet.module();
    List<String> runtimeClassPath =
        listClassPath(sources, mainSet, params, module.runtimeClassPath());
    if (!params.includeTests) {
      return new ModuleOutput(module.directory(), runtimeClassPath, null, null);
    }
    List<String> testClassPath =
        listClassPath(sources, mainSet.getTestSet(), params, module.testClassPath());
    return new ModuleOutput(
        module.directory(), runtimeClassPath, testClassPath.get(0), testClassPath);
  }

  private List<String> listClassPath(
      ProjectSources sources, SourceSet sourceSet, CompileParams params, List<String> libraries)
      throws IOException {
    List<String> classPath = new ArrayList<>();
    for (SourceSet visibleSet : sources.listVisibleSourceSets(sourceSet)) {
      classPath.add(getClassPathEntry(sources, visibleSet, params).toString());
    }
    for (String library : libraries) {
      classPath.add(getLibraryEntry(library, params));
    }
    return classPath;
  }

  /** A class path cannot escape its separator, so the snapshot links to a library that has one. */
  private static String getLibraryEntry(String library, CompileParams params) throws IOException {
    if (params.snapshotDirectory == null || !library.contains(File.pathSeparator)) {
      return library;
    }
    String linkName = Path.of(library).getFileName().toString().replace(File.pathSeparator, "_");
    Path directory = Files.createTempDirectory(Path.of(params.snapshotDirectory), "library");
    return Files.createSymbolicLink(directory.resolve(linkName), Path.of(library)).toString();
  }

  /** A snapshot numbers its directories, because a module's name can have the separator too. */
  private Path getClassPathEntry(
      ProjectSources sources, SourceSet sourceSet, CompileParams params) {
    if (params.snapshotDirectory == null) {
      return sources.getLayout().getOutputDirectory(sourceSet);
    }
    int index = sources.getLayout().getSourceSets().indexOf(sourceSet);
    return Path.of(params.snapshotDirectory, String.valueOf(index));
  }

  private CompiledSource getResult(ProjectSources sources, SourceFile file) {
    return store.findCurrent(sources, file).orElseThrow();
  }
}
