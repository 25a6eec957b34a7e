import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TerminalBoxLine from 'react-native-remix-icon/src/icons/TerminalBoxLine';
import { useAppStore } from '@/hooks/useAppStore';
import { createCompileStore } from '@/stores/compileStore';
import { createRunStore } from '@/stores/runStore';
import { EmptyState } from '../ui/EmptyState';
import { CompileProgress } from './CompileProgress';
import { ProcessConsole } from './ProcessConsole';
import { ProcessTabs } from './ProcessTabs';
import { useShownProcess } from './useShownProcess';

export function RunPanel(): ReactNode {
  const { t } = useTranslation();
  const process = useShownProcess();
  const isBuildSlow = useAppStore(createRunStore, (state) => state.isBuildSlow);
  const cancelCompilation = useAppStore(createCompileStore, (state) => state.cancelCompilation);
  const showPrompt = useAppStore(createRunStore, (state) => state.showPrompt);

  if (isBuildSlow) return <CompileProgress onCancel={cancelCompilation} />;
  if (!process) {
    return (
      <EmptyState
        icon={TerminalBoxLine}
        title={t('run.emptyTitle')}
        message={t('run.emptyMessage')}
        action={{ label: t('run.options'), onPress: () => showPrompt('options') }}
      />
    );
  }
  return (
    <View className="flex-1">
      <ProcessTabs selectedProcess={process} />
      <ProcessConsole key={process.id} process={process} />
    </View>
  );
}
