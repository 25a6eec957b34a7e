import fc from 'fast-check';
import { batchText } from './batchText';

/** Text that is cut every `chunkLength` code units, also inside surrogate pairs. */
const chunksArbitrary = fc
  .tuple(
    fc.string({ unit: fc.constantFrom('a', '\n', '😀'), maxLength: 60, size: 'max' }),
    fc.integer({ min: 1, max: 40 }),
  )
  .map(([text, chunkLength]) => text.match(new RegExp(`.{1,${chunkLength}}`, 'gs')) ?? []);

function checkBatches(predicate: (batches: string[], text: string, batchLength: number) => void) {
  const property = fc.property(
    chunksArbitrary,
    fc.integer({ min: 2, max: 20 }),
    (chunks, batchLength) =>
      predicate([...batchText(chunks, batchLength)], chunks.join(''), batchLength),
  );
  fc.assert(property, { seed: 1 });
}

test('encoding each batch by itself gives the bytes of the whole text', () => {
  checkBatches((batches, text) => {
    expect(Buffer.concat(batches.map((batch) => Buffer.from(batch))).toString()).toBe(text);
  });
});

test('no batch is longer than batchLength', () => {
  checkBatches((batches, _text, batchLength) => {
    expect(Math.max(...batches.map((batch) => batch.length))).toBeLessThanOrEqual(batchLength);
  });
});

test('empty text gives one empty batch', () => {
  expect([...batchText([], 10)]).toEqual(['']);
});
