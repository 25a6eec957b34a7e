import { isolateHistory } from '@codemirror/commands';
import type { EditorState, Text, TransactionSpec } from '@codemirror/state';
import { toCaretOffset, toCaretPosition } from './caret';

/**
 * Returns one undo step that turns the text of `state` into `newText`. The caret follows its text,
 * or keeps its line and column if it lies between the first and the last changed line.
 */
export function createReload(state: EditorState, newText: Text): TransactionSpec {
  const oldText = state.doc;
  const from = measureEqualLines(oldText, newText, 1);
  const maxSuffixLength = Math.min(oldText.length, newText.length) - from;
  const suffixLength = Math.min(measureEqualLines(oldText, newText, -1), maxSuffixLength);
  const to = oldText.length - suffixLength;
  const caretOffset = state.selection.main.head;
  const isCaretReplaced = from <= caretOffset && caretOffset <= to && from < to;
  return {
    changes: { from, to, insert: newText.slice(from, newText.length - suffixLength) },
    selection: isCaretReplaced
      ? { anchor: toCaretOffset(newText, toCaretPosition(oldText, caretOffset)) }
      : undefined,
    annotations: isolateHistory.of('full'),
    filter: false,
  };
}

/** Returns the length of the equal lines at the start (1) or at the end (-1) of both texts. */
function measureEqualLines(first: Text, second: Text, direction: 1 | -1): number {
  const firstCursor = first.iter(direction);
  const secondCursor = second.iter(direction);
  let length = 0;
  while (!firstCursor.next().done && firstCursor.value === secondCursor.next().value) {
    length += firstCursor.value.length;
  }
  return length;
}
