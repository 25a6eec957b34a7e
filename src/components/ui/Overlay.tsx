import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FADE_DURATION_MS, radii } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { DoubleTapGuard } from './DoubleTapGuard';

interface OverlayProps {
  alignment: 'center' | 'flex-end';
  onDismiss: () => void;
  children: ReactNode;
}

/** A card over a dimmed screen, above the keyboard. Back or a tap outside dismisses it. */
export function Overlay({ alignment, onDismiss, children }: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);

  return (
    <Portal>
      <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={StyleSheet.absoluteFill}>
        <Modal
          visible
          onDismiss={onDismiss}
          overlayAccessibilityLabel={t('common.dismiss')}
          style={[
            styles.wrapper,
            { justifyContent: alignment, marginBottom: Math.max(keyboardHeight, insets.bottom) },
          ]}
          contentContainerStyle={[
            styles.card,
            { backgroundColor: palette.popover, borderColor: palette.border },
          ]}
        >
          {children}
        </Modal>
        <DoubleTapGuard />
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { padding: 16, alignItems: 'center' },
  card: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: radii.panel,
    overflow: 'hidden',
  },
});
