package dev.cortado.tooling.completion;

import dev.cortado.tooling.symbols.Member;
import dev.cortado.tooling.symbols.Symbols;
import javax.lang.model.element.Element;

/** Where a candidate comes from. {@code score} is its likelihood before any other evidence. */
enum Origin {
  LOCAL(60),
  EXPECTED_CONSTANT(55),
  OWN_MEMBER(45),
  INHERITED_MEMBER(40),
  OVERRIDE(35),
  TEMPLATE(35),
  /** Declared in the file, or imported by name. */
  NAMED_CLASS(30),
  KEYWORD(25),
  PACKAGE_CLASS(25),
  PROJECT_CLASS(20),
  OBJECT_MEMBER(15),
  /** In {@code java.lang}, or in a package that is imported with {@code *}. */
  ON_DEMAND_CLASS(10),
  LIBRARY_CLASS(5),
  /** As in {@code Main.class}. */
  QUALIFIED_KEYWORD(5),
  CORE_JDK_CLASS(0),
  PACKAGE(-5),
  OTHER_JDK_CLASS(-10),
  /** Legal but rarely meant, such as a static method after an instance. */
  DISCOURAGED(-50);

  final int score;

  Origin(int score) {
    this.score = score;
  }

  /** Returns false if an occurrence of the name in the file likely means something else. */
  boolean canOccurInFile() {
    return switch (this) {
      case PROJECT_CLASS, LIBRARY_CLASS, CORE_JDK_CLASS, OTHER_JDK_CLASS, PACKAGE, DISCOURAGED ->
          false;
      default -> true;
    };
  }

  /** Returns the origin of a variable or method that is reached through {@code ownClass}. */
  static Origin getMemberOrigin(Member member, Element ownClass) {
    if (Symbols.isLocalVariable(member.element())) {
      return LOCAL;
    }
    Element owner = member.element().getEnclosingElement();
    if (Symbols.isObjectClass(owner)) {
      return OBJECT_MEMBER;
    }
    return owner == ownClass ? OWN_MEMBER : INHERITED_MEMBER;
  }
}
