import { Text } from '@codemirror/state';
import fc from 'fast-check';
import { generateJavaLines } from '../../../../test/support/editorModel';
import { ColumnMap } from './ColumnMap';
import { RowIndex } from './RowIndex';
import { getColumnInRow, getOffsetInRow, TextLayout } from './TextLayout';

test.each([
  ['a tab', 'a\t', 4],
  ['an accented letter', 'ñ', 1],
  ['a letter with a combining accent', 'e\u0301', 1],
  ['CJK characters', '日本', 4],
  ['an emoji', '😀', 2],
  ['an emoji sequence', '👨‍👩‍👧', 2],
  ['a flag', '🇲🇽', 2],
])('maps between index and column after %s', (_, prefix, expectedColumn) => {
  const columns = new ColumnMap(`${prefix}x`, 4);

  expect(columns.getColumn(prefix.length)).toBe(expectedColumn);
  expect(columns.getIndex(expectedColumn, Math.round)).toBe(prefix.length);
});

test('a column inside a wide character maps to its nearer edge', () => {
  const columns = new ColumnMap('😀', 4);

  expect([0.9, 1.1].map((column) => columns.getIndex(column, Math.round))).toEqual([0, 2]);
});

describe('word wrap', () => {
  const text = Text.of(['  int total = first + second;']);

  test('breaks between words', () => {
    const rows = new TextLayout(4, 16).getRows(text, 0, 9);

    expect(rows.map((row) => text.sliceString(row.from, row.to))).toEqual([
      '  int total = ',
      'first + ',
      'second;',
    ]);
  });

  test('indents continuation rows past the indentation of the line', () => {
    const row = new TextLayout(4, 16).getRow(text, 1);

    expect(getColumnInRow(row, row.from)).toBe(4);
  });

  test('keeps a tap past the end of a row in that row', () => {
    const layout = new TextLayout(4, 16);

    const offset = getOffsetInRow(layout.getRow(text, 0), 99);

    expect(layout.getRowAt(text, offset).index).toBe(0);
  });

  test('covers any text with rows that fit and that are found by offset and by index', () => {
    const line = fc.string({ unit: fc.constantFrom(...'aaa \t.日😀'), maxLength: 60, size: 'max' });
    const lines = fc.array(line, { minLength: 1, maxLength: 120, size: 'max' });
    const property = fc.property(lines, (lineTexts) => {
      const document = Text.of(lineTexts);
      const layout = new TextLayout(8, 16);
      const rows = layout.getRows(document, 0, layout.countRows(document));

      const rowTexts = rows.map(({ from, to }) => document.sliceString(from, to));
      expect(rowTexts.join('')).toBe(lineTexts.join(''));
      expect(rows.filter((row) => getColumnInRow(row, row.to) > 16)).toEqual([]);
      expect(rows.map((row) => layout.getRowAt(document, row.from).index)).toEqual([
        ...rows.keys(),
      ]);
      expect(rows.filter((row) => layout.getRow(document, row.index).from !== row.from)).toEqual(
        [],
      );
    });

    fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test('recounts only the lines near an edit in a file of 100,000 lines', () => {
    let measuredCount = 0;
    const index = new RowIndex(() => {
      measuredCount++;
      return 2;
    });
    const document = Text.of(generateJavaLines(100_000));
    index.countRows(document);
    measuredCount = 0;
    const { from } = document.line(50_000);

    const rowCount = index.countRows(document.replace(from, from, Text.of(['', ''])));

    expect(rowCount).toBe(200_002);
    expect(measuredCount).toBeLessThanOrEqual(96);
  });
});
