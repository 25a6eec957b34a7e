import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import More2Line from 'react-native-remix-icon/src/icons/More2Line';
import type { FileSearch } from '@/lib/editor/search/FileSearch';
import type { SearchOptions } from '@/lib/editor/search/searchQuery';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Menu, type MenuItem } from '../ui/Menu';
import { TextBox } from '../ui/TextBox';
import { showToast } from '../ui/toast';
import { useViewportValue } from './editorContext';

interface ReplaceRowProps {
  search: FileSearch;
  options: SearchOptions;
  onOptionsChange: (options: SearchOptions) => void;
}

export function ReplaceRow({ search, options, onOptionsChange }: ReplaceRowProps): ReactNode {
  const { t } = useTranslation();
  const [replacement, setReplacement] = useState('');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isReadOnly = useViewportValue(({ document }) => document.state.readOnly);
  const canReplace = !isReadOnly && options.text !== '';

  async function replaceAll(): Promise<void> {
    const count = await search.replaceAll(replacement);
    showToast(t('editor.find.replacedCount', { count }));
  }

  const menuItems: MenuItem[] = [
    ...(['matchCase', 'wholeWord'] as const).map((name) => ({
      label: t(`editor.find.${name}`),
      isSelected: options[name],
      onPress: () => onOptionsChange({ ...options, [name]: !options[name] }),
    })),
    { label: t('editor.find.replaceAll'), disabled: !canReplace, onPress: replaceAll },
  ];

  return (
    <View className="flex-row items-center">
      <TextBox
        accessibilityLabel={t('editor.find.replacement')}
        placeholder={t('editor.find.replacement')}
        isMonospace={replacement !== ''}
        readOnly={isReadOnly}
        submitBehavior="submit"
        className="mr-1 flex-1"
        value={replacement}
        onChangeText={setReplacement}
        onSubmitEditing={() => search.replaceSelected(replacement)}
      />
      <Button
        label={t('editor.find.replace')}
        variant="link"
        size="small"
        className="min-w-22"
        disabled={!canReplace}
        onPress={() => search.replaceSelected(replacement)}
      />
      <IconButton
        icon={More2Line}
        label={t('editor.find.options')}
        dotColor={options.matchCase || options.wholeWord ? 'primary' : undefined}
        onPress={() => setIsMenuOpen(true)}
      />
      <Menu visible={isMenuOpen} items={menuItems} onDismiss={() => setIsMenuOpen(false)} />
    </View>
  );
}
