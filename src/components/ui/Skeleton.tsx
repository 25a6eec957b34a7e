import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const BAR_WIDTHS = ['62%', '84%', '45%', '73%'] as const;
const PULSE_DURATION_MS = 800;

/** Pulsing bars that stand for `rowCount` rows while they load. */
export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}
    >
      <View className="gap-5 px-4 py-5">
        {Array.from({ length: rowCount }, (_, index) => (
          <View
            key={index}
            className="h-3.5 rounded-md bg-subtle"
            style={{ width: BAR_WIDTHS[index % BAR_WIDTHS.length] }}
          />
        ))}
      </View>
    </Animated.View>
  );
}
