import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useAppStore } from '@/hooks/useAppStore';
import { hasErrorCode } from '@/lib/errors';
import { FIND_SCOPES } from '@/lib/find/findMatch';
import { createFindStore } from '@/stores/findStore';
import { createPanelStore } from '@/stores/panelStore';
import { playHaptic } from '../ui/haptics';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { TextBox } from '../ui/TextBox';
import { Touchable } from '../ui/Touchable';
import { useIsShortWindow } from '../workspace/useIsShortWindow';

const TOGGLES = [
  { option: 'isCaseSensitive', symbol: 'Aa', className: '' },
  { option: 'isWholeWord', symbol: 'ab', className: 'underline' },
  { option: 'isRegex', symbol: '.*', className: '' },
] as const;

/** The query, its three toggles, the scope and the file mask. */
export function FindForm(): ReactNode {
  const { t } = useTranslation();
  const { options, error, isFocusRequested, acknowledgeFocus, updateOptions, runSearch } =
    useAppStore(createFindStore, (state) => state);
  const isPanelSettled = useAppStore(
    createPanelStore,
    ({ position, settledPosition }) => position !== 'collapsed' && position === settledPosition,
  );
  const queryRef = useRef<TextInput>(null);
  const isShort = useIsShortWindow();

  // The keyboard resizes the panel, so it opens only after the panel has stopped moving.
  useEffect(() => {
    if (!isFocusRequested || !isPanelSettled) return;
    queryRef.current?.focus();
    acknowledgeFocus();
  }, [acknowledgeFocus, isFocusRequested, isPanelSettled]);

  const toggles = TOGGLES.map(({ option, symbol, className }) => (
    <Touchable
      key={option}
      role="checkbox"
      aria-label={t(`find.toggles.${option}`)}
      aria-checked={options[option]}
      className="-my-px size-11 rounded-lg px-1 py-1.5"
      onPress={() => {
        playHaptic('selection');
        updateOptions({ [option]: !options[option] });
      }}
    >
      <View
        className={`flex-1 items-center justify-center rounded-md ${options[option] ? 'border border-muted bg-subtle' : ''}`}
      >
        <Text variant="code" color={options[option] ? 'foreground' : 'muted'} className={className}>
          {symbol}
        </Text>
      </View>
    </Touchable>
  ));

  return (
    <View className={`gap-2 px-3 pb-1 ${isShort ? 'flex-row pt-2' : 'pt-3'}`}>
      <SearchField
        ref={queryRef}
        selectTextOnFocus
        className={isShort ? 'flex-1' : undefined}
        accessibilityLabel={t('find.query')}
        placeholder={isShort ? t('workspace.find') : t('find.query')}
        value={options.query}
        isInvalid={hasErrorCode(error, 'INVALID_PATTERN', 'PATTERN_TOO_COMPLEX')}
        trailing={toggles}
        onChangeText={(query) => updateOptions({ query })}
        onSubmitEditing={() => void runSearch()}
      />
      <View className={`flex-row gap-2 ${isShort ? '' : 'flex-wrap'}`}>
        <SegmentedControl
          label={t('find.scope')}
          className="grow"
          options={FIND_SCOPES.map((scope) => ({ value: scope, label: t(`find.scopes.${scope}`) }))}
          value={options.scope}
          onChange={(scope) => updateOptions({ scope })}
        />
        <TextBox
          isMonospace
          className="w-28 grow"
          returnKeyType="search"
          accessibilityLabel={t('find.fileMask')}
          accessibilityHint={t('find.fileMaskHint')}
          placeholder={t('find.fileMask')}
          value={options.fileMask}
          isInvalid={hasErrorCode(error, 'INVALID_FILE_MASK')}
          onChangeText={(fileMask) => updateOptions({ fileMask })}
        />
      </View>
    </View>
  );
}
