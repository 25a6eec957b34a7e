import { findClusterBreak, type Text } from '@codemirror/state';
import { clamp } from '../clamp';
import { LineCache } from '../LineCache';
import type { ColumnMap } from './ColumnMap';
import { findLastIndexAtMost } from './findLastIndexAtMost';
import { layOutLine, type LineLayout } from './layOutLine';
import { RowIndex, type LineStart } from './RowIndex';

interface DocumentLine {
  number: number;
  from: number;
  text: string;
}

/** One line of the screen: a whole line of the document or, with word wrap, a part of one. */
export interface Row {
  index: number;
  line: DocumentLine;
  /** Offsets in the document. */
  from: number;
  to: number;
  isLineStart: boolean;
  isLineEnd: boolean;
  columns: ColumnMap;
  /** Added to a column of the line to give its column on the screen. */
  columnShift: number;
}

/** Arranges text in rows and columns, for one tab size and one wrap column. */
export class TextLayout {
  private readonly lineLayouts: LineCache<LineLayout>;
  private readonly rowIndex: RowIndex | null;

  /** `wrapColumn` is `Infinity` without word wrap. */
  constructor(
    readonly tabSize: number,
    readonly wrapColumn: number,
  ) {
    this.lineLayouts = new LineCache((line) => layOutLine(line, tabSize, wrapColumn));
    this.rowIndex = Number.isFinite(wrapColumn)
      ? new RowIndex((line) => this.lineLayouts.get(line).rowStarts.length)
      : null;
  }

  countRows(text: Text): number {
    return this.rowIndex?.countRows(text) ?? text.lines;
  }

  /** Returns the rows from `firstIndex` up to, but excluding, `endIndex`, as far as they exist. */
  getRows(text: Text, firstIndex: number, endIndex: number): Row[] {
    if (firstIndex >= this.countRows(text)) return [];
    let { lineNumber, rowIndex } = this.findLineOfRow(text, firstIndex);
    let { from } = text.line(lineNumber);
    const rows: Row[] = [];
    for (const lineText of text.iterLines(lineNumber)) {
      const line = { number: lineNumber++, from, text: lineText };
      const layout = this.lineLayouts.get(lineText);
      const endPart = Math.min(layout.rowStarts.length, endIndex - rowIndex);
      for (let part = Math.max(firstIndex - rowIndex, 0); part < endPart; part++) {
        rows.push(createRow(line, layout, part, rowIndex));
      }
      rowIndex += layout.rowStarts.length;
      if (rowIndex >= endIndex) break;
      from += lineText.length + 1;
    }
    return rows;
  }

  /** Returns the row nearest to `index`. */
  getRow(text: Text, index: number): Row {
    const existingIndex = clamp(index, 0, this.countRows(text) - 1);
    return this.getRows(text, existingIndex, existingIndex + 1)[0];
  }

  /** An `offset` at which a line wraps belongs to the later row. */
  getRowAt(text: Text, offset: number): Row {
    const line = text.lineAt(offset);
    const layout = this.lineLayouts.get(line.text);
    const part = findLastIndexAtMost(layout.rowStarts, offset - line.from, (start) => start);
    const firstRowIndex =
      this.rowIndex?.findLine(text, 'lineNumber', line.number).rowIndex ?? line.number - 1;
    return createRow(line, layout, part, firstRowIndex);
  }

  private findLineOfRow(text: Text, rowIndex: number): LineStart {
    return (
      this.rowIndex?.findLine(text, 'rowIndex', rowIndex) ?? { lineNumber: rowIndex + 1, rowIndex }
    );
  }
}

/** Returns the screen column of `offset`, which is first clamped to `row`. */
export function getColumnInRow(row: Row, offset: number): number {
  return row.columns.getColumn(clamp(offset, row.from, row.to) - row.line.from) + row.columnShift;
}

/** Returns the offset for a screen `column` at which the caret is drawn in `row`. */
export function getOffsetInRow(row: Row, column: number, round = Math.round): number {
  const { line } = row;
  const lastOffset = row.isLineEnd
    ? row.to
    : line.from + findClusterBreak(line.text, row.to - line.from, false);
  const offset = line.from + row.columns.getIndex(column - row.columnShift, round);
  return clamp(offset, row.from, lastOffset);
}

function createRow(
  line: DocumentLine,
  { columns, rowStarts, hangingIndent }: LineLayout,
  part: number,
  firstRowIndex: number,
): Row {
  const isLineEnd = part === rowStarts.length - 1;
  return {
    index: firstRowIndex + part,
    line,
    from: line.from + rowStarts[part],
    to: line.from + (isLineEnd ? line.text.length : rowStarts[part + 1]),
    isLineStart: part === 0,
    isLineEnd,
    columns,
    columnShift: part === 0 ? 0 : hangingIndent - columns.getColumn(rowStarts[part]),
  };
}
