import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollViewProps } from 'react-native';

/** How far from the end, in dp, still counts as the end. */
const END_THRESHOLD = 24;

export interface FollowEnd<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  listProps: Pick<ScrollViewProps, 'onScroll' | 'onContentSizeChange' | 'onLayout'>;
  isFollowing: boolean;
  resumeFollowing: () => void;
  pauseFollowing: () => void;
}

/** Keeps a growing list at its end until the user scrolls up, and again once they scroll back. */
export function useFollowEnd<Item>(): FollowEnd<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const lastScrollRef = useRef({ offset: 0, contentHeight: 0 });
  const [isFollowing, setIsFollowing] = useState(true);

  const resumeFollowing = useCallback(() => {
    const scrollToEnd = (): void =>
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    setIsFollowing(true);
    scrollToEnd();
    // Android runs view commands before it mounts the same frame's new content.
    requestAnimationFrame(scrollToEnd);
  }, []);

  function handleResize(): void {
    if (isFollowing) resumeFollowing();
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const contentHeight = nativeEvent.contentSize.height;
    const lastScroll = lastScrollRef.current;
    lastScrollRef.current = { offset, contentHeight };

    if (contentHeight - offset - nativeEvent.layoutMeasurement.height <= END_THRESHOLD) {
      setIsFollowing(true);
    } else if (offset < lastScroll.offset && contentHeight === lastScroll.contentHeight) {
      // The offset also decreases when the content shrinks, which is not the user's doing.
      setIsFollowing(false);
    }
  }

  return {
    listRef,
    listProps: {
      onScroll: handleScroll,
      onContentSizeChange: handleResize,
      onLayout: handleResize,
    },
    isFollowing,
    resumeFollowing,
    pauseFollowing: () => setIsFollowing(false),
  };
}
