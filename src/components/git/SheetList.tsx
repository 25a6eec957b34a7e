import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { List } from '../ui/List';

/** A virtualized list that hands a downward drag to the sheet once it has scrolled to its top. */
export function SheetList<Item>(props: FlashListProps<Item>): ReactNode {
  return <List renderScrollComponent={useBottomSheetScrollableCreator()} {...props} />;
}
