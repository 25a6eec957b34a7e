package dev.cortado.tooling.javac;

import com.sun.tools.javac.code.Symbol;
import com.sun.tools.javac.code.Symbol.ClassSymbol;
import com.sun.tools.javac.code.Symbol.CompletionFailure;
import com.sun.tools.javac.code.Symbol.MethodSymbol;
import com.sun.tools.javac.code.Symbol.TypeSymbol;
import com.sun.tools.javac.code.Type;
import com.sun.tools.javac.code.Types;
import com.sun.tools.javac.tree.JCTree;
import com.sun.tools.javac.tree.JCTree.JCClassDecl;
import com.sun.tools.javac.tree.JCTree.JCCompilationUnit;
import com.sun.tools.javac.tree.JCTree.JCEnhancedForLoop;
import com.sun.tools.javac.tree.JCTree.JCFieldAccess;
import com.sun.tools.javac.tree.JCTree.JCFunctionalExpression;
import com.sun.tools.javac.tree.JCTree.JCIdent;
import com.sun.tools.javac.tree.JCTree.JCMemberReference;
import com.sun.tools.javac.tree.JCTree.JCNewClass;
import com.sun.tools.javac.tree.JCTree.JCTry;
import com.sun.tools.javac.tree.TreeInfo;
import com.sun.tools.javac.tree.TreeScanner;
import com.sun.tools.javac.util.Name;
import java.util.ArrayList;
import java.util.Collections;
import java.util.HashSet;
import java.util.IdentityHashMap;
import java.util.List;
import java.util.Set;
import java.util.function.Predicate;

/**
 * Collects what decides how a file compiles: each project type that it uses, named or not, the
 * members that it looks up in them, and each simple name that a new type or package could capture.
 */
final class DependencyScanner extends TreeScanner {
  private final Types types;
  private final Set<Dependency> dependencies = new HashSet<>();
  private final Set<Object> visited = Collections.newSetFromMap(new IdentityHashMap<>());

  private DependencyScanner(Types types) {
    this.types = types;
  }

  static List<Dependency> collectDependencies(Types types, JCCompilationUnit unit) {
    DependencyScanner scanner = new DependencyScanner(types);
    scanner.scan(unit);
    return List.copyOf(scanner.dependencies);
  }

  @Override
  public void scan(JCTree tree) {
    if (tree == null) {
      return;
    }
    try {
      addTree(tree);
    } catch (CompletionFailure missingClass) {
      addSimpleName(missingClass.sym.name);
    }
    tree.accept(this);
  }

  private void addTree(JCTree tree) {
    if (tree instanceof JCIdent identifier) {
      addReference(identifier.name, identifier.sym);
    } else if (tree instanceof JCFieldAccess access) {
      addReference(access.name, access.sym);
      addLookup(access.selected.type, access.name.toString());
    } else if (tree instanceof JCMemberReference reference) {
      addSymbol(reference.sym);
      addLookup(reference.expr.type, reference.name.toString());
    } else if (tree instanceof JCNewClass creation
        && TreeInfo.symbol(creation.clazz) instanceof ClassSymbol created) {
      addSymbol(creation.constructor);
      addLookup(created.type, "<init>");
    } else if (tree instanceof JCClassDecl declaration && declaration.sym != null) {
      addSimpleName(declaration.name);
      addLookup(declaration.sym.type, SourceApi.EVERYTHING);
      addMethodSignatures(declaration.sym.type, method -> true);
    } else if (tree instanceof JCEnhancedForLoop loop) {
      addLookup(loop.expr.type, "iterator");
    } else if (tree instanceof JCTry statement) {
      for (JCTree resource : statement.resources) {
        addLookup(resource.type, "close");
        addMethodSignatures(resource.type, method -> method.name.contentEquals("close"));
      }
    }
    if (tree instanceof JCFunctionalExpression) {
      addMethodSignatures(tree.type, Symbol::isAbstract);
    }
    addType(tree.type);
  }

  private void addReference(Name name, Symbol symbol) {
    if (symbol == null || symbol instanceof TypeSymbol) {
      addSimpleName(name);
    }
    addSymbol(symbol);
  }

  private void addSymbol(Symbol symbol) {
    if (symbol instanceof ClassSymbol classSymbol) {
      addClass(classSymbol);
    } else if (symbol instanceof MethodSymbol && visited.add(symbol)) {
      // A change to a parameter type of another overload can make that one the most specific.
      addMethodSignatures(symbol.owner.type, overload -> overload.name == symbol.name);
    }
  }

  private void addLookup(Type site, String member) {
    listProjectSupertypes(site).forEach(owner -> addMember(owner, member));
  }

  /** Adds the types in the signatures of the project's methods that {@code site} has. */
  private void addMethodSignatures(Type site, Predicate<Symbol> isIncluded) {
    for (ClassSymbol owner : listProjectSupertypes(site)) {
      addClass(owner);
      for (Symbol member : owner.members().getSymbols(isIncluded)) {
        if (member instanceof MethodSymbol) {
          member.type.getParameterTypes().forEach(this::addType);
          member.type.getThrownTypes().forEach(this::addType);
          addType(member.type.getReturnType());
        }
      }
    }
  }

  private List<ClassSymbol> listProjectSupertypes(Type site) {
    List<ClassSymbol> supertypes = new ArrayList<>();
    if (site instanceof Type.ClassType || site instanceof Type.TypeVar) {
      for (Type supertype : types.closure(site)) {
        if (supertype.tsym instanceof ClassSymbol symbol && isProjectClass(symbol)) {
          supertypes.add(symbol);
        }
      }
    }
    return supertypes;
  }

  private void addType(Type type) {
    if (type == null || type.isPrimitive() || !visited.add(type)) {
      return;
    }
    if (type instanceof Type.ArrayType array) {
      addType(array.elemtype);
    } else if (type instanceof Type.WildcardType wildcard) {
      addType(wildcard.type);
    } else if (type instanceof Type.TypeVar variable) {
      addType(variable.getUpperBound());
      addType(variable.lower);
    } else if (type instanceof Type.ClassType && type.tsym instanceof ClassSymbol symbol) {
      addClass(symbol);
      type.allparams().forEach(this::addType);
    }
  }

  private void addClass(ClassSymbol symbol) {
    boolean isProjectClass = isProjectClass(symbol);
    if (!(isProjectClass || symbol.type.isIntersection()) || !visited.add(symbol)) {
      return;
    }
    if (isProjectClass) {
      boolean isPlainClass = ClassSymbols.isPlainClass(symbol);
      addMember(symbol, isPlainClass ? SourceApi.HEADERS : SourceApi.EVERYTHING);
    } else {
      addLookup(symbol.type, SourceApi.EVERYTHING);
    }
    addType(types.supertype(symbol.type));
    types.interfaces(symbol.type).forEach(this::addType);
    symbol.getPermittedSubclasses().forEach(this::addType);
  }

  private void addMember(ClassSymbol owner, String member) {
    dependencies.add(new Dependency(owner.outermostClass().fullname.toString(), member));
  }

  private void addSimpleName(Name name) {
    if (visited.add(name)) {
      dependencies.add(new Dependency(name.toString(), SourceApi.HEADERS));
    }
  }

  private static boolean isProjectClass(ClassSymbol symbol) {
    // javac models a bound such as "A & B" as a class of the file that declares the bound.
    return !symbol.type.isCompound()
        && (symbol.classfile instanceof ClassFileObject
            || symbol.classfile instanceof SourceFileObject
            || symbol.sourcefile instanceof SourceFileObject);
  }
}
