import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions } from 'react-native';
import { CompletionItemKind, type CompletionItem } from '@/api/tooling/language';
import { useAppStore } from '@/hooks/useAppStore';
import { useBackHandler } from '@/hooks/useBackHandler';
import { createCompletionStore } from '@/stores/language/completionStore';
import { MIN_TARGET_SIZE } from '@/theme/tokens';
import { EditorPopup } from '../editor/EditorPopup';
import { playHaptic } from '../ui/haptics';
import { SymbolIcon, type SymbolKind } from '../ui/SymbolIcon';
import { Text, TextSpan } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ROW_HEIGHT = MIN_TARGET_SIZE;
/** The half row shows that the list scrolls. */
const MAX_HEIGHT = 4.5 * ROW_HEIGHT;
const MAX_WIDTH = 420;
const HORIZONTAL_MARGINS = 48;

const SYMBOL_KINDS: Record<CompletionItem['kind'], SymbolKind> = {
  [CompletionItemKind.Method]: 'method',
  [CompletionItemKind.Constructor]: 'constructor',
  [CompletionItemKind.Field]: 'field',
  [CompletionItemKind.Variable]: 'variable',
  [CompletionItemKind.Class]: 'class',
  [CompletionItemKind.Interface]: 'interface',
  [CompletionItemKind.Package]: 'package',
  [CompletionItemKind.Enum]: 'enum',
  [CompletionItemKind.Keyword]: 'keyword',
  [CompletionItemKind.Snippet]: 'snippet',
  [CompletionItemKind.EnumMember]: 'constant',
  [CompletionItemKind.Constant]: 'constant',
  [CompletionItemKind.TypeParameter]: 'typeParameter',
};

export function CompletionPopup(): ReactNode {
  const { t } = useTranslation();
  const { items, selectedIndex, prefix, prefixOffset, acceptItem, closeList } = useAppStore(
    createCompletionStore,
    (state) => state,
  );
  const width = Math.min(useWindowDimensions().width - HORIZONTAL_MARGINS, MAX_WIDTH);
  const listRef = useRef<FlatList>(null);
  useBackHandler(true, closeList);

  useEffect(() => {
    listRef.current?.scrollToOffset({
      offset: Math.max(selectedIndex - 1, 0) * ROW_HEIGHT,
      animated: false,
    });
  }, [items, selectedIndex]);

  // Unlike FlashList, FlatList takes its content's height, which sizes the popup.
  return (
    <EditorPopup
      offset={prefixOffset}
      maxHeight={Math.min(items.length * ROW_HEIGHT + 2, MAX_HEIGHT)}
    >
      <FlatList
        ref={listRef}
        aria-label={t('language.suggestions')}
        data={items}
        style={{ width }}
        initialNumToRender={5}
        windowSize={5}
        keyboardShouldPersistTaps="always"
        getItemLayout={(_items, index) => ({
          index,
          length: ROW_HEIGHT,
          offset: index * ROW_HEIGHT,
        })}
        renderItem={({ item, index }) => (
          <CompletionRow
            item={item}
            prefix={prefix}
            isSelected={index === selectedIndex}
            onPress={() => {
              playHaptic('selection');
              acceptItem(index);
            }}
          />
        )}
      />
    </EditorPopup>
  );
}

interface CompletionRowProps {
  item: CompletionItem;
  prefix: string;
  isSelected: boolean;
  onPress: () => void;
}

function CompletionRow({
  item: { label, labelDetails, kind },
  prefix,
  isSelected,
  onPress,
}: CompletionRowProps): ReactNode {
  const matchIndex = label.toLowerCase().indexOf(prefix.toLowerCase());
  const [matchStart, matchEnd] = matchIndex < 0 ? [0, 0] : [matchIndex, matchIndex + prefix.length];

  return (
    <Touchable
      role="option"
      aria-label={`${label}${labelDetails.detail} ${labelDetails.description}`.trim()}
      aria-selected={isSelected}
      focusable={false}
      className={`h-11 flex-row items-center gap-2.5 px-3 ${isSelected ? 'bg-subtle' : ''}`}
      onPress={onPress}
    >
      <SymbolIcon kind={SYMBOL_KINDS[kind]} />
      <Text variant="code" numberOfLines={1} className="flex-1">
        {label.slice(0, matchStart)}
        <TextSpan color="accent" className="font-mono-semibold">
          {label.slice(matchStart, matchEnd)}
        </TextSpan>
        {label.slice(matchEnd)}
        <TextSpan color="muted">{labelDetails.detail}</TextSpan>
      </Text>
      <Text variant="codeCaption" color="muted" numberOfLines={1} className="max-w-[35%]">
        {labelDetails.description}
      </Text>
    </Touchable>
  );
}
