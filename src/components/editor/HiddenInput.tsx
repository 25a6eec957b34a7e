import { memo, useEffect, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAppStore } from '@/hooks/useAppStore';
import { useContainer } from '@/hooks/useContainer';
import { applyKeyboardEdit } from '@/lib/editor/commands/editing';
import { parseShortcut } from '@/lib/editor/commands/keymap';
import type { EditorDocument } from '@/lib/editor/EditorDocument';
import { InputSynchronizer } from '@/lib/editor/input/InputSynchronizer';
import { createSettingsStore } from '@/stores/settingsStore';
import { codeFont } from './codeFont';
import { useEditor, useViewportValue } from './editorContext';

interface HiddenInputProps {
  document: EditorDocument;
  /** The native field, as last passed to `onInputChange`. */
  input: TextInput | null;
  shortcutNames: string[];
  onInputChange: (input: TextInput | null) => void;
  onKey: (keyName: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

/** The field that the keyboard edits. It is uncontrolled: `InputSynchronizer` writes to it. */
export const HiddenInput = memo(function HiddenInput({
  document,
  input,
  shortcutNames,
  onInputChange,
  onKey,
  onFocusChange,
}: HiddenInputProps): ReactNode {
  const commands = useContainer().services.textInputCommands;
  const keyboardType = useAppStore(createSettingsStore, (state) => state.settings.keyboardType);
  const { isFocused } = useEditor();
  const isReadOnly = useViewportValue((viewport) => viewport.document.state.readOnly);
  const synchronizer = useMemo(
    () => input && new InputSynchronizer((update) => commands.setTextAndSelection(input, update)),
    [commands, input],
  );

  useLayoutEffect(() => synchronizer?.attach(document), [synchronizer, document]);

  // Effects run before Android has created the view, which exists by the time it has the focus.
  useEffect(() => {
    if (input === null || !isFocused) return;
    const shortcuts = shortcutNames.map(parseShortcut);
    return commands.captureShortcuts(input, shortcuts, (index) => onKey(shortcutNames[index]));
  }, [commands, input, isFocused, shortcutNames, onKey]);

  // A field that is removed while focused reports no blur.
  useEffect(() => (input ? () => onFocusChange(false) : undefined), [input, onFocusChange]);

  function handleFocusChange(hasFocus: boolean): void {
    synchronizer?.setFocused(hasFocus);
    onFocusChange(hasFocus);
  }

  return (
    <View importantForAccessibility="no-hide-descendants" style={styles.clip}>
      <TextInput
        // Android never clears the visible-password flag of an existing field.
        key={keyboardType}
        ref={onInputChange}
        testID="editor-input"
        multiline
        submitBehavior="newline"
        // Keyboards ignore `autoCorrect`, but none corrects a password.
        keyboardType={keyboardType === 'code' ? 'visible-password' : 'default'}
        showSoftInputOnFocus={!isReadOnly}
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        importantForAutofill="no"
        disableFullscreenUI
        caretHidden
        contextMenuHidden
        allowFontScaling={false}
        style={styles.input}
        onChange={({ nativeEvent }) =>
          synchronizer?.handleChange(commands.readChangeEvent(nativeEvent), (edit) =>
            applyKeyboardEdit(document, edit, onKey),
          )
        }
        onSelectionChange={({ nativeEvent }) =>
          synchronizer?.handleSelectionChange(nativeEvent.selection)
        }
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // A view of size zero cannot take the focus.
  clip: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', pointerEvents: 'none' },
  // Lines do not wrap at this width, so a keyboard's own Up and Down keys move by whole lines.
  input: { ...codeFont, width: 4000, height: 40, fontSize: 10, opacity: 0 },
});
