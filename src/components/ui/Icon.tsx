import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import type { SvgProps } from 'react-native-svg';
import type { PaletteColor } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

export type IconComponent = ComponentType<SvgProps>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: PaletteColor;
}

export function Icon({ icon: Glyph, size = 20, color = 'muted' }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph width={size} height={size} color={palette[color]} />
    </View>
  );
}
