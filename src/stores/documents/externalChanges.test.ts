import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { undo } from '@codemirror/commands';
import { openTestProject } from '../../../test/support/openTestProject';
import { waitUntil } from '../../../test/support/waitUntil';

/** Resolves once the watcher is running, so that only it can report a later change. */
async function openWatchedFile(text: string) {
  const app = await openTestProject({ 'a.txt': text });
  await app.getDocuments().openFile('a.txt');
  await app.workspaceStore.getState().rescanProject();
  await app.getDocuments().reloadFromDisk();
  return app;
}

async function openConflict() {
  const app = await openTestProject({ 'a.txt': 'a' });
  await app.prependText('a.txt', 'mine ');
  writeFileSync(app.resolvePath('a.txt'), 'theirs');
  await app.getDocuments().reloadFromDisk();
  return app;
}

test('reloads a clean file and keeps the caret on its text', async () => {
  const { getDocuments, getText, resolvePath } = await openWatchedFile('one\ntwo');
  await getDocuments().openFile('a.txt', { line: 2, col: 3 });

  writeFileSync(resolvePath('a.txt'), 'zero\none\ntwo');
  await waitUntil(() => getText('a.txt') === 'zero\none\ntwo');

  expect(getDocuments().getDocument('a.txt')?.getCaretPosition()).toEqual({ line: 3, col: 3 });
});

test("treats another app's save by rename as a change", async () => {
  const { getDocuments, getText, resolvePath } = await openWatchedFile('old');

  renameSync(resolvePath('a.txt'), resolvePath('a.txt~'));
  writeFileSync(resolvePath('a.txt'), 'new');
  await waitUntil(() => getText('a.txt') === 'new');

  expect(getDocuments().closedPaths).toEqual([]);
});

test('does not read a file again after saving it', async () => {
  const { container, prependText, getDocuments, workspaceStore } = await openWatchedFile('a');
  const readTextFile = jest.spyOn(container.services.fileSystem, 'readTextFile');

  await prependText('a.txt', '1');
  await getDocuments().saveAll();
  await workspaceStore.getState().rescanProject();

  expect(readTextFile).not.toHaveBeenCalled();
});

test('refuses to save until a conflict is answered', async () => {
  const { getDocuments, readFile } = await openConflict();

  await expect(getDocuments().saveAll()).rejects.toMatchObject({ code: 'UNRESOLVED_CONFLICT' });

  expect(readFile('a.txt')).toBe('theirs');
});

test('"Keep mine" overwrites the disk version', async () => {
  const { getDocuments, readFile } = await openConflict();

  await getDocuments().overwriteFile('a.txt');

  expect(readFile('a.txt')).toBe('mine a');
});

test('"Load disk version" can be undone', async () => {
  const { getDocuments, getText } = await openConflict();
  await getDocuments().discardEdits('a.txt');
  expect(getText('a.txt')).toBe('theirs');

  undo(getDocuments().getDocument('a.txt')!);

  expect(getText('a.txt')).toBe('mine a');
});

test('closes the tab of a deleted file with a notice', async () => {
  const { getDocuments, resolvePath } = await openWatchedFile('a');

  rmSync(resolvePath('a.txt'));
  await waitUntil(() => getDocuments().tabs.length === 0);

  expect(getDocuments().closedPaths).toEqual(['a.txt']);
});

test('restores unsaved text after the project directory is removed', async () => {
  const { project, prependText, getDocuments, workspaceStore, readFile } = await openTestProject({
    'src/a.txt': 'a',
  });
  await prependText('src/a.txt', '1');
  rmSync(project.rootPath, { recursive: true });
  await workspaceStore.getState().rescanProject();
  expect(workspaceStore.getState().projectError?.code).toBe('PROJECT_DIRECTORY_MISSING');

  await getDocuments().restoreDeletedFile('src/a.txt');

  expect(readFile('src/a.txt')).toBe('1a');
});
