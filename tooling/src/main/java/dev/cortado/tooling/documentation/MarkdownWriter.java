package dev.cortado.tooling.documentation;

import java.util.ArrayDeque;
import java.util.Deque;
import java.util.Objects;
import java.util.regex.Pattern;
import java.util.stream.Collectors;

/**
 * Writes well-formed Markdown from calls that, like the HTML of doc comments, need not be balanced.
 * Separators and opening delimiters are held back until text follows them.
 */
final class MarkdownWriter {
  private static final Pattern WHITE_SPACE = Pattern.compile("\\s+");
  private static final Pattern INLINE_SYNTAX = Pattern.compile("[\\\\`*_\\[\\]<>&|~!]");
  private static final Pattern BLOCK_SYNTAX = Pattern.compile("^[-+#=]|(?<=^\\d{1,9})[.)]$");
  private static final String LIST_INDENTATION = "   ";

  private final StringBuilder markdown = new StringBuilder();
  private final Deque<String> listMarkers = new ArrayDeque<>();
  private String pendingSeparator = "";
  private boolean isAtBlockStart = true;
  private String pendingEmphasis = "";
  private String openEmphasis = "";

  /** The text of the open code span or block, or null outside one. */
  private StringBuilder code;

  private boolean isCodeBlock;

  String finishMarkdown() {
    endCodeBlock();
    endParagraph();
    return markdown.toString().strip();
  }

  void writeText(String text) {
    if (code != null) {
      code.append(text);
      return;
    }
    String[] words = WHITE_SPACE.split(text, -1);
    for (int index = 0; index < words.length; index++) {
      if (index > 0 && !isAtBlockStart) {
        pendingSeparator = " ";
      }
      String word = escapeMatches(INLINE_SYNTAX, words[index]);
      appendContent(isAtBlockStart ? escapeMatches(BLOCK_SYNTAX, word) : word);
    }
  }

  /** Writes {@code text} unless it would start a paragraph. */
  void writeSeparator(String text) {
    if (!isAtBlockStart) {
      writeText(text);
    }
  }

  /** Writes the result of another writer. */
  void writeMarkdown(String content) {
    appendContent(content.replace("\n", "\n" + getIndentation()));
    if (content.endsWith("```")) {
      endParagraph();
    }
  }

  void writeCode(String text) {
    if (code != null) {
      code.append(text);
    } else if (!text.isBlank()) {
      String span = WHITE_SPACE.matcher(text.strip()).replaceAll(" ");
      String fence = createFence(span, "`");
      String padding = span.contains("`") ? " " : "";
      if (pendingSeparator.isEmpty() && markdown.indexOf("`", markdown.length() - 1) >= 0) {
        pendingSeparator = " ";
      }
      appendContent(fence + padding + span + padding + fence);
    }
  }

  void startCode() {
    if (code == null) {
      code = new StringBuilder();
    }
  }

  void endCode() {
    if (code != null && !isCodeBlock) {
      writeCode(takeCode());
    }
  }

  void startCodeBlock() {
    endParagraph();
    startCode();
    isCodeBlock = true;
  }

  void endCodeBlock() {
    if (!isCodeBlock) {
      return;
    }
    String block =
        takeCode()
            .stripTrailing()
            .stripIndent()
            .lines()
            .dropWhile(String::isBlank)
            .collect(Collectors.joining("\n"));
    if (!block.isEmpty()) {
      String fence = createFence(block, "```");
      writeMarkdown(fence + "java\n" + block + "\n" + fence);
    }
  }

  void startLink() {
    if (code == null) {
      appendContent("[");
    }
  }

  void endLink(String uri) {
    if (code == null) {
      markdown.append("](").append(uri).append(')');
    }
  }

  void startEmphasis(String delimiter) {
    if (code == null && openEmphasis.isEmpty()) {
      pendingEmphasis = delimiter;
    }
  }

  void endEmphasis() {
    if (code == null) {
      markdown.append(openEmphasis);
      openEmphasis = "";
      pendingEmphasis = "";
    }
  }

  void endParagraph() {
    if (isCodeBlock) {
      code.append('\n');
      return;
    }
    endCode();
    endEmphasis();
    if (!isAtBlockStart) {
      pendingSeparator = "\n\n" + getIndentation();
      isAtBlockStart = true;
    }
  }

  void startList(String marker) {
    endParagraph();
    listMarkers.push(marker);
  }

  void startListItem() {
    endParagraph();
    String marker = Objects.requireNonNullElse(listMarkers.peek(), "- ");
    pendingSeparator = "\n" + LIST_INDENTATION.repeat(Math.max(0, listMarkers.size() - 1)) + marker;
  }

  void endList() {
    endParagraph();
    listMarkers.poll();
    pendingSeparator = "\n\n" + getIndentation();
  }

  private void appendContent(String content) {
    if (!content.isEmpty()) {
      markdown.append(pendingSeparator).append(pendingEmphasis).append(content);
      openEmphasis += pendingEmphasis;
      pendingSeparator = "";
      pendingEmphasis = "";
      isAtBlockStart = false;
    }
  }

  private String takeCode() {
    String text = code.toString();
    code = null;
    isCodeBlock = false;
    return text;
  }

  private String getIndentation() {
    return LIST_INDENTATION.repeat(listMarkers.size());
  }

  /** Returns a run of backticks that is longer than any in {@code text}. */
  private static String createFence(String text, String shortestFence) {
    String fence = shortestFence;
    while (text.contains(fence)) {
      fence += "`";
    }
    return fence;
  }

  private static String escapeMatches(Pattern pattern, String text) {
    return pattern.matcher(text).replaceAll("\\\\$0");
  }
}
