import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { POPOVER_SHADOW } from '@/theme/tokens';
import { useViewportValue } from './editorContext';

interface EditorPopupProps {
  /** The document offset that the popup points at. It is hidden while that row is out of view. */
  offset: number;
  /** The popup takes the other side if `maxHeight` does not fit on this one and more fits there. */
  side?: 'above' | 'below';
  maxHeight?: number;
  /** If neither side has this much space, the popup covers the row. */
  minSpace?: number;
  isFullWidth?: boolean;
  /** Space to leave free below the row, as for selection handles. */
  clearanceBelow?: number;
  children: ReactNode;
}

const EDGE_MARGIN = 8;
const ROW_GAP = 4;
/** The popup starts this far left of its offset, so that text after a leading icon lines up. */
const LEADING_INSET = 40;

/** A card above or below a row of the editor that stays inside the viewport. */
export function EditorPopup({
  offset,
  side = 'below',
  maxHeight = 240,
  minSpace,
  isFullWidth = false,
  clearanceBelow = 0,
  children,
}: EditorPopupProps): ReactNode {
  const { x, y, height, rowHeight, isVisible } = useViewportValue((viewport) => ({
    ...viewport.getPoint(offset),
    height: viewport.options.height,
    rowHeight: viewport.geometry.rowHeight,
    isVisible: viewport.isRowVisible(offset),
  }));
  if (!isVisible) return null;

  const top = y + rowHeight + ROW_GAP + clearanceBelow;
  const space = {
    above: y - 2 * ROW_GAP,
    below: height - top - ROW_GAP,
    over: height - 2 * ROW_GAP,
  };
  const otherSide = side === 'above' ? 'below' : 'above';
  const chosenSide = space[side] >= Math.min(maxHeight, space[otherSide]) ? side : otherSide;
  const coversRow = minSpace !== undefined && space[chosenSide] < minSpace;
  const placement = coversRow ? 'over' : chosenSide;
  const positions = {
    above: { bottom: height - y + ROW_GAP },
    below: { top },
    over: { top: ROW_GAP },
  };

  // The spacer shrinks until the card fits, so nothing needs to be measured.
  return (
    <View testID="editor-popup" style={[styles.row, positions[placement]]}>
      {!isFullWidth && <View style={[styles.spacer, { width: Math.max(x - LEADING_INSET, 0) }]} />}
      <View
        className="max-w-full overflow-hidden rounded-xl border border-border bg-popover"
        style={[
          styles.card,
          isFullWidth && styles.fullWidth,
          { maxHeight: Math.min(maxHeight, space[placement]) },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: EDGE_MARGIN,
    right: EDGE_MARGIN,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  spacer: { flexShrink: 1, height: 0 },
  card: { boxShadow: POPOVER_SHADOW },
  fullWidth: { flex: 1, maxWidth: 560 },
});
