import fc from 'fast-check';
import { MAX_BLOCK_LENGTH, OutputBuffer, getPlainText } from './OutputBuffer';

function decodeChunks(...texts: string[]) {
  const buffer = new OutputBuffer('test');
  buffer.appendChunks(texts.map((text) => ({ stream: 'stdout', text })));
  return buffer.getBlocks();
}

const arbitraryChunks = fc.array(
  fc
    .array(fc.constantFrom('a', '\n', 'ñ', '😀'.repeat(333), 'x'.repeat(701)))
    .map((parts) => parts.join('')),
);

test('keeps all text, however it is split into chunks', () => {
  fc.assert(
    fc.property(arbitraryChunks, (chunks) => {
      expect(getPlainText(decodeChunks(...chunks))).toBe(chunks.join(''));
    }),
    { seed: 1 },
  );
});

test('bounds every block without splitting a surrogate pair', () => {
  fc.assert(
    fc.property(arbitraryChunks, (chunks) => {
      for (const block of decodeChunks(...chunks)) {
        expect(getPlainText([block]).length).toBeLessThanOrEqual(MAX_BLOCK_LENGTH + 1);
        expect(getPlainText([block])).not.toMatch(/\p{Surrogate}/u);
      }
    }),
    { seed: 1 },
  );
});

test('applies a color whose escape sequence spans two chunks until its reset', () => {
  const [{ spans }] = decodeChunks('a\u001b[', '1;31mb', 'c\u001b[0md');

  expect(spans).toMatchObject([
    { text: 'a', style: null },
    { text: 'bc', style: { color: { name: 'red' }, isBold: true } },
    { text: 'd', style: null },
  ]);
});

test('keeps an exact color', () => {
  const [{ spans }] = decodeChunks('\u001b[38;2;1;2;3mx');

  expect(spans[0].style?.color).toEqual({ rgb: 'rgb(1, 2, 3)' });
});

test('hides the sequence that clears a terminal', () => {
  expect(getPlainText(decodeChunks('\u001b[H\u001b[2Jmenu'))).toBe('menu');
});

test('restarts the line at a carriage return', () => {
  expect(getPlainText(decodeChunks('start\n10%\r', '20%\r30%'))).toBe('start\n30%');
});

test('reads CRLF that spans two chunks as one line break', () => {
  expect(getPlainText(decodeChunks('a\r', '\nb'))).toBe('a\nb');
});
