import { ChangeSet, type ChangeSpec } from '@codemirror/state';
import fc from 'fast-check';
import { mapTextFormat, parseFileText, serializeText } from './textFormat';

async function editFileText(fileText: string, changeSpec: ChangeSpec) {
  const { text, format } = await parseFileText(fileText);
  const changes = ChangeSet.of(changeSpec, text.length);
  return [
    ...serializeText({ text: changes.apply(text), format: mapTextFormat(format, changes) }),
  ].join('');
}

test('gives the editor the same text whatever the line breaks and byte order mark', async () => {
  const { text } = await parseFileText('\uFEFFa\r\nb\rc\n');

  expect(text.toString()).toBe('a\nb\nc\n');
});

test('reproduces any unedited file exactly', async () => {
  const fileTexts = fc.string({
    unit: fc.constantFrom('a', 'ñ', '😀', '\n', '\r', '\r\n', '\uFEFF'),
  });

  await fc.assert(
    fc.asyncProperty(fileTexts, async (fileText) => {
      expect(await editFileText(fileText, [])).toBe(fileText);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('reproduces mixed line breaks across chunks', async () => {
  const fileText = 'first\r\nsecond\nthird\r\n'.repeat(20_000);

  expect(await editFileText(fileText, { from: 0, insert: 'x' })).toBe(`x${fileText}`);
});

test("ends a new line with the file's line break", async () => {
  expect(await editFileText('a\r\nb', { from: 3, insert: '\nc' })).toBe('a\r\nb\r\nc');
});

test('keeps the line break of a line that is extended', async () => {
  expect(await editFileText('a\nb\r\nc\n', { from: 3, insert: '!' })).toBe('a\nb!\r\nc\n');
});

test('removes a line break together with its line', async () => {
  expect(await editFileText('a\nb\r\nc\nd\r\n', { from: 2, to: 4 })).toBe('a\nc\nd\r\n');
});

test('serializes 100,000 lines in small chunks', async () => {
  const chunks = [...serializeText(await parseFileText('int value = 0;\n'.repeat(100_000)))];

  expect(Math.max(...chunks.map(({ length }) => length))).toBeLessThan(10_000);
});
