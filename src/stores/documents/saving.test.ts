import { readdirSync, readFileSync } from 'node:fs';
import { AppError } from '@/lib/errors';
import { writeFiles } from '../../../test/support/files';
import { openTestProject, relaunchProject } from '../../../test/support/openTestProject';
import { waitUntil } from '../../../test/support/waitUntil';
import { createProjectQueue } from '../projectQueue';
import { getRecoveryDirectory } from './RecoveryFiles';

type TestProject = Awaited<ReturnType<typeof openTestProject>>;

const WINDOWS_1252_BYTES = Buffer.from('año', 'latin1');

/** Makes each write below `directory` fail as on a full disk. */
function failWrites({ container }: TestProject, directory: string) {
  const { fileSystem } = container.services;
  const writeTextFile = fileSystem.writeTextFile.bind(fileSystem);
  return jest
    .spyOn(fileSystem, 'writeTextFile')
    .mockImplementation((path, ...rest) =>
      path.startsWith(directory)
        ? Promise.reject(new AppError('LOW_STORAGE', 'No space left'))
        : writeTextFile(path, ...rest),
    );
}

function findRecoveryDirectory({ container, project }: TestProject) {
  return getRecoveryDirectory(container.services.javaRuntime.directories.data, project.id);
}

test('saves by itself after the last edit', async () => {
  const { prependText, getDocuments, readFile } = await openTestProject({ 'a.txt': 'a' });

  await prependText('a.txt', '1');
  await waitUntil(() => !getDocuments().tabs[0].dirty);

  expect(readFile('a.txt')).toBe('1a');
});

test('saves at once when the app goes to the background', async () => {
  const { prependText, getDocuments, readFile } = await openTestProject({ 'a.txt': 'a' });
  await prependText('a.txt', '1');

  await getDocuments().saveForBackground();

  expect(readFile('a.txt')).toBe('1a');
});

test('never saves a tab whose file is still loading', async () => {
  const { getDocuments, readFile } = await openTestProject({ 'a.txt': 'a' });
  const { openFile, saveAll, closeTab } = getDocuments();

  await Promise.all([
    openFile('a.txt'),
    saveAll(),
    closeTab('a.txt'),
    openFile('a.txt'),
    saveAll(),
  ]);

  expect(readFile('a.txt')).toBe('a');
});

test('gives each file its own content when a tab closes before its auto-save', async () => {
  const { prependText, getDocuments, readFile } = await openTestProject({
    'a.txt': 'a',
    'b.txt': 'b',
  });
  await prependText('a.txt', '1');
  await getDocuments().openFile('b.txt');

  await getDocuments().closeTab('a.txt');

  expect([readFile('a.txt'), readFile('b.txt')]).toEqual(['1a', 'b']);
});

test('keeps a buffer dirty when it is edited during its save', async () => {
  const { container, prependText, getDocuments } = await openTestProject({ 'a.txt': 'a' });
  const { fileSystem } = container.services;
  const writeTextFile = fileSystem.writeTextFile.bind(fileSystem);
  jest.spyOn(fileSystem, 'writeTextFile').mockImplementationOnce(async (...writeArguments) => {
    await prependText('a.txt', '2');
    return writeTextFile(...writeArguments);
  });
  await prependText('a.txt', '1');

  await getDocuments().saveAll();

  expect(getDocuments().tabs[0].dirty).toBe(true);
});

test('leaves exactly 10 bytes when they replace 100', async () => {
  const { getDocuments, readFile } = await openTestProject({ 'a.txt': 'x'.repeat(100) });

  await getDocuments().editFile('a.txt', () => ({ from: 10, to: 100 }));

  expect(readFile('a.txt')).toBe('x'.repeat(10));
});

test('changes one line of a CRLF file that has a byte order mark', async () => {
  const { prependText, getDocuments, readFile } = await openTestProject({
    'a.txt': '\uFEFFa\r\nb\r\n',
  });
  await prependText('a.txt', '1');

  await getDocuments().saveAll();

  expect(readFile('a.txt')).toBe('\uFEFF1a\r\nb\r\n');
});

