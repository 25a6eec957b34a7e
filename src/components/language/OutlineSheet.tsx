import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ListUnordered from 'react-native-remix-icon/src/icons/ListUnordered';
import { useContainer } from '@/hooks/useContainer';
import type { EditorDocument } from '@/lib/editor/EditorDocument';
import { createCodeNavigation, type OutlineEntry } from '@/stores/language/codeNavigation';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { SymbolIcon, type SymbolKind } from '../ui/SymbolIcon';
import { Text, TextSpan } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { LoadedContent } from './LoadedContent';

const INDENT_WIDTH = 16;

/** By the values of LSP's `SymbolKind` that the server sends. */
const SYMBOL_KINDS: Record<number, SymbolKind> = {
  5: 'class',
  6: 'method',
  8: 'field',
  9: 'constructor',
  10: 'enum',
  11: 'interface',
  22: 'constant',
  23: 'record',
};

export function OutlineSheet({
  document,
  onDismiss,
}: {
  document: EditorDocument;
  onDismiss: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { fetchOutline } = useContainer().get(createCodeNavigation);
  return (
    <Sheet label={t('language.outline')} isContentDraggable={false} onDismiss={onDismiss}>
      <Text role="heading" variant="header" className="px-4">
        {t('language.outline')}
      </Text>
      <LoadedContent
        loadValue={fetchOutline}
        renderValue={(entries) => <OutlineList document={document} entries={entries} />}
      />
    </Sheet>
  );
}

function OutlineList({
  document,
  entries,
}: {
  document: EditorDocument;
  entries: OutlineEntry[];
}): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('');
  const matchingEntries = entries.filter(({ name }) =>
    name.toLowerCase().includes(filter.trim().toLowerCase()),
  );

  function renderEntry({ name, detail, kind, depth, position }: OutlineEntry): ReactNode {
    return (
      <Touchable
        className="min-h-11 flex-row items-center gap-2.5 pr-4"
        style={{ paddingLeft: (depth + 1) * INDENT_WIDTH }}
        onPress={() => document.revealPosition(position)}
      >
        <SymbolIcon kind={SYMBOL_KINDS[kind]} />
        <Text variant="code" numberOfLines={1} className="flex-1">
          {name}
          <TextSpan color="muted">{detail}</TextSpan>
        </Text>
        <Text variant="codeCaption" color="muted">
          {position.line}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <SearchField
        className="mx-4 mt-3 mb-2"
        placeholder={t('language.outlineFilter')}
        value={filter}
        onChangeText={setFilter}
      />
      {matchingEntries.length === 0 ? (
        <EmptyState icon={ListUnordered} title={t('language.outlineEmpty')} />
      ) : (
        <List data={matchingEntries} renderItem={({ item }) => <>{renderEntry(item)}</>} />
      )}
    </>
  );
}
