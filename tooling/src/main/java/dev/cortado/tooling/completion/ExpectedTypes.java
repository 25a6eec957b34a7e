package dev.cortado.tooling.completion;

import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.symbols.Symbols;
import java.util.List;
import javax.lang.model.element.ExecutableElement;
import javax.lang.model.element.TypeElement;
import javax.lang.model.type.TypeKind;
import javax.lang.model.type.TypeMirror;
import javax.lang.model.type.TypeVariable;
import javax.lang.model.util.Types;

/** The types that the expression at the caret may have: one for each overload around it. */
record ExpectedTypes(AnalyzedFile file, List<TypeMirror> types) {
  /** Returns false where nothing is expected. */
  boolean isCompatible(TypeMirror type) {
    return Symbols.isValueType(type)
        && types.stream().anyMatch(expected -> isAssignable(type, expected));
  }

  boolean isExact(TypeMirror type) {
    Types operations = file.types();
    return Symbols.isValueType(type)
        && types.stream()
            .map(operations::erasure)
            .anyMatch(expected -> operations.isSameType(operations.erasure(type), expected));
  }

  List<TypeElement> listClasses() {
    return types.stream()
        .filter(type -> type.getKind() == TypeKind.DECLARED)
        .map(type -> (TypeElement) file.types().asElement(type))
        .distinct()
        .toList();
  }

  private boolean isAssignable(TypeMirror type, TypeMirror expected) {
    Types operations = file.types();
    return operations.isAssignable(type, operations.erasure(expected))
        || (isMethodTypeVariable(type)
            && operations.isAssignable(expected, operations.erasure(type)));
  }

  /** Inference can give such a variable any type within its bound. */
  private static boolean isMethodTypeVariable(TypeMirror type) {
    return type instanceof TypeVariable variable
        && variable.asElement().getEnclosingElement() instanceof ExecutableElement;
  }
}
