import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SearchLine from 'react-native-remix-icon/src/icons/SearchLine';
import { useAppStore } from '@/hooks/useAppStore';
import { describeError } from '@/i18n/describeError';
import { hasErrorCode } from '@/lib/errors';
import type { FindOptions, FindResult } from '@/lib/find/findMatch';
import { getFileName } from '@/lib/paths';
import { createFindStore } from '@/stores/findStore';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton } from '../ui/Skeleton';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { FindForm } from './FindForm';
import { MatchList } from './MatchList';
import { NameList } from './NameList';

export function FindPanel(): ReactNode {
  const runSearch = useAppStore(createFindStore, (state) => state.runSearch);
  // The files may have been edited since the panel last showed its results.
  useEffect(() => void runSearch(), [runSearch]);

  return (
    <View className="flex-1">
      <FindForm />
      <FindResults />
    </View>
  );
}

function FindResults(): ReactNode {
  const { t } = useTranslation();
  const { options, result, error, isSearching, runSearch } = useAppStore(
    createFindStore,
    (state) => state,
  );

  if (hasErrorCode(error, 'INVALID_PATTERN', 'PATTERN_TOO_COMPLEX', 'INVALID_FILE_MASK')) {
    return (
      <Text role="alert" variant="caption" color="error" className="px-4 py-2">
        {describeError(error)}
      </Text>
    );
  }
  if (error) {
    return <ErrorState title={t('find.failed')} error={error} onRetry={() => void runSearch()} />;
  }
  if (!result || result.matches.length === 0) {
    if (isSearching) return <Skeleton />;
    return result ? (
      <>
        <SkippedFiles paths={result.oversizedPaths} />
        <EmptyState
          icon={SearchLine}
          title={t('find.noResults.title')}
          message={t('find.noResults.message')}
        />
      </>
    ) : (
      <EmptyState
        icon={SearchLine}
        title={t('find.prompt.title')}
        message={t(`find.prompt.${options.scope}`)}
      />
    );
  }
  const ResultList = result.options.scope === 'text' ? MatchList : NameList;
  // A new query starts at the top, while a refresh of the same one keeps the scroll position.
  return (
    <ResultList
      key={JSON.stringify(result.options)}
      matches={result.matches}
      header={<Summary {...result} isSearching={isSearching} />}
    />
  );
}

function Summary({
  options,
  matches,
  isTruncated,
  oversizedPaths,
  isSearching,
}: FindResult & { options: FindOptions; isSearching: boolean }): ReactNode {
  const { t } = useTranslation();
  const counts = {
    results: t('find.resultCount', { count: matches.length }),
    files: t('find.fileCount', { count: new Set(matches.map(({ path }) => path)).size }),
  };
  const summary = options.scope === 'files' ? counts.files : t('find.summary', counts);
  return (
    <>
      <View className="flex-row items-center gap-2 px-4 py-2">
        <Text
          aria-live="polite"
          variant="caption"
          color={isTruncated ? 'warning' : 'muted'}
          className="flex-1"
        >
          {isTruncated ? t('find.truncated') : summary}
        </Text>
        {isSearching && <Spinner size={14} />}
      </View>
      <SkippedFiles paths={oversizedPaths} />
    </>
  );
}

function SkippedFiles({ paths }: { paths: string[] }): ReactNode {
  const { t } = useTranslation();
  if (paths.length === 0) return null;
  return (
    <Text variant="caption" color="warning" className="px-4 pb-2">
      {t('find.oversized', { count: paths.length, name: getFileName(paths[0]) })}
    </Text>
  );
}
