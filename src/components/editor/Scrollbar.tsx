import { memo, useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useEditor, useViewportValue } from './editorContext';

const THUMB_HEIGHT = 56;
const HIDE_DELAY_MS = 1500;

/** A thumb for the whole document. It appears on scrolling, so at rest it takes no taps. */
export const Scrollbar = memo(function Scrollbar(): ReactNode {
  const isScrolling = useViewportValue((viewport) => viewport.isScrolling);
  const [isDragging, setIsDragging] = useState(false);
  const [isVisible, setIsVisible] = useState(false);
  if (isScrolling && !isVisible) setIsVisible(true);

  const isIdle = isVisible && !isScrolling && !isDragging;
  useEffect(() => {
    if (!isIdle) return;
    const timer = setTimeout(() => setIsVisible(false), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isIdle]);

  return isVisible && <Thumb isDragging={isDragging} onDraggingChange={setIsDragging} />;
});

interface ThumbProps {
  isDragging: boolean;
  onDraggingChange: (isDragging: boolean) => void;
}

function Thumb({ isDragging, onDraggingChange }: ThumbProps): ReactNode {
  const { viewport } = useEditor();
  const top = useViewportValue(({ vertical, options }) =>
    vertical.maxPosition > 0
      ? (vertical.position / vertical.maxPosition) * (options.height - THUMB_HEIGHT)
      : null,
  );
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('editor-scrollbar')
        .runOnJS(true)
        .minDistance(0)
        .onBegin(() => onDraggingChange(true))
        .onChange(({ changeY }) => {
          const trackLength = viewport.options.height - THUMB_HEIGHT;
          viewport.scrollBy({ x: 0, y: (changeY / trackLength) * viewport.vertical.maxPosition });
        })
        .onFinalize(() => onDraggingChange(false)),
    [viewport, onDraggingChange],
  );
  if (top === null) return null;

  return (
    <GestureDetector gesture={drag}>
      <View
        aria-hidden
        testID="editor-scrollbar"
        className="absolute top-0 right-0 w-11 items-end p-1"
        style={{ height: THUMB_HEIGHT, transform: [{ translateY: top }] }}
      >
        <View
          className={`flex-1 rounded-full ${isDragging ? 'w-2 bg-primary' : 'w-1.5 bg-muted'}`}
        />
      </View>
    </GestureDetector>
  );
}
