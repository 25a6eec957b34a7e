package dev.cortado.tooling.javac;

import static javax.tools.StandardLocation.CLASS_OUTPUT;
import static javax.tools.StandardLocation.CLASS_PATH;
import static javax.tools.StandardLocation.SOURCE_OUTPUT;
import static javax.tools.StandardLocation.SOURCE_PATH;

import com.sun.tools.javac.api.ClientCodeWrapper.Trusted;
import java.io.IOException;
import java.nio.file.Path;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Set;
import javax.tools.FileObject;
import javax.tools.JavaFileManager;
import javax.tools.JavaFileObject;
import javax.tools.JavaFileObject.Kind;

/**
 * Puts a {@link ProjectView} before the libraries on the class path, and keeps output in memory.
 */
@Trusted
class ProjectFileManager extends PluginBlockingFileManager {
  protected final ProjectView view;
  private final Path outputDirectory;
  private Map<Path, Map<String, byte[]>> outputsBySource = new HashMap<>();

  ProjectFileManager(JavaFileManager libraries, ProjectView view, CompileRequest request) {
    super(libraries);
    this.view = view;
    outputDirectory = request.sources().getLayout().getOutputDirectory(request.sourceSet());
  }

  /**
   * Returns the files written since the last call, by source file. Those that annotation processors
   * generated are under the output directory's path.
   */
  Map<Path, Map<String, byte[]>> takeOutputs() {
    Map<Path, Map<String, byte[]>> outputs = outputsBySource;
    outputsBySource = new HashMap<>();
    return outputs;
  }

  @Override
  public boolean hasLocation(Location location) {
    return isProjectLocation(location) || super.hasLocation(location);
  }

  @Override
  public boolean contains(Location location, FileObject file) throws IOException {
    return isProjectLocation(location) || super.contains(location, file);
  }

  @Override
  public Iterable<JavaFileObject> list(
      Location location, String packageName, Set<Kind> kinds, boolean recurse) throws IOException {
    if (location == SOURCE_PATH) {
      return view.listSourceFiles(packageName, sourceSet -> true);
    }
    if (location == CLASS_PATH) {
      List<JavaFileObject> files = view.listClassFiles(packageName, sourceSet -> true);
      super.list(location, packageName, kinds, recurse).forEach(files::add);
      return files;
    }
    return super.list(location, packageName, kinds, recurse);
  }

  @Override
  public String inferBinaryName(Location location, JavaFileObject file) {
    if (file instanceof SourceFileObject sourceFile) {
      return sourceFile.getBinaryName();
    }
    if (file instanceof ClassFileObject classFile) {
      return classFile.getBinaryName();
    }
    return super.inferBinaryName(location, file);
  }

  @Override
  public boolean isSameFile(FileObject first, FileObject second) {
    return first.toUri().equals(second.toUri());
  }

  @Override
  public JavaFileObject getJavaFileForOutput(
      Location location, String className, Kind kind, FileObject sibling) {
    Path source = sibling instanceof SourceFileObject file ? file.getPath() : outputDirectory;
    return createOutput(location, source, className.replace('.', '/') + kind.extension, kind);
  }

  @Override
  public FileObject getFileForOutput(
      Location location, String packageName, String relativeName, FileObject sibling) {
    String relativePath = Path.of(packageName.replace('.', '/'), relativeName).toString();
    return createOutput(location, outputDirectory, relativePath, Kind.OTHER);
  }

  private JavaFileObject createOutput(
      Location location, Path source, String relativePath, Kind kind) {
    return new OutputFileObject(
        outputDirectory.resolve(relativePath),
        kind,
        bytes -> {
          if (location == CLASS_OUTPUT) {
            outputsBySource
                .computeIfAbsent(source, path -> new HashMap<>())
                .put(relativePath, bytes);
          }
        });
  }

  private static boolean isProjectLocation(Location location) {
    return location == SOURCE_PATH || location == CLASS_OUTPUT || location == SOURCE_OUTPUT;
  }
}
