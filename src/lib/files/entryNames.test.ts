import { createFileIndex } from '../../../test/support/fileIndex';
import { resolveEntryPath, validateEntryName, type EntryKind } from './entryNames';

const files = createFileIndex(['src/Main.java', 'src/util/', 'src/notes']);

test.each<[EntryKind, string, string]>([
  ['class', 'Año', 'src/Año.java'],
  ['class', 'Student.java', 'src/Student.java'],
  ['interface', 'util.Gradable', 'src/util/Gradable.java'],
  ['package', 'report.export', 'src/report/export'],
  ['file', 'mis datos/año 1.txt', 'src/mis datos/año 1.txt'],
  ['file', '.gitignore', 'src/.gitignore'],
])('accepts the %s name %s', (kind, name, expectedPath) => {
  const target = { kind, directory: 'src' };

  expect(validateEntryName(target, name, files)).toBeNull();
  expect(resolveEntryPath(target, name)).toBe(expectedPath);
});

test.each<[EntryKind, string, string]>([
  ['class', '', 'NAME_REQUIRED'],
  ['class', '2Fast', 'IDENTIFIER_INVALID'],
  ['class', 'class', 'IDENTIFIER_RESERVED'],
  ['class', 'Main', 'ENTRY_EXISTS'],
  ['class', '../Other', 'PACKAGE_NAME_INVALID'],
  ['package', 'util', 'ENTRY_EXISTS'],
  ['package', 'a..b', 'PACKAGE_NAME_INVALID'],
  ['file', '../../outside.txt', 'PATH_OUTSIDE_PROJECT'],
  ['file', '/absolute.txt', 'PATH_OUTSIDE_PROJECT'],
  ['file', 'docs/', 'FILE_NAME_INVALID'],
  ['file', 'docs\\a.txt', 'FILE_NAME_INVALID'],
  ['file', 'notes/a.txt', 'ENTRY_PARENT_IS_FILE'],
  ['directory', '.git/hooks', 'FILE_NAME_RESERVED'],
])('refuses the %s name "%s" with %s', (kind, name, expectedCode) => {
  expect(validateEntryName({ kind, directory: 'src' }, name, files)).toBe(expectedCode);
});

test('measures the length of a name in bytes', () => {
  expect(validateEntryName({ kind: 'file', directory: '' }, 'ñ'.repeat(128), files)).toBe(
    'FILE_NAME_TOO_LONG',
  );
});
