import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import DeleteBinLine from 'react-native-remix-icon/src/icons/DeleteBinLine';
import PulseLine from 'react-native-remix-icon/src/icons/PulseLine';
import { MAX_RUNNING_PROCESSES } from '@/api/javaRuntime';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { createProcessStore, isRunning } from '@/stores/processStore';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { List } from '../ui/List';
import { Screen } from '../ui/Screen';
import { SectionTitle } from '../ui/SectionTitle';
import { Skeleton } from '../ui/Skeleton';
import { showErrorToast } from '../ui/toast';
import { NotificationBanner } from './NotificationBanner';
import { ProcessRow } from './ProcessRow';

export function ProcessesScreen(): ReactNode {
  const { t } = useTranslation();
  const hasFinishedProcess = useAppStore(
    createProcessStore,
    ({ processes }) => !processes.every(isRunning),
  );

  return (
    <Screen>
      <Header
        title={t('processes.title')}
        trailing={hasFinishedProcess && <ClearFinishedButton />}
      />
      <NotificationBanner className="mx-4 mt-3" />
      <ProcessList />
    </Screen>
  );
}

function ProcessList(): ReactNode {
  const { t } = useTranslation();
  const processes = useAppStore(createProcessStore, (state) => state.processes);
  const isLoaded = useAppStore(createProcessStore, (state) => state.isLoaded);

  if (!isLoaded) return <Skeleton />;
  if (processes.length === 0) {
    return (
      <EmptyState
        icon={PulseLine}
        title={t('processes.emptyTitle')}
        message={t('processes.emptyMessage')}
      />
    );
  }

  const running = processes.filter(isRunning).reverse();
  const finished = processes.filter((process) => !isRunning(process)).reverse();
  const runningTitle = t('processes.runningSection', {
    runningCount: running.length,
    limit: MAX_RUNNING_PROCESSES,
  });
  const items = [
    ...(running.length > 0 ? [runningTitle, ...running] : []),
    ...(finished.length > 0 ? [t('processes.finishedSection'), ...finished] : []),
  ];

  return (
    <List
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? <SectionTitle title={item} /> : <ProcessRow process={item} />
      }
    />
  );
}

function ClearFinishedButton(): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const removeFinishedProcesses = useAppStore(
    createProcessStore,
    (state) => state.removeFinishedProcesses,
  );
  const removal = useAsyncAction(async () => {
    await removeFinishedProcesses();
    setIsConfirming(false);
  }, showErrorToast);

  return (
    <>
      <IconButton
        icon={DeleteBinLine}
        label={t('processes.clearFinished')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        visible={isConfirming}
        title={t('processes.clearTitle')}
        message={t('processes.clearMessage')}
        confirmLabel={t('common.clear')}
        isBusy={removal.isPending}
        onConfirm={removal.run}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
