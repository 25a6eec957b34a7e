package dev.cortado.tooling.imports;

import com.sun.source.tree.DirectiveTree;
import com.sun.source.tree.ModuleTree;
import com.sun.source.tree.RequiresTree;
import dev.cortado.tooling.javac.CompilerService;
import java.lang.module.ModuleDescriptor;
import java.lang.module.ModuleDescriptor.Requires;
import java.lang.module.ModuleFinder;
import java.lang.module.ModuleReference;
import java.util.HashSet;
import java.util.Optional;
import java.util.Set;

/** Applies a project's {@code module-info.java}, which interactive analysis ignores, to the JDK. */
final class JdkModules {
  private JdkModules() {}

  /** Returns the JDK packages that the module declared in {@code descriptorText} reads. */
  static Set<String> listReadablePackages(String descriptorText) {
    Set<String> packages = new HashSet<>();
    addPackages("java.base", packages);
    ModuleTree module = CompilerService.parseText(descriptorText).unit().getModule();
    if (module != null) {
      for (DirectiveTree directive : module.getDirectives()) {
        if (directive instanceof RequiresTree requires) {
          addPackages(requires.getModuleName().toString(), packages);
        }
      }
    }
    return packages;
  }

  private static void addPackages(String moduleName, Set<String> packages) {
    Optional<ModuleDescriptor> module =
        ModuleFinder.ofSystem().find(moduleName).map(ModuleReference::descriptor);
    if (module.isEmpty()) {
      return;
    }
    packages.addAll(module.get().packages());
    for (Requires requires : module.get().requires()) {
      if (requires.modifiers().contains(Requires.Modifier.TRANSITIVE)) {
        addPackages(requires.name(), packages);
      }
    }
  }
}
