import type { TextInputCommands, TextInputHandle } from '@/api/textInputCommands';
import type { FieldUpdate } from '@/lib/editor/input/textField';
import { SimulatedTextField, type FieldEvent } from './SimulatedTextField';

/** Under Jest, a `TextInput`'s ref is a component instance that exposes its props. */
interface MockTextInput {
  props: Record<'onChange' | 'onSelectionChange' | 'onFocus' | 'onBlur', (event: object) => void>;
}

const fields = new Map<TextInputHandle, SimulatedTextField>();

/** Returns the field behind the editor that was mounted last. */
export function getSimulatedTextField(): SimulatedTextField {
  const field = [...fields.values()].at(-1);
  if (!field) throw new Error('No CodeEditor is mounted');
  return field;
}

/** Backs each rendered editor with a `SimulatedTextField`. */
export function createSimulatedTextInputCommands(): TextInputCommands {
  return {
    focus: (input) => fields.get(input)?.focus(),
    blur: (input) => fields.get(input)?.blur(),
    setTextAndSelection: (input, update) => fields.get(input)?.setTextAndSelection(update),
    readChangeEvent: (nativeEvent) => nativeEvent as FieldUpdate,

    captureShortcuts(input, shortcuts, onShortcut) {
      const field = new SimulatedTextField((event) =>
        deliverEvent(event, input as MockTextInput, onShortcut),
      );
      field.shortcuts = shortcuts;
      fields.set(input, field);
      return () => fields.delete(input);
    },
  };
}

function deliverEvent(
  event: FieldEvent,
  { props }: MockTextInput,
  onShortcut: (index: number) => void,
): void {
  switch (event.type) {
    case 'change':
      return props.onChange({ nativeEvent: event.update });
    case 'selection':
      return props.onSelectionChange({ nativeEvent: { selection: event.selection } });
    case 'shortcut':
      return onShortcut(event.index);
    case 'focus':
      return props.onFocus({});
    case 'blur':
      return props.onBlur({});
  }
}
