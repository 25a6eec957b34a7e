import type { BuildModel } from './buildModel';
import { getDefaultBuildFilePath } from './modelQueries';

const model = {
  buildFilePaths: ['pom.xml', 'core/pom.xml', 'app/pom.xml'],
  modules: [
    { directory: '', sourceRoots: [] },
    { directory: 'core', sourceRoots: ['core/src'] },
    { directory: 'app', sourceRoots: ['app/src'] },
  ],
} as BuildModel;

test('proposes the build file of the module that holds the active file', () => {
  expect(getDefaultBuildFilePath(model, 'app/src/Main.java')).toBe('app/pom.xml');
});

test('proposes a module with sources instead of the aggregator', () => {
  expect(getDefaultBuildFilePath(model, 'README.md')).toBe('core/pom.xml');
});
