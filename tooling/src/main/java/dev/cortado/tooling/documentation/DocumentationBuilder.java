package dev.cortado.tooling.documentation;

import com.sun.source.doctree.DeprecatedTree;
import com.sun.source.doctree.DocTree;
import com.sun.source.doctree.ParamTree;
import com.sun.source.doctree.SeeTree;
import com.sun.source.doctree.SinceTree;
import com.sun.source.doctree.ThrowsTree;
import dev.cortado.tooling.documentation.SymbolDocumentation.Section;
import dev.cortado.tooling.documentation.SymbolDocumentation.SectionKind;
import dev.cortado.tooling.documentation.SymbolDocumentation.UnavailableReason;
import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.sources.ArchivedSource;
import dev.cortado.tooling.sources.OutlineCache;
import dev.cortado.tooling.symbols.Symbols;
import java.util.ArrayList;
import java.util.List;
import java.util.Optional;
import java.util.stream.Collectors;
import java.util.stream.IntStream;
import java.util.stream.Stream;
import javax.lang.model.element.Element;
import javax.lang.model.element.ElementKind;
import javax.lang.model.element.ExecutableElement;
import javax.lang.model.element.TypeElement;

/** Assembles an element's documentation from its own and its inherited Javadoc. */
record DocumentationBuilder(AnalyzedFile file, OutlineCache outlines) {
  SymbolDocumentation describeElement(Element element) {
    JavadocChain chain = findComments(element);
    String description =
        chain.comments().isEmpty()
            ? describeAsParameter(element)
            : chain.renderPart(Javadoc::getDescription)
                + "\n\n"
                + chain.renderPart(Javadoc::getApiNote);
    return new SymbolDocumentation(
        Signatures.formatContainer(element),
        Signatures.formatSignature(file.elements(), element, listParameterNames(element)),
        description.strip(),
        listSections(element, chain),
        findUnavailableReason(element).orElse(null));
  }

  private JavadocChain findComments(Element element) {
    List<Element> elements = new ArrayList<>();
    if (element instanceof ExecutableElement method) {
      elements.add(method);
      elements.addAll(Symbols.listOverriddenMethods(file, method));
    } else if (element instanceof TypeElement || element.getKind().isField()) {
      elements.add(element);
    }
    return new JavadocChain(
        elements.stream()
            .flatMap(owner -> Javadoc.findJavadoc(file, outlines, owner).stream())
            .toList());
  }

  /** Parameters and record components are described by a tag in their owner's comment. */
  private String describeAsParameter(Element element) {
    Element owner = element.getEnclosingElement();
    boolean isParameter =
        element.getKind() == ElementKind.PARAMETER
            || element.getKind() == ElementKind.TYPE_PARAMETER
            || owner.getKind() == ElementKind.RECORD;
    String name = element.getSimpleName().toString();
    return isParameter
        ? findComments(owner).renderPart(comment -> comment.getParameterText(name))
        : "";
  }

  private List<Section> listSections(Element element, JavadocChain chain) {
    Stream<String> deprecation =
        chain.streamNearestTags(DeprecatedTree.class).map(tag -> chain.renderTrees(tag.getBody()));
    Stream<String> references =
        chain.streamNearestTags(SeeTree.class).map(tag -> chain.renderTrees(tag.getReference()));
    Stream<String> versions =
        chain.streamNearestTags(SinceTree.class).map(tag -> chain.renderTrees(tag.getBody()));
    return Stream.of(
            createSection(SectionKind.DEPRECATED, deprecation),
            createSection(SectionKind.TYPE_PARAMETERS, renderTypeParameters(chain)),
            createSection(SectionKind.PARAMETERS, renderParameters(element, chain)),
            new Section(SectionKind.RETURNS, chain.renderPart(Javadoc::getReturnText)),
            createSection(SectionKind.THROWS, renderExceptions(chain)),
            new Section(SectionKind.SEE_ALSO, references.collect(Collectors.joining(", "))),
            createSection(SectionKind.SINCE, versions))
        .filter(section -> !section.markdown().isEmpty())
        .toList();
  }

  private static Stream<String> renderTypeParameters(JavadocChain chain) {
    return chain
        .streamNearestTags(ParamTree.class)
        .filter(ParamTree::isTypeParameter)
        .map(
            tag -> formatEntry("`" + tag.getName() + "`", chain.renderTrees(tag.getDescription())));
  }

  /** An overriding method may rename a parameter, so its text is inherited by position. */
  private Stream<String> renderParameters(Element element, JavadocChain chain) {
    List<String> names = listParameterNames(element);
    return IntStream.range(0, names.size())
        .mapToObj(
            index -> {
              String text = chain.renderPart(comment -> getParameterText(comment, index));
              return text.isEmpty() ? "" : formatEntry("`" + names.get(index) + "`", text);
            });
  }

  private List<? extends DocTree> getParameterText(Javadoc comment, int index) {
    return comment.getParameterText(listParameterNames(comment.element()).get(index));
  }

  private static Stream<String> renderExceptions(JavadocChain chain) {
    return chain
        .streamNearestTags(ThrowsTree.class)
        .map(
            tag -> {
              String label = SymbolLink.getLabel(tag.getExceptionName());
              return formatEntry(
                  chain.renderTrees(List.of(tag.getExceptionName())),
                  chain.renderTrees(tag.getDescription(), comment -> comment.getThrowsText(label)));
            });
  }

  private static String formatEntry(String name, String text) {
    return text.isEmpty() ? name : name + " – " + text;
  }

  private static Section createSection(SectionKind kind, Stream<String> paragraphs) {
    return new Section(
        kind, paragraphs.filter(text -> !text.isEmpty()).collect(Collectors.joining("\n\n")));
  }

  private List<String> listParameterNames(Element element) {
    return element instanceof ExecutableElement method
        ? outlines.listParameterNames(file, method)
        : List.of();
  }

  private Optional<UnavailableReason> findUnavailableReason(Element element) {
    return ArchivedSource.locateSource(file.elements(), element)
        .filter(source -> outlines.findOutline(file, element).isEmpty())
        .map(
            source ->
                source.isInJdk()
                    ? UnavailableReason.JDK_SOURCES_MISSING
                    : UnavailableReason.LIBRARY_SOURCES_MISSING);
  }
}
