import { listCoordinates, readGradleFiles } from '../../../../test/support/gradle';

const CATALOG_PATH = 'gradle/libs.versions.toml';

function readGroovyDependencies(content: string, files: Record<string, string> = {}) {
  return readGradleFiles({ ...files, 'build.gradle': `dependencies {\n${content}\n}` });
}

test.each([
  ['build.gradle', `dependencies { implementation 'g:a:1' }`],
  ['build.gradle', `dependencies\n{\n  api("g:a:1");\n}`],
  ['build.gradle', `dependencies { compile group: 'g',\n name: 'a', version: '1' }`],
  ['build.gradle', `def v = '1'\ndependencies { implementation "g:a:$v" }`],
  ['build.gradle', `final String v = 1\ndependencies { implementation 'g:a:' + v }`],
  ['build.gradle', `ext { v = '1' }\ndependencies { implementation "g:a:\${project.ext.v}" }`],
  ['build.gradle', `ext.versions = [a: '1']\ndependencies { implementation "g:a:$versions.a" }`],
  [
    'build.gradle',
    `ext { set('v', '1') }\ndependencies { implementation "g:a:\${property('v')}" }`,
  ],
  ['build.gradle', `buildscript { ext.v = '1' }\ndependencies { implementation "g:a:$v" }`],
  [
    'build.gradle',
    `\uFEFFdependencies {\r\n\t// api 'x:y:2'\r\n\tapi\u00A0'g:a:1' /* } */\r\n}\r\n`,
  ],
  ['build.gradle', `// comment\rdependencies { api 'g:a:1' }`],
  ['build.gradle.kts', `dependencies { implementation(group = "g", name = "a", version = "1") }`],
  ['build.gradle.kts', `dependencies { implementation("g", "a", "1") }`],
  ['build.gradle.kts', `dependencies { "implementation"("g:a:1") /* a /* nested */ comment */ }`],
  ['build.gradle.kts', `dependencies {\n val v: String = "1"\n implementation("g:a:$v") }`],
  ['build.gradle.kts', `val v by extra("1")\ndependencies { implementation("g:a:$v") }`],
  ['build.gradle.kts', `extra["v"] = "1"\ndependencies { implementation("g:a:\${extra["v"]}") }`],
])('reads g:a:1 from %s: %j', async (path, script) => {
  const { lastModule, problems } = await readGradleFiles({ [path]: script });

  expect(listCoordinates(lastModule.dependencies)).toEqual(['g:a:1']);
  expect(problems).toEqual([]);
});

test('reads a version from gradle.properties', async () => {
  const { lastModule } = await readGroovyDependencies('api "g:a:$v"', {
    'gradle.properties': '\uFEFFv = 1 \r\n# v=2\r\n',
  });

  expect(listCoordinates(lastModule.dependencies)).toEqual(['g:a:1']);
});

test.each([
  ['compileOnly', 'provided'],
  ['runtimeOnly', 'runtime'],
  ['testRuntimeOnly', 'test'],
])('maps %s to the %s scope', async (configuration, scope) => {
  const { lastModule } = await readGroovyDependencies(`${configuration} 'g:a:1'`);

  expect(lastModule.dependencies).toMatchObject([{ scope, path: 'build.gradle', line: 2 }]);
});

test.each([
  [`'g:a:1.2.+'`, '[1.2.*]'],
  [`'g:a:latest.release'`, '(,)'],
  [`'g:a:]1,2['`, '(1,2)'],
  [`'g:a:1.5!!'`, '1.5'],
  [`('g:a') { version { strictly '2' } }`, '2'],
])('converts the version of %s to %s', async (notation, version) => {
  const { lastModule } = await readGroovyDependencies(`api ${notation}`);

  expect(lastModule.dependencies).toMatchObject([{ version }]);
});

test.each([
  [`exclude group: 'x', module: 'y'`, 'x:y'],
  [`exclude module: 'y'`, '*:y'],
  [`transitive = false`, '*:*'],
])('reads %s as the exclusion %s', async (option, exclusion) => {
  const { lastModule } = await readGroovyDependencies(`api('g:a:1') { ${option} }`);

  expect(lastModule.dependencies).toMatchObject([{ exclusions: [exclusion] }]);
});

test('keeps annotation processors off the class path', async () => {
  const { lastModule } = await readGroovyDependencies(`annotationProcessor 'g:a:1'`);

  expect(lastModule).toMatchObject({ dependencies: [], processors: [{ artifactId: 'a' }] });
});

test.each([
  `files('libs/a.jar')`,
  `fileTree(dir: 'libs', include: ['*.jar'])`,
  `fileTree("$rootDir/libs")`,
])('reads the local jar of %s', async (notation) => {
  const { lastModule } = await readGroovyDependencies(`api ${notation}`, {
    'libs/a.jar': '',
    'libs/a.txt': '',
  });

  expect(lastModule.dependencies).toMatchObject([{ jarPath: '/project/libs/a.jar' }]);
});

test('reads each form of catalog entry through a bundle', async () => {
  const { lastModule } = await readGroovyDependencies('api libs.bundles.all', {
    [CATALOG_PATH]: `\uFEFF[versions]
      shared = "2"
      [libraries]
      lib-a = "g:a:1"
      lib_b = { module = "g:b", version.ref = "shared" }
      c = { group = "g", name = "c", version = { strictly = "3" } }
      [bundles]
      all = ["lib-a", "lib-b", "c"]`,
  });

  expect(listCoordinates(lastModule.dependencies)).toEqual(['g:a:1', 'g:b:2', 'g:c:3']);
});

test.each([
  ['invalid TOML', 'a = {'],
  ['an unknown version reference', 'a = { module = "g:a", version.ref = "missing" }'],
  ['an entry of the wrong type', 'a = 1'],
])('reports %s in a catalog at its line', async (_, entry) => {
  const { problems } = await readGroovyDependencies('', {
    [CATALOG_PATH]: `[libraries]\n${entry}`,
  });

  expect(problems).toMatchObject([{ code: 'INVALID_BUILD_FILE', path: CATALOG_PATH, line: 2 }]);
});

test.each([
  `api "g:a:$undefinedVersion"`,
  `api group: 'g', name: 'a', version: computeVersion()`,
  `api 'g:a:"1"'`,
  `api libs.unknown`,
  `api gradleApi()`,
  `api files('../outside.jar')`,
  `integrationTestImplementation 'g:a:1'`,
  `if (windows) { api 'g:a:1' }`,
])('reports %s as unsupported and declares nothing', async (statement) => {
  const { lastModule, problems } = await readGroovyDependencies(statement);

  expect(problems).toMatchObject([{ code: 'UNSUPPORTED_DECLARATION', detail: statement, line: 2 }]);
  expect(lastModule.dependencies).toEqual([]);
});

test('reports a platform without a version', async () => {
  const { problems } = await readGroovyDependencies(`api platform('g:bom')`);

  expect(problems).toMatchObject([{ code: 'MISSING_VERSION', detail: 'g:bom', line: 2 }]);
});

test('reports a dependency on a project that is not included', async () => {
  const { problems } = await readGroovyDependencies(`api project(':core')`);

  expect(problems).toMatchObject([{ severity: 'error', code: 'UNKNOWN_MODULE', detail: ':core' }]);
});
