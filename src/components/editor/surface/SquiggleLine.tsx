import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import type { Squiggle } from '@/lib/editor/squiggles';
import { usePalette } from '@/theme/usePalette';

const HEIGHT = 5;
const HALF_WAVELENGTH = 3.5;
/** Two whole waves, so that a squiggle under one character is noticed. */
const MIN_WIDTH = 4 * HALF_WAVELENGTH;

export const SquiggleLine = memo(function SquiggleLine(props: {
  severity: Squiggle['severity'];
  width: number;
}): ReactNode {
  const palette = usePalette();
  const width = Math.max(props.width, MIN_WIDTH);
  const firstArc = `M0 ${HEIGHT / 2} q${HALF_WAVELENGTH / 2} -3 ${HALF_WAVELENGTH} 0`;
  return (
    <Svg width={width} height={HEIGHT} style={styles.line}>
      <Path
        d={firstArc + ` t${HALF_WAVELENGTH} 0`.repeat(width / HALF_WAVELENGTH)}
        fill="none"
        stroke={props.severity === 'error' ? palette.error : palette.warningSquiggle}
        strokeWidth={1.4}
      />
    </Svg>
  );
});

const styles = StyleSheet.create({ line: { position: 'absolute', bottom: -1 } });
