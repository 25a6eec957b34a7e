import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '@/hooks/useBackHandler';
import { applyAlpha } from '@/theme/palette';
import { BACKDROP_OPACITY, FADE_DURATION_MS } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ModalPortal } from './ModalPortal';

const INITIAL_OPACITY = 0.1;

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
  const marginBottom = Math.max(keyboardHeight, insets.bottom);
  useBackHandler(true, onDismiss);

  return (
    <ModalPortal>
      <FadingLayer>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          className="absolute inset-0"
          style={{ backgroundColor: applyAlpha(palette.scrim, BACKDROP_OPACITY) }}
          onPress={onDismiss}
        />
        <View style={[styles.frame, styles[alignment], { marginTop: insets.top, marginBottom }]}>
          <View className="w-full max-w-[420px] shrink overflow-hidden rounded-2xl border border-border bg-popover">
            {children}
          </View>
        </View>
        <DoubleTapGuard />
      </FadingLayer>
    </ModalPortal>
  );
}

function FadingLayer({ children }: { children: ReactNode }): ReactNode {
  const opacity = useSharedValue(INITIAL_OPACITY);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(1, { duration: FADE_DURATION_MS })), [opacity]);
  return <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  center: { justifyContent: 'center', padding: 16 },
  // Less than the screen margin, so that a menu covers a screen's bottom button.
  'flex-end': { justifyContent: 'flex-end', padding: 8 },
});
