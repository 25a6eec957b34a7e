package dev.cortado.tooling.completion;

import com.sun.source.tree.ClassTree;
import com.sun.source.tree.IfTree;
import com.sun.source.tree.StatementTree;
import com.sun.source.tree.TryTree;
import com.sun.source.util.TreePath;
import dev.cortado.tooling.symbols.EnclosingClass;
import dev.cortado.tooling.syntax.TreePaths;
import java.util.Arrays;
import java.util.List;
import java.util.Map;
import java.util.Optional;
import java.util.Set;
import java.util.stream.Collectors;
import javax.lang.model.type.TypeKind;
import javax.lang.model.type.TypeMirror;
import javax.lang.model.util.Types;

/** Offers the keywords that the grammar and the language level allow at the caret. */
final class Keywords {
  private static final String PRIMITIVES = "boolean byte char double float int long short ";
  private static final String TYPE_DECLARATIONS =
      "public abstract final sealed class interface enum record ";
  private static final String MEMBER_DECLARATIONS =
      "protected private static void default synchronized transient volatile native ";
  private static final String STATEMENTS =
      "if for while do switch try return throw final var assert synchronized ";
  private static final Set<String> WITHOUT_SPACE =
      Set.of((PRIMITIVES + "this super null true false break continue default return").split(" "));
  private static final Map<String, Integer> FIRST_LEVELS =
      Map.of("var", 10, "yield", 14, "record", 16, "sealed", 17, "permits", 17);
  private static final int SWITCH_EXPRESSION_LEVEL = 14;

  private Keywords() {}

  static List<Candidate> listCandidates(CompletionSite site) {
    boolean precedesSpace = site.caret().precedesSpace();
    return Arrays.stream(getKeywords(site).split(" "))
        .distinct()
        .filter(keyword -> !keyword.isEmpty() && site.matcher().test(keyword))
        .filter(keyword -> site.languageLevel() >= FIRST_LEVELS.getOrDefault(keyword, 0))
        .map(
            keyword ->
                createCandidate(
                        keyword,
                        Origin.KEYWORD,
                        precedesSpace || WITHOUT_SPACE.contains(keyword) ? "" : " ")
                    .withValueType(getValueType(site, keyword)))
        .toList();
  }

  static Candidate createCandidate(String keyword, Origin origin, String suffix) {
    return Candidate.createText(
        keyword, origin, new Candidate.Presentation(ItemKind.KEYWORD, "", "", keyword + suffix));
  }

  /** Returns the keywords, each followed by a space. */
  private static String getKeywords(CompletionSite site) {
    Caret caret = site.caret();
    return switch (site.role()) {
      case TOP_LEVEL_START ->
          (caret.isAfter("") ? "package " : "")
              + (caret.isAfter("", ";") ? "import " : "")
              + TYPE_DECLARATIONS;
      case IMPORT -> caret.isAfter("import") ? "static " : "";
      case MEMBER_START -> TYPE_DECLARATIONS + MEMBER_DECLARATIONS + PRIMITIVES;
      case STATEMENT_START ->
          STATEMENTS
              + PRIMITIVES
              + getReceiverKeywords(site)
              + getJumpKeywords(site)
              + getContinuationKeywords(site);
      case EXPRESSION ->
          "null true false "
              + getReceiverKeywords(site)
              + (caret.isAfter("(") ? PRIMITIVES : "")
              + (site.languageLevel() >= SWITCH_EXPRESSION_LEVEL ? "switch " : "");
      case TYPE -> caret.isAfter("<") ? "" : PRIMITIVES + (caret.isAfter("(", ",") ? "final " : "");
      case METHOD_REFERENCE -> "new ";
      case CREATED_TYPE -> PRIMITIVES;
      case INFIX_KEYWORD -> getInfixKeywords(site);
      default -> "";
    };
  }

  private static String getReceiverKeywords(CompletionSite site) {
    List<EnclosingClass> classes = site.listEnclosingClasses();
    return !classes.isEmpty() && classes.get(0).hasInstance() ? "new this super " : "new ";
  }

  private static String getJumpKeywords(CompletionSite site) {
    return TreePaths.listAncestors(site.path()).stream()
        .map(TreePath::getLeaf)
        .takeWhile(tree -> !TreePaths.isControlFlowBoundary(tree))
        .map(
            tree ->
                switch (tree.getKind()) {
                  case FOR_LOOP, ENHANCED_FOR_LOOP, WHILE_LOOP, DO_WHILE_LOOP -> "break continue ";
                  case SWITCH -> "break case default ";
                  case SWITCH_EXPRESSION -> "yield case default ";
                  default -> "";
                })
        .collect(Collectors.joining());
  }

  /** Returns the keywords that continue the statement before the caret. */
  private static String getContinuationKeywords(CompletionSite site) {
    StatementTree previous = findPreviousStatement(site.path()).orElse(null);
    while (previous instanceof IfTree branch) {
      if (branch.getElseStatement() == null) {
        return "else ";
      }
      previous = branch.getElseStatement();
    }
    boolean isOpenTry = previous instanceof TryTree tryTree && tryTree.getFinallyBlock() == null;
    return isOpenTry ? "catch finally " : "";
  }

  private static Optional<? extends StatementTree> findPreviousStatement(TreePath path) {
    Optional<TreePath> statement = TreePaths.findAncestor(path, StatementTree.class::isInstance);
    if (statement.isEmpty()) {
      return Optional.empty();
    }
    List<? extends StatementTree> siblings = TreePaths.listSiblingStatements(statement.get());
    int index = siblings.indexOf(statement.get().getLeaf());
    return index > 0 ? Optional.of(siblings.get(index - 1)) : Optional.empty();
  }

  private static String getInfixKeywords(CompletionSite site) {
    if (site.caret().cursor().isInTypeHeader()) {
      return "extends implements permits ";
    }
    if (site.body().getLeaf() instanceof ClassTree && site.caret().isAfter(")")) {
      return "throws ";
    }
    return site.caret().isAfter("?") ? "extends super " : "instanceof ";
  }

  private static TypeMirror getValueType(CompletionSite site, String keyword) {
    Types types = site.file().types();
    return switch (keyword) {
      case "true", "false" -> types.getPrimitiveType(TypeKind.BOOLEAN);
      // Like null, an instance creation can have any reference type.
      case "null", "new" -> types.getNullType();
      case "this" -> site.listEnclosingClasses().get(0).element().asType();
      default -> null;
    };
  }
}
