import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { tv } from 'tailwind-variants';
import { applyAlpha } from '@/theme/palette';
import { fontFamilies } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

const getFrameClasses = tv({
  base: 'flex-row items-center rounded-lg border border-border bg-card',
  variants: {
    isFocused: { true: 'border-primary' },
    isInvalid: { true: 'border-error' },
  },
});

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface TextBoxProps extends InputProps {
  isMonospace?: boolean;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A bordered text input with no label. Inside a bottom sheet, it lifts the sheet over the keyboard. */
export function TextBox({
  isMonospace = false,
  isInvalid = false,
  leading,
  trailing,
  className,
  style,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const isInsideSheet = useBottomSheetInternal(true) !== null;
  const Input = (isInsideSheet ? BottomSheetTextInput : TextInput) as ComponentType<InputProps>;
  const focusRingColor = applyAlpha(isInvalid ? palette.error : palette.primary, 0.2);

  return (
    <View
      className={getFrameClasses({ isFocused, isInvalid, className })}
      style={isFocused && { boxShadow: `0 0 0 3px ${focusRingColor}` }}
    >
      {leading}
      <Input
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        disableFullscreenUI
        placeholderTextColor={palette.muted}
        cursorColor={palette.primary}
        selectionHandleColor={palette.primary}
        selectionColor={applyAlpha(palette.primary, 0.35)}
        {...props}
        style={[
          styles.input,
          isMonospace && styles.monospace,
          { color: palette.foreground },
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 42,
    paddingHorizontal: 12,
    paddingVertical: 10,
    fontFamily: fontFamilies.sans,
    fontSize: 15,
  },
  monospace: { fontFamily: fontFamilies.mono, fontSize: 14 },
});
