import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { Geometry } from '@/lib/editor/viewport/Geometry';
import type { RowText } from '@/lib/editor/viewport/rowText';
import { usePalette } from '@/theme/usePalette';
import { codeFont } from '../codeFont';
import { CodeSpans } from '../CodeSpans';

interface Placement {
  geometry: Geometry;
  originX: number;
}

/** Keeps a run from wrapping, and a glyph that is wider than its columns from being clipped. */
const PADDING_COLUMNS = 2;

export const TextRows = memo(function TextRows({
  texts,
  ...placement
}: Placement & { texts: RowText[] }): ReactNode {
  // Rows are keyed by content, so those below a new line move instead of being laid out again.
  return texts.map((text, index) => {
    const duplicates = texts.slice(0, index).filter((other) => other.signature === text.signature);
    return <TextRow key={`${duplicates.length}${text.signature}`} text={text} {...placement} />;
  });
});

const TextRow = memo(
  function TextRow({ text, geometry, originX }: Placement & { text: RowText }): ReactNode {
    const { foreground } = usePalette();
    const { fontSize, rowHeight, characterWidth } = geometry;
    return (
      <View testID="editor-row" style={{ height: rowHeight }}>
        {text.segments.map(({ column, width, spans, isCluster }) => (
          <Text
            key={column}
            allowFontScaling={false}
            textBreakStrategy="simple"
            style={[
              styles.segment,
              isCluster && {
                textAlign: 'center',
                marginLeft: (-PADDING_COLUMNS / 2) * characterWidth,
              },
              {
                left: geometry.getColumnLeft(column) - originX,
                width: (width + PADDING_COLUMNS) * characterWidth,
                height: rowHeight,
                lineHeight: rowHeight,
                fontSize,
                color: foreground,
              },
            ]}
          >
            <CodeSpans spans={spans} />
          </Text>
        ))}
      </View>
    );
  },
  // The key already compares `text`.
  (previous, next) => previous.geometry === next.geometry && previous.originX === next.originX,
);

const styles = StyleSheet.create({ segment: { ...codeFont, position: 'absolute' } });
