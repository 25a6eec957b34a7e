import { writeFileSync } from 'node:fs';
import type { FindOptions } from '@/lib/find/findMatch';
import type { FileContents } from '../../test/support/files';
import { openTestProject } from '../../test/support/openTestProject';
import { createFindStore } from './findStore';

async function openFind(files: FileContents) {
  const app = await openTestProject(files);
  const getFind = app.container.get(createFindStore).getState;

  function runSearch(options: Partial<FindOptions>) {
    getFind().updateOptions(options);
    return getFind().runSearch();
  }

  return { ...app, getFind, runSearch };
}

test('searches the unsaved text of a file that is not Java', async () => {
  const { prependText, resolvePath, runSearch, getFind } = await openFind({ 'notes.txt': '' });
  await prependText('notes.txt', 'needle');
  writeFileSync(resolvePath('notes.txt'), 'a conflict keeps the buffer unsaved');

  await runSearch({ query: 'needle' });

  expect(getFind().result?.matches).toMatchObject([{ path: 'notes.txt', line: 1 }]);
});

test('a new query replaces a catastrophic one', async () => {
  const { runSearch, getFind } = await openFind({ 'a.txt': `${'a'.repeat(200)} needle` });

  await Promise.all([
    runSearch({ query: '(.*a){30}b', isRegex: true }),
    runSearch({ query: 'needle' }),
  ]);

  expect(getFind()).toMatchObject({ error: null, result: { matches: [{ col: 202 }] } });
});

test("takes the editor's selection as the query", async () => {
  const { getDocuments, getFind } = await openFind({ 'a.txt': 'one two' });
  await getDocuments().openFile('a.txt');
  getDocuments().getDocument('a.txt')?.revealRange(4, 7);

  getFind().openFind();

  expect(getFind().options.query).toBe('two');
});
