import {
  CharCategory,
  EditorSelection,
  findClusterBreak,
  type SelectionRange,
} from '@codemirror/state';
import { clamp } from '../clamp';
import { getColumnInRow, getOffsetInRow } from '../layout/TextLayout';
import type { EditorViewport } from '../viewport/EditorViewport';

/** Returns where the caret goes. CodeMirror's commands for these movements need its DOM view. */
export type Movement = (viewport: EditorViewport) => SelectionRange;

type Direction = 1 | -1;

export function moveCaret(viewport: EditorViewport, move: Movement, isExtending: boolean): void {
  const { state, dispatch } = viewport.document;
  const { head, goalColumn } = move(viewport);
  const anchor = isExtending ? state.selection.main.anchor : head;
  dispatch({
    selection: EditorSelection.create([EditorSelection.range(anchor, head, goalColumn)]),
    scrollIntoView: true,
    userEvent: 'select',
  });
}

/** Keeps the column in which a series of vertical moves began, across shorter rows. */
export function moveByRows(viewport: EditorViewport, rowCount: number): SelectionRange {
  const { doc, selection } = viewport.document.state;
  const { layout } = viewport.geometry;
  const row = layout.getRowAt(doc, selection.main.head);
  const goalColumn = selection.main.goalColumn ?? getColumnInRow(row, selection.main.head);
  const targetRow = layout.getRow(doc, row.index + rowCount);
  const documentEdge = rowCount < 0 ? 0 : doc.length;
  const head = targetRow.index === row.index ? documentEdge : getOffsetInRow(targetRow, goalColumn);
  return EditorSelection.range(head, head, goalColumn);
}

export function moveByPage(viewport: EditorViewport, direction: Direction): SelectionRange {
  const visibleRowCount = Math.floor(viewport.options.height / viewport.geometry.rowHeight);
  return moveByRows(viewport, direction * Math.max(visibleRowCount - 1, 1));
}

/** Skips spaces and then one run of word characters or of punctuation. */
export function moveByWord({ document }: EditorViewport, direction: Direction): SelectionRange {
  const { state } = document;
  const { head } = state.selection.main;
  const line = state.doc.lineAt(head);
  const lineEdge = direction > 0 ? line.length : 0;
  let index = head - line.from;
  if (index === lineEdge) {
    return EditorSelection.cursor(clamp(head + direction, 0, state.doc.length));
  }

  const categorize = state.charCategorizer(head);
  let runCategory = CharCategory.Space;
  while (index !== lineEdge) {
    const nextIndex = findClusterBreak(line.text, index, direction > 0);
    const category = categorize(line.text.substring(index, nextIndex));
    if (runCategory !== CharCategory.Space && category !== runCategory) break;
    runCategory = category;
    index = nextIndex;
  }
  return EditorSelection.cursor(line.from + index);
}

/** Alternates between the end of the indentation and the start of the line. */
export function moveToLineStart({ document: { state } }: EditorViewport): SelectionRange {
  const { head } = state.selection.main;
  const line = state.doc.lineAt(head);
  const codeStart = line.from + line.text.search(/\S|$/);
  return EditorSelection.cursor(head === codeStart ? line.from : codeStart);
}

export function moveToLineEnd({ document: { state } }: EditorViewport): SelectionRange {
  return EditorSelection.cursor(state.doc.lineAt(state.selection.main.head).to);
}
