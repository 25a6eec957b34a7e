package dev.cortado.tooling.documentation;

import com.sun.source.doctree.DocCommentTree;
import com.sun.source.doctree.DocTree;
import com.sun.source.doctree.ParamTree;
import com.sun.source.doctree.ReturnTree;
import com.sun.source.doctree.ThrowsTree;
import com.sun.source.doctree.UnknownBlockTagTree;
import com.sun.source.util.TreePath;
import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.javac.ParsedFile;
import dev.cortado.tooling.sources.OutlineCache;
import java.util.List;
import java.util.Optional;
import java.util.stream.Stream;
import javax.lang.model.element.Element;

/** The parsed doc comment of {@code element}. A part that the comment lacks is an empty list. */
record Javadoc(Element element, DocCommentTree comment) {
  static Optional<Javadoc> findJavadoc(AnalyzedFile file, OutlineCache outlines, Element element) {
    return outlines
        .findOutline(file, element)
        .flatMap(outline -> outline.findComment(element))
        .map(text -> new Javadoc(element, parseComment(text)));
  }

  /** javac parses a doc comment only as part of a declaration. */
  private static DocCommentTree parseComment(String text) {
    // The text's Unicode escapes are already decoded, and must not be decoded again.
    String body = text.replace("\\u", "\\u005cu").replace("\n", "\n* ");
    ParsedFile file = CompilerService.parseText("/** " + body + " */ class Documented {}");
    TreePath declaration =
        new TreePath(new TreePath(file.unit()), file.unit().getTypeDecls().get(0));
    return file.trees().getDocCommentTree(declaration);
  }

  <T extends DocTree> Stream<T> streamTags(Class<T> tagType) {
    return comment.getBlockTags().stream().filter(tagType::isInstance).map(tagType::cast);
  }

  List<? extends DocTree> getDescription() {
    return comment.getFullBody();
  }

  List<? extends DocTree> getApiNote() {
    return streamTags(UnknownBlockTagTree.class)
        .filter(tag -> tag.getTagName().equals("apiNote"))
        .flatMap(tag -> tag.getContent().stream())
        .toList();
  }

  List<? extends DocTree> getReturnText() {
    return streamTags(ReturnTree.class).flatMap(tag -> tag.getDescription().stream()).toList();
  }

  List<? extends DocTree> getParameterText(String name) {
    return streamTags(ParamTree.class)
        .filter(tag -> tag.getName().getName().contentEquals(name))
        .flatMap(tag -> tag.getDescription().stream())
        .toList();
  }

  List<? extends DocTree> getThrowsText(String exceptionLabel) {
    return streamTags(ThrowsTree.class)
        .filter(tag -> SymbolLink.getLabel(tag.getExceptionName()).equals(exceptionLabel))
        .limit(1)
        .flatMap(tag -> tag.getDescription().stream())
        .toList();
  }
}
