import { clearSnippet, nextSnippetField, prevSnippetField } from '@codemirror/autocomplete';
import {
  copyLineDown,
  cursorCharBackwardLogical,
  cursorCharForwardLogical,
  cursorDocEnd,
  cursorDocStart,
  deleteGroupBackward,
  deleteGroupForward,
  indentLess,
  moveLineDown,
  moveLineUp,
  redo,
  selectAll,
  selectCharBackwardLogical,
  selectCharForwardLogical,
  selectDocEnd,
  selectDocStart,
  simplifySelection,
  toggleComment,
  undo,
} from '@codemirror/commands';
import type { EditorDocument } from '../EditorDocument';
import type { Shortcut } from '../input/textField';
import type { EditorViewport } from '../viewport/EditorViewport';
import { deleteBackward, insertIndentation, insertLineBreak, toStateCommand } from './editing';
import {
  moveByPage,
  moveByRows,
  moveByWord,
  moveCaret,
  moveToLineEnd,
  moveToLineStart,
  type Movement,
} from './movement';

type Keymap = Record<string, (viewport: EditorViewport) => void>;

/** Keys that edit the hidden field on every keyboard, and are recognized by that edit. */
const TEXT_KEYMAP: Keymap = {
  Enter: runFirst(insertLineBreak),
  Backspace: runFirst(deleteBackward),
};

/** A key's name lists its modifiers in the order Ctrl, Alt, Shift. */
const SHORTCUT_KEYMAP: Keymap = {
  Tab: runFirst(nextSnippetField, insertIndentation),
  'Shift-Tab': runFirst(prevSnippetField, indentLess),
  Escape: runFirst(clearSnippet, simplifySelection),
  ArrowLeft: runFirst(cursorCharBackwardLogical),
  'Shift-ArrowLeft': runFirst(selectCharBackwardLogical),
  ArrowRight: runFirst(cursorCharForwardLogical),
  'Shift-ArrowRight': runFirst(selectCharForwardLogical),
  ...bindMovement('', 'ArrowUp', (viewport) => moveByRows(viewport, -1)),
  ...bindMovement('', 'ArrowDown', (viewport) => moveByRows(viewport, 1)),
  ...bindMovement('', 'PageUp', (viewport) => moveByPage(viewport, -1)),
  ...bindMovement('', 'PageDown', (viewport) => moveByPage(viewport, 1)),
  ...bindMovement('', 'Home', moveToLineStart),
  ...bindMovement('', 'End', moveToLineEnd),
  ...bindMovement('Ctrl-', 'ArrowLeft', (viewport) => moveByWord(viewport, -1)),
  ...bindMovement('Ctrl-', 'ArrowRight', (viewport) => moveByWord(viewport, 1)),
  'Ctrl-Home': runFirst(cursorDocStart),
  'Ctrl-Shift-Home': runFirst(selectDocStart),
  'Ctrl-End': runFirst(cursorDocEnd),
  'Ctrl-Shift-End': runFirst(selectDocEnd),
  'Ctrl-Backspace': runFirst(toStateCommand(deleteGroupBackward)),
  'Ctrl-Delete': runFirst(toStateCommand(deleteGroupForward)),
  'Alt-ArrowUp': runFirst(moveLineUp),
  'Alt-ArrowDown': runFirst(moveLineDown),
  'Ctrl-a': runFirst(selectAll),
  'Ctrl-d': runFirst(copyLineDown),
  'Ctrl-z': runFirst(undo),
  'Ctrl-Shift-z': runFirst(redo),
  'Ctrl-y': runFirst(redo),
  'Ctrl-/': runFirst(toggleComment),
  // Spanish layouts have the slash on Shift+7.
  'Ctrl-Shift-7': runFirst(toggleComment),
};

export const EDITING_SHORTCUT_NAMES = Object.keys(SHORTCUT_KEYMAP);

/** Does nothing for a `keyName` that has no command. */
export function runKeyCommand(viewport: EditorViewport, keyName: string): void {
  (TEXT_KEYMAP[keyName] ?? SHORTCUT_KEYMAP[keyName])?.(viewport);
}

export function parseShortcut(keyName: string): Shortcut {
  const parts = keyName.split('-');
  const key = parts[parts.length - 1];
  return {
    key: key === 'Space' ? ' ' : key,
    ctrlKey: parts.includes('Ctrl'),
    altKey: parts.includes('Alt'),
    shiftKey: parts.includes('Shift'),
  };
}

/** Tries `commands` in order until one applies. */
function runFirst(...commands: ((document: EditorDocument) => boolean)[]): Keymap[string] {
  return ({ document }) => commands.some((command) => command(document));
}

/** Binds `move` to the key, and to the key with Shift as an extension of the selection. */
function bindMovement(modifiers: string, key: string, move: Movement): Keymap {
  return {
    [`${modifiers}${key}`]: (viewport) => moveCaret(viewport, move, false),
    [`${modifiers}Shift-${key}`]: (viewport) => moveCaret(viewport, move, true),
  };
}
