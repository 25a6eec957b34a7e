import type { EditorState } from '@codemirror/state';
import type { FieldContent, FieldSelection } from './textField';

/** Replaces the selection and the text that the field held on either side of it. */
export interface RelativeEdit {
  deletedBefore: string;
  deletedAfter: string;
  insert: string;
}

/** The field holds this many characters on either side of the selection, and at most as many in it. */
export const WINDOW_LENGTH = 256;
/** The field is rewritten once this many characters around the selection differ from the model. */
const CONTEXT_LENGTH = 64;
/** A write moves the native selection at least this far, so that no arrow key can imitate it. */
export const MIN_SELECTION_SHIFT = 32;
const MAX_FIELD_LENGTH = 4096;

/** White space that source files do not contain, so it is never taken for the document's own. */
const END_PADDING = '\u2003';
const REVISION_TAG = /\n#(\d+)#$/;
const LOW_SURROGATE = /[\udc00-\udfff]/;
const SURROGATE_PAIR_OR_INVALID_UNIT = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;

/** Returns the field's content for `state`, with its selection far from `currentSelection`. */
export function createWindow(
  state: EditorState,
  revision: number,
  currentSelection: FieldSelection,
): FieldContent {
  const { before, selected, after } = sliceAroundSelection(state);
  const isNear = Math.abs(before.length - currentSelection.start) < MIN_SELECTION_SHIFT;
  const padding = isNear ? '\n'.repeat(2 * MIN_SELECTION_SHIFT) : '';
  const start = padding.length + before.length;
  return {
    text: `${padding}${before}${selected}${after}\n#${revision}#`,
    selection: { start, end: start + selected.length },
  };
}

/** Returns the revision of the window that `text` derives from, or null if its tag is damaged. */
export function readRevision(text: string): number | null {
  const match = REVISION_TAG.exec(text.slice(-CONTEXT_LENGTH));
  return match ? Number(match[1]) : null;
}

export function isWindowCurrent({ text, selection }: FieldContent, state: EditorState): boolean {
  const { before, selected, after } = sliceAroundSelection(state);
  return (
    text.length <= MAX_FIELD_LENGTH &&
    text.endsWith(before.slice(-CONTEXT_LENGTH), selection.start) &&
    text.slice(selection.start, selection.end) === selected &&
    text.startsWith(after.slice(0, CONTEXT_LENGTH), selection.end)
  );
}

/**
 * Describes the change from `previous` to `current` relative to the previous selection. Where
 * repeated characters make a deletion ambiguous, the current caret decides its direction.
 */
export function diffContent(previous: FieldContent, current: FieldContent): RelativeEdit {
  const { text: oldText, selection } = previous;
  const newText = current.text;

  const maxPrefixLength = Math.min(selection.start, current.selection.end, newText.length);
  let prefixLength = 0;
  while (prefixLength < maxPrefixLength && oldText[prefixLength] === newText[prefixLength]) {
    prefixLength++;
  }

  let oldEnd = oldText.length;
  let newEnd = newText.length;
  while (
    oldEnd > selection.end &&
    newEnd > prefixLength &&
    oldText[oldEnd - 1] === newText[newEnd - 1]
  ) {
    oldEnd--;
    newEnd--;
  }

  // Two different emoji can share either half of their surrogate pairs.
  if (LOW_SURROGATE.test(oldText.charAt(prefixLength))) prefixLength--;
  if (LOW_SURROGATE.test(oldText.charAt(oldEnd))) {
    oldEnd++;
    newEnd++;
  }
  return {
    deletedBefore: oldText.slice(prefixLength, selection.start),
    deletedAfter: oldText.slice(selection.end, oldEnd),
    insert: newText.slice(prefixLength, newEnd),
  };
}

/** The document's ends are padded, so that a deletion there still changes the field. */
function sliceAroundSelection(state: EditorState): Record<'before' | 'selected' | 'after', string> {
  const { from, to } = state.selection.main;
  const slice = (start: number, end: number): string =>
    replaceInvalidUnits(state.sliceDoc(Math.max(start, 0), end));
  return {
    before: slice(from - WINDOW_LENGTH, from).padStart(WINDOW_LENGTH, '\n'),
    selected: slice(from, Math.min(to, from + WINDOW_LENGTH)),
    after: slice(to, to + WINDOW_LENGTH).padEnd(WINDOW_LENGTH, END_PADDING),
  };
}

/** NUL and half a surrogate pair do not survive the conversion to a native string and back. */
function replaceInvalidUnits(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_INVALID_UNIT, (match) =>
    match.length === 2 ? match : '\ufffd',
  );
}
