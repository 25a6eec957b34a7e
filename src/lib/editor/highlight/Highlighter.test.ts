import { createDocument, generateJavaLines } from '../../../../test/support/editorModel';
import { LANGUAGES } from '../languages';
import { findBracketPair } from './findBracketPair';

/** Returns the number of lines that the Java mode reads during `operation`. */
function countTokenizedLines(operation) {
  const readToken = jest.spyOn(LANGUAGES.java.parser, 'token');
  operation();
  const lineCount = new Set(readToken.mock.calls.map(([stream]) => stream)).size;
  readToken.mockRestore();
  return lineCount;
}

test('opening a comment recolors the lines below it', () => {
  const document = createDocument('int a;\n'.repeat(100));
  document.highlighter.getTokens(90);

  document.dispatch({ changes: { from: 0, insert: '/*' } });

  expect(document.highlighter.getTokens(90)).toEqual([{ end: 6, kind: 'comment' }]);
});

test('a jump to line 100,000 reads only the lines just above it', () => {
  const { highlighter } = createDocument(generateJavaLines(100_000).join('\n'));

  expect(countTokenizedLines(() => highlighter.getTokens(100_000))).toBeLessThan(250);
});

test('a keystroke that leaves the parser state unchanged reads one line', () => {
  const lines = Array.from({ length: 100 }, (_, index) => `int a${index};`);
  const document = createDocument(lines.join('\n'));
  document.highlighter.getTokens(60);

  document.dispatch({ changes: { from: document.state.doc.line(10).to - 1, insert: 'x' } });

  expect(countTokenizedLines(() => document.highlighter.getTokens(60))).toBe(1);
});

test('highlights below thousands of unclosed braces', () => {
  const { highlighter } = createDocument(`${'{'.repeat(200)}\n`.repeat(150) + 'int');

  expect(highlighter.getTokens(151)).toEqual([{ end: 3, kind: 'keyword' }]);
});

test.each([
  ['after the caret', 'f|(g())', [1, 5]],
  ['before the caret', '{\n  {}\n}|', [7, 0]],
  ['past a bracket in a string', 'f|("1) a")', [1, 8]],
  ['nowhere if it is unclosed', 'f|(a', []],
])('matches a bracket %s', (_, markedText, expectedOffsets) => {
  const { state, highlighter } = createDocument(markedText);

  expect(findBracketPair(state.doc, highlighter, state.selection.main.head)).toEqual(
    expectedOffsets,
  );
});
