import { ColumnMap } from './ColumnMap';

export interface LineLayout {
  columns: ColumnMap;
  /** The index at which each row starts. The first is 0. */
  rowStarts: number[];
  /** The column at which the rows after the first begin. */
  hangingIndent: number;
}

const CONTINUATION_COLUMNS = 2;

/** Breaks `text` into rows of at most `wrapColumn` columns, which is at least twice `tabSize`. */
export function layOutLine(text: string, tabSize: number, wrapColumn: number): LineLayout {
  const columns = new ColumnMap(text, tabSize);
  const rowStarts = [0];
  if (columns.columnCount <= wrapColumn) return { columns, rowStarts, hangingIndent: 0 };

  const indentation = columns.getColumn(text.search(/\S|$/));
  const hangingIndent = Math.min(indentation + CONTINUATION_COLUMNS, Math.floor(wrapColumn / 2));
  let start = 0;
  let endColumn = wrapColumn;
  while (endColumn < columns.columnCount) {
    start = findBreak(text, start, columns.getIndex(endColumn, Math.floor));
    rowStarts.push(start);
    endColumn = columns.getColumn(start) + wrapColumn - hangingIndent;
  }
  return { columns, rowStarts, hangingIndent };
}

/** Prefers a break between words, unless it would leave the row less than half full. */
function findBreak(text: string, start: number, limit: number): number {
  for (let index = limit; index > (start + limit) / 2; index--) {
    const followsSeparator = ' \t,('.includes(text[index - 1]) && !' )'.includes(text[index]);
    if (followsSeparator || text[index] === '.') return index;
  }
  return limit;
}
