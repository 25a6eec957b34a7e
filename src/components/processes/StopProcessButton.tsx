import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import StopFill from 'react-native-remix-icon/src/icons/StopFill';
import type { ProcessRecord } from '@/api/javaRuntime';
import { useAppStore } from '@/hooks/useAppStore';
import { createProcessStore } from '@/stores/processStore';
import { Button } from '../ui/Button';
import { showErrorToast } from '../ui/toast';
import { getProcessName } from './processLabels';

export function StopProcessButton({ process }: { process: ProcessRecord }): ReactNode {
  const { t } = useTranslation();
  const stopProcess = useAppStore(createProcessStore, (state) => state.stopProcess);
  const isStopping = useAppStore(createProcessStore, (state) =>
    state.stoppingIds.includes(process.id),
  );

  return (
    <Button
      variant="outline"
      size="small"
      icon={StopFill}
      label={t('processes.stop')}
      accessibilityLabel={t('processes.stopNamed', { name: getProcessName(process) })}
      loading={isStopping}
      onPress={() => stopProcess(process.id).catch(showErrorToast)}
    />
  );
}
