import {
  createDocument,
  createViewport,
  getMarkedText,
} from '../../../../test/support/editorModel';
import { TouchController } from './TouchController';

function openEditor(markedText) {
  const document = createDocument(markedText);
  const { viewport } = createViewport(document);
  const getPoint = (offset) => {
    const { x, y } = viewport.getPoint(offset);
    return { x: x + 2, y: y + 11 };
  };
  return { document, viewport, getPoint, touch: new TouchController(viewport) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a tap places the caret after a tab, CJK characters and an emoji', () => {
  const { document, viewport, touch } = openEditor('\t日本😀ab');

  touch.tap({ x: viewport.geometry.getColumnLeft(11), y: 10 });

  expect(getMarkedText(document)).toBe('\t日本😀a|b');
});

test('a tap below the text places the caret in the last line', () => {
  const { document, touch } = openEditor('a\nb');

  touch.tap({ x: 300, y: 500 });

  expect(getMarkedText(document)).toBe('a\nb|');
});

test('a double tap selects the word', () => {
  const { document, touch, getPoint } = openEditor('int año;');

  touch.tap(getPoint(5));
  touch.tap(getPoint(5));

  expect(getMarkedText(document)).toBe('int |año|;');
});

test('two slow taps select nothing', () => {
  const { document, touch, getPoint } = openEditor('int año;');

  touch.tap(getPoint(5));
  jest.advanceTimersByTime(1000);
  touch.tap(getPoint(5));

  expect(getMarkedText(document)).toBe('int a|ño;');
});

test('a tap on a line number selects the line', () => {
  const { document, touch, getPoint } = openEditor('a\nb\nc');

  touch.tap({ ...getPoint(2), x: 8 });

  expect(getMarkedText(document)).toBe('a\n|b\n|c');
});

test('a tap on a marked line number reports its squiggle', () => {
  const { document, touch } = openEditor('int a = b');
  document.setSquiggles([{ id: 7, from: 9, to: 9, severity: 'error' }]);

  expect(touch.tap({ x: 8, y: 10 })).toMatchObject([{ id: 7 }]);
});

test('a long press past the end of a line places the caret there', () => {
  const { document, touch } = openEditor('int a');

  touch.startLongPress({ x: 300, y: 10 });

  expect(getMarkedText(document)).toBe('int a|');
});

test('dragging after a long press extends the selection from the word', () => {
  const { document, touch, getPoint } = openEditor('one two\nthree four');
  touch.startLongPress(getPoint(5));

  touch.moveDrag({ x: 0, y: 22 });

  expect(getMarkedText(document)).toBe('one |two\nthree| four');
});

test('a handle can be dragged past the other end of the selection', () => {
  const { document, viewport, touch } = openEditor('one |two| three');
  touch.startHandleDrag('start');

  touch.moveDrag({ x: 9 * viewport.geometry.characterWidth, y: 0 });

  expect(getMarkedText(document)).toBe('one two| three|');
});

test('holding a handle at the bottom edge scrolls and extends the selection', () => {
  const { document, viewport, touch } = openEditor(`|line|${'\nline'.repeat(200)}`);
  touch.startHandleDrag('end');
  touch.moveDrag({ x: 0, y: viewport.options.height });

  jest.advanceTimersByTime(10_000);

  expect(document.state.selection.main.to).toBe(document.state.doc.length);
});

test('releasing a handle stops the scrolling', () => {
  const { viewport, touch } = openEditor(`|line|${'\nline'.repeat(200)}`);
  touch.startHandleDrag('end');
  touch.moveDrag({ x: 0, y: viewport.options.height });

  touch.endDrag();

  expect(jest.getTimerCount()).toBe(0);
});
