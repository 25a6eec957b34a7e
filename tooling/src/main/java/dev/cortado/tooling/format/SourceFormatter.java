package dev.cortado.tooling.format;

import com.google.googlejavaformat.java.Formatter;
import com.google.googlejavaformat.java.FormatterException;
import com.google.googlejavaformat.java.JavaFormatterOptions;
import com.google.googlejavaformat.java.JavaFormatterOptions.Style;
import dev.cortado.tooling.javac.Token;
import dev.cortado.tooling.javac.Tokenizer;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.TextEdit;
import dev.cortado.tooling.rpc.ToolingException;
import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import java.util.Map;
import java.util.regex.Pattern;

/** Formats with google-java-format. Edits touch only the text between tokens. */
final class SourceFormatter {
  /** The white space and comments between two tokens. */
  private record Gap(int startOffset, String text) {}

  private static final Pattern INDENTATION = Pattern.compile("(?<=\n) +");

  private SourceFormatter() {}

  static List<TextEdit> formatSource(String text, int tabSize) {
    Style style = tabSize == 2 ? Style.GOOGLE : Style.AOSP;
    int styleTabSize = tabSize == 2 ? 2 : 4;
    List<Gap> formattedGaps = listGaps(applyStyle(text, style));
    List<Gap> gaps = listGaps(text);
    if (gaps.size() != formattedGaps.size()) {
      throw new IllegalStateException(
          "Formatting changed the gap count from " + gaps.size() + " to " + formattedGaps.size());
    }

    LineIndex lineIndex = new LineIndex(text);
    List<TextEdit> edits = new ArrayList<>();
    for (int index = 0; index < gaps.size(); index++) {
      Gap gap = gaps.get(index);
      String newText = scaleIndentation(formattedGaps.get(index).text(), styleTabSize, tabSize);
      int commonLength = Arrays.mismatch(gap.text().toCharArray(), newText.toCharArray());
      if (commonLength >= 0) {
        int startOffset = gap.startOffset() + commonLength;
        int endOffset = gap.startOffset() + gap.text().length();
        edits.add(
            new TextEdit(
                lineIndex.getRange(startOffset, endOffset), newText.substring(commonLength)));
      }
    }
    return edits;
  }

  private static String applyStyle(String text, Style style) {
    JavaFormatterOptions options =
        JavaFormatterOptions.builder()
            .style(style)
            .formatJavadoc(false)
            .reorderModifiers(false)
            .build();
    try {
      return new Formatter(options).formatSource(text);
    } catch (FormatterException exception) {
      int line = Math.max(1, exception.diagnostics().get(0).line());
      throw new ToolingException(
          "FORMAT_SYNTAX_ERROR", exception.getMessage(), Map.of("line", line));
    }
  }

  private static List<Gap> listGaps(String text) {
    List<Gap> gaps = new ArrayList<>();
    int startOffset = 0;
    for (Token token : Tokenizer.scanTokens(text)) {
      // Formatting joins "> >" into one token, so these count as part of a gap.
      if (!token.text().startsWith(">")) {
        gaps.add(new Gap(startOffset, text.substring(startOffset, token.startOffset())));
        startOffset = token.endOffset();
      }
    }
    gaps.add(new Gap(startOffset, text.substring(startOffset)));
    return gaps;
  }

  private static String scaleIndentation(String gapText, int oldTabSize, int newTabSize) {
    return INDENTATION
        .matcher(gapText)
        .replaceAll(
            match -> {
              int width = match.group().length();
              return " ".repeat(width / oldTabSize * newTabSize + width % oldTabSize);
            });
  }
}
