import { truncateSync } from 'node:fs';
import { openTestProject, relaunchProject } from '../../../test/support/openTestProject';

test('opens the main class of a project that was never open', async () => {
  const { getDocuments } = await openTestProject(
    { 'src/app/Start.java': '' },
    { mainClass: 'app.Start' },
  );

  expect(getDocuments().activePath).toBe('src/app/Start.java');
});

test('restores the tabs and the caret at the next launch', async () => {
  const app = await openTestProject({ 'a.txt': 'a', 'b.txt': 'one\ntwo' });
  await app.getDocuments().openFile('a.txt');
  await app.getDocuments().openFile('b.txt', { line: 2, col: 3 });
  await app.getDocuments().saveForBackground();

  const { tabs, getDocument } = (await relaunchProject(app)).getDocuments();

  expect(tabs.map(({ path }) => path)).toEqual(['a.txt', 'b.txt']);
  expect(getDocument('b.txt')?.getCaretPosition()).toEqual({ line: 2, col: 3 });
});

test('activates the neighbor of a closed tab', async () => {
  const { getDocuments } = await openTestProject({ 'a.txt': '', 'b.txt': '' });
  await getDocuments().openFile('a.txt');
  await getDocuments().openFile('b.txt');

  await getDocuments().closeTab('b.txt');

  expect(getDocuments().activePath).toBe('a.txt');
});

test('saves a dirty tab to its new path after its directory is renamed', async () => {
  const { prependText, getDocuments, readFile } = await openTestProject({ 'old/a.txt': 'a' });
  await prependText('old/a.txt', '1');

  await getDocuments().renamePath('old', 'new');
  await getDocuments().closeTab('new/a.txt');

  expect(readFile('new/a.txt')).toBe('1a');
});

test.each([
  [16, 'FILE_BINARY'],
  [64 * 1024 * 1024 + 1, 'FILE_TOO_LARGE'],
])('refuses a file of %d zero bytes by name, with %s', async (size, code) => {
  const { getDocuments, resolvePath } = await openTestProject({ 'data.bin': '' });
  truncateSync(resolvePath('data.bin'), size);

  await getDocuments().openFile('data.bin');

  expect(getDocuments().tabs[0].loadError).toMatchObject({ code, details: { name: 'data.bin' } });
});

test('opens a library source read-only', async () => {
  const { getDocuments } = await openTestProject({ 'a.txt': '' });
  const source = { uri: 'jar:/String.java', title: 'String.java', text: 'class String {}' };

  await getDocuments().openReadOnlyDocument(source);

  expect(getDocuments().getDocument(source.uri)?.state.readOnly).toBe(true);
});
