import { redoDepth, undoDepth } from '@codemirror/commands';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import ArrowDownLine from 'react-native-remix-icon/src/icons/ArrowDownLine';
import ArrowGoBackLine from 'react-native-remix-icon/src/icons/ArrowGoBackLine';
import ArrowGoForwardLine from 'react-native-remix-icon/src/icons/ArrowGoForwardLine';
import ArrowLeftLine from 'react-native-remix-icon/src/icons/ArrowLeftLine';
import ArrowRightLine from 'react-native-remix-icon/src/icons/ArrowRightLine';
import ArrowUpLine from 'react-native-remix-icon/src/icons/ArrowUpLine';
import ContractRightLine from 'react-native-remix-icon/src/icons/ContractRightLine';
import KeyboardLine from 'react-native-remix-icon/src/icons/KeyboardLine';
import MoreLine from 'react-native-remix-icon/src/icons/MoreLine';
import { typeCharacter } from '@/lib/editor/commands/editing';
import type { IconComponent } from '../ui/Icon';
import { useEditor, useViewportValue } from './editorContext';
import { createSymbolKeys, KeyRow, type Key } from './KeyRow';

interface EditorKeyRowsProps {
  onKey: (keyName: string) => void;
  onOpenMenu: () => void;
  onHide: () => void;
}

/** From this width on the two rows sit side by side, which leaves room for text in landscape. */
const MIN_SINGLE_ROW_WIDTH = 600;
/** The symbols that fit beside Tab on a 360 dp screen. */
const LEADING_SYMBOL_COUNT = 7;

export const EditorKeyRows = memo(function EditorKeyRows(props: EditorKeyRowsProps): ReactNode {
  const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH;
  const isReadOnly = useViewportValue(({ document }) => document.state.readOnly);
  return (
    <View className={`border-t border-border bg-card py-0.5 ${isSingleRow ? 'flex-row' : ''}`}>
      {!isReadOnly && (
        <View className={isSingleRow ? 'flex-1 border-r border-border' : undefined}>
          <SymbolKeys onKey={props.onKey} />
        </View>
      )}
      <View className={isSingleRow ? 'w-96' : undefined}>
        <CommandKeys {...props} />
      </View>
    </View>
  );
});

function SymbolKeys({ onKey }: Pick<EditorKeyRowsProps, 'onKey'>): ReactNode {
  const { t } = useTranslation();
  const { viewport } = useEditor();
  const symbolKeys = createSymbolKeys((symbol) => typeCharacter(viewport.document, symbol));
  const keys = [
    { label: t('editor.keys.tab'), icon: ContractRightLine, onPress: () => onKey('Tab') },
    ...symbolKeys.slice(0, LEADING_SYMBOL_COUNT),
    { label: t('editor.keys.toggleComment'), text: '//', onPress: () => onKey('Ctrl-/') },
    ...symbolKeys.slice(LEADING_SYMBOL_COUNT),
  ];
  return <KeyRow isScrollable keys={keys} />;
}

/** Eight keys, so that each is at least 44 dp wide on a 360 dp screen. */
function CommandKeys({ onKey, onOpenMenu, onHide }: EditorKeyRowsProps): ReactNode {
  const { t } = useTranslation();
  const { canUndo, canRedo } = useViewportValue(({ document: { state } }) => ({
    canUndo: !state.readOnly && undoDepth(state) > 0,
    canRedo: !state.readOnly && redoDepth(state) > 0,
  }));
  const createKey = (label: string, keyName: string, icon?: IconComponent): Key => ({
    label,
    icon,
    onPress: () => onKey(keyName),
  });

  const keys: Key[] = [
    { ...createKey(t('editor.keys.undo'), 'Ctrl-z', ArrowGoBackLine), disabled: !canUndo },
    { ...createKey(t('editor.keys.redo'), 'Ctrl-y', ArrowGoForwardLine), disabled: !canRedo },
    { ...createKey(t('editor.keys.left'), 'ArrowLeft', ArrowLeftLine), isRepeating: true },
    { ...createKey(t('editor.keys.right'), 'ArrowRight', ArrowRightLine), isRepeating: true },
    { ...createKey(t('editor.keys.up'), 'ArrowUp', ArrowUpLine), isRepeating: true },
    { ...createKey(t('editor.keys.down'), 'ArrowDown', ArrowDownLine), isRepeating: true },
    { label: t('editor.keys.more'), icon: MoreLine, onPress: onOpenMenu },
    { label: t('editor.keys.hideKeyboard'), icon: KeyboardLine, onPress: onHide },
  ];
  return <KeyRow keys={keys} />;
}
