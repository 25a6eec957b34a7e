package dev.cortado.tooling.javac;

import com.sun.tools.javac.api.BasicJavacTask;
import com.sun.tools.javac.code.Symbol;
import com.sun.tools.javac.code.Symbol.ClassSymbol;
import com.sun.tools.javac.code.Symbol.ModuleSymbol;
import com.sun.tools.javac.code.Symbol.PackageSymbol;
import com.sun.tools.javac.code.Symtab;
import com.sun.tools.javac.tree.JCTree.JCCompilationUnit;
import com.sun.tools.javac.util.Context;
import com.sun.tools.javac.util.Names;
import dev.cortado.tooling.lsp.FileUris;
import java.net.URI;
import java.nio.file.Path;
import java.util.Optional;
import javax.lang.model.element.TypeElement;
import javax.tools.JavaFileObject;

/**
 * Finds the classes that one compilation unit can see. {@code Elements.getTypeElement} searches
 * every module instead, and does so slowly when the class does not exist.
 */
public final class SymbolLookup {
  private final Symtab symbols;
  private final Names names;
  private final ModuleSymbol module;

  public SymbolLookup(AnalyzedFile file) {
    Context context = ((BasicJavacTask) file.task()).getContext();
    symbols = Symtab.instance(context);
    names = Names.instance(context);
    module = ((JCCompilationUnit) file.unit()).modle;
  }

  public Optional<TypeElement> findTopLevelClass(String packageName, String simpleName) {
    PackageSymbol packageSymbol = symbols.lookupPackage(module, names.fromString(packageName));
    packageSymbol.apiComplete();
    Symbol member = packageSymbol.members().findFirst(names.fromString(simpleName));
    if (!(member instanceof ClassSymbol classSymbol)) {
      return Optional.empty();
    }
    classSymbol.apiComplete();
    return classSymbol.type.isErroneous() ? Optional.empty() : Optional.of(classSymbol);
  }

  /** Returns the jar from which javac read {@code type}. */
  public static Optional<Path> findJar(TypeElement type) {
    return Optional.ofNullable(((ClassSymbol) type).classfile)
        .map(JavaFileObject::toUri)
        .filter(uri -> "jar".equals(uri.getScheme()))
        .map(URI::getRawSchemeSpecificPart)
        .map(entryUri -> FileUris.toPath(entryUri.substring(0, entryUri.lastIndexOf("!/"))));
  }
}
