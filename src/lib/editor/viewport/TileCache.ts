import type { EditorDocument } from '../EditorDocument';
import { findBracketPair } from '../highlight/findBracketPair';
import type { Row } from '../layout/TextLayout';
import type { Range } from './rowText';
import { buildTile, reuseUnchangedParts, type Tile } from './tile';

/** Several times the number of tiles that the list keeps mounted. */
const MAX_TILE_COUNT = 128;

/** Builds each tile at most once between two calls of `invalidate`. */
export class TileCache {
  private tiles = new Map<number, Tile>();
  private previousTiles = new Map<number, Tile>();
  private bracketOffsets: number[] | null = null;

  invalidate(): void {
    this.bracketOffsets = null;
    if (this.tiles.size === 0) return;
    this.previousTiles = this.tiles;
    this.tiles = new Map();
  }

  /** Lets go of the tiles that a long scroll has passed. */
  trim(): void {
    if (this.tiles.size > MAX_TILE_COUNT) this.invalidate();
  }

  getTile(index: number, document: EditorDocument, columns: Range, getRows: () => Row[]): Tile {
    const cachedTile = this.tiles.get(index);
    if (cachedTile) return cachedTile;

    const { state, highlighter } = document;
    const { empty, head } = state.selection.main;
    this.bracketOffsets ??= empty ? findBracketPair(state.doc, highlighter, head) : [];
    const newTile = buildTile(getRows(), {
      document,
      columns,
      bracketOffsets: this.bracketOffsets,
    });
    const previousTile = this.previousTiles.get(index);
    const tile = previousTile ? reuseUnchangedParts(previousTile, newTile) : newTile;
    this.tiles.set(index, tile);
    return tile;
  }
}
