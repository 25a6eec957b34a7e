import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';
import { EditorSurface } from '@/components/editor/surface/EditorSurface';
import { parseShortcut } from '@/lib/editor/commands/keymap';
import type { TextPosition } from '@/lib/editor/EditorDocument';
import type { Squiggle } from '@/lib/editor/squiggles';
import type { EditorViewport } from '@/lib/editor/viewport/EditorViewport';
import { toOffset } from '@/lib/lsp/positions';
import { getSimulatedTextField } from './simulatedTextInputCommands';

/** Drawn text is hidden from screen readers, which get one element per line instead. */
const DRAWN = { includeHiddenElements: true };

/** Taps before the character at `position`. A column past the line's end taps the end. */
export async function tapEditor(position: TextPosition) {
  await fireSurfaceGesture('editor-tap', position);
}

export async function longPressEditor(position: TextPosition) {
  await fireSurfaceGesture('editor-long-press', position);
}

/** Types one key at a time, so brackets close and lines indent as they do for a user. */
export async function typeInEditor(text: string) {
  for (const character of text) await pasteInEditor(character);
}

/** Commits `text` at once, as a keyboard's clipboard does. It is inserted unchanged. */
export async function pasteInEditor(text: string) {
  (await getFocusedField()).commitText(text);
  await flushEditor();
}

/** Presses `Enter`, `Backspace` or a hardware shortcut, such as `Ctrl-a`. */
export async function pressEditorKey(keyName: string) {
  const field = await getFocusedField();
  if (keyName === 'Enter') field.commitText('\n');
  else if (keyName === 'Backspace') field.pressBackspace();
  else field.pressShortcut(parseShortcut(keyName));
  await flushEditor();
}

/** Returns the rows that are drawn, joined by line breaks. Tab characters are not drawn. */
export function getEditorText(): string {
  const getTileIndex = (tile: ReactTestInstance) => Number(tile.props.testID.split('-').at(-1));
  return screen
    .getAllByTestId(/^editor-tile-/, DRAWN)
    .sort((first, second) => getTileIndex(first) - getTileIndex(second))
    .flatMap((tile) => within(tile).queryAllByTestId('editor-row', DRAWN))
    .map(getTextContent)
    .join('\n');
}

export function querySquiggles(severity: Squiggle['severity']) {
  return screen.queryAllByTestId(`editor-squiggle-${severity}`, DRAWN);
}

/** Does what Android does between frames: runs view commands and reports their events. */
export async function flushEditor() {
  const field = getSimulatedTextField();
  while (field && !field.isIdle) await act(async () => field.flush());

  const { vertical, options } = getEditorViewport();
  if (vertical.request === null) return;
  fireEvent.scroll(screen.getByTestId('editor-list', DRAWN), {
    nativeEvent: {
      contentOffset: { x: 0, y: vertical.position - vertical.origin },
      contentSize: { width: options.width, height: vertical.windowSize },
      layoutMeasurement: options,
    },
  });
}

export function getEditorViewport(): EditorViewport {
  return screen.UNSAFE_getByType(EditorSurface.type).props.viewport;
}

async function fireSurfaceGesture(testId: string, { line, col }: TextPosition) {
  await screen.findByTestId('editor-surface', DRAWN);
  const viewport = getEditorViewport();
  const offset = toOffset(viewport.document.state.doc, { line: line - 1, character: col - 1 });
  const { x, y } = viewport.getPoint(offset);
  await act(async () => fireGestureHandler(getByGestureTestId(testId), [{ x: x + 1, y: y + 1 }]));
  await flushEditor();
}

async function getFocusedField() {
  const field = getSimulatedTextField();
  if (!field?.isIdle) await flushEditor();
  if (!field?.isFocused) throw new Error('The editor is not focused: call tapEditor first');
  return field;
}

function getTextContent(node: ReactTestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}
