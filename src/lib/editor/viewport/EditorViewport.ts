import type { Transaction } from '@codemirror/state';
import { shallow } from 'zustand/vanilla/shallow';
import { Emitter, type Unsubscribe } from '../../Emitter';
import { clamp } from '../clamp';
import type { EditorDocument, ScrollPosition } from '../EditorDocument';
import { Geometry, type Point, type ViewportOptions } from './Geometry';
import type { Range } from './rowText';
import { roundUpToTile, ScrollAxis, TILE_SIZE } from './ScrollAxis';
import type { Tile } from './tile';
import { TileCache } from './TileCache';

/** Rows are drawn from one step before the visible columns to one step after them. */
const COLUMN_STEP = 64;
/** The space that the caret needs at the right edge. */
const CARET_MARGIN = 4;
const SCROLL_IDLE_MS = 150;

/** What the editor shows of a document: the scroll position, the geometry and the tiles. */
export class EditorViewport {
  readonly vertical = new ScrollAxis();
  readonly horizontal = new ScrollAxis();
  geometry: Geometry;
  /** Whether the user is dragging or has flung the text. */
  isScrolling = false;

  private readonly changes = new Emitter();
  private readonly tiles = new TileCache();
  private drawnColumns: Range = { from: 0, to: 0 };
  /** The widest row seen so far. Measuring every line would make opening a file slow. */
  private columnCount = 0;
  /** Where a resize, such as the first layout or the keyboard opening, must keep the caret. */
  private caretTracking: 'none' | 'visible' | 'centered' = 'none';
  private scrollIdleTimer: ReturnType<typeof setTimeout> | undefined;
  private highlightTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    public document: EditorDocument,
    public options: ViewportOptions,
  ) {
    this.geometry = new Geometry(document.state, options);
    this.resizeContent();
    this.updateDrawnColumns();
  }

  readonly subscribe = (listener: () => void): Unsubscribe => this.changes.subscribe(listener);

  /** Shows `document` where it was last scrolled to, until the returned function is called. */
  attach(document: EditorDocument): () => void {
    this.document = document;
    this.columnCount = 0;
    this.isScrolling = false;
    this.caretTracking = 'none';
    this.update(() => {
      if (document.scrollPosition) this.restoreScrollPosition(document.scrollPosition);
      else this.centerCaret();
    });
    const unsubscribe = document.subscribe((transaction) => this.handleTransaction(transaction));
    return () => {
      unsubscribe();
      clearTimeout(this.scrollIdleTimer);
      clearTimeout(this.highlightTimer);
      document.scrollPosition = this.getScrollPosition();
    };
  }

  /** Keeps the same text at the top edge. */
  setOptions(options: ViewportOptions): void {
    if (shallow(options, this.options)) return;
    const scrollPosition = this.getScrollPosition();
    this.options = options;
    this.update(() => {
      this.restoreScrollPosition(scrollPosition);
      if (this.caretTracking === 'centered') this.centerCaret();
      else if (this.caretTracking === 'visible') this.revealCaret();
    });
  }

  getTile(index: number): Tile {
    return this.tiles.getTile(index, this.document, this.drawnColumns, () =>
      this.geometry.getTileRows(this.document.state.doc, index),
    );
  }

  /** Returns the top of a caret at `offset`, relative to the viewport's top left corner. */
  getPoint(offset: number): Point {
    const { doc } = this.document.state;
    const { x, y } = this.geometry.getPoint(doc, clamp(offset, 0, doc.length));
    return { x: x - this.horizontal.position, y: y - this.vertical.position };
  }

  /** The inverse of `getPoint`. */
  getOffset({ x, y }: Point, round = Math.round): number {
    const point = { x: x + this.horizontal.position, y: y + this.vertical.position };
    return this.geometry.getOffset(this.document.state.doc, point, round);
  }

  /** Returns whether at least half of the row of `offset` is between the top and bottom edges. */
  isRowVisible(offset: number): boolean {
    const middle = this.getPoint(offset).y + this.geometry.rowHeight / 2;
    return middle >= 0 && middle <= this.options.height;
  }

  scrollBy({ x, y }: Point): void {
    this.caretTracking = 'none';
    this.horizontal.scrollTo(this.horizontal.position + x);
    this.vertical.scrollTo(this.vertical.position + y);
    this.publish();
  }

  handleNativeScroll(axis: ScrollAxis, offset: number): void {
    if (!axis.handleNativeScroll(offset)) return;
    this.isScrolling = true;
    this.caretTracking = 'none';
    clearTimeout(this.scrollIdleTimer);
    this.scrollIdleTimer = setTimeout(() => {
      this.isScrolling = false;
      // Moving an origin would stop a fling, so it waits until now.
      this.scrollBy({ x: 0, y: 0 });
    }, SCROLL_IDLE_MS);
    this.publish();
  }

  private handleTransaction(transaction: Transaction): void {
    this.update(() => {
      if (!transaction.scrollIntoView) return;
      const isJump = transaction.isUserEvent('select.reveal');
      if (isJump && !this.isRowVisible(this.caretOffset)) this.centerCaret();
      else this.revealCaret();
    });
  }

  private get caretOffset(): number {
    return this.document.state.selection.main.head;
  }

  /** Lays the document out again, lets `adjustScroll` scroll in the new layout, and notifies. */
  private update(adjustScroll: () => void): void {
    const geometry = new Geometry(this.document.state, this.options, this.geometry);
    if (!shallow({ ...geometry }, { ...this.geometry })) this.geometry = geometry;
    this.tiles.invalidate();
    this.resizeContent();
    adjustScroll();
    this.publish();
  }

  private publish(): void {
    this.tiles.trim();
    this.updateDrawnColumns();
    const { position } = this.vertical;
    const endIndex = (position + this.options.height) / TILE_SIZE;
    for (let index = Math.floor(position / TILE_SIZE); index < endIndex; index++) {
      this.growContentWidth(this.getTile(index).columnCount);
    }
    this.scheduleHighlighting();
    this.changes.emit();
  }

  private resizeContent(): void {
    const { width, height, wordWrap } = this.options;
    const { geometry } = this;
    const textHeight = geometry.getRowTop(geometry.layout.countRows(this.document.state.doc));
    this.vertical.resize(roundUpToTile(textHeight + TILE_SIZE / 2), height);
    const textWidth = geometry.getColumnLeft(this.columnCount) + CARET_MARGIN;
    const fitsWidth = wordWrap || textWidth <= width;
    this.horizontal.resize(fitsWidth ? width : roundUpToTile(textWidth + TILE_SIZE / 2), width);
  }

  private growContentWidth(columnCount: number): void {
    if (columnCount <= this.columnCount) return;
    this.columnCount = columnCount;
    this.resizeContent();
  }

  private updateDrawnColumns(): void {
    const getStep = (x: number): number =>
      Math.floor(x / this.geometry.characterWidth / COLUMN_STEP);
    const firstStep = getStep(this.horizontal.position) - 1;
    const columns = {
      // The current line's background also fills the column beside the gutter.
      from: Math.max(firstStep * COLUMN_STEP, -1),
      to: (firstStep + getStep(this.options.width) + 4) * COLUMN_STEP,
    };
    if (shallow(columns, this.drawnColumns)) return;
    this.drawnColumns = columns;
    this.tiles.invalidate();
  }

  private centerCaret(): void {
    const { y } = this.geometry.getPoint(this.document.state.doc, this.caretOffset);
    this.vertical.scrollTo(y - this.options.height / 2);
    this.horizontal.scrollTo(0);
    this.revealCaret();
    this.caretTracking = 'centered';
  }

  private revealCaret(): void {
    const { width, height } = this.options;
    const { rowHeight, characterWidth, gutterWidth } = this.geometry;
    const { x, y } = this.geometry.getPoint(this.document.state.doc, this.caretOffset);
    this.caretTracking = 'visible';

    const margin = clamp((height - rowHeight) / 2, 0, rowHeight);
    this.vertical.scrollTo(
      clamp(this.vertical.position, y + rowHeight + margin - height, y - margin),
    );

    // Jumping by a third of the width avoids a scroll on each of the next keystrokes.
    this.growContentWidth(Math.round((x - gutterWidth) / characterWidth));
    const maxX = width - CARET_MARGIN;
    const visibleX = x - this.horizontal.position;
    if (visibleX < gutterWidth || visibleX > maxX) {
      this.horizontal.scrollTo(x <= maxX ? 0 : x - (width * 2) / 3);
    }
  }

  private getScrollPosition(): ScrollPosition {
    const { geometry, vertical, horizontal } = this;
    const row = geometry.getRowAtHeight(this.document.state.doc, vertical.position);
    return {
      offset: row.from,
      rowFraction: geometry.getRowPosition(vertical.position) - row.index,
      column: horizontal.position / geometry.characterWidth,
    };
  }

  private restoreScrollPosition({ offset, rowFraction, column }: ScrollPosition): void {
    const { rowHeight, characterWidth, gutterWidth } = this.geometry;
    const { y } = this.getPoint(offset);
    this.vertical.scrollTo(this.vertical.position + y + rowFraction * rowHeight);
    if (column > 0 && this.columnCount === 0) {
      this.growContentWidth(column + (this.options.width - gutterWidth) / characterWidth);
    }
    this.horizontal.scrollTo(column * characterWidth);
  }

  /** After a distant jump, parses the text above the viewport in slices until its tokens are exact. */
  private scheduleHighlighting(): void {
    clearTimeout(this.highlightTimer);
    if (this.isScrolling) return;
    const { highlighter, state } = this.document;
    const { line } = this.geometry.getRowAtHeight(state.doc, this.vertical.position);
    if (!highlighter.needsCorrection(line.number)) return;
    this.highlightTimer = setTimeout(() => {
      highlighter.advanceCheckpoint();
      if (highlighter.needsCorrection(line.number)) this.scheduleHighlighting();
      else this.update(() => {});
    });
  }
}
