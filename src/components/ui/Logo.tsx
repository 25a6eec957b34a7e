import type { ReactNode } from 'react';
import { G, Path, Rect, Svg } from 'react-native-svg';
import { usePalette } from '@/theme/usePalette';

export function Logo({ size = 64 }: { size?: number }): ReactNode {
  const { primary, onPrimary } = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={primary} />
      <Path d="M13 24h32v14a13 13 0 0 1-13 13h-6a13 13 0 0 1-13-13z" fill={onPrimary} />
      <G fill="none" strokeWidth={3.4} strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M44 28h3a5.5 5.5 0 0 1 0 11h-3M25 11c-3 3 2 4-1 7.5M35 11c-3 3 2 4-1 7.5"
          stroke={onPrimary}
        />
        <Path d="M21.5 31.5l5.5 5-5.5 5M31 42h6" stroke={primary} />
      </G>
    </Svg>
  );
}
