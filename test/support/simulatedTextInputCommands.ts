import type { TextInputCommands, TextInputHandle } from '@/api/textInputCommands';
import type { FieldUpdate } from '@/lib/editor/input/textField';
import { registerCleanup } from './cleanup';
import { SimulatedTextField, type FieldEvent } from './SimulatedTextField';

/** Under Jest, a `TextInput`'s ref is a component instance that exposes its props. */
interface MockTextInput {
  props: Record<'onChange' | 'onSelectionChange' | 'onFocus' | 'onBlur', (event: object) => void>;
}

let lastField: SimulatedTextField | undefined;

/** Returns the field of the editor that was focused last in this test. */
export function getSimulatedTextField(): SimulatedTextField | undefined {
  return lastField;
}

/** Backs each rendered editor with a `SimulatedTextField`. */
export function createSimulatedTextInputCommands(): TextInputCommands {
  const fields = new WeakMap<TextInputHandle, SimulatedTextField>();
  const shortcutListeners = new WeakMap<TextInputHandle, (index: number) => void>();
  registerCleanup(() => {
    lastField = undefined;
  });

  function getField(input: TextInputHandle): SimulatedTextField {
    lastField = fields.get(input) ?? new SimulatedTextField((event) => deliverEvent(input, event));
    fields.set(input, lastField);
    return lastField;
  }

  function deliverEvent(input: TextInputHandle, event: FieldEvent): void {
    const { props } = input as MockTextInput;
    switch (event.type) {
      case 'change':
        return props.onChange({ nativeEvent: event.update });
      case 'selection':
        return props.onSelectionChange({ nativeEvent: { selection: event.selection } });
      case 'shortcut':
        return shortcutListeners.get(input)?.(event.index);
      case 'focus':
        return props.onFocus({});
      case 'blur':
        return props.onBlur({});
    }
  }

  return {
    focus: (input) => getField(input).focus(),
    blur: (input) => getField(input).blur(),
    setTextAndSelection: (input, update) => getField(input).setTextAndSelection(update),
    readChangeEvent: (nativeEvent) => nativeEvent as FieldUpdate,
    captureShortcuts(input, shortcuts, onShortcut) {
      getField(input).shortcuts = shortcuts;
      shortcutListeners.set(input, onShortcut);
      return () => shortcutListeners.delete(input);
    },
  };
}
