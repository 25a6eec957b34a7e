// Installs the mock of Reanimated, which must precede the components that import it.
import 'expo-router/testing-library';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';
import type { Services } from '@/api/services';
import { CodeEditor } from '@/components/editor/CodeEditor';
import type { CodeEditorProps } from '@/components/editor/codeEditorProps';
import { EditorSurface } from '@/components/editor/surface/EditorSurface';
import { EditorTile } from '@/components/editor/surface/EditorTile';
import { AppProviders } from '@/components/root/AppProviders';
import { ContainerContext } from '@/hooks/useContainer';
import { parseShortcut } from '@/lib/editor/commands/keymap';
import type { EditorDocument } from '@/lib/editor/EditorDocument';
import type { TextPosition } from '@/lib/lsp/positions';
import type { Squiggle } from '@/lib/editor/squiggles';
import type { EditorViewport } from '@/lib/editor/viewport/EditorViewport';
import { TILE_SIZE } from '@/lib/editor/viewport/ScrollAxis';
import { toOffset } from '@/lib/lsp/positions';
import { createContainer } from '@/stores/container';
import { createSettingsStore } from '@/stores/settingsStore';
import {
  createSimulatedTextInputCommands,
  getSimulatedTextField,
} from './simulatedTextInputCommands';

/** Drawn text is hidden from screen readers, which get one element per line instead. */
const DRAWN = { includeHiddenElements: true };

const appliedScrollRequests = new WeakSet<object>();

// The shared mock measures every list item as 20 dp, but a tile's position depends on its height.
const listMeasurements = jest.requireMock(
  '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
);
const measureOtherItem = listMeasurements.measureItemLayout;
listMeasurements.measureItemLayout = (item: ReactTestInstance) => ({
  ...measureOtherItem(),
  ...(item?.props.children[0]?.type === EditorTile && { height: TILE_SIZE }),
});

/** Renders a `CodeEditor` alone, in a viewport of 390 x 600 dp. */
export function renderEditor(props: CodeEditorProps) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
  const services = { textInputCommands: createSimulatedTextInputCommands() } as Services;
  const container = createContainer(services);
  const { rerender } = render(<CodeEditor {...props} />, {
    wrapper: ({ children }) => (
      <ContainerContext value={container}>
        <AppProviders>{children}</AppProviders>
      </ContainerContext>
    ),
  });
  fireEvent(screen.getByTestId('editor-viewport', DRAWN), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  return {
    settingsStore: container.get(createSettingsStore),
    showDocument: (document: EditorDocument) =>
      rerender(<CodeEditor {...props} document={document} />),
  };
}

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
  if (vertical.request === null || appliedScrollRequests.has(vertical.request)) return;
  appliedScrollRequests.add(vertical.request);
  fireEvent.scroll(screen.getByTestId('editor-list', DRAWN), {
    nativeEvent: {
      contentOffset: { x: 0, y: vertical.request.offset },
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
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({
    state,
    x: x + 1,
    y: y + 1,
  }));
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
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
