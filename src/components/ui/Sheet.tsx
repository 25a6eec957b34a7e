import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '@/hooks/useBackHandler';
import { BACKDROP_OPACITY, SHEET_SPRING, radii } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { ModalPortal } from './ModalPortal';

/** The part of the backdrop that stays visible above the tallest sheet: a screen's header. */
const MIN_BACKDROP_HEIGHT = 52;

interface SheetProps {
  visible?: boolean;
  /** The accessible name. */
  label: string;
  /** In dp. A screen that is too short limits it. */
  height?: number;
  /** When false, only the handle drags the sheet, and any scroll view works inside it. */
  isContentDraggable?: boolean;
  onDismiss: () => void;
  /** Fills the sheet. Scroll it with `BottomSheetScrollView` or `useBottomSheetScrollableCreator`. */
  children: ReactNode;
}

/** A modal bottom sheet. Back, a tap outside or a downward drag dismisses it. */
export function Sheet({
  visible = true,
  label,
  height = 560,
  isContentDraggable = true,
  onDismiss,
  children,
}: SheetProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - MIN_BACKDROP_HEIGHT;
  const sheetRef = useRef<BottomSheet>(null);
  useBackHandler(visible, () => sheetRef.current?.close());

  if (!visible) return null;
  return (
    <ModalPortal>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={[Math.min(height + insets.bottom, maxHeight)]}
        topInset={insets.top}
        enableDynamicSizing={false}
        enablePanDownToClose
        enableContentPanningGesture={isContentDraggable}
        keyboardBehavior="interactive"
        keyboardBlurBehavior="restore"
        animationConfigs={SHEET_SPRING}
        backdropComponent={SheetBackdrop}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={[styles.sheet, { backgroundColor: palette.card, borderColor: palette.border }]}
        onClose={onDismiss}
      >
        <View
          role="dialog"
          aria-label={label}
          aria-modal
          className="flex-1"
          style={{
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}
        >
          {children}
        </View>
      </BottomSheet>
    </ModalPortal>
  );
}

function SheetHandle(): ReactNode {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-12 rounded-full bg-muted opacity-60" />
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={BACKDROP_OPACITY}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint={t('common.close')}
    />
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopWidth: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
});
