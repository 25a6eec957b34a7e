import { renderProgram } from '../../../test/support/programs';
import { openMarkedSource } from '../../../test/support/sources';
import { waitUntil } from '../../../test/support/waitUntil';
import { createParameterHintsStore } from './parameterHintsStore';

test('a comma in a call shows the hint for the next parameter', async () => {
  const { container, typeText } = await openMarkedSource(renderProgram('Math.pow(2|);'));
  const store = container.get(createParameterHintsStore);

  typeText(',');

  const hints = await waitUntil(() => store.getState().hints);
  expect(hints.signatures).toMatchObject([
    { label: expect.stringContaining('pow('), activeParameter: 1 },
  ]);
});
