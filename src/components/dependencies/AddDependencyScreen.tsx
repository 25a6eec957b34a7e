import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SearchLine from 'react-native-remix-icon/src/icons/SearchLine';
import { useAppStore } from '@/hooks/useAppStore';
import { useBackHandler } from '@/hooks/useBackHandler';
import type { LibraryVersion } from '@/lib/build/coordinates';
import { createBuildModelStore } from '@/stores/buildModelStore';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { AddDependencyForm } from './AddDependencyForm';
import { LibrarySearch } from './LibrarySearch';

/** Finds a library, and then asks for its version and scope. */
export function AddDependencyScreen(): ReactNode {
  const { t } = useTranslation();
  const model = useAppStore(createBuildModelStore, (state) => state.model);
  const [query, setQuery] = useState('');
  const [library, setLibrary] = useState<LibraryVersion | null>(null);
  useBackHandler(library !== null, () => setLibrary(null));

  if (!model) return <Redirect href="/" />;
  if (library)
    return <AddDependencyForm model={model} library={library} onBack={() => setLibrary(null)} />;
  return (
    <Screen>
      <Header title={t('dependencies.addTitle')} />
      <View className="px-4 pt-3 pb-1">
        <SearchField
          autoFocus
          placeholder={t('dependencies.search.placeholder')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {query.trim() === '' ? (
        <EmptyState
          icon={SearchLine}
          title={t('dependencies.search.title')}
          message={t('dependencies.search.hint')}
        />
      ) : (
        <LibrarySearch query={query.trim()} onSelect={setLibrary} />
      )}
    </Screen>
  );
}
