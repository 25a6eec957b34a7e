import { fromFileUri, getProjectPath, toFileUri } from './paths';

test('a file URI preserves spaces, accents and reserved characters', () => {
  const path = '/projects/año 1/100% #a?.java';

  expect(fromFileUri(toFileUri(path))).toBe(path);
});

test('getProjectPath returns the path relative to the project root', () => {
  expect(getProjectPath('/projects/app', 'file:///projects/app/src/A.java')).toBe('src/A.java');
});

test('getProjectPath rejects a sibling whose name starts with the project name', () => {
  expect(getProjectPath('/projects/app', 'file:///projects/app2/A.java')).toBeNull();
});