test('opens a Windows-1252 file read-only and replaces no byte', async () => {
  const { getDocuments, resolvePath } = await openTestProject({ 'a.txt': WINDOWS_1252_BYTES });

  await getDocuments().openFile('a.txt');
  await getDocuments().saveAll();

  expect(getDocuments().getDocument('a.txt')?.state.readOnly).toBe(true);
  expect(readFileSync(resolvePath('a.txt'))).toEqual(WINDOWS_1252_BYTES);
});

test('converts a Windows-1252 file on request', async () => {
  const { getDocuments, readFile } = await openTestProject({ 'a.txt': WINDOWS_1252_BYTES });
  await getDocuments().openFile('a.txt');

  await getDocuments().convertToUtf8('a.txt');

  expect(readFile('a.txt')).toBe('año');
  expect(getDocuments().getDocument('a.txt')?.state.readOnly).toBe(false);
});

test('keeps the file intact and the tab open and dirty when a write fails', async () => {
  const app = await openTestProject({ 'a.txt': 'a' });
  failWrites(app, app.project.rootPath);
  await app.prependText('a.txt', '1');

  await expect(app.getDocuments().closeTab('a.txt')).rejects.toMatchObject({ code: 'LOW_STORAGE' });

  expect(app.readFile('a.txt')).toBe('a');
  expect(app.getDocuments().tabs).toMatchObject([
    { dirty: true, saveError: { code: 'LOW_STORAGE' } },
  ]);
});

test('recovers a buffer that could not be saved at the next launch', async () => {
  const app = await openTestProject({ 'a.txt': '\uFEFFa\r\n' });
  const failingWrite = failWrites(app, app.project.rootPath);
  await app.prependText('a.txt', '1');
  await Promise.allSettled([app.getDocuments().saveAll()]);
  failingWrite.mockRestore();

  await relaunchProject(app);

  expect(app.readFile('a.txt')).toBe('\uFEFF1a\r\n');
  expect(readdirSync(findRecoveryDirectory(app))).toEqual([]);
});

test('keeps the text of a closed project when the disk has no space for a recovery file', async () => {
  const app = await openTestProject({ 'a.txt': 'a' });
  const { closeProject, openProject } = app.workspaceStore.getState();
  failWrites(app, '/');
  await app.prependText('a.txt', '1');

  await closeProject();
  await openProject(app.project.id);

  expect(app.getText('a.txt')).toBe('1a');
});

test('recovers an edit when the app is killed while a build delays its save', async () => {
  const app = await openTestProject({ 'a.txt': 'a' });
  const { fileSystem } = app.container.services;
  await app.prependText('a.txt', '1');
  void app.container.get(createProjectQueue).enqueue(app.project.id, () => new Promise(() => {}));
  void app.getDocuments().saveForBackground();
  await waitUntil(() =>
    fileSystem.listDirectory(findRecoveryDirectory(app)).then(
      ({ length }) => length,
      () => 0,
    ),
  );

  await relaunchProject(app);

  expect(app.readFile('a.txt')).toBe('1a');
});

test('reads a version 1 recovery file as a conflict when the file has changed since', async () => {
  const app = await openTestProject({ 'a.txt': 'theirs' });
  writeFiles(findRecoveryDirectory(app), {
    copy: '{"version":1,"path":"a.txt","baseHash":"0"}\nmine',
  });

  const { getDocuments, getText } = await relaunchProject(app);

  expect(getDocuments().tabs).toMatchObject([{ path: 'a.txt', hasConflict: true }]);
  expect([getText('a.txt'), app.readFile('a.txt')]).toEqual(['mine', 'theirs']);
});

test('leaves an unreadable recovery file in place', async () => {
  const app = await openTestProject({ 'a.txt': 'a' });
  writeFiles(findRecoveryDirectory(app), { damaged: '{"vers' });

  const { workspaceStore } = await relaunchProject(app);
  await workspaceStore.getState().closeProject();

  expect(readdirSync(findRecoveryDirectory(app))).toEqual(['damaged']);
});
