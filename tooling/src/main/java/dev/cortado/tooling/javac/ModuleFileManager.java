package dev.cortado.tooling.javac;

import static javax.tools.StandardLocation.CLASS_OUTPUT;
import static javax.tools.StandardLocation.MODULE_PATH;
import static javax.tools.StandardLocation.SOURCE_PATH;

import com.sun.tools.javac.api.ClientCodeWrapper.Trusted;
import java.io.IOException;
import java.util.ArrayList;
import java.util.Iterator;
import java.util.List;
import java.util.Set;
import javax.tools.JavaFileManager;
import javax.tools.JavaFileObject;
import javax.tools.JavaFileObject.Kind;

/** Compiles a source set as a named module, with the project's other modules on the module path. */
@Trusted
final class ModuleFileManager extends ProjectFileManager {
  private record ModuleLocation(SourceFile descriptor) implements Location {
    @Override
    public String getName() {
      return ModulePath.readModuleName(descriptor);
    }

    @Override
    public boolean isOutputLocation() {
      return false;
    }

    @Override
    public boolean isModuleOrientedLocation() {
      return false;
    }
  }

  private static final String DESCRIPTOR_NAME = "module-info";

  private final ProjectSources sources;
  private final SourceSet sourceSet;

  ModuleFileManager(JavaFileManager libraries, ProjectView view, CompileRequest request) {
    super(libraries, view, request);
    sources = request.sources();
    sourceSet = request.sourceSet();
  }

  @Override
  public boolean hasLocation(Location location) {
    return location instanceof ModuleLocation || super.hasLocation(location);
  }

  @Override
  public Iterable<JavaFileObject> list(
      Location location, String packageName, Set<Kind> kinds, boolean recurse) throws IOException {
    if (location == SOURCE_PATH) {
      return view.listSourceFiles(packageName, sourceSet::equals);
    }
    if (location == CLASS_OUTPUT) {
      return view.listClassFiles(packageName, sourceSet::equals);
    }
    if (location instanceof ModuleLocation module) {
      return view.listClassFiles(packageName, module.descriptor.sourceSet()::equals);
    }
    return super.list(location, packageName, kinds, recurse);
  }

  @Override
  public JavaFileObject getJavaFileForInput(Location location, String className, Kind kind)
      throws IOException {
    if (location == SOURCE_PATH && className.equals(DESCRIPTOR_NAME)) {
      return new SourceFileObject(sources.findModuleDescriptor(sourceSet).orElseThrow(), className);
    }
    if (location instanceof ModuleLocation && className.equals(DESCRIPTOR_NAME)) {
      // The descriptor is the only class that a named module has in the unnamed package.
      Iterator<JavaFileObject> files = list(location, "", Set.of(kind), false).iterator();
      return files.hasNext() ? files.next() : null;
    }
    return super.getJavaFileForInput(location, className, kind);
  }

  @Override
  public Iterable<Set<Location>> listLocationsForModules(Location location) throws IOException {
    List<Set<Location>> locations = new ArrayList<>();
    if (location == MODULE_PATH) {
      for (SourceFile descriptor : sources.listVisibleModuleDescriptors(sourceSet)) {
        if (!descriptor.sourceSet().equals(sourceSet)) {
          locations.add(Set.of(new ModuleLocation(descriptor)));
        }
      }
    }
    super.listLocationsForModules(location).forEach(locations::add);
    return locations;
  }

  @Override
  public String inferModuleName(Location location) throws IOException {
    return location instanceof ModuleLocation
        ? location.getName()
        : super.inferModuleName(location);
  }
}
