import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { JShellEntry } from '@/lib/jshell/entry';
import { createJShellStore } from '@/stores/jshellStore';
import { useFollowEnd } from '../processes/useFollowEnd';
import { AdBanner } from '../store/AdBanner';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Header } from '../ui/Header';
import { List } from '../ui/List';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { showErrorToast } from '../ui/toast';
import { JShellEntryRow } from './JShellEntryRow';
import { SampleSnippets } from './SampleSnippets';
import { SnippetInput } from './SnippetInput';

export function JShellScreen(): ReactNode {
  const { t } = useTranslation();
  const openConsole = useAppStore(createJShellStore, (state) => state.openConsole);
  const closeConsole = useAppStore(createJShellStore, (state) => state.closeConsole);
  const startError = useAppStore(createJShellStore, (state) => state.startError);
  const reset = useAsyncAction(
    useAppStore(createJShellStore, (state) => state.resetSession),
    showErrorToast,
  );

  useEffect(() => {
    void openConsole();
    return closeConsole;
  }, [openConsole, closeConsole]);

  return (
    <Screen bottomInsetColor="card">
      <Header
        title={t('jshell.title')}
        trailing={
          <Button variant="link" size="small" label={t('jshell.reset')} onPress={reset.run} />
        }
      />
      <View className="flex-1">
        <Transcript />
      </View>
      {startError && (
        <ErrorBanner
          className="mx-3"
          title={t('jshell.startFailed')}
          error={startError}
          onRetry={openConsole}
        />
      )}
      <SnippetInput />
      <AdBanner />
    </Screen>
  );
}

function Transcript(): ReactNode {
  const { entries, isLoaded, isEvaluating, lastExpiredEntryId } = useAppStore(
    createJShellStore,
    (state) => state,
  );
  const { listRef, listProps, resumeFollowing } = useFollowEnd<JShellEntry>();
  const lastEntryId = entries.at(-1)?.id;

  useEffect(resumeFollowing, [resumeFollowing, lastEntryId]);

  if (!isLoaded) return <Skeleton />;
  if (entries.length === 0) return <SampleSnippets />;
  return (
    <List
      {...listProps}
      ref={listRef}
      data={entries}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => (
        <JShellEntryRow
          entry={item}
          isEvaluating={isEvaluating && item.id === lastEntryId}
          isSessionEnd={item.id === lastExpiredEntryId}
        />
      )}
    />
  );
}
