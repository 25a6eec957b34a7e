import { Text } from '@codemirror/state';
import {
  createDocument,
  createHeadlessEditor,
  createViewport,
} from '../../../../test/support/editorModel';
import { EditorDocument } from '../EditorDocument';
import { TILE_SIZE } from './ScrollAxis';

/** A 32-bit float holds every pixel of this many dp at a density of 4. */
const MAX_EXACT_DP = 2 ** 24 / 4;

function createNumberedDocument(lineCount) {
  const lines = Array.from({ length: lineCount }, (_, index) => `int a${index + 1};`);
  return new EditorDocument(Text.of(lines), 'Main.java');
}

function getTopLineNumber(viewport) {
  return viewport.document.state.doc.lineAt(viewport.getOffset({ x: 0, y: 1 })).number;
}

function getCaretRowText(viewport) {
  const { doc, selection } = viewport.document.state;
  const { index } = viewport.geometry.layout.getRowAt(doc, selection.main.head);
  const tile = viewport.getTile(Math.floor(viewport.geometry.getRowTop(index) / TILE_SIZE));
  return tile.texts[index - tile.firstRowIndex];
}

function isCaretInView(viewport) {
  const { x, y } = viewport.getPoint(viewport.document.state.selection.main.head);
  const { width, height, rowHeight } = viewport.options;
  return x >= viewport.geometry.gutterWidth && x < width && y >= 0 && y + rowHeight <= height;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the target of a jump stays centered when the viewport shrinks', () => {
  const document = createNumberedDocument(200);
  const { viewport } = createViewport(document);
  document.revealPosition({ line: 100, col: 1 });

  viewport.setOptions({ ...viewport.options, height: 200 });

  expect(viewport.getPoint(document.state.selection.main.head).y).toBeCloseTo(100);
});

test('tiles hold every line once', () => {
  const { viewport } = createViewport(createNumberedDocument(30));

  const labels = [0, 1, 2, 3, 4].flatMap((index) => viewport.getTile(index).labels);

  expect(labels.map((label) => label.lineNumber - 1)).toEqual([...Array(30).keys()]);
});

test('a keystroke changes only the tile of the caret', () => {
  const { viewport, typeText } = createHeadlessEditor(createNumberedDocument(1000));
  const tiles = [0, 1, 2, 3].map((index) => viewport.getTile(index));

  typeText('x');

  const changedTiles = tiles.filter((tile, index) => viewport.getTile(index) !== tile);
  expect(changedTiles).toEqual([tiles[0]]);
});

test('draws a zero-width space as a visible character', () => {
  const { viewport } = createViewport(createDocument('a\u200bb'));

  const texts = getCaretRowText(viewport).segments.map(({ spans }) => spans[0].text);

  expect(texts).toEqual(['a', '\ufffd', 'b']);
});

test('keeps the caret above an opening keyboard', () => {
  const { viewport } = createViewport(createNumberedDocument(100));
  viewport.document.revealPosition({ line: 25, col: 1 });

  viewport.setOptions({ ...viewport.options, height: 200 });

  expect(isCaretInView(viewport)).toBe(true);
});

test('keeps the top line when the font size changes', () => {
  const { viewport } = createViewport(createNumberedDocument(1000));
  viewport.handleNativeScroll(viewport.vertical, viewport.geometry.getRowTop(499));

  viewport.setOptions({ ...viewport.options, rowHeight: 33, characterWidth: 12.6 });

  expect(getTopLineNumber(viewport)).toBe(500);
});

test('returns to the scroll position of a document that is shown again', () => {
  const document = createNumberedDocument(1000);
  const { viewport, showDocument } = createViewport(document);
  viewport.handleNativeScroll(viewport.vertical, viewport.geometry.getRowTop(499));

  showDocument(createDocument('short'));
  showDocument(document);

  expect(getTopLineNumber(viewport)).toBe(500);
});

test('shows a position that was revealed while the document was hidden', () => {
  const document = createNumberedDocument(1000);
  const { viewport, showDocument } = createViewport(document);
  showDocument(createDocument('short'));

  document.revealPosition({ line: 800, col: 1 });
  showDocument(document);

  expect(isCaretInView(viewport)).toBe(true);
});

test('ignores a scroll event that was sent before a jump', () => {
  const { viewport } = createViewport(createNumberedDocument(1000));
  viewport.document.revealPosition({ line: 800, col: 1 });

  viewport.handleNativeScroll(viewport.vertical, 40);

  expect(isCaretInView(viewport)).toBe(true);
});

test('moves the origin without moving the text when scrolling rests at the window’s end', () => {
  const { viewport } = createViewport(createNumberedDocument(50_000));
  const { vertical } = viewport;
  viewport.handleNativeScroll(vertical, vertical.windowSize - viewport.options.height);
  const topLineNumber = getTopLineNumber(viewport);

  jest.runOnlyPendingTimers();

  expect(vertical.origin).toBeGreaterThan(0);
  expect(getTopLineNumber(viewport)).toBe(topLineNumber);
});

test('corrects the colors inside a very long comment after a jump', () => {
  const { viewport } = createViewport(createDocument(`/*\n${'int a;\n'.repeat(1000)}*/`));
  viewport.document.revealPosition({ line: 900, col: 1 });

  jest.runAllTimers();

  expect(getCaretRowText(viewport).segments[0].spans).toEqual([
    { text: 'int a;', kind: 'comment' },
  ]);
});

test('edits the last of 1,000,000 lines within exact native coordinates', () => {
  const { viewport, pressKey, typeText } = createHeadlessEditor(createNumberedDocument(1_000_000));

  pressKey('Ctrl-End');
  typeText('x');

  expect(getCaretRowText(viewport).signature).toContain('a1000000;x');
  expect(isCaretInView(viewport)).toBe(true);
  expect(viewport.vertical.windowSize).toBeLessThan(MAX_EXACT_DP);
});

test.each([false, true])('draws only the end of a 1 MB line with wordWrap %s', (wordWrap) => {
  const document = createDocument(`${'a + '.repeat(250_000)}|`);
  const { viewport, typeText } = createHeadlessEditor(document, { wordWrap });

  typeText('end');

  const [{ spans, width }] = getCaretRowText(viewport).segments;
  expect(spans.at(-1).text).toMatch(/end$/);
  expect(width).toBeLessThan(300);
  expect(isCaretInView(viewport)).toBe(true);
  expect(viewport.horizontal.windowSize).toBeLessThan(MAX_EXACT_DP);
});
