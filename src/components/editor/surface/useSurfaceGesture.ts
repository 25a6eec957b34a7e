import { useEffect, useMemo, useState } from 'react';
import { Gesture, type ComposedGesture, type GestureType } from 'react-native-gesture-handler';
import type { StoreApi } from 'zustand';
import { useContainer } from '@/hooks/useContainer';
import { clamp } from '@/lib/editor/clamp';
import type { TouchController } from '@/lib/editor/touch/TouchController';
import type { EditorViewport } from '@/lib/editor/viewport/EditorViewport';
import type { Point } from '@/lib/editor/viewport/Geometry';
import { FONT_SIZE_RANGE } from '@/lib/settings';
import { createSettingsStore, type SettingsState } from '@/stores/settingsStore';
import { playHaptic } from '../../ui/haptics';
import { showErrorToast } from '../../ui/toast';
import { useEditor } from '../editorContext';

const LONG_PRESS_MS = 400;
const TAP_SLOP = 10;

/** While `isPinching`, the scroll views must not scroll: one that does cancels the pinch. */
export function useSurfaceGesture(onTap: (point: Point) => void): {
  gesture: ComposedGesture;
  isPinching: boolean;
} {
  const { viewport, touch } = useEditor();
  const settingsStore = useContainer().get(createSettingsStore);
  const [isPinching, setIsPinching] = useState(false);
  const gesture = useMemo(
    () =>
      Gesture.Race(
        createPinch(settingsStore, setIsPinching),
        createLongPress(touch),
        createTap(viewport, onTap),
      ),
    [settingsStore, touch, viewport, onTap],
  );
  useEffect(() => () => touch.cancelDrag(), [touch]);
  return { gesture, isPinching };
}

// Babel turns gesture callbacks into worklets, which copy the variables that they capture. State
// that two callbacks share is therefore read and written only in ordinary functions.

function createTap(viewport: EditorViewport, onTap: (point: Point) => void): GestureType {
  let stopsFling = false;
  function handleBegin(): void {
    stopsFling = viewport.isScrolling;
  }
  function handleTap({ x, y }: Point): void {
    if (!stopsFling) onTap({ x, y });
  }
  return Gesture.Tap()
    .withTestId('editor-tap')
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onBegin(() => handleBegin())
    .onStart((event) => handleTap(event));
}

function createLongPress(touch: TouchController): GestureType {
  return Gesture.Pan()
    .withTestId('editor-long-press')
    .runOnJS(true)
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ x, y }) => {
      playHaptic('press');
      touch.startLongPress({ x, y });
    })
    .onUpdate((event) => touch.moveDrag({ x: event.translationX, y: event.translationY }))
    .onEnd(() => touch.endDrag());
}

function createPinch(
  settingsStore: StoreApi<SettingsState>,
  onPinchingChange: (isPinching: boolean) => void,
): GestureType {
  let startFontSize = 0;
  function handleStart(): void {
    startFontSize = settingsStore.getState().settings.fontSize;
  }
  function handleScale(scale: number): void {
    const { settings, updateSettings } = settingsStore.getState();
    const { min, max } = FONT_SIZE_RANGE;
    const fontSize = clamp(Math.round(startFontSize * scale), min, max);
    if (fontSize !== settings.fontSize) updateSettings({ fontSize }).catch(showErrorToast);
  }
  return Gesture.Pinch()
    .withTestId('editor-pinch')
    .runOnJS(true)
    .onTouchesDown(({ numberOfTouches }) => onPinchingChange(numberOfTouches > 1))
    .onStart(() => handleStart())
    .onUpdate(({ scale }) => handleScale(scale))
    .onFinalize(() => onPinchingChange(false));
}
