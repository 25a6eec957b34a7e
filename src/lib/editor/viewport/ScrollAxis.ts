import { clamp } from '../clamp';

/** FlashList assumes this height, in dp, for an item that it has not measured. */
export const TILE_SIZE = 200;
/** Android lays views out with 32-bit floats, which misplace rows in a much longer scroll view. */
const MAX_WINDOW_SIZE = 1024 * TILE_SIZE;
/** Native scroll offsets are whole pixels, so they differ from the requested ones by up to this. */
const OFFSET_TOLERANCE = 1;

/** Asks the native scroll view to jump. */
interface ScrollRequest {
  id: number;
  offset: number;
}

/**
 * One scroll direction over content of any size. The native scroll view holds only a window of the
 * content, which starts at `origin`. Content that fits the window never moves the origin.
 */
export class ScrollAxis {
  /** The content coordinate at the viewport's leading edge. */
  position = 0;
  /** The content coordinate of the native scroll view's start, a multiple of `TILE_SIZE`. */
  origin = 0;
  request: ScrollRequest | null = null;
  /** Whether no scroll event has confirmed `request` yet. */
  isAwaitingRequest = false;

  private contentSize = 0;
  private viewportSize = 0;

  get windowSize(): number {
    return Math.min(this.contentSize - this.origin, MAX_WINDOW_SIZE);
  }

  get maxPosition(): number {
    return Math.max(this.contentSize - this.viewportSize, 0);
  }

  resize(contentSize: number, viewportSize: number): void {
    this.contentSize = contentSize;
    this.viewportSize = viewportSize;
    if (this.position > this.maxPosition) this.scrollTo(this.maxPosition);
  }

  /** Also moves the origin if `position` is near an edge of the window or outside it. */
  scrollTo(position: number): void {
    const newPosition = clamp(position, 0, this.maxPosition);
    const newOrigin = this.chooseOrigin(newPosition);
    const isSamePixel = Math.abs(newPosition - this.position) < OFFSET_TOLERANCE / 4;
    if (isSamePixel && newOrigin === this.origin) return;
    this.position = newPosition;
    this.origin = newOrigin;
    this.request = { id: (this.request?.id ?? 0) + 1, offset: newPosition - newOrigin };
    this.isAwaitingRequest = true;
  }

  /** Returns whether the user scrolled. Events that precede a request's effect are ignored. */
  handleNativeScroll(offset: number): boolean {
    const isUnchanged = Math.abs(this.origin + offset - this.position) <= OFFSET_TOLERANCE;
    if (isUnchanged) this.isAwaitingRequest = false;
    if (isUnchanged || this.isAwaitingRequest) return false;
    this.position = clamp(this.origin + offset, 0, this.maxPosition);
    return true;
  }

  expireRequest(): void {
    this.isAwaitingRequest = false;
  }

  private chooseOrigin(position: number): number {
    const offset = position - this.origin;
    if (offset >= MAX_WINDOW_SIZE / 4 && offset <= (MAX_WINDOW_SIZE * 3) / 4) return this.origin;
    const centeredOrigin = roundUpToTile(position - MAX_WINDOW_SIZE / 2);
    return clamp(centeredOrigin, 0, roundUpToTile(this.contentSize - MAX_WINDOW_SIZE));
  }
}

export function roundUpToTile(size: number): number {
  return Math.ceil(size / TILE_SIZE) * TILE_SIZE;
}
