import { createPlainModel } from './layout';
import { canAffectModel, keepValidModules } from './modelChanges';

const model = createPlainModel('/project', {
  buildRoots: [],
  moduleDirectories: [],
  sourceRoots: ['src'],
  testSourceRoots: [],
  resourceRoots: [],
  libraryJars: ['lib/a.jar'],
  processorJars: [],
});

test.each([
  ['plain', 'lib/b.jar', true],
  ['plain', 'test/MainTest.java', true],
  ['plain', 'src', true],
  ['plain', 'src/Main.java', false],
  ['maven', 'core/pom.xml', true],
  ['maven', 'Draft.java', false],
  ['gradle', 'gradle/libs.versions.toml', true],
] as const)('in a %s project, whether %s affects the model is %s', (buildType, path, expected) => {
  expect(canAffectModel(buildType, model, path)).toBe(expected);
});

test('keeps the class paths while a build file is malformed', () => {
  const problems = [
    {
      severity: 'error',
      code: 'UNBALANCED_DELIMITER',
      detail: '{',
      path: 'build.gradle',
      line: 1,
    } as const,
  ];

  expect(keepValidModules(model, { ...model, modules: [], problems })).toEqual({
    ...model,
    problems,
  });
});
