import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import TerminalBoxLine from 'react-native-remix-icon/src/icons/TerminalBoxLine';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { createJShellStore } from '@/stores/jshellStore';
import { HighlightedCode } from '../editor/HighlightedCode';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { showErrorToast } from '../ui/toast';
import { Touchable } from '../ui/Touchable';

const SAMPLE_SNIPPETS = [
  'Math.sqrt(2)',
  '"cortado".toUpperCase()',
  'IntStream.range(1, 101).sum()',
  'int twice(int n) { return n * 2; }',
];

/** The empty console: what JShell is for, and snippets that a tap evaluates. */
export function SampleSnippets(): ReactNode {
  const { t } = useTranslation();
  const submission = useAsyncAction(
    useAppStore(createJShellStore, (state) => state.submitInput),
    showErrorToast,
  );

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-1.5 px-6 py-4"
    >
      <Icon icon={TerminalBoxLine} size={28} color="accent" />
      <Text role="heading" variant="header" className="mt-1 text-center">
        {t('jshell.emptyTitle')}
      </Text>
      <Text color="muted" className="max-w-[290px] text-center">
        {t('jshell.emptyMessage')}
      </Text>
      <View className="mt-4 w-full max-w-[340px] gap-2">
        {SAMPLE_SNIPPETS.map((snippet) => (
          <Touchable
            key={snippet}
            aria-label={t('jshell.evaluateNamed', { snippet })}
            className="min-h-11 justify-center rounded-lg border border-border bg-card px-3 py-2"
            onPress={() => submission.run(snippet)}
          >
            <HighlightedCode code={snippet} />
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}
