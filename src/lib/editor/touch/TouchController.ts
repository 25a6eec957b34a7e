import {
  EditorSelection,
  findClusterBreak,
  type EditorState,
  type SelectionRange,
} from '@codemirror/state';
import { clamp } from '../clamp';
import { findTappedSquiggles, getSquiggles, type Squiggle } from '../squiggles';
import type { EditorViewport } from '../viewport/EditorViewport';
import type { Point } from '../viewport/Geometry';
import { setTouchControlsEffect, touchControlsField, type TouchControls } from './touchControls';

export type Handle = 'caret' | 'start' | 'end';

interface Drag {
  /** The range that stays selected, or null while the caret itself is dragged. */
  fixedRange: SelectionRange | null;
  startPoint: Point;
  point: Point;
}

const DOUBLE_TAP_TIMEOUT_MS = 350;
const DOUBLE_TAP_SLOP = 24;
/** A finger that rests on the screen still moves by a few dp. */
const DRAG_SLOP = 6;
/** Taps this close to column 0 are meant for the text, not for the line number. */
const GUTTER_SLOP = 16;
const AUTO_SCROLL_MARGIN = 24;
const AUTO_SCROLL_INTERVAL_MS = 32;

/** Turns taps, long presses and drags into selections. Points are relative to the viewport. */
export class TouchController {
  private lastTap: { point: Point; time: number; selection: EditorSelection } | null = null;
  private drag: Drag | null = null;
  private autoScrollTimer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly viewport: EditorViewport) {}

  private get state(): EditorState {
    return this.viewport.document.state;
  }

  /** Places the caret or, on a double tap, selects a word. Returns the squiggles that were hit. */
  tap(point: Point): Squiggle[] {
    if (this.isSecondTap(point)) {
      this.select(getWordRange(this.state, this.state.selection.main.head), 'menu');
      return [];
    }

    const offset = this.viewport.getOffset(point);
    if (point.x < this.viewport.geometry.gutterWidth - GUTTER_SLOP) return this.tapGutter(offset);
    const squiggles = findTappedSquiggles(this.state, offset);
    this.select(EditorSelection.cursor(offset), squiggles.length > 0 ? 'none' : 'handles', true);
    this.lastTap = { point, time: Date.now(), selection: this.state.selection };
    return squiggles;
  }

  /** Selects the word under `point`. Until `endDrag`, moving the finger extends the selection. */
  startLongPress(point: Point): void {
    const word = getWordRange(this.state, this.viewport.getOffset(point, Math.floor));
    const isPastLineEnd = point.x > this.viewport.getPoint(word.to).x + DOUBLE_TAP_SLOP;
    const range = isPastLineEnd ? EditorSelection.cursor(this.viewport.getOffset(point)) : word;
    this.select(range, 'handles');
    this.drag = { fixedRange: range, startPoint: point, point };
  }

  startHandleDrag(handle: Handle): void {
    const { from, to } = this.state.selection.main;
    const [draggedOffset, fixedOffset] = handle === 'start' ? [from, to] : [to, from];
    const { x, y } = this.viewport.getPoint(draggedOffset);
    const point = { x, y: y + this.viewport.geometry.rowHeight / 2 };
    const fixedRange = handle === 'caret' ? null : EditorSelection.cursor(fixedOffset);
    this.drag = { fixedRange, startPoint: point, point };
    this.showControls('handles');
  }

  /** `translation` is how far the finger has moved since the drag started. */
  moveDrag(translation: Point): void {
    const { drag } = this;
    if (drag === null) return;
    const hasMoved = this.autoScrollTimer !== undefined;
    if (!hasMoved && Math.hypot(translation.x, translation.y) < DRAG_SLOP) return;
    drag.point = { x: drag.startPoint.x + translation.x, y: drag.startPoint.y + translation.y };
    this.autoScrollTimer ??= setInterval(() => this.scrollAtEdge(drag), AUTO_SCROLL_INTERVAL_MS);
    this.selectToDragPoint(drag);
  }

  endDrag(): void {
    const isSelecting = Boolean(this.drag?.fixedRange);
    this.cancelDrag();
    if (isSelecting) this.showControls('menu');
  }

  cancelDrag(): void {
    clearInterval(this.autoScrollTimer);
    this.autoScrollTimer = undefined;
    this.drag = null;
  }

  toggleMenu(): void {
    this.showControls(this.state.field(touchControlsField) === 'menu' ? 'handles' : 'menu');
  }

  selectAll(): void {
    this.select(EditorSelection.range(0, this.state.doc.length), 'menu');
  }

  showControls(controls: TouchControls): void {
    this.viewport.document.dispatch({ effects: setTouchControlsEffect.of(controls) });
  }

  private isSecondTap({ x, y }: Point): boolean {
    const { lastTap } = this;
    return (
      lastTap?.selection === this.state.selection &&
      Date.now() - lastTap.time <= DOUBLE_TAP_TIMEOUT_MS &&
      Math.hypot(x - lastTap.point.x, y - lastTap.point.y) <= DOUBLE_TAP_SLOP
    );
  }

  /** A marked line number leads to its problems, even off screen. Any other selects its line. */
  private tapGutter(offset: number): Squiggle[] {
    const { doc } = this.state;
    const line = doc.lineAt(offset);
    const squiggles = getSquiggles(this.state, line.from, line.to).filter(
      ({ from }) => from >= line.from,
    );
    if (squiggles.length > 0) this.select(EditorSelection.cursor(squiggles[0].from), 'none', true);
    else this.select(EditorSelection.range(line.from, Math.min(line.to + 1, doc.length)), 'menu');
    return squiggles;
  }

  /** Scrolls faster the further the finger is into the margin or past the edge. */
  private scrollAtEdge(drag: Drag): void {
    const { options, geometry } = this.viewport;
    const { x, y } = drag.point;
    const distance = {
      x: x - clamp(x, geometry.gutterWidth, options.width - AUTO_SCROLL_MARGIN),
      y: y - clamp(y, AUTO_SCROLL_MARGIN, options.height - AUTO_SCROLL_MARGIN),
    };
    if (distance.x === 0 && distance.y === 0) return;
    this.viewport.scrollBy(distance);
    this.selectToDragPoint(drag);
  }

  private selectToDragPoint({ fixedRange, point }: Drag): void {
    const y = clamp(point.y, 0, this.viewport.options.height);
    const head = this.viewport.getOffset({ x: point.x, y });
    const range = fixedRange ? extendRange(fixedRange, head) : EditorSelection.cursor(head);
    // An empty selection would replace the handle that is being dragged with the caret's.
    if (range.eq(this.state.selection.main) || (fixedRange && range.empty)) return;
    this.select(range, 'handles');
  }

  private select(range: SelectionRange, controls: TouchControls, scrollIntoView = false): void {
    this.viewport.document.dispatch({
      selection: range,
      effects: setTouchControlsEffect.of(controls),
      scrollIntoView,
      userEvent: 'select.pointer',
    });
  }
}

/** Returns the word at `offset`, else the symbol after it, else the empty range at it. */
function getWordRange(state: EditorState, offset: number): SelectionRange {
  const line = state.doc.lineAt(offset);
  const end = line.from + findClusterBreak(line.text, offset - line.from);
  const isSymbol = /\S/.test(state.sliceDoc(offset, end));
  return state.wordAt(offset) ?? EditorSelection.range(offset, isSymbol ? end : offset);
}

function extendRange({ from, to }: SelectionRange, head: number): SelectionRange {
  return head < from
    ? EditorSelection.range(to, head)
    : EditorSelection.range(from, Math.max(head, to));
}
