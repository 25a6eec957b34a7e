import type { Text } from '@codemirror/state';

/** A line and the 0-based index of its first row. */
export interface LineStart {
  lineNumber: number;
  rowIndex: number;
}

/**
 * Maps wrapped lines to rows. Row counts are memoized on the nodes of the immutable rope. An edit
 * replaces only the nodes on one path, so the next lookup recounts at most one leaf of 32 lines.
 */
export class RowIndex {
  private readonly rowCounts = new WeakMap<Text, number>();

  constructor(private readonly countLineRows: (line: string) => number) {}

  countRows(node: Text): number {
    let rowCount = this.rowCounts.get(node);
    if (rowCount === undefined) {
      rowCount = node.children
        ? node.children.reduce((sum, child) => sum + this.countRows(child), 0)
        : node.toJSON().reduce((sum, line) => sum + this.countLineRows(line), 0);
      this.rowCounts.set(node, rowCount);
    }
    return rowCount;
  }

  /** Returns the last line of `text` whose `key` is at most `value`. */
  findLine(text: Text, key: keyof LineStart, value: number): LineStart {
    const start = { lineNumber: 1, rowIndex: 0 };
    const skip = (lineCount: number, rowCount: number): boolean => {
      if (start[key] + (key === 'lineNumber' ? lineCount : rowCount) > value) return false;
      start.lineNumber += lineCount;
      start.rowIndex += rowCount;
      return true;
    };

    let node: Text | undefined = text;
    while (node?.children) {
      node = node.children.find((child) => !skip(child.lines, this.countRows(child)));
    }
    node?.toJSON().every((line) => skip(1, this.countLineRows(line)));
    return start;
  }
}
