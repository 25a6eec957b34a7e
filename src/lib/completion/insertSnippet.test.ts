import { EditorState } from '@codemirror/state';
import type { OffsetEdit } from '../lsp/positions';
import { insertSnippet } from './insertSnippet';

/** Inserts `snippet` at the end of `text`, and returns the result with the selection in brackets. */
function appendSnippet(text: string, snippet: string, additionalEdits: OffsetEdit[] = []) {
  const state = EditorState.create({ doc: text });
  const { newDoc, newSelection } = state.update(
    insertSnippet(state, { from: text.length, to: text.length, insert: snippet }, additionalEdits),
  );
  const { from, to } = newSelection.main;
  return `${newDoc.sliceString(0, from)}[${newDoc.sliceString(from, to)}]${newDoc.sliceString(to)}`;
}

test.each([
  ['length()', 'length()[]'],
  ['println($0)', 'println([])'],
  ['i < ${0:count};', 'i < [count];'],
  ['cost\\$0($0)', 'cost$0([])'],
])('%s expands to %s', (snippet, expectedText) => {
  expect(appendSnippet('', snippet)).toBe(expectedText);
});

test('indents later lines relative to the first', () => {
  expect(appendSnippet('    ', '{\n\t$0\n}')).toBe('    {\n      []\n    }');
});

test('keeps the caret in the snippet when an import is inserted above it', () => {
  expect(appendSnippet('new ', 'A($0)', [{ from: 0, to: 0, insert: 'import a.A;\n' }])).toBe(
    'import a.A;\nnew A([])',
  );
});
