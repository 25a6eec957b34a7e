import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PaletteColor } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

interface ScreenProps {
  children: ReactNode;
  /** The color behind the system's navigation bar. */
  bottomInsetColor?: PaletteColor;
}

/** The root of a screen. Its content stays clear of the system bars and shrinks above the keyboard. */
export function Screen({ children, bottomInsetColor = 'background' }: ScreenProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
      <View style={{ height: insets.bottom, backgroundColor: palette[bottomInsetColor] }} />
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
