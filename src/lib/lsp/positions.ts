import type { Text } from '@codemirror/state';
import type { Position, TextEdit } from './types';

/** A 1-based line and a 1-based column in UTF-16 code units. */
export interface TextPosition {
  line: number;
  col: number;
}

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

export function toTextPosition({ line, character }: Position): TextPosition {
  return { line: line + 1, col: character + 1 };
}

/** Like `toOffset`, for a 1-based position. */
export function getTextOffset(document: Text, { line, col }: TextPosition): number {
  return toOffset(document, { line: Math.max(line - 1, 0), character: Math.max(col - 1, 0) });
}

export function toOffsetEdit(document: Text, { range, newText }: TextEdit): OffsetEdit {
  return {
    from: toOffset(document, range.start),
    to: toOffset(document, range.end),
    insert: newText,
  };
}
