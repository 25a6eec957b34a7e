import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { usePalette } from '@/theme/usePalette';
import { useEditor } from '../editorContext';

const BLINK_INTERVAL_MS = 500;
/** The caret stays lit after ten seconds without moving, so that an idle editor does no work. */
const MAX_TOGGLE_COUNT = 20;

export function Caret({ left, top, height }: Record<'left' | 'top' | 'height', number>): ReactNode {
  const { isFocused } = useEditor();
  const { primary } = usePalette();
  const isBlinking = !useReducedMotion() && isFocused;
  const opacity = useSharedValue(1);
  const blinkStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isBlinking) return;
    let toggleCount = 0;
    const timer = setInterval(() => {
      toggleCount++;
      opacity.set(toggleCount % 2 === 0 ? 1 : 0);
      if (toggleCount === MAX_TOGGLE_COUNT) clearInterval(timer);
    }, BLINK_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      opacity.set(1);
    };
  }, [isBlinking, opacity, left, top]);

  if (!isFocused) return null;
  return (
    <Animated.View
      testID="editor-caret"
      style={[styles.caret, { left, top, height, backgroundColor: primary }, blinkStyle]}
    />
  );
}

const styles = StyleSheet.create({
  caret: { position: 'absolute', width: 2, marginLeft: -1, borderRadius: 1 },
});
