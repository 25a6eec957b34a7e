import { readFileSync } from 'node:fs';
import { EDITING_SHORTCUT_NAMES, parseShortcut } from '@/lib/editor/commands/keymap';
import { createDeviceTextInputCommands } from './textInputCommands';

const mockNativeModule = { addListener: jest.fn(), captureShortcuts: jest.fn() };
const mockViewCommands = { focus: jest.fn(), setTextAndSelection: jest.fn() };

jest.mock('expo', () => ({ requireNativeModule: () => mockNativeModule }));

const reactNative = jest.requireActual('react-native');
jest.spyOn(reactNative, 'codegenNativeCommands', 'get').mockReturnValue(() => mockViewCommands);
jest.spyOn(reactNative, 'findNodeHandle', 'get').mockReturnValue(({ viewTag }) => viewTag);

const input = { viewTag: 7 };
const update = { text: 'abc', selection: { start: 1, end: 2 }, eventCount: 4 };

function readTextInputSource(fileName) {
  const directory = 'ReactAndroid/src/main/java/com/facebook/react/views/textinput';
  return readFileSync(`node_modules/react-native/${directory}/${fileName}`, 'utf8');
}

test('writes with the argument order of the view command', () => {
  createDeviceTextInputCommands().setTextAndSelection(input, update);

  expect(mockViewCommands.setTextAndSelection).toHaveBeenCalledWith(input, 4, 'abc', 1, 2);
});

test('reopens the keyboard of a focused field with the view command', () => {
  const focusedInput = { isFocused: () => true };

  createDeviceTextInputCommands().focus(focusedInput);

  expect(mockViewCommands.focus).toHaveBeenCalledWith(focusedInput);
});

test('moves the focus through React Native, which tracks the focused field', () => {
  const unfocusedInput = { isFocused: () => false, focus: jest.fn() };

  createDeviceTextInputCommands().focus(unfocusedInput);

  expect(unfocusedInput.focus).toHaveBeenCalled();
});

test('orders the ends of a backward selection', () => {
  const nativeEvent = { ...update, selection: { start: 2, end: 1 } };

  expect(createDeviceTextInputCommands().readChangeEvent(nativeEvent)).toEqual(update);
});

test('passes every shortcut of the keymap as an Android key code and meta state', () => {
  const shortcuts = EDITING_SHORTCUT_NAMES.map(parseShortcut);

  createDeviceTextInputCommands().captureShortcuts(input, shortcuts, jest.fn());

  const [viewTag, androidShortcuts] = mockNativeModule.captureShortcuts.mock.lastCall;
  expect(viewTag).toBe(7);
  expect(androidShortcuts[EDITING_SHORTCUT_NAMES.indexOf('Ctrl-Shift-z')]).toEqual({
    keyCode: 54,
    modifiers: 0x1001,
  });
});

test('reports only the shortcuts of its own field', () => {
  const onShortcut = jest.fn();
  createDeviceTextInputCommands().captureShortcuts(input, [], onShortcut);
  const [, emitShortcut] = mockNativeModule.addListener.mock.lastCall;

  emitShortcut({ viewTag: 8, index: 1 });
  emitShortcut({ viewTag: 7, index: 2 });

  expect(onShortcut.mock.calls).toEqual([[2]]);
});

// These names are not in React Native's public types, so an upgrade could change them unnoticed.
test.each([
  ['ReactTextInputManager.kt', '"focus",'],
  ['ReactTextInputManager.kt', '"setTextAndSelection" ->'],
  ['ReactTextChangedEvent.kt', 'putMap("selection"'],
])('%s still contains %s', (fileName, expectedCode) => {
  expect(readTextInputSource(fileName)).toContain(expectedCode);
});
