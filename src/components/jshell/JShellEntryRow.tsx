import { useRecyclingState } from '@shopify/flash-list';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArrowRightSLine from 'react-native-remix-icon/src/icons/ArrowRightSLine';
import type { JShellEntry } from '@/lib/jshell/entry';
import { HighlightedCode } from '../editor/HighlightedCode';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Text, TextSpan } from '../ui/Text';
import { describeNotice } from './describeNotice';

const COLLAPSED_LINE_COUNT = 30;
const COLLAPSED_LENGTH = 1500;
const VALUE_PREFIX_PATTERN = /^(\S+ ==> )/m;

interface JShellEntryRowProps {
  entry: JShellEntry;
  isEvaluating: boolean;
  /** Whether the variables of this and earlier entries no longer exist. */
  isSessionEnd: boolean;
}

export const JShellEntryRow = memo(function JShellEntryRow({
  entry,
  isEvaluating,
  isSessionEnd,
}: JShellEntryRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row gap-1 border-b border-border py-3 pr-4 pl-3">
        <View className="h-5 w-4 items-center justify-center">
          {isEvaluating ? (
            <Spinner size={12} />
          ) : (
            <Icon icon={ArrowRightSLine} size={14} color="accent" />
          )}
        </View>
        <View className="flex-1 gap-0.5">
          <HighlightedCode selectable code={entry.source} />
          {entry.output !== '' && <SnippetOutput entry={entry} />}
          {entry.result !== '' && <SnippetResult entry={entry} />}
          {entry.notices.map((notice, index) => (
            <Text key={index} selectable variant="code" color={entry.isError ? 'error' : 'muted'}>
              {describeNotice(t, notice)}
            </Text>
          ))}
        </View>
      </View>
      {isSessionEnd && (
        <View className="border-b border-border bg-card px-4 py-2">
          <Text variant="caption" color="muted" className="text-center">
            {t('jshell.newSession')}
          </Text>
        </View>
      )}
    </>
  );
});

function SnippetOutput({ entry }: { entry: JShellEntry }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [entry.id]);
  const text = entry.output.replace(/\n$/, '');
  const lastLines = text
    .slice(-COLLAPSED_LENGTH)
    .split('\n')
    .slice(-COLLAPSED_LINE_COUNT)
    .join('\n');

  return (
    <>
      {!isExpanded && lastLines !== text && (
        <Button
          variant="link"
          size="small"
          className="-ml-3 self-start"
          label={t('processes.output.showEarlier')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Text selectable variant="code">
        {isExpanded ? text : lastLines}
      </Text>
    </>
  );
}

function SnippetResult({ entry: { result, isError } }: { entry: JShellEntry }): ReactNode {
  if (isError)
    return (
      <Text selectable variant="code" color="error">
        {result}
      </Text>
    );
  return (
    <Text selectable variant="code" aria-live="polite">
      {result.split(VALUE_PREFIX_PATTERN).map((part, index) => (
        <TextSpan key={index} color={VALUE_PREFIX_PATTERN.test(part) ? 'muted' : undefined}>
          {part}
        </TextSpan>
      ))}
    </Text>
  );
}
