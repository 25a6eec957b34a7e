import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PulseLine from 'react-native-remix-icon/src/icons/PulseLine';
import StopFill from 'react-native-remix-icon/src/icons/StopFill';
import type { ProcessRecord } from '@/api/javaRuntime';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { createProcessStore, isRunning, selectProcess } from '@/stores/processStore';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { navigateBack } from '../ui/navigateBack';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { showErrorToast } from '../ui/toast';
import { CopyOutputButton } from './CopyOutputButton';
import { ProcessConsole } from './ProcessConsole';
import { getProcessName } from './processLabels';

export function ProcessOutputScreen(): ReactNode {
  const { t } = useTranslation();
  const { processId } = useLocalSearchParams<{ processId: string }>();
  const process = useAppStore(createProcessStore, (state) => selectProcess(state, processId));
  const isLoaded = useAppStore(createProcessStore, (state) => state.isLoaded);

  if (process) {
    return (
      <Screen>
        <Header title={getProcessName(process)} trailing={<ProcessActions process={process} />} />
        <View className="flex-1 pt-3">
          <ProcessConsole key={process.id} process={process} />
        </View>
      </Screen>
    );
  }
  return (
    <Screen>
      <Header title={t('processes.title')} />
      {isLoaded ? (
        <EmptyState
          icon={PulseLine}
          title={t('processes.missingTitle')}
          message={t('processes.missingMessage')}
          action={{ label: t('common.close'), onPress: navigateBack }}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

function ProcessActions({ process }: { process: ProcessRecord }): ReactNode {
  const { t } = useTranslation();
  const stopProcess = useAppStore(createProcessStore, (state) => state.stopProcess);
  const stop = useAsyncAction(() => stopProcess(process.id), showErrorToast);

  return (
    <>
      <CopyOutputButton processId={process.id} />
      {isRunning(process) && (
        <IconButton
          icon={StopFill}
          color="error"
          label={t('processes.stop')}
          loading={stop.isPending}
          onPress={stop.run}
        />
      )}
    </>
  );
}
