package dev.cortado.tooling.javac;

import com.sun.source.tree.DirectiveTree;
import com.sun.source.tree.ModuleTree;
import com.sun.source.tree.RequiresTree;
import java.lang.module.FindException;
import java.lang.module.ModuleFinder;
import java.lang.module.ModuleReference;
import java.nio.file.Path;
import java.util.ArrayDeque;
import java.util.ArrayList;
import java.util.Deque;
import java.util.HashMap;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import java.util.Set;

/** Chooses the libraries for the module path as Maven does: only those that are required. */
final class ModulePath {
  private ModulePath() {}

  static String readModuleName(SourceFile descriptor) {
    return parseModule(descriptor).map(module -> module.getName().toString()).orElse("");
  }

  /** Returns the entries of {@code classPath} that {@code descriptors} require, transitively. */
  static List<Path> selectLibraries(List<SourceFile> descriptors, List<Path> classPath) {
    Map<String, ModuleReference> unselectedModules = new HashMap<>();
    for (Path library : classPath) {
      findModules(library)
          .forEach(module -> unselectedModules.putIfAbsent(module.descriptor().name(), module));
    }
    Deque<String> requiredNames = new ArrayDeque<>();
    for (SourceFile descriptor : descriptors) {
      parseModule(descriptor).ifPresent(module -> addRequiredNames(requiredNames, module));
    }
    List<Path> modulePath = new ArrayList<>();
    while (!requiredNames.isEmpty()) {
      ModuleReference module = unselectedModules.remove(requiredNames.remove());
      if (module != null) {
        modulePath.add(Path.of(module.location().orElseThrow()));
        module.descriptor().requires().forEach(requires -> requiredNames.add(requires.name()));
      }
    }
    return modulePath;
  }

  private static void addRequiredNames(Deque<String> requiredNames, ModuleTree module) {
    for (DirectiveTree directive : module.getDirectives()) {
      if (directive instanceof RequiresTree requires) {
        requiredNames.add(requires.getModuleName().toString());
      }
    }
  }

  private static Optional<ModuleTree> parseModule(SourceFile descriptor) {
    return Optional.ofNullable(CompilerService.parseText(descriptor.readText()).unit().getModule());
  }

  private static Set<ModuleReference> findModules(Path library) {
    try {
      return ModuleFinder.of(library).findAll();
    } catch (FindException hasNoValidModuleName) {
      return Set.of();
    }
  }
}
