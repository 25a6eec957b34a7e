package dev.cortado.tooling.javac;

import com.sun.tools.javac.api.JavacTool;
import com.sun.tools.javac.main.DelegatingJavaFileManager;
import com.sun.tools.javac.util.Context;
import java.io.IOException;
import java.net.URL;
import java.net.URLClassLoader;
import java.nio.charset.StandardCharsets;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.HashMap;
import java.util.List;
import java.util.Locale;
import java.util.Map;
import java.util.ServiceLoader;
import java.util.Set;
import javax.annotation.processing.Processor;
import javax.tools.ForwardingJavaFileManager;
import javax.tools.JavaFileManager;
import javax.tools.JavaFileObject;
import javax.tools.StandardJavaFileManager;
import javax.tools.StandardLocation;

/** The JDK's API and the jars of one source set, which stay open between compilations. */
final class Libraries extends ForwardingJavaFileManager<JavaFileManager> {
  private final Map<Location, Map<String, List<JavaFileObject>>> listings = new HashMap<>();
  private final JavaFileManager jars;
  private final List<DamagedJar> damagedJars;
  private final URLClassLoader processorLoader;

  private Libraries(
      JavaFileManager combined,
      JavaFileManager jars,
      List<DamagedJar> damagedJars,
      URLClassLoader processorLoader) {
    super(combined);
    this.jars = jars;
    this.damagedJars = damagedJars;
    this.processorLoader = processorLoader;
  }

  /** {@code platform} provides the JDK's API at the language level of {@code request}. */
  static Libraries openLibraries(CompileRequest request, JavaFileManager platform)
      throws IOException {
    SourceSet sourceSet = request.sourceSet();
    StandardJavaFileManager jars =
        JavacTool.create().getStandardFileManager(null, Locale.ROOT, StandardCharsets.UTF_8);
    String release = String.valueOf(sourceSet.languageLevel());
    jars.handleOption("--multi-release", List.of(release).iterator());
    List<Path> classPath = new ArrayList<>(sourceSet.getClassPath());
    // javac cannot analyze any file while one of these is on its class path.
    List<DamagedJar> damagedJars = DamagedJar.findDamagedJars(classPath);
    damagedJars.forEach(jar -> classPath.remove(jar.path()));
    if (request.enforcesModules()) {
      List<SourceFile> descriptors = request.sources().listVisibleModuleDescriptors(sourceSet);
      List<Path> modulePath = ModulePath.selectLibraries(descriptors, classPath);
      jars.setLocationFromPaths(StandardLocation.MODULE_PATH, modulePath);
      classPath.removeAll(modulePath);
    }
    jars.setLocationFromPaths(StandardLocation.CLASS_PATH, classPath);
    Context context = new Context();
    DelegatingJavaFileManager.installReleaseFileManager(context, platform, jars);
    return new Libraries(
        context.get(JavaFileManager.class), jars, damagedJars, createProcessorLoader(sourceSet));
  }

  List<DamagedJar> getDamagedJars() {
    return damagedJars;
  }

  boolean hasProcessors() {
    return processorLoader.findResource("META-INF/services/" + Processor.class.getName()) != null;
  }

  /** Returns new instances, because a processor serves one compilation. */
  Iterable<Processor> createProcessors() {
    return ServiceLoader.load(Processor.class, processorLoader);
  }

  @Override
  public Iterable<JavaFileObject> list(
      Location location, String packageName, Set<JavaFileObject.Kind> kinds, boolean recurse)
      throws IOException {
    Map<String, List<JavaFileObject>> filesByPackage =
        listings.computeIfAbsent(location, key -> new HashMap<>());
    if (!filesByPackage.containsKey(packageName)) {
      List<JavaFileObject> files = new ArrayList<>();
      super.list(location, packageName, Set.of(JavaFileObject.Kind.CLASS), false)
          .forEach(files::add);
      filesByPackage.put(packageName, files);
    }
    return filesByPackage.get(packageName);
  }

  /** Leaves the platform open, because other source sets share it. */
  @Override
  public void close() throws IOException {
    jars.close();
    processorLoader.close();
  }

  private static URLClassLoader createProcessorLoader(SourceSet sourceSet) throws IOException {
    List<URL> urls = new ArrayList<>();
    for (Path path : sourceSet.getProcessorPath()) {
      urls.add(path.toUri().toURL());
    }
    return new URLClassLoader(urls.toArray(URL[]::new), ClassLoader.getPlatformClassLoader());
  }
}
