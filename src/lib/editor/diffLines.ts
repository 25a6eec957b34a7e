import type { Text, TextIterator } from '@codemirror/state';

interface Replacement {
  from: number;
  to: number;
  insert: Text;
}

/** Returns one replacement that spans the lines that differ, or null if the texts are equal. */
export function diffLines(oldText: Text, newText: Text): Replacement | null {
  if (oldText.eq(newText)) return null;
  const prefixLength = measureEqualLines(oldText.iter(1), newText.iter(1));
  const suffixLength = Math.min(
    measureEqualLines(oldText.iter(-1), newText.iter(-1)),
    Math.min(oldText.length, newText.length) - prefixLength,
  );
  return {
    from: prefixLength,
    to: oldText.length - suffixLength,
    insert: newText.slice(prefixLength, newText.length - suffixLength),
  };
}

function measureEqualLines(first: TextIterator, second: TextIterator): number {
  let length = 0;
  while (!first.next().done && !second.next().done && first.value === second.value) {
    length += first.value.length;
  }
  return length;
}
