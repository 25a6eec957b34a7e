package dev.cortado.tooling.symbols;

import com.sun.source.tree.ExpressionTree;
import com.sun.source.tree.ImportTree;
import com.sun.source.tree.MemberSelectTree;
import com.sun.source.tree.Scope;
import com.sun.source.tree.Tree;
import com.sun.source.util.DocTrees;
import com.sun.source.util.TreePath;
import dev.cortado.tooling.imports.ImportedNames;
import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.syntax.TreePaths;
import java.util.ArrayList;
import java.util.LinkedHashMap;
import java.util.List;
import java.util.Map;
import java.util.function.Predicate;
import java.util.stream.Stream;
import javax.lang.model.SourceVersion;
import javax.lang.model.element.Element;
import javax.lang.model.element.ElementKind;
import javax.lang.model.element.ExecutableElement;
import javax.lang.model.element.Modifier;
import javax.lang.model.element.TypeElement;
import javax.lang.model.element.TypeParameterElement;
import javax.lang.model.type.DeclaredType;
import javax.lang.model.type.TypeMirror;
import javax.lang.model.type.TypeVariable;
import javax.lang.model.util.ElementFilter;
import javax.lang.model.util.Types;

/** Lists the members of types that are accessible from one tree. */
public final class MemberFinder {
  private final AnalyzedFile file;
  private final Types types;
  private final DocTrees trees;
  private final TreePath path;
  private final Scope scope;

  public MemberFinder(AnalyzedFile file, TreePath path) {
    this.file = file;
    this.path = path;
    types = file.types();
    trees = file.trees();
    scope = trees.getScope(path);
  }

  public boolean isAccessible(TypeElement type) {
    return trees.isAccessible(scope, type);
  }

  /** Returns the fields, methods and member types of {@code type}, without overridden ones. */
  public List<Member> listMembers(TypeMirror type, Predicate<String> nameFilter) {
    return switch (type.getKind()) {
      case DECLARED, INTERSECTION, UNION ->
          listClassMembers((DeclaredType) type, nameFilter, false);
      case TYPEVAR -> listMembers(((TypeVariable) type).getUpperBound(), nameFilter);
      case ARRAY -> listMembers(Symbols.getLangType(file, "Object"), nameFilter);
      default -> List.of();
    };
  }

  /** Returns the members that may follow {@code receiver}, a value or a type, and a dot. */
  public List<Member> listSelectableMembers(ExpressionTree receiver, Predicate<String> nameFilter) {
    TypeMirror type = trees.getTypeMirror(new TreePath(path, receiver));
    if (!Symbols.isResolved(type)) {
      return List.of();
    }
    if (TreePaths.getName(receiver).equals("super") && type instanceof DeclaredType superclass) {
      return listClassMembers(superclass, nameFilter, true);
    }
    List<Member> members = listMembers(type, nameFilter);
    return isTypeName(receiver)
        ? members.stream().filter(MemberFinder::isUsableWithoutInstance).toList()
        : members;
  }

  public boolean isTypeName(Tree tree) {
    return switch (tree.getKind()) {
      case PRIMITIVE_TYPE, ARRAY_TYPE, PARAMETERIZED_TYPE -> true;
      case IDENTIFIER, MEMBER_SELECT -> {
        Element element = trees.getElement(new TreePath(path, tree));
        yield element instanceof TypeElement || element instanceof TypeParameterElement;
      }
      default -> false;
    };
  }

  public List<Member> listConstructors(DeclaredType type) {
    return ElementFilter.constructorsIn(type.asElement().getEnclosedElements()).stream()
        .filter(constructor -> trees.isAccessible(scope, constructor, type))
        .map(constructor -> new Member(constructor, types.asMemberOf(type, constructor)))
        .toList();
  }

  /** Returns the local variables, local classes and methods' type parameters, nearest first. */
  public List<Member> listLocals(Predicate<String> nameFilter) {
    List<Member> locals = new ArrayList<>();
    for (Scope level = scope;
        level.getEnclosingClass() != null;
        level = level.getEnclosingScope()) {
      for (Element element : level.getLocalElements()) {
        if (isLocal(element) && nameFilter.test(element.getSimpleName().toString())) {
          locals.add(Member.createUnsubstituted(element));
        }
      }
    }
    return locals;
  }

  /** Returns what the enclosing classes declare and inherit, as far as a static context allows. */
  public List<Member> listEnclosingMembers(Predicate<String> nameFilter) {
    List<Member> members = new ArrayList<>();
    for (EnclosingClass enclosing : EnclosingClass.listEnclosingClasses(trees, path)) {
      Stream<Member> typeParameters =
          enclosing.element().getTypeParameters().stream()
              .map(Member::createUnsubstituted)
              .filter(parameter -> nameFilter.test(parameter.getName()));
      Stream.concat(typeParameters, listMembers(enclosing.element().asType(), nameFilter).stream())
          .filter(member -> enclosing.hasInstance() || isUsableWithoutInstance(member))
          .forEach(members::add);
    }
    return members;
  }

  /** Returns the static members and member types that the file imports. */
  public List<Member> listImportedMembers(Predicate<String> nameFilter) {
    List<Member> members = new ArrayList<>();
    for (ImportTree importTree : file.unit().getImports()) {
      if (importTree.getQualifiedIdentifier() instanceof MemberSelectTree select) {
        TypeMirror owner = trees.getTypeMirror(new TreePath(path, select.getExpression()));
        Predicate<String> isImported =
            name ->
                ImportedNames.isOnDemand(importTree) || select.getIdentifier().contentEquals(name);
        if (Symbols.isResolved(owner)) {
          listMembers(owner, nameFilter.and(isImported)).stream()
              .filter(
                  member ->
                      importTree.isStatic() ? Symbols.isStatic(member.element()) : member.isType())
              .forEach(members::add);
        }
      }
    }
    return members;
  }

  public static boolean isUsableWithoutInstance(Member member) {
    return member.element() instanceof TypeElement || Symbols.isStatic(member.element());
  }

  private List<Member> listClassMembers(
      DeclaredType type, Predicate<String> nameFilter, boolean includesProtected) {
    Map<String, Member> membersBySignature = new LinkedHashMap<>();
    for (TypeElement owner : Symbols.listHierarchy(types, (TypeElement) type.asElement())) {
      boolean isSuperinterface = owner.getKind().isInterface() && owner != type.asElement();
      for (Element element : owner.getEnclosedElements()) {
        String name = element.getSimpleName().toString();
        if (nameFilter.test(name)
            && SourceVersion.isIdentifier(name)
            && !(isSuperinterface && isStaticMethod(element))
            && (trees.isAccessible(scope, element, type)
                || (includesProtected && element.getModifiers().contains(Modifier.PROTECTED)))) {
          Member member = new Member(element, types.asMemberOf(type, element));
          membersBySignature.putIfAbsent(member.getErasedSignature(types), member);
        }
      }
    }
    return List.copyOf(membersBySignature.values());
  }

  private static boolean isStaticMethod(Element element) {
    return element.getKind() == ElementKind.METHOD && Symbols.isStatic(element);
  }

  private static boolean isLocal(Element element) {
    if (element instanceof TypeParameterElement parameter) {
      return parameter.getGenericElement() instanceof ExecutableElement;
    }
    return (element instanceof TypeElement || Symbols.isLocalVariable(element))
        && SourceVersion.isIdentifier(element.getSimpleName());
  }
}
