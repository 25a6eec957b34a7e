import { snippet } from '@codemirror/autocomplete';
import {
  createDocument,
  createHeadlessEditor,
  getMarkedText,
} from '../../../../test/support/editorModel';

function getTextAfterTyping(markedText, typedText, fileName?) {
  const { document, typeText } = createHeadlessEditor(createDocument(markedText, fileName));
  typeText(typedText);
  return getMarkedText(document);
}

function getTextAfterKeys(markedText, keyNames, fileName?) {
  const { document, pressKey } = createHeadlessEditor(createDocument(markedText, fileName));
  keyNames.split(' ').forEach((keyName) => pressKey(keyName));
  return getMarkedText(document);
}

describe('Enter', () => {
  // prettier-ignore
  test.each([
    ['keeps the indentation', '  a;|', '  a;\n  |'],
    ['keeps the indentation after a blank line', '  a;\n  |', '  a;\n\n  |'],
    ['keeps the indentation of the line that it moves down', 'a {\n  b;\n|  c;', 'a {\n  b;\n\n  |c;'],
    ['indents after an opening brace', 'a { // note|', 'a { // note\n    |'],
    ['opens a pair of braces', '  a {|}', '  a {\n      |\n  }'],
    ['aligns a closing brace with its block', 'a {\n    b;|}', 'a {\n    b;\n|}'],
    ['indents after a case label', 'case 1:|', 'case 1:\n    |'],
    ['indents the body of a condition without braces', 'if (a)|', 'if (a)\n    |'],
    ['outdents after such a body', 'if (a)\n    b();|', 'if (a)\n    b();\n|'],
    ['outdents after wrapped arguments', 'f(a,\n    ")");|', 'f(a,\n    ")");\n|'],
    ['outdents after a call chain', 'a\n    .b()\n    .c();|', 'a\n    .b()\n    .c();\n|'],
    ['ignores a brace in a comment', 'a; // {|', 'a; // {\n|'],
    ['starts the next line of a Javadoc comment', '  /** A|', '  /** A\n   * |'],
    ['outdents after a Javadoc comment', '  /**\n   */|', '  /**\n   */\n  |'],
    ['does not take a multiplication for Javadoc', 'a\n  * b|', 'a\n  * b\n  |'],
    ['uses tabs in a file that is indented with tabs', 'a {\n\tb {|', 'a {\n\tb {\n\t\t|'],
  ])('%s', (_, initialText, expectedText) => {
    expect(getTextAfterTyping(initialText, '\n')).toBe(expectedText);
  });

  test('indents after an XML start tag', () => {
    expect(getTextAfterTyping('<a b="c">|', '\n', 'pom.xml')).toBe('<a b="c">\n    |');
  });
});

describe('typing', () => {
  test.each([
    ['closes a bracket', 'f|;', '(', 'f(|);'],
    ['does not close a bracket before a word', '|a', '(', '(|a'],
    ['steps over the closers that it inserted', '|', 'print("Hi");', 'print("Hi");|'],
    ['surrounds a selection with quotes', '|a|', '"', '"|a|"'],
    ['does not pair an apostrophe in a word', '// don|', "'t", "// don't|"],
    ['keeps the closing quote after an escaped quote', '|', '"a\\"', '"a\\"|"'],
    ['outdents a closing brace', '  a {\n      b;\n      |', '}', '  a {\n      b;\n  }|'],
  ])('%s', (_, initialText, typedText, expectedText) => {
    expect(getTextAfterTyping(initialText, typedText)).toBe(expectedText);
  });

  test('outdents an XML end tag', () => {
    expect(getTextAfterTyping('<a>\n    <b/>\n    |', '</', 'pom.xml')).toBe('<a>\n    <b/>\n</|');
  });
});

test.each([
  ['Backspace', 'f(|)', 'f|'],
  ['Backspace', '        |a', '    |a'],
  ['Ctrl-Backspace', 'int count|', 'int |'],
  ['Tab', '|a\nb|', '    |a\n    b|'],
  ['Tab', 'a|b', 'a    |b'],
  ['Shift-Tab', '    a|', 'a|'],
  ['Ctrl-/', '  a;|', '  // a;|'],
  ['Ctrl-/ Ctrl-/', '  a;|', '  a;|'],
  ['Ctrl-d Ctrl-z', 'a|', 'a|'],
  ['Ctrl-d Ctrl-z Ctrl-y', 'a|', 'a\na|'],
  ['Alt-ArrowUp', 'a\nb|', 'b|\na'],
  ['Ctrl-a', 'a|\nb', '|a\nb|'],
  ['ArrowLeft', 'a👨‍👩‍👧|', 'a|👨‍👩‍👧'],
  ['ArrowDown ArrowDown', 'abc|\na\nabcd', 'abc\na\nabc|d'],
  ['ArrowDown', 'abcd|e\n\tx', 'abcde\n\t|x'],
  ['ArrowUp', 'ab|', '|ab'],
  ['Shift-ArrowDown', 'a|b\ncd', 'a|b\nc|d'],
  ['Home', '  ab|', '  |ab'],
  ['Home Home', '  ab|', '|  ab'],
  ['Shift-End', 'a|bc\nd', 'a|bc|\nd'],
  ['Ctrl-ArrowRight', 'int| año = 1', 'int año| = 1'],
  ['Ctrl-ArrowLeft', 'a\n|b', 'a|\nb'],
])('%s turns %j into %j', (keyNames, initialText, expectedText) => {
  expect(getTextAfterKeys(initialText, keyNames)).toBe(expectedText);
});

test.each([
  ['pom.xml', '<!-- a|b -->'],
  ['app.properties', '# a|b'],
])('toggles a comment in the syntax of %s', (fileName, expectedText) => {
  expect(getTextAfterKeys('a|b', 'Ctrl-/', fileName)).toBe(expectedText);
});

test('Tab moves to the next field of a snippet', () => {
  const { document, pressKey } = createHeadlessEditor(createDocument(''));
  snippet('f(${first}, ${second})')(document, null, 0, 0);

  pressKey('Tab');

  expect(getMarkedText(document)).toBe('f(first, |second|)');
});

test('a read-only document refuses typing and editing keys', () => {
  const { document, typeText, pressKey } = createHeadlessEditor(createDocument('/** a|'));
  document.setReadOnly(true);

  typeText('x(\n');
  ['Backspace', 'Tab', 'Ctrl-/', 'Ctrl-d'].forEach((keyName) => pressKey(keyName));

  expect(getMarkedText(document)).toBe('/** a|');
});
