import type { EditorState, Text } from '@codemirror/state';
import { getColumnInRow, getOffsetInRow, TextLayout, type Row } from '../layout/TextLayout';
import { TILE_SIZE } from './ScrollAxis';

export interface Point {
  x: number;
  y: number;
}

/** Every length is in dp. */
export interface ViewportOptions {
  width: number;
  height: number;
  fontSize: number;
  characterWidth: number;
  rowHeight: number;
  wordWrap: boolean;
}

const TOP_PADDING = 6;
/** The space on either side of the line numbers. */
export const GUTTER_PADDING = 12;
const MIN_GUTTER_DIGITS = 2;
const MIN_WRAP_COLUMN = 16;

/** Converts between document offsets and points in the editor's content, which scrolls. */
export class Geometry {
  readonly fontSize: number;
  readonly characterWidth: number;
  readonly rowHeight: number;
  /** Where column 0 starts. */
  readonly gutterWidth: number;
  readonly layout: TextLayout;

  /** Keeps the layout of `previous`, and with it the row index, if it still applies. */
  constructor(state: EditorState, options: ViewportOptions, previous?: Geometry) {
    this.fontSize = options.fontSize;
    this.characterWidth = options.characterWidth;
    this.rowHeight = options.rowHeight;
    const digitCount = Math.max(String(state.doc.lines).length, MIN_GUTTER_DIGITS);
    this.gutterWidth = Math.round(digitCount * this.characterWidth) + 2 * GUTTER_PADDING;

    // The last column stays free for the caret.
    const visibleColumns = Math.floor((options.width - this.gutterWidth) / this.characterWidth) - 1;
    const wrapColumn = options.wordWrap ? Math.max(visibleColumns, MIN_WRAP_COLUMN) : Infinity;
    this.layout =
      previous?.layout.wrapColumn === wrapColumn && previous.layout.tabSize === state.tabSize
        ? previous.layout
        : new TextLayout(state.tabSize, wrapColumn);
  }

  getRowTop(rowIndex: number): number {
    return TOP_PADDING + rowIndex * this.rowHeight;
  }

  /** The inverse of `getRowTop`. The result has a fraction. */
  getRowPosition(y: number): number {
    return (y - TOP_PADDING) / this.rowHeight;
  }

  getColumnLeft(column: number): number {
    return this.gutterWidth + column * this.characterWidth;
  }

  /** Returns the top of a caret at `offset`. */
  getPoint(text: Text, offset: number): Point {
    const row = this.layout.getRowAt(text, offset);
    return { x: this.getColumnLeft(getColumnInRow(row, offset)), y: this.getRowTop(row.index) };
  }

  /** `round` selects the nearest character boundary or, as `Math.floor`, the one before `x`. */
  getOffset(text: Text, { x, y }: Point, round = Math.round): number {
    const row = this.getRowAtHeight(text, y);
    return getOffsetInRow(row, (x - this.gutterWidth) / this.characterWidth, round);
  }

  getRowAtHeight(text: Text, y: number): Row {
    return this.layout.getRow(text, Math.floor(this.getRowPosition(y)));
  }

  getTileRows(text: Text, tileIndex: number): Row[] {
    const getFirstRowIndex = (index: number): number =>
      Math.max(Math.ceil(this.getRowPosition(index * TILE_SIZE)), 0);
    return this.layout.getRows(text, getFirstRowIndex(tileIndex), getFirstRowIndex(tileIndex + 1));
  }
}
