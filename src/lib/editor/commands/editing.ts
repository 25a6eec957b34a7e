import { deleteBracketPair, insertBracket } from '@codemirror/autocomplete';
import { deleteCharBackward, indentMore, insertNewlineAndIndent } from '@codemirror/commands';
import { indentUnit } from '@codemirror/language';
import { findClusterBreak, type EditorState, type StateCommand } from '@codemirror/state';
import type { EditorDocument } from '../EditorDocument';
import type { RelativeEdit } from '../input/inputWindow';

const JAVADOC_LINE = /^(\s*)(\/\*\*|\*)(?:\s|$)/;

/** CodeMirror types its deletion commands for a view, but they use only `state` and `dispatch`. */
export function toStateCommand(command: typeof deleteCharBackward): StateCommand {
  return command as StateCommand;
}

/** Inserts one typed character, closing or stepping over brackets and quotes. */
export function typeCharacter(document: EditorDocument, character: string): void {
  const { state, dispatch } = document;
  if (state.readOnly) return;
  const { from } = state.selection.main;
  if (character === ')' && isBeforeBalancedParenthesis(state)) {
    dispatch({ selection: { anchor: from + 1 }, scrollIntoView: true, userEvent: 'select' });
    return;
  }
  const isEscaped = /^[^\\]\\$/.test(state.sliceDoc(from - 2, from));
  const transaction = isEscaped ? null : insertBracket(state, character);
  if (transaction) dispatch(transaction);
  else replaceSelection(document, character, 'input.type');
}

export function replaceSelection(
  document: EditorDocument,
  insert: string,
  userEvent: string,
): void {
  replaceAroundSelection(document, { deletedBefore: '', deletedAfter: '', insert }, userEvent);
}

/** Applies a keyboard's edit. Enter and Backspace go to `pressKey`, like any other named key. */
export function applyKeyboardEdit(
  document: EditorDocument,
  edit: RelativeEdit,
  pressKey: (keyName: string) => void,
): void {
  const { deletedBefore, deletedAfter, insert } = edit;
  const isInsertion = deletedBefore === '' && deletedAfter === '';
  const deletesOneCluster = findClusterBreak(deletedBefore, 0) === deletedBefore.length;
  if (isInsertion && insert === '\n') {
    pressKey('Enter');
  } else if (isInsertion && insert.length === 1) {
    typeCharacter(document, insert);
  } else if (deletesOneCluster && deletedAfter === '' && insert === '') {
    pressKey('Backspace');
  } else if (insert === '') {
    replaceAroundSelection(document, edit, deletedAfter ? 'delete.forward' : 'delete.backward');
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

/** Completion inserts parentheses that CodeMirror's `insertBracket` does not know as a pair. */
function isBeforeBalancedParenthesis({ doc, selection: { main } }: EditorState): boolean {
  const { text, from } = doc.lineAt(main.head);
  return (
    main.empty && text[main.head - from] === ')' && text.split('(').length <= text.split(')').length
  );
}

function replaceAroundSelection(
  { state, dispatch }: EditorDocument,
  edit: RelativeEdit,
  userEvent: string,
): void {
  if (state.readOnly) return;
  // The field may have held other text than the document does, so code points are counted.
  const { deletedBefore, deletedAfter } = edit;
  const { main } = state.selection;
  const before = [...state.sliceDoc(Math.max(main.from - 2 * deletedBefore.length, 0), main.from)];
  const after = [...state.sliceDoc(main.to, main.to + 2 * deletedAfter.length)];
  const from = main.from - before.slice(-[...deletedBefore].length).join('').length;
  const to = main.to + after.slice(0, [...deletedAfter].length).join('').length;
  // `toText` turns CRLF into one line break, so its length can differ from the string's.
  const insert = state.toText(edit.insert);
  dispatch({
    changes: { from, to, insert },
    selection: { anchor: from + insert.length },
    scrollIntoView: true,
    userEvent,
  });
}
