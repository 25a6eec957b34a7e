import {
  createDocument,
  createHeadlessEditor,
  getMarkedText,
} from '../../../../test/support/editorModel';
import { typeCharacter } from '../commands/editing';

const LONG_TEXT = 'abcdefghij'.repeat(100);

const commit = (text) => (field) => field.commitText(text);
const compose = (text) => (field) => field.setComposingText(text);
const deleteAround = (before, after) => (field) => field.deleteSurroundingText(before, after);
const pressBackspace = (field) => field.pressBackspace();
const collapseSelection = (field) => field.setSelection(field.selection.end);
const selectAll = (field) => field.setSelection(0, field.text.length);
const selectBefore = (length) => (field) =>
  field.setSelection(field.selection.end - length, field.selection.end);
const moveCaret = (distance) => (field) => field.setSelection(field.selection.end + distance);
const replaceBefore = (length, text) => (field) =>
  field.replaceRange(field.selection.end - length, field.selection.end, text);
const repeat = (count, call) => Array(count).fill(call);

/** Collapses the selection and replaces its length, within one batch of the keyboard. */
const collapseAndReplace = (text) => (field) => {
  const { start, end } = field.selection;
  collapseSelection(field);
  field.replaceRange(start, end, text);
};

// prettier-ignore
const SEQUENCES = [
  ['a committed letter', 'x|y', [commit('a')], 'xa|y'],
  ['letters committed in one batch', '|', [(field) => ['a', 'b'].forEach((text) => field.commitText(text))], 'ab|'],
  ['a composed word', '|;', [compose('p'), compose('pr'), compose('pri')], 'pri|;'],
  ['an unchanged word committed before a space', '|', [compose('i'), compose('if'), commit('if'), commit(' ')], 'if |'],
  ['symbols between composed words', '|', [compose('a'), commit('a'), commit(';'), compose('b'), commit('b'), commit(';')], 'a;b;|'],
  ['Backspace while composing', '|', [compose('p'), compose('pr'), compose('p')], 'p|'],
  ['Backspace', 'ab|c', [deleteAround(1, 0)], 'a|c'],
  ['Backspace at column 0', 'a\n|b', [pressBackspace], 'a|b'],
  ['Backspace at the start of the document', '|a', [pressBackspace], '|a'],
  ['Backspace over an emoji', 'a😀|', [pressBackspace], 'a|'],
  ['Backspace held across a line start', 'abc\nde|', repeat(4, pressBackspace), 'ab|'],
  ['forward delete', 'a|bc', [deleteAround(0, 1)], 'a|c'],
  ['two forward deletes', 'a|bcd', repeat(2, deleteAround(0, 1)), 'a|d'],
  ['forward delete among equal letters', 'a|aa', [deleteAround(0, 1)], 'a|a'],
  ['Enter', '    a;|', [commit('\n')], '    a;\n    |'],
  ['Backspace over a selection', 'int |count|;', [collapseAndReplace('')], 'int |;'],
  ['Backspace over a selection longer than the window', `<|${LONG_TEXT}|>`, [collapseAndReplace('')], '<|>'],
  ['a letter over a selection', 'int |count|;', [commit('n')], 'int n|;'],
  ['a letter over a selection longer than the window', `<|${LONG_TEXT}|>`, [commit('a')], '<a|>'],
  ['a letter over a selection that is collapsed first', `<|${LONG_TEXT}|>`, [collapseAndReplace('a')], '<a|>'],
  ['a letter after collapsing a selection', `<|${LONG_TEXT}|>`, [collapseSelection, commit('x')], `<${LONG_TEXT}x|>`],
  ['autocorrection in one change', 'teh|', [replaceBefore(3, 'the')], 'the|'],
  ['autocorrection by deleting and committing', 'teh|', [deleteAround(3, 0), commit('the')], 'the|'],
  ['a paste followed by a letter', '|', [commit('foo'), commit('x')], 'foox|'],
  ['a paste with CRLF', '|;', [commit('a\r\nb'), commit('c')], 'a\nbc|;'],
  ['a paste of 1 MB', '<|>', [commit(LONG_TEXT.repeat(1000)), commit('x')], `<${LONG_TEXT.repeat(1000)}x|>`],
  ['revisions of dictated words', '// |', [compose('for'), compose('four each'), commit('for each item')], '// for each item|'],
  ['ñ and an emoji', '|', [commit('ñ'), commit('😀')], 'ñ😀|'],
  ['hardware keys', '|', [commit('a'), commit('\n'), commit('b'), pressBackspace], 'a\n|'],
  ['a dead key and a vowel', '|', [commit('´'), selectBefore(1), commit('á')], 'á|'],
  ['a slide on the space bar across a line break', 'ab\ncd|', [...repeat(4, moveCaret(-1)), commit('x')], 'ax|b\ncd'],
  ['the keyboard’s Select all and a letter', `${LONG_TEXT}|${LONG_TEXT}`, [selectAll, commit('x'), commit('y')], 'xy|'],
  ['a letter among equal letters', 'a|aa', [commit('a')], 'aa|aa'],
  ['a missing closing bracket before another', '((a|)', [commit(')')], '((a)|)'],
  ['a closing bracket before one that balances the line', '(a|)', [commit(')')], '(a)|'],
  ['an emoji replaced by its neighbor in Unicode', '😀|', [replaceBefore(2, '😁')], '😁|'],
  ['a closing bracket before one that was just inserted', 'f|', [commit('('), commit(')')], 'f()|'],
];

describe.each([
  ['as they occur', { isDelayed: false, hasLaggingSelection: false }],
  ['after the last call', { isDelayed: true, hasLaggingSelection: false }],
  ['with the old selection in changes', { isDelayed: false, hasLaggingSelection: true }],
])('with events delivered %s', (_, { isDelayed, hasLaggingSelection }) => {
  test.each(SEQUENCES)('applies %s', (_, initialText, calls, expectedText) => {
    const { document, field } = createHeadlessEditor(createDocument(initialText));
    field.hasLaggingSelection = hasLaggingSelection;

    for (const call of calls) {
      call(field);
      if (!isDelayed) field.flush();
    }
    field.flush();

    expect(getMarkedText(document)).toBe(expectedText);
  });
});

test('follows a slide on the space bar past the edge of the window', () => {
  const { document, field } = createHeadlessEditor(createDocument(`${LONG_TEXT}|`));

  for (let count = 1; count <= 600; count++) {
    moveCaret(-1)(field);
    if (count % 10 === 0) field.flush();
  }

  expect(document.state.selection.main.head).toBe(400);
});

test('follows Backspace held past the edge of the window while writes are delayed', () => {
  const { document, field } = createHeadlessEditor(createDocument(`${LONG_TEXT}|`));

  for (let count = 1; count <= 600; count++) {
    field.pressBackspace();
    field.deliverEvents();
    if (count % 20 === 0) field.runCommands();
  }

  expect(getMarkedText(document)).toBe(`${LONG_TEXT.slice(0, 400)}|`);
});

test('inserts a symbol from the key row once during composition', () => {
  const { document, field } = createHeadlessEditor(createDocument('|'));
  field.setComposingText('a');
  field.flush();

  typeCharacter(document, ';');
  field.flush();
  field.setComposingText('b');
  field.flush();

  expect(getMarkedText(document)).toBe('a;b|');
});
