package dev.cortado.tooling.javac;

import com.sun.source.tree.MethodTree;
import com.sun.tools.javac.tree.JCTree;
import com.sun.tools.javac.tree.JCTree.JCClassDecl;
import com.sun.tools.javac.tree.JCTree.JCCompilationUnit;
import com.sun.tools.javac.tree.JCTree.JCFieldAccess;
import com.sun.tools.javac.tree.JCTree.JCIdent;
import com.sun.tools.javac.tree.JCTree.JCMemberReference;
import com.sun.tools.javac.tree.JCTree.JCMethodDecl;
import com.sun.tools.javac.tree.JCTree.JCTypeIntersection;
import com.sun.tools.javac.tree.TreeScanner;
import com.sun.tools.javac.util.Name;
import java.util.HashMap;
import java.util.Map;

/**
 * Hashes the parts of a file that decide one method's diagnostics: its text and class, the imports,
 * the members that it names, and the declarations that code uses without a name.
 */
public final class MethodHasher extends TreeScanner {
  private final SourceApi api;
  private long hash;
  private boolean declaresClass;

  private MethodHasher(SourceApi api, long hash) {
    this.api = api;
    this.hash = hash;
  }

  /** Returns a hash for each method that may be pruned. {@code file} must not be attributed yet. */
  public static Map<MethodTree, Long> hashMethods(ParsedFile file, SourceApi api) {
    String fileDescription = file.unit().getImports().toString() + api.getHash(SourceApi.IMPLICIT);
    Map<MethodTree, Long> hashes = new HashMap<>();
    for (JCClassDecl owner : ClassSymbols.listClasses((JCCompilationUnit) file.unit())) {
      long ownerHash = Hashes.hashText(fileDescription + owner.sym);
      for (JCTree member : owner.defs) {
        if (MethodBodies.isPrunable(member) && member instanceof JCMethodDecl method) {
          long textHash = Hashes.hashText(file.getText(method));
          MethodHasher hasher = new MethodHasher(api, Hashes.combineHashes(ownerHash, textHash));
          hasher.addMembers(method.name);
          hasher.scan(method);
          // Messages number local and anonymous classes, so pruning one would rename later ones.
          if (!hasher.declaresClass) {
            hashes.put(method, hasher.hash);
          }
        }
      }
    }
    return hashes;
  }

  @Override
  public void visitClassDef(JCClassDecl tree) {
    declaresClass = true;
  }

  /** javac checks {@code A & B} as a class that inherits every member of both. */
  @Override
  public void visitTypeIntersection(JCTypeIntersection tree) {
    declaresClass = true;
  }

  @Override
  public void visitIdent(JCIdent tree) {
    addMembers(tree.name);
  }

  @Override
  public void visitSelect(JCFieldAccess tree) {
    addMembers(tree.name);
    super.visitSelect(tree);
  }

  @Override
  public void visitReference(JCMemberReference tree) {
    addMembers(tree.name);
    super.visitReference(tree);
  }

  private void addMembers(Name name) {
    hash = Hashes.combineHashes(hash, api.getHash(name.toString()));
  }
}
