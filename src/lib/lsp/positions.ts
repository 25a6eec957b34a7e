import type { Text } from '@codemirror/state';
import type { Position, TextEdit } from './types';

export interface OffsetEdit {
  from: number;
  to: number;
  insert: string;
}

export function toPosition(document: Text, offset: number): Position {
  const line = document.lineAt(offset);
  return { line: line.number - 1, character: offset - line.from };
}

/** Returns the offset of `position`, clamped to its line and to the document. */
export function toOffset(document: Text, position: Position): number {
  if (position.line >= document.lines) return document.length;
  const line = document.line(position.line + 1);
  return Math.min(line.from + position.character, line.to);
}

export function toOffsetEdit(document: Text, { range, newText }: TextEdit): OffsetEdit {
  return {
    from: toOffset(document, range.start),
    to: toOffset(document, range.end),
    insert: newText,
  };
}
