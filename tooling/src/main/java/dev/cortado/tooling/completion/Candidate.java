package dev.cortado.tooling.completion;

import java.util.function.Supplier;
import javax.lang.model.element.Element;
import javax.lang.model.type.TypeMirror;

/**
 * A name that could be inserted at the caret.
 *
 * @param element null for keywords, templates and packages
 * @param valueType the type of the inserted expression, or null
 * @param presenter called only for the best candidates, since it may read source files
 */
record Candidate(
    String name,
    Origin origin,
    Element element,
    TypeMirror valueType,
    Supplier<Presentation> presenter) {
  record Presentation(ItemKind kind, String detail, String description, String snippet) {}

  static Candidate createText(String name, Origin origin, Presentation presentation) {
    return new Candidate(name, origin, null, null, () -> presentation);
  }

  Candidate withValueType(TypeMirror type) {
    return new Candidate(name, origin, element, type, presenter);
  }

  /** Returns a snippet that inserts {@code text} literally. */
  static String escapeSnippet(String text) {
    return text.replace("\\", "\\\\").replace("$", "\\$");
  }
}
