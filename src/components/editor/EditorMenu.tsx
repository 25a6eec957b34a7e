import { copyLineDown, indentLess, indentMore } from '@codemirror/commands';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import FileCopyLine from 'react-native-remix-icon/src/icons/FileCopyLine';
import FindReplaceLine from 'react-native-remix-icon/src/icons/FindReplaceLine';
import Hashtag from 'react-native-remix-icon/src/icons/Hashtag';
import IndentDecrease from 'react-native-remix-icon/src/icons/IndentDecrease';
import IndentIncrease from 'react-native-remix-icon/src/icons/IndentIncrease';
import TextWrap from 'react-native-remix-icon/src/icons/TextWrap';
import { useAppStore } from '@/hooks/useAppStore';
import { createSettingsStore } from '@/stores/settingsStore';
import { Menu, type MenuItem } from '../ui/Menu';
import { showErrorToast } from '../ui/toast';
import { useEditor } from './editorContext';

interface EditorMenuProps {
  extraItems: MenuItem[];
  onKey: (keyName: string) => void;
  onDismiss: () => void;
}

export function EditorMenu({ extraItems, onKey, onDismiss }: EditorMenuProps): ReactNode {
  const { t } = useTranslation();
  const { document } = useEditor().viewport;
  const wordWrap = useAppStore(createSettingsStore, (state) => state.settings.wordWrap);
  const updateSettings = useAppStore(createSettingsStore, (state) => state.updateSettings);

  const editingItems: MenuItem[] = [
    { label: t('editor.menu.indent'), icon: IndentIncrease, onPress: () => indentMore(document) },
    { label: t('editor.menu.outdent'), icon: IndentDecrease, onPress: () => indentLess(document) },
    {
      label: t('editor.menu.duplicateLine'),
      icon: FileCopyLine,
      onPress: () => copyLineDown(document),
    },
  ];
  const items: MenuItem[] = [
    { label: t('editor.menu.find'), icon: FindReplaceLine, onPress: () => onKey('Ctrl-f') },
    { label: t('editor.goToLine.title'), icon: Hashtag, onPress: () => onKey('Ctrl-g') },
    ...extraItems,
    ...(document.state.readOnly ? [] : editingItems),
    {
      label: t('editor.menu.wordWrap'),
      icon: TextWrap,
      isSelected: wordWrap,
      onPress: () => updateSettings({ wordWrap: !wordWrap }).catch(showErrorToast),
    },
  ];
  return <Menu items={items} onDismiss={onDismiss} />;
}
