import { shallow } from 'zustand/vanilla/shallow';
import type { EditorDocument } from '../EditorDocument';
import { getColumnInRow, type Row } from '../layout/TextLayout';
import { getSquiggles, type Squiggle } from '../squiggles';
import { buildDecorations, isCaretLine, type Decoration } from './decorations';
import { buildRowText, getDrawnRange, type Range, type RowText } from './rowText';

export interface LineLabel {
  /** Relative to the tile's first row. */
  rowIndex: number;
  lineNumber: number;
  isCurrent: boolean;
  severity: Squiggle['severity'] | null;
}

/** What one item of the list draws: the rows whose top edge falls inside it. */
export interface Tile {
  firstRowIndex: number;
  /** The width of the widest row, also where it is not drawn. */
  columnCount: number;
  texts: RowText[];
  labels: LineLabel[];
  decorations: Decoration[];
}

interface TileSources {
  document: EditorDocument;
  bracketOffsets: number[];
  columns: Range;
}

export function buildTile(rows: Row[], { document, bracketOffsets, columns }: TileSources): Tile {
  const { state, highlighter } = document;
  if (rows.length === 0) {
    return { firstRowIndex: 0, columnCount: 0, texts: [], labels: [], decorations: [] };
  }
  const lastLine = rows[rows.length - 1].line;
  const squiggles = getSquiggles(state, rows[0].from, lastLine.from + lastLine.text.length);
  return {
    firstRowIndex: rows[0].index,
    columnCount: Math.max(...rows.map((row) => getColumnInRow(row, row.to))),
    texts: rows.map((row) =>
      buildRowText(row, highlighter.getTokens(row.line.number), getDrawnRange(row, columns)),
    ),
    labels: rows
      .filter((row) => row.isLineStart)
      .map((row) => ({
        rowIndex: row.index - rows[0].index,
        lineNumber: row.line.number,
        isCurrent: isCaretLine(row, state),
        severity: getLineSeverity(row, squiggles),
      })),
    decorations: buildDecorations(rows, { state, squiggles, bracketOffsets, columns }),
  };
}

/** Returns `tile` with each unchanged part taken from `previous`, so that React can skip it. */
export function reuseUnchangedParts(previous: Tile, tile: Tile): Tile {
  const merged = {
    ...tile,
    texts: reuseArray(
      previous.texts,
      tile.texts,
      (left, right) => left.signature === right.signature,
    ),
    labels: reuseArray(previous.labels, tile.labels, shallow),
    decorations: reuseArray(previous.decorations, tile.decorations, shallow),
  };
  return shallow(previous, merged) ? previous : merged;
}

function reuseArray<Item>(
  previous: Item[],
  items: Item[],
  areEqual: (first: Item, second: Item) => boolean,
): Item[] {
  const isUnchanged =
    previous.length === items.length &&
    items.every((item, index) => areEqual(previous[index], item));
  return isUnchanged ? previous : items;
}

/** Returns the highest severity among the squiggles that start in the row's line. */
function getLineSeverity({ line }: Row, squiggles: Squiggle[]): LineLabel['severity'] {
  const severities = squiggles
    .filter(({ from }) => from >= line.from && from <= line.from + line.text.length)
    .map(({ severity }) => severity);
  return severities.includes('error') ? 'error' : (severities[0] ?? null);
}
