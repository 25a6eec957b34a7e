package dev.cortado.tooling.documentation;

import com.sun.source.doctree.DocTree;
import java.util.List;
import java.util.function.Function;
import java.util.stream.Stream;

/** An element's doc comment, followed by those of the methods that it overrides. */
record JavadocChain(List<Javadoc> comments) {
  /** Renders a part from the first comment that has it. The later ones supply inherited text. */
  String renderPart(Function<Javadoc, List<? extends DocTree>> part) {
    if (comments.isEmpty()) {
      return "";
    }
    List<? extends DocTree> trees = part.apply(comments.get(0));
    return trees.isEmpty() ? getInherited().renderPart(part) : renderTrees(trees, part);
  }

  /** Renders {@code trees} of the first comment, which inherit {@code part} from the others. */
  String renderTrees(
      List<? extends DocTree> trees, Function<Javadoc, List<? extends DocTree>> part) {
    return JavadocRenderer.renderMarkdown(
        comments.get(0).element(), trees, () -> getInherited().renderPart(part));
  }

  String renderTrees(List<? extends DocTree> trees) {
    return renderTrees(trees, comment -> List.of());
  }

  <T extends DocTree> Stream<T> streamNearestTags(Class<T> tagType) {
    return comments.stream().limit(1).flatMap(comment -> comment.streamTags(tagType));
  }

  private JavadocChain getInherited() {
    return new JavadocChain(comments.subList(1, comments.size()));
  }
}
