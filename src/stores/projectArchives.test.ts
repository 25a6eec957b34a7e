import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { listCreatedDirectories } from '../../test/git/remotes';
import {
  addTestProject,
  createTestContainer,
  type TestContainer,
} from '../../test/support/testContainer';
import { createDocumentsStore } from './documentsStore';
import { exportProject, importProject } from './projectArchives';
import { createWorkspaceStore } from './workspaceStore';

let container: TestContainer;
const options = { chooseName: jest.fn(async () => 'copy'), chooseBuild: jest.fn() };

beforeEach(async () => {
  container = await createTestContainer();
  options.chooseName.mockClear();
});

async function exportSample() {
  await exportProject(container, await addTestProject(container, { 'pom.xml': '<project/>' }));
  return container.services.filePicker.pickArchive();
}

test('names an import after its archive and detects its build type', async () => {
  const archive = { ...(await exportSample()), name: 'Práctica 3.ZIP' };

  const project = await importProject(container, archive, options);

  expect(project).toMatchObject({ name: 'Práctica-3', buildType: 'maven' });
});

test("asks for another name when the wrapping directory's is taken", async () => {
  const archive = { ...(await exportSample()), name: null };

  const project = await importProject(container, archive, options);

  expect(options.chooseName).toHaveBeenCalledWith({ takenName: 'sample', usedNames: ['sample'] });
  expect(project.name).toBe('copy');
});

test('exports an unsaved edit', async () => {
  const project = await addTestProject(container, { 'notes.txt': 'saved\n' });
  await container.get(createWorkspaceStore).getState().openProject(project.id);
  const documents = container.get(createDocumentsStore).getState();
  await documents.openFile('notes.txt');
  documents.getDocument('notes.txt')?.dispatch({ changes: { from: 0, insert: 'un' } });

  await exportProject(container, project);

  const copy = await importProject(
    container,
    await container.services.filePicker.pickArchive(),
    options,
  );
  expect(readFileSync(path.join(copy.rootPath, 'notes.txt'), 'utf8')).toBe('unsaved\n');
});

test('refuses an oversized archive without copying it', async () => {
  const archive = { name: 'large.zip', size: 501 * 1024 * 1024, copyTo: jest.fn() };

  await expect(importProject(container, archive, options)).rejects.toMatchObject({
    code: 'ARCHIVE_TOO_LARGE',
  });

  expect(archive.copyTo).not.toHaveBeenCalled();
});

test('leaves no directory after a failed import', async () => {
  const copyTo = async (targetPath: string) => writeFileSync(targetPath, 'Rar!');
  const archive = { name: 'damaged.zip', size: 4, copyTo };

  await expect(importProject(container, archive, options)).rejects.toMatchObject({
    code: 'ARCHIVE_INVALID',
  });

  expect(listCreatedDirectories(container)).toEqual([]);
});
