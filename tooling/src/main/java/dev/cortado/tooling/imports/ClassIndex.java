package dev.cortado.tooling.imports;

import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.javac.SourceFile;
import dev.cortado.tooling.rpc.Workers;
import dev.cortado.tooling.workspace.Workspace;
import java.io.IOException;
import java.io.UncheckedIOException;
import java.lang.module.ModuleDescriptor;
import java.lang.module.ModuleFinder;
import java.lang.module.ModuleReference;
import java.net.URI;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.List;
import java.util.Map;
import java.util.concurrent.CompletableFuture;
import java.util.concurrent.ConcurrentHashMap;
import java.util.concurrent.Executor;
import java.util.stream.Stream;
import java.util.zip.ZipEntry;
import java.util.zip.ZipFile;

/**
 * The names of the top-level classes that a file could import. It reads directory entries only, so
 * javac decides on use whether a class is public and exists at the language level.
 */
public final class ClassIndex {
  private static final String CLASS_SUFFIX = ".class";

  private final CompilerService compiler;
  private final Executor executor = Workers.createSerialExecutor("class-index");
  private final Map<Path, CompletableFuture<List<ClassName>>> classesByJar =
      new ConcurrentHashMap<>();
  private CompletableFuture<List<ClassName>> jdkClasses;

  public ClassIndex(Workspace workspace, CompilerService compiler) {
    this.compiler = compiler;
    workspace.onFilesChange(paths -> paths.forEach(classesByJar::remove));
    workspace.onModelChange(
        model -> {
          startJdkScan();
          classesByJar.clear();
          model.modules().stream()
              .flatMap(module -> module.compileClassPath().stream())
              .forEach(jar -> startJarScan(Path.of(jar)));
        });
  }

  public List<ClassName> listProjectClasses(Path path) {
    return compiler.listVisibleSources(path).stream()
        .map(SourceFile::header)
        .flatMap(
            header ->
                header.types().stream()
                    .map(type -> new ClassName(header.packageName(), type.simpleName())))
        .toList();
  }

  public List<ClassName> listLibraryClasses(Path path) {
    List<ClassName> classes = new ArrayList<>();
    for (Path jar : compiler.getSourceSet(path).getClassPath()) {
      classes.addAll(startJarScan(jar).join());
    }
    return classes;
  }

  public List<ClassName> listJdkClasses() {
    return startJdkScan().join();
  }

  private synchronized CompletableFuture<List<ClassName>> startJdkScan() {
    if (jdkClasses == null) {
      jdkClasses = CompletableFuture.supplyAsync(ClassIndex::scanJdk, executor);
    }
    return jdkClasses;
  }

  private CompletableFuture<List<ClassName>> startJarScan(Path jar) {
    return classesByJar.computeIfAbsent(
        jar, key -> CompletableFuture.supplyAsync(() -> scanJar(jar), executor));
  }

  private static List<ClassName> scanJdk() {
    List<ClassName> classes = new ArrayList<>();
    for (ModuleReference module : ModuleFinder.ofSystem().findAll()) {
      Path moduleDirectory = Path.of(URI.create("jrt:/" + module.descriptor().name()));
      for (ModuleDescriptor.Exports export : module.descriptor().exports()) {
        if (!export.isQualified()) {
          classes.addAll(scanPackage(moduleDirectory, export.source()));
        }
      }
    }
    return classes;
  }

  private static List<ClassName> scanPackage(Path moduleDirectory, String packageName) {
    String directoryName = packageName.replace('.', '/');
    try (Stream<Path> files = Files.list(moduleDirectory.resolve(directoryName))) {
      return parseEntryNames(files.map(file -> directoryName + "/" + file.getFileName()));
    } catch (IOException exception) {
      throw new UncheckedIOException(exception);
    }
  }

  private static List<ClassName> scanJar(Path jar) {
    try (ZipFile zip = new ZipFile(jar.toFile())) {
      return parseEntryNames(zip.stream().map(ZipEntry::getName));
    } catch (IOException exception) {
      // The compiler reports an unreadable library, and the other classes stay available.
      return List.of();
    }
  }

  /** A hyphen excludes {@code module-info}, {@code package-info} and {@code META-INF}. */
  private static List<ClassName> parseEntryNames(Stream<String> entryNames) {
    return entryNames
        .filter(name -> name.endsWith(CLASS_SUFFIX) && !name.contains("$") && !name.contains("-"))
        .map(name -> name.substring(0, name.length() - CLASS_SUFFIX.length()).replace('/', '.'))
        .map(ClassName::parseName)
        .toList();
  }
}
