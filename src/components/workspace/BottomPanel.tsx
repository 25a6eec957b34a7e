import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAppStore } from '@/hooks/useAppStore';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useContainer } from '@/hooks/useContainer';
import { createPanelStore, PANEL_POSITIONS } from '@/stores/panelStore';
import { radii, SHEET_SPRING } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { MIN_TOAST_CLEARANCE, useReserveToastClearance } from '../ui/toastClearance';
import { PanelContent } from './PanelContent';
import { PANEL_HEADER_HEIGHT, PanelHeader } from './PanelHeader';

const HALF_HEIGHT_RATIO = 0.47;
const MIN_HALF_HEIGHT = 220;
/** A toast of two lines and its margin. */
const MIN_TOAST_SPACE = 72;

interface BottomPanelProps {
  /** Laid out above the panel, which covers it only at its full height. */
  children: ReactNode;
}

export function BottomPanel({ children }: BottomPanelProps): ReactNode {
  const palette = usePalette();
  const panelStore = useContainer().get(createPanelStore);
  const { collapsePanel, settlePanel } = panelStore.getState();
  const position = useAppStore(createPanelStore, (state) => state.position);
  const windowHeight = useWindowDimensions().height;
  const [areaHeight, setAreaHeight] = useState(windowHeight);
  const [isRaised, setIsRaised] = useState(false);
  const sheetRef = useRef<BottomSheet>(null);
  const sheetIndex = useSharedValue(0);
  const sheetTop = useSharedValue(windowHeight);

  const isExpanded = position !== 'collapsed';
  const isHidden = useKeyboardState((state) => state.isVisible) && !isExpanded;
  // The keyboard shrinks the area. The sheet needs its snap points to stay distinct.
  const halfHeight = Math.min(
    Math.max(Math.round(windowHeight * HALF_HEIGHT_RATIO), MIN_HALF_HEIGHT),
    Math.max(areaHeight, PANEL_HEADER_HEIGHT + 2) - 1,
  );
  const collapsedHeight = isHidden ? 0 : PANEL_HEADER_HEIGHT;
  const snapPoints = useMemo(() => [PANEL_HEADER_HEIGHT, halfHeight, '100%'], [halfHeight]);

  const hasToastSpaceAbove = position === 'half' && areaHeight - halfHeight >= MIN_TOAST_SPACE;
  const expandedClearance = hasToastSpaceAbove ? halfHeight : 0;
  useReserveToastClearance(isExpanded ? expandedClearance : collapsedHeight + MIN_TOAST_CLEARANCE);

  // The sheet lays its content out at its greatest height, which would put a footer off screen.
  const contentStyle = useAnimatedStyle(() => ({
    height: Math.max(areaHeight - sheetTop.get(), halfHeight) - PANEL_HEADER_HEIGHT,
  }));
  useAnimatedReaction(
    () => sheetIndex.get() > 0,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setIsRaised, current);
    },
  );

  useEffect(() => sheetRef.current?.snapToIndex(PANEL_POSITIONS.indexOf(position)), [position]);
  useBackHandler(isExpanded, collapsePanel);
  // A subscription runs before the render, so a field of the panel can then take the focus.
  useEffect(
    () =>
      panelStore.subscribe((state, previousState) => {
        if (previousState.position === 'collapsed' && state.position !== 'collapsed')
          Keyboard.dismiss();
      }),
    [panelStore],
  );

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => setAreaHeight(nativeEvent.layout.height)}
    >
      <View
        aria-hidden={position === 'full'}
        className="flex-1 overflow-hidden"
        style={{ marginBottom: isExpanded ? halfHeight : collapsedHeight }}
      >
        {children}
      </View>
      {/* A flattened view would reparent the sheet each time its style changes. */}
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={isHidden ? styles.hiddenLayer : styles.layer}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={snapPoints}
          animatedIndex={sheetIndex}
          animatedPosition={sheetTop}
          animateOnMount={false}
          animationConfigs={SHEET_SPRING}
          enableDynamicSizing={false}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          // The screen already shrinks above the keyboard, so the sheet must not move as well.
          android_keyboardInputMode="adjustResize"
          backgroundComponent={null}
          handleComponent={PanelHeader}
          style={[styles.sheet, { backgroundColor: palette.card }]}
          onChange={(index) => settlePanel(PANEL_POSITIONS[index] ?? 'collapsed')}
        >
          <Animated.View style={contentStyle}>
            {(isExpanded || isRaised) && <PanelContent />}
          </Animated.View>
        </BottomSheet>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  hiddenLayer: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    opacity: 0,
    transform: [{ translateY: PANEL_HEADER_HEIGHT }],
  },
  sheet: { borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel },
});
