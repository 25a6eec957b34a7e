package dev.cortado.tooling.completion;

import dev.cortado.tooling.imports.ClassIndex;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.Position;
import dev.cortado.tooling.lsp.TextEdit;
import dev.cortado.tooling.sources.OutlineCache;
import dev.cortado.tooling.syntax.FocusedSource;
import dev.cortado.tooling.syntax.TokenCache;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.List;
import java.util.Optional;
import java.util.function.Function;
import java.util.function.Predicate;

/**
 * Completes the name at the caret. It inserts a marker there, repairs the statement, and lets javac
 * attribute the result.
 */
record CompletionProvider(
    CompilerService compiler, TokenCache tokens, ClassIndex classIndex, OutlineCache outlines) {
  /** A lambda's parameters have no types until its call has enough arguments to be resolved. */
  private static final int MAX_MISSING_ARGUMENT_COUNT = 2;

  CompletionList listCompletions(Path path, String text, Position position) {
    LineIndex lineIndex = new LineIndex(text);
    int offset = lineIndex.getOffset(position);
    for (int count = 0; count <= MAX_MISSING_ARGUMENT_COUNT; count++) {
      String markedText =
          text.substring(0, offset)
              + Caret.MARKER
              + ", null".repeat(count)
              + text.substring(offset);
      Caret caret = new Caret(tokens.createCursor(markedText, offset + 1), lineIndex, offset);
      if (!caret.isInName()) {
        break;
      }
      Optional<CompletionList> list = analyzeCaret(path, caret);
      if (list.isPresent()) {
        return list.get();
      }
    }
    return CompletionList.EMPTY;
  }

  /** Returns empty if more arguments after the caret could give its receiver a type. */
  private Optional<CompletionList> analyzeCaret(Path path, Caret caret) {
    FocusedSource source = FocusedSource.createRepaired(caret.cursor());
    if (caret.isAfter(".", "::")) {
      // The file's own methods are candidates only if the receiver's type is declared in it.
      Optional<CompletionList> list =
          analyzeSite(
              path,
              source,
              caret,
              methodName -> false,
              site ->
                  site.hasExternalReceiver() ? Optional.of(createList(site)) : Optional.empty());
      if (list.isPresent()) {
        return list;
      }
    }
    return analyzeSite(
        path,
        source,
        caret,
        new NameMatcher(caret.getPrefix()),
        site -> {
          CompletionList list = createList(site);
          boolean needsArguments = list.items().isEmpty() && site.hasUntypedReceiverInLambda();
          return needsArguments ? Optional.empty() : Optional.of(list);
        });
  }

  private <R> R analyzeSite(
      Path path,
      FocusedSource source,
      Caret caret,
      Predicate<String> keepsMethod,
      Function<CompletionSite, R> action) {
    int languageLevel = compiler.getSourceSet(path).languageLevel();
    return compiler.analyzeFileAt(
        path,
        getAnalyzedText(source, caret),
        source.getOffset(caret.cursor()),
        keepsMethod,
        file -> action.apply(CompletionSite.locateSite(file, source, caret, languageLevel)));
  }

  /** javac may skip the qualifier of an unresolved method reference, but not of a selection. */
  private static String getAnalyzedText(FocusedSource source, Caret caret) {
    if (!caret.isAfter("::")) {
      return source.getText();
    }
    int offset = source.getOffset(caret.cursor().moveBy(-1));
    return new StringBuilder(source.getText()).replace(offset, offset + 2, " .").toString();
  }

  private CompletionList createList(CompletionSite site) {
    Ranker ranker = new Ranker(site);
    CandidateFactory factory = new CandidateFactory(site, outlines);
    ClassCandidates classes = new ClassCandidates(site, factory, classIndex, ranker);

    List<Candidate> candidates = new ArrayList<>();
    if (site.findReceiver().isPresent()) {
      candidates.addAll(new QualifiedCandidates(site, factory, classes).listCandidates());
    } else {
      candidates.addAll(new UnqualifiedCandidates(site, factory, classes).listCandidates());
      candidates.addAll(Keywords.listCandidates(site));
      candidates.addAll(Templates.listCandidates(site));
    }

    List<CompletionItem> items = new ArrayList<>();
    for (Candidate candidate : ranker.selectBest(candidates, CompletionList.MAX_ITEM_COUNT)) {
      items.add(createItem(site, candidate, items.size()));
    }
    return new CompletionList(candidates.size() > items.size() || classes.isIncomplete(), items);
  }

  private static CompletionItem createItem(CompletionSite site, Candidate candidate, int rank) {
    Candidate.Presentation presentation = candidate.presenter().get();
    return new CompletionItem(
        candidate.name(),
        new CompletionItem.LabelDetails(presentation.detail(), presentation.description()),
        presentation.kind().code,
        candidate.name(),
        (rank < 10 ? "0" : "") + rank,
        CompletionItem.SNIPPET_FORMAT,
        new TextEdit(site.caret().getPrefixRange(), presentation.snippet()),
        site.imports().takeEdits());
  }
}
