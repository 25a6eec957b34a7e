import { renderProgram } from '../../../test/support/programs';
import { openMarkedSource } from '../../../test/support/sources';
import { createDocumentsStore, selectActiveTab } from '../documentsStore';
import { createCodeNavigation } from './codeNavigation';

async function openProject() {
  const { container } = await openMarkedSource(renderProgram('Greeter.|greet();'), {
    'src/Greeter.java': 'class Greeter {\n  static void greet() {}\n}\n',
  });
  return { container, ...container.get(createCodeNavigation) };
}

test('go to definition opens the declaring file at the name', async () => {
  const { container, goToDefinition } = await openProject();

  await goToDefinition();

  const tab = selectActiveTab(container.get(createDocumentsStore).getState());
  expect(tab?.path).toBe('src/Greeter.java');
  expect(tab?.document?.getCaretPosition()).toEqual({ line: 2, col: 15 });
});

test('a usage has a preview without its indentation', async () => {
  const { findUsages } = await openProject();

  expect(await findUsages(new AbortController().signal)).toEqual([
    {
      path: 'src/Main.java',
      line: 3,
      col: 13,
      preview: { text: 'Greeter.greet();', matchStart: 8, matchEnd: 13 },
    },
  ]);
});

test('the outline lists members below their type', async () => {
  const { fetchOutline } = await openProject();

  expect(await fetchOutline()).toMatchObject([
    { name: 'Main', depth: 0 },
    { name: 'main', depth: 1 },
  ]);
});
