import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { TILE_SIZE } from '@/lib/editor/viewport/ScrollAxis';
import { useViewportValue } from '../editorContext';
import { AccessibleLines } from './AccessibleLines';
import { Decorations } from './Decorations';
import { Gutter } from './Gutter';
import { TextRows } from './TextRows';

interface EditorTileProps {
  listIndex: number;
  scrollX: Animated.Value;
  /** Present while a screen reader is on. */
  onEditLine?: (lineNumber: number) => void;
}

/** One item of the list. Its last row may extend into the next item. */
export function EditorTile({ listIndex, scrollX, onEditLine }: EditorTileProps): ReactNode {
  const { tile, tileIndex, geometry, originX } = useViewportValue((viewport) => {
    const index = viewport.vertical.origin / TILE_SIZE + listIndex;
    return {
      tile: viewport.getTile(index),
      tileIndex: index,
      geometry: viewport.geometry,
      originX: viewport.horizontal.origin,
    };
  });
  const top = geometry.getRowTop(tile.firstRowIndex) - tileIndex * TILE_SIZE;
  const height = tile.texts.length * geometry.rowHeight;

  return (
    <View testID={`editor-tile-${tileIndex}`} style={styles.tile}>
      <View importantForAccessibility="no-hide-descendants" style={[styles.layer, { top, height }]}>
        <Decorations decorations={tile.decorations} geometry={geometry} originX={originX} />
        <TextRows texts={tile.texts} geometry={geometry} originX={originX} />
      </View>
      <Animated.View style={[styles.layer, { top, height, transform: [{ translateX: scrollX }] }]}>
        <Gutter labels={tile.labels} geometry={geometry} />
        {onEditLine && <AccessibleLines labels={tile.labels} onEditLine={onEditLine} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { height: TILE_SIZE },
  layer: { position: 'absolute', left: 0, right: 0 },
});
