import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppStore } from '@/hooks/useAppStore';
import { createRuntimeStore } from '@/stores/runtimeStore';
import { ErrorBanner } from '../ui/ErrorBanner';
import { ProgressCard } from '../ui/ProgressCard';

/** Shows the first launch's extraction of the Java runtime, or its failure. */
export function RuntimeStatus(): ReactNode {
  const { t } = useTranslation();
  const { extractedFraction, error, prepareRuntime } = useAppStore(
    createRuntimeStore,
    (state) => state,
  );

  if (error) {
    return (
      <ErrorBanner
        className="mx-4 mt-3"
        title={t('projects.setup.failed')}
        error={error}
        onRetry={prepareRuntime}
      />
    );
  }
  if (extractedFraction === null) return null;
  return (
    <View className="px-4 pt-3">
      <ProgressCard
        title={t('projects.setup.title')}
        detail={t('projects.setup.percent', { percent: Math.floor(extractedFraction * 100) })}
        fraction={extractedFraction}
      />
    </View>
  );
}
