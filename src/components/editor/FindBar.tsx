import type { EditorState } from '@codemirror/state';
import { useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArrowDownSLine from 'react-native-remix-icon/src/icons/ArrowDownSLine';
import ArrowUpSLine from 'react-native-remix-icon/src/icons/ArrowUpSLine';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import { useShallow } from 'zustand/react/shallow';
import { useBackHandler } from '@/hooks/useBackHandler';
import type { EditorDocument } from '@/lib/editor/EditorDocument';
import { FileSearch } from '@/lib/editor/search/FileSearch';
import type { SearchOptions } from '@/lib/editor/search/searchQuery';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TextBox } from '../ui/TextBox';
import { ReplaceRow } from './ReplaceRow';

interface FindBarProps {
  document: EditorDocument;
  onClose: () => void;
}

const MAX_INITIAL_QUERY_LENGTH = 100;

export function FindBar({ document, onClose }: FindBarProps): ReactNode {
  const { t } = useTranslation();
  const [options, setOptions] = useState(() => createInitialOptions(document.state));
  const search = useMemo(() => new FileSearch(document), [document]);
  useEffect(() => search.start(), [search]);
  useEffect(() => void search.setOptions(options), [search, options]);
  useBackHandler(true, onClose);

  return (
    <View className="gap-1.5 border-b border-border bg-card py-1.5 pr-1 pl-3">
      <View className="flex-row items-center">
        <TextBox
          accessibilityLabel={t('editor.find.query')}
          placeholder={t('editor.find.query')}
          autoFocus
          selectTextOnFocus
          isMonospace={options.text !== ''}
          returnKeyType="search"
          submitBehavior="submit"
          className="mr-1 flex-1"
          value={options.text}
          trailing={options.text !== '' && <MatchCounter search={search} />}
          onChangeText={(text) => setOptions({ ...options, text })}
          onSubmitEditing={() => search.selectNext()}
        />
        <IconButton
          icon={ArrowUpSLine}
          label={t('editor.find.previous')}
          onPress={() => search.selectPrevious()}
        />
        <IconButton
          icon={ArrowDownSLine}
          label={t('editor.find.next')}
          onPress={() => search.selectNext()}
        />
        <IconButton icon={CloseLine} label={t('editor.find.close')} onPress={onClose} />
      </View>
      <ReplaceRow search={search} options={options} onOptionsChange={setOptions} />
    </View>
  );
}

function MatchCounter({ search }: { search: FileSearch }): ReactNode {
  const { t } = useTranslation();
  const getStatus = useShallow((fileSearch: FileSearch) => fileSearch.getStatus());
  const { matchCount, selectedIndex } = useSyncExternalStore(search.subscribe, () =>
    getStatus(search),
  );
  const position = selectedIndex < 0 ? '' : `${selectedIndex + 1}/`;
  return (
    <Text
      variant="codeCaption"
      color={matchCount === 0 ? 'error' : 'muted'}
      className="pr-2.5"
      aria-live="polite"
      aria-label={
        matchCount === null
          ? t('editor.find.searching')
          : t('editor.find.matchCount', { count: matchCount })
      }
    >
      {position + (matchCount ?? '…')}
    </Text>
  );
}

/** A short selection within one line becomes the query. */
function createInitialOptions(state: EditorState): SearchOptions {
  const { from, to } = state.selection.main;
  const isQuery = to - from <= MAX_INITIAL_QUERY_LENGTH && to <= state.doc.lineAt(from).to;
  return { text: isQuery ? state.sliceDoc(from, to) : '', matchCase: false, wholeWord: false };
}
