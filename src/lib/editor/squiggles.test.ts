import { createDocument } from '../../../test/support/editorModel';
import { typeCharacter } from './commands/editing';
import { findTappedSquiggles, getSquiggles } from './squiggles';

function createDocumentWithError(markedText, from, to) {
  const document = createDocument(markedText);
  document.setSquiggles([{ id: 7, from, to, severity: 'error' }]);
  return document;
}

test('a squiggle follows text inserted before it', () => {
  const document = createDocumentWithError('|a bad;', 2, 5);

  typeCharacter(document, 'x');

  expect(getSquiggles(document.state, 0, 7)).toMatchObject([{ id: 7, from: 3, to: 6 }]);
});

test('typing the missing character removes an empty squiggle', () => {
  const document = createDocumentWithError('int a|', 5, 5);

  typeCharacter(document, ';');

  expect(getSquiggles(document.state, 0, 6)).toEqual([]);
});

test('a tap two characters from an empty squiggle hits it', () => {
  const { state } = createDocumentWithError('int a\nb', 5, 5);

  expect(findTappedSquiggles(state, 3)).toHaveLength(1);
});

test('a tap on the next line misses a squiggle at the end of a line', () => {
  const { state } = createDocumentWithError('int a\nb', 5, 5);

  expect(findTappedSquiggles(state, 6)).toEqual([]);
});
