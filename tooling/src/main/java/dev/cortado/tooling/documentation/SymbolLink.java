package dev.cortado.tooling.documentation;

import com.sun.source.doctree.ReferenceTree;
import java.net.URLDecoder;
import java.net.URLEncoder;
import java.nio.charset.StandardCharsets;
import java.util.List;
import java.util.Optional;
import java.util.regex.Pattern;
import java.util.stream.Collectors;
import java.util.stream.Stream;
import javax.lang.model.element.Element;
import javax.lang.model.element.TypeElement;

/**
 * A Javadoc reference, such as {@code List#add(Object)}. It is resolved only when the user follows
 * it, so rendering a comment loads no class.
 *
 * @param contextClass the qualified name of the class whose source has the reference
 */
record SymbolLink(String contextClass, String reference) {
  private static final String SCHEME = "symbol";
  private static final Pattern PACKAGE_QUALIFIER = Pattern.compile("\\b[a-z]\\w*\\.");

  static SymbolLink createLink(Element documentedElement, ReferenceTree reference) {
    return documentedElement instanceof TypeElement type
        ? new SymbolLink(type.getQualifiedName().toString(), reference.getSignature())
        : createLink(documentedElement.getEnclosingElement(), reference);
  }

  static Optional<SymbolLink> parseUri(String uri) {
    List<String> parts =
        Stream.of(uri.split(":"))
            .map(part -> URLDecoder.decode(part, StandardCharsets.UTF_8))
            .toList();
    boolean isValid = parts.size() == 3 && parts.get(0).equals(SCHEME);
    return isValid ? Optional.of(new SymbolLink(parts.get(1), parts.get(2))) : Optional.empty();
  }

  /** Returns the reference as javadoc shows it, such as {@code List.add(Object)}. */
  static String getLabel(ReferenceTree reference) {
    String label = PACKAGE_QUALIFIER.matcher(reference.getSignature()).replaceAll("");
    return label.startsWith("#") ? label.substring(1) : label.replace('#', '.');
  }

  String toUri() {
    return Stream.of(SCHEME, contextClass, reference)
        .map(part -> URLEncoder.encode(part, StandardCharsets.UTF_8))
        .collect(Collectors.joining(":"));
  }
}
