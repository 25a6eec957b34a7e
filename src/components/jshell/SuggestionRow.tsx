import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { insertText, type Draft } from '@/lib/jshell/draft';
import { playHaptic } from '../ui/haptics';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useCompletions } from './useCompletions';

interface SuggestionRowProps {
  draft: Draft;
  onAccept: (completedDraft: Draft) => void;
}

export function SuggestionRow({ draft, onAccept }: SuggestionRowProps): ReactNode {
  const { t } = useTranslation();
  const { startOffset, suggestions } = useCompletions(draft);
  if (suggestions.length === 0) return null;

  function acceptSuggestion(suggestion: string): void {
    playHaptic('selection');
    onAccept(insertText(draft, suggestion, startOffset));
  }

  return (
    <View className="-mb-1.5">
      <ScrollView
        key={suggestions[0]}
        horizontal
        aria-label={t('jshell.suggestions')}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5 px-3 py-1.5"
      >
        {suggestions.map((suggestion) => (
          <Touchable
            key={suggestion}
            focusable={false}
            hitSlop={{ top: 6, bottom: 6 }}
            className="min-h-8 min-w-11 items-center justify-center rounded-md border border-border bg-popover px-2.5"
            onPress={() => acceptSuggestion(suggestion)}
          >
            <Text variant="code">{suggestion}</Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}
