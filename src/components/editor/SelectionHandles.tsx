import { memo, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Handle } from '@/lib/editor/touch/TouchController';
import { touchControlsField } from '@/lib/editor/touch/touchControls';
import type { EditorViewport } from '@/lib/editor/viewport/EditorViewport';
import { MIN_TARGET_SIZE } from '@/theme/tokens';
import { useEditor, useViewportValue } from './editorContext';

export const HANDLE_SIZE = 22;
/** As in Android's own fields, the caret's handle disappears so that it does not cover text. */
const CARET_HANDLE_TIMEOUT_MS = 4000;

export const SelectionHandles = memo(function SelectionHandles(): ReactNode {
  const handles = useViewportValue(listHandles);
  return handles.map((handle) => <SelectionHandle key={handle} handle={handle} />);
});

function listHandles({ document: { state } }: EditorViewport): Handle[] {
  if (state.field(touchControlsField) === 'none') return [];
  return state.selection.main.empty ? ['caret'] : ['start', 'end'];
}

function SelectionHandle({ handle }: { handle: Handle }): ReactNode {
  const { touch } = useEditor();
  const [isDragging, setIsDragging] = useState(false);
  const { x, y, isInView, hasMenu } = useViewportValue((viewport) => {
    const { state } = viewport.document;
    const offset = handle === 'start' ? state.selection.main.from : state.selection.main.to;
    const point = viewport.getPoint(offset);
    const isBesideGutter = point.x >= viewport.geometry.gutterWidth - 1;
    return {
      x: point.x,
      y: point.y + viewport.geometry.rowHeight,
      // Scroll events reach JavaScript late, so a handle would trail the moving text.
      isInView: !viewport.isScrolling && isBesideGutter && viewport.isRowVisible(offset),
      hasMenu: state.field(touchControlsField) === 'menu',
    };
  });

  const canExpire = handle === 'caret' && !isDragging && !hasMenu;
  useEffect(() => {
    if (!canExpire) return;
    const timer = setTimeout(() => touch.showControls('none'), CARET_HANDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [touch, canExpire, x, y]);

  // An edit during a drag removes the handle, whose gesture then reports no end.
  useEffect(() => (isDragging ? () => touch.cancelDrag() : undefined), [touch, isDragging]);

  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .withTestId(`editor-handle-${handle}`)
      .runOnJS(true)
      .minDistance(4)
      .onStart(() => {
        setIsDragging(true);
        touch.startHandleDrag(handle);
      })
      .onUpdate((event) => touch.moveDrag({ x: event.translationX, y: event.translationY }))
      .onEnd(() => {
        touch.endDrag();
        setIsDragging(false);
      });
    const tap = Gesture.Tap()
      .runOnJS(true)
      .onStart(() => touch.toggleMenu());
    return Gesture.Race(drag, tap);
  }, [touch, handle]);

  if (!isInView && !isDragging) return null;
  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-hidden
        testID={`editor-handle-${handle}`}
        style={[styles.target, styles[`${handle}Target`], { left: x, top: y }]}
      >
        <View className="bg-primary" style={[styles.shape, styles[`${handle}Shape`]]} />
      </View>
    </GestureDetector>
  );
}

/** Each shape is a circle with one square corner, which touches the selection's edge. */
const styles = StyleSheet.create({
  target: { position: 'absolute', width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
  caretTarget: { marginLeft: -MIN_TARGET_SIZE / 2, alignItems: 'center' },
  startTarget: { marginLeft: -MIN_TARGET_SIZE, alignItems: 'flex-end' },
  endTarget: { alignItems: 'flex-start' },
  shape: { width: HANDLE_SIZE, height: HANDLE_SIZE, borderRadius: HANDLE_SIZE / 2 },
  caretShape: { marginTop: 4, borderTopLeftRadius: 0, transform: [{ rotate: '45deg' }] },
  startShape: { borderTopRightRadius: 0 },
  endShape: { borderTopLeftRadius: 0 },
});
