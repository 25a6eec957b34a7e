package dev.cortado.tooling.javac;

import com.sun.tools.javac.code.Flags;
import com.sun.tools.javac.code.Symbol;
import com.sun.tools.javac.code.Symbol.ClassSymbol;
import com.sun.tools.javac.code.Symbol.MethodSymbol;
import com.sun.tools.javac.code.Symbol.TypeVariableSymbol;
import com.sun.tools.javac.code.Symbol.VarSymbol;
import com.sun.tools.javac.code.Type;
import com.sun.tools.javac.tree.JCTree.JCClassDecl;
import com.sun.tools.javac.tree.JCTree.JCCompilationUnit;
import java.util.HashMap;
import java.util.Map;
import java.util.Set;

/**
 * Hashes what other files can observe of a file: its classes, their members, and the values of its
 * constants. Private members count, because they hide inherited ones and change error messages.
 */
final class ApiHasher {
  private static final long API_FLAGS =
      Flags.StandardFlags | Flags.DEFAULT | Flags.SEALED | Flags.VARARGS | Flags.DEPRECATED;

  /** The last two are called by enhanced for loops and by try-with-resources. */
  private static final Set<String> IMPLICIT_MEMBERS =
      Set.of(SourceApi.HEADERS, "<init>", "iterator", "close");

  private final StringBuilder description = new StringBuilder();
  private final Map<String, Long> hashesByMember = new HashMap<>();

  private ApiHasher() {}

  /** {@code unit} must be entered. The result is the same before and after attribution. */
  static SourceApi hashApi(JCCompilationUnit unit) {
    ApiHasher hasher = new ApiHasher();
    for (JCClassDecl tree : ClassSymbols.listClasses(unit)) {
      if (tree.sym != null && !tree.sym.type.isErroneous()) {
        hasher.addClass(tree.sym);
      }
    }
    return new SourceApi(hasher.hashesByMember);
  }

  private void addClass(ClassSymbol symbol) {
    // Attribution marks an enum that has abstract methods as abstract.
    addDeclaration(symbol, symbol.isEnum() ? API_FLAGS & ~Flags.ABSTRACT : API_FLAGS);
    addType(symbol.getSuperclass());
    symbol.getInterfaces().forEach(this::addType);
    symbol.getPermittedSubclasses().forEach(this::addType);
    endDeclaration(symbol, SourceApi.HEADERS);
    for (Symbol member : symbol.members().getSymbols()) {
      if (member instanceof VarSymbol field) {
        addDeclaration(field, API_FLAGS);
        addValue(field.getConstValue());
        endDeclaration(symbol, field.name.toString());
      } else if (member instanceof MethodSymbol method) {
        addDeclaration(method, API_FLAGS);
        method.getThrownTypes().forEach(this::addType);
        method.getParameters().forEach(parameter -> addValue(parameter.name));
        addValue(method.getDefaultValue());
        endDeclaration(symbol, method.name.toString());
      }
    }
  }

  private void addDeclaration(Symbol symbol, long flagMask) {
    addValue(symbol.owner.flatName());
    addValue(symbol.name);
    addValue(symbol.flags() & flagMask);
    addValue(symbol.getAnnotationMirrors());
    addType(symbol.type);
    if (!(symbol instanceof VarSymbol)) {
      for (TypeVariableSymbol parameter : symbol.getTypeParameters()) {
        parameter.getBounds().forEach(this::addType);
      }
    }
  }

  private void endDeclaration(ClassSymbol owner, String member) {
    long hash = Hashes.hashText(description.toString());
    description.setLength(0);
    hashesByMember.merge(member, hash, Hashes::combineHashes);
    hashesByMember.merge(SourceApi.EVERYTHING, hash, Hashes::combineHashes);
    if (!ClassSymbols.isPlainClass(owner) || IMPLICIT_MEMBERS.contains(member)) {
      hashesByMember.merge(SourceApi.IMPLICIT, hash, Hashes::combineHashes);
    }
  }

  private void addType(Type type) {
    addValue(type);
    addValue(type.isErroneous());
  }

  private void addValue(Object value) {
    description.append(value == null ? "\0" : value).append('\n');
  }
}
