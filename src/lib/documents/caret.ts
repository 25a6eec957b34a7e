import type { Text } from '@codemirror/state';
import { toOffset, toPosition } from '../lsp/positions';

/** 1-based. */
export interface CaretPosition {
  line: number;
  col: number;
}

export function toCaretPosition(text: Text, offset: number): CaretPosition {
  const { line, character } = toPosition(text, offset);
  return { line: line + 1, col: character + 1 };
}

/** Returns the offset of `position`, clamped to its line and to `text`. */
export function toCaretOffset(text: Text, { line, col }: CaretPosition): number {
  return toOffset(text, { line: Math.max(line - 1, 0), character: Math.max(col - 1, 0) });
}
