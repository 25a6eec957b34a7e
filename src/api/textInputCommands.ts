import type { FieldUpdate, Shortcut } from '@/lib/editor/input/textField';
import type { Unsubscribe } from '@/lib/Emitter';

/** The value of a `TextInput`'s ref. */
export type TextInputHandle = object;

/** What the editor needs from its hidden text field beyond the props of `TextInput`. */
export interface TextInputCommands {
  /** Focuses `input` and opens the keyboard, also if Back closed it while `input` kept the focus. */
  focus(input: TextInputHandle): void;
  blur(input: TextInputHandle): void;
  /** Emits no change event. A selection event follows if the write was accepted. */
  setTextAndSelection(input: TextInputHandle, update: FieldUpdate): void;
  /** Reads the `nativeEvent` of `onChange`. */
  readChangeEvent(nativeEvent: object): FieldUpdate;
  /** Keeps the field from handling `shortcuts`, and reports the index of each one that is pressed. */
  captureShortcuts(
    input: TextInputHandle,
    shortcuts: readonly Shortcut[],
    onShortcut: (index: number) => void,
  ): Unsubscribe;
}
