package dev.cortado.tooling.imports;

import dev.cortado.tooling.imports.IndexedClass.Source;
import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.javac.SourceFile;
import dev.cortado.tooling.javac.SourceHeader;
import dev.cortado.tooling.javac.SourceSet;
import dev.cortado.tooling.rpc.Workers;
import dev.cortado.tooling.workspace.ProjectModel;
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
import java.util.Comparator;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import java.util.Set;
import java.util.concurrent.CompletableFuture;
import java.util.concurrent.ConcurrentHashMap;
import java.util.concurrent.Executor;
import java.util.stream.Stream;
import java.util.zip.ZipEntry;
import java.util.zip.ZipFile;
import javax.lang.model.element.TypeElement;

/**
 * The names of the top-level classes that a file could import. It reads directory entries only, so
 * javac decides on use whether a class is public and exists at the language level.
 */
public final class ClassIndex {
  private static final String CLASS_SUFFIX = ".class";

  private final CompilerService compiler;
  private final Executor executor = Workers.createSerialExecutor("class-index");
  private final Map<Path, CompletableFuture<List<IndexedClass>>> classesByJar =
      new ConcurrentHashMap<>();
  private CompletableFuture<List<IndexedClass>> jdkClasses;

  public ClassIndex(Workspace workspace, CompilerService compiler) {
    this.compiler = compiler;
    workspace.onFilesChange(paths -> paths.forEach(classesByJar::remove));
    workspace.onModelChange(
        model -> {
          classesByJar.clear();
          // An earlier request starts the scans itself.
          compiler.runAfterStartUp(() -> startScans(model));
        });
  }

  public List<IndexedClass> listClasses(Path path) {
    List<IndexedClass> classes = new ArrayList<>();
    for (SourceFile file : compiler.listVisibleSources(path)) {
      for (SourceHeader.TopLevelType type : file.header().types()) {
        ClassName name = new ClassName(file.header().packageName(), type.simpleName());
        classes.add(new IndexedClass(name, Source.PROJECT));
      }
    }
    for (Path jar : compiler.getSourceSet(path).getClassPath()) {
      classes.addAll(startJarScan(jar).join());
    }
    classes.addAll(listJdkClasses(compiler.getSourceSet(path)));
    return classes;
  }

  /**
   * Returns the classes named {@code simpleName} that {@code file} can import, highest ranked
   * first.
   */
  public List<TypeElement> listImportableClasses(AnalyzedFile file, String simpleName) {
    Comparator<IndexedClass> order =
        Comparator.<IndexedClass, Boolean>comparing(entry -> entry.source() != Source.PROJECT)
            .thenComparingDouble(entry -> -CommonNames.getWeight(entry.name().getQualifiedName()))
            .thenComparing(IndexedClass::source);
    return listClasses(file.path()).stream()
        .filter(entry -> entry.name().simpleName().equals(simpleName))
        .sorted(order)
        .flatMap(entry -> entry.name().findAccessibleClass(file).stream())
        .distinct()
        .toList();
  }

  private List<IndexedClass> listJdkClasses(SourceSet sourceSet) {
    List<IndexedClass> classes = startJdkScan().join();
    Optional<SourceFile> descriptor = compiler.getSources().findModuleDescriptor(sourceSet);
    if (descriptor.isEmpty()) {
      return classes;
    }
    Set<String> packages = JdkModules.listReadablePackages(descriptor.get().readText());
    return classes.stream().filter(entry -> packages.contains(entry.name().packageName())).toList();
  }

  private void startScans(ProjectModel model) {
    startJdkScan();
    model.modules().stream()
        .flatMap(module -> module.compileClassPath().stream())
        .forEach(jar -> startJarScan(Path.of(jar)));
  }

  private synchronized CompletableFuture<List<IndexedClass>> startJdkScan() {
    if (jdkClasses == null) {
      jdkClasses = CompletableFuture.supplyAsync(ClassIndex::scanJdk, executor);
    }
    return jdkClasses;
  }

  private CompletableFuture<List<IndexedClass>> startJarScan(Path jar) {
    return classesByJar.computeIfAbsent(
        jar, key -> CompletableFuture.supplyAsync(() -> scanJar(jar), executor));
  }

  private static List<IndexedClass> scanJdk() {
    List<IndexedClass> classes = new ArrayList<>();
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

  private static List<IndexedClass> scanPackage(Path moduleDirectory, String packageName) {
    boolean isCore = moduleDirectory.endsWith("java.base") && packageName.startsWith("java.");
    String directoryName = packageName.replace('.', '/');
    try (Stream<Path> files = Files.list(moduleDirectory.resolve(directoryName))) {
      return parseEntryNames(
          files.map(file -> directoryName + "/" + file.getFileName()),
          isCore ? Source.CORE_JDK : Source.OTHER_JDK);
    } catch (IOException exception) {
      throw new UncheckedIOException(exception);
    }
  }

  private static List<IndexedClass> scanJar(Path jar) {
    try (ZipFile zip = new ZipFile(jar.toFile())) {
      return parseEntryNames(zip.stream().map(ZipEntry::getName), Source.LIBRARY);
    } catch (IOException exception) {
      // The compiler reports an unreadable library, and the other classes stay available.
      return List.of();
    }
  }

  /** A hyphen excludes {@code module-info}, {@code package-info} and {@code META-INF}. */
  private static List<IndexedClass> parseEntryNames(Stream<String> entryNames, Source source) {
    return entryNames
        .filter(name -> name.endsWith(CLASS_SUFFIX) && !name.contains("$") && !name.contains("-"))
        .map(name -> name.substring(0, name.length() - CLASS_SUFFIX.length()).replace('/', '.'))
        .map(name -> new IndexedClass(ClassName.parseName(name), source))
        .toList();
  }
}
