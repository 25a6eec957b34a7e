import fc from 'fast-check';
import { applyEdit } from '../../../test/support/applyEdit';
import { renderDependencies } from '../../../test/support/pom';
import { pomEditor } from './pomEditor';

const newDependency = { groupId: 'g', artifactId: 'a', version: '1', scope: 'test' } as const;
const existing = { groupId: 'g', artifactId: 'a', path: 'pom.xml', line: 2, sharesLine: false };
const ADDED_LIST = `\t<dependencies>
\t\t<dependency>
\t\t\t<groupId>g</groupId>
\t\t\t<artifactId>a</artifactId>
\t\t\t<version>1</version>
\t\t\t<scope>test</scope>
\t\t</dependency>
\t</dependencies>`;

const renderProject = (content: string) => `<project>\n${content}\n</project>\n`;

test.each([
  '\t<dependencies>\n\t</dependencies>',
  '\t<dependencies></dependencies>',
  '\t<dependencies />',
])('adds to the empty list %j with the indentation of the file', (content) => {
  const text = renderProject(content);

  expect(applyEdit(text, pomEditor.addDependency(text, newDependency))).toBe(
    renderProject(ADDED_LIST),
  );
});

test('creates a list instead of adding to dependency management', () => {
  const management = '\t<dependencyManagement><dependencies/></dependencyManagement>';
  const text = renderProject(management);

  expect(applyEdit(text, pomEditor.addDependency(text, newDependency))).toBe(
    renderProject(`${management}\n\n${ADDED_LIST}`),
  );
});

test('removes a declaration whose coordinates are properties', () => {
  const text = renderProject(renderDependencies('${group}:${name}:1'));

  expect(applyEdit(text, pomEditor.removeDependency(text, existing))).toBe(
    renderProject(renderDependencies()),
  );
});

test('removes one of two declarations on a line', () => {
  const text = renderProject(renderDependencies('x:a:1', 'g:a:1').replace('\n', ''));

  expect(applyEdit(text, pomEditor.removeDependency(text, { ...existing, sharesLine: true }))).toBe(
    renderProject(renderDependencies('x:a:1')),
  );
});

test('refuses to remove a dependency that is inherited', () => {
  expect(() => pomEditor.removeDependency(renderProject('<parent></parent>'), existing)).toThrow(
    'no separate declaration',
  );
});

test.each([
  ['a property', renderDependencies('g:a:${shared.version}')],
  ['a managed', renderDependencies('g:a:').replace('<version></version>', '')],
])('replaces %s version in the declaration only', (_, content) => {
  const text = renderProject(content);

  expect(applyEdit(text, pomEditor.changeVersion(text, existing, '2'))).toBe(
    renderProject(renderDependencies('g:a:2')),
  );
});

test('removing an added dependency restores the POM', () => {
  const lines = fc
    .array(
      fc.constantFrom(
        '',
        '  <!-- </dependencies> -->',
        '\t<?note <dependencies> ?>',
        '<name a=">"><![CDATA[</project>]]></name>',
        '  <dependency/>',
      ),
    )
    .map((items) => items.join('\n'));

  fc.assert(
    fc.property(lines, lines, (outerLines, innerLines) => {
      const text = renderProject(
        `${outerLines}\n  <dependencies>${innerLines}\n  </dependencies>${outerLines}`,
      );

      const addedText = applyEdit(text, pomEditor.addDependency(text, newDependency));
      const line =
        addedText.split('\n').findIndex((content) => content.endsWith('<dependency>')) + 1;

      expect(
        applyEdit(addedText, pomEditor.removeDependency(addedText, { ...existing, line })),
      ).toBe(text);
    }),
    { seed: 7 },
  );
});
