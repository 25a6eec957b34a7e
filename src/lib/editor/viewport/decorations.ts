import type { EditorState } from '@codemirror/state';
import { getColumnInRow, type Row } from '../layout/TextLayout';
import { findVisibleMatches } from '../search/searchQuery';
import type { Squiggle } from '../squiggles';
import { getDrawnRange, type Range } from './rowText';

export type DecorationKind =
  'currentLine' | 'match' | 'bracket' | 'selection' | 'caret' | Squiggle['severity'];

/** A mark on one row of a tile. */
export interface Decoration {
  kind: DecorationKind;
  /** Relative to the tile's first row. */
  rowIndex: number;
  column: number;
  width: number;
}

export interface DecorationSources {
  state: EditorState;
  squiggles: Squiggle[];
  bracketOffsets: number[];
  /** The screen columns that are drawn. */
  columns: Range;
}

/** Returns the decorations of `rows`, each row's in drawing order. */
export function buildDecorations(rows: Row[], sources: DecorationSources): Decoration[] {
  const { state, squiggles, bracketOffsets, columns } = sources;
  const selection = state.selection.main;
  const decorations: Decoration[] = [];

  for (const [rowIndex, row] of rows.entries()) {
    const addColumns = (kind: DecorationKind, from: number, to: number): void => {
      const column = Math.max(from, columns.from);
      const width = Math.min(to, columns.to) - column;
      if (width > 0) decorations.push({ kind, rowIndex, column, width });
    };
    /** An empty range, or one that continues past the line's end, takes one more column. */
    const addRange = (kind: DecorationKind, { from, to }: Range): void => {
      const lastOffset = row.isLineEnd ? row.to : row.to - 1;
      if (from > lastOffset || Math.max(to - 1, from) < row.from) return;
      const extraWidth = from === to || (row.isLineEnd && to > row.to) ? 1 : 0;
      addColumns(kind, getColumnInRow(row, from), getColumnInRow(row, to) + extraWidth);
    };

    if (isCaretLine(row, state)) {
      addColumns('currentLine', columns.from, columns.to);
    }
    for (const match of findVisibleMatches(state, () => getDrawnRange(row, columns))) {
      addRange('match', match);
    }
    for (const offset of bracketOffsets) addRange('bracket', { from: offset, to: offset + 1 });
    for (const squiggle of squiggles) addRange(squiggle.severity, squiggle);
    addRange(selection.empty ? 'caret' : 'selection', selection);
  }
  return decorations;
}

export function isCaretLine({ line }: Row, state: EditorState): boolean {
  const { empty, head } = state.selection.main;
  return empty && head >= line.from && head <= line.from + line.text.length;
}
