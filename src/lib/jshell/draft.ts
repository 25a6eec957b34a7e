/** The text and selection of the snippet that the user is typing. */
export interface Draft {
  text: string;
  selection: { start: number; end: number };
}

export function createDraft(text: string, cursorOffset = text.length): Draft {
  return { text, selection: { start: cursorOffset, end: cursorOffset } };
}

/** Replaces the text from `startOffset` to the end of the selection, and puts the cursor after it. */
export function insertText(
  { text, selection }: Draft,
  insertion: string,
  startOffset = selection.start,
): Draft {
  const head = text.slice(0, startOffset) + insertion;
  return createDraft(head + text.slice(selection.end), head.length);
}

/**
 * Returns whether the change is an Enter that should evaluate `previousText`. Inside a snippet of
 * several lines, Enter only breaks the line.
 */
export function isSubmittingEnter(previousText: string, text: string): boolean {
  if (text.length !== previousText.length + 1) return false;
  return previousText.includes('\n')
    ? text === `${previousText}\n`
    : text.replace('\n', '') === previousText;
}

/** Removes what was submitted, and keeps anything that was typed while the server checked it. */
export function removeSubmittedText(draft: Draft, submittedText: string): Draft {
  return draft.text.startsWith(submittedText)
    ? createDraft(draft.text.slice(submittedText.length).trimStart())
    : draft;
}

/** Applies an edit at the cursor, before the text field reports the selection that follows it. */
export function replaceText(draft: Draft, text: string): Draft {
  return createDraft(text, Math.max(text.length - (draft.text.length - draft.selection.end), 0));
}
