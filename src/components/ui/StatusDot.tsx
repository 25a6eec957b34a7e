import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PaletteColor } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

export function StatusDot({ color }: { color: PaletteColor }): ReactNode {
  const palette = usePalette();
  return <View className="size-2 rounded-full" style={{ backgroundColor: palette[color] }} />;
}
