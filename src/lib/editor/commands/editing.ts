import { deleteBracketPair, insertBracket } from '@codemirror/autocomplete';
import { deleteCharBackward, indentMore, insertNewlineAndIndent } from '@codemirror/commands';
import { indentUnit } from '@codemirror/language';
import type { StateCommand } from '@codemirror/state';
import type { EditorDocument } from '../EditorDocument';
import type { RelativeEdit } from '../input/inputWindow';

const JAVADOC_LINE = /^(\s*)(\/\*\*|\*)(?:\s|$)/;

/** CodeMirror types its deletion commands for a view, but they use only `state` and `dispatch`. */
export function toStateCommand(command: typeof deleteCharBackward): StateCommand {
  return command as StateCommand;
}

/** Inserts one typed character, closing or stepping over brackets and quotes. */
export function typeCharacter(document: EditorDocument, character: string): void {
  if (document.state.readOnly) return;
  const transaction = insertBracket(document.state, character);
  if (transaction) document.dispatch(transaction);
  else replaceSelection(document, character, 'input.type');
}

export function replaceSelection(document: EditorDocument, text: string, userEvent: string): void {
  replaceAroundSelection(document, { deleteBefore: 0, deleteAfter: 0, insert: text }, userEvent);
}

/** Applies a keyboard's edit. Enter and Backspace go to `pressKey`, like any other named key. */
export function applyKeyboardEdit(
  document: EditorDocument,
  edit: RelativeEdit,
  pressKey: (keyName: string) => void,
): void {
  const { deleteBefore, deleteAfter, insert } = edit;
  const isInsertion = deleteBefore === 0 && deleteAfter === 0;
  if (isInsertion && insert === '\n') {
    pressKey('Enter');
  } else if (isInsertion && insert.length === 1) {
    typeCharacter(document, insert);
  } else if (deleteBefore === 1 && deleteAfter === 0 && insert === '') {
    pressKey('Backspace');
  } else if (insert === '') {
    replaceAroundSelection(document, edit, deleteAfter > 0 ? 'delete.forward' : 'delete.backward');
  } else {
    replaceAroundSelection(document, edit, 'input.type');
  }
}

export function deleteBackward(document: EditorDocument): boolean {
  return deleteBracketPair(document) || toStateCommand(deleteCharBackward)(document);
}

/** Indents the selected lines or, after other text on the line, inserts one level of indentation. */
export function insertIndentation(document: EditorDocument): boolean {
  const { state } = document;
  const { empty, head } = state.selection.main;
  const textBefore = state.sliceDoc(state.doc.lineAt(head).from, head);
  if (!empty || textBefore.trim() === '') return indentMore(document);
  replaceSelection(document, state.facet(indentUnit), 'input.indent');
  return true;
}

/** Starts an indented line, which inside a Javadoc comment begins with `*`. */
export function insertLineBreak(document: EditorDocument): boolean {
  const { state, highlighter } = document;
  const { from } = state.selection.main;
  const line = state.doc.lineAt(from);
  const textBefore = state.sliceDoc(line.from, from);
  const match = JAVADOC_LINE.exec(textBefore);
  if (!match || textBefore.includes('*/')) return insertNewlineAndIndent(document);

  const [, indentation, marker] = match;
  const token = highlighter.getTokens(line.number).find(({ end }) => end > indentation.length);
  if (token?.kind !== 'comment') return insertNewlineAndIndent(document);
  replaceSelection(document, `\n${indentation}${marker === '*' ? '' : ' '}* `, 'input');
  return true;
}

export function replaceCaretLine({ state, dispatch }: EditorDocument, text: string): void {
  const { from, to } = state.doc.lineAt(state.selection.main.head);
  const insert = state.toText(text);
  dispatch({
    changes: { from, to, insert },
    selection: { anchor: from + insert.length },
    userEvent: 'input.line',
  });
}

/** CodeMirror's `deleteLine` needs its DOM view. */
export function deleteCaretLine({ state, dispatch }: EditorDocument): void {
  const { from, to } = state.doc.lineAt(state.selection.main.head);
  const isLastLine = to === state.doc.length;
  dispatch({
    changes: isLastLine ? { from: Math.max(from - 1, 0), to } : { from, to: to + 1 },
    userEvent: 'delete.line',
  });
}

function replaceAroundSelection(
  { state, dispatch }: EditorDocument,
  edit: RelativeEdit,
  userEvent: string,
): void {
  if (state.readOnly) return;
  const from = Math.max(state.selection.main.from - edit.deleteBefore, 0);
  const to = Math.min(state.selection.main.to + edit.deleteAfter, state.doc.length);
  // `toText` turns CRLF into one line break, so its length can differ from the string's.
  const insert = state.toText(edit.insert);
  dispatch({
    changes: { from, to, insert },
    selection: { anchor: from + insert.length },
    scrollIntoView: true,
    userEvent,
  });
}
