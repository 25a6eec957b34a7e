import type { EditorDocument } from '../EditorDocument';
import { findBracketPair } from '../highlight/findBracketPair';
import type { Row } from '../layout/TextLayout';
import type { Range } from './rowText';
import { buildTile, reuseUnchangedParts, type Tile } from './tile';

/** Several times the number of tiles that the list keeps mounted. */
const MAX_TILE_COUNT = 64;

/** Builds each tile at most once between two calls of `invalidate`. */
export class TileCache {
  private readonly entries = new Map<number, { tile: Tile; version: number }>();
  private version = 0;
  private bracketOffsets: number[] | null = null;

  invalidate(): void {
    this.version++;
    this.bracketOffsets = null;
  }

  getTile(index: number, document: EditorDocument, columns: Range, getRows: () => Row[]): Tile {
    const entry = this.entries.get(index);
    if (entry?.version === this.version) return entry.tile;

    const { state, highlighter } = document;
    const { empty, head } = state.selection.main;
    this.bracketOffsets ??= empty ? findBracketPair(state.doc, highlighter, head) : [];
    const newTile = buildTile(getRows(), {
      document,
      columns,
      bracketOffsets: this.bracketOffsets,
    });
    const tile = entry ? reuseUnchangedParts(entry.tile, newTile) : newTile;

    this.entries.delete(index);
    this.entries.set(index, { tile, version: this.version });
    if (this.entries.size > MAX_TILE_COUNT) {
      const [oldestIndex] = this.entries.keys();
      this.entries.delete(oldestIndex);
    }
    return tile;
  }
}
