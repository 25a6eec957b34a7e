package dev.cortado.tooling.sources;

import dev.cortado.tooling.javac.SymbolLookup;
import dev.cortado.tooling.lsp.FileUris;
import dev.cortado.tooling.symbols.Symbols;
import java.io.IOException;
import java.lang.module.ModuleDescriptor;
import java.lang.module.ModuleFinder;
import java.lang.module.ModuleReference;
import java.nio.charset.StandardCharsets;
import java.nio.file.Path;
import java.util.Optional;
import java.util.zip.ZipEntry;
import java.util.zip.ZipFile;
import javax.lang.model.element.Element;
import javax.lang.model.element.ModuleElement;
import javax.lang.model.element.TypeElement;
import javax.lang.model.util.Elements;

/** The source of a compiled class: an entry of the JDK's src.zip or of a library's source jar. */
public record ArchivedSource(Path archive, String entryName) {
  private static final Path JDK_ARCHIVE = Path.of(System.getProperty("java.home"), "lib/src.zip");

  /**
   * Returns where the source of {@code element} belongs, whether or not the archive exists. The
   * result is empty for the project's own elements.
   */
  public static Optional<ArchivedSource> locateSource(Elements elements, Element element) {
    return Symbols.findTopLevelType(element).flatMap(type -> locateType(elements, type));
  }

  private static Optional<ArchivedSource> locateType(Elements elements, TypeElement type) {
    String entryName = type.getQualifiedName().toString().replace('.', '/') + ".java";
    ModuleElement module = elements.getModuleOf(type);
    String moduleName =
        module == null ? findModuleName(elements, type) : module.getQualifiedName().toString();
    if (ModuleFinder.ofSystem().find(moduleName).isPresent()) {
      return Optional.of(new ArchivedSource(JDK_ARCHIVE, moduleName + "/" + entryName));
    }
    return SymbolLookup.findJar(type).map(jar -> new ArchivedSource(getSourceJar(jar), entryName));
  }

  /** At language level 8, javac has no modules and reads the JDK's classes from ct.sym. */
  private static String findModuleName(Elements elements, TypeElement type) {
    if (SymbolLookup.findJar(type).filter(jar -> jar.endsWith("ct.sym")).isEmpty()) {
      return "";
    }
    String packageName = elements.getPackageOf(type).getQualifiedName().toString();
    return ModuleFinder.ofSystem().findAll().stream()
        .map(ModuleReference::descriptor)
        .filter(descriptor -> descriptor.packages().contains(packageName))
        .map(ModuleDescriptor::name)
        .findFirst()
        .orElse("");
  }

  private static Path getSourceJar(Path jar) {
    return jar.resolveSibling(jar.getFileName().toString().replaceFirst("\\.jar$", "-sources.jar"));
  }

  public boolean isInJdk() {
    return archive.equals(JDK_ARCHIVE);
  }

  public String getUri() {
    return "jar:" + FileUris.toUri(archive) + "!/" + entryName;
  }

  /** Returns empty if the archive is missing or damaged, or lacks the entry. */
  public Optional<String> readText() {
    try (ZipFile zip = new ZipFile(archive.toFile())) {
      ZipEntry entry = zip.getEntry(entryName);
      if (entry == null) {
        return Optional.empty();
      }
      return Optional.of(
          new String(zip.getInputStream(entry).readAllBytes(), StandardCharsets.UTF_8));
    } catch (IOException exception) {
      return Optional.empty();
    }
  }
}
