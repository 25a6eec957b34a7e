import { AccessibilityInfo } from 'react-native';
import type { TextInputCommands } from '@/api/textInputCommands';
import type { Shortcut } from '@/lib/editor/input/textField';

/** In the browser a multiline `TextInput` is a `textarea`, which applies every write at once. */
export function createBrowserTextInputCommands(): TextInputCommands {
  reportScreenReaderAsOff();

  return {
    focus: (input) => (input as HTMLTextAreaElement).focus({ preventScroll: true }),

    blur: (input) => (input as HTMLTextAreaElement).blur(),

    setTextAndSelection(input, { text, selection }) {
      const textArea = input as HTMLTextAreaElement;
      textArea.value = text;
      textArea.setSelectionRange(selection.start, selection.end);
    },

    readChangeEvent(nativeEvent) {
      const textArea = (nativeEvent as Event).target as HTMLTextAreaElement;
      const selection = { start: textArea.selectionStart, end: textArea.selectionEnd };
      return { text: textArea.value, selection, eventCount: 0 };
    },

    captureShortcuts(input, shortcuts, onShortcut) {
      const textArea = input as HTMLTextAreaElement;
      const handleKeyDown = (event: KeyboardEvent): void => {
        const index = shortcuts.findIndex((shortcut) => matchesShortcut(event, shortcut));
        if (index < 0) return;
        event.preventDefault();
        onShortcut(index);
      };
      textArea.addEventListener('keydown', handleKeyDown);
      document.addEventListener('mousedown', keepFocus, true);
      return () => {
        textArea.removeEventListener('keydown', handleKeyDown);
        document.removeEventListener('mousedown', keepFocus, true);
      };
    },
  };
}

function matchesShortcut(event: KeyboardEvent, shortcut: Shortcut): boolean {
  return (
    event.key.toLowerCase() === shortcut.key.toLowerCase() &&
    (event.ctrlKey || event.metaKey) === shortcut.ctrlKey &&
    event.shiftKey === shortcut.shiftKey &&
    event.altKey === shortcut.altKey
  );
}

/** On Android a touch moves the focus only to another text field. A browser moves it anywhere. */
function keepFocus(event: MouseEvent): void {
  if (!(event.target as Element).matches('input, textarea, select')) event.preventDefault();
}

/** react-native-web always answers true, which would put the editor in its TalkBack mode. */
function reportScreenReaderAsOff(): void {
  AccessibilityInfo.isScreenReaderEnabled = () => Promise.resolve(false);
}
