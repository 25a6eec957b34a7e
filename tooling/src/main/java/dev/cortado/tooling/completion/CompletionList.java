package dev.cortado.tooling.completion;

import java.util.List;

/** LSP's {@code CompletionList}, best item first. */
record CompletionList(boolean isIncomplete, List<CompletionItem> items) {
  static final int MAX_ITEM_COUNT = 50;
  static final CompletionList EMPTY = new CompletionList(false, List.of());
}
