package dev.cortado.tooling.jshell;

import java.util.ArrayList;
import java.util.Comparator;
import java.util.List;
import java.util.stream.Stream;
import jdk.jshell.SourceCodeAnalysis;
import jdk.jshell.SourceCodeAnalysis.Completeness;
import jdk.jshell.SourceCodeAnalysis.CompletionInfo;
import jdk.jshell.SourceCodeAnalysis.Suggestion;

/** Analyzes what the user typed, without executing it. */
record InputAnalyzer(SourceCodeAnalysis analysis) {
  /** {@code source} is {@code typedText} with the semicolon that it may lack. */
  record SplitSnippet(String typedText, String source) {}

  /** {@code isComplete} is false when text that needs more lines follows {@code snippets}. */
  record SplitInput(List<SplitSnippet> snippets, boolean isComplete) {}

  /** Each suggestion replaces the text from {@code startOffset} to the end. */
  record Completions(int startOffset, List<String> suggestions) {}

  private static final int MAX_SUGGESTION_COUNT = 50;

  SplitInput splitInput(String source) {
    List<SplitSnippet> snippets = new ArrayList<>();
    String remainingSource = source;
    while (true) {
      CompletionInfo info = analysis.analyzeCompletion(remainingSource);
      if (!info.completeness().isComplete()) {
        return new SplitInput(snippets, info.completeness() == Completeness.EMPTY);
      }
      int snippetLength = remainingSource.length() - info.remaining().length();
      String typedText = remainingSource.substring(0, snippetLength).strip();
      if (!typedText.equals(";")) {
        snippets.add(new SplitSnippet(typedText, info.source().strip()));
      }
      remainingSource = info.remaining();
    }
  }

  Completions findCompletions(String source) {
    int[] startOffset = {source.length()};
    Stream<String> names =
        analysis.completionSuggestions(source, source.length(), startOffset).stream()
            .sorted(Comparator.comparing(Suggestion::matchesType).reversed())
            .map(Suggestion::continuation);
    List<String> suggestions =
        Stream.concat(PackageCompletions.findSegments(source).stream(), names)
            .distinct()
            .limit(MAX_SUGGESTION_COUNT)
            .toList();
    return new Completions(startOffset[0], suggestions);
  }
}
