import fc from 'fast-check';
import { applyEdit } from '../../../test/support/applyEdit';
import { readGradleFiles } from '../../../test/support/gradle';
import { DEPENDENCY_SCOPES } from '../build/buildModel';
import { createGradleEditor } from './gradleEditor';

const groovyEditor = createGradleEditor('groovy');
const newDependency = { groupId: 'g', artifactId: 'a', version: '1', scope: 'test' } as const;
const existing = {
  groupId: 'g',
  artifactId: 'a',
  path: 'build.gradle',
  line: 2,
  sharesLine: false,
};

const renderBlock = (content: string) => `dependencies {\n${content}\n}\n`;

test.each([
  [
    renderBlock(`\tapi "x:y:2" // note`),
    renderBlock(`\tapi "x:y:2" // note\n\ttestImplementation "g:a:1"`),
  ],
  [renderBlock(`  api('x:y:2')`), renderBlock(`  api('x:y:2')\n  testImplementation('g:a:1')`)],
  ['dependencies {}\n', renderBlock(`    testImplementation 'g:a:1'`)],
  [
    'buildscript {\n  dependencies {}\n}',
    `buildscript {\n  dependencies {}\n}\n\n${renderBlock(`  testImplementation 'g:a:1'`)}`,
  ],
])('adds a dependency in the style of %j', (text, expected) => {
  expect(applyEdit(text, groovyEditor.addDependency(text, newDependency))).toBe(expected);
});

test.each([
  [`  api('g:a:1') {\n    transitive = false\n  }\n  // note`, false, '  // note'],
  [`  api libs.a // note`, false, '  // note'],
  [`  api 'x:y:2'; api 'g:a:1'`, true, `  api 'x:y:2'; `],
  [`  api 'g:a:1',\n    'g:ab:2'`, true, `  api 'g:ab:2'`],
  [`  api 'g:ab:2', 'g:a:1'`, true, `  api 'g:ab:2'`],
])('removes only the declaration from %j', (content, sharesLine, expected) => {
  const text = renderBlock(content);

  expect(applyEdit(text, groovyEditor.removeDependency(text, { ...existing, sharesLine }))).toBe(
    renderBlock(expected),
  );
});

test('refuses to remove one member of a bundle', () => {
  expect(() =>
    groovyEditor.removeDependency(renderBlock('api libs.bundles.all'), {
      ...existing,
      sharesLine: true,
    }),
  ).toThrow('no separate declaration');
});

test.each([
  [`api 'g:a:1'`, `api 'g:a:2'`],
  [`api 'g:a'`, `api 'g:a:2'`],
  [`api "g:a:$v:linux@jar"`, `api "g:a:2:linux@jar"`],
  [`api 'g:a:' + v`, `api 'g:a:2'`],
  [`api group: 'g', name: 'a', version: '1'`, `api group: 'g', name: 'a', version: '2'`],
])('changes the version of %s', (content, expected) => {
  const text = renderBlock(content);

  expect(applyEdit(text, groovyEditor.changeVersion(text, existing, '2'))).toBe(
    renderBlock(expected),
  );
});

test('the reader finds an added dependency, and removing it restores the script', async () => {
  const lines = fc.array(
    fc.constantFrom(
      '',
      '// dependencies { }',
      '\t/* } */',
      `  api("x:y:2")`,
      `val text = "dependencies { \${"}"}"`,
    ),
  );

  await fc.assert(
    fc.asyncProperty(
      lines,
      lines,
      fc.constantFrom('groovy', 'kotlin'),
      fc.constantFrom(...DEPENDENCY_SCOPES),
      async (outerLines, innerLines, dsl, scope) => {
        const editor = createGradleEditor(dsl);
        const text = `${outerLines.join('\n')}\n${renderBlock(innerLines.join('\n'))}`;

        const addedText = applyEdit(text, editor.addDependency(text, { ...newDependency, scope }));
        const { lastModule } = await readGradleFiles({
          [dsl === 'kotlin' ? 'build.gradle.kts' : 'build.gradle']: addedText,
        });
        const added = lastModule.dependencies.at(-1)!;

        expect(added).toMatchObject({ ...newDependency, scope });
        expect(
          applyEdit(addedText, editor.removeDependency(addedText, { ...added, sharesLine: false })),
        ).toBe(text);
      },
    ),
    { seed: 7 },
  );
});
