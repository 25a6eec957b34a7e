import { requireNativeModule, type NativeModule } from 'expo';
import { codegenNativeCommands, findNodeHandle, type TextInput } from 'react-native';
import type { FieldUpdate } from '@/lib/editor/input/textField';
import type { TextInputCommands, TextInputHandle } from '../textInputCommands';
import { toAndroidShortcut, type AndroidShortcut } from './androidShortcut';

/** The view commands that ReactTextInputManager.kt receives. */
interface ViewCommands {
  focus(input: TextInputHandle): void;
  setTextAndSelection(
    input: TextInputHandle,
    eventCount: number,
    text: string,
    start: number,
    end: number,
  ): void;
}

type ShortcutEvents = { onShortcut(event: { viewTag: number; index: number }): void };

declare class ShortcutModule extends NativeModule<ShortcutEvents> {
  captureShortcuts(viewTag: number, shortcuts: AndroidShortcut[]): Promise<void>;
}

export function createDeviceTextInputCommands(): TextInputCommands {
  const nativeModule = requireNativeModule<ShortcutModule>('JavaRuntime');
  const viewCommands = codegenNativeCommands<ViewCommands>({
    supportedCommands: ['focus', 'setTextAndSelection'],
  });

  return {
    // `TextInput.focus()` does nothing while the input has the focus. Otherwise it must be used:
    // a field that React Native still takes to be focused hides the keyboard when it unmounts.
    focus(input) {
      if ((input as TextInput).isFocused()) viewCommands.focus(input);
      else (input as TextInput).focus();
    },

    blur: (input) => (input as TextInput).blur(),

    setTextAndSelection(input, { eventCount, text, selection }) {
      viewCommands.setTextAndSelection(input, eventCount, text, selection.start, selection.end);
    },

    readChangeEvent(nativeEvent) {
      const { text, eventCount, selection } = nativeEvent as FieldUpdate;
      // Unlike a selection event, a change event reports a backward selection with start > end.
      const start = Math.min(selection.start, selection.end);
      const end = Math.max(selection.start, selection.end);
      return { text, eventCount, selection: { start, end } };
    },

    captureShortcuts(input, shortcuts, onShortcut) {
      const viewTag = findNodeHandle(input as TextInput);
      if (viewTag === null) throw new TypeError('input is not a mounted TextInput');
      const subscription = nativeModule.addListener('onShortcut', (event) => {
        if (event.viewTag === viewTag) onShortcut(event.index);
      });
      void nativeModule.captureShortcuts(viewTag, shortcuts.map(toAndroidShortcut));
      return () => subscription.remove();
    },
  };
}
