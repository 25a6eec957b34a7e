package dev.cortado.tooling.completion;

import dev.cortado.tooling.symbols.Symbols;
import javax.lang.model.element.Element;
import javax.lang.model.element.Modifier;

/** LSP's {@code CompletionItemKind}. */
enum ItemKind {
  METHOD(2),
  CONSTRUCTOR(4),
  FIELD(5),
  VARIABLE(6),
  CLASS(7),
  INTERFACE(8),
  PACKAGE(9),
  ENUM(13),
  KEYWORD(14),
  SNIPPET(15),
  ENUM_MEMBER(20),
  CONSTANT(21),
  TYPE_PARAMETER(25);

  final int code;

  ItemKind(int code) {
    this.code = code;
  }

  static ItemKind getKind(Element element) {
    boolean isConstant =
        Symbols.isStatic(element) && element.getModifiers().contains(Modifier.FINAL);
    return switch (element.getKind()) {
      case METHOD -> METHOD;
      case CONSTRUCTOR -> CONSTRUCTOR;
      case FIELD -> isConstant ? CONSTANT : FIELD;
      case CLASS, RECORD -> CLASS;
      case INTERFACE, ANNOTATION_TYPE -> INTERFACE;
      case ENUM -> ENUM;
      case ENUM_CONSTANT -> ENUM_MEMBER;
      case TYPE_PARAMETER -> TYPE_PARAMETER;
      default -> VARIABLE;
    };
  }
}
