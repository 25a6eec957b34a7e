import { findClusterBreak } from '@codemirror/state';
import { clamp } from '../clamp';
import { findLastIndexAtMost } from './findLastIndexAtMost';

/** A tab, or a grapheme cluster that is not a single character of the editor's font. */
export interface Cluster {
  from: number;
  to: number;
  column: number;
  width: number;
}

/** Matches any character outside the Latin, Cyrillic and punctuation ranges of IBM Plex Mono. */
const CLUSTER_START = /[^\x20-\x7e\xa0-\xac\xae-\u017f\u0400-\u045f–—‘’“”•…€]/g;
/** East Asian wide and fullwidth ranges, emoji, and every character outside the BMP. */
const WIDE_CHARACTER =
  /[\u1100-\u115f\u231a-\u23fa\u2600-\u27bf\u2b1b-\u2b55\u2e80-\ua4cf\uac00-\udbff\uf900-\ufaff\ufe30-\ufe6f\uff00-\uff60\uffe0-\uffe6]|\ufe0f/;

/** Converts between a line's UTF-16 indexes and the columns in which they are drawn. */
export class ColumnMap {
  readonly columnCount: number;
  /** Each character between these clusters is one column wide. Most lines have none. */
  private readonly clusters: Cluster[] = [];

  constructor(
    private readonly text: string,
    tabSize: number,
  ) {
    let index = 0;
    let column = 0;
    CLUSTER_START.lastIndex = 0;
    for (let match = CLUSTER_START.exec(text); match; match = CLUSTER_START.exec(text)) {
      const isTab = match[0] === '\t';
      const extendsPrevious =
        !isTab && match.index > index && findClusterBreak(text, match.index - 1) > match.index;
      const from = extendsPrevious ? match.index - 1 : match.index;
      const to = isTab ? from + 1 : findClusterBreak(text, from);
      column += from - index;
      const width = isTab ? tabSize - (column % tabSize) : measureCluster(text.slice(from, to));
      this.clusters.push({ from, to, column, width });
      column += width;
      index = to;
      CLUSTER_START.lastIndex = to;
    }
    this.columnCount = column + text.length - index;
  }

  /** An `index` inside a cluster has the cluster's first column. */
  getColumn(index: number): number {
    const cluster = this.clusters[findLastIndexAtMost(this.clusters, index, getClusterStart)];
    if (cluster === undefined) return index;
    return index < cluster.to
      ? cluster.column
      : cluster.column + cluster.width + index - cluster.to;
  }

  /**
   * Returns the character boundary for a fractional `column`: the nearest with `Math.round`, or the
   * start of the character that covers it with `Math.floor`.
   */
  getIndex(column: number, round: (value: number) => number): number {
    const cluster = this.clusters[findLastIndexAtMost(this.clusters, column, getClusterColumn)];
    if (cluster === undefined) return clamp(round(column), 0, this.text.length);
    const distance = column - cluster.column;
    if (distance < cluster.width)
      return round(distance / cluster.width) ? cluster.to : cluster.from;
    return Math.min(cluster.to + round(distance - cluster.width), this.text.length);
  }

  /** Returns the clusters that start at an index in `from`..`to`, excluding `to`. */
  getClusters(from: number, to: number): Cluster[] {
    return this.clusters.slice(
      findLastIndexAtMost(this.clusters, from - 1, getClusterStart) + 1,
      findLastIndexAtMost(this.clusters, to - 1, getClusterStart) + 1,
    );
  }
}

function measureCluster(cluster: string): number {
  return WIDE_CHARACTER.test(cluster) ? 2 : 1;
}

function getClusterStart(cluster: Cluster): number {
  return cluster.from;
}

function getClusterColumn(cluster: Cluster): number {
  return cluster.column;
}
