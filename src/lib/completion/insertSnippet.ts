import { isolateHistory } from '@codemirror/commands';
import { indentUnit } from '@codemirror/language';
import type { EditorState, TransactionSpec } from '@codemirror/state';
import type { OffsetEdit } from '../lsp/positions';

/** Captures the text before the first unescaped `$0` or `${0:text}`, that text, and the rest. */
const CARET_PATTERN = /^((?:\\.|[^\\])*?)\$(?:0|\{0:((?:\\.|[^\\}])*)\})([^]*)$/;

/**
 * Returns one undo step that applies `snippetEdit`, whose `insert` is an LSP snippet, and
 * `additionalEdits`. Later lines of the snippet get the indentation of its first line.
 */
export function insertSnippet(
  state: EditorState,
  snippetEdit: OffsetEdit,
  additionalEdits: OffsetEdit[],
): TransactionSpec {
  const { from, to, insert: snippet } = snippetEdit;
  const indentation = /^\s*/.exec(state.doc.lineAt(from).text)?.[0] ?? '';
  const [before, selected, after] = (
    CARET_PATTERN.exec(snippet)?.slice(1) ?? [snippet, '', '']
  ).map((part = '') =>
    part
      .replace(/\\(.)/g, '$1')
      .replaceAll('\t', state.facet(indentUnit))
      .replaceAll('\n', `\n${indentation}`),
  );
  const anchor = state.changes(additionalEdits).mapPos(from, 1) + before.length;

  return {
    changes: [...additionalEdits, { from, to, insert: before + selected + after }],
    selection: { anchor, head: anchor + selected.length },
    annotations: isolateHistory.of('full'),
    scrollIntoView: true,
    userEvent: 'input.complete',
  };
}
