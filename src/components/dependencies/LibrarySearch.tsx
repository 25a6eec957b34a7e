import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import SearchLine from 'react-native-remix-icon/src/icons/SearchLine';
import { useContainer } from '@/hooks/useContainer';
import {
  formatLibrary,
  isSameLibrary,
  parseCoordinates,
  type LibraryVersion,
} from '@/lib/build/coordinates';
import { createDependencyActions } from '@/stores/dependencyActions';
import { EmptyState } from '../ui/EmptyState';
import { SectionTitle } from '../ui/SectionTitle';
import { Skeleton } from '../ui/Skeleton';
import { LibraryRow } from './LibraryRow';
import { NetworkErrorBanner } from './NetworkErrorBanner';
import { useAbortableQuery } from '@/hooks/useAbortableQuery';

const SEARCH_DELAY_MS = 400;

interface LibrarySearchProps {
  query: string;
  /** The library's `version` is empty unless the user typed one. */
  onSelect: (library: LibraryVersion) => void;
}

/** Lists the typed coordinates, if `query` has any, and the index's matches. */
export function LibrarySearch({ query, onSelect }: LibrarySearchProps): ReactNode {
  const { t } = useTranslation();
  const actions = useContainer().get(createDependencyActions);
  const search = useAbortableQuery(
    useCallback((signal) => actions.searchLibraries(query, signal), [actions, query]),
    { delayMs: SEARCH_DELAY_MS, usesNetwork: true },
  );
  const typedLibrary = parseCoordinates(query);
  const matches =
    search.data?.filter((match) => !typedLibrary || !isSameLibrary(match, typedLibrary)) ?? [];

  if (!typedLibrary && search.data?.length === 0) {
    return (
      <EmptyState
        icon={SearchLine}
        title={t('dependencies.search.noResults')}
        message={t('dependencies.search.noResultsHint')}
      />
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      {search.error && (
        <NetworkErrorBanner
          className="mx-4 mt-2"
          error={search.error}
          offlineMessage={t('dependencies.offline.search')}
          onRetry={search.retry}
        />
      )}
      {typedLibrary && (
        <>
          <SectionTitle title={t('dependencies.search.typed')} />
          <LibraryRow
            library={typedLibrary}
            accessibilityLabel={formatLibrary(typedLibrary)}
            onPress={() => onSelect(typedLibrary)}
          />
        </>
      )}
      {!typedLibrary && !search.data && !search.error && <Skeleton />}
      {matches.length > 0 && <SectionTitle title={t('dependencies.search.results')} />}
      {matches.map(({ latestVersion, ...library }, index) => (
        <LibraryRow
          key={index}
          library={{ ...library, version: latestVersion }}
          accessibilityLabel={formatLibrary(library)}
          onPress={() => onSelect({ ...library, version: '' })}
        />
      ))}
    </ScrollView>
  );
}
