import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import More2Line from 'react-native-remix-icon/src/icons/More2Line';
import TextBlock from 'react-native-remix-icon/src/icons/TextBlock';
import { useBackHandler } from '@/hooks/useBackHandler';
import { clamp } from '@/lib/editor/clamp';
import { touchControlsField } from '@/lib/editor/touch/touchControls';
import type { EditorViewport } from '@/lib/editor/viewport/EditorViewport';
import { IconButton } from '../ui/IconButton';
import { Menu, type MenuItem } from '../ui/Menu';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useEditor, useViewportValue } from './editorContext';
import { EditorPopup } from './EditorPopup';
import { HANDLE_SIZE } from './SelectionHandles';

interface SelectionMenuProps {
  extraItems: MenuItem[];
  onKey: (keyName: string) => void;
}

const INLINE_ITEM_COUNT = 4;
const MENU_HEIGHT = 46;

/** The floating toolbar of a selection that was made by touch. */
export function SelectionMenu(props: SelectionMenuProps): ReactNode {
  const { touch } = useEditor();
  const offset = useViewportValue(getMenuOffset);
  useBackHandler(offset !== null, () => touch.showControls('none'));
  if (offset === null) return null;
  return (
    <EditorPopup offset={offset} side="above" maxHeight={MENU_HEIGHT} clearanceBelow={HANDLE_SIZE}>
      <Toolbar {...props} />
    </EditorPopup>
  );
}

/** Returns an offset of the selection that is in view if any is, or null while the menu is hidden. */
function getMenuOffset(viewport: EditorViewport): number | null {
  const { state } = viewport.document;
  if (state.field(touchControlsField) !== 'menu' || viewport.isScrolling) return null;
  const { from, to } = state.selection.main;
  if (viewport.isRowVisible(from)) return from;
  if (viewport.isRowVisible(to)) return to;
  return clamp(viewport.getOffset({ x: 0, y: viewport.options.height / 2 }), from, to);
}

function Toolbar({ extraItems, onKey }: SelectionMenuProps): ReactNode {
  const { t } = useTranslation();
  const { touch } = useEditor();
  const [isOverflowOpen, setIsOverflowOpen] = useState(false);
  const { isEmpty, isReadOnly } = useViewportValue(({ document: { state } }) => ({
    isEmpty: state.selection.main.empty,
    isReadOnly: state.readOnly,
  }));

  const allItems: MenuItem[] = [
    ...extraItems.slice(0, 1).map((item) => ({ ...item, disabled: item.disabled || isEmpty })),
    { label: t('editor.cut'), disabled: isEmpty || isReadOnly, onPress: () => onKey('Ctrl-x') },
    { label: t('common.copy'), disabled: isEmpty, onPress: () => onKey('Ctrl-c') },
    { label: t('editor.paste'), disabled: isReadOnly, onPress: () => onKey('Ctrl-v') },
    { label: t('editor.selectAll'), icon: TextBlock, onPress: () => touch.selectAll() },
    ...extraItems.slice(1),
  ];
  const items = allItems
    .filter((item) => !item.disabled)
    .map((item) => ({
      ...item,
      onPress: () => {
        touch.showControls('none');
        item.onPress();
      },
    }));

  return (
    <View role="menu" className="flex-row">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="px-1"
      >
        {items.slice(0, INLINE_ITEM_COUNT).map(({ label, onPress }) => (
          <Touchable
            key={label}
            role="menuitem"
            className="h-11 min-w-11 items-center justify-center px-2"
            onPress={onPress}
          >
            <Text variant="label">{label}</Text>
          </Touchable>
        ))}
      </ScrollView>
      {items.length > INLINE_ITEM_COUNT && (
        <IconButton
          icon={More2Line}
          label={t('common.moreActions')}
          onPress={() => setIsOverflowOpen(true)}
        />
      )}
      <Menu
        visible={isOverflowOpen}
        items={items.slice(INLINE_ITEM_COUNT)}
        onDismiss={() => setIsOverflowOpen(false)}
      />
    </View>
  );
}
