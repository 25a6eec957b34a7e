import { undo } from '@codemirror/commands';
import { registerCleanup } from '../../../../test/support/cleanup';
import { createDocument, getMarkedText } from '../../../../test/support/editorModel';
import { FileSearch } from './FileSearch';

async function startSearch(markedText, text, options = {}) {
  const document = createDocument(markedText);
  const search = new FileSearch(document);
  registerCleanup(search.start());
  await search.setOptions({ text, matchCase: false, wholeWord: false, ...options });
  return { document, search };
}

test('selects the first match after the caret', async () => {
  const { search } = await startSearch('ab |ab ab', 'ab');

  expect(search.getStatus()).toEqual({ matchCount: 3, selectedIndex: 1 });
});

test('continues from the last match to the first', async () => {
  const { document, search } = await startSearch('ab |ab', 'ab');

  await search.selectNext();

  expect(getMarkedText(document)).toBe('|ab| ab');
});

test('goes back from the first match to the last', async () => {
  const { document, search } = await startSearch('|ab ab', 'ab');

  await search.selectPrevious();

  expect(getMarkedText(document)).toBe('ab |ab|');
});

test.each([
  [{}, 3],
  [{ matchCase: true }, 2],
  [{ matchCase: true, wholeWord: true }, 1],
])('with the options %j finds %i matches', async (options, expectedCount) => {
  const { search } = await startSearch('año AÑO tamaño', 'año', options);

  expect(search.getStatus().matchCount).toBe(expectedCount);
});

test('takes the query and the replacement literally', async () => {
  const { document, search } = await startSearch('a.b("\\n") axb', '.b("\\n")');

  await search.replaceAll('$&\\t');

  expect(document.state.sliceDoc()).toBe('a$&\\t axb');
});

test('counts each match of a long file once', async () => {
  const { search } = await startSearch('needle \n'.repeat(5) + 'needle '.repeat(30_000), 'needle');

  expect(search.getStatus().matchCount).toBe(30_005);
});

test('moves past a replacement that contains the query', async () => {
  const { document, search } = await startSearch('|a a', 'a');

  await search.replaceSelected('aa');

  expect(getMarkedText(document)).toBe('aa |a|');
});

test('replaces the matches of the current text after an edit', async () => {
  const { document, search } = await startSearch('a', 'a');
  document.dispatch({ changes: { from: 0, insert: 'xa ' } });

  await search.replaceAll('b');

  expect(document.state.sliceDoc()).toBe('xb b');
});

test('undoes Replace all in one step', async () => {
  const { document, search } = await startSearch('a a\na', 'a');
  await search.replaceAll('b');

  undo(document);

  expect(document.state.sliceDoc()).toBe('a a\na');
});

test('replaces nothing in a read-only document', async () => {
  const { document, search } = await startSearch('a', 'a');
  document.setReadOnly(true);

  await search.replaceAll('b');

  expect(document.state.sliceDoc()).toBe('a');
});
