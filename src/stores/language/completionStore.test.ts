import { undo } from '@codemirror/commands';
import { renderProgram } from '../../../test/support/programs';
import { openMarkedSource } from '../../../test/support/sources';
import { waitUntil } from '../../../test/support/waitUntil';
import { createCompletionStore } from './completionStore';

async function openListByTyping(statements: string, typedText: string) {
  const source = await openMarkedSource(renderProgram(statements));
  const store = source.container.get(createCompletionStore);
  const getLabels = () => store.getState().items.map(({ label }) => label);
  source.typeText(typedText);
  await waitUntil(() => getLabels().length > 0);
  return {
    ...source,
    getLabels,
    acceptLabel: (label: string) => store.getState().acceptItem(getLabels().indexOf(label)),
  };
}

test('accepting ArrayList after ArrayL inserts one name and one import', async () => {
  const { acceptLabel, getText } = await openListByTyping('|', 'ArrayL');

  acceptLabel('ArrayList');

  expect(getText()).toBe(`import java.util.ArrayList;\n\n${renderProgram('ArrayList')}`);
});

test('one undo reverts the name and its import', async () => {
  const { acceptLabel, document, getText } = await openListByTyping('|', 'ArrayL');
  acceptLabel('ArrayList');

  undo(document);

  expect(getText()).toBe(renderProgram('ArrayL'));
});

test('an open list narrows synchronously as the prefix grows', async () => {
  const { typeText, getLabels } = await openListByTyping('"text".|', 't');

  typeText('ri');

  expect(getLabels()).toEqual(['trim']);
});

test('an item accepted after narrowing replaces the whole prefix', async () => {
  const { typeText, acceptLabel, getText } = await openListByTyping('"text".|', 't');
  typeText('ri');

  acceptLabel('trim');

  expect(getText()).toBe(renderProgram('"text".trim()'));
});

test('the list closes when the word ends', async () => {
  const { typeText, getLabels } = await openListByTyping('|', 'arg');

  typeText(' ');

  expect(getLabels()).toEqual([]);
});

test('an item that is already typed in full does not consume the key', async () => {
  const { acceptLabel } = await openListByTyping('|', 'args');

  expect(acceptLabel('args')).toBe(false);
});
