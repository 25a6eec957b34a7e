import { createDraft, insertText, isSubmittingEnter, removeSubmittedText } from './draft';

test.each([
  ['at the end of one line', '2 + 3', '2 + 3\n', true],
  ['inside one line', 'f(1)', 'f(1\n)', true],
  ['at the end of several lines', '{\n}', '{\n}\n', true],
  ['inside several lines', '{\n}', '{\n\n}', false],
  ['in pasted text', '', '2 + 3\n', false],
])('decides whether a line break %s submits', (_, previousText, text, expected) => {
  expect(isSubmittingEnter(previousText, text)).toBe(expected);
});

test('replaces the typed prefix with a suggestion', () => {
  expect(insertText(createDraft('Math.sq + 1', 7), 'sqrt(', 5)).toEqual(
    createDraft('Math.sqrt( + 1', 10),
  );
});

test('keeps text that was typed after the submitted snippet', () => {
  expect(removeSubmittedText(createDraft('2 + 3\nint'), '2 + 3\n').text).toBe('int');
});
