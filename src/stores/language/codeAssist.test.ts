import { renderPom } from '../../../test/support/pom';
import { openRunnableProject, renderProgram } from '../../../test/support/programs';
import { openMarkedSource } from '../../../test/support/sources';
import { createCodeAssist } from './codeAssist';

test('a quick fix imports the missing type', async () => {
  const { container, document, getText } = await openMarkedSource(renderProgram('|Scanner in;'));
  const { head } = document.state.selection.main;
  const [fix] = await container.get(createCodeAssist).fetchQuickFixes(head, head);

  fix.apply();

  expect(getText()).toMatch(/^import java\.util\.Scanner;/);
});

test('formatting uses the tab width from the settings', async () => {
  const { container, getText } = await openMarkedSource('|class Main{int count;}\n');

  await container.get(createCodeAssist).formatDocument();

  expect(getText()).toBe('class Main {\n    int count;\n}\n');
});

test('formatting is refused when the text changes before the response', async () => {
  const { container, typeText } = await openMarkedSource('class Main{int count|;}\n');

  const formatting = container.get(createCodeAssist).formatDocument();
  typeText('s');

  await expect(formatting).rejects.toMatchObject({ code: 'DOCUMENT_CHANGED' });
});

test('documentation that is requested while the project opens waits for the compiler', async () => {
  const path = 'src/main/java/Main.java';
  const { container, getDocuments } = await openRunnableProject(
    { 'pom.xml': renderPom(), [path]: '/** Greets. */ class Main {}' },
    { buildType: 'maven' },
  );
  const document = getDocuments().getDocument(path)!;
  document.dispatch({ selection: { anchor: '/** Greets. */ class M'.length } });

  const documentation = await container.get(createCodeAssist).fetchDocumentation();

  expect(documentation?.description).toBe('Greets.');
});

test('documentation works while a library is damaged', async () => {
  const { container } = await openMarkedSource('/** Greets. */ class M|ain {}', {
    'lib/partial.jar': 'PK',
  });

  const documentation = await container.get(createCodeAssist).fetchDocumentation();

  expect(documentation?.description).toBe('Greets.');
});
