import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import type { PaletteColor } from '@/theme/palette';
import { MIN_TARGET_SIZE, radii } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { playHaptic } from './haptics';
import { Icon, type IconComponent } from './Icon';
import { StatusDot } from './StatusDot';

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: PaletteColor;
  /** Fills a 36 dp square behind the icon. */
  backgroundColor?: PaletteColor;
  dotColor?: PaletteColor;
  iconSize?: number;
  disabled?: boolean;
  loading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'muted',
  backgroundColor,
  dotColor,
  iconSize = 20,
  disabled = false,
  loading = false,
}: IconButtonProps): ReactNode {
  const palette = usePalette();

  function handlePress(): void {
    playHaptic('press');
    onPress();
  }

  return (
    <View className={disabled && !loading ? 'opacity-40' : undefined}>
      {backgroundColor && (
        <View
          className="absolute inset-1 rounded-lg"
          style={{ backgroundColor: palette[backgroundColor] }}
        />
      )}
      <PaperIconButton
        icon={() => <Icon icon={icon} size={iconSize} color={color} />}
        iconColor={palette[color]}
        size={iconSize}
        accessibilityLabel={label}
        disabled={disabled}
        loading={loading}
        hitSlop={0}
        onPress={handlePress}
        style={styles.button}
      />
      {dotColor && (
        <View className="pointer-events-none absolute top-2 right-2">
          <StatusDot color={dotColor} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, margin: 0, borderRadius: radii.card },
});
