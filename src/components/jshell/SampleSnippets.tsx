import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TerminalBoxLine from 'react-native-remix-icon/src/icons/TerminalBoxLine';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { createJShellStore } from '@/stores/jshellStore';
import { HighlightedCode } from '../editor/HighlightedCode';
import { EmptyState } from '../ui/EmptyState';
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
    <EmptyState
      icon={TerminalBoxLine}
      title={t('jshell.emptyTitle')}
      message={t('jshell.emptyMessage')}
    >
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
    </EmptyState>
  );
}
