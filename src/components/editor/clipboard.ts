import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { replaceSelection } from '@/lib/editor/commands/editing';
import type { EditorDocument } from '@/lib/editor/EditorDocument';
import { AppError } from '@/lib/errors';

/** Android passes the clipboard through a 1 MB buffer that the whole process shares. */
const MAX_CLIPBOARD_LENGTH = 250_000;

/** Copies the selection or, if it is empty, the caret's line. Returns the range that was copied. */
export async function copySelection({
  state,
}: EditorDocument): Promise<{ from: number; to: number }> {
  const { main } = state.selection;
  const line = state.doc.lineAt(main.head);
  const from = main.empty ? line.from : main.from;
  const to = main.empty ? Math.min(line.to + 1, state.doc.length) : main.to;
  if (to - from > MAX_CLIPBOARD_LENGTH) {
    throw new AppError(
      'SELECTION_TOO_LARGE',
      `selection length ${to - from} exceeds ${MAX_CLIPBOARD_LENGTH}`,
      { limit: MAX_CLIPBOARD_LENGTH },
    );
  }
  await setStringAsync(state.sliceDoc(from, to));
  return { from, to };
}

/** Deletes nothing unless the copy succeeded and the text did not change meanwhile. */
export async function cutSelection(document: EditorDocument): Promise<void> {
  const { doc } = document.state;
  const range = await copySelection(document);
  if (document.state.readOnly || document.state.doc !== doc) return;
  document.dispatch({ changes: range, scrollIntoView: true, userEvent: 'delete.cut' });
}

export async function pasteClipboard(document: EditorDocument): Promise<void> {
  const text = await getStringAsync();
  if (text !== '') replaceSelection(document, text, 'input.paste');
}
