import { createFileIndex, createRoots } from '../../../test/support/fileIndex';
import {
  buildExplorerTree,
  collectSeverities,
  findFirstSourceDirectory,
  listVisibleRows,
} from './explorerTree';

function renderTree(paths: string[], roots = createRoots()) {
  const files = createFileIndex(paths);
  const rows = listVisibleRows(buildExplorerTree(files.values(), roots), new Set(files.keys()));
  return rows.map(({ node, depth }) => `${'  '.repeat(depth)}${node.kind} ${node.label}`);
}

test('shows each root as one top-level row', () => {
  expect(
    renderTree(['pom.xml', 'src/test/java/', 'src/main/resources/', 'src/main/java/']),
  ).toEqual([
    'sourceRoot src/main/java',
    'resourceRoot src/main/resources',
    'testRoot src/test/java',
    'file pom.xml',
  ]);
});

test('keeps the files beside a root reachable', () => {
  expect(renderTree(['src/main/java/', 'src/main/webapp/index.html'])).toEqual([
    'sourceRoot src/main/java',
    'directory src/main/webapp',
    '  file index.html',
  ]);
});

test("shows a module's roots under its directory", () => {
  expect(renderTree(['app/src/main/java/App.java'], createRoots('app'))).toEqual([
    'directory app',
    '  sourceRoot src/main/java',
    '    type App',
  ]);
});

test('compacts packages that hold only one package', () => {
  expect(
    renderTree(['src/main/java/org/school/Main.java', 'src/main/java/org/school/report/export/']),
  ).toEqual([
    'sourceRoot src/main/java',
    '  package org.school',
    '    package report.export',
    '    type Main',
  ]);
});

test('shows a directory whose name is no identifier as a directory', () => {
  expect(renderTree(['src/main/java/META-INF/'])).toContain('  directory META-INF');
});

test('sorts without regard to case, and numbers by value', () => {
  expect(renderTree(['task10.txt', 'Task2.txt', 'a.txt'])).toEqual([
    'file a.txt',
    'file Task2.txt',
    'file task10.txt',
  ]);
});

test('omits the children of a collapsed directory', () => {
  const tree = buildExplorerTree(createFileIndex(['docs/a.md']).values(), createRoots());

  expect(listVisibleRows(tree, new Set()).map(({ node }) => node.path)).toEqual(['docs']);
});

test('finds the only package of the first source root', () => {
  const files = createFileIndex(['app/src/main/java/org/school/Main.java']);

  expect(findFirstSourceDirectory(buildExplorerTree(files.values(), createRoots('app')))).toBe(
    'app/src/main/java/org/school',
  );
});

test('marks a directory with the worst severity in it', () => {
  const severities = collectSeverities([
    { path: 'src/A.java', severity: 'error' },
    { path: 'src/B.java', severity: 'warning' },
  ]);

  expect(Object.fromEntries(severities)).toEqual({
    src: 'error',
    'src/A.java': 'error',
    'src/B.java': 'warning',
  });
});
