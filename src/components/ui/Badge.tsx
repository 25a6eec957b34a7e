import type { ReactNode } from 'react';
import { View } from 'react-native';
import { applyAlpha, type PaletteColor } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color?: PaletteColor;
}

export function Badge({ label, color = 'muted' }: BadgeProps): ReactNode {
  const tint = usePalette()[color];
  return (
    <View
      className="rounded-md border px-1.5 py-px"
      style={{ borderColor: applyAlpha(tint, 0.35), backgroundColor: applyAlpha(tint, 0.07) }}
    >
      <Text variant="badge" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
