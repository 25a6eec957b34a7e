import { followRename } from './followRename';

test.each([
  ['src/school/Main.java', 'src/school/App.java', 'school.App'],
  ['src/school', 'src/college', 'college.Main'],
  ['src/other/Main.java', 'src/other/App.java', 'school.Main'],
])('renaming %s to %s makes the main class %s', (oldPath, newPath, expectedMainClass) => {
  const { mainClass } = followRename(
    { mainClass: 'school.Main', excludedPaths: [] },
    oldPath,
    newPath,
  );

  expect(mainClass).toBe(expectedMainClass);
});

test('an excluded file stays excluded when its directory is renamed', () => {
  const project = { mainClass: null, excludedPaths: ['src/a/A.java', 'src/ab/B.java'] };

  expect(followRename(project, 'src/a', 'src/c').excludedPaths).toEqual([
    'src/c/A.java',
    'src/ab/B.java',
  ]);
});
