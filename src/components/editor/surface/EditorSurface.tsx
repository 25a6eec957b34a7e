import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { Animated, View, type NativeScrollEvent, type ScrollView } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { EditorViewport } from '@/lib/editor/viewport/EditorViewport';
import type { Point } from '@/lib/editor/viewport/Geometry';
import { TILE_SIZE } from '@/lib/editor/viewport/ScrollAxis';
import { useViewportValue } from '../editorContext';
import { EditorTile } from './EditorTile';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';
import { useScrollRequests } from './useScrollRequests';
import { useSurfaceGesture } from './useSurfaceGesture';

interface EditorSurfaceProps {
  viewport: EditorViewport;
  onTap: (point: Point) => void;
  /** Called when a screen reader activates a line. */
  onEditLine: (lineNumber: number) => void;
}

const DRAW_DISTANCE = 2 * TILE_SIZE;
const FIXED_CONTENT_POSITION = { disabled: true };

/** The scrolling text: a list of tiles of equal height inside a horizontal scroll view. */
export const EditorSurface = memo(function EditorSurface({
  viewport,
  onTap,
  onEditLine,
}: EditorSurfaceProps): ReactNode {
  const { gesture, isPinching } = useSurfaceGesture(onTap);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const { width, tileCount } = useViewportValue(({ horizontal, vertical }) => ({
    width: horizontal.windowSize,
    tileCount: vertical.windowSize / TILE_SIZE,
  }));
  const listIndexes = useMemo(() => [...Array(tileCount).keys()], [tileCount]);

  const listRef = useRef<FlashListRef<number>>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollRequests(viewport.vertical, (offset) =>
    listRef.current?.scrollToOffset({ offset, animated: false }),
  );
  useScrollRequests(viewport.horizontal, (x) =>
    scrollViewRef.current?.scrollTo({ x, animated: false }),
  );

  // The native driver moves the gutter in the same frame as the text, as it does sticky headers.
  const [scrollX] = useState(() => new Animated.Value(0));
  const handleHorizontalScroll = useMemo(
    () =>
      Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }) =>
          viewport.handleNativeScroll(viewport.horizontal, nativeEvent.contentOffset.x),
      }),
    [scrollX, viewport],
  );

  const renderTile = useCallback<ListRenderItem<number>>(
    ({ item }) => (
      <EditorTile
        listIndex={item}
        scrollX={scrollX}
        onEditLine={isScreenReaderEnabled ? onEditLine : undefined}
      />
    ),
    [scrollX, isScreenReaderEnabled, onEditLine],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View testID="editor-surface" className="flex-1">
        <Animated.ScrollView
          ref={scrollViewRef}
          horizontal
          scrollEnabled={!isPinching}
          scrollEventThrottle={16}
          keyboardShouldPersistTaps="always"
          overScrollMode="never"
          showsHorizontalScrollIndicator={false}
          onScroll={handleHorizontalScroll}
        >
          <View style={{ width }}>
            <FlashList
              ref={listRef}
              testID="editor-list"
              data={listIndexes}
              renderItem={renderTile}
              drawDistance={DRAW_DISTANCE}
              maintainVisibleContentPosition={FIXED_CONTENT_POSITION}
              scrollEnabled={!isPinching}
              keyboardShouldPersistTaps="always"
              showsVerticalScrollIndicator={false}
              onScroll={({ nativeEvent }) =>
                viewport.handleNativeScroll(viewport.vertical, nativeEvent.contentOffset.y)
              }
            />
          </View>
        </Animated.ScrollView>
      </View>
    </GestureDetector>
  );
});
