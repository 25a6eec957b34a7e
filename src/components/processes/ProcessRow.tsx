import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ProcessRecord } from '@/api/javaRuntime';
import { useAppStore } from '@/hooks/useAppStore';
import { i18n } from '@/i18n/i18n';
import { isRunning } from '@/stores/processStore';
import { createProjectsStore } from '@/stores/projectsStore';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { STATE_COLORS, getProcessName, joinDetails } from './processLabels';
import { StopProcessButton } from './StopProcessButton';

export function ProcessRow({ process }: { process: ProcessRecord }): ReactNode {
  const { t } = useTranslation();
  const projectName = useAppStore(
    createProjectsStore,
    ({ projects }) => projects.find(({ id }) => id === process.projectId)?.name,
  );
  const time = formatStartTime(new Date(process.startedAt));

  return (
    <Row
      title={
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text variant="codeHeader" numberOfLines={1} className="shrink">
            {getProcessName(process)}
          </Text>
          <Badge
            label={t(`processes.state.${process.state}`)}
            color={STATE_COLORS[process.state]}
          />
        </View>
      }
      subtitle={joinDetails(
        projectName,
        isRunning(process) ? t('processes.startedAt', { time }) : time,
        process.state === 'exited' && t('processes.exitCode', { exitCode: process.exitCode }),
      )}
      action={isRunning(process) && <StopProcessButton process={process} />}
      hasChevron={!isRunning(process)}
      onPress={() => router.navigate(`/processes/${process.id}`)}
    />
  );
}

function formatStartTime(date: Date): string {
  const time = date.toLocaleTimeString(i18n.language, { hour: 'numeric', minute: '2-digit' });
  if (isToday(date)) return time;
  if (isYesterday(date)) return i18n.t('processes.yesterday', { time });
  return `${date.toLocaleDateString(i18n.language, { month: 'short', day: 'numeric' })}, ${time}`;
}
