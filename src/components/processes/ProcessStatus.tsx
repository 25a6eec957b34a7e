import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProcessRecord } from '@/api/javaRuntime';
import { Text } from '../ui/Text';
import { formatElapsedTime, joinDetails } from './processLabels';

const CLOCK_INTERVAL_MS = 1000;

export function ProcessStatus({ process }: { process: ProcessRecord }): ReactNode {
  const { t } = useTranslation();
  const { mainClass, state, exitCode, startedAt, endedAt } = process;
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    if (endedAt !== null) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [endedAt]);

  const elapsedMs = (endedAt === null ? nowMs : Date.parse(endedAt)) - Date.parse(startedAt);
  const hasFailed = state === 'failed' || (state === 'exited' && exitCode !== 0);
  return (
    <Text variant="codeCaption" color={hasFailed ? 'error' : 'muted'} className="px-4 pb-1">
      {joinDetails(
        mainClass,
        t(`processes.state.${state}`),
        state === 'exited' ? t('processes.exitCode', { exitCode }) : formatElapsedTime(elapsedMs),
      )}
    </Text>
  );
}
