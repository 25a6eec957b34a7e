import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo, Text } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  flushEditor,
  getEditorText,
  longPressEditor,
  pasteInEditor,
  pressEditorKey,
  renderEditor,
  tapEditor,
  typeInEditor,
} from '../../../test/support/editor';
import {
  createDocument,
  generateJavaLines,
  getMarkedText,
} from '../../../test/support/editorModel';
import { getSimulatedTextField } from '../../../test/support/simulatedTextInputCommands';
import { cutSelection } from './clipboard';
import { EditorPopup } from './EditorPopup';

jest.mock('expo-clipboard', () => {
  let clipboardText = '';
  return {
    getStringAsync: async () => clipboardText,
    setStringAsync: jest.fn(async (text) => (clipboardText = text)),
  };
});

function showText(text, props = {}) {
  const document = createDocument(text);
  return { document, ...renderEditor({ document, ...props }) };
}

async function press(role, name) {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
  await flushEditor();
}

async function fillField(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

describe('typing', () => {
  test('appears at the tapped position', async () => {
    showText('class A {\n}');

    await tapEditor({ line: 1, col: 10 });
    await typeInEditor('\nf("Hi");');

    expect(getEditorText()).toBe('class A {\n    f("Hi");\n}');
  });

  test('continues in the next document with the keyboard still open', async () => {
    const { document, showDocument } = showText('first');
    await tapEditor({ line: 1, col: 1 });

    showDocument(createDocument('second|'));
    await typeInEditor('x');

    expect([document.state.sliceDoc(), getEditorText()]).toEqual(['first', 'secondx']);
  });

  test('works after the keyboard type changes', async () => {
    const { settingsStore } = showText('a');
    await tapEditor({ line: 1, col: 1 });
    await typeInEditor('(');

    await act(() => settingsStore.getState().updateSettings({ keyboardType: 'standard' }));
    await tapEditor({ line: 1, col: 3 });
    await pasteInEditor('日本');

    expect(getEditorText()).toBe('(a日本');
  });

  test('inserts no line when the key interceptor consumes Enter', async () => {
    showText('a', { onKey: (keyName) => keyName === 'Enter' });
    await tapEditor({ line: 1, col: 2 });

    await typeInEditor('\nb');

    expect(getEditorText()).toBe('ab');
  });
});

describe('the keyboard', () => {
  test('stays open when a symbol key is pressed', async () => {
    showText('a');
    await tapEditor({ line: 1, col: 2 });

    await press('button', ';');

    expect(getEditorText()).toBe('a;');
    expect(getSimulatedTextField().isKeyboardOpen).toBe(true);
  });

  test('reopens on a tap after Back closed it without a blur', async () => {
    showText('a\nb\nc');
    await tapEditor({ line: 1, col: 1 });
    getSimulatedTextField().isKeyboardOpen = false;

    await tapEditor({ line: 3, col: 1 });

    expect(getSimulatedTextField().isKeyboardOpen).toBe(true);
  });

  test('takes the key rows with it when it is hidden', async () => {
    showText('a');
    await tapEditor({ line: 1, col: 1 });

    await press('button', 'Hide keyboard');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('the clipboard', () => {
  test('moves a word with Cut and Paste', async () => {
    showText('one two');

    await longPressEditor({ line: 1, col: 2 });
    await press('menuitem', 'Cut');
    await longPressEditor({ line: 1, col: 3 });
    await press('menuitem', 'Paste');

    expect(getEditorText()).toBe(' one');
  });

  test('keeps text that could not be copied', async () => {
    const document = createDocument('|a|');
    setStringAsync.mockRejectedValueOnce(new Error('Clipboard unavailable'));

    await expect(cutSelection(document)).rejects.toThrow('Clipboard unavailable');

    expect(getMarkedText(document)).toBe('|a|');
  });

  test('refuses a selection that is too large for Android', async () => {
    const document = createDocument(`|${'a'.repeat(300_000)}|`);

    await expect(cutSelection(document)).rejects.toMatchObject({ code: 'SELECTION_TOO_LARGE' });
  });
});

describe('Go to line', () => {
  async function goToLine(text) {
    await tapEditor({ line: 1, col: 1 });
    await pressEditorKey('Ctrl-g');
    await fillField('Line number', text);
    await press('button', 'Go');
  }

  test('draws only the lines around line 90,000 of 100,000', async () => {
    showText(generateJavaLines(100_000).join('\n'));

    await goToLine(' 90000 ');

    expect(getEditorText()).toContain('total009000(');
    expect(getEditorText().split('\n').length).toBeLessThan(150);
  });

  test('names the range for a line that does not exist', async () => {
    showText('a\nb');

    await goToLine('3');

    expect(screen.getByText('This file has lines 1 to 2.')).toBeOnTheScreen();
  });
});

test('replaces a match from the find bar', async () => {
  showText('one two two');
  await tapEditor({ line: 1, col: 1 });
  await press('button', 'Editor menu');
  await press('menuitem', 'Find and replace');

  await fillField('Find in file', 'two');
  await fillField('Replace with', '2');
  await press('button', 'Replace');

  expect(getEditorText()).toBe('one 2 two');
});

test('a pinch changes the font size up to its limit', async () => {
  const { settingsStore } = showText('a');

  await act(async () =>
    fireGestureHandler(getByGestureTestId('editor-pinch'), [{}, { scale: 1 }, { scale: 3 }]),
  );

  expect(settingsStore.getState().settings.fontSize).toBe(24);
});

test.each([
  ['below the first line', 0, { top: 32 }],
  ['above a line near the bottom edge', 25, { bottom: 48 }],
])('places a popup %s', (_, offset, expectedStyle) => {
  const children = (
    <EditorPopup offset={offset}>
      <Text>Hint</Text>
    </EditorPopup>
  );

  showText('\n'.repeat(40), { children });

  expect(screen.getByTestId('editor-popup')).toHaveStyle(expectedStyle);
});

test('a screen reader user edits a line in an ordinary field', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  const { document } = showText('class A {\n  int a\n}');
  act(() => document.setSquiggles([{ id: 0, from: 17, to: 17, severity: 'error' }]));

  fireEvent(await screen.findByLabelText('Line 2, has an error, int a'), 'accessibilityAction');
  await fillField('Line 2', '  int a;');

  expect(document.state.sliceDoc()).toBe('class A {\n  int a;\n}');
});

test("a screen reader user runs a selection action at the field's caret", async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  const onPress = jest.fn(() => getMarkedText(document));
  const { document } = showText('int a', { selectionMenuItems: [{ label: 'Explain', onPress }] });
  fireEvent(await screen.findByLabelText('Line 1, int a'), 'accessibilityAction');

  fireEvent(await screen.findByLabelText('Line 1'), 'selectionChange', {
    nativeEvent: { selection: { start: 2, end: 2 } },
  });
  await press('button', 'More actions');
  await press('menuitem', 'Explain');

  expect(onPress).toHaveReturnedWith('in|t a');
});

test("a hardware keyboard runs a menu item by the item's shortcut", async () => {
  const onPress = jest.fn();
  showText('a', { selectionMenuItems: [{ label: 'Rename', shortcut: 'Shift-F6', onPress }] });
  await tapEditor({ line: 1, col: 1 });

  await pressEditorKey('Shift-F6');

  expect(onPress).toHaveBeenCalledTimes(1);
});
