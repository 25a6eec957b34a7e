import { undo } from '@codemirror/commands';
import { Text } from '@codemirror/state';
import fc from 'fast-check';
import { createDocument, getMarkedText } from '../../../test/support/editorModel';
import { typeCharacter } from './commands/editing';
import { EditorDocument } from './EditorDocument';

test('clamps a restored caret to the text', () => {
  const document = new EditorDocument(Text.of(['ab']), 'A.java', { caret: { line: 9, col: 9 } });

  expect(document.getCaretPosition()).toEqual({ line: 1, col: 3 });
});

test('keeps an undo history for each document', () => {
  const [first, second] = [createDocument('|'), createDocument('|')];
  typeCharacter(first, 'a');
  typeCharacter(second, 'b');

  undo(first);

  expect([first, second].map(getMarkedText)).toEqual(['|', 'b|']);
});

test('delivers transactions in order when a listener dispatches', () => {
  const document = createDocument('|');
  const texts = [];
  document.subscribe(({ newDoc }) => newDoc.length === 1 && typeCharacter(document, 'b'));
  document.subscribe(({ newDoc }) => texts.push(newDoc.toString()));

  typeCharacter(document, 'a');

  expect(texts).toEqual(['a', 'ab']);
});

describe('replaceText', () => {
  test('keeps the caret on its text when lines are inserted above', () => {
    const document = createDocument('a\nb|c');

    document.replaceText(Text.of(['new', 'a', 'bc']));

    expect(getMarkedText(document)).toBe('new\na\nb|c');
  });

  test('keeps the line and column of a caret inside the replaced lines', () => {
    const document = createDocument('one\ntw|o\nthree');

    document.replaceText(Text.of(['uno', 'dos', 'tres']));

    expect(getMarkedText(document)).toBe('uno\ndo|s\ntres');
  });

  test('produces exactly the new text', () => {
    const lines = fc.array(fc.constantFrom('', 'a', 'ab'), { minLength: 1 });
    const property = fc.property(lines, lines, (oldLines, newLines) => {
      const document = createDocument(oldLines.join('\n'));
      document.replaceText(Text.of(newLines));
      expect(document.state.doc.toJSON()).toEqual(newLines);
    });

    fc.assert(property, { seed: 1 });
  });
});
