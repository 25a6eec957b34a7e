import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { fontFamilies, radii } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { playHaptic } from './haptics';
import { Icon, type IconComponent } from './Icon';

const VARIANTS = {
  primary: { mode: 'contained', color: 'onPrimary' },
  outline: { mode: 'outlined', color: 'foreground' },
  danger: { mode: 'outlined', color: 'error' },
  ghost: { mode: 'text', color: 'foreground' },
  link: { mode: 'text', color: 'accent' },
} as const;

const SMALL_HIT_SLOP = 4;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: IconComponent;
  disabled?: boolean;
  /** Shows a spinner and disables the button. */
  loading?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  disabled = false,
  loading = false,
  accessibilityLabel,
  className,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const isDisabled = disabled || loading;
  const color = isDisabled ? 'muted' : VARIANTS[variant].color;
  const hitSlop = size === 'small' ? SMALL_HIT_SLOP : undefined;

  function handlePress(): void {
    playHaptic('press');
    onPress();
  }

  return (
    <View className={className} hitSlop={hitSlop}>
      <PaperButton
        compact
        mode={VARIANTS[variant].mode}
        textColor={palette[color]}
        icon={icon && (() => <Icon icon={icon} size={size === 'large' ? 18 : 16} color={color} />)}
        disabled={isDisabled}
        loading={loading}
        accessibilityLabel={accessibilityLabel}
        hitSlop={hitSlop}
        onPress={handlePress}
        style={styles.button}
        contentStyle={styles[`${size}Content`]}
        labelStyle={[
          styles.label,
          styles[`${size}Label`],
          variant === 'primary' && styles.primaryLabel,
        ]}
      >
        {label}
      </PaperButton>
    </View>
  );
}

const styles = StyleSheet.create({
  // Every variant has the outline's border width, so that buttons in a row are equally tall.
  button: { borderRadius: radii.control, borderWidth: 1 },
  largeContent: { minHeight: 46 },
  smallContent: { minHeight: 36, paddingHorizontal: 4 },
  label: { fontFamily: fontFamilies.sansMedium, marginVertical: 6 },
  largeLabel: { fontSize: 15 },
  smallLabel: { fontSize: 14 },
  primaryLabel: { fontFamily: fontFamilies.sansSemibold },
});
