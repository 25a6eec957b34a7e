import { readFileSync } from 'node:fs';
import path from 'node:path';
import { AppError } from '@/lib/errors';
import type { FileContents } from '../../test/support/files';
import { renderProgram } from '../../test/support/programs';
import { openMarkedSource } from '../../test/support/sources';
import { getActiveProject } from './projectsStore';
import { createRefactorings } from './refactorings';

const GREETER = 'class Greeter {\r\n  static void greet() {}\r\n}\r\n';

async function openProject(otherFiles: FileContents = {}) {
  const source = await openMarkedSource(renderProgram('Greeter.|greet();'), {
    'src/Greeter.java': GREETER,
    ...otherFiles,
  });
  const readFile = (relativePath: string) =>
    readFileSync(path.join(source.project.rootPath, relativePath), 'utf8');
  return { ...source, ...source.container.get(createRefactorings), readFile };
}

test('renaming a method changes a closed file and keeps its line endings', async () => {
  const { renameSelectedSymbol, readFile } = await openProject();

  await renameSelectedSymbol('wave');

  expect(readFile('src/Greeter.java')).toBe(GREETER.replace('greet()', 'wave()'));
});

test('renaming a Java file renames its type and the uses of the type', async () => {
  const { renameJavaFile, readFile, getText } = await openProject();

  await renameJavaFile('src/Greeter.java', 'Host');

  expect(readFile('src/Host.java')).toContain('class Host');
  expect(getText()).toContain('Host.greet();');
});

test('a Java file that declares no type of its name is only moved', async () => {
  const { renameJavaFile, readFile } = await openProject({ 'src/Notes.java': 'class Other {}' });

  await renameJavaFile('src/Notes.java', 'Draft');

  expect(readFile('src/Draft.java')).toBe('class Other {}');
});

test('renaming the main class updates the project record', async () => {
  const { container, renameJavaFile } = await openProject();

  await renameJavaFile('src/Main.java', 'App');

  expect(getActiveProject(container).mainClass).toBe('App');
});

test('a rename whose second write fails restores the first file', async () => {
  const { container, renameSelectedSymbol, readFile, getText } = await openProject();
  const { fileSystem } = container.services;
  const { writeTextFile } = fileSystem;
  jest
    .spyOn(fileSystem, 'writeTextFile')
    .mockImplementationOnce(writeTextFile)
    .mockRejectedValueOnce(new AppError('LOW_STORAGE', 'ENOSPC'));

  await expect(renameSelectedSymbol('wave')).rejects.toMatchObject({ code: 'LOW_STORAGE' });

  expect(readFile('src/Greeter.java') + readFile('src/Main.java') + getText()).not.toContain(
    'wave',
  );
});
