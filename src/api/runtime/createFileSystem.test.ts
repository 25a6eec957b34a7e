import { readFileSync } from 'node:fs';
import { startNodeRuntime, type NodeRuntime } from '../../../dev/services/nodeRuntime';
import { createTemporaryDirectory, writeFiles } from '../../../test/support/files';

let runtime: NodeRuntime;
let directory: string;
let mainFile: string;

beforeAll(async () => {
  runtime = await startNodeRuntime();
});

afterAll(() => runtime.dispose());

beforeEach(() => {
  directory = createTemporaryDirectory();
  mainFile = `${directory}/Main.java`;
  writeFiles(directory, { 'Main.java': 'old' });
});

test('a save lets other work run before it has consumed 100,000 lines', async () => {
  const line = 'System.out.println("¿Año? 😀");\n';
  let consumedLineCount = 0;
  function* generateLines() {
    for (; consumedLineCount < 100_000; consumedLineCount++) yield line;
  }

  const save = runtime.fileSystem.writeTextFile(mainFile, generateLines(), null);
  await new Promise(setImmediate);
  expect(consumedLineCount).toBeLessThan(20_000);

  await save;
  expect(readFileSync(mainFile, 'utf8') === line.repeat(100_000)).toBe(true);
});

test('a read, a write and getFileHash agree on the hash', async () => {
  const { fileSystem } = runtime;
  const { hash } = await fileSystem.readTextFile(mainFile);

  const version = await fileSystem.writeTextFile(mainFile, 'new', hash);

  expect(await fileSystem.getFileHash(mainFile)).toBe(version.hash);
});

test('text with a NUL character is refused and the file is kept', async () => {
  await expect(runtime.fileSystem.writeTextFile(mainFile, 'a\0b', null)).rejects.toMatchObject({
    code: 'TEXT_CONTAINS_NUL',
    details: { name: 'Main.java' },
  });
  expect(readFileSync(mainFile, 'utf8')).toBe('old');
});

test('names with accents and URI characters stay as they are', async () => {
  await runtime.fileSystem.createFile(`${directory}/new/año #1 100%?.txt`);

  expect(await runtime.fileSystem.listDirectory(`${directory}/new`)).toMatchObject([
    { name: 'año #1 100%?.txt', kind: 'file', size: 0 },
  ]);
});

test('a move onto an existing file names the target', async () => {
  writeFiles(directory, { 'App.java': '' });

  await expect(runtime.fileSystem.move(mainFile, `${directory}/App.java`)).rejects.toMatchObject({
    code: 'FILE_EXISTS',
    details: { name: 'App.java' },
  });
});

test('a move of a missing file names the source', async () => {
  await expect(
    runtime.fileSystem.move(`${directory}/Missing.java`, `${directory}/App.java`),
  ).rejects.toMatchObject({ code: 'FILE_NOT_FOUND', details: { name: 'Missing.java' } });
});
