import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { GUTTER_PADDING, type Geometry } from '@/lib/editor/viewport/Geometry';
import type { LineLabel } from '@/lib/editor/viewport/tile';
import { fontFamilies } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { codeFont } from '../codeFont';
import { getFillColor } from './fillColors';

/** The gutter ends this far before column 0, so that it does not cover the caret there. */
const CARET_CLEARANCE = 4;
const NUMBER_SCALE = 0.9;

/** Line numbers on an opaque strip, under which the text scrolls. */
export const Gutter = memo(function Gutter({
  labels,
  geometry: { gutterWidth, rowHeight, fontSize },
}: {
  labels: LineLabel[];
  geometry: Geometry;
}): ReactNode {
  const palette = usePalette();
  return (
    <View
      importantForAccessibility="no-hide-descendants"
      style={{ flex: 1, width: gutterWidth - CARET_CLEARANCE, backgroundColor: palette.background }}
    >
      {labels.map(({ rowIndex, lineNumber, isCurrent, severity }) => (
        <Text
          key={rowIndex}
          testID={`editor-line-number-${lineNumber}`}
          allowFontScaling={false}
          style={[
            styles.number,
            severity && styles.marked,
            isCurrent && { backgroundColor: getFillColor('currentLine', palette) },
            {
              top: rowIndex * rowHeight,
              height: rowHeight,
              lineHeight: rowHeight,
              fontSize: fontSize * NUMBER_SCALE,
              color: palette[severity ?? (isCurrent ? 'foreground' : 'comment')],
            },
          ]}
        >
          {lineNumber}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  number: {
    ...codeFont,
    position: 'absolute',
    left: 0,
    right: 0,
    paddingRight: GUTTER_PADDING - CARET_CLEARANCE,
    textAlign: 'right',
  },
  marked: { fontFamily: fontFamilies.monoSemibold },
});
