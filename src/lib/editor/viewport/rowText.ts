import { clamp } from '../clamp';
import { sliceSpans, type Span, type Token } from '../highlight/tokenize';
import type { Row } from '../layout/TextLayout';

export interface Range {
  from: number;
  to: number;
}

/** Text that is drawn in its own box, so that nothing before it can shift its position. */
export interface Segment {
  column: number;
  width: number;
  spans: Span[];
  /** Whether this is a single cluster that the system draws with another font. */
  isCluster: boolean;
}

export interface RowText {
  /** Equal for two rows exactly if they look the same. */
  signature: string;
  segments: Segment[];
}

/** Control and zero-width characters, which break compilation without being seen. */
const INVISIBLE_CHARACTER = /^[\0-\x1f\x7f-\x9f\xad\u200b-\u200f\u2028-\u202e\u2060-\u2069\ufeff]/;

/** Returns the document offsets of the part of `row` that lies in the screen columns `columns`. */
export function getDrawnRange(row: Row, columns: Range): Range {
  const getOffset = (column: number): number =>
    clamp(
      row.line.from + row.columns.getIndex(column - row.columnShift, Math.floor),
      row.from,
      row.to,
    );
  return { from: getOffset(columns.from), to: getOffset(columns.to) };
}

export function buildRowText(row: Row, tokens: Token[], drawnRange: Range): RowText {
  const { line, columns, columnShift } = row;
  const segments: Segment[] = [];
  const addRun = (from: number, to: number): void => {
    if (from >= to) return;
    const spans = sliceSpans(line.text, tokens, from, to);
    const column = columns.getColumn(from) + columnShift;
    segments.push({ column, width: to - from, spans, isCluster: false });
  };

  let index = drawnRange.from - line.from;
  const endIndex = drawnRange.to - line.from;
  for (const { from, to, column, width } of columns.getClusters(index, endIndex)) {
    addRun(index, from);
    index = to;
    if (line.text[from] === '\t') continue;
    const [{ kind }] = sliceSpans(line.text, tokens, from, to);
    const text = line.text.slice(from, to).replace(INVISIBLE_CHARACTER, '\ufffd');
    segments.push({
      column: column + columnShift,
      width,
      spans: [{ text, kind }],
      isCluster: true,
    });
  }
  addRun(index, endIndex);
  return { signature: JSON.stringify(segments), segments };
}
