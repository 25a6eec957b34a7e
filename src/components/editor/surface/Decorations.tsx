import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Decoration } from '@/lib/editor/viewport/decorations';
import type { Geometry } from '@/lib/editor/viewport/Geometry';
import { usePalette } from '@/theme/usePalette';
import { Caret } from './Caret';
import { getFillColor } from './fillColors';
import { SquiggleLine } from './SquiggleLine';

interface DecorationsProps {
  decorations: Decoration[];
  geometry: Geometry;
  originX: number;
}

export const Decorations = memo(function Decorations({
  decorations,
  geometry,
  originX,
}: DecorationsProps): ReactNode {
  const palette = usePalette();
  return decorations.map(({ kind, rowIndex, column, width }, index) => {
    const box = {
      position: 'absolute',
      left: geometry.getColumnLeft(column) - originX,
      top: rowIndex * geometry.rowHeight,
      width: width * geometry.characterWidth,
      height: geometry.rowHeight,
    } as const;

    switch (kind) {
      case 'caret':
        return <Caret key={kind} left={box.left} top={box.top} height={box.height} />;
      case 'error':
      case 'warning':
        return (
          <View key={index} testID={`editor-squiggle-${kind}`} style={box}>
            <SquiggleLine severity={kind} width={box.width} />
          </View>
        );
      default:
        return (
          <View
            key={index}
            testID={`editor-${kind}`}
            style={[box, { backgroundColor: getFillColor(kind, palette) }]}
          />
        );
    }
  });
});
