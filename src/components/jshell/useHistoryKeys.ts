import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ArrowDownLine from 'react-native-remix-icon/src/icons/ArrowDownLine';
import ArrowUpLine from 'react-native-remix-icon/src/icons/ArrowUpLine';
import { useAppStore } from '@/hooks/useAppStore';
import { createJShellStore } from '@/stores/jshellStore';
import type { Key } from '../editor/KeyRow';

/** Returns the keys that step through earlier inputs, and back to the text that was being typed. */
export function useHistoryKeys(text: string, onRecall: (text: string) => void): Key[] {
  const { t } = useTranslation();
  const history = useAppStore(createJShellStore, (state) => state.history);
  const [typedText, setTypedText] = useState('');
  const index = history.includes(text) ? history.indexOf(text) : history.length;

  function recallPreviousInput(): void {
    if (index === history.length) setTypedText(text);
    onRecall(history[index - 1]);
  }

  return [
    {
      label: t('jshell.previousInput'),
      icon: ArrowUpLine,
      disabled: index === 0,
      onPress: recallPreviousInput,
    },
    {
      label: t('jshell.nextInput'),
      icon: ArrowDownLine,
      disabled: index === history.length,
      onPress: () => onRecall(history[index + 1] ?? typedText),
    },
  ];
}
