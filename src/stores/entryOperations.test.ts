import { existsSync, symlinkSync } from 'node:fs';
import { buildExplorerTree, listVisibleRows } from '@/lib/files/explorerTree';
import { collectRoots } from '@/lib/files/projectRoots';
import type { Project } from '@/lib/projects/project';
import type { FileContents } from '../../test/support/files';
import { openTestProject } from '../../test/support/openTestProject';
import { waitUntil } from '../../test/support/waitUntil';
import { createBuildModelStore } from './buildModelStore';
import { createEntryOperations } from './entryOperations';
import { createFilesStore } from './filesStore';
import { getActiveProject } from './projectsStore';

const SCHOOL_FILES = {
  'src/org/school/Student.java': 'package org.school;\r\npublic class Student {}\r\n',
  'src/App.java': 'import org.school.Student;\nclass App { Student student; }\n',
};

async function openExplorer(files: FileContents, fields?: Partial<Project>) {
  const app = await openTestProject(files, fields);
  const { modules } = await app.container
    .get(createBuildModelStore)
    .getState()
    .waitUntilConfigured();
  const getFiles = () => app.container.get(createFilesStore).getState().files!;
  await waitUntil(getFiles);

  function findNode(label: string) {
    const tree = buildExplorerTree(getFiles().values(), collectRoots(modules));
    return listVisibleRows(tree, new Set(getFiles().keys())).find(
      ({ node }) => node.label === label,
    )!.node;
  }

  return { ...app, ...app.container.get(createEntryOperations), getFiles, findNode };
}

test('gives a new type the package of its directory', async () => {
  const { createEntry, readFile } = await openExplorer(SCHOOL_FILES);

  await createEntry({ kind: 'interface', directory: 'src/org/school' }, 'report.Gradable');

  expect(readFile('src/org/school/report/Gradable.java')).toBe(
    'package org.school.report;\n\npublic interface Gradable {\n    \n}\n',
  );
});

test('renames the type declaration together with its file', async () => {
  const { renameEntry, findNode, readFile } = await openExplorer(SCHOOL_FILES);

  await renameEntry(findNode('Student'), 'Pupil');

  expect(readFile('src/org/school/Pupil.java')).toBe(
    'package org.school;\r\npublic class Pupil {}\r\n',
  );
});

test.each(['edu', 'org.school.model'])(
  'renames a package to %s in paths, sources and the main class',
  async (newName) => {
    const { container, renameEntry, findNode, readFile } = await openExplorer(SCHOOL_FILES, {
      mainClass: 'org.school.Student',
    });

    await renameEntry(findNode('org.school'), newName);

    expect(readFile(`src/${newName.replaceAll('.', '/')}/Student.java`)).toContain(
      `package ${newName};\r\n`,
    );
    expect(readFile('src/App.java')).toContain(`import ${newName}.Student;`);
    expect(getActiveProject(container).mainClass).toBe(`${newName}.Student`);
  },
);

test('leaves no empty directory behind a renamed chain', async () => {
  const { renameEntry, findNode, getFiles } = await openExplorer({ 'docs/old/a.md': '' });

  await renameEntry(findNode('docs/old'), 'manual');

  expect([...getFiles().keys()].sort()).toEqual(['manual', 'manual/a.md']);
});

test('deletes a symbolic link but not its target', async () => {
  const { deleteEntry, findNode, getFiles, resolvePath } = await openExplorer(SCHOOL_FILES);
  symlinkSync('..', resolvePath('src/loop'));
  await waitUntil(() => getFiles().has('src/loop'));

  await deleteEntry(findNode('loop'));

  expect(getFiles().has('src/loop')).toBe(false);
  expect(existsSync(resolvePath('src/App.java'))).toBe(true);
});
