import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PlayList2Line from 'react-native-remix-icon/src/icons/PlayList2Line';
import RestartLine from 'react-native-remix-icon/src/icons/RestartLine';
import StopFill from 'react-native-remix-icon/src/icons/StopFill';
import { useAppStore } from '@/hooks/useAppStore';
import { countTests } from '@/lib/testing/testTree';
import { createTestRunStore } from '@/stores/testRunStore';
import { usePalette } from '@/theme/usePalette';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { TEST_STATUS_COLORS } from './TestStatusIcon';

const FINAL_STATUSES = ['failed', 'passed', 'skipped'] as const;

/** The run's counts and actions, above a bar that fills with each result's color. */
export function TestSummary(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { phase, tree, runTests, rerunFailedTests, stopTests } = useAppStore(
    createTestRunStore,
    (state) => state,
  );
  const counts = countTests(tree);
  const statuses = FINAL_STATUSES.filter((status) => counts[status] > 0);
  const isRunning = phase === 'running';

  return (
    <>
      <View className="min-h-13 flex-row items-center py-1 pr-1 pl-4">
        <View
          aria-live={isRunning ? 'off' : 'polite'}
          className="flex-1 flex-row flex-wrap items-center gap-x-3"
        >
          {isRunning && <Spinner size={16} />}
          {isRunning && statuses.length === 0 && (
            <Text variant="caption" color="muted">
              {t('testing.starting')}
            </Text>
          )}
          {statuses.map((status) => (
            <Text
              key={status}
              variant="caption"
              color={TEST_STATUS_COLORS[status]}
              className="font-sans-medium"
            >
              {t(`testing.counts.${status}`, { count: counts[status] })}
            </Text>
          ))}
        </View>
        {!isRunning && counts.failed > 0 && (
          <Button
            variant="outline"
            size="small"
            icon={RestartLine}
            label={t('testing.rerunFailed')}
            onPress={rerunFailedTests}
          />
        )}
        {isRunning ? (
          <Button
            variant="outline"
            size="small"
            className="mr-2"
            icon={StopFill}
            label={t('processes.stop')}
            accessibilityLabel={t('testing.stop')}
            onPress={stopTests}
          />
        ) : (
          <IconButton
            icon={PlayList2Line}
            label={t('testing.runAll')}
            onPress={() => runTests({})}
          />
        )}
      </View>
      <View className="h-0.5 flex-row bg-subtle">
        {statuses.map((status) => (
          <View
            key={status}
            style={{
              flexGrow: counts[status],
              backgroundColor: palette[TEST_STATUS_COLORS[status]],
            }}
          />
        ))}
        <View style={{ flexGrow: counts.pending + counts.running }} />
      </View>
    </>
  );
}
